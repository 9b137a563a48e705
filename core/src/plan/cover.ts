import { v5 as uuidv5 } from 'uuid';
import { isUnderWay } from '../patrol/agenda';
import type { Assignment, Closing } from '../records/patrol';
import { MOST_DATES, type Beat } from '../records/plan';
import { Refusal } from '../refusal';
import type { LocalDate } from '../time';
import { regularOn } from './calendar';

const VISIT_NAMESPACE = '3b6f1f0e-52a4-4c1d-8a77-9d0c4e2b6a15';

/** Two processes, a restart and a restore all derive the same id, so they make one visit. */
export const plannedVisitId = (scheduleId: string, date: LocalDate, slot: number): string =>
  uuidv5(`${scheduleId}/${date}/${slot}`, VISIT_NAMESPACE);

/** Of the visit that takes over what remains of a started one. */
export const remainderId = (visitId: string): string => uuidv5(`${visitId}/rest`, VISIT_NAMESPACE);

/** Naming the night's regular officer takes the cover off. The oldest covers make room for new ones. */
export function withCover(beat: Beat, date: LocalDate, officerId: string | null): Beat {
  const covers = beat.covers.filter((night) => night.date !== date);
  if (officerId !== regularOn(beat, date)) covers.push({ date, officerId });
  covers.sort((a, b) => (a.date < b.date ? -1 : 1));
  return { ...beat, covers: covers.slice(-MOST_DATES) };
}

export const canBeClosed = (visit: Assignment): boolean =>
  visit.startedAt !== null && !visit.completedAt && !visit.closed;

/** What was done stays. A visit with nothing left to do is closed and handed to nobody. */
export function closeVisit(visit: Assignment, closing: Closing): Assignment {
  if (!canBeClosed(visit)) {
    throw new Refusal(
      'invalid_transition',
      visit.startedAt
        ? 'This visit has already been finished or closed.'
        : 'This visit has not started. Move it or withdraw it.',
    );
  }
  if (closing.officerId === visit.officerId) {
    throw new Refusal('invalid', 'This officer has the visit already. Choose someone else.');
  }
  return { ...visit, closed: visit.tally.allScannedAt ? { ...closing, officerId: null } : closing };
}

/** The visits of a beat's night that cover from now on would have to hand over. */
export const underWayOn = (
  visits: Assignment[],
  night: { beatId: string; date: LocalDate },
  now: number,
): Assignment[] =>
  visits.filter(
    (visit) =>
      visit.beatId === night.beatId &&
      visit.beatDate === night.date &&
      isUnderWay(visit, now) &&
      !visit.tally.allScannedAt,
  );
