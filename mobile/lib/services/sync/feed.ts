import { KINDS, type AnyRecord, type Kind, type PullReply } from '@patrol/core';
import type { Account } from '../account';
import { refKey, refresh, runOnRecords, storePulled, type RecordRef } from '../store/copies';
import type { Tx } from '../store/database';
import { note } from '../store/notes';
import { unsentEntries, updateEntries, type Entry } from '../store/outbox';

export interface FeedPosition {
  cursor: string;
  /** False until the first sync has brought its last page. */
  complete: boolean;
}
export const feedNote = note<FeedPosition>('feed');

type Pulled = RecordRef & { record: AnyRecord | null };
const isKnownKind = (change: PullReply['changes'][number]): change is Pulled =>
  KINDS.includes(change.kind as Kind);

/** Deletes what the feed removed, but for what unsent work still needs. */
async function purgeRemoved(tx: Tx, unsent: Entry[]): Promise<void> {
  const removed = await tx.all<RecordRef & { propertyId: string | null }>(
    `SELECT kind, id, property_id AS propertyId FROM records INDEXED BY records_removed
     WHERE account = ? AND removed = 1`,
    tx.account,
  );
  const needed = new Set(unsent.flatMap(({ id, parents }) => [id, ...parents]));
  const spared = ({ kind, id, propertyId }: (typeof removed)[number]): boolean =>
    needed.has(id) || (kind === 'checkpoint' && needed.has(propertyId ?? ''));
  const unneeded = removed.filter((record) => !spared(record));
  await runOnRecords(tx, 'DELETE FROM records', unneeded);
}

/**
 * Stores one page of the feed, asked for with `since`. Pulls overlap, so a page counts only if it
 * starts at or before the cursor and ends after it.
 */
export async function applyPage(
  tx: Tx,
  account: Account,
  since: string | undefined,
  page: Pick<PullReply, 'changes' | 'cursor' | 'more'>,
): Promise<void> {
  const position = await feedNote.read(tx);
  if (position ? !since || since > position.cursor : since) return;
  const unsent = await unsentEntries(tx);

  if (!position || page.cursor > position.cursor) {
    const edited = new Set(unsent.map(refKey));
    const changes = page.changes.filter(isKnownKind);
    const present = changes.filter((c): c is Pulled & { record: AnyRecord } => c.record !== null);
    const isEdited = (change: Pulled): boolean => edited.size > 0 && edited.has(refKey(change));
    const beneath = present.filter(isEdited);
    const plain = present.filter((change) => !isEdited(change));
    const removed = changes.filter(({ record }) => !record);

    await storePulled(tx, plain);
    const arrivals = beneath.map(({ kind, id, record }) => ({ kind, id, arrived: record }));
    await refresh(tx, account.user, arrivals);
    await runOnRecords(tx, 'UPDATE records SET removed = 0', beneath);
    await runOnRecords(tx, 'UPDATE records SET removed = 1', removed);
    // A dispatch that the feed shows has arrived: there is nothing left to ask about.
    const arrived = new Set(
      beneath.flatMap(({ record }) =>
        'timeline' in record ? record.timeline.map((e) => e.id) : [],
      ),
    );
    const confirmed = unsent.filter(
      ({ askAfter, op, id, changeId }) =>
        askAfter && arrived.has(op.type === 'put' ? id : changeId),
    );
    await updateEntries(tx, confirmed, { askAfter: null });
  } else if (page.cursor < position.cursor) return;

  const complete = (position?.complete ?? false) || !page.more;
  if (page.cursor !== position?.cursor || complete !== position.complete) {
    await feedNote.write(tx, { cursor: page.cursor, complete });
  }
  if (!page.more) await purgeRemoved(tx, unsent);
}

/** Makes the next pull a first sync, after which anything that it did not bring is purged. */
export async function pullAfresh(tx: Tx): Promise<void> {
  await feedNote.write(tx, null);
  await tx.run(`UPDATE records SET removed = 1, updated_at = '' WHERE account = ?`, tx.account);
}
