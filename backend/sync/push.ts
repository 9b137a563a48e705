import type { z } from 'zod';
import {
  changeInput,
  Refusal,
  sequenceOf,
  type AnyRecord,
  type ChangeResult,
  type pushInput,
  type PushReply,
  type User,
} from '@patrol/core';
import type { Deps } from '../deps';
import { Reader } from '../records/reader';
import { asFault, NOT_STORED } from '../records/transact';
import { applyBatch } from './batch';
import { makeWay } from '../turns';
import { FEW_POINTS, pointPusher, type SavePoints } from './pushPoints';
import { textField } from './unparsed';

type Pushed = Pick<PushReply, 'results' | 'points'>;

/** A partial change does not name its parent, so the stored record is asked too. */
async function sequenceIn(reader: Reader, item: unknown): Promise<unknown> {
  const change = changeInput.safeParse(item).data;
  if (!change) return item;
  const { kind, id, record } = change;
  return sequenceOf(kind, { ...record, id, ...(await reader.get(kind, id)) } as AnyRecord);
}

/** Stores what phones send. `onFault` hears of each change that could not be stored. */
export function pusher(
  deps: Deps,
  savePoints: SavePoints,
  onFault: (fault: Refusal) => void,
): (user: User, sent: z.output<typeof pushInput>) => Promise<Pushed> {
  const pointsAlone = pointPusher(deps, savePoints, onFault);

  /** Halves a batch that draws a fault until the change behind it stands alone. Its sequence then waits. */
  async function isolating(
    user: User,
    changes: unknown[],
    held: Set<unknown>,
  ): Promise<ChangeResult[]> {
    await makeWay();
    const reader = new Reader(deps.db);
    const sequences: unknown[] = [];
    for (const change of changes) sequences.push(await sequenceIn(reader, change));
    if (!sequences.some((sequence) => held.has(sequence))) {
      const done = await applyBatch(deps, user, changes).catch(asFault);
      if (!(done instanceof Refusal)) return done;
      if (changes.length === 1) onFault(done);
    }
    if (changes.length === 1) {
      held.add(sequences[0]);
      const changeId = textField(changes[0], 'changeId');
      return [{ changeId, status: 'rejected', error: 'not_stored', message: NOT_STORED }];
    }
    const half = changes.length >> 1;
    const first = await isolating(user, changes.slice(0, half), held);
    return [...first, ...(await isolating(user, changes.slice(half), held))];
  }

  return async (user, { changes, points }) => {
    if (!changes.length) return { results: [], points: await pointsAlone(user, points) };
    const few = points.length <= FEW_POINTS;
    let saved: Pushed['points'] | undefined;
    const whole = await applyBatch(deps, user, changes, async (writer) => {
      if (few) saved = await savePoints(writer, user, points, writer.now);
    }).catch(asFault);
    if (!(whole instanceof Refusal)) {
      return { results: whole, points: saved ?? (await pointsAlone(user, points)) };
    }
    return {
      results: await isolating(user, changes, new Set()),
      points: await pointsAlone(user, points),
    };
  };
}
