import { kindRow, KINDS, type AnyRecord, type Kind, type PullReply } from '@patrol/core';
import type { Account } from '../account';
import { refKey, refresh, runOnRecords, storePulled, type RecordRef } from '../store/copies';
import type { Tx } from '../store/database';
import { saved } from '../store/saved';
import { tookEffect, queuedEntries, updateEntries, type Entry } from '../store/outbox';

export interface FeedPosition {
  cursor: string;
  /** False until the first sync has brought its last page. */
  complete: boolean;
  /** The kinds that the app knew. Any other was dropped from the pages up to the cursor. */
  kinds?: string[];
}
export const savedFeedPosition = saved<FeedPosition>('feed');

/** Null calls for a first sync, as it does after an upgrade that brought a new kind. */
export const resumable = (position: FeedPosition | null): FeedPosition | null =>
  KINDS.every((kind) => position?.kinds?.includes(kind)) ? position : null;

type Pulled = RecordRef & { record: AnyRecord | null };
const isKnownKind = (change: PullReply['changes'][number]): change is Pulled =>
  KINDS.includes(change.kind as Kind);

/**
 * Deletes what the feed removed, but for what unsent work still needs. A copy that is newer than the
 * cursor came with an upload's reply, and the feed has yet to speak of it.
 */
async function purgeRemoved(tx: Tx, unsent: Entry[], cursor: string): Promise<void> {
  const removed = await tx.all<RecordRef & { propertyId: string | null }>(
    `SELECT kind, id, property_id AS propertyId FROM records INDEXED BY records_removed
     WHERE account = ? AND removed = 1 AND max(updated_at, fed_at) <= ?`,
    tx.account,
    cursor,
  );
  const needed = new Set(unsent.flatMap(({ id, parents }) => [id, ...parents]));
  const spared = ({ kind, id, propertyId }: (typeof removed)[number]): boolean =>
    needed.has(id) || (kindRow(kind).keep === 'always' && needed.has(propertyId ?? ''));
  const unneeded = removed.filter((record) => !spared(record));
  await runOnRecords(tx, 'DELETE FROM records', unneeded);
}

async function storeChanges(
  tx: Tx,
  account: Account,
  changes: Pulled[],
  unsent: Entry[],
): Promise<void> {
  const edited = new Set(unsent.map(refKey));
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
  // An order that the feed shows has arrived: there is nothing left to ask about.
  const confirmed = unsent.filter(
    (entry) =>
      entry.askAfter &&
      beneath.some(({ id, record }) => id === entry.id && tookEffect(entry, record)),
  );
  await updateEntries(tx, confirmed, { askAfter: null });
}

export interface Page extends Pick<PullReply, 'changes' | 'cursor' | 'more'> {
  /** The cursor that it was asked for with. */
  since: string | undefined;
}

/** A keystroke or an alarm step waits for no more of a page than this. */
const RECORDS_AT_A_TIME = 500;

/**
 * Stores one page of the feed. Pulls overlap, so a page counts only if it starts at or before the
 * cursor and ends after it. A long one makes way for other writes: it then leaves the cursor where
 * it was, and gives what is left.
 */
export async function applyPage(tx: Tx, account: Account, page: Page): Promise<Page | null> {
  const position = resumable(await savedFeedPosition.read(tx));
  const { since } = page;
  if (position ? !since || since > position.cursor || page.cursor < position.cursor : since) {
    return null;
  }
  const unsent = await queuedEntries(tx);
  // A first page names no removals, so whatever the phone holds stays only if the feed brings it.
  if (!position) await tx.run('UPDATE records SET removed = 1 WHERE account = ?', tx.account);

  const changes = page.cursor === position?.cursor ? [] : page.changes.filter(isKnownKind);
  for (let from = 0; from < changes.length; from += RECORDS_AT_A_TIME) {
    // A first page is stored whole: asked for again, it would not take back what has gone since.
    if (from > 0 && position && tx.holdsUpWrite()) {
      return { ...page, since: position.cursor, changes: changes.slice(from) };
    }
    await storeChanges(tx, account, changes.slice(from, from + RECORDS_AT_A_TIME), unsent);
  }

  const complete = (position?.complete ?? false) || !page.more;
  if (page.cursor !== position?.cursor || complete !== position.complete) {
    await savedFeedPosition.write(tx, { cursor: page.cursor, complete, kinds: KINDS });
  }
  if (!page.more) await purgeRemoved(tx, unsent, page.cursor);
  return null;
}

/** Stores what is left of a page. False if another came between, which may have undone its start. */
export async function finishPage(account: Account, left: Page | null): Promise<boolean> {
  if (!left) return true;
  const next = await account.store.write(async (tx) => {
    const undisturbed = resumable(await savedFeedPosition.read(tx))?.cursor === left.since;
    return undisturbed && applyPage(tx, account, left);
  });
  return next !== false && finishPage(account, next);
}

/** Makes the next pull a first sync, after which anything that it did not bring is purged. */
export async function pullAfresh(tx: Tx): Promise<void> {
  await savedFeedPosition.write(tx, null);
  await tx.run(`UPDATE records SET updated_at = '' WHERE account = ?`, tx.account);
}
