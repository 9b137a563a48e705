import {
  ABANDONED_AFTER_MS,
  DAY,
  hasDroppedOut,
  HOUR,
  openUntil,
  toInstant,
  type Alarm,
  type Assignment,
  type User,
} from '@patrol/core';
import type { Tx } from '../../store/database';
import { findRecords } from '../../store/records';
import { readLiveAlarms } from './alarms';

/** A patrol due later than this is taken to belong to the next shift. */
const DUE_SOON_MS = HOUR;

export interface LooseEnds {
  alarms: Alarm[];
  patrols: Assignment[];
}

/** What an officer would leave undone by going off duty now. */
export async function readLooseEnds(tx: Tx, user: User, now: number): Promise<LooseEnds> {
  const ownerId = user.id;
  const alarms = (await readLiveAlarms(tx, user)).map(({ alarm }) => alarm);
  const from = toInstant(now - ABANDONED_AFTER_MS - DAY);
  const patrols = await findRecords(tx, 'assignment', { ownerId, from, order: 'oldest' });
  const soon = toInstant(now + DUE_SOON_MS);
  return {
    alarms: alarms.filter(
      (alarm) =>
        alarm.assignedTo === ownerId && alarm.status !== 'cleared' && !hasDroppedOut(alarm),
    ),
    patrols: patrols.filter(
      (patrol) => (openUntil(patrol) ?? 0) > now && (patrol.startedAt || patrol.dueFrom <= soon),
    ),
  };
}
