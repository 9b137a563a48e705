import { randomUUID } from 'node:crypto';
import { DAY, HOUR, MINUTE, toInstant } from '@patrol/core';
import { ORIGIN, type Site } from '../../../testkit/api/api';
import { eventually, killApp, openApp, runtime, session, startApp } from '../support/app';
import { load, phone } from '../support/phone';
import { isTracking, rungTitles, serverInStep, shifts } from './support';

const server = serverInStep();
let site: Site;
beforeAll(async () => void (site = await server.api.addSite({ name: 'North Depot' })));

const due = (fromMs: number, toMs: number) => ({
  dueFrom: toInstant(Date.now() + fromMs),
  dueTo: toInstant(Date.now() + toMs),
});

/** Pulls, then runs every watch as the location task does. */
async function look() {
  await (await session()).sync.pull();
  await (await runtime()).onFixes([]);
}

async function restart() {
  killApp();
  await openApp();
  await look();
}

test('a new, moved or removed patrol is told once, a batch as one, and a first sync not at all', async () => {
  const { api } = server;
  const [officer, other] = [await api.addUser(), await api.addUser()];
  await api.assignPatrol(site.property, officer);
  await startApp(server.url, officer);
  await look();
  expect(rungTitles()).toEqual([]);

  const patrol = await api.assignPatrol(site.property, officer, due(HOUR, 2 * HOUR));
  await look();
  expect(phone.state.rung[0]?.content).toMatchObject({
    body: expect.stringContaining('North Depot'),
    data: { kind: 'assignment', id: patrol.id },
  });
  await api.patch(`/assignments/${patrol.id}`, due(2 * HOUR, 3 * HOUR));
  await look();
  await api.patch(`/assignments/${patrol.id}`, { officerId: other.id });
  await look();
  const changes = [1, 2, 3].map((day) => ({
    ...{ changeId: randomUUID(), kind: 'assignment', id: randomUUID(), baseUpdatedAt: null },
    record: {
      propertyId: site.property.id,
      officerId: officer.id,
      ...due(day * DAY, day * DAY + HOUR),
    },
  }));
  await api.post('/sync', { changes });
  await look();
  await restart();
  expect(rungTitles()).toEqual([
    'New patrol',
    'Patrol moved',
    'Patrol no longer yours',
    '3 new patrols',
  ]);
});

test('a nearly overdue patrol rings once with the app dead, and a withdrawn one does not', async () => {
  const officer = await server.api.addUser();
  await startApp(server.url, officer);
  await look();
  await server.api.assignPatrol(site.property, officer, due(0, HOUR));
  const spare = await server.api.assignPatrol(site.property, officer, due(0, HOUR));
  await look();
  await server.api.patch(`/assignments/${spare.id}`, { withdrawn: true });
  await look();
  killApp();
  phone.state.rung.length = 0;

  await phone.passTime(40 * MINUTE);
  expect(rungTitles()).toEqual([]);
  await phone.passTime(6 * MINUTE);
  await restart();
  expect(rungTitles()).toEqual(['Patrol nearly overdue']);
});

test('the 12-hour reminder rings once, even if notifications were allowed after the start', async () => {
  const arrange = () => void (phone.state.notificationAccess = 'undetermined');
  const signedIn = await startApp(server.url, await server.api.addUser(), { arrange });
  await shifts().startShift(signedIn);
  await eventually(() => expect(isTracking()).toBe(true));
  await look();
  phone.state.notificationAccess = 'granted';
  await phone.passTime(2 * MINUTE);
  await look();
  await phone.passTime(11 * HOUR);
  expect(rungTitles()).toEqual([]);
  await phone.passTime(HOUR);
  await restart();
  expect(rungTitles()).toEqual(['Still on shift?']);

  await shifts().endOwnShift(await session());
  await look();
  expect(phone.state.tray.size).toBe(0);
});

test('supervisors hear once of a patrol that is missed, but not of those missed before', async () => {
  const officer = await server.api.addUser('Late Officer');
  phone.setClockOffset(0);
  await server.api.assignPatrol(site.property, officer, due(-2 * HOUR, -HOUR));
  await startApp(server.url, server.api.user);
  await server.api.assignPatrol(site.property, officer, due(0, 5 * MINUTE));
  await look();
  expect(rungTitles()).toEqual([]);

  await phone.passTime(6 * MINUTE);
  await eventually(() => expect(rungTitles()).toEqual(['Visit missed']));
  expect(phone.state.rung[0]?.content.body).toMatch(/^Late Officer: North Depot/);
  await restart();
  expect(rungTitles()).toHaveLength(1);
});

test('a patrol that is still being walked is not told as missed until it is given up', async () => {
  const officer = await server.api.as(await server.api.addUser('Slow Officer'));
  await startApp(server.url, server.api.user);
  const patrol = await server.api.assignPatrol(site.property, officer.user, due(0, 5 * MINUTE));
  const shift = await officer.startShift();
  const record = { startedAt: shift.startedAt };
  const start = { changeId: randomUUID(), kind: 'assignment', id: patrol.id, record };
  await officer.post('/sync', { changes: [{ ...start, baseUpdatedAt: patrol.updatedAt }] });
  const told = () =>
    phone.state.rung
      .filter(({ content }) => content.body?.startsWith('Slow Officer'))
      .map(({ content }) => content.title);

  await phone.passTime(6 * MINUTE);
  await eventually(async () => {
    await look();
    const { getRecord } = load<typeof import('@/lib/services/store/records')>(
      '@/lib/services/store/records',
    );
    const held = await (await session()).store.read((tx) => getRecord(tx, 'assignment', patrol.id));
    expect(held).toMatchObject({ ...record, status: 'missed' });
  });
  await look();
  expect(told()).toEqual([]);
  await phone.passTime(12 * HOUR);
  await eventually(async () => {
    await look();
    expect(told()).toEqual(['Visit missed']);
  });
  const end = { changeId: randomUUID(), kind: 'shift', id: shift.id, baseUpdatedAt: null };
  await officer.post('/sync', {
    changes: [{ ...end, record: { ...shift, endedAt: toInstant(Date.now()) } }],
  });
});

test('supervisors hear once of each 15 minutes of silence, and ask the server sparingly', async () => {
  const desk = await startApp(server.url, server.api.user);
  await look();
  const officer = await server.api.as(await server.api.addUser('Quiet Officer'));
  const shift = await officer.startShift();
  const sendFix = () => {
    const point = { id: randomUUID(), shiftId: shift.id, userId: officer.user.id, ...ORIGIN };
    return officer.post('/sync', {
      points: [{ ...point, accuracyM: 5, recordedAt: toInstant(Date.now()) }],
    });
  };
  const told = () => rungTitles().filter((title) => title === 'Quiet Officer has gone silent');
  const pass = async (minutes: number) => {
    for (let minute = 0; minute < minutes; minute++) {
      await phone.passTime(MINUTE);
      await look();
    }
  };
  await sendFix();
  const calls = jest.spyOn(desk.api, 'call');

  await pass(14);
  expect(told()).toHaveLength(0);
  await pass(3);
  expect(told()).toHaveLength(1);
  expect(calls.mock.calls.filter(([{ path }]) => path === '/positions').length).toBeLessThan(5);
  await restart();
  await pass(16);
  expect(told()).toHaveLength(1);

  await sendFix();
  await pass(17);
  expect(told()).toHaveLength(2);
});
