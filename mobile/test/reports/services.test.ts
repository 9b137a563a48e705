import { MINUTE, newService, toInstant, type Property } from '@patrol/core';
import type { Session } from '@/lib/services/phone';
import { startServerProcess } from '../../../testkit/server/serverProcess';
import { eventually, killApp, openApp, session, startApp } from '../support/app';
import { load, phone } from '../support/phone';

let server: Awaited<ReturnType<typeof startServerProcess>>;
let property: Property;
let account: Session;

const work = () => ({
  ...load<typeof import('@/lib/services/work/commands/reports')>(
    '@/lib/services/work/commands/reports',
  ),
  ...load<typeof import('@/lib/services/work/commands/services')>(
    '@/lib/services/work/commands/services',
  ),
  ...load<typeof import('@/lib/services/work/commands/reportTyping')>(
    '@/lib/services/work/commands/reportTyping',
  ),
  ...load<typeof import('@/lib/services/store/records')>('@/lib/services/store/records'),
});
const stored = async (id: string) =>
  (await account.store.read((tx) => work().getRecord(tx, 'report', id)))!;
const nowhere = async () => null;
const scheduled = () => [...phone.state.scheduled.values()].map(({ content }) => content.title);
const rung = () => phone.state.rung.map(({ content }) => content.title);

const begin = (kind: string, fields = {}) =>
  work().createReport(account, {
    type: 'service',
    propertyId: property.id,
    service: { ...newService(kind), ...fields },
  });

beforeAll(async () => {
  server = await startServerProcess();
  ({ property } = await server.api.addSite({ checkpoints: 0 }));
});
beforeEach(async () => {
  account = await startApp(server.url, await server.api.addUser());
  phone.setNetwork('none');
});
afterAll(async () => {
  killApp();
  await server.stop();
});

test('a round is announced once on a locked phone, and not after it is made or the watch ends', async () => {
  const id = await begin('fire_watch', { answers: { interval: '15' } });
  await work().stampService(account, id, 'start', nowhere);
  await eventually(() =>
    expect(scheduled()).toEqual(['Round 1 is due in 3 min', 'Round 1 is late']),
  );
  // The note of what was scheduled is written last.
  await (await openApp()).onFixes([]);

  phone.lock();
  killApp();
  await phone.passTime(11 * MINUTE);
  expect(rung()).toEqual([]);
  await phone.passTime(1.5 * MINUTE);
  expect(phone.state.rung).toMatchObject([
    { content: { title: 'Round 1 is due in 3 min', data: { kind: 'report', id } } },
  ]);

  await openApp();
  account = await session();
  await work().stampService(account, id, 'round', nowhere);
  await eventually(() =>
    expect(scheduled()).toEqual(['Round 2 is due in 3 min', 'Round 2 is late']),
  );
  expect(phone.state.tray.size).toBe(0);

  await work().stampService(account, id, 'end', nowhere);
  await eventually(() => expect(scheduled()).toEqual([]));
  await phone.passTime(30 * MINUTE);
  expect(rung()).toEqual(['Round 1 is due in 3 min']);
});

test('a stamp holds the time of the tap, saved before the position is found', async () => {
  const id = await begin('lock_up');
  const place = { lat: property.lat, lng: property.lng, accuracyM: 7 };
  let tapped;
  await work().stampService(account, id, 'start', async () => {
    tapped = (await stored(id)).service!.start!.at;
    await phone.passTime(MINUTE);
    return { ...place, timestamp: Date.now(), mocked: false };
  });
  expect(await stored(id)).toMatchObject({
    occurredAt: tapped,
    service: { start: { at: tapped, typed: false, ...place } },
  });
});

test('typing neither undoes a stamp made meanwhile nor is held up by one overlong answer', async () => {
  const { contentOf, saveTyping, stampService } = work();
  const id = await begin('escort');
  const base = contentOf(await stored(id));
  await stampService(account, id, 'start', nowhere);

  const answers = { from: 'x'.repeat(2001), to: 'The car park' };
  const typed = { ...base, narrative: 'Quiet.', service: { ...base.service!, answers } };
  await saveTyping(account, id, base, typed);
  const report = await stored(id);
  expect(report).toMatchObject({
    narrative: 'Quiet.',
    service: { start: { typed: false }, answers: { from: '', to: 'The car park' } },
  });
  const reopened = await saveTyping(account, id, contentOf(report), contentOf(report));
  expect(reopened.service!.answers).toEqual(answers);
});

test('a problem has one incident, and none once that draft is deleted', async () => {
  const { deleteReport, openLinkedIncident } = work();
  const problem = { state: 'problem', note: 'Pane broken.', photoId: null, incidentId: null };
  const id = await begin('lock_up', { checklist: { windows: problem } });
  const incidentId = await openLinkedIncident(account, id, 'windows');
  expect(await openLinkedIncident(account, id, 'windows')).toBe(incidentId);
  await deleteReport(account, incidentId);
  expect((await stored(id)).service!.checklist.windows).toEqual(problem);
});

test('a round written up later is marked as typed, and must lie within the watch', async () => {
  const id = await begin('fire_watch');
  const type = (moment: 'start' | 'round', minutesAgo: number) =>
    work().typeServiceTime(account, id, moment, toInstant(Date.now() - minutesAgo * MINUTE));
  await type('start', 60);
  await expect(type('round', 90)).rejects.toThrow('between the start and the end');
  await expect(type('round', -10)).rejects.toThrow('still to come');
  await type('round', 45);
  expect((await stored(id)).service!.rounds).toMatchObject([{ typed: true, lat: null }]);
});
