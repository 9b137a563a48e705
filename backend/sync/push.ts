import type { z } from 'zod';
import {
  Refusal,
  type ChangeResult,
  type pushInput,
  type PushReply,
  type User,
} from '@patrol/core';
import { groupCommit } from '../db/groupCommit';
import type { Deps } from '../deps';
import { Reader } from '../records/reader';
import { transact } from '../records/transact';
import { savePoints } from '../shifts/points';
import { applyBatch } from './batch';
import { textField } from './unparsed';

type Pushed = Pick<PushReply, 'results' | 'points'>;

function asFault(error: unknown): Refusal {
  if (error instanceof Refusal && error.code === 'not_stored') return error;
  throw error;
}

/** Stores what phones send. `onFault` hears of each change that could not be stored. */
export function pusher(
  deps: Deps,
  onFault: (fault: Refusal) => void,
): (user: User, sent: z.output<typeof pushInput>) => Promise<Pushed> {
  const together = groupCommit(deps.db);

  /** Points take no stamps, so they need not wait for the write lock. */
  const pointsAlone = async (user: User, points: unknown[]): Promise<Pushed['points']> =>
    points.length
      ? together((trx) => savePoints(new Reader(trx), user, points, deps.now()))
      : { received: 0, rejected: [] };

  /** Halves a batch that draws a fault until the change behind it stands alone. */
  async function isolating(user: User, changes: unknown[]): Promise<ChangeResult[]> {
    const done = await transact(deps, (ledger) => applyBatch(ledger, user, changes)).catch(asFault);
    if (!(done instanceof Refusal)) return done;
    if (changes.length === 1) {
      onFault(done);
      const changeId = textField(changes[0], 'changeId');
      return [{ changeId, status: 'rejected', error: done.code, message: done.message }];
    }
    const half = changes.length >> 1;
    const first = await isolating(user, changes.slice(0, half));
    return [...first, ...(await isolating(user, changes.slice(half)))];
  }

  return async (user, { changes, points }) => {
    if (!changes.length) return { results: [], points: await pointsAlone(user, points) };
    const whole = await transact(deps, async (ledger) => ({
      results: await applyBatch(ledger, user, changes),
      points: await savePoints(ledger, user, points, ledger.now),
    })).catch(asFault);
    if (!(whole instanceof Refusal)) return whole;
    return { results: await isolating(user, changes), points: await pointsAlone(user, points) };
  };
}
