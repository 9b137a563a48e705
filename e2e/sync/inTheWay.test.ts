import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';
import { HOUR, MINUTE, toInstant } from '@patrol/core';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { fetchTrack } from '@/lib/api/tracks';
import type { Session } from '@/lib/services/phone';
import { unsentEntries } from '@/lib/services/store/outbox';
import { addPoints } from '@/lib/services/store/points';
import { systemClock } from '@/lib/services/systemClock';
import { actOnAlarm } from '@/lib/services/work/commands/alarms';
import { createReport, submitReport } from '@/lib/services/work/commands/reports';
import { startShift } from '@/lib/services/work/commands/shifts';
import { recordFixes } from '@/lib/services/work/commands/track';
import { send } from '../../testkit/api/http';
import { Dice } from '../../testkit/dice';
import { wanderingTrack } from '../../testkit/phone/backlog';
import { fixAt, heldOn, pendingOn, phoneOf, startCompany } from './rig';

/** An officer's phone behind a proxy that can be told which bodies to answer itself. */
async function behindProxy() {
  const company = await startCompany();
  const proxy = { uploads: [] as string[], answer: (_body: string): number | false => false };
  const server = createServer(async (request, response) => {
    const [body, { method = '', url }] = [await buffer(request), request];
    const text = String(request.headers['content-encoding'] ? gunzipSync(body) : body);
    if (text) proxy.uploads.push(text);
    const status = proxy.answer(text);
    if (status) return void response.writeHead(status).end('<h1>Request rejected</h1>');
    const headers = { ...request.headers, 'accept-encoding': '' } as Record<string, string>;
    const reply = await send(company.server.url + url, { method, headers, body });
    response.writeHead(reply.status).end(reply.bytes);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const address = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const clock = { ...systemClock, now: () => company.server.deps.now() };
  const signIn = async () => (await phoneOf(address, company.officer, clock)).session;
  return { ...company, proxy, signIn };
}

async function writeReports(session: Session, propertyId: string, narratives: string[]) {
  for (const narrative of narratives) {
    const content = { type: 'incident', propertyId, narrative } as const;
    await submitReport(session, await createReport(session, content));
  }
}

test.for([400, 403, 413])(
  "a proxy's %i for one report lets the other 19 and the position pass",
  async (status) => {
    const { api, property, proxy, signIn, pass } = await behindProxy();
    const session = await signIn();
    await startShift(session);
    await recordFixes(session, [fixAt(session, property)]);
    const narratives = Array.from({ length: 20 }, (_, n) => (n === 6 ? '<script>' : 'Glass.'));
    await writeReports(session, property.id, narratives);
    proxy.answer = (body) => body.includes('<script>') && status;

    // After a 413 the batch shrinks first, a try at a time.
    for (let tries = status === 413 ? 12 : 1; tries; tries--) await session.sync.syncNow();
    expect(await api.all('report')).toHaveLength(19);
    expect(await api.get('/positions')).toMatchObject([{ lat: property.lat }]);
    const reason = { message: expect.stringContaining('proxy or firewall') };
    expect(await session.store.read(unsentEntries)).toMatchObject([reason]);

    proxy.answer = () => false;
    await pass(5 * MINUTE);
    await session.sync.syncNow();
    expect(await api.all('report')).toHaveLength(20);
    expect((await pendingOn(session)).total).toBe(0);
  },
);

test("a proxy's 400 for one alarm's step lets another alarm's pass", async () => {
  const { api, officer, property, proxy, signIn } = await behindProxy();
  const first = await api.dispatchAlarm(property, officer);
  const second = await api.dispatchAlarm(property, officer);
  const session = await signIn();
  await startShift(session);
  await actOnAlarm(session, first.id, 'decline', { reason: '<script>' });
  await actOnAlarm(session, second.id, 'status', { status: 'acknowledged' });
  proxy.answer = (body) => body.includes('<script>') && 400;

  await session.sync.upload();
  expect(await api.all('alarm')).toMatchObject([
    { status: 'dispatched' },
    { status: 'acknowledged' },
  ]);
  expect(await pendingOn(session)).toMatchObject({ total: 1, setAside: [] });
});

test('a network that refuses everything is not blamed on any record', async () => {
  const { property, proxy, signIn } = await behindProxy();
  const session = await signIn();
  await writeReports(session, property.id, ['Glass.']);
  proxy.answer = () => 403;
  await session.sync.upload();

  expect(session.sync.status.getState().error).toContain('Is this Wi-Fi asking for a login?');
  expect(await session.store.read(unsentEntries)).toMatchObject([{ error: null, notBefore: 0 }]);
});

test('points that the server fails to store hold up no report, and follow once it can', async () => {
  const { server, api, property, phone, pass } = await startCompany();
  const { session } = await phone();
  await startShift(session);
  await recordFixes(session, [fixAt(session, property)]);
  await writeReports(session, property.id, ['Glass.']);
  await sql`create trigger fault before insert on points
    begin select raise(abort, 'planted by the test'); end`.execute(server.deps.db);

  await session.sync.upload();
  expect(await pendingOn(session)).toMatchObject({ total: 1, points: 1 });
  expect(session.sync.status.getState().error).toBeNull();

  await sql`drop trigger fault`.execute(server.deps.db);
  await pass(MINUTE);
  await session.sync.upload();
  expect(await api.get('/positions')).toMatchObject([{ lat: property.lat }]);
});

test('the newest fix goes ahead of a long backlog, in a request of its own', async () => {
  const { api, officer, property, proxy, signIn } = await behindProxy();
  await (await api.as(officer)).startShift({ startedAt: toInstant(Date.now() - 48 * HOUR) });
  const session = await signIn();
  const [shift] = await heldOn(session, 'shift');
  const track = wanderingTrack(new Dice(1), shift!, 5000, Date.now() - MINUTE);
  await session.store.write((tx) => addPoints(tx, track));
  await writeReports(session, property.id, ['Glass.']);

  proxy.uploads.length = 0;
  await session.sync.upload();
  const [first, second, ...others] = proxy.uploads.map((body) => JSON.parse(body));
  expect(first).toMatchObject({ changes: [], points: [{ id: track.at(-1)!.id }] });
  expect([second.changes.length, second.points.length, others]).toEqual([1, 4999, []]);

  const trail = await fetchTrack(session.api, shift!.id, {});
  expect(trail.map(({ id }) => id)).toEqual(track.map(({ id }) => id));
});

test('a backlog of long reports is split by size', async () => {
  const { api, property, proxy, signIn } = await behindProxy();
  const session = await signIn();
  await writeReports(session, property.id, Array(220).fill('x'.repeat(5000)));

  proxy.uploads.length = 0;
  await session.sync.upload();
  expect(proxy.uploads.map((body) => body.length < 2 ** 20)).toEqual([true, true]);
  expect(await api.all('report')).toHaveLength(220);
});
