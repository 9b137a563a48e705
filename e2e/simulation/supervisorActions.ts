import { ALARM_OUTCOMES, ALARM_TYPES, HOUR, MINUTE, offsetM, toInstant } from '@patrol/core';
import type { Session } from '@/lib/services/phone';
import { findRecords } from '@/lib/services/store/records';
import { retrySetAside } from '@/lib/services/sync/setAside';
import { actOnAlarm, confirmDispatch, dispatchAlarm } from '@/lib/services/work/commands/alarms';
import { reviewReport } from '@/lib/services/work/commands/reports';
import { createSetup, editSetup } from '@/lib/services/work/commands/setup';
import { endShift } from '@/lib/services/work/commands/shifts';
import { ORIGIN } from '../../testkit/api/api';
import type { Action, User } from './user';
import { VISIT_ORDERS } from './visits';

export async function addSite({ session, dice, witness }: User) {
  const place = offsetM(ORIGIN, dice.below(5000), dice.below(5000));
  const clientId = await createSetup(session, 'client', { name: 'Client', contactNote: 'Private' });
  const site = { clientId, name: 'Site', address: 'Road', accessNotes: 'Code 1234', ...place };
  const propertyId = await createSetup(session, 'property', {
    ...site,
    ...{ keyNumber: 'K1', hazards: 'Dog', contacts: [{ name: 'Keyholder', phone: '555 0100' }] },
    notice: { text: 'Roofers', from: '2020-01-01T00:00:00Z', until: '2190-01-01T00:00:00Z' },
  });
  witness.records.set(clientId, 'client').set(propertyId, 'property');
  for (const order of [1, 2]) {
    const door = { propertyId, label: 'Door', radiusM: 30, ...offsetM(place, order * 100, 0) };
    witness.records.set(await createSetup(session, 'checkpoint', { ...door, order }), 'checkpoint');
  }
}

/** What a supervisor does about a patrol refused because a colleague had retired its site. */
export async function reopenSite(session: Session, propertyId: string) {
  await editSetup(session, 'property', propertyId, { active: true });
  const doors = await session.store.read((tx) => findRecords(tx, 'checkpoint', { propertyId }));
  for (const { id } of doors) await editSetup(session, 'checkpoint', id, { active: true });
  await retrySetAside(session);
}

export async function assignPatrol(user: User) {
  const { id: propertyId } = await user.choose('property', {}, ({ active }) => active);
  const { id: officerId } = await user.choose('user');
  const now = user.session.clock.now();
  const due = {
    dueFrom: toInstant(now),
    dueTo: toInstant(now + 5 * MINUTE + user.dice.below(HOUR)),
  };
  const plan = { propertyId, officerId, ...due };
  await user.tap(user.witness.plans, plan, async () => {
    user.witness.records.set(await createSetup(user.session, 'assignment', plan), 'assignment');
  });
}

// prettier-ignore
export const SUPERVISOR_ACTIONS: [number, string, Action][] = [
  [1, 'add site', addSite],
  [10, 'assign patrol', assignPatrol],
  ...VISIT_ORDERS,
  [5, 'move or withdraw patrol', async (user) => {
    const { id, officerId } = await user.choose('assignment', {}, (patrol) => !patrol.startedAt);
    const change = user.dice.chance(0.7) ? { officerId: (await user.choose('user', {}, (other) => other.id !== officerId)).id } : { withdrawn: true };
    await user.tap(user.witness.replans, { id, ...change }, () => editSetup(user.session, 'assignment', id, change));
  }],
  [4, 'edit property', async (user) => {
    const { id, active } = await user.choose('property');
    const regular = await user.choose('user');
    const edits = [{ name: user.witness.newWord() }, { regularOfficerIds: [regular.id] }, { regularOfficerIds: [] }, { active: !active }];
    const edit = user.dice.pick(edits)!;
    if (edit.active === false) user.witness.retiredSites.add(id);
    await editSetup(user.session, 'property', id, edit);
  }],
  [2, 'move or retire checkpoint', async (user) => {
    const checkpoint = await user.choose('checkpoint');
    const change = user.dice.chance(0.7) ? offsetM(checkpoint, 0, 90) : { active: !checkpoint.active };
    if ('active' in change && !change.active) user.witness.retiredSites.add(checkpoint.propertyId);
    await editSetup(user.session, 'checkpoint', checkpoint.id, change);
  }],
  [8, 'dispatch', async (user) => {
    const { id: propertyId } = await user.choose('property');
    const { id: assignedTo } = await user.choose('user');
    const dispatch = { propertyId, type: user.dice.pick(ALARM_TYPES)!, assignedTo, note: user.witness.newWord() };
    await user.tap(user.witness.dispatches, dispatch, () => dispatchAlarm(user.session, dispatch));
  }],
  [1, 'confirm dispatch', async (user) => confirmDispatch(user.session, (await user.choose('alarm', { syncState: 'local' })).id)],
  [2, 'stand down', async (user) => {
    const { id, note } = await user.choose('alarm', {}, ({ status }) => status !== 'cleared');
    const order = { outcome: user.dice.pick(ALARM_OUTCOMES)!, reason: user.witness.newWord() };
    await user.tap(user.witness.standDowns, { id, note, ...order }, () => actOnAlarm(user.session, id, 'stand-down', order));
  }],
  [2, 'reassign alarm', async (user) => {
    const { id, note } = await user.choose('alarm', {}, ({ status }) => status !== 'cleared');
    const order = { assignedTo: (await user.choose('user')).id, reason: user.witness.newWord() };
    await user.tap(user.witness.reassignments, { id, note, ...order }, () => actOnAlarm(user.session, id, 'reassign', order));
  }],
  [12, 'review', async (user) => {
    const read = await user.choose('report', { status: 'submitted' });
    const decision = { status: user.dice.chance(0.6) ? 'returned' : 'approved', reviewComment: user.witness.newWord() } as const;
    await user.tap(user.witness.reviews, { read, ...decision }, () => reviewReport(user.session, read, decision));
  }],
  [1, "end someone's shift", async (user) => endShift(user.session, (await user.choose('shift', { status: 'active' })).id)],
];
