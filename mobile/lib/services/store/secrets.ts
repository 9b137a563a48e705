import { kindsWhere, type Actor } from '@patrol/core';
import { refresh, type RecordRef } from './copies';
import { LIST, type Tx } from './database';

const WITH_NOTES = JSON.stringify(
  kindsWhere(({ seenBy }) => seenBy.officer?.variesWith?.includes('notes')),
);

/** Drops every copy of the server's that can hold access notes. Unsent work stays. */
export async function forgetAccessNotes(tx: Tx, user: Actor): Promise<void> {
  const ofThoseKinds = `WHERE account = ? AND kind IN ${LIST}`;
  await tx.run(`DELETE FROM outbox ${ofThoseKinds} AND state = 'done'`, tx.account, WITH_NOTES);
  const held = await tx.all<RecordRef>(
    `SELECT kind, id FROM records ${ofThoseKinds}`,
    tx.account,
    WITH_NOTES,
  );
  await refresh(
    tx,
    user,
    held.map((ref) => ({ ...ref, arrived: null })),
  );
}
