import { CLOCK_TOLERANCE_MS } from './flags';
import type { Fix } from './fix';
import { DAY, describeBetween, SECOND, spanMs, type Instant } from './time';

/** "Reached the server 02:40, 3 h later", or null for work that came at once. It casts no doubt. */
export function lateArrival(
  at: Instant,
  receivedAt: Instant | undefined,
  formatTime: (at: Instant) => string,
): string | null {
  const delay = spanMs(at, receivedAt ?? at);
  return receivedAt && delay > CLOCK_TOLERANCE_MS
    ? `Reached the server ${formatTime(receivedAt)}, ${describeBetween(at, receivedAt)} later`
    : null;
}

/** GPS counts weeks in ten bits, and some receivers miss that the count has started again. */
const ROLLOVER_MS = 1024 * 7 * DAY;
/** No system keeps a position for this long, so an older date is a wrong one. */
const OLDEST_MS = 365 * DAY;
const LIVE_MS = 30 * SECOND;

function rolledOver(timestamp: number, now: number): number {
  const dated = timestamp + Math.round((now - timestamp) / ROLLOVER_MS) * ROLLOVER_MS;
  return Math.abs(now - dated) < OLDEST_MS ? dated : timestamp;
}

export type DatedFix<F extends Fix> = F & {
  /** What was added to the receiver's date to put it on the device's clock. */
  redatedMs: number;
};

/**
 * Puts a batch of fixes on the device's clock, judging their dates by its arrival at `now`. A
 * receiver may date them by that clock or by the satellites', which is `offsetMs` ahead of it. A
 * late batch keeps its dates; one that no clock explains is dated as it arrives.
 */
export function dateFixes<F extends Fix>(fixes: F[], now: number, offsetMs: number): DatedFix<F>[] {
  const ages = fixes.map(({ timestamp }) => now - rolledOver(timestamp, now));
  const isLive = (age: number): boolean => Math.abs(age) <= LIVE_MS;
  const isPossible = (age: number): boolean => age >= -LIVE_MS && age < OLDEST_MS;
  const trueAges = ages.map((age) => age + offsetMs);
  const bySatellites =
    trueAges.filter(isPossible).length > ages.filter(isPossible).length ||
    (trueAges.some(isLive) && !ages.some(isLive));
  const chosen = bySatellites ? trueAges : ages;

  // Fixes that are wrong by the same amount keep their spacing.
  const wrong = chosen.filter((age) => !isPossible(age));
  const sinceNewest = (age: number): number =>
    wrong.reduce((most, other) => (age - other < DAY ? Math.max(most, age - other) : most), 0);
  return fixes.map((fix, index) => {
    const age = chosen[index] ?? 0;
    const timestamp = Math.round(now - (isPossible(age) ? age : sinceNewest(age)));
    return { ...fix, timestamp, redatedMs: timestamp - Math.round(fix.timestamp) };
  });
}
