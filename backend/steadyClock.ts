import { MINUTE, SECOND } from '@patrol/core';

/** Less than this is a clock being trimmed, and does no harm. */
const STEP_MS = 10 * SECOND;
export const STEP_LASTS_MS = MINUTE;

/**
 * The machine's clock without its sudden steps. After one, time goes on from where it was by the
 * monotonic count, until the machine has held to its new time for `lastsMs`.
 */
export function steadyClock(
  wall: () => number,
  monotonic: () => number,
  onStep: (ms: number) => void,
  lastsMs: number = STEP_LASTS_MS,
): () => number {
  let trusted = wall() - monotonic();
  let step: { to: number; since: number } | null = null;
  return () => {
    const [reading, count] = [wall(), monotonic()];
    const lead = reading - count;
    if (Math.abs(lead - trusted) > STEP_MS) {
      if (!step || Math.abs(lead - step.to) > STEP_MS) step = { to: lead, since: count };
      if (count - step.since < lastsMs) return Math.floor(trusted + count);
      onStep(Math.round(lead - trusted));
    }
    [trusted, step] = [lead, null];
    return Math.floor(reading);
  };
}
