import { kindRow, KINDS, sequenceOf, type Restore } from '@patrol/core';
import type { Account } from '../account';
import { refKey, refresh, type RecordRef } from '../store/copies';
import type { Tx } from '../store/database';
import { addEntry, queuedEntries, type Sealed } from '../store/outbox';
import { saved } from '../store/saved';
import { parentsOf } from './enqueue';
import { pullAfresh } from './feed';

const savedEpoch = saved<string>('epoch');

/** The server's last restore, as of this user's sign-in. What happened before it rings nobody. */
export const savedRestore = saved<Restore>('restore');

type Copy = RecordRef & Sealed;

const SERVER_COPY = `iif(sync_state = 'synced', body, beneath)`;

/** Every version that the server gave this account after a moment, parents first. */
async function copiesSince(tx: Tx, since: string): Promise<Copy[]> {
  const rows = await tx.all<RecordRef & { text: string }>(
    `SELECT kind, id, json_object('record', json(${SERVER_COPY}), 'seal', ${SERVER_COPY} ->> '$.seal',
       'at', ${SERVER_COPY} ->> '$.updatedAt') AS text
     FROM records WHERE account = ? AND ${SERVER_COPY} ->> '$.updatedAt' > ?
     UNION ALL SELECT kind, id, iif(op ->> '$.type' = 'return', op, answer) AS text
     FROM outbox WHERE account = ? AND text ->> '$.at' > ?`,
    ...[tx.account, since, tx.account, since],
  );
  const copies = rows.map(({ kind, id, text }): Copy => ({ ...JSON.parse(text), kind, id }));
  return [...new Map(copies.map((copy) => [refKey(copy) + copy.at, copy])).values()].sort(
    (a, b) => KINDS.indexOf(a.kind) - KINDS.indexOf(b.kind) || (a.at < b.at ? -1 : 1),
  );
}

/** A file's record goes with the file, so only the device that uploaded it brings it back. */
const requeueFile = (tx: Tx, { id, record }: Copy): Promise<void> =>
  tx.run(
    `UPDATE outbox SET state = 'sent', tries = 0, op = json_set(op, '$.record', json(?))
     WHERE account = ? AND id = ? AND state IN ('done', 'sent')`,
    JSON.stringify(record),
    tx.account,
    id,
  );

/** They go ahead of all unsent work, which may rest on them. */
async function queueReturns(tx: Tx, account: Account, copies: Copy[]): Promise<void> {
  await tx.run(`DELETE FROM outbox WHERE account = ? AND op ->> '$.type' = 'return'`, tx.account);
  const [lowest] = await tx.all<{ seq: number | null }>('SELECT min(seq) AS seq FROM outbox');
  let seq = Math.min(lowest?.seq ?? 0, 0) - copies.length;
  for (const copy of copies) {
    const { kind, id, record, seal, at } = copy;
    if (kindRow(kind).lane === 'file') await requeueFile(tx, copy);
    else {
      await addEntry(tx, {
        ...{ seq: seq++, changeId: account.newId(), kind, id, base: null },
        op: { type: 'return', record, seal, at },
        parents: record ? parentsOf(kind, record) : [],
        sequence: record ? sequenceOf(kind, record) : id,
        ...{ madeAt: Date.parse(at), notBefore: 0, askAfter: null },
      });
    }
  }
}

/**
 * A backup from before there were seals cannot check any, so the user's own changes go again as new
 * ones, under their first ids. A whole save whose base was lost starts from nothing.
 */
const repeatChanges = (tx: Tx, since: string): Promise<void> =>
  tx.run(
    `UPDATE outbox SET state = 'sent', tries = 0, not_before = 0, failed_at = NULL, replay = 1,
       base = iif(base > ? AND op ->> '$.type' = 'put', NULL, base),
       ask_after = iif(state = 'done', NULL, ask_after)
     WHERE account = ? AND state IN ('done', 'sent', 'waiting')`,
    since,
    tx.account,
  );

/**
 * A new epoch means the server was restored from a backup and may lack what it once issued. The device
 * brings back the sealed versions that it holds, and pulls afresh. Only a sign-in can follow a restore,
 * so only its reply says more of it. False if the epoch was new.
 */
export async function keepsEpoch(
  tx: Tx,
  account: Account,
  epoch: string,
  restore?: Restore | null,
): Promise<boolean> {
  if (restore) await savedRestore.write(tx, restore);
  const known = await savedEpoch.read(tx);
  if (known === epoch) return true;
  await savedEpoch.write(tx, epoch);
  if (known === null) return true;

  const { lostSince = '', sealPrefix = '' } = restore ?? {};
  const copies = await copiesSince(tx, lostSince);
  const sealed = copies.filter(({ seal }) => seal?.startsWith(sealPrefix));
  await queueReturns(tx, account, sealed);
  if (copies.length && !sealed.length) await repeatChanges(tx, lostSince);
  await tx.run(`UPDATE points SET state = 'waiting' WHERE account = ?`, tx.account);
  tx.touch('outbox');
  await pullAfresh(tx);
  await refresh(tx, account.user, await queuedEntries(tx));
  return false;
}
