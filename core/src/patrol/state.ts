import type { Assignment, PatrolStatus, ScanTally } from '../records/patrol';
import { HOUR, toInstant } from '../time';

export type PatrolPhase =
  | 'due'
  | 'running'
  | 'completed'
  | 'early'
  | 'ended_early'
  | 'late'
  | 'missed'
  | 'excused'
  | 'withdrawn';

export interface PatrolState {
  status: PatrolStatus;
  phase: PatrolPhase;
  /** The phase in words, with what the status alone would hide: "Ended early, 4 of 6". */
  label: string;
  startedEarly: boolean;
}

/** A run that nobody finished stops being open work this long after its window. */
export const ABANDONED_AFTER_MS = 12 * HOUR;

/** When an unfinished patrol stops being open work; null if it is finished or withdrawn. */
export function openUntil(patrol: Assignment): number | null {
  if (patrol.completedAt || patrol.closed || (patrol.withdrawn && !patrol.startedAt)) return null;
  const due = Date.parse(patrol.dueTo);
  if (!patrol.startedAt) return due;
  // No choice of start may keep a patrol open for long.
  const start = Math.min(Date.parse(patrol.startedAt), due + ABANDONED_AFTER_MS);
  return Math.max(due, start) + ABANDONED_AFTER_MS;
}

/** A patrol's status follows from facts and their own times, never from when they arrived. */
export function patrolState(patrol: Assignment, tally: ScanTally, now: number): PatrolState {
  const overdue = toInstant(now) >= patrol.dueTo;
  const count = `${tally.scanned} of ${patrol.checkpointIds?.length ?? 0}`;
  const state = (status: PatrolStatus, phase: PatrolPhase, label: string): PatrolState => ({
    status,
    ...(status === 'missed' && patrol.excuse
      ? { phase: 'excused', label: `${label}, excused` }
      : { phase, label }),
    startedEarly: patrol.startedAt !== null && patrol.startedAt < patrol.dueFrom,
  });

  if (tally.allScannedAt) {
    if (tally.allScannedAt < patrol.dueFrom) return state('completed', 'early', 'Early');
    return tally.allScannedAt <= patrol.dueTo
      ? state('completed', 'completed', 'Completed')
      : state('missed', 'late', 'Finished late');
  }
  if (!patrol.startedAt) {
    if (patrol.withdrawn) return state('assigned', 'withdrawn', 'Withdrawn');
    return overdue ? state('missed', 'missed', 'Missed') : state('assigned', 'due', 'Due');
  }
  const status = overdue ? 'missed' : 'in_progress';
  if (patrol.closed) {
    const how = patrol.closed.officerId ? 'Handed over' : 'Closed';
    return state(status, 'ended_early', `${how}, ${count}`);
  }
  if (patrol.completedAt) return state(status, 'ended_early', `Ended early, ${count}`);
  if (!overdue) return state(status, 'running', `Running, ${count}`);
  return now < (openUntil(patrol) ?? 0)
    ? state(status, 'late', `Running late, ${count}`)
    : state(status, 'missed', `Missed, ${count}`);
}
