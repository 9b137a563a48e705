import type { Beat } from '../records/plan';
import type { User } from '../records/user';
import { toInstant, type Instant, type LocalDate } from '../time';
import { datesFrom, officerOn, regularOn } from './calendar';
import { countedVisits, inDrivingOrder, type Visit } from './visits';

/** One beat on the date on which it starts. */
export interface BeatNight {
  beatId: string;
  date: LocalDate;
  /** Null if nobody is named, or their account is disabled. */
  officerId: string | null;
  /** Someone other than the weekday's officer has it. */
  isCover: boolean;
  /** Visits are owed, and it has no officer. */
  uncovered: boolean;
  visits: Visit[];
  /** From its start until its last window closes. Null while it has no visits. */
  span: { from: Instant; to: Instant } | null;
  /** The other beats that its officer has at the same time. */
  clashesWith: string[];
}

export interface PlanRecords {
  beats: Beat[];
  users: Pick<User, 'id' | 'active'>[];
  /** Assignments and uncovered visits together. */
  visits: Visit[];
}

function spanOf(visits: Visit[]): BeatNight['span'] {
  const [from] = visits.map((visit) => visit.beatStartsAt ?? visit.dueFrom).sort();
  const [to] = visits
    .map((visit) => visit.dueTo)
    .sort()
    .reverse();
  return from && to ? { from, to } : null;
}

const clash = (a: BeatNight, b: BeatNight): boolean =>
  a.beatId !== b.beatId &&
  a.officerId !== null &&
  a.officerId === b.officerId &&
  (a.span && b.span ? a.span.from < b.span.to && b.span.from < a.span.to : false);

/**
 * A row for each beat, by name, with a cell for each date. Officers are read from the beats, so a
 * cover or an edit that is not yet saved or sent shows at once. A retired beat stays while it has visits.
 */
export function weekGrid(
  { beats, users, visits }: PlanRecords,
  first: LocalDate,
  now: number,
  days: number = 7,
): { beat: Beat; nights: BeatNight[] }[] {
  const disabled = new Set(users.flatMap(({ id, active }) => (active ? [] : id)));
  const owed = countedVisits(visits, now).sort(inDrivingOrder);
  const rows = beats.map((beat) => {
    const onBeat = owed.filter(({ beatId }) => beatId === beat.id);
    const nights = datesFrom(first, days).map((date): BeatNight => {
      const named = officerOn(beat, date);
      const officerId = named && !disabled.has(named) ? named : null;
      const own = onBeat.filter(({ beatDate }) => beatDate === date);
      return {
        beatId: beat.id,
        date,
        officerId,
        isCover: officerId !== null && officerId !== regularOn(beat, date),
        uncovered: !officerId && own.some((visit) => !visit.officerId || visit.officerId === named),
        visits: own,
        span: spanOf(own),
        clashesWith: [],
      };
    });
    return { beat, nights };
  });
  const all = rows.flatMap(({ nights }) => nights);
  for (const night of all) {
    night.clashesWith = [...new Set(all.filter((b) => clash(night, b)).map((b) => b.beatId))];
  }
  return rows
    .filter(({ beat, nights }) => beat.active || nights.some((night) => night.visits.length))
    .sort((a, b) => a.beat.name.localeCompare(b.beat.name));
}

/** The date of the earliest beat that has a window still open, so at 03:00 it is yesterday's. */
export const tonightOf = (visits: Visit[], today: LocalDate, now: number): LocalDate =>
  visits.reduce(
    (date, { beatDate, dueTo, withdrawn }) =>
      beatDate && beatDate < date && !withdrawn && dueTo > toInstant(now) ? beatDate : date,
    today,
  );
