import {
  DEVICE_HISTORY_MS,
  keysOf,
  kindRow,
  kindsWhere,
  REPLAY_WINDOW_MS,
  toInstant,
  type Actor,
  type AnyRecord,
  type Kind,
} from '@patrol/core';
import { runOnRecords } from './copies';
import { LIST, type Tx } from './database';

/** Whatever keeps another record is judged before it. */
const PRUNED_KINDS = new Set([
  ...kindsWhere(({ keep, keepsParent }) => keep !== 'always' && keepsParent),
  ...kindsWhere(({ keep }) => keep !== 'always'),
]);

const absent = (match: string): string =>
  `NOT EXISTS (SELECT 1 FROM records other
     WHERE other.account = records.account AND other.kind IN ${LIST} AND ${match})`;

function isOpen(kind: Kind, record: AnyRecord, user: Actor, now: number): boolean {
  const { ownerId, status, openUntil } = keysOf(kind, record);
  const { awaits } = kindRow(kind);
  const awaited = [
    ...((ownerId === user.id && awaits?.owner) || []),
    ...((user.role === 'supervisor' && awaits?.supervisor) || []),
  ];
  return (openUntil ?? 0) > now || awaited.includes(status ?? '');
}

async function pruneKind(tx: Tx, kind: Kind, user: Actor, now: number): Promise<void> {
  const { keep, parents } = kindRow(kind);
  const horizon = toInstant(now - DEVICE_HISTORY_MS);
  const old = await tx.all<{ id: string; body: string | null }>(
    `SELECT id, body FROM records WHERE account = ? AND kind = ? AND sync_state = 'synced'
     AND ifnull(at, '') < ? AND updated_at < ?
     AND id NOT IN (SELECT thread FROM outbox WHERE account = records.account AND state <> 'done')
     AND ${absent('other.id = records.parent_id')} AND ${absent('other.parent_id = records.id')}`,
    tx.account,
    kind,
    horizon,
    horizon,
    JSON.stringify(keep === 'withParent' ? parents : []),
    JSON.stringify(kindsWhere((row) => row.keepsParent && row.parents?.includes(kind))),
  );
  const finished = old.filter(({ body }) => !body || !isOpen(kind, JSON.parse(body), user, now));
  const refs = finished.map(({ id }) => ({ kind, id }));
  await runOnRecords(tx, 'DELETE FROM records', refs);
}

/**
 * Drops finished work that is past its period and safe on the server. Unsent work is never touched.
 * Gives the ids of the records whose files can go too.
 */
export async function prune(tx: Tx, user: Actor, now: number): Promise<string[]> {
  for (const kind of PRUNED_KINDS) await pruneKind(tx, kind, user, now);

  // Of every account, since someone who has left may never sign in on a shared phone again.
  const horizon = now - REPLAY_WINDOW_MS;
  await tx.run(`DELETE FROM points WHERE state = 'done' AND recorded_at < ?`, toInstant(horizon));
  const entries = await tx.all<{ kind: Kind; id: string }>(
    `DELETE FROM outbox WHERE state = 'done' AND done_at < ? RETURNING kind, id`,
    horizon,
  );
  return entries.filter(({ kind }) => kindRow(kind).lane === 'file').map(({ id }) => id);
}
