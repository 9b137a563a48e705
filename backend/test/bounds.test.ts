import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { describe, expect, test, vi } from 'vitest';
import { DAY, LIMITS, type LocationPoint } from '@patrol/core';
import { transact } from '../records/transact';
import { ORIGIN } from '../../testkit/api/api';
import { Caller, change } from '../../testkit/api/caller';
import { startCompany, type Company } from '../../testkit/api/company';
import { answersOf, skipOf, storeUnchecked } from '../../testkit/api/oversized';

const MB = 2 ** 20;
const bytesIn = (body: unknown): number => JSON.stringify(body).length;
const tooLarge = (words: string) => ({
  error: 'too_large',
  message: expect.stringContaining(words),
});

const serviceDraft = (company: Company, service: object) =>
  company.report({ type: 'service', service: { kind: 'other', ...service } });

describe('a record', () => {
  test('that is past a limit is refused alone, with the limit named', async () => {
    const company = await startCompany();
    const results = await company.officer.push(
      serviceDraft(company, { answers: answersOf(7000) }),
      serviceDraft(company, { checklist: answersOf(1001, 0) }),
      serviceDraft(company, { rounds: Array(1000).fill(Array(21).fill(0)) }),
      company.report({ narrative: 'x'.repeat(LIMITS.recordBytes + 1) }),
      serviceDraft(company, { answers: answersOf(100) }),
    );
    expect(results).toMatchObject([
      tooLarge('1000 entries'),
      tooLarge('1000 entries'),
      tooLarge('20000 values'),
      tooLarge('2 MB'),
      { status: 'applied' },
    ]);
    const client = { name: 'Long', padding: Array(1001).fill(0) };
    expect(await company.supervisor.call('POST', '/clients', client)).toMatchObject({
      status: 413,
      body: tooLarge('1000 entries'),
    });
  });

  test('cannot outgrow the limit by small changes, and a supervisor can still act on it', async () => {
    const company = await startCompany();
    const { officer, supervisor } = company;
    await company.startShift();
    const alarm = await company.dispatch();
    const padding = 'x'.repeat(LIMITS.recordBytes - bytesIn(alarm) - 1000);
    await storeUnchecked(company.server.deps, 'alarm', { ...alarm, padding });
    const decline = (reason: string) =>
      officer.call('POST', `/alarms/${alarm.id}/decline`, { reason });

    expect((await decline('x'.repeat(400))).status).toBe(200);
    expect((await decline('x'.repeat(400))).body).toEqual(tooLarge('The alarm is full'));
    const order = { outcome: 'other', reason: 'x'.repeat(1000) };
    const { status } = await supervisor.ok('POST', `/alarms/${alarm.id}/stand-down`, order);
    expect(status).toBe('cleared');
  });

  test('keeps a NUL in a name, on either database', async () => {
    const company = await startCompany();
    const named = await company.server.join('supervisor', 'Ann\0e');
    await named.ok('PATCH', `/clients/${company.client.id}`, { name: 'A\0B' });
    const report = await named.apply(company.report({ status: 'submitted' }));
    expect(await named.sees('client', company.client.id)).toMatchObject({ name: 'A\0B' });
    expect(await named.ok('GET', `/reports/${report.id}/history`)).toHaveLength(1);
  });
});

describe('a request', () => {
  test.for([
    ['16 MB of empty items', `{"changes":[${'{},'.repeat(5_000_000)}{}]}`, '500 changes'],
    ['deep nesting', `{"points":${'['.repeat(50_000)}${']'.repeat(50_000)}}`, '32 levels'],
  ])('of %s is refused unparsed', async ([, body, words]) => {
    const { officer } = await startCompany();
    const parse = vi.spyOn(JSON, 'parse');
    const reply = await officer.send('POST', '/sync', { body });
    expect(reply).toMatchObject({ status: 413, body: tooLarge(words!) });
    expect(parse.mock.calls.some(([text]) => text.length > 10_000)).toBe(false);
    parse.mockRestore();
  });

  test('may hold any number of brackets, commas and quotes in its text', async () => {
    const company = await startCompany();
    const narrative = '\\"[{,'.repeat(1000);
    const changes = Array.from({ length: 100 }, () => company.report({ narrative }));
    expect((await company.officer.push(...changes)).at(-1)?.record.narrative).toBe(narrative);
  });

  test('of 500 skips lets an alarm pass, and gets a small reply', async () => {
    const company = await startCompany();
    await company.startShift();
    const { id } = await company.assign();
    const skip = () => skipOf(company.checkpoints[0]!.id, company.at());
    const changes = Array.from({ length: 500 }, () =>
      change('assignment', id, { skips: [skip()] }),
    );
    // The alarm is sent once the batch has begun its first transaction.
    const { writers } = company.server.deps;
    const asked = vi.spyOn(writers, 'run');
    const pushing = company.officer.push(...changes);
    await expect.poll(() => asked.mock.calls.length, { interval: 1 }).toBeGreaterThan(1);
    const alarm = await company.dispatch(company.colleague);

    const results = await pushing;
    expect(new Set(results.map(({ status }) => status))).toEqual(new Set(['applied']));
    expect(results.at(-1)?.record.skips).toHaveLength(500);
    expect(alarm.updatedAt < results.at(-1)!.updatedAt!).toBe(true);
    expect(bytesIn(results)).toBeLessThan(1.5 * MB);
  });

  test('that takes several transactions still applies a change after what it needs', async () => {
    const company = await startCompany();
    const scan = company.scan(await company.assign(), 0);
    const reports = Array.from({ length: 300 }, () => company.report());
    const shift = { userId: company.officer.id, startedAt: company.at() };
    const results = await company.officer.push(
      scan,
      ...reports,
      change('shift', randomUUID(), shift, null),
    );
    expect(results.filter(({ status, record }) => status === 'applied' && record)).toHaveLength(
      302,
    );
  });

  test('fails only the points that draw a fault', async () => {
    const company = await startCompany({ databaseUrl: undefined });
    const { id: shiftId } = await company.startShift();
    const points = Array.from({ length: 3000 }, (_, index) => ({
      ...{ id: randomUUID(), shiftId, recordedAt: company.at(), ...ORIGIN },
      accuracyM: index % 2000 === 7 ? 13 : 5,
    }));
    await sql`create trigger fault before insert on points when new.accuracy_m = 13
      begin select raise(abort, 'planted by the test'); end`.execute(company.server.deps.db);

    const reply = await company.officer.ok('POST', '/sync', {
      changes: [company.report()],
      points,
    });
    expect(reply.results).toMatchObject([{ status: 'applied' }]);
    const rejected = [7, 2007].map((index) => ({ id: points[index]!.id, error: 'not_stored' }));
    expect(reply.points).toEqual({ received: 2998, rejected });
  });
});

describe('oversized drafts that were stored before there was a limit', () => {
  async function withOldDrafts() {
    const company = await startCompany();
    const ids: string[] = [];
    for (let count = 0; count < 4; count++) {
      const draft = await company.officer.apply(serviceDraft(company, {}));
      const service = { ...draft.service, answers: answersOf(2200) };
      ids.push((await storeUnchecked(company.server.deps, 'report', { ...draft, service })).id);
    }
    return { company, ids };
  }

  test.for([0, 40])('come whole to a new device %i days later, one a page', async (days) => {
    const { company, ids } = await withOldDrafts();
    for (let day = 0; day < days; day += 20) {
      await company.pass(20 * DAY);
      for (const user of [company.officer, company.supervisor])
        await user.ok('GET', '/reports?type=alarm');
    }
    for (const { url, token } of [company.officer, company.supervisor]) {
      const device = new Caller(url, token);
      const held = new Map<string, number>();
      for (
        let page = await device.ok('GET', '/sync');
        ;
        page = await device.ok('GET', `/sync?since=${page.cursor}`)
      ) {
        expect(bytesIn(page)).toBeLessThan(5 * MB);
        for (const { id, record } of page.changes) {
          if (record?.service) held.set(id, Object.keys(record.service.answers).length);
        }
        if (!page.more) break;
      }
      expect([...held]).toEqual(ids.map((id) => [id, 2200]));
    }
  });

  test.for(['', 'clientId'])('are listed one a page (%s)', async (filter) => {
    const { company, ids } = await withOldDrafts();
    const path = `/reports?limit=500${filter && `&clientId=${company.client.id}`}`;
    const pages = [await company.supervisor.ok('GET', path)];
    for (let next; (next = pages.at(-1).next);) {
      pages.push(await company.supervisor.ok('GET', `${path}&cursor=${next}`));
    }
    const listed = pages.map(({ reports }) => reports.map(({ id }: { id: string }) => id));
    expect(listed).toEqual(
      ids
        .sort()
        .reverse()
        .map((id) => [id]),
    );
  });

  test('open, print, and can be cut down or deleted', async () => {
    const { company, ids } = await withOldDrafts();
    const { officer } = company;
    const { report } = await officer.ok('GET', `/reports/${ids[0]}/dossier`);
    expect(Object.keys(report.service.answers)).toHaveLength(2200);
    expect((await officer.call('GET', `/reports/${ids[0]}/pdf`)).status).toBe(200);
    const results = await officer.push(
      change('report', ids[0]!, { service: { kind: 'other' } }),
      change('report', ids[1]!, null),
    );
    expect(results).toMatchObject([{ status: 'applied' }, { status: 'applied', record: null }]);
  });
});

test('a long trail is one plain array, or pages of it, whatever its ids and equal times', async () => {
  const company = await startCompany();
  const { officer } = company;
  const { id: shiftId } = await company.startShift(officer, { startedAt: company.at(-DAY) });
  const points = Array.from({ length: 3000 }, (_, index) => ({
    ...{ id: randomUUID(), shiftId, ...ORIGIN },
    recordedAt: company.at(-(index % 7) * 1000),
  }));
  await officer.ok('POST', '/sync', { points });
  const inOrder = points.map(({ recordedAt, id }) => recordedAt + id).sort();
  const path = `/shifts/${shiftId}/points`;
  const read = async (query: string) =>
    (await officer.ok('GET', path + query)).map((it: LocationPoint) => it.recordedAt + it.id);

  expect(await read('')).toEqual(inOrder);
  expect(await read('?limit=1200')).toEqual(inOrder.slice(0, 1200));
  const last = inOrder[1199]!;
  expect(await read(`?from=${last.slice(0, 24)}&after=${last.slice(24)}`)).toEqual(
    inOrder.slice(1200),
  );
  expect(await read(`?to=${company.at(-DAY)}`)).toEqual([]);
});

test('a patrol takes no more than its limit of scans', async () => {
  const company = await startCompany();
  await company.startShift();
  const patrol = await company.assign();
  const scan = await company.officer.apply(company.scan(patrol, 0));
  await transact(company.server.deps, async (writer) => {
    for (let count = 2; count < LIMITS.scansPerPatrol; count++) {
      writer.put('scan', { ...scan, id: randomUUID() });
    }
  });
  const results = await company.officer.push(company.scan(patrol, 1), company.scan(patrol, 2));
  expect(results).toMatchObject([{ status: 'applied' }, tooLarge('2000 scans')]);
});
