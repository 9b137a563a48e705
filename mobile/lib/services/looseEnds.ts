import {
  ABANDONED_AFTER_MS,
  ALARM_STATUSES,
  DAY,
  hasDroppedOut,
  HOUR,
  openUntil,
  toInstant,
  type Alarm,
  type Assignment,
} from '@patrol/core';
import type { Tx } from './store/database';
import { findRecords } from './store/records';

/** A patrol due later than this is taken to belong to the next shift. */
const DUE_SOON_MS = HOUR;
const OPEN_STATUSES = ALARM_STATUSES.filter((status) => status !== 'cleared');

export interface LooseEnds {
  alarms: Alarm[];
  patrols: Assignment[];
}

/** What an officer would leave undone by going off duty now. */
export async function readLooseEnds(tx: Tx, ownerId: string, now: number): Promise<LooseEnds> {
  const alarms = await findRecords(tx, 'alarm', { ownerId, status: OPEN_STATUSES });
  const from = toInstant(now - ABANDONED_AFTER_MS - DAY);
  const patrols = await findRecords(tx, 'assignment', { ownerId, from, order: 'oldest' });
  const soon = toInstant(now + DUE_SOON_MS);
  return {
    alarms: alarms.filter((alarm) => !hasDroppedOut(alarm)),
    patrols: patrols.filter(
      (patrol) => (openUntil(patrol) ?? 0) > now && (patrol.startedAt || patrol.dueFrom <= soon),
    ),
  };
}
