import { callOff, findEvent, HOUR, type Alarm, type User } from '@patrol/core';
import type { Account } from '../account';
import type { Tx } from '../store/database';
import { saved } from '../store/saved';
import { findRecords } from '../store/records';
import { savedRestore } from '../sync/epoch';
import { readLiveAlarms, viewAlarms } from '../work/queries/alarms';
import type { AlarmNews } from './pushes';

/**
 * The user's own alarms that this phone has shown them open, each with the time at which it learnt
 * of a stand-down. Only these are announced as called off, so a first sync announces nothing.
 */
export type Told = Record<string, number | null>;
export const savedTold = saved<Told>('alarmsTold');

const STAND_DOWN_SHOWN_MS = 12 * HOUR;

const concernsOfficer = (alarm: Alarm, user: User): boolean =>
  (callOff(alarm)?.by ?? user.id) !== user.id && !findEvent(alarm, 'cleared');

export async function readAlarmNews(tx: Tx, user: User): Promise<AlarmNews & { told: Told }> {
  const live = await readLiveAlarms(tx, user);
  const told = (await savedTold.read(tx)) ?? {};
  const id = Object.keys(told).filter((known) => !live.some(({ alarm }) => alarm.id === known));
  const closed = id.length ? await findRecords(tx, 'alarm', { id }) : [];
  const calledOff = closed.filter((alarm) => concernsOfficer(alarm, user));
  const restoredAt = (await savedRestore.read(tx))?.at ?? '';
  return { live, told, restoredAt, calledOff: await viewAlarms(tx, calledOff) };
}

export function toldAfter(user: User, news: AlarmNews & { told: Told }, now: number): Told {
  const told: Told = {};
  for (const { alarm } of news.live) {
    if (alarm.assignedTo === user.id && alarm.sentAt) told[alarm.id] = null;
  }
  for (const { alarm } of news.calledOff) {
    const since = news.told[alarm.id] ?? now;
    if (now - since < STAND_DOWN_SHOWN_MS) told[alarm.id] = since;
  }
  return told;
}

/** Takes a stand-down off the banner and out of the notification tray. */
export const confirmStandDown = (account: Account, id: string): Promise<void> =>
  account.store.write(async (tx) => {
    const { [id]: _read, ...others } = (await savedTold.read(tx)) ?? {};
    await savedTold.write(tx, others);
  });
