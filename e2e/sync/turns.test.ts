import { randomUUID } from 'node:crypto';
import { SECOND } from '@patrol/core';
import { expect, test } from 'vitest';
import type { Session } from '@/lib/services/phone';
import { unsentEntries } from '@/lib/services/store/outbox';
import { countRecords } from '@/lib/services/store/records';
import { applyPage, savedFeedPosition, finishPage } from '@/lib/services/sync/feed';
import {
  addReportPhoto,
  createReport,
  deleteReport,
  editReport,
} from '@/lib/services/work/commands/reports';
import { heldOn, pendingOn, phoneOf, shot, startCompany } from './rig';

const PAGE = 1500;

async function longPageWaiting() {
  const { api, phone } = await startCompany();
  const { session } = await phone(api.user);
  for (let sent = 0; sent < PAGE; sent += 500) {
    const changes = Array.from({ length: 500 }, (_, n) => ({
      ...{ changeId: randomUUID(), kind: 'client', id: randomUUID(), baseUpdatedAt: null },
      record: { name: `Client ${sent + n}` },
    }));
    await api.post('/sync', { changes });
  }
  return { api, session };
}

const clientsOn = (session: Session) => session.store.read((tx) => countRecords(tx, 'client'));

test('a write goes before the reads that are waiting, and after earlier writes', async () => {
  const { store } = (await (await startCompany()).phone()).session;
  const order: string[] = [];
  const turns = ['read 1', 'read 2', 'write 1', 'read 3', 'write 2'].map((name) =>
    store[name.startsWith('read') ? 'read' : 'write'](async () => void order.push(name)),
  );
  await Promise.all(turns);
  expect(order).toEqual(['read 1', 'write 1', 'write 2', 'read 2', 'read 3']);
});

test('a write does not wait for the whole of a long page, which still arrives whole', async () => {
  const { session } = await longPageWaiting();
  const write = session.store.write;
  let heldAtKeystroke: Promise<number> | undefined;
  session.store.write = (work) => {
    const page = write(work);
    heldAtKeystroke ??= write((tx) => countRecords(tx, 'client'));
    return page;
  };
  await session.sync.pull();
  expect(await heldAtKeystroke).toBeLessThan(PAGE / 2);
  expect(await clientsOn(session)).toBe(PAGE + 1);
});

test('the rest of a page is given up if an older page came between, and is pulled again', async () => {
  const { api, session } = await longPageWaiting();
  const { store } = session;
  const since = (await store.read(savedFeedPosition.read))!.cursor;
  const page = {
    ...(await api.get<Parameters<typeof applyPage>[2]>(`/sync?since=${since}`)),
    since,
  };
  const [first] = page.changes;
  const older = { since, cursor: first!.record!.updatedAt, changes: [first!], more: true };

  const [left] = await Promise.all(
    [page, older].map((each) => store.write((tx) => applyPage(tx, session, each))),
  );
  expect(await finishPage(session, left!)).toBe(false);
  await session.sync.pull();
  expect(await clientsOn(session)).toBe(PAGE + 1);
});

/** A running engine whose clock moves 1 ms with each reading, and whose timers wait for `fire`. */
async function underOwnClock() {
  const { server, api, officer, property } = await startCompany();
  const timers = new Set<{ ms: number; callback: () => void }>();
  const clock = {
    time: Date.now(),
    now: () => clock.time++,
    after(ms: number, callback: () => void) {
      const timer = { ms, callback };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
  };
  const { session } = await phoneOf(server.url, officer, clock);
  const id = await createReport(session, { type: 'incident', propertyId: property.id });
  function fire() {
    for (const timer of [...timers]) {
      timers.delete(timer);
      clock.time += timer.ms;
      timer.callback();
    }
  }
  return { server, api, property, session, id, clock, timers, fire };
}

test('no timer runs while a retry is under way', async () => {
  const { server, session, timers, fire } = await underOwnClock();
  server.trouble = ({ method }) => method === 'POST' && { status: 503 };
  session.sync.start();
  await expect.poll(() => timers.size).toBe(1);

  let release = () => {};
  const delayUntil = new Promise<void>((resolve) => (release = resolve));
  server.trouble = ({ method }) => method === 'POST' && { delayUntil };
  server.calls.length = 0;
  fire();
  await expect.poll(() => server.calls).toContain('POST /sync');
  expect(timers.size).toBe(0);
  release();
  await expect.poll(async () => (await pendingOn(session)).total).toBe(0);
});

test('a draft is uploaded whichever step of a lane it falls due in', async () => {
  const { session, id, clock, fire } = await underOwnClock();
  await session.sync.upload();
  session.sync.start();
  for (let early = 0; early < 20; early++) {
    await editReport(session, id, () => ({ narrative: `Due in ${early} ms` }));
    await session.sync.upload();
    const [entry] = await session.store.read((tx) => unsentEntries(tx));
    const wait = entry ? entry.notBefore - session.clock.now() : early;
    clock.time += wait - early;
    await session.sync.upload();
    await expect
      .poll(async () => (fire(), (await pendingOn(session)).total), { interval: 5 })
      .toBe(0);
  }
});

test("the location task's polls retry and listen with every timer stopped, as on Android", async () => {
  const { server, api, property, session, clock } = await underOwnClock();
  server.trouble = () => ({ status: 503 });
  session.sync.start();
  clock.time += 15 * SECOND;
  await session.sync.poll();

  server.trouble = () => null;
  await api.dispatchAlarm(property, session.user);
  clock.time += 15 * SECOND;
  await session.sync.poll();
  expect((await pendingOn(session)).total).toBe(0);
  expect(await heldOn(session, 'alarm')).toHaveLength(1);
});

test('a photo that came and went before the first sync does not stay on the phone', async () => {
  const { api, property, phone } = await startCompany();
  const session = await (await phone()).signIn(await api.addUser());
  const id = await createReport(session, { type: 'incident', propertyId: property.id });
  await addReportPhoto(session, id, await shot());
  await session.sync.upload();
  await deleteReport(session, id);
  await session.sync.upload();
  await session.sync.pull();
  expect(await heldOn(session, 'photo')).toEqual([]);
});
