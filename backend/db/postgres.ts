import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Db } from './tables';

const CONNECT_TIMEOUT_MS = 10_000;
const RECONNECT_MS = 500;

export function openPostgres(url: string, onError: (error: Error) => void): Db {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString: url,
    types,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    // A process that freezes while it holds the write lock must not stop the others for good.
    idle_in_transaction_session_timeout: 60_000,
  });
  // Without listeners, a dropped connection would end the process.
  pool.on('error', onError);
  pool.on('connect', (client) => client.on('error', onError));
  return new Kysely({ dialect: new PostgresDialect({ pool }) });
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
