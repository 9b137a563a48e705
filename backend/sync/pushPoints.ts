import { Refusal, type PushReply, type User } from '@patrol/core';
import { groupCommit } from '../db/groupCommit';
import type { Db } from '../db/tables';
import type { Deps } from '../deps';
import { Reader } from '../records/reader';
import { asFault, blame } from '../records/transact';
import { makeWay } from '../turns';
import { textField } from './unparsed';

type Saved = PushReply['points'];

/** Stores the good points, each once, and names the others. The reader must be in a transaction. */
export type SavePoints = (
  reader: Reader,
  user: User,
  unparsed: unknown[],
  now: number,
) => Promise<Saved>;

/** So few can share a transaction with other work. */
export const FEW_POINTS = 200;
const SLICE_POINTS = 1250;

/** Enough to find a few bad points among thousands. The rest of a request then waits for its next try. */
const MOST_FAULTS = 40;

/** Points take no stamps, so they need not wait for the write lock. A fault fails only the points that draw it. */
export function pointPusher(
  deps: Deps,
  savePoints: SavePoints,
  onFault: (fault: Refusal) => void,
): (user: User, points: unknown[]) => Promise<Saved> {
  const together = groupCommit(deps.db);

  async function store(user: User, points: unknown[]): Promise<Saved | Refusal> {
    const work = (trx: Db): Promise<Saved> => savePoints(new Reader(trx), user, points, deps.now());
    const storing =
      points.length <= FEW_POINTS
        ? together(work)
        : makeWay().then(() => deps.db.transaction().execute(work));
    return storing.catch((error: unknown) => blame(deps, error)).catch(asFault);
  }

  return async (user, points) => {
    const saved: Saved = { received: 0, rejected: [] };
    let faults = 0;
    async function isolating(part: unknown[]): Promise<void> {
      const done = faults < MOST_FAULTS ? await store(user, part) : null;
      if (done && !(done instanceof Refusal)) {
        saved.received += done.received;
        saved.rejected.push(...done.rejected);
        return;
      }
      if (done && !faults++) onFault(done);
      if (done && part.length > 1) {
        await isolating(part.slice(0, part.length >> 1));
        return isolating(part.slice(part.length >> 1));
      }
      saved.rejected.push(...part.map((it) => ({ id: textField(it, 'id'), error: 'not_stored' })));
    }
    for (let start = 0; start < points.length; start += SLICE_POINTS) {
      await isolating(points.slice(start, start + SLICE_POINTS));
    }
    return saved;
  };
}
