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
import { NOT_STORED, transact } from '../records/transact';
import { savePoints } from '../features/shifts/points';
import { applyBatch } from './batch';
import { field, textField } from './unparsed';

type Pushed = Pick<PushReply, 'results' | 'points'>;

function asFault(error: unknown): Refusal {
  if (error instanceof Refusal && error.code === 'not_stored') return error;
  throw error;
}

/**
 * Sent again later, a change would undo a newer one to its record, and a check-in's note would find
 * its patrol's report locked.
 */
function mustFollow(change: unknown, earlier: unknown): boolean {
  if (textField(change, 'id') === textField(earlier, 'id')) return true;
  const isOnPatrol = textField(field(change, 'record'), 'assignmentId') !== null;
  return (
    isOnPatrol && textField(change, 'kind') === 'report' && textField(earlier, 'kind') === 'scan'
  );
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
  async function isolating(
    user: User,
    changes: unknown[],
    faulted: unknown[],
  ): Promise<ChangeResult[]> {
    if (!changes.some((change) => faulted.some((earlier) => mustFollow(change, earlier)))) {
      const done = await transact(deps, (writer) => applyBatch(writer, user, changes)).catch(
        asFault,
      );
      if (!(done instanceof Refusal)) return done;
      if (changes.length === 1) onFault(done);
    }
    if (changes.length === 1) {
      faulted.push(changes[0]);
      const changeId = textField(changes[0], 'changeId');
      return [{ changeId, status: 'rejected', error: 'not_stored', message: NOT_STORED }];
    }
    const half = changes.length >> 1;
    const first = await isolating(user, changes.slice(0, half), faulted);
    return [...first, ...(await isolating(user, changes.slice(half), faulted))];
  }

  return async (user, { changes, points }) => {
    if (!changes.length) return { results: [], points: await pointsAlone(user, points) };
    const whole = await transact(deps, async (writer) => ({
      results: await applyBatch(writer, user, changes),
      points: await savePoints(writer, user, points, writer.now),
    })).catch(asFault);
    if (!(whole instanceof Refusal)) return whole;
    return { results: await isolating(user, changes, []), points: await pointsAlone(user, points) };
  };
}
