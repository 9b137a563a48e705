import { kindRow, kindsWhere } from '@patrol/core';
import type { Account } from '../account';
import { refresh } from '../store/copies';
import type { Tx } from '../store/database';
import { saved } from '../store/saved';
import { REPLAY, unsentEntries } from '../store/outbox';
import { pullAfresh } from './feed';

const savedEpoch = saved<string>('epoch');

/** Sent again as it was made, a record would be corrected again, and differently. */
async function keepCorrections(tx: Tx): Promise<void> {
  for (const kind of kindsWhere((row) => row.correctedFields)) {
    const pairs = kindRow(kind).correctedFields?.map((f) => `'$.record.${f}', body ->> '$.${f}'`);
    await tx.run(
      `UPDATE outbox SET op = json_set(op, ${pairs?.join()}) FROM records
       WHERE (records.account, records.kind, records.id) = (outbox.account, ?, outbox.id)
         AND outbox.account = ? AND op ->> '$.type' = 'put'`,
      kind,
      tx.account,
    );
  }
}

/**
 * A new epoch means the server was restored from a backup and may lack what it once acknowledged.
 * All that is kept goes again under the same change ids, so what survived is not doubled. An entry
 * that was sent and not acknowledged may have been applied too, with other phones' work resting on it.
 * False if the epoch was new, in which case the reply that told of it is not to be used.
 */
export async function keepsEpoch(tx: Tx, account: Account, epoch: string): Promise<boolean> {
  const known = await savedEpoch.read(tx);
  if (known === epoch) return true;
  await savedEpoch.write(tx, epoch);
  if (known === null) return true;

  await tx.run(
    `UPDATE outbox SET state = 'sent', tries = 0, not_before = 0, failed_at = NULL,
       replay = iif(state = 'waiting', ${REPLAY.neverSent}, ${REPLAY.maybeApplied}),
       ask_after = iif(state = 'done', NULL, ask_after)
     WHERE account = ? AND state IN ('done', 'sent', 'waiting')`,
    tx.account,
  );
  await keepCorrections(tx);
  await tx.run(`UPDATE points SET state = 'waiting' WHERE account = ?`, tx.account);
  tx.touch('outbox');
  await pullAfresh(tx);
  await refresh(tx, account.user, await unsentEntries(tx));
  return false;
}
