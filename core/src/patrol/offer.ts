import { isNowhere, leastDistanceM } from '../doubts';
import { isAccurate, knownAccuracy, type Fix } from '../fix';
import { bearingDeg, distanceM } from '../geo';
import { SECOND } from '../time';
import { reachM, type Circle } from './checkIn';

const FIX_LIFETIME_MS = 30 * SECOND;
/** Beyond what the errors of two fixes explain. */
const CLEARLY_ELSEWHERE_M = 50;

export type FixFault = 'none' | 'stale' | 'unknown_accuracy' | 'poor_accuracy';

/** Why a fix cannot be used for a check-in, or null if it can. `now` is by the fix's own clock. */
export function fixFault(fix: Fix | null, now: number): FixFault | null {
  if (!fix || isNowhere(fix)) return 'none';
  if (Math.abs(now - fix.timestamp) > FIX_LIFETIME_MS) return 'stale';
  if (knownAccuracy(fix.accuracyM) === null) return 'unknown_accuracy';
  return isAccurate(fix.accuracyM) ? null : 'poor_accuracy';
}

/**
 * The fix to check in from: the newest usable one. Between buildings good and poor fixes alternate,
 * so the one `kept` from before bridges the poor ones until it is too old itself, or one of them,
 * poor as it is, shows that the officer has left.
 */
export function usableFix<F extends Fix>(kept: F | null, latest: F | null, now: number): F | null {
  const [before, after] = [kept, latest].map((fix) => (fixFault(fix, now) ? null : fix));
  if (before && after) return after.timestamp < before.timestamp ? before : after;
  if (before && latest && latest.timestamp > before.timestamp && !isNowhere(latest)) {
    return leastDistanceM(before, latest) > CLEARLY_ELSEWHERE_M ? null : before;
  }
  return before ?? after ?? null;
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

const COMPASS = 'north north-east east south-east south south-west west north-west'.split(' ');

export const compassPoint = (degrees: number): string =>
  COMPASS[Math.round(degrees / 45) % COMPASS.length] ?? '';

/** A checkpoint that has no counted scan yet. */
export interface OpenStop extends Circle {
  id: string;
  /** The officer has said why they cannot check in here. They still may. */
  skipped: boolean;
}

export interface Offer<Stop> {
  /** Where the officer is heading; null when every checkpoint is accounted for. */
  target: Stop | null;
  /** What Check in would scan now. */
  offered: Stop | null;
}

/**
 * Chooses among `stops`, given in route order, from a usable fix. Where circles overlap the order
 * decides, since the nearest would change with every jitter.
 */
export function offerStop<Stop extends OpenStop>(
  stops: Stop[],
  fix: Fix | null,
  pickedId: string | null = null,
): Offer<Stop> {
  const inRange = (stop: Stop): boolean => fix !== null && approach(fix, stop).inRange;
  const picked = stops.find(({ id }) => id === pickedId);
  const owed = stops.filter(({ skipped }) => !skipped);
  const reached = owed.find(inRange);
  const target = picked ?? reached ?? owed[0] ?? null;
  if (!target) return { target, offered: null };
  return { target, offered: inRange(target) ? target : (reached ?? stops.find(inRange) ?? null) };
}
