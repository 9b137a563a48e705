import type { ServiceDetails, ServiceStamp } from '../records/service';
import { MINUTE, printedSpanMs, spanMs } from '../time';
import { findServiceKind } from './kinds';

/** Walking the same round takes a little more or less each time. */
export const ROUND_GRACE_MS = 2 * MINUTE;
/** How long before a round is due its reminder sounds. */
export const ROUND_REMINDER_MS = 3 * MINUTE;

export interface RoundGap {
  /** Since the round before, or the start. */
  gapMs: number;
  /** By how much the interval was overrun; 0 if it was kept, within the grace. */
  lateMs: number;
}

export interface RoundsLog {
  intervalMs: number | null;
  /** In order of time. */
  rounds: (RoundGap & { stamp: ServiceStamp })[];
  /** While the watch runs and its interval is known. */
  nextDueAt: number | null;
  /** From the last round to the finish. */
  finalGap: RoundGap | null;
}

/** Null for a kind without timed rounds. */
export function roundsLog(service: ServiceDetails): RoundsLog | null {
  const intervalKey = findServiceKind(service.kind)?.roundIntervalKey;
  if (!intervalKey) return null;
  const minutes = Number(service.answers[intervalKey]);
  const intervalMs = minutes > 0 ? minutes * MINUTE : null;

  const gap = (from: ServiceStamp, to: ServiceStamp): RoundGap => {
    const gapMs = printedSpanMs(from.at, to.at);
    const allowed = intervalMs ?? Infinity;
    const late = spanMs(from.at, to.at) > allowed + ROUND_GRACE_MS;
    return { gapMs, lateMs: late ? gapMs - allowed : 0 };
  };
  const stamps = [...service.rounds].sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
  const last = stamps.at(-1) ?? service.start;
  return {
    intervalMs,
    rounds: stamps.map((stamp, index) => ({
      stamp,
      ...gap(stamps[index - 1] ?? service.start ?? stamp, stamp),
    })),
    nextDueAt: last && intervalMs && !service.end ? Date.parse(last.at) + intervalMs : null,
    finalGap: last && service.end ? gap(last, service.end) : null,
  };
}
