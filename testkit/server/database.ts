import { randomUUID } from 'node:crypto';
import pg from 'pg';

/** Set, the tests run on this PostgreSQL server instead of SQLite. */
export const TEST_DATABASE_URL = process.env.TEST_DATABASE_URL || undefined;

export async function runSql(url: string, statement: string): Promise<pg.QueryResult> {
  const client = new pg.Client(url);
  await client.connect();
  return client.query(statement).finally(() => client.end());
}

/** An empty database of its own on the test server. */
export async function freshDatabase(
  serverUrl: string,
): Promise<{ url: string; drop(): Promise<unknown> }> {
  const name = `patrol_test_${randomUUID().replaceAll('-', '')}`;
  await runSql(serverUrl, `create database ${name}`);
  const url = new URL(serverUrl);
  url.pathname = name;
  return { url: url.href, drop: () => runSql(serverUrl, `drop database ${name} with (force)`) };
}
