import { randomUUID } from 'node:crypto';
import { describe, expect, onTestFinished, test } from 'vitest';
import { HOUR } from '@patrol/core';
import { transact } from '../records/transact';
import { Caller } from '../../testkit/api/caller';
import { Company } from '../../testkit/api/company';
import { freshDatabase, runSql, TEST_DATABASE_URL } from '../../testkit/server/database';
import { holdPull } from '../../testkit/server/heldPull';
import { startServer } from '../../testkit/server/stillServer';

/** Two servers that share nothing but the database, which they migrate at the same moment. */
async function twoServers() {
  const { url: databaseUrl, drop } = await freshDatabase(TEST_DATABASE_URL!);
  onTestFinished(async () => void (await drop()));
  const [first, second] = await Promise.all([
    startServer({ databaseUrl }),
    startServer({ databaseUrl }),
  ]);
  const company = await Company.on(first);
  const throughSecond = ({ token }: Caller) => new Caller(second.url, token);
  const query = (statement: string) => runSql(databaseUrl, statement);
  return { company, second, throughSecond, query };
}

const SESSIONS = 'from pg_stat_activity where datname = current_database()';

describe.skipIf(!TEST_DATABASE_URL)('two servers on PostgreSQL', () => {
  test('a writer that is slow to commit is not overtaken, so a reader misses neither', async () => {
    const { company, second, throughSecond, query } = await twoServers();
    const reader = throughSecond(company.supervisor);
    await reader.pull();
    second.clock.ms += HOUR;

    let stamped = false;
    let commit!: () => void;
    const allowed = new Promise<void>((resolve) => (commit = resolve));
    const slow = transact(company.server.deps, async (writer) => {
      writer.put('client', { ...company.client, id: randomUUID(), name: 'Slow' });
      stamped = true;
      await allowed;
    });
    await expect.poll(() => stamped).toBe(true);
    const quick = reader.ok('POST', '/clients', { name: 'Quick' });
    await expect
      .poll(async () => (await query(`select 1 ${SESSIONS} and wait_event_type = 'Lock'`)).rowCount)
      .toBe(1);
    expect(await reader.pull()).toEqual([]);
    commit();
    await Promise.all([slow, quick]);
    expect((await reader.pull()).map(({ record }) => record.name)).toEqual(['Slow', 'Quick']);
  });

  test('one that stalls in a transaction loses the lock, and stores nothing of that work', async () => {
    const { company, throughSecond, query } = await twoServers();
    let thaw!: () => void;
    const frozen = new Promise<void>((resolve) => (thaw = resolve));
    const write = () =>
      transact(company.server.deps, async (writer) => {
        writer.put('client', { ...company.client, id: randomUUID() });
        await frozen;
      }).then(
        () => 'stored',
        ({ code }) => code,
      );
    const writes = [write(), write(), write()];
    const holding = `select 1 ${SESSIONS} and state = 'idle in transaction' and backend_xid is not null`;
    await expect.poll(async () => (await query(holding)).rowCount).toBe(1);
    // Its other writes do not queue in the database, where each would hold the lock in turn.
    expect((await query(`select 1 ${SESSIONS} and wait_event_type = 'Lock'`)).rowCount).toBe(0);

    await throughSecond(company.supervisor).ok('POST', '/clients', { name: 'Passed' });
    thaw();
    expect(await Promise.all(writes)).toEqual(['not_stored', 'stored', 'stored']);
    expect(await company.supervisor.all('client')).toHaveLength(4);
  });

  test('a change sent to both at once is applied once', async () => {
    const { company, throughSecond } = await twoServers();
    const changes = Array.from({ length: 10 }, () => company.report({ status: 'submitted' }));
    const senders = [company.officer, throughSecond(company.officer)];
    const [one, other] = await Promise.all(senders.map((sender) => sender.push(...changes)));
    expect(one).toEqual(other);
    expect(one?.at(-1)?.record.number).toBe(10);
  });

  test('an alarm dispatched through one wakes a phone on the other', async () => {
    const { company, second, throughSecond } = await twoServers();
    const { reply } = await holdPull(second, throughSecond(company.officer));
    const { id } = await company.dispatch();
    expect((await reply).body.changes).toContainEqual(expect.objectContaining({ id }));
  });

  test('it does so too when the listening connection was cut meanwhile', async () => {
    const { company, second, throughSecond, query } = await twoServers();
    const { reply } = await holdPull(second, throughSecond(company.officer));
    const cut = await query(
      `select pg_terminate_backend(pid) ${SESSIONS} and query like 'listen%'`,
    );
    expect(cut.rowCount).toBe(2);
    const { id } = await company.dispatch();
    expect((await reply).body.changes).toContainEqual(expect.objectContaining({ id }));
  });
});
