import {
  belongsToDay,
  countedScans,
  DAY,
  interrupts,
  isUnderWay,
  tallyScans,
  toInstant,
  type ScanTally,
} from '@patrol/core';
import { endOfDay, startOfDay } from 'date-fns';
import type { Account } from '../account';
import type { Tx } from '../store/database';
import { note } from '../store/notes';
import { countRecords, findRecords, getRecord, type Held } from '../store/records';
import { OPEN_STATUSES } from './liveAlarms';
import { activeShift } from './shifts';

export interface ListedPatrol {
  patrol: Held<'assignment'>;
  /** For the user's own patrols this counts scans that are still on the phone. */
  tally: ScanTally;
  /** An alarm has called the user away since their last check-in. */
  interrupted: boolean;
}

/** The patrols of the calendar day that holds `day`, everyone's unless an officer is named. */
export async function readPatrolsOfDay(
  tx: Tx,
  { user, clock }: Account,
  day: number,
  officerId?: string,
): Promise<ListedPatrol[]> {
  const now = clock.now();
  const span = { start: +startOfDay(day), end: +endOfDay(day) };
  // Patrols are indexed by the end of their window. One that ended yesterday may still be running,
  // and looking back must not read every week that has passed since.
  const from = toInstant(span.start - DAY);
  const to = span.end < now ? toInstant(span.end + 2 * DAY) : undefined;
  const near = await findRecords(tx, 'assignment', { ownerId: officerId, from, to });
  const patrols = near.filter((patrol) => belongsToDay(patrol, span, now));

  const own = patrols.filter(
    (patrol) => patrol.officerId === user.id && patrol.startedAt && !patrol.tally.allScannedAt,
  );
  const scans = await findRecords(tx, 'scan', { parentId: own.map(({ id }) => id) });
  const alarms = own.length ? await findRecords(tx, 'alarm', { ownerId: user.id, from }) : [];

  return patrols.map((patrol) => {
    if (!own.includes(patrol)) return { patrol, tally: patrol.tally, interrupted: false };
    const mine = scans.filter(({ assignmentId }) => assignmentId === patrol.id);
    const scanTimes = [...countedScans(user.id, mine).values()].map(({ scannedAt }) => scannedAt);
    const lastAt = [patrol.startedAt, ...scanTimes].sort().at(-1) ?? from;
    const calledAway = alarms.some((alarm) => interrupts(alarm, lastAt, null));
    return {
      patrol,
      tally: tallyScans(patrol, mine),
      interrupted: calledAway && isUnderWay(patrol, now),
    };
  });
}

export const lastRunNote = note<string>('lastRun');

/** The run last worked on with this phone, if it is still being walked and no alarm comes first. */
export async function patrolToResume(tx: Tx, { user, clock }: Account): Promise<string | null> {
  const id = await lastRunNote.read(tx);
  const patrol = id && (await getRecord(tx, 'assignment', id));
  if (!patrol || !isUnderWay(patrol, clock.now()) || !(await activeShift(tx, user.id))) return null;
  return (await countRecords(tx, 'alarm', { ownerId: user.id, status: OPEN_STATUSES })) ? null : id;
}
