import {
  belongsToDay,
  countedScans,
  DAY,
  HOUR,
  interrupts,
  isPatrol,
  isUnderWay,
  tallyScans,
  toInstant,
  type DaySpan,
  type ScanTally,
} from '@patrol/core';
import { endOfDay, isSameDay, startOfDay } from 'date-fns';
import type { Account } from '../../account';
import type { Tx } from '../../store/database';
import { saved } from '../../store/saved';
import { byId, countRecords, findRecords, getRecord, type Local } from '../../store/records';
import { OPEN_STATUSES } from './alarms';
import { activeShift } from './shifts';

export interface ListedPatrol {
  patrol: Local<'assignment'>;
  propertyName: string;
  /** For the user's own patrols this counts scans that are still on the phone. */
  tally: ScanTally;
  /** An alarm has called the user away since their last check-in. */
  interrupted: boolean;
}

/** Midnight must not take the evening's missed patrols out of a night supervisor's sight. */
export function supervisedDay(day: number, now: number): DaySpan {
  const start = +startOfDay(day);
  return {
    start: isSameDay(day, now) ? Math.min(start, now - 12 * HOUR) : start,
    end: +endOfDay(day),
  };
}

/** The patrols of the calendar day that holds `day`, everyone's unless an officer is named. */
export async function readPatrolsOfDay(
  tx: Tx,
  account: Account,
  day: number,
  officerId?: string,
): Promise<ListedPatrol[]> {
  const now = account.clock.now();
  const span = officerId
    ? { start: +startOfDay(day), end: +endOfDay(day) }
    : supervisedDay(day, now);
  // Patrols are indexed by the end of their window. One that ended yesterday may still be running,
  // and looking back must not read every week that has passed since.
  const from = toInstant(span.start - DAY);
  const to = span.end < now ? toInstant(span.end + 2 * DAY) : undefined;
  const near = await findRecords(tx, 'assignment', { ownerId: officerId, from, to });
  return listPatrols(
    tx,
    account,
    near.filter((patrol) => belongsToDay(patrol, span, now)),
  );
}

export async function listPatrols(
  tx: Tx,
  { user, clock }: Account,
  patrols: Local<'assignment'>[],
): Promise<ListedPatrol[]> {
  const now = clock.now();
  const from = toInstant(now - 2 * DAY);
  const own = patrols.filter(
    (patrol) =>
      patrol.officerId === user.id &&
      patrol.startedAt &&
      !(isPatrol(patrol) && patrol.tally.allScannedAt),
  );
  const scans = await findRecords(tx, 'scan', { parentId: own.map(({ id }) => id) });
  const alarms = own.length ? await findRecords(tx, 'alarm', { ownerId: user.id, from }) : [];
  const id = [...new Set(patrols.map(({ propertyId }) => propertyId))];
  const properties = byId(await findRecords(tx, 'property', { id }));

  return patrols.map((patrol) => {
    const propertyName = properties[patrol.propertyId]?.name ?? 'Patrol';
    if (!own.includes(patrol))
      return { patrol, propertyName, tally: patrol.tally, interrupted: false };
    const mine = scans.filter(({ assignmentId }) => assignmentId === patrol.id);
    const scanTimes = [...countedScans(user.id, mine).values()].map(({ scannedAt }) => scannedAt);
    const lastAt = [patrol.startedAt, ...scanTimes].sort().at(-1) ?? from;
    const calledAway = alarms.some((alarm) => interrupts(alarm, lastAt, null));
    return {
      patrol,
      propertyName,
      tally: tallyScans(patrol, mine),
      interrupted: calledAway && isUnderWay(patrol, now),
    };
  });
}

/** Whatever their status: one that is overdue, or checked in everywhere, can still be under way. */
export async function patrolsUnderWay(tx: Tx, now: number): Promise<Local<'assignment'>[]> {
  const status = ['in_progress', 'missed', 'completed'];
  const recent = await findRecords(tx, 'assignment', { status, from: toInstant(now - DAY) });
  return recent.filter((patrol) => isUnderWay(patrol, now));
}

export const savedLastRun = saved<string>('lastRun');

/** The run last worked on with this phone, if it is still being walked and no alarm comes first. */
export async function patrolToResume(tx: Tx, { user, clock }: Account): Promise<string | null> {
  const id = await savedLastRun.read(tx);
  const patrol = id && (await getRecord(tx, 'assignment', id));
  if (!patrol || !isUnderWay(patrol, clock.now()) || !(await activeShift(tx, user.id))) return null;
  return (await countRecords(tx, 'alarm', { ownerId: user.id, status: OPEN_STATUSES })) ? null : id;
}
