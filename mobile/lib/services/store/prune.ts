import { KINDS, RETENTION_MS, toInstant, type Actor } from '@patrol/core';
import type { Tx } from './database';

const absent = (kinds: string, match: string): string =>
  `NOT EXISTS (SELECT 1 FROM records other
     WHERE other.account = records.account AND other.kind IN (${kinds}) AND ${match})`;
const UNREPORTED = absent(`'report'`, 'other.parent_id = records.id');
const ORPHANED = absent(`'report', 'scan', 'assignment'`, 'other.id = records.parent_id');

/**
 * Drops finished work that is past the retention period and safe on the server. Unsent work is never
 * touched. Gives the ids of photos whose files can go too.
 */
export async function prune(tx: Tx, user: Actor, now: number): Promise<string[]> {
  const horizon = toInstant(now - RETENTION_MS);
  const drop = (condition: string, ...params: string[]): Promise<void> =>
    tx.run(
      `DELETE FROM records WHERE account = ? AND sync_state = 'synced'
       AND ifnull(at, '') < ? AND updated_at < ? AND ${condition}
       AND id NOT IN (SELECT thread FROM outbox WHERE account = records.account AND state <> 'done')`,
      tx.account,
      horizon,
      horizon,
      ...params,
    );
  await drop(
    `kind = 'report' AND NOT iif(status = 'submitted', ? = 'supervisor', status <> 'approved' AND owner_id = ?)`,
    user.role,
    user.id,
  );
  await drop(`kind = 'report' AND body IS NULL`);
  await drop(`kind = 'shift' AND status = 'ended'`);
  await drop(`kind = 'alarm' AND status = 'cleared' AND ${UNREPORTED}`);
  await drop(`kind = 'assignment' AND ${UNREPORTED}`);
  await drop(`kind = 'scan' AND ${ORPHANED}`);
  await drop(`kind = 'photo' AND ${ORPHANED}`);
  KINDS.forEach((kind) => tx.touch(kind));

  // Of every account, since someone who has left may never sign in on a shared phone again.
  await tx.run(`DELETE FROM points WHERE state = 'done' AND recorded_at < ?`, horizon);
  const entries = await tx.all<{ kind: string; id: string }>(
    `DELETE FROM outbox WHERE state = 'done' AND done_at < ? RETURNING kind, id`,
    now - RETENTION_MS,
  );
  return entries.filter(({ kind }) => kind === 'photo').map(({ id }) => id);
}
