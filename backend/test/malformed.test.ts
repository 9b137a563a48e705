import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { errorReply, KINDS } from '@patrol/core';
import { change, type Reply } from '../../testkit/api/caller';
import { startCompany } from '../../testkit/api/company';
import { aim, documentedRoutes, kindAt, oneOfEach } from '../../testkit/api/everything';
import { ORIGIN } from '../../testkit/api/api';

const SEED = 20270301;

const oddValue = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: 'binary' }),
  fc.constantFrom<unknown>(
    ...[
      null,
      '',
      '\0',
      '\ud800',
      'constructor',
      true,
      -1,
      0.5,
      1e308,
      5e-324,
      2 ** 53,
      [],
      [null],
      {},
    ],
    ...['0000-01-01T00:00:00Z', '1971-01-01T00:00:00+23:59', '2199-12-31T23:59:59.9999-23:59'],
    ...['2027-02-30T00:00:00.000Z', '00000000-0000-0000-0000-000000000000'],
  ),
);

/** A sound body with a few fields spoilt reaches further into the rules than noise does. */
const spoilt = (sound: object, ids: string[]): fc.Arbitrary<object> =>
  fc
    .dictionary(
      fc.constantFrom(...Object.keys(sound)),
      fc.oneof(oddValue, fc.constantFrom(...ids)),
      {
        maxKeys: 2,
      },
    )
    .map((fields) => ({ ...sound, ...fields }));

function expectAnswered({ status, body }: Reply): void {
  expect(status, JSON.stringify(body)).toBeLessThan(500);
  expect(JSON.stringify(body)).not.toContain('not_stored');
  if (status !== 200 && !body.results) errorReply.parse(body);
}

async function withRecords() {
  const company = await startCompany();
  const records = await oneOfEach(company);
  return { company, records, ids: Object.values(records).map(({ id }) => id) };
}

test('no malformed body, form or query on any route gives a 5xx', async () => {
  const { company, records, ids } = await withRecords();
  const { supervisor, officer } = company;
  const targets = { ...records, user: company.colleague.user };
  const common = {
    ...{ changeId: undefined, baseUpdatedAt: undefined, at: company.at(), since: company.at() },
    ...{ status: 'acknowledged', outcome: 'other', reason: 'Test', concern: 'declined' },
    ...{ email: 'new@example.com', password: 'wrong', changes: [], points: [] },
  };
  const query = { since: company.at(), from: company.at(), cursor: '', limit: 5, timeZone: 'UTC' };

  for (const route of await documentedRoutes(supervisor)) {
    if (route === 'POST /auth/sign-out') continue;
    const [method, path] = aim(route, targets);
    const caller = /status|received|decline/.test(route) ? officer : supervisor;
    const kind = kindAt(route);
    const sound =
      method === 'GET' ? query : { ...(kind && targets[kind]), ...common, id: undefined };
    const type = fc.constantFrom(
      'application/json',
      'multipart/form-data; boundary=x',
      'multipart/form-data',
      ';',
    );
    const property = fc.asyncProperty(
      spoilt(sound, ids),
      oddValue,
      type,
      async (body, noise, contentType) => {
        if (method === 'GET') {
          const search = new URLSearchParams(
            Object.entries(body).map(([key, it]) => [key, `${it}`]),
          );
          return expectAnswered(await caller.call(method, `${path}?${search}`));
        }
        expectAnswered(await caller.call(method, path, body));
        const text = typeof noise === 'string' ? noise : JSON.stringify(noise);
        expectAnswered(
          await caller.send(method, path, { body: text, headers: { 'content-type': contentType } }),
        );
      },
    );
    await fc.assert(property, { seed: SEED, numRuns: 15, endOnFailure: true });
  }
});

test('no malformed change or point gives a 5xx, and each gets its own answer', async () => {
  const { company, records, ids } = await withRecords();
  const changes = KINDS.map((kind) =>
    fc
      .tuple(spoilt(records[kind], ids), fc.boolean(), fc.constantFrom(null, undefined))
      .map(([record, fresh, base]) =>
        change(kind, fresh ? randomUUID() : records[kind].id, record, base),
      ),
  );
  const fix = {
    ...ORIGIN,
    accuracyM: 5,
    recordedAt: company.at(),
    mocked: false,
    clockOffsetMs: 0,
  };
  const point = { id: randomUUID(), shiftId: records.shift.id, userId: company.officer.id, ...fix };
  const batch = fc.record({
    changes: fc.array(fc.oneof(oddValue, ...changes), { minLength: 30, maxLength: 30 }),
    points: fc.array(fc.oneof(oddValue, spoilt(point, ids)), { minLength: 10, maxLength: 10 }),
  });
  const sender = fc.constantFrom(company.officer, company.supervisor);
  await fc.assert(
    fc.asyncProperty(sender, batch, async (caller, body) => {
      const reply = await caller.call('POST', '/sync', body);
      expectAnswered(reply);
      expect(reply.body.results).toHaveLength(30);
      expect(reply.body.points.received + reply.body.points.rejected.length).toBe(10);
    }),
    { seed: SEED, numRuns: 60, endOnFailure: true },
  );
  await company.pass(0);
  for (const caller of [company.officer, company.supervisor]) await caller.pull();
});
