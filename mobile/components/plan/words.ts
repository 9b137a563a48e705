import {
  describeDate,
  describeWeekdays,
  type BeatNight,
  type Closure,
  type Schedule,
} from '@patrol/core';
import type { Plan } from '@/lib/services/work/queries/plan';

export const officerName = ({ users }: Plan, id: string | null): string =>
  users.find((user) => user.id === id)?.displayName ?? 'Nobody';

export const beatNames = ({ beats }: Plan, ids: string[]): string =>
  beats.flatMap(({ id, name }) => (ids.includes(id) ? name : [])).join(', ');

export const whoHas = (plan: Plan, night: BeatNight): string =>
  night.uncovered ? 'Uncovered' : officerName(plan, night.officerId);

/** "Patrol × 3, 22:00–06:00, every day". */
export const scheduleLine = ({ visits, from, to, weekdays }: Schedule, work: string): string =>
  `${work}${visits > 1 ? ` × ${visits}` : ''}, ${from}–${to}, ${describeWeekdays(weekdays)}`;

export const CLOSURE_TYPES = { holiday: 'Holiday', suspension: 'Suspension' };

export const lastDateOf = ({ type, firstDate, lastDate }: Closure): string | null =>
  lastDate ?? (type === 'holiday' ? firstDate : null);

export function closureDates(closure: Closure): string {
  const [first, last] = [describeDate(closure.firstDate, true), lastDateOf(closure)];
  if (!last) return `From ${first}, until lifted`;
  return last === closure.firstDate ? first : `${first} to ${describeDate(last, true)}`;
}
