import { distanceM, type LatLng } from './geo';
import { SECOND } from './time';

/** A position at a moment. */
export interface Fix extends LatLng {
  accuracyM: number | null;
  timestamp: number;
  mocked: boolean | null;
}

export const WORST_ACCURACY_M = 50;
export const TRACK_INTERVAL_MS = 30 * SECOND;
export const TRACK_DISTANCE_M = 25;

/** iOS reports an unknown accuracy as a negative number and Android as zero. */
export const knownAccuracy = (accuracyM: number | null | undefined): number | null =>
  accuracyM != null && accuracyM > 0 ? accuracyM : null;

export const isAccurate = (accuracyM: number | null | undefined): boolean =>
  (knownAccuracy(accuracyM) ?? Infinity) <= WORST_ACCURACY_M;

/**
 * Picks the fixes to record: one every 30 s or 25 m. Batches may be late, shuffled or repeated, so
 * each fix is judged against whatever precedes it in time. Movement is measured between accurate
 * fixes only, or a phone lying still indoors would fill the track with jitter.
 */
export function fixesToRecord<F extends Fix>(recorded: Fix[], arrived: F[]): F[] {
  const track = [
    ...recorded.map((fix) => ({ fix, candidate: null })),
    ...arrived.map((fix) => ({ fix, candidate: fix })),
  ].sort((a, b) => a.fix.timestamp - b.fix.timestamp);

  const chosen: F[] = [];
  let lastAt = -Infinity;
  let anchor: Fix | null = null;
  for (const { fix, candidate } of track) {
    const accurate = isAccurate(fix.accuracyM);
    if (candidate) {
      const moved = accurate && (!anchor || distanceM(anchor, fix) >= TRACK_DISTANCE_M);
      const due = fix.timestamp - lastAt >= TRACK_INTERVAL_MS;
      if (fix.timestamp === lastAt || !(due || moved)) continue;
      chosen.push(candidate);
    }
    lastAt = fix.timestamp;
    if (accurate) anchor = fix;
  }
  return chosen;
}
