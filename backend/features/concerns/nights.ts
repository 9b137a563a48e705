import { sql } from 'kysely';
import {
  concernId,
  DAY,
  isAssignment,
  toInstant,
  watchedFrom,
  type Shift,
  type Visit,
} from '@patrol/core';
import type { Write, Writer } from '../../records/writer';
import { runningShifts } from '../shifts/duty';
import type { Touch, Watcher } from './watcher';

const SINGLES = 'single';

/** A night's windows close within these days of its date, in any zone. */
const [DAYS_BEFORE, DAYS_AFTER] = [1, 3];

function nightOf({ beatId, beatDate, night, dueTo }: Visit): string {
  if (beatId && beatDate) return `${beatId}/${beatDate}`;
  // One of 0.1.0 has no night, and a window of many days is watched where it closes.
  const isNear = night && Date.parse(dueTo) < Date.parse(night) + DAYS_AFTER * DAY;
  return `${SINGLES}/${isNear ? night : dueTo.slice(0, 10)}`;
}

const isOwed = (visit: Visit): boolean =>
  !visit.withdrawn && !(isAssignment(visit) && visit.unplanned);

const touchOf = (visit: Visit): Touch => ({ subject: nightOf(visit), from: watchedFrom(visit) });

async function shiftOf(writer: Writer, userId: string): Promise<Shift | undefined> {
  const [running] = await runningShifts(writer, userId);
  if (running) return running;
  // Ones that a wrong clock dated ahead can stand before the last.
  await writer.load('shift', `last of ${userId}`, (all) =>
    all.where('owner_id', '=', userId).orderBy('at', 'desc').limit(sql.lit(3)),
  );
  const shifts = writer.known('shift', (shift) => shift.userId === userId);
  return shifts.sort((a, b) => (b.endedAt ?? '').localeCompare(a.endedAt ?? ''))[0];
}

/** A start or an end of shift bears on the visits that its officer has next. */
async function comingVisits(writer: Writer, userId: string): Promise<Visit[]> {
  await writer.load('assignment', `next of ${userId}`, (all) =>
    all
      .where('owner_id', '=', userId)
      .where('at', '>', writer.instant)
      .where('at', '<', toInstant(writer.now + 2 * DAY)),
  );
  return writer.known('assignment', (visit) => visit.officerId === userId);
}

export const nights: Watcher<'night'> = {
  async touchedBy(writer, write) {
    if (write.kind === 'shift') {
      const shift = (write as Write<'shift'>).after.record;
      return shift ? (await comingVisits(writer, shift.userId)).map(touchOf) : [];
    }
    if (write.kind !== 'assignment' && write.kind !== 'uncovered') return [];
    const { before, after } = write as Write<'assignment' | 'uncovered'>;
    return [before?.record ?? [], after.record ?? []].flat().map(touchOf);
  },

  async read(writer, subject) {
    const [beatId, date = ''] = subject.split('/');
    const day = (days: number): string => toInstant(Date.parse(date) + days * DAY);
    const visits: Visit[] = [];
    for (const kind of ['assignment', 'uncovered'] as const) {
      await writer.load(kind, subject, (all) => {
        const near = all.where('at', '>=', day(-DAYS_BEFORE)).where('at', '<', day(DAYS_AFTER));
        return beatId === SINGLES
          ? near.where('body', 'not like', '%"beatId":"%')
          : near.where('body', 'like', `%"beatId":"${beatId}"%`);
      });
      visits.push(...writer.known(kind, (one) => isOwed(one) && nightOf(one) === subject));
    }
    visits.sort((a, b) => a.dueTo.localeCompare(b.dueTo) || a.id.localeCompare(b.id));
    const shifts = new Map<string, Shift | undefined>();
    for (const { officerId } of visits.filter(isAssignment)) {
      if (!shifts.has(officerId)) shifts.set(officerId, await shiftOf(writer, officerId));
    }
    return { id: concernId(subject), visits, shifts };
  },
};
