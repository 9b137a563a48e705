import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { User } from '@patrol/core';
import { listen } from '../db/postgres';
import type { Db } from '../db/tables';

/** The officers whom a write concerns. Supervisors are concerned by every write. */
export type Audience = string[] | 'everyone';

const CHANNEL = 'patrol_changes';
const SUPERVISORS = 'supervisors';

/** PostgreSQL takes 8,000 bytes in a notification. */
const MOST_IDS_IN_A_NOTICE = 150;

/** Waking everyone is spread over turns of the event loop, so that an alarm can pass between. */
const WAKES_PER_TURN = 2;

/** One held pull. A ring that comes while it is reading is remembered. */
export class HeldPull {
  private rung = false;
  private resume: (() => void) | undefined;
  ended = false;

  ring(): void {
    this.rung = true;
    this.resume?.();
  }

  end(): void {
    this.ended = true;
    this.ring();
  }

  async next(): Promise<void> {
    if (!this.rung && !this.ended) await new Promise<void>((resume) => (this.resume = resume));
    this.rung = false;
  }
}

/** Tells held pulls when there may be something new for them. */
export class Wakeups {
  private readonly held = new Map<string, Set<HeldPull>>();
  private readonly queued = new Set<HeldPull>();
  private readonly origin = randomUUID();
  private stopListening: (() => Promise<void>) | undefined;
  private closed = false;

  /** Hears and tells the other processes that use the same PostgreSQL database. */
  async share(databaseUrl: string, onError: (error: unknown) => void): Promise<void> {
    this.stopListening = await listen(databaseUrl, CHANNEL, {
      onMessage: (payload) => {
        const [origin, ...audience] = payload.split(' ');
        if (origin !== this.origin) this.wake(audience[0] === 'everyone' ? 'everyone' : audience);
      },
      onReconnect: () => this.wake('everyone'),
      onError,
    });
  }

  /** PostgreSQL delivers the notice if and when the transaction commits. */
  async tellOtherProcesses(trx: Db, audience: Audience): Promise<void> {
    if (!this.stopListening) return;
    const named = audience !== 'everyone' && audience.length <= MOST_IDS_IN_A_NOTICE;
    const payload = [this.origin, ...(named ? audience : ['everyone'])].join(' ');
    await sql`select pg_notify(${CHANNEL}, ${payload})`.execute(trx);
  }

  async holding<Result>(user: User, hold: (pull: HeldPull) => Promise<Result>): Promise<Result> {
    const key = user.role === 'supervisor' ? SUPERVISORS : user.id;
    const pull = new HeldPull();
    const group = this.held.get(key) ?? new Set();
    this.held.set(key, group.add(pull));
    if (this.closed) pull.end();
    try {
      return await hold(pull);
    } finally {
      group.delete(pull);
      if (!group.size) this.held.delete(key);
    }
  }

  wake(audience: Audience): void {
    if (audience === 'everyone') return this.wakeEveryone();
    for (const key of [...audience, SUPERVISORS]) {
      for (const pull of this.held.get(key) ?? []) pull.ring();
    }
  }

  /** Answers every held pull, and holds no more. */
  async close(): Promise<void> {
    if (this.closed) return;
    this.closed = true;
    for (const group of this.held.values()) for (const pull of group) pull.end();
    await this.stopListening?.();
  }

  private wakeEveryone(): void {
    const draining = this.queued.size > 0;
    for (const group of this.held.values()) for (const pull of group) this.queued.add(pull);
    if (!draining) this.drain();
  }

  private drain(): void {
    let woken = 0;
    for (const pull of this.queued) {
      if (woken++ === WAKES_PER_TURN) return void setImmediate(() => this.drain());
      this.queued.delete(pull);
      pull.ring();
    }
  }
}
