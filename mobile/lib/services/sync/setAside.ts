import { kindRow, MINUTE, Refusal } from '@patrol/core';
import type { Account } from '../account';
import { refKey, refresh, serverCopies } from '../store/copies';
import type { Tx } from '../store/database';
import {
  announce,
  dropEntries,
  isFieldwork,
  isSetAside,
  queuedEntries,
  updateEntries,
  type Entry,
} from '../store/outbox';

/** A dispatch that could not leave within this time is not sent without asking again. */
export const DISPATCH_PATIENCE_MS = 5 * MINUTE;

/** What an officer recorded in the field is never discarded; a supervisor's own instruction may be. */
export function canDiscard(entry: Entry): boolean {
  const { kind, op, error } = entry;
  return !isFieldwork(entry) || (op.type === 'put' && !!kindRow(kind).isLost?.(op.record, error));
}

/** A whole save in conflict is settled by its author, who is shown both texts. */
export const canRetry = ({ kind, op, state }: Entry): boolean =>
  !(kindRow(kind).savedWhole && op.type === 'put' && state === 'conflict');

/** Sends entries again, as edits of the server's present copy. */
export async function requeue(tx: Tx, account: Account, entries: Entry[]): Promise<void> {
  const copies = await serverCopies(tx, entries);
  for (const entry of entries) {
    const current = copies.get(refKey(entry))?.record?.updatedAt ?? null;
    const base = entry.state === 'conflict' ? current : entry.base;
    const askAfter = entry.askAfter && account.clock.now() + DISPATCH_PATIENCE_MS;
    const fresh = { tries: 0, notBefore: 0, failedAt: null, error: null, message: null };
    await updateEntries(tx, [entry], { ...fresh, state: 'sent', base, askAfter });
  }
  announce(tx, entries);
  await refresh(tx, account.user, entries);
}

/** Tries one refused entry again, or with no argument every refused entry and point. */
export const retrySetAside = (account: Account, changeId?: string): Promise<void> =>
  account.store.write(async (tx) => {
    const chosen = (entry: Entry): boolean =>
      changeId ? entry.changeId === changeId : entry.state === 'refused';
    const entries = (await queuedEntries(tx)).filter(isSetAside).filter(canRetry).filter(chosen);
    await requeue(tx, account, entries);
    if (changeId) return;
    tx.touch('outbox');
    await tx.run(
      `UPDATE points SET state = 'waiting' WHERE account = ? AND state = 'refused'`,
      tx.account,
    );
  });

export const discardSetAside = (account: Account, changeId: string): Promise<void> =>
  account.store.write(async (tx) => {
    const queue = await queuedEntries(tx);
    const entry = queue.find((candidate) => candidate.changeId === changeId);
    if (!entry || !isSetAside(entry)) return;
    const dependents = queue.filter(
      (other) => other !== entry && (other.id === entry.id || other.parents.includes(entry.id)),
    );
    if (!canDiscard(entry) || (entry.op.type === 'put' && dependents.length)) {
      throw new Refusal('forbidden', 'Recorded work depends on this, so it stays on the phone.');
    }
    await dropEntries(tx, [entry]);
    await refresh(tx, account.user, [entry]);
  });
