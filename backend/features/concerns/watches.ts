// A watch is a stored deadline, named `topic/subject`. A write brings it forward, and the sweeper
// then raises and ends its concerns under the write lock, so only one process does.
import { sql } from 'kysely';
import { reviewConcerns, type ReviewTime, type Topic } from '@patrol/core';
import { inChunks } from '../../db/chunks';
import type { Db } from '../../db/tables';
import type { Deps } from '../../deps';
import { workOff } from '../../records/transact';
import type { Writer } from '../../records/writer';
import { nights } from './nights';
import type { Watcher } from './watcher';

const WATCHERS: { [T in Topic]: Watcher<T> } = { night: nights };

/** Keeps each turn with the write lock short. */
const WATCHES_PER_TURN = 4;

/** A burst of writes is looked at once, after it. */
export const SOON_MS = 1;

/** No deadline is put back by this, and none is set before the present write is over. */
export async function bringForward(writer: Writer, times: Map<string, number>): Promise<void> {
  const rows = [...times].map(([id, at]) => ({ id, due_at: Math.max(at, writer.now + SOON_MS) }));
  await inChunks(rows, (chunk) =>
    writer.db
      .insertInto('watches')
      .values(chunk)
      .onConflict((taken) =>
        taken
          .column('id')
          .doUpdateSet((row) => ({ due_at: row.ref('excluded.due_at') }))
          .whereRef('excluded.due_at', '<', 'watches.due_at'),
      ),
  );
}

export async function watchWrites(writer: Writer): Promise<void> {
  const times = new Map<string, number>();
  for (const [topic, watcher] of Object.entries(WATCHERS)) {
    for (const write of writer.writes) {
      for (const { subject, from } of await watcher.touchedBy(writer, write)) {
        const watch = `${topic}/${subject}`;
        times.set(watch, Math.min(from, times.get(watch) ?? Infinity));
      }
    }
  }
  await bringForward(writer, times);
}

async function momentOf({ db, now }: Writer): Promise<ReviewTime> {
  const meta = db.selectFrom('meta').select(['watched_since', 'restored_at']);
  const { watched_since, restored_at } = await meta.executeTakeFirstOrThrow();
  return { now, upgradedAt: watched_since, restoredAt: restored_at ?? 0 };
}

/** What cannot wait for the sweeper calls this in the transaction of its cause. */
export async function reviewWatch(writer: Writer, watch: string): Promise<void> {
  const [topic, ...subject] = watch.split('/') as [Topic, ...string[]];
  const facts = await WATCHERS[topic].read(writer, subject.join('/'));
  await writer.load('concern', watch, (all) => all.where('type', '=', watch));
  const stored = writer.known('concern', (concern) => concern.watch === watch);
  const moment = await momentOf(writer);
  const { concerns, nextAt } = reviewConcerns({ topic, watch, facts }, stored, moment);
  for (const concern of concerns) writer.put('concern', concern);
  await writer.db.deleteFrom('watches').where('id', '=', watch).execute();
  if (nextAt < Infinity) await bringForward(writer, new Map([[watch, nextAt]]));
}

const dueWatches = (db: Db, by: number): Promise<{ id: string; due_at: number }[]> =>
  db
    .selectFrom('watches')
    .selectAll()
    .where('due_at', '<=', by)
    .orderBy('due_at')
    .orderBy('id')
    .limit(sql.lit(WATCHES_PER_TURN))
    .execute();

/** Reviews every watch that is due, or will be within `aheadMs`, once. */
export async function reviewDueWatches(deps: Deps, aheadMs: number = 0): Promise<void> {
  const by = deps.now() + aheadMs;
  const done = new Set<string>();
  const due = async (db: Db): Promise<string[]> =>
    (await dueWatches(db, by)).map(({ id }) => id).filter((id) => !done.has(id));
  await workOff(deps, due, async (writer) => {
    for (const watch of await due(writer.db)) {
      done.add(watch);
      await reviewWatch(writer, watch);
    }
  });
}
