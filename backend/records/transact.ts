import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql } from 'kysely';
import { keysOf, kindRow, Refusal } from '@patrol/core';
import { holdersOf, updateGrants } from '../access/grants';
import { isDiskFull } from '../db/diskFull';
import { onlyRow, prepared } from '../db/prepared';
import type { Db } from '../db/tables';
import type { Deps } from '../deps';
import type { Audience } from '../sync/wakeups';
import { makeWay } from '../turns';
import { Writer } from './writer';

const takeLock = prepared((db) =>
  db
    .updateTable('meta')
    .set({ stamp: sql`stamp` })
    .returning(['epoch', 'stamp', 'report_number', 'seal_key']),
);

const saveCounters = prepared((db, stamp: number, report_number: number) =>
  db.updateTable('meta').set({ stamp, report_number }),
);

async function audienceOf({ db, writes, alsoWake }: Writer): Promise<Audience> {
  const users = new Set(alsoWake);
  const granted = new Set<string>();
  for (const { kind, before, after } of writes) {
    const records = kindRow(kind).seenBy.officer?.records;
    if (records === 'all') return 'everyone';
    const record = after.record ?? before?.record;
    const propertyId = record && keysOf(kind, record).propertyId;
    if (records === 'own') users.add(after.ownerId);
    else if (records && propertyId && !granted.has(records + propertyId)) {
      granted.add(records + propertyId);
      for (const id of await holdersOf(db, records, propertyId)) users.add(id);
    }
  }
  return [...users];
}

export const NOT_STORED = 'The server failed to store this. Try again.';

/** A fault is put down to the work itself if the database still takes another write. */
export async function blame({ db, writers }: Deps, error: unknown): Promise<never> {
  if (error instanceof Refusal || isDiskFull(error)) throw error;
  await writers.run(() =>
    db.transaction().execute(async (trx) => {
      const { stamp, report_number } = onlyRow(await takeLock(trx));
      // There and back, since SQLite does not go to the disk for an update that changes nothing.
      for (const value of [stamp + 1, stamp]) await saveCounters(trx, value, report_number);
    }),
  );
  throw new Refusal('not_stored', NOT_STORED, { cause: error });
}

/** Gives what `blame` threw if the work was at fault, and throws anything else again. */
export function asFault(error: unknown): Refusal {
  if (error instanceof Refusal && error.code === 'not_stored') return error;
  throw error;
}

/**
 * Runs work in one transaction and resolves once that is durable. The lock on the single `meta` row
 * lasts until the commit, so stamps rise in commit order across all processes.
 */
export async function transact<Result>(
  deps: Deps,
  work: (writer: Writer) => Promise<Result>,
): Promise<Result> {
  const { db, rules, now, wakeups, writers, disk } = deps;
  async function underLock(trx: Db): Promise<{ result: Result; audience: Audience | null }> {
    const counters = onlyRow(await takeLock(trx));
    const writer = new Writer(trx, now(), counters);
    const result = await work(writer);
    if (writer.isIdle) return { result, audience: null };

    for (const follow of rules.afterWrites) await follow(writer);
    await writer.flush(rules.kinds);
    await updateGrants(rules, writer);
    await saveCounters(trx, counters.stamp, counters.report_number);
    const audience = await audienceOf(writer);
    await wakeups.tellOtherProcesses(trx, audience);
    return { result, audience };
  }
  // One at a time asks for the lock, or a frozen process would be handed it again and again.
  const committing = writers.run(() => db.transaction().execute(underLock));
  const { result, audience } = await committing.catch((error: unknown) => blame(deps, error));
  if (!audience) return result;
  disk.noteWrite();
  wakeups.wake(audience);
  // The officer's held pull is answered before the caller is.
  await nextTurn();
  return result;
}

/** Works off a backlog in as many transactions as it takes, and lets other work pass between them. */
export async function workOff(
  deps: Deps,
  due: (db: Db) => Promise<unknown[]>,
  turn: (writer: Writer) => Promise<void>,
): Promise<void> {
  for (let turns = 0; (await due(deps.db)).length; turns++) {
    if (turns) await makeWay();
    await transact(deps, turn);
  }
}
