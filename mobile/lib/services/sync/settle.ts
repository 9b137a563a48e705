import { DAY, MINUTE, type Alarm, type ChangeResult, type PushReply } from '@patrol/core';
import type { Account } from '../account';
import { refKey, refresh, type Refresh } from '../store/copies';
import type { Tx } from '../store/database';
import { dropEntries, REPLAY, unsentEntries, updateEntries, type Entry } from '../store/outbox';
import { markPoints, type QueuedPoint } from '../store/points';
import { retryDelayMs, URGENT_BACKOFF_MS } from './backoff';
import { needsVersion } from './plan';

const LONGEST_DEFERRAL_MS = 5 * MINUTE;
const FEWEST_TRIES = 8;

/**
 * A missing parent may be on its way, and after a restore each phone brings back its own part in no
 * set order.
 */
function mayYetSucceed(entry: Entry, { error }: ChangeResult): boolean {
  // The server had given this phone the patrol, so it can only have lost the move in a restore.
  const walked = entry.kind === 'scan' || (entry.kind === 'assignment' && entry.op.type === 'fact');
  const early = error === 'unknown_parent' || (error === 'forbidden' && walked);
  return early || error === 'not_stored' || (entry.replay !== REPLAY.no && !entry.askAfter);
}

/**
 * What may yet succeed is deferred, for a day in all; the rest is set aside. `deferred` collects the
 * batch's deferred entries, since what rests on one may have been refused only for the lack of it.
 */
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
  const follows = deferred.some(
    ({ sequence, id }) => sequence === entry.sequence || entry.parents.includes(id),
  );
  if (!hopeless && (follows || mayYetSucceed(entry, result))) {
    deferred.push(entry);
    const pressing = entry.kind === 'alarm' && error === 'not_stored';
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
  const behind = (await unsentEntries(tx)).filter(({ sequence }) => sequence === entry.sequence);
  await updateEntries(tx, behind, { tries, failedAt });
}

/** Each save of a report holds all of it, so only submissions and the last save need replaying. */
const dropSupersededSaves = (tx: Tx, { id, seq }: Entry): Promise<void> =>
  tx.run(
    `DELETE FROM outbox WHERE account = ? AND id = ? AND seq < ? AND state = 'done'
     AND op ->> '$.record.status' IN ('draft', 'returned')`,
    tx.account,
    id,
    seq,
  );

/** An order that came after the alarm was cleared did nothing, and must do nothing after a restore. */
const leftNoTrace = ({ op, changeId }: Entry, { record }: ChangeResult): boolean =>
  op.type === 'alarm' &&
  // A withdrawn dispatch travels inside its stand-down, and no other entry would bring it back.
  ((op.action.name === 'stand-down' && !op.action.dispatch) || op.action.name === 'respond') &&
  !(record as Alarm).timeline.some(({ id }) => id === changeId);

/** Takes the server's verdicts. An entry that the reply does not name stays unsent. */
export async function settleEntries(
  tx: Tx,
  account: Account,
  sent: Entry[],
  results: ChangeResult[],
): Promise<void> {
  if (!sent.length) return;
  const verdicts = new Map(results.map((result) => [result.changeId, result]));
  const applied: Entry[] = [];
  const deferred: Entry[] = [];
  const targets: Refresh[] = [];
  const versions = new Map<string, string | null>();

  // Read again: another request may have settled an entry, and later edits may have joined it.
  const ids = sent.map(({ id }) => id);
  for (const entry of await unsentEntries(tx, ids)) {
    const result = verdicts.get(entry.changeId);
    if (!result) {
      const base = versions.get(refKey(entry));
      // A replayed entry may already rest on a later version than the one before it made.
      const ahead = entry.replay && base && entry.base && entry.base > base;
      if (base !== undefined && !ahead) await updateEntries(tx, [entry], { base });
      continue;
    }
    const deleted = result.status === 'applied' && entry.op.type === 'delete' && !result.record;
    const arrived = deleted ? null : (result.record ?? undefined);
    targets.push({ kind: entry.kind, id: entry.id, arrived, deletedAt: result.updatedAt });
    if (result.status !== 'applied') {
      await settleFailure(tx, account, entry, result, deferred);
      continue;
    }
    if (leftNoTrace(entry, result)) await dropEntries(tx, [entry]);
    else applied.push(entry);
    const version =
      needsVersion(entry) || !entry.replay ? result.updatedAt : result.record?.updatedAt;
    versions.set(refKey(entry), deleted ? null : (version ?? entry.base));
    if (entry.kind === 'report' && entry.base) await dropSupersededSaves(tx, entry);
  }
  const done = { state: 'done', doneAt: account.clock.now(), error: null, message: null } as const;
  await updateEntries(tx, applied, done);
  await refresh(tx, account.user, targets);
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
  const early = where((error) => error === 'unknown_parent');
  const refused = where((error) => error !== undefined && error !== 'unknown_parent');
  await markPoints(tx, accepted, 'done');
  await markPoints(tx, early, 'waiting', clock.now() + MINUTE);
  await markPoints(tx, refused, 'refused');
}
