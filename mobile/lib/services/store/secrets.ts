import { kindRow, kindsWhere, type Actor, type User, type Viewer } from '@patrol/core';
import { refresh, type RecordRef, type Refresh } from './copies';
import { LIST, type Tx } from './database';
import { findRecords } from './records';

const WITH_NOTES = kindsWhere(({ seenBy }) => seenBy.officer?.variesWith?.includes('notes'));

/** Drops every copy of the server's that can hold access notes. Unsent work stays. */
export async function forgetAccessNotes(tx: Tx, user: Actor): Promise<void> {
  const ofThoseKinds = `WHERE account = ? AND kind IN ${LIST}`;
  const values = [tx.account, JSON.stringify(WITH_NOTES)];
  await tx.run(
    `DELETE FROM outbox ${ofThoseKinds} AND (state = 'done' OR op ->> '$.type' = 'return')`,
    ...values,
  );
  const held = await tx.all<RecordRef>(`SELECT kind, id FROM records ${ofThoseKinds}`, ...values);
  await refresh(
    tx,
    user,
    held.map((ref) => ({ ...ref, arrived: null })),
  );
}

/**
 * Cuts an officer's copies down to what they see with no notes, and says whether any held more. A
 * supervisor's stay whole, since a restored server gets its properties back from them.
 */
export async function withholdAccessNotes(tx: Tx, user: User): Promise<boolean> {
  const viewer: Viewer = { user, holds: (scope) => scope !== 'notes' };
  const cut: Refresh[] = [];
  for (const kind of WITH_NOTES) {
    const fields = kindRow(kind).seenBy[user.role]?.fields;
    if (typeof fields !== 'function') continue;
    for (const record of await findRecords(tx, kind)) {
      if ('accessNotes' in record)
        cut.push({ kind, id: record.id, arrived: fields(record, viewer) });
    }
  }
  await refresh(tx, user, cut);
  return cut.length > 0;
}
