import { spawn } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'kysely';
import { toInstant } from '@patrol/core';
import { openServer, type PatrolServer } from '../../backend/server';
import { Wakeups } from '../../backend/sync/wakeups';
import { freshDatabase, TEST_DATABASE_URL } from '../../testkit/server/database';
import { untilListening, type Listening } from '../../testkit/server/child';
import { send, type Call } from '../../testkit/api/http';
import {
  loadSnapshot,
  restoreSnapshot,
  takeSnapshot,
  type Snapshot,
} from '../../testkit/server/snapshot';

export interface Answer {
  status: number;
  text: string;
}

/**
 * The real server, kept from run to run because starting one is slow. On PostgreSQL a second process
 * shares its database and photos, and answers some of the requests.
 */
export class Servers {
  now: () => number = () => 0;
  restoredAt: string[] = [];
  private calls = 0;
  private server!: PatrolServer;
  private second: Listening | null = null;
  private nothing!: Snapshot;

  private constructor(
    private readonly dataDir: string,
    private readonly database: Awaited<ReturnType<typeof freshDatabase>> | null,
  ) {}

  static async open(): Promise<Servers> {
    const dataDir = await mkdtemp(join(tmpdir(), 'patrol-simulation-'));
    const database = TEST_DATABASE_URL ? await freshDatabase(TEST_DATABASE_URL) : null;
    const servers = new Servers(dataDir, database);
    await servers.start();
    servers.nothing = await servers.backup();
    if (database) {
      const args = ['--import', 'tsx', 'e2e/simulation/secondProcess.ts', dataDir, database.url];
      servers.second = await untilListening(spawn(process.execPath, args));
    }
    return servers;
  }

  get deps() {
    return this.server.deps;
  }

  private async start() {
    this.server = await openServer({
      dataDir: this.dataDir,
      databaseUrl: this.database?.url,
      now: () => this.now(),
      cheapHashes: true,
      sweptByHand: true,
      logger: { level: 'error' },
    });
    // Otherwise it would start up inside its first answer, which may be a faulty one.
    await this.server.app.ready();
    // No power is cut here, and waiting for the disk would take most of a run's time.
    if (!this.database) await sql`pragma synchronous = off`.execute(this.deps.db);
  }

  async answer(path: string, call: Call, preferSecond: boolean): Promise<Answer> {
    if (this.second && preferSecond) {
      const headers = { ...call.headers, 'x-now': String(this.now()) };
      const { status, bytes } = await send(this.second.url + path, { ...call, headers });
      return { status, text: bytes.toString() };
    }
    const { method, headers, body: payload } = call;
    const reply = await this.server.app.inject({
      method: method as 'GET',
      url: path,
      headers,
      payload,
      // Wrong passwords are counted in real time, which would tie one night to the next.
      remoteAddress: `127.0.${++this.calls % 256}.${(this.calls >> 8) % 256}`,
    });
    return { status: reply.statusCode, text: reply.body };
  }

  /** Answers while each commit fails if `fails` says so, as on a bug that some records draw. */
  async answerFaultily(path: string, call: Call, fails: () => boolean): Promise<Answer> {
    const { app, deps } = this.server;
    // The class's own, so that two answers which overlap cannot leave the fault in for later nights.
    const lastStep = Wakeups.prototype.tellOtherProcesses;
    deps.wakeups.tellOtherProcesses = (...args) =>
      fails() ? Promise.reject(new Error('planted')) : lastStep.apply(deps.wakeups, args);
    app.log.level = 'silent';
    try {
      return await this.answer(path, call, false);
    } finally {
      app.log.level = 'error';
      deps.wakeups.tellOtherProcesses = lastStep;
    }
  }

  sweep() {
    return this.server.sweep();
  }

  async restart() {
    await this.server.close();
    await this.start();
  }

  async backup(): Promise<Snapshot> {
    await this.sweep();
    return takeSnapshot(this.deps.db);
  }

  async empty() {
    await this.sweep();
    this.restoredAt = [];
    await loadSnapshot(this.deps.db, this.nothing);
  }

  /** Gives the restore code. */
  async restore(backup: Snapshot) {
    await this.sweep();
    const { stamp } = await this.deps.db
      .selectFrom('meta')
      .select('stamp')
      .executeTakeFirstOrThrow();
    this.restoredAt.push(toInstant(Math.max(stamp, this.now())));
    return restoreSnapshot(this.deps, backup);
  }

  async close() {
    await this.second?.stop();
    await this.server.close();
    await this.database?.drop();
    await rm(this.dataDir, { recursive: true });
  }
}
