import { MINUTE } from '@patrol/core';
import { expect, test } from 'vitest';
import { actOnAlarm, confirmDispatch, dispatchAlarm } from '@/lib/services/work/commands/alarms';
import { addReportPhoto, createReport, submitReport } from '@/lib/services/work/commands/reports';
import { endOwnShift, startShift } from '@/lib/services/work/commands/shifts';
import { recordFixes } from '@/lib/services/work/commands/track';
import { clearAlarm, fixAt, heldOn, pendingOn, shot, startCompany } from './rig';

const STEP = 'POST /alarms/:id/status';

async function officerWithPhotoReport() {
  const company = await startCompany();
  const { api, officer, property } = company;
  const alarm = await api.dispatchAlarm(property, officer);
  const { session } = await company.phone();
  await startShift(session);
  const content = { type: 'incident', propertyId: property.id, narrative: 'Glass.' } as const;
  const id = await createReport(session, content);
  await addReportPhoto(session, id, await shot());
  await submitReport(session, id);
  return { ...company, alarm, session };
}

test('on reconnect alarm steps go first, after their shift, and photos last', async () => {
  const { server, api, alarm, session } = await officerWithPhotoReport();
  await clearAlarm(session, alarm.id);
  await endOwnShift(session);

  server.calls.length = 0;
  await session.sync.upload();

  expect(server.calls).toEqual([
    'POST /sync',
    STEP,
    STEP,
    STEP,
    STEP,
    'POST /sync',
    'POST /photos',
  ]);
  const [{ timeline }] = (await api.all('alarm')) as [typeof alarm];
  expect(timeline.map(({ type }) => type)).not.toContain('left_behind');
  expect((await pendingOn(session)).total).toBe(0);
});

test('an acknowledgement, the newest fix and a new alarm all pass a stalled upload', async () => {
  const { server, api, officer, property, alarm, session } = await officerWithPhotoReport();
  let release = () => {};
  const delayUntil = new Promise<void>((resolve) => (release = resolve));
  server.trouble = ({ url }) => url === '/photos' && { delayUntil };
  session.sync.start();
  await expect.poll(() => server.calls).toContain('POST /photos');

  await actOnAlarm(session, alarm.id, 'status', { status: 'acknowledged' });
  await recordFixes(session, [fixAt(session, property)]);
  await api.dispatchAlarm(property, officer);

  await expect
    .poll(() => api.all('alarm'))
    .toContainEqual(expect.objectContaining({ status: 'acknowledged' }));
  await expect.poll(() => api.get('/positions')).toMatchObject([{ lat: property.lat }]);
  await expect.poll(() => heldOn(session, 'alarm')).toHaveLength(2);
  expect(await api.all('photo')).toEqual([]);
  release();
  await expect.poll(() => api.all('photo')).toHaveLength(1);
});

async function unsentDispatch() {
  const company = await startCompany();
  const { session } = await company.phone(company.api.user);
  const dispatch = { propertyId: company.property.id, assignedTo: company.officer.id };
  const id = await dispatchAlarm(session, { ...dispatch, type: 'fire' });
  const withdraw = () =>
    actOnAlarm(session, id, 'stand-down', { outcome: 'other', reason: 'Phoned.' });
  return { ...company, session, id, withdraw };
}

test('a dispatch that is over 5 minutes late leaves only once it is confirmed', async () => {
  const { api, session, id, pass } = await unsentDispatch();
  await pass(6 * MINUTE);
  await session.sync.syncNow();
  expect(await api.all('alarm')).toEqual([]);

  await confirmDispatch(session, id);
  await session.sync.syncNow();
  expect(await api.all('alarm')).toMatchObject([{ id, status: 'dispatched' }]);
});

test('a dispatch withdrawn before any attempt leaves no trace', async () => {
  const { api, session, withdraw } = await unsentDispatch();
  await withdraw();
  await session.sync.syncNow();
  expect([await api.all('alarm'), await heldOn(session, 'alarm')]).toEqual([[], []]);
});

test.for(['request', 'reply'] as const)(
  'a dispatch withdrawn after its %s was lost becomes a stand-down',
  async (cut) => {
    const { server, api, session, id, withdraw } = await unsentDispatch();
    server.trouble = () => ({ cut });
    await session.sync.upload();
    await withdraw();
    server.trouble = () => null;
    await session.sync.syncNow();

    const timeline = [{ type: 'dispatched' }, { type: 'stood_down', note: 'Phoned.' }];
    expect(await api.all('alarm')).toMatchObject([{ id, status: 'cleared', timeline }]);
    expect((await pendingOn(session)).total).toBe(0);
  },
);

test('a reassignment that the feed shows has arrived needs no confirming', async () => {
  const { server, api, officer, property, phone, pass } = await startCompany();
  const alarm = await api.dispatchAlarm(property, officer);
  const { session } = await phone(api.user);
  const details = { assignedTo: (await api.addUser()).id, reason: 'Nearer.' };
  await actOnAlarm(session, alarm.id, 'reassign', details);
  server.trouble = ({ method }) => method === 'POST' && { cut: 'reply' };
  await session.sync.upload();
  server.trouble = () => null;
  await pass(6 * MINUTE);

  await session.sync.pull();
  await session.sync.upload();
  expect((await pendingOn(session)).total).toBe(0);
  expect(await api.all('alarm')).toHaveLength(2);
});

test('standing down an unsent dispatch to oneself keeps the steps already taken', async () => {
  const { api, property, phone } = await startCompany();
  const { session } = await phone(api.user);
  await startShift(session);
  const dispatch = { propertyId: property.id, assignedTo: api.user.id, type: 'fire' } as const;
  const id = await dispatchAlarm(session, dispatch);
  await actOnAlarm(session, id, 'status', { status: 'acknowledged' });
  await actOnAlarm(session, id, 'stand-down', { outcome: 'other', reason: 'Phoned.' });
  await session.sync.syncNow();

  const timeline = [{ type: 'dispatched' }, { type: 'acknowledged' }, { type: 'stood_down' }];
  expect(await api.all('alarm')).toMatchObject([{ id, status: 'cleared', timeline }]);
  expect((await pendingOn(session)).total).toBe(0);
});
