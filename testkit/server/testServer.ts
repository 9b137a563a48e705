import { readFileSync } from 'node:fs';
import { createUser } from '../../backend/features/accounts/users';
import { type PatrolServer } from '../../backend/server';
import { SUPERVISOR } from '../api/api';
import { listen, type ListenOptions } from './listen';

export interface TestServerOptions extends Omit<ListenOptions, 'now'> {
  /** Holds how many milliseconds the clock is ahead, so that another process can move it. */
  clockFile?: string;
}

export interface TestServer {
  url: string;
  deps: PatrolServer['deps'];
  /** Moves the server's clock, and does what has fallen due. */
  advanceClock(ms: number): Promise<void>;
  stop(): Promise<void>;
}

/** The real server on a running clock, with SUPERVISOR as its first user. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const { clockFile } = options;
  let aheadMs = 0;
  const server = await listen({
    timeZone: 'UTC',
    logger: { level: 'error' },
    ...options,
    now: () => Date.now() + aheadMs + (clockFile ? Number(readFileSync(clockFile, 'utf8')) : 0),
  });
  const { password, ...person } = SUPERVISOR;
  const account = await server.deps.db.selectFrom('accounts').select('email').executeTakeFirst();
  if (!account) await createUser(server.deps, { ...person, role: 'supervisor' }, password);
  return {
    url: server.url,
    deps: server.deps,
    advanceClock(ms) {
      aheadMs += ms;
      return server.sweep();
    },
    stop() {
      server.app.server.closeAllConnections();
      return server.close();
    },
  };
}
