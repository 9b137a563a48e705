import { randomUUID } from 'node:crypto';
import { onTestFinished } from 'vitest';
import { type Role } from '@patrol/core';
import { createUser } from '../../backend/features/accounts/users';
import { Caller, signIn, type Member } from '../api/caller';
import { freshDatabase, TEST_DATABASE_URL } from './database';
import { type ListenOptions, listen, type ListeningServer } from './listen';
import { Time } from '../time';

export interface StillServer extends ListeningServer {
  databaseUrl: string | undefined;
  clock: Time;
  stranger: Caller;
  /** A new account, signed in. */
  join(role: Role, displayName?: string): Promise<Member>;
}

/** The real server with no users and a clock that stands still. The caller closes it. */
export async function openStillServer(options: ListenOptions = {}): Promise<StillServer> {
  const host = 'databaseUrl' in options ? undefined : TEST_DATABASE_URL;
  const database = host ? await freshDatabase(host) : undefined;
  const clock = new Time();
  const settings = { databaseUrl: database?.url, now: clock.now, ...options };
  const server = await listen(settings);
  return {
    ...server,
    databaseUrl: settings.databaseUrl,
    clock,
    stranger: new Caller(server.url),
    async join(role, displayName = `Test ${role}`) {
      const email = `${randomUUID()}@example.com`;
      const { password } = await createUser(server.deps, { email, displayName, role });
      return signIn(server.url, email, password);
    },
    async close() {
      await server.close();
      await database?.drop();
    },
  };
}

/** The same, closed when the running test ends. */
export async function startServer(options?: ListenOptions): Promise<StillServer> {
  const server = await openStillServer(options);
  onTestFinished(() => server.close());
  return server;
}
