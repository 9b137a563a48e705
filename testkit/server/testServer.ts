import { readFileSync } from 'node:fs';
import { createUser } from '../../backend/features/accounts/users';
import { openServer, type PatrolServer, type ServerOptions } from '../../backend/server';
import { SUPERVISOR } from '../api/api';

export interface TestServerOptions extends Partial<Omit<ServerOptions, 'now'>> {
  /** Holds how many milliseconds the clock is ahead, so that another process can move it. */
  clockFile?: string;
  /** Runs before the server listens, to add hooks. */
  prepare?(app: PatrolServer['app']): void;
}

export interface TestServer {
  url: string;
  deps: PatrolServer['deps'];
  /** Moves the server's clock, and does what has fallen due. */
  advanceClock(ms: number): Promise<void>;
  stop(): Promise<void>;
}

/** The real server in this process, on a free loopback port, with SUPERVISOR as its first user. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const { clockFile } = options;
  let aheadMs = 0;
  const server = await openServer({
    dataDir: null,
    cheapHashes: true,
    timeZone: 'UTC',
    logger: { level: 'error' },
    ...options,
    now: () => Date.now() + aheadMs + (clockFile ? Number(readFileSync(clockFile, 'utf8')) : 0),
  });
  options.prepare?.(server.app);
  const { password, ...person } = SUPERVISOR;
  const account = await server.deps.db.selectFrom('accounts').select('email').executeTakeFirst();
  if (!account) await createUser(server.deps, { ...person, role: 'supervisor' }, password);
  return {
    url: await server.app.listen({ host: '127.0.0.1', port: 0 }),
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
