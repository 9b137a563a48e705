import { CompiledQuery, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Db } from './tables';

const CONNECT_TIMEOUT_MS = 10_000;
const RECONNECT_MS = 500;

/**
 * A process that freezes in a transaction holds up the others' alarms, so the database ends that
 * transaction. Frozen while it is being sent rows, it is not idle, and only TCP notices.
 */
const PROMPT = { idle_in_transaction_session_timeout: 2000, lock_timeout: 10_000 };
const UNREAD_ROWS_MS = 3000;
/** For migrations, which may work for long and wait for each other. */
const PATIENT = { idle_in_transaction_session_timeout: 60_000 };

const withoutNul = (value: unknown): unknown =>
  typeof value === 'string' ? value.replaceAll('\0', '\ufffd') : value;

/**
 * PostgreSQL's text cannot hold a NUL. A record keeps it, escaped in its JSON; only a bare copy in a
 * column gets the replacement character.
 */
class NulSafeClient extends pg.Client {
  override query = ((text: string, values?: unknown[]) =>
    super.query(text, values?.map(withoutNul))) as pg.Client['query'];
}

export function openPostgres(
  url: string,
  onError: (error: Error) => void,
  manner: 'prompt' | 'patient' = 'prompt',
): Db {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    Client: NulSafeClient,
    connectionString: url,
    types,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    ...(manner === 'prompt' ? PROMPT : PATIENT),
  });
  // Without listeners, a dropped connection would end the process.
  pool.on('error', onError);
  pool.on('connect', (client) => client.on('error', onError));
  const limitUnread = CompiledQuery.raw(`set tcp_user_timeout = ${UNREAD_ROWS_MS}`);
  const dialect = new PostgresDialect({
    pool,
    async onCreateConnection(connection) {
      if (manner === 'prompt') await connection.executeQuery(limitUnread);
    },
  });
  return new Kysely({ dialect });
}

export interface Listener {
  onMessage(payload: string): void;
  /** Whatever was sent while the connection was down is lost. */
  onReconnect(): void;
  onError(error: unknown): void;
}

/** Listens on a channel until the returned function is called, reconnecting whenever it must. */
export async function listen(
  url: string,
  channel: string,
  listener: Listener,
): Promise<() => Promise<void>> {
  let stopped = false;
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;

  async function connect(): Promise<void> {
    client = new pg.Client({
      connectionString: url,
      connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
      keepAlive: true,
      keepAliveInitialDelayMillis: 10_000,
    });
    client.on('error', listener.onError);
    client.on('notification', ({ payload }) => listener.onMessage(payload ?? ''));
    await client.connect();
    await client.query(`listen ${channel}`);
    client.once('end', reconnect);
  }

  function reconnect(): void {
    if (stopped) return;
    retry = setTimeout(() => {
      connect().then(listener.onReconnect, (error: unknown) => {
        listener.onError(error);
        reconnect();
      });
    }, RECONNECT_MS);
  }

  await connect();
  return async () => {
    stopped = true;
    clearTimeout(retry);
    await client.end();
  };
}
