import { SECOND } from '@patrol/core';

/** Alarm work is never left for longer. */
export const URGENT_BACKOFF_MS = 8 * SECOND;

/** Doubles from a second up to the cap. The jitter keeps phones from returning all at once. */
export const retryDelayMs = (failures: number, capMs: number, random: () => number): number =>
  Math.round(Math.min(capMs, SECOND * 2 ** (failures - 1)) * (0.5 + random() / 2));
