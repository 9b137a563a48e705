// What can go wrong with a night's visits, and from when until when.
import { missToldFrom, openUntil } from '../patrol/state';
import { isAssignment, visitOutcome, type Visit } from '../plan/visits';
import type { Subject } from '../records/concern';
import type { Assignment } from '../records/patrol';
import type { Shift } from '../records/shift';
import { DAY, MINUTE, spanMs } from '../time';

/** One reason for a concern, which holds from its deadline until time alone ends it. */
export interface Cause {
  id: string;
  from: number;
  until: number;
  about: Subject;
}

/** One night of one beat, or a night's single visits. */
export interface NightFacts {
  /** Stands for the night where there is no beat. */
  id: string;
  /** None is withdrawn or unplanned. The first to close comes first. */
  visits: Visit[];
  /** By officer: the running shift, or else the last. */
  shifts: Map<string, Shift | undefined>;
}

type Finder = (night: NightFacts, now: number) => Cause[];

const UNCOVERED_AHEAD_MS = DAY;
const LATE_START_MS = 15 * MINUTE;
const LAST_CALL_MS = 30 * MINUTE;

/** Nothing about a visit is a concern before this. */
export const watchedFrom = ({ dueFrom, beatStartsAt = dueFrom }: Visit): number =>
  Math.min(Date.parse(dueFrom), Date.parse(beatStartsAt)) - UNCOVERED_AHEAD_MS;

function causedBy(night: NightFacts, visit: Visit, from: number, more?: Partial<Subject>): Cause {
  const { id, beatId, beatName: name = '', beatDate: date, officerId: userId } = visit;
  const beat = beatId && date ? { beat: { id: beatId, name, date } } : {};
  const about = { subjectId: beatId ?? night.id, userId, ...beat, ...more };
  return { id, from, until: Date.parse(visit.dueTo), about };
}

const stillToDo = ({ visits }: NightFacts, now: number): Assignment[] =>
  visits
    .filter(isAssignment)
    .filter((visit) => openUntil(visit) !== null && visitOutcome(visit, now) === 'open');

/** The whole night shows once its first visit does. */
export const uncovered: Finder = (night) => {
  const visits = night.visits.filter((visit) => !isAssignment(visit));
  const from = Math.min(...visits.map(watchedFrom));
  return visits.map((visit) => causedBy(night, visit, from));
};

export const notStarted: Finder = (night, now) =>
  stillToDo(night, now).flatMap((visit) => {
    const shift = night.shifts.get(visit.officerId);
    const { beatStartsAt } = visit;
    if (!beatStartsAt || (shift && (!shift.endedAt || shift.endedAt > beatStartsAt))) return [];
    return causedBy(night, visit, Date.parse(beatStartsAt) + LATE_START_MS);
  });

/** All of a beat that had begun, and single visits that were due then and cannot wait a day. */
const wasLeft = (visit: Assignment, endedAt: string): boolean =>
  visit.beatStartsAt
    ? visit.beatStartsAt < endedAt
    : visit.createdAt <= endedAt && visit.dueFrom <= endedAt && spanMs(endedAt, visit.dueTo) < DAY;

export const left: Finder = (night, now) =>
  stillToDo(night, now).flatMap((visit) => {
    const shift = night.shifts.get(visit.officerId);
    if (!shift?.endedAt || !wasLeft(visit, shift.endedAt)) return [];
    return causedBy(night, visit, Date.parse(shift.endedAt), { subjectId: shift.id });
  });

/** The visits of an officer who is known to be absent are told as that, and not a second time. */
export const atRisk: Finder = (night, now) => {
  const absences = [...notStarted(night, now), ...left(night, now)];
  const told = new Set(absences.filter(({ from }) => from <= now).map(({ id }) => id));
  return stillToDo(night, now)
    .filter(({ id, startedAt }) => !startedAt && !told.has(id))
    .map((visit) => {
      const warning = Math.min(LAST_CALL_MS, Math.floor(spanMs(visit.dueFrom, visit.dueTo) / 3));
      return causedBy(night, visit, Date.parse(visit.dueTo) - warning);
    });
};

function missedFrom(visit: Visit): number | null {
  if (!isAssignment(visit)) return Date.parse(visit.dueTo);
  // One that was entered after its window is a record of the past.
  return !visit.scheduleId && visit.createdAt >= visit.dueTo ? null : missToldFrom(visit);
}

export const missed: Finder = (night) =>
  night.visits.flatMap((visit) => {
    const from = missedFrom(visit);
    return from === null ? [] : { ...causedBy(night, visit, from), until: Infinity };
  });
