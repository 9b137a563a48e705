import { PATROL, type Assignment, type PatrolStatus, type ScanTally } from '../records/patrol';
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

const END_OF_TIME = Date.UTC(9999, 0);

/** When an unfinished patrol stops being open work; null if it is finished or withdrawn. */
export function openUntil(patrol: Assignment): number | null {
  if (patrol.completedAt || patrol.closed || (patrol.withdrawn && !patrol.startedAt)) return null;
  const due = Date.parse(patrol.dueTo);
  if (!patrol.startedAt) return due;
  // No choice of start may keep a patrol open for long.
  const start = Math.min(Date.parse(patrol.startedAt), due + ABANDONED_AFTER_MS);
  return Math.max(due, start) + ABANDONED_AFTER_MS;
}

/** The patrol as each officer walked it who started it and no longer has it. */
export const formerWalks = ({ earlierRuns = [], ...patrol }: Assignment): Assignment[] =>
  earlierRuns.filter(({ startedAt }) => startedAt).map((run) => ({ ...patrol, ...run }));

const SERVICE_ENDINGS = {
  done: 'Done, time not confirmed',
  partly_done: 'Partly done',
  not_done: 'Not done',
};

/** A patrol's status follows from facts and their own times, never from when they arrived. */
export function patrolState(patrol: Assignment, tally: ScanTally, now: number): PatrolState {
  const overdue = !patrol.unplanned && toInstant(now) >= patrol.dueTo;
  const walked = (patrol.work ?? PATROL) === PATROL;
  const count = walked ? `, ${tally.scanned} of ${patrol.checkpointIds?.length ?? 0}` : '';
  const state = (status: PatrolStatus, phase: PatrolPhase, label: string): PatrolState => ({
    status,
    ...(status === 'missed' && patrol.excuse
      ? { phase: 'excused', label: `${label}, excused` }
      : { phase, label }),
    startedEarly: patrol.startedAt !== null && patrol.startedAt < patrol.dueFrom,
  });

  const open = now < (openUntil(patrol) ?? 0);

  if (tally.allScannedAt) {
    if (!patrol.unplanned && tally.allScannedAt < patrol.dueFrom) {
      return state('completed', 'early', patrol.completedAt ? 'Early' : 'Early, not finished');
    }
    const inTime = patrol.unplanned || tally.allScannedAt <= patrol.dueTo;
    const status = inTime ? 'completed' : 'missed';
    const phase = inTime ? 'completed' : 'late';
    if (patrol.completedAt) return state(status, phase, inTime ? 'Completed' : 'Finished late');
    const scanned = `${walked ? 'All checked in' : 'Done'}${inTime ? '' : ' late'}`;
    return open
      ? state(status, 'running', `${scanned}, not finished`)
      : state(status, phase, `${scanned}, never finished`);
  }
  /** Its first officer may have walked it with no signal, never hearing that it was moved. */
  const missed = (label: string): PatrolState => {
    const former = formerWalks(patrol)
      .map((walk) => patrolState(walk, walk.tally, now))
      .find(({ phase }) => phase !== 'missed');
    return former
      ? state('missed', former.phase, `${former.label}, by a former officer`)
      : state('missed', 'missed', label);
  };
  if (!patrol.startedAt) {
    if (patrol.withdrawn) return state('assigned', 'withdrawn', 'Withdrawn');
    return overdue ? missed('Missed') : state('assigned', 'due', 'Due');
  }
  const status = overdue ? 'missed' : 'in_progress';
  if (patrol.closed) {
    const how = patrol.closed.officerId ? 'Handed over' : 'Closed';
    return state(status, 'ended_early', `${how}${count}`);
  }
  if (patrol.completedAt) {
    const result = patrol.service?.result;
    return state(status, 'ended_early', result ? SERVICE_ENDINGS[result] : `Ended early${count}`);
  }
  if (patrol.unplanned && !open) return state(status, 'ended_early', `Never finished${count}`);
  if (!overdue) return state(status, 'running', `Running${count}`);
  return open ? state(status, 'running', `Running late${count}`) : missed(`Missed${count}`);
}

/**
 * From when a patrol is worth telling as missed, if nothing more is heard of it: once its window has
 * closed and nobody is walking it. Null if it was excused or withdrawn, or if any of its officers
 * finished it or checked in everywhere, since its own record then says what happened.
 */
export function missToldFrom(patrol: Assignment): number | null {
  if (patrolState(patrol, patrol.tally, END_OF_TIME).phase !== 'missed') return null;
  return Math.max(...[patrol, ...formerWalks(patrol)].map((walk) => openUntil(walk) ?? 0));
}
