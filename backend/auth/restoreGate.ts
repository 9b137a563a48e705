import { randomUUID } from 'node:crypto';
import { REPLAY_WINDOW_MS, Refusal, SECOND, toInstant, type Restore } from '@patrol/core';
import type { Db } from '../db/tables';
import { sealPrefix } from '../records/seal';
import { generatePassword } from './passwords';
import { ENDED_BY_RESTORE } from './tokens';

/**
 * Nobody knows how many report numbers were given after the backup, so numbering skips more than the
 * largest company could have used. That also holds when one backup is restored twice.
 */
const numbersToSkip = (lostMs: number): number =>
  1000 + 10 * Math.ceil(Math.min(Math.max(lostMs, 0), 20 * REPLAY_WINDOW_MS) / SECOND);

/**
 * For a database that was restored from a backup: everyone signs in again, and the new epoch makes
 * their devices bring back what the backup lacks. Gives the code that the first supervisor needs.
 */
export function renewEpoch(db: Db, now: number): Promise<string> {
  return db.transaction().execute(async (trx) => {
    const meta = await trx.selectFrom('meta').selectAll().executeTakeFirstOrThrow();
    // The backup may itself lack what some device still has from before an earlier restore.
    const recently = now - (meta.restored_at ?? -Infinity) < 2 * REPLAY_WINDOW_MS;
    const restore_code = generatePassword();
    await trx
      .updateTable('meta')
      .set({
        epoch: randomUUID(),
        stamp: Math.max(meta.stamp, now),
        report_number: meta.report_number + numbersToSkip(now - meta.stamp),
        restored_at: now,
        lost_since: recently ? meta.lost_since : meta.stamp,
        restore_code,
      })
      .execute();
    await trx
      .updateTable('tokens')
      .set({ revoked: ENDED_BY_RESTORE })
      .where('revoked', '=', 0)
      .execute();
    return restore_code;
  });
}

/** Null unless a restore waits for a supervisor to check the accounts. */
export const restoreCodeOf = async (db: Db): Promise<string | null> =>
  (await db.selectFrom('meta').select('restore_code').executeTakeFirstOrThrow()).restore_code;

export async function lastRestore(db: Db): Promise<Restore | null> {
  const meta = await db.selectFrom('meta').selectAll().executeTakeFirstOrThrow();
  if (meta.restored_at === null) return null;
  return {
    at: toInstant(meta.restored_at),
    lostSince: toInstant(meta.lost_since),
    sealPrefix: sealPrefix(meta.seal_key),
    pending: meta.restore_code !== null,
  };
}

export const restorePending = (): Refusal =>
  new Refusal(
    'restore_pending',
    'The server was restored from a backup. A supervisor must first sign in with the restore code and check the accounts.',
  );

/** The backup's accounts may let in someone who was disabled since, so they wait for a check. */
export async function requireRestoreCode(db: Db, typed: string | null | undefined): Promise<void> {
  const code = await restoreCodeOf(db);
  const plain = (text: string): string => text.toLowerCase().replace(/[\s-]/g, '');
  if (!code || plain(typed ?? '') === plain(code)) return;
  throw typed ? new Refusal('restore_pending', 'That is not the restore code.') : restorePending();
}
