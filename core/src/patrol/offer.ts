import { isAccurate, knownAccuracy, type Fix } from '../fix';
import { bearingDeg, distanceM } from '../geo';
import { SECOND } from '../time';
import { reachM, type Circle } from './checkIn';

export const FIX_LIFETIME_MS = 30 * SECOND;

export type FixFault = 'none' | 'stale' | 'unknown_accuracy' | 'poor_accuracy';

/** Why a fix cannot be used for a check-in, or null if it can. `now` is by the fix's own clock. */
export function fixFault(fix: Fix | null, now: number): FixFault | null {
  if (!fix) return 'none';
  if (Math.abs(now - fix.timestamp) > FIX_LIFETIME_MS) return 'stale';
  if (knownAccuracy(fix.accuracyM) === null) return 'unknown_accuracy';
  return isAccurate(fix.accuracyM) ? null : 'poor_accuracy';
}

export const FIX_FAULT_MESSAGES: Record<FixFault, string> = {
  none: 'Waiting for a position.',
  stale: 'The last position is too old. Waiting for a new one.',
  unknown_accuracy: 'The phone cannot tell how accurate its position is.',
  poor_accuracy: 'The position is not accurate to 50 m. Move into the open.',
};

export interface Approach {
  distanceM: number;
  bearingDeg: number;
  inRange: boolean;
}

export function approach(fix: Fix, circle: Circle): Approach {
  const distance = distanceM(fix, circle);
  return {
    distanceM: distance,
    bearingDeg: bearingDeg(fix, circle),
    inRange: distance <= reachM(circle, fix.accuracyM),
  };
}

export const outOfRangeMessage = (metres: number): string =>
  `You are ${Math.round(metres)} m from this checkpoint`;
