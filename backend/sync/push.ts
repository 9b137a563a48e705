import type { z } from 'zod';
import {
  changeInput,
  kindRow,
  Refusal,
  sequenceOf,
  type AnyRecord,
  type ChangeResult,
  type pushInput,
  type PushReply,
  type User,
} from '@patrol/core';
import { groupCommit } from '../db/groupCommit';
import type { Deps } from '../deps';
import { Reader } from '../records/reader';
import { NOT_STORED, transact } from '../records/transact';
import { applyBatch } from './batch';
import { textField } from './unparsed';

type Pushed = Pick<PushReply, 'results' | 'points'>;

/** Stores the good points, each once, and names the others. The reader must be in a transaction. */
export type SavePoints = (
  reader: Reader,
  user: User,
  unparsed: unknown[],
  now: number,
) => Promise<Pushed['points']>;

function asFault(error: unknown): Refusal {
  if (error instanceof Refusal && error.code === 'not_stored') return error;
  throw error;
}

/** The sequence of a change whose kind follows its parent. A partial change does not name the parent. */
async function placeOf(
  reader: Reader,
  item: unknown,
): Promise<{ sequence: string; whole: boolean } | null> {
  const change = changeInput.safeParse(item).data;
  if (!change || !kindRow(change.kind).followsParent) return null;
  const { kind, id } = change;
  const record = { id, ...change.record, ...(await reader.get(kind, id)) } as AnyRecord;
  return { sequence: sequenceOf(kind, record), whole: !!kindRow(kind).savedWhole };
}

/**
 * Sent again later, a change would undo a newer one to its record, or find itself locked out by a
 * whole save in its sequence, as a check-in's note is by its patrol's report.
 */
async function mustFollow(
  reader: Reader,
  changes: unknown[],
  faulted: unknown[],
): Promise<boolean> {
  for (const earlier of faulted) {
    const first = await placeOf(reader, earlier);
    for (const change of changes) {
      if (textField(change, 'id') === textField(earlier, 'id')) return true;
      const next = first && (await placeOf(reader, change));
      if (next?.whole && next.sequence === first?.sequence) return true;
    }
  }
  return false;
}

/** Stores what phones send. `onFault` hears of each change that could not be stored. */
export function pusher(
  deps: Deps,
  savePoints: SavePoints,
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
    if (!(await mustFollow(new Reader(deps.db), changes, faulted))) {
      const done = await transact(deps, (writer) =>
        applyBatch(deps.rules, writer, user, changes),
      ).catch(asFault);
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
      results: await applyBatch(deps.rules, writer, user, changes),
      points: await savePoints(writer, user, points, writer.now),
    })).catch(asFault);
    if (!(whole instanceof Refusal)) return whole;
    return { results: await isolating(user, changes, []), points: await pointsAlone(user, points) };
  };
}
