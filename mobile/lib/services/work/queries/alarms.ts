import { ALARM_STATUSES, type Alarm, type Property, type User } from '@patrol/core';
import type { Tx } from '../../store/database';
import { isSetAside, needsConfirming, unsentEntries, type Entry } from '../../store/outbox';
import { byId, findRecords, type Local } from '../../store/records';

export const OPEN_STATUSES = ALARM_STATUSES.filter((status) => status !== 'cleared');

/** A supervisor's word that the server, and so the officer, does not have. */
export interface UnsentOrder {
  kind: 'dispatch' | 'reassign' | 'stand-down';
  entry: Entry;
}

export const ORDER_LABELS: Record<UnsentOrder['kind'], string> = {
  dispatch: 'Dispatch',
  reassign: 'Reassignment',
  'stand-down': 'Stand-down',
};

/** `held` has waited so long that it leaves only if the supervisor confirms it. */
export const orderState = ({ entry }: UnsentOrder, now: number): 'trying' | 'held' | 'refused' =>
  isSetAside(entry) ? 'refused' : needsConfirming(entry, now) ? 'held' : 'trying';

export interface AlarmView {
  alarm: Local<'alarm'>;
  property: Property | null;
  /** Null on an officer's phone, unless it is their own. */
  officer: User | null;
  unsent: UnsentOrder | null;
  /** The server has answered, and has not taken one of this phone's entries on the alarm. */
  heldUp: boolean;
}

export const placeOf = ({ property }: AlarmView): string => property?.name ?? 'Unknown property';
export const officerOf = ({ officer }: AlarmView): string => officer?.displayName ?? 'The officer';

function orderIn(entry: Entry, alarm: Alarm): UnsentOrder[] {
  const { id, op } = entry;
  if (id !== alarm.id) return [];
  if (op.type === 'put') return alarm.sentAt ? [] : [{ kind: 'dispatch', entry }];
  const kind = op.type === 'action' && op.name.replace('alarm.', '');
  return kind === 'reassign' || kind === 'stand-down' ? [{ kind, entry }] : [];
}

export async function viewAlarms(tx: Tx, alarms: Local<'alarm'>[]): Promise<AlarmView[]> {
  if (!alarms.length) return [];
  const properties = byId(
    await findRecords(tx, 'property', { id: alarms.map((a) => a.propertyId) }),
  );
  const users = byId(await findRecords(tx, 'user', { id: alarms.map((a) => a.assignedTo) }));
  const edited = alarms.filter(({ syncState }) => syncState !== 'synced').map(({ id }) => id);
  const entries = edited.length ? await unsentEntries(tx, edited) : [];
  return alarms.map((alarm) => ({
    alarm,
    property: properties[alarm.propertyId] ?? null,
    officer: users[alarm.assignedTo] ?? null,
    unsent: entries.flatMap((entry) => orderIn(entry, alarm))[0] ?? null,
    heldUp: entries.some(({ id, error }) => id === alarm.id && error),
  }));
}

async function closedUnsent(tx: Tx): Promise<Local<'alarm'>[]> {
  const rows = await tx.all<{ id: string }>(
    `SELECT DISTINCT id FROM outbox WHERE account = ? AND state <> 'done' AND kind = 'alarm'`,
    tx.account,
  );
  const id = rows.map((row) => row.id);
  return id.length ? findRecords(tx, 'alarm', { id, status: 'cleared' }) : [];
}

/** Open alarms, oldest first. One that was called off on this phone alone is still live. */
export async function readLiveAlarms(tx: Tx, user: User): Promise<AlarmView[]> {
  const open = await findRecords(tx, 'alarm', { status: OPEN_STATUSES });
  const closed = user.role === 'supervisor' ? await closedUnsent(tx) : [];
  return (await viewAlarms(tx, [...open, ...closed]))
    .filter(({ alarm, unsent }) => alarm.status !== 'cleared' || unsent)
    .sort((a, b) => a.alarm.firstDispatchedAt.localeCompare(b.alarm.firstDispatchedAt));
}
