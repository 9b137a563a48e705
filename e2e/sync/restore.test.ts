import { join } from 'node:path';
import { HOUR, MINUTE, pullReply, type Shift } from '@patrol/core';
import { expect, test } from 'vitest';
import { applyPage } from '@/lib/services/sync/feed';
import { systemClock } from '@/lib/services/systemClock';
import { actOnAlarm, dispatchAlarm } from '@/lib/services/work/commands/alarms';
import { checkIn, finishPatrol } from '@/lib/services/work/commands/patrols';
import * as reports from '@/lib/services/work/commands/reports';
import { finishRestore } from '@/lib/services/work/commands/restore';
import { editSetup } from '@/lib/services/work/commands/setup';
import { endOwnShift, startShift } from '@/lib/services/work/commands/shifts';
import { recordFixes } from '@/lib/services/work/commands/track';
import { restoreCodeIn, patrolCommand } from '../command/patrol';
import { Api } from '../../testkit/api/api';
import { restoreAndCheck, takeSnapshot } from '../../testkit/server/snapshot';
import { scratchFolder } from '../../testkit/scratch';
import { clearAlarm, fixAt, heldOn, pendingOn, phoneOf, shot, startCompany } from './rig';

const patrol = patrolCommand();

test('after an older backup is restored, the phones bring back their later work', async () => {
  const { api, data, server } = await patrol.serveNew();
  const officer = await api.addUser();
  const { property, checkpoints } = await api.addSite();
  const round = await api.assignPatrol(property, officer);
  const [field, desk] = [await phoneOf(api.url, officer), await phoneOf(api.url, api.user)];
  const syncBoth = async () => {
    for (const { session } of [field, desk, field, desk]) await session.sync.syncNow();
  };
  const shift = await startShift(field.session);
  await syncBoth();
  const backup = join(scratchFolder(), 'backup');
  expect(await patrol.run(['backup', backup, '--data', data])).toMatchObject({ code: 0 });

  const { session } = field;
  await recordFixes(session, [fixAt(session, property)]);
  for (const stop of checkpoints) await checkIn(session, round.id, stop.id, fixAt(session, stop));
  const reportId = await finishPatrol(session, round.id);
  const photoId = await reports.addReportPhoto(session, reportId, await shot());
  await reports.submitReport(session, reportId);
  const dispatch = { propertyId: property.id, assignedTo: officer.id, type: 'fire' } as const;
  const alarmId = await dispatchAlarm(desk.session, dispatch);
  await syncBoth();
  await actOnAlarm(session, alarmId, 'status', { status: 'acknowledged' });
  const [submitted] = await heldOn(desk.session, 'report');
  await reports.reviewReport(desk.session, submitted!, { status: 'approved', reviewComment: null });
  await syncBoth();

  await server.stop();
  const restore = ['restore', backup, '--data', data, '--replace'];
  const restoreCode = restoreCodeIn((await patrol.run(restore)).stdout);
  await patrol.serve(['--data', data, '--port', new URL(api.url).port]);
  const restored = await Api.signIn(api.url, { ...api.user, restoreCode });
  expect(await restored.all('scan')).toEqual([]);
  await expect.poll(async () => (await syncBoth(), field.session.signInState)).toBe('expired');
  await expect(field.signIn()).rejects.toMatchObject({ status: 403, code: 'restore_pending' });
  await finishRestore(await desk.signIn({ ...api.user, restoreCode }));
  await field.signIn();
  await syncBoth();

  expect(await restored.all('assignment')).toMatchObject([{ status: 'completed' }]);
  expect(await restored.all('scan')).toHaveLength(checkpoints.length);
  expect(await restored.all('report')).toMatchObject([{ status: 'approved', version: 1 }]);
  expect(await restored.all('alarm')).toMatchObject([{ status: 'acknowledged' }]);
  expect(await restored.get(`/shifts/${shift.id}/points`)).toHaveLength(1);
  expect((await restored.send(`/photos/${photoId}`)).status).toBe(200);
  for (const phone of [field, desk]) expect((await pendingOn(phone.session)).total).toBe(0);
});

test('work on an alarm and a patrol whose handover was never acknowledged survives a restore', async () => {
  const { server, api, officer, property, checkpoints, phone } = await startCompany();
  const relief = await api.addUser('Relief');
  const alarm = await api.dispatchAlarm(property, officer);
  const round = await api.assignPatrol(property, officer);
  const [desk, first, second] = [await phone(api.user), await phone(), await phone(relief)];
  const backup = await takeSnapshot(server.deps.db);

  await actOnAlarm(desk.session, alarm.id, 'reassign', { assignedTo: relief.id, reason: 'Near.' });
  await editSetup(desk.session, 'assignment', round.id, { officerId: relief.id });
  server.trouble = () => ({ cut: 'reply' });
  await desk.session.sync.upload();
  server.trouble = () => null;
  await second.session.sync.pull();
  const [successor] = await heldOn(second.session, 'alarm');

  // Both officers work with no signal, the first knowing nothing of the handover.
  for (const [{ session }, { id }] of [
    [first, alarm],
    [second, successor!],
  ] as const) {
    await startShift(session);
    await checkIn(session, round.id, checkpoints[0]!.id, fixAt(session, checkpoints[0]!));
    await clearAlarm(session, id);
  }
  await restoreAndCheck(server.deps, backup);
  for (const device of [first, desk, second]) await (await device.signIn()).sync.syncNow();

  const restored = await Api.signIn(api.url, api.user);
  const cleared = { status: 'cleared', outcome: 'secured' };
  expect(await restored.all('alarm')).toMatchObject([cleared, cleared]);
  expect(await restored.all('scan')).toMatchObject([{ userId: officer.id }, { userId: relief.id }]);
  for (const { session } of [first, second]) expect((await pendingOn(session)).total).toBe(0);
  // Sent again, the orders met finished work, and the desk is shown that.
  const { setAside } = await pendingOn(desk.session);
  expect(setAside.map(({ error }) => error)).toEqual(['invalid_transition', 'already_started']);
});

test('an order that came too late, or never left, does not undo finished work after a restore', async () => {
  const { server, api, officer, property, checkpoints, phone } = await startCompany();
  const relief = await api.addUser('Relief');
  const [late, unsent] = [
    await api.dispatchAlarm(property, officer),
    await api.dispatchAlarm(property, officer),
  ];
  const round = await api.assignPatrol(property, officer);
  const [desk, { session }] = [await phone(api.user), await phone()];
  await startShift(session);
  for (const stop of checkpoints) await checkIn(session, round.id, stop.id, fixAt(session, stop));
  for (const { id } of [late, unsent]) await clearAlarm(session, id);
  await session.sync.upload();

  await actOnAlarm(desk.session, late.id, 'stand-down', { outcome: 'other', reason: 'Phoned.' });
  await desk.session.sync.upload();
  await actOnAlarm(desk.session, unsent.id, 'reassign', { assignedTo: relief.id, reason: 'Near.' });
  await editSetup(desk.session, 'assignment', round.id, { officerId: relief.id });
  const before = [await api.all('alarm'), await api.all('assignment')];
  await restoreAndCheck(server.deps, await takeSnapshot(server.deps.db));
  await (await desk.signIn()).sync.syncNow();

  const restored = await Api.signIn(api.url, api.user);
  expect([await restored.all('alarm'), await restored.all('assignment')]).toEqual(before);
});

test('work at a property that nobody has brought back holds up no other, and shows as refused after a day', async () => {
  const { server, api, officer, property, phone, pass } = await startCompany();
  const backup = await takeSnapshot(server.deps.db);
  const lost = await api.dispatchAlarm((await api.addSite()).property, officer);
  const field = await phone();
  await startShift(field.session);
  await clearAlarm(field.session, lost.id);
  await endOwnShift(field.session);
  await field.session.sync.upload();
  await restoreAndCheck(server.deps, backup);

  const restored = await Api.signIn(api.url, api.user);
  const live = await restored.dispatchAlarm(property, officer);
  const session = await field.signIn();
  await session.sync.syncNow();
  await startShift(session);
  await actOnAlarm(session, live.id, 'status', { status: 'acknowledged' });
  await session.sync.upload();
  expect(await restored.all('alarm')).toMatchObject([{ id: live.id, status: 'acknowledged' }]);

  for (let hours = 0; hours < 26; hours += 2) {
    await pass(2 * HOUR);
    await session.sync.upload();
  }
  const { setAside } = await pendingOn(session);
  expect(setAside.filter(({ id }) => id === lost.id)).toMatchObject([{ error: 'unknown_parent' }]);
  expect(await heldOn(session, 'alarm', { id: lost.id })).toMatchObject([{ status: 'cleared' }]);
});

test('a shift that was dated in the future keeps its start and its track through a restore', async () => {
  const { server, api, officer, property, pass } = await startCompany();
  let aheadMs = 0;
  const clock = { ...systemClock, now: () => server.deps.now() + aheadMs };
  const field = await phoneOf(api.url, officer, clock);
  const backup = await takeSnapshot(server.deps.db);
  aheadMs = 2 * HOUR;
  const { id } = await startShift(field.session);
  await field.session.sync.syncNow();
  await pass(MINUTE);
  await recordFixes(field.session, [fixAt(field.session, property)]);
  await pass(MINUTE);
  await endOwnShift(field.session);
  await field.session.sync.syncNow();
  const [{ startedAt, endedAt }] = (await api.all('shift')) as [Shift];

  await pass(HOUR);
  await restoreAndCheck(server.deps, backup);
  await (await field.signIn()).sync.syncNow();
  const restored = await Api.signIn(api.url, api.user);
  expect(await restored.all('shift')).toMatchObject([{ startedAt, endedAt }]);
  expect(await restored.get(`/shifts/${id}/points`)).toHaveLength(1);
});

test('a replayed record stays on the phone when an earlier first page arrives after it', async () => {
  const { server, phone } = await startCompany();
  const backup = await takeSnapshot(server.deps.db);
  const field = await phone();
  const { id } = await startShift(field.session);
  await field.session.sync.syncNow();
  await restoreAndCheck(server.deps, backup);

  const session = await field.signIn();
  const page = await session.api.call({ method: 'GET', path: '/sync', reply: pullReply });
  await session.sync.upload();
  await session.store.write((tx) => applyPage(tx, session, { ...page, since: undefined }));
  expect(await heldOn(session, 'shift')).toMatchObject([{ id }]);
});

test('a dispatch that was withdrawn after the officer had cleared it survives a restore', async () => {
  const { server, api, officer, property, phone } = await startCompany();
  const [desk, field] = [await phone(api.user), await phone()];
  const backup = await takeSnapshot(server.deps.db);
  const dispatch = { propertyId: property.id, assignedTo: officer.id, type: 'fire' } as const;
  const id = await dispatchAlarm(desk.session, dispatch);
  server.trouble = () => ({ cut: 'reply' });
  await desk.session.sync.upload();
  server.trouble = () => null;
  await field.session.sync.pull();
  await startShift(field.session);
  await clearAlarm(field.session, id);
  await field.session.sync.upload();
  await actOnAlarm(desk.session, id, 'stand-down', { outcome: 'other', reason: 'Phoned.' });
  await desk.session.sync.syncNow();

  await restoreAndCheck(server.deps, backup);
  for (const device of [desk, field]) await (await device.signIn()).sync.syncNow();
  const restored = await Api.signIn(api.url, api.user);
  expect(await restored.all('report')).toMatchObject([{ alarmId: id, narrative: 'Locked.' }]);
  expect((await pendingOn(field.session)).total).toBe(0);
});
