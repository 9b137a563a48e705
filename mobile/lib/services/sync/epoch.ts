import type { Account } from '../account';
import { refresh } from '../store/copies';
import type { Tx } from '../store/database';
import { note } from '../store/notes';
import { unsentEntries } from '../store/outbox';
import { pullAfresh } from './feed';

const epochNote = note<string>('epoch');

/**
 * A new epoch means the server was restored from a backup and may lack what it once acknowledged.
 * All that is kept goes again under the same change ids, so what survived is not doubled. An entry
 * that was never acknowledged counts as a replay too: only its reply may have been lost, and another
 * phone's work may rest on it.
 * False if the epoch was new, in which case the reply that told of it is not to be used.
 */
export async function keepsEpoch(tx: Tx, account: Account, epoch: string): Promise<boolean> {
  const known = await epochNote.read(tx);
  if (known === epoch) return true;
  await epochNote.write(tx, epoch);
  if (known === null) return true;

  await tx.run(
    `UPDATE outbox SET replay = 1, state = 'sent', tries = 0, not_before = 0,
       ask_after = iif(state = 'done', NULL, ask_after)
     WHERE account = ? AND state IN ('done', 'sent', 'waiting')`,
    tx.account,
  );
  await tx.run(`UPDATE points SET state = 'waiting' WHERE account = ?`, tx.account);
  tx.touch('outbox');
  await pullAfresh(tx);
  await refresh(tx, account.user, await unsentEntries(tx));
  return false;
}
