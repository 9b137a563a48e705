import type { Beat, Closure, ScheduleInput } from '../records/plan';
import { DAY, toInstant, type LocalDate } from '../time';

// Dates here are plain calendar dates, which need no zone.

/** How many days of visits the server keeps made. */
export const PLANNED_DAYS = 14;

export const addDays = (date: LocalDate, days: number): LocalDate =>
  toInstant(Date.parse(date) + days * DAY).slice(0, 10);

/** From 1 for Monday to 7. */
export const weekdayOf = (date: LocalDate): number => new Date(date).getUTCDay() || 7;

export const datesFrom = (first: LocalDate, count: number): LocalDate[] =>
  Array.from({ length: count }, (_, days) => addDays(first, days));

/** The closures that hold at a property. */
export const closuresAt = (
  property: { id: string; clientId: string },
  closures: Closure[],
): Closure[] =>
  closures.filter(
    ({ active, clientId, propertyId }) =>
      active &&
      (clientId ?? property.clientId) === property.clientId &&
      (propertyId ?? property.id) === property.id,
  );

export type Recurrence = Pick<
  ScheduleInput,
  'weekdays' | 'firstDate' | 'lastDate' | 'skipDates' | 'skipsHolidays' | 'active'
>;

const takesIn = ({ type, firstDate, lastDate }: Closure, date: LocalDate): boolean =>
  firstDate <= date && date <= (lastDate ?? (type === 'holiday' ? firstDate : date));

/** Whether the schedule itself or one of its property's closures leaves this date out. */
export const isSkipped = (schedule: Recurrence, closures: Closure[], date: LocalDate): boolean =>
  schedule.skipDates.includes(date) ||
  closures.some((one) => takesIn(one, date) && (one.type !== 'holiday' || schedule.skipsHolidays));

/** Whether the schedule's window opens on this date. */
export const runsOn = (schedule: Recurrence, closures: Closure[], date: LocalDate): boolean =>
  schedule.active &&
  schedule.firstDate <= date &&
  date <= (schedule.lastDate ?? date) &&
  schedule.weekdays.includes(weekdayOf(date)) &&
  !isSkipped(schedule, closures, date);

/** The first dates from `today` on which it runs, within a year of its next possible one. */
export function nextDates(
  schedule: Recurrence,
  closures: Closure[],
  today: LocalDate,
  count: number = 5,
): LocalDate[] {
  const first = schedule.firstDate > today ? schedule.firstDate : today;
  return datesFrom(first, 366)
    .filter((date) => runsOn(schedule, closures, date))
    .slice(0, count);
}

export const regularOn = (beat: Beat, date: LocalDate): string | null =>
  beat.officerIds[weekdayOf(date) - 1] ?? null;

/** Who is named for the beat that starts on this date. Their account may since have been disabled. */
export function officerOn(beat: Beat, date: LocalDate): string | null {
  if (!beat.active) return null;
  const cover = beat.covers.find((night) => night.date === date);
  return cover ? cover.officerId : regularOn(beat, date);
}

/** The date on a wall calendar in a zone. It only reads the clock, so a device may ask. */
export function dateIn(timeZone: string, now: number): LocalDate {
  const digits = { year: 'numeric', month: '2-digit', day: '2-digit' } as const;
  const text = new Intl.DateTimeFormat('en-US', { timeZone, ...digits }).format(now);
  return text.replace(/^(\d\d)\/(\d\d)\/(\d{4})$/, '$3-$1-$2');
}
