import { SECOND } from '@patrol/core';
import { reviewGrants } from '../access/grants';
import type { Db, GrantRow, RecordRow } from '../db/tables';
import type { Deps } from '../deps';
import type { Writer } from './writer';
import { workOff } from './transact';

const SWEEP_MS = SECOND;
const SWEEPS_PER_PRESENCE_SAVE = 10;

/** Keeps each turn with the write lock short. */
const BATCH = 200;
/** A schedule writes many records or reads them, so few that repeat fit in a turn. */
const REPEATS_PER_TURN = 12;

const dueRecords = (db: Db, now: number): Promise<Pick<RecordRow, 'kind' | 'id' | 'review_at'>[]> =>
  db
    .selectFrom('records')
    .select(['kind', 'id', 'review_at'])
    .where('review_at', '<=', now)
    .limit(BATCH)
    .execute();

const dueGrants = (db: Db, now: number): Promise<GrantRow[]> =>
  db.selectFrom('grants').selectAll().where('review_at', '<=', now).limit(BATCH).execute();

async function reviewRecords(deps: Deps, writer: Writer): Promise<void> {
  let repeats = 0;
  for (const { kind, id, review_at } of await dueRecords(writer.db, writer.now)) {
    if (writer.writes.length >= BATCH || repeats >= REPEATS_PER_TURN) break;
    const { length } = writer.writes;
    const again = await deps.rules.kinds[kind].whenDue?.(writer, id, deps.photos, review_at ?? 0);
    // A new version brings its own time.
    if (writer.writes.slice(length).some((write) => write.id === id)) continue;
    if (typeof again === 'number') repeats++;
    const next = { review_at: typeof again === 'number' ? again : null };
    await writer.db
      .updateTable('records')
      .set(next)
      .where('kind', '=', kind)
      .where('id', '=', id)
      .execute();
  }
}

/** Does what time alone calls for: each kind's work that is due, and the end of grants. */
export async function sweep(deps: Deps): Promise<void> {
  await workOff(
    deps,
    (db) => dueRecords(db, deps.now()),
    (writer) => reviewRecords(deps, writer),
  );
  await workOff(
    deps,
    (db) => dueGrants(db, deps.now()),
    async (writer) => {
      for (const grant of await dueGrants(writer.db, writer.now))
        await reviewGrants(deps.rules, writer, grant);
    },
  );
  for (const chore of deps.rules.chores) await chore(deps);
}

/** Sweeps until the returned function is called. */
export function startSweeper(
  deps: Deps,
  sweepNow: () => Promise<void>,
  onError: (error: unknown) => void,
): () => Promise<void> {
  let sweeps = 0;
  let running: Promise<void> | null = null;
  async function turn(): Promise<void> {
    await sweepNow();
    if (++sweeps % SWEEPS_PER_PRESENCE_SAVE === 0) await deps.presence.save(deps.db);
  }
  const timer = setInterval(() => {
    running ??= turn()
      .catch(onError)
      .finally(() => (running = null));
  }, SWEEP_MS).unref();

  return async () => {
    clearInterval(timer);
    await running;
    await deps.presence.save(deps.db).catch(onError);
  };
}
