import { sql } from 'kysely';
import { renewEpoch } from '../../backend/auth/restoreGate';
import type { Deps } from '../../backend/deps';
import type { Db } from '../../backend/db/tables';

/** Parents first. */
const TABLES = ['meta', 'records', 'accounts', 'tokens', 'contacts', 'grants'].concat([
  'history',
  'changes',
  'points',
  'positions',
  'tracks',
  'watches',
]);

/** A backup that is restored without stopping the server. */
export type Snapshot = Map<string, object[]>;

export async function takeSnapshot(db: Db): Promise<Snapshot> {
  const snapshot: Snapshot = new Map();
  for (const table of TABLES) {
    const { rows } = await sql<object>`select * from ${sql.table(table)}`.execute(db);
    snapshot.set(table, rows);
  }
  return snapshot;
}

/** Puts the tables back as they were. */
export async function loadSnapshot(db: Db, snapshot: Snapshot) {
  await db.transaction().execute(async (trx) => {
    for (const table of TABLES.toReversed())
      await sql`delete from ${sql.table(table)}`.execute(trx);
    for (const table of TABLES) {
      const rows = snapshot.get(table)!;
      if (rows.length)
        await trx
          .insertInto(table as 'meta')
          .values(rows as never)
          .execute();
    }
  });
}

/** Restores a backup, and gives the code that the first supervisor needs. */
export async function restoreSnapshot({ db, now }: Pick<Deps, 'db' | 'now'>, snapshot: Snapshot) {
  await loadSnapshot(db, snapshot);
  return renewEpoch(db, now());
}

/** Restores a backup, as if a supervisor had then checked the accounts. */
export async function restoreAndCheck(deps: Pick<Deps, 'db' | 'now'>, snapshot: Snapshot) {
  await restoreSnapshot(deps, snapshot);
  await deps.db.updateTable('meta').set({ restore_code: null }).execute();
}
