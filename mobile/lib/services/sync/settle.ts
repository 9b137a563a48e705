import { DAY, kindRow, MINUTE, type ChangeResult, type PushReply } from '@patrol/core';
import { sameData } from '../../utils/sameData';
import type { Account } from '../account';
import { refKey, refresh, type Refresh } from '../store/copies';
import { LIST, type Tx } from '../store/database';
import {
  dropEntries,
  isFieldwork,
  laneOf,
  tookEffect,
  queuedEntries,
  updateEntries,
  type Entry,
  type Sealed,
} from '../store/outbox';
import { markPoints, type QueuedPoint } from '../store/points';
import { retryDelayMs, URGENT_BACKOFF_MS } from './backoff';

const LONGEST_DEFERRAL_MS = 5 * MINUTE;
const FEWEST_TRIES = 8;

/**
 * Whether the server may only lack something that the entry rests on. That can be on its way from
 * any device, in no set order after a restore, or be among the batch's `deferred` entries. This phone
 * let fieldwork be recorded, so the server can forbid it only if it has lost the order for it.
 */
const mayYetSucceed = (entry: Entry, error: string, deferred: Entry[]): boolean =>
  ['unknown_parent', 'not_stored', isFieldwork(entry) && 'forbidden'].includes(error) ||
  (entry.replay > 0 && !entry.askAfter) ||
  deferred.some(({ sequence, id }) => sequence === entry.sequence || entry.parents.includes(id));

/** What may yet succeed is deferred, for a day in all; the rest is set aside. */
async function settleFailure(
  tx: Tx,
  { clock, random }: Account,
  entry: Entry,
  result: ChangeResult,
  deferred: Entry[],
): Promise<void> {
  const [tries, now] = [entry.tries + 1, clock.now()];
  const failedAt = entry.failedAt ?? now;
  const { status, error = status, message = null } = result;
  const reason = { tries, failedAt, error, message };
  const hopeless = tries > FEWEST_TRIES && now - failedAt > DAY;
  if (!hopeless && mayYetSucceed(entry, error, deferred)) {
    deferred.push(entry);
    const pressing = laneOf(entry) === 'urgent' && error === 'not_stored';
    const notBefore =
      now + retryDelayMs(tries, pressing ? URGENT_BACKOFF_MS : LONGEST_DEFERRAL_MS, random);
    return updateEntries(tx, [entry], { ...reason, notBefore });
  }
  await updateEntries(tx, [entry], {
    ...reason,
    state: status === 'conflict' ? status : 'refused',
  });
  if (!hopeless) return;
  // What has waited behind it has had its day too.
  const behind = (await queuedEntries(tx)).filter(({ sequence }) => sequence === entry.sequence);
  await updateEntries(tx, behind, { tries, failedAt });
}

/** A whole save holds all of its record, so the ones that it supersedes need no replaying. */
async function dropSupersededSaves(tx: Tx, { kind, id, seq, base }: Entry): Promise<void> {
  const { savedWhole } = kindRow(kind);
  if (!savedWhole || !base) return;
  await tx.run(
    `DELETE FROM outbox WHERE account = ? AND id = ? AND seq < ? AND state = 'done'
     AND op ->> '$.record.status' IN ${LIST}`,
    tx.account,
    id,
    seq,
    JSON.stringify(savedWhole.supersededIn),
  );
}

/** Submissions, decisions and deletions leave no trace in a later version, so each is kept as issued. */
async function keepAnswer(tx: Tx, entry: Entry, result: ChangeResult): Promise<void> {
  const { record = null, seal = record?.seal, updatedAt } = result;
  const at = record?.updatedAt ?? updatedAt;
  if (!kindRow(entry.kind).savedWhole || !seal || !at) return;
  await updateEntries(tx, [entry], { answer: { record, seal, at } });
}

/** A returned version can prevail whole under a new stamp. Unsent edits that rest on it still hold. */
async function followReissue(tx: Tx, sent: Sealed, { record }: ChangeResult): Promise<void> {
  if (
    !record ||
    !sameData({ ...sent.record, updatedAt: record.updatedAt, seal: record.seal }, record)
  )
    return;
  await tx.run(
    `UPDATE outbox SET base = ? WHERE account = ? AND id = ? AND base = ? AND state != 'done'`,
    ...[record.updatedAt, tx.account, record.id, sent.at],
  );
}

/** Nobody else could have made it, so after a restore it has come back from another device. */
const cameBack = ({ kind, op, base }: Entry, { status, record }: ChangeResult): boolean =>
  op.type === 'put' && !base && !kindRow(kind).savedWhole && status === 'conflict' && !!record;

/** Takes the server's verdicts. An entry that the reply does not name stays unsent. */
export async function settleEntries(
  tx: Tx,
  account: Account,
  sent: Entry[],
  results: ChangeResult[],
): Promise<void> {
  if (!sent.length) return;
  const verdicts = new Map(results.map((result) => [result.changeId, result]));
  // A full reply leaves records out. Without its sealed copy, a change could not outlive a restore.
  const shown = sent.filter(({ changeId }) => verdicts.get(changeId)?.record !== undefined);
  const copied = new Set(shown.map(refKey));
  const applied: Entry[] = [];
  const returned: Entry[] = [];
  const deferred: Entry[] = [];
  const targets: Refresh[] = [];
  const versions = new Map<string, string | null>();

  // Read again: another request may have settled an entry, and later edits may have joined it.
  const ids = sent.map(({ id }) => id);
  for (const entry of await queuedEntries(tx, ids)) {
    const result = verdicts.get(entry.changeId);
    if (!result) {
      const base = versions.get(refKey(entry));
      // A replayed entry may already rest on a later version than the one before it made.
      const ahead = entry.replay && base && entry.base && entry.base > base;
      if (base !== undefined && !ahead) await updateEntries(tx, [entry], { base });
      continue;
    }
    if (result.status === 'applied' && !copied.has(refKey(entry))) continue;
    // A whole save in conflict with nothing was of a record that has been deleted elsewhere.
    const deleted =
      result.status === 'applied'
        ? !result.record && (entry.op.type === 'delete' || !!result.seal)
        : result.status === 'conflict' &&
          result.record === null &&
          entry.op.type === 'put' &&
          !!kindRow(entry.kind).savedWhole;
    const arrived = deleted ? null : (result.record ?? undefined);
    targets.push({ kind: entry.kind, id: entry.id, arrived, deletedAt: result.updatedAt });
    if (result.status !== 'applied' && !cameBack(entry, result)) {
      await settleFailure(tx, account, entry, result, deferred);
      continue;
    }
    if (entry.op.type === 'return') {
      returned.push(entry);
      await followReissue(tx, entry.op, result);
      continue;
    }
    await keepAnswer(tx, entry, result);
    // An order that did nothing must do nothing after a restore either.
    if (result.record && !tookEffect(entry, result.record)) await dropEntries(tx, [entry]);
    else applied.push(entry);
    versions.set(refKey(entry), deleted ? null : (result.updatedAt ?? entry.base));
    await dropSupersededSaves(tx, entry);
  }
  const done = { state: 'done', doneAt: account.clock.now(), error: null, message: null } as const;
  await updateEntries(tx, applied, done);
  await dropEntries(tx, returned);
  await refresh(tx, account.user, targets);
  for (const { changeId, kind, id } of sent) {
    const cursor = verdicts.get(changeId)?.cursor;
    if (!cursor) continue;
    const mark = 'UPDATE records SET fed_at = ? WHERE account = ? AND kind = ? AND id = ?';
    await tx.run(mark, cursor, tx.account, kind, id);
  }
}

export async function settlePoints(
  tx: Tx,
  { clock }: Account,
  sent: QueuedPoint[],
  { rejected }: PushReply['points'],
): Promise<void> {
  // After a shift that the officer ended on another device, a position is their own business.
  const faults = rejected.filter(({ error }) => error !== 'outside_shift');
  const errors = new Map(faults.map(({ id, error }) => [id, error]));
  const where = (test: (error: string | undefined) => boolean): string[] =>
    sent.map(({ id }) => id).filter((id) => test(errors.get(id)));
  const accepted = where((error) => error === undefined);
  const passing = (error?: string): boolean => error === 'unknown_parent' || error === 'not_stored';
  const later = where(passing);
  const refused = where((error) => error !== undefined && !passing(error));
  await markPoints(tx, accepted, 'done');
  await markPoints(tx, later, 'waiting', clock.now() + MINUTE);
  await markPoints(tx, refused, 'refused');
}
