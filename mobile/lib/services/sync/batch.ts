import { kindRow, LIMITS, toInstant } from '@patrol/core';
import type { Account } from '../account';
import type { Tx } from '../store/database';
import type { Entry } from '../store/outbox';
import { latestPoint, queuedPoints, type QueuedPoint } from '../store/points';
import { findRecords } from '../store/records';
import { isBulk, planRequest } from './plan';

/** Keeps a request, and the records in its reply, well within the server's limits. */
const MOST_CHARACTERS = 1_000_000;
/** A longer request would keep the newest fix on a weak link for seconds. */
const QUICK_CHARACTERS = 30_000;

export interface Batch {
  entries: Entry[];
  points: QueuedPoint[];
}

/** Whether this is where the officer is, and not where they were. */
async function isLive(tx: Tx, { user, clock }: Account, fix: QueuedPoint): Promise<boolean> {
  const [shift] = await findRecords(tx, 'shift', { ownerId: user.id, status: 'active' });
  return !!shift && (await latestPoint(tx, shift.id, toInstant(clock.now())))?.id === fix.id;
}

/** The bulk lane's next request. `fit` scales a limit down to what the link has been able to carry. */
export async function nextBatch(
  tx: Tx,
  account: Account,
  queue: Entry[],
  fit: (limit: number) => number,
): Promise<Batch> {
  const now = account.clock.now();
  let room = fit(LIMITS.changesPerRequest);
  let plan = planRequest(queue, isBulk, room, now);
  let characters = 0;
  const overflow = plan.entries.findIndex(
    ({ op }) => (characters += JSON.stringify(op).length) > MOST_CHARACTERS,
  );
  if (overflow >= 0) plan = planRequest(queue, isBulk, (room = overflow || 1), now);

  // Old fixes wait until every record has gone.
  const limit = plan.entries.length === room ? 1 : fit(LIMITS.pointsPerRequest);
  const points = await queuedPoints(tx, { limit, now, exceptShifts: [...plan.absent] });
  const [newest] = points;
  const long = points.reduce((sum, { body }) => sum + body.length, characters) > QUICK_CHARACTERS;
  if (!long || !newest || !(await isLive(tx, account, newest))) return { ...plan, points };

  // The server reads a request only once all of it has come, so the fix goes ahead with its shift.
  const shifts = planRequest(queue, ({ kind }) => !!kindRow(kind).enclosesWork, room, now);
  return { entries: shifts.entries, points: [newest] };
}
