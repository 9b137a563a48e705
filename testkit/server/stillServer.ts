import { randomUUID } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import { onTestFinished } from 'vitest';
import { toInstant, type Role } from '@patrol/core';
import { createUser } from '../../backend/features/accounts/users';
import { openServer, type PatrolServer, type ServerOptions } from '../../backend/server';
import { Caller, signIn, type Member } from '../api/caller';
import { freshDatabase, TEST_DATABASE_URL } from './database';

/** A clock that moves only when told to. */
class TestClock {
  ms = Date.parse('2027-03-01T22:00:00Z');
  readonly now = (): number => this.ms;

  /** The time this long from now. */
  at(offsetMs = 0): string {
    return toInstant(this.ms + offsetMs);
  }
}

export interface TestServer extends PatrolServer {
  url: string;
  databaseUrl: string | undefined;
  clock: TestClock;
  stranger: Caller;
  /** A new account, signed in. */
  join(role: Role, displayName?: string): Promise<Member>;
}

export interface TestServerOptions extends Partial<ServerOptions> {
  /** Runs before the server listens, to add hooks. */
  prepare?(app: FastifyInstance): void;
}

/** The real server on loopback, with an empty database. The caller closes it. */
export async function openTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const host = 'databaseUrl' in options ? undefined : TEST_DATABASE_URL;
  const database = host ? await freshDatabase(host) : undefined;
  const clock = new TestClock();
  const defaults = { dataDir: null, databaseUrl: database?.url, now: clock.now, cheapHashes: true };
  const settings = { ...defaults, ...options };
  const server = await openServer(settings);
  options.prepare?.(server.app);
  const url = await server.app.listen({ host: '127.0.0.1', port: 0 });
  return {
    ...server,
    url,
    databaseUrl: settings.databaseUrl,
    clock,
    stranger: new Caller(url),
    async join(role, displayName = `Test ${role}`) {
      const email = `${randomUUID()}@example.com`;
      const { password } = await createUser(server.deps, { email, displayName, role });
      return signIn(url, email, password);
    },
    async close() {
      await server.close();
      await database?.drop();
    },
  };
}

/** The same, closed when the running test ends. */
export async function startServer(options?: TestServerOptions): Promise<TestServer> {
  const server = await openTestServer(options);
  onTestFinished(() => server.close());
  return server;
}
