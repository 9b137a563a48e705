import {
  addDays,
  MINUTE,
  plannedVisitId,
  runsOn,
  toInstant,
  type Beat,
  type Closure,
  type Company,
  type Instant,
  type LocalDate,
  type Schedule,
  type VisitPlace,
} from '@patrol/core';
import { lastDateAt, resolve } from '../company/zones';

/** A clock change takes no window below this. */
const SHORTEST_WINDOW_MS = 30 * MINUTE;

/** All that decides which visits a schedule owes. */
export interface Terms {
  schedule: Schedule;
  beat: Pick<Beat, 'id' | 'name' | 'startsAt'>;
  company: Pick<Company, 'timeZone' | 'dayEndsAt'>;
  /** The property's. */
  zone: string;
  closures: Closure[];
}

export interface Window {
  dueFrom: Instant;
  dueTo: Instant;
}

export interface Slot extends Window {
  id: string;
  date: LocalDate;
}

/** The schedule's window on a date, in equal parts. Each end is resolved alone. */
function slotsOn({ schedule, zone }: Terms, date: LocalDate): Slot[] {
  const { id, from, to, visits } = schedule;
  const closes = to > from ? date : addDays(date, 1);
  const onTheClock = Date.parse(`${closes}T${to}Z`) - Date.parse(`${date}T${from}Z`);
  const start = resolve(date, from, zone);
  const shortest = Math.min(onTheClock, SHORTEST_WINDOW_MS);
  const length = Math.max(resolve(closes, to, zone) - start, shortest);
  const edge = (part: number): Instant => toInstant(start + Math.round((length * part) / visits));
  return Array.from({ length: visits }, (_, slot) => ({
    id: plannedVisitId(id, date, slot),
    date,
    dueFrom: edge(slot),
    dueTo: edge(slot + 1),
  }));
}

/** The visits owed on these dates, in order. */
export const expand = (terms: Terms, dates: LocalDate[]): Slot[] =>
  dates
    .filter((date) => runsOn(terms.schedule, terms.closures, date))
    .flatMap((date) => slotsOn(terms, date));

/** The night in which a window opens, and the beat's last start before it closes. */
export function placeOf(
  { schedule, beat, company, zone }: Terms,
  { dueFrom, dueTo }: Window,
): VisitPlace & { beatDate: LocalDate } {
  const beatDate = lastDateAt(beat.startsAt, company.timeZone, Date.parse(dueTo) - 1);
  return {
    scheduleId: schedule.id,
    night: lastDateAt(company.dayEndsAt, zone, Date.parse(dueFrom)),
    beatId: beat.id,
    beatName: beat.name,
    beatDate,
    beatStartsAt: toInstant(resolve(beatDate, beat.startsAt, company.timeZone)),
    order: schedule.order ?? 0,
  };
}
