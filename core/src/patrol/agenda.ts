import type { Assignment } from '../records/patrol';
import { describeSpan, HOUR, spanMs } from '../time';
import { ABANDONED_AFTER_MS, openUntil } from './state';

/** A night shift crosses midnight, so "today" reaches at least this far ahead. */
const LOOK_AHEAD_MS = 12 * HOUR;

/** A calendar day where the user is, in milliseconds. */
export interface DaySpan {
  start: number;
  end: number;
}

export const isUnderWay = (patrol: Assignment, now: number): boolean =>
  patrol.startedAt !== null && now < (openUntil(patrol) ?? 0);

/** Whether its officer can still work on it. A missed patrol can be walked late, but not days late. */
export function isWalkable(patrol: Assignment, now: number): boolean {
  if (patrol.completedAt || patrol.closed) return false;
  if (patrol.startedAt) return isUnderWay(patrol, now);
  return !patrol.withdrawn && now < Date.parse(patrol.dueTo) + ABANDONED_AFTER_MS;
}

/**
 * The patrols of a day are those whose window touches it. Today also has what is near, and
 * what is overdue but can still be walked.
 */
export function belongsToDay(patrol: Assignment, { start, end }: DaySpan, now: number): boolean {
  const today = start <= now && now <= end;
  const begun = patrol.startedAt !== null || Date.parse(patrol.dueFrom) <= now;
  if (today && begun && isWalkable(patrol, now)) return true;
  const horizon = today ? Math.max(end, now + LOOK_AHEAD_MS) : end;
  return Date.parse(patrol.dueTo) >= start && Date.parse(patrol.dueFrom) <= horizon;
}

export function timeLeft(patrol: Assignment, now: number): string {
  if (patrol.unplanned) return 'Unplanned patrol';
  if (!patrol.startedAt && now < Date.parse(patrol.dueFrom)) {
    return `Starts in ${describeSpan(spanMs(now, patrol.dueFrom))}`;
  }
  return now < Date.parse(patrol.dueTo)
    ? `${describeSpan(spanMs(now, patrol.dueTo))} left`
    : `${describeSpan(spanMs(patrol.dueTo, now))} overdue`;
}
