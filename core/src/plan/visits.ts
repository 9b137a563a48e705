import { patrolState } from '../patrol/state';
import type { Checklist } from '../records/checklist';
import { PATROL, type Assignment } from '../records/patrol';
import type { UncoveredVisit } from '../records/plan';
import { kindName } from '../service/checklists';
import { toInstant } from '../time';

/** Work owed at a property within a window, whether or not it has an officer. */
export type Visit = Assignment | UncoveredVisit;

export const isAssignment = (visit: Visit): visit is Assignment => 'tally' in visit;

export const workOf = ({ work }: { work?: string }): string => work ?? PATROL;

export const isPatrol = (visit: { work?: string }): boolean => workOf(visit) === PATROL;

/** The company's own kinds of service are named by its checklists. */
export const workLabel = (work: string, checklists: Checklist[] = []): string =>
  work === PATROL ? 'Patrol' : (kindName(checklists, work) ?? 'Service');

const wasWalked = (visit: Assignment): boolean =>
  [visit, ...(visit.earlierRuns ?? [])].some((run) => run.startedAt);

/** The plan no longer has it. The server keeps it only for an officer who may be at it offline. */
export const isDropped = (visit: Assignment): boolean => !!visit.dropped && !wasWalked(visit);

/** Whether a change of plan can still reach it. */
export const isAhead = (visit: Visit, now: number): boolean =>
  visit.dueTo > toInstant(now) && !(isAssignment(visit) && visit.startedAt);

export type VisitOutcome = 'open' | 'done' | 'early' | 'missed' | 'withdrawn';

/** What a visit counts as in a figure. One that was finished before its window opened is not done. */
export function visitOutcome(visit: Visit, now: number): VisitOutcome {
  if (!isAssignment(visit)) {
    if (visit.withdrawn) return 'withdrawn';
    return isAhead(visit, now) ? 'open' : 'missed';
  }
  const { status, phase } = patrolState(visit, visit.tally, now);
  if (phase === 'withdrawn' || phase === 'early') return phase;
  if (status === 'completed') return 'done';
  return status === 'missed' ? 'missed' : 'open';
}

/**
 * The visits that a figure counts. Withdrawn and unplanned ones are left out, and of one that was handed over and
 * those that continue it, one stands for all: the one that was done, or else the last.
 */
export function countedVisits<V extends Visit>(visits: V[], now: number): V[] {
  const rank = (visit: V): number =>
    visitOutcome(visit, now) === 'done' ? Infinity : (visit.continues?.step ?? 0);
  const standing = new Map<string, V>();
  for (const visit of visits) {
    if (visitOutcome(visit, now) === 'withdrawn') continue;
    if (isAssignment(visit) && visit.unplanned) continue;
    const key = visit.continues?.firstId ?? visit.id;
    const other = standing.get(key);
    if (!other || rank(visit) > rank(other)) standing.set(key, visit);
  }
  return [...standing.values()];
}

/** By when the window opens, then by the beat's driving order. */
export const inDrivingOrder = (a: Visit, b: Visit): number =>
  a.dueFrom.localeCompare(b.dueFrom) || (a.order ?? 0) - (b.order ?? 0) || a.id.localeCompare(b.id);
