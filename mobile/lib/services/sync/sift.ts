import { kindRow, type ChangeResult } from '@patrol/core';
import { LinkFailure, ServerRefusal } from '../../api/errors';
import type { Account } from '../account';
import type { Entry } from '../store/outbox';
import type { QueuedPoint } from '../store/points';
import type { Exchange } from './exchange';
import { settleEntries, settlePoints } from './settle';

const TURNED_AWAY =
  'A proxy or firewall in front of the server turned this away. Tell a supervisor.';

/** Whether a request was refused whole, for something in it. Too much for one request is sent in smaller ones. */
function isTurnedAway(error: unknown, items: number): boolean {
  if (error instanceof ServerRefusal) {
    return error.status === 400 || (error.status === 413 && items <= 2);
  }
  if (!(error instanceof LinkFailure)) return false;
  return error.reason === 'turned_away' || (error.reason === 'too_large' && items <= 2);
}

/** False if the request was turned away. */
const passes = (request: Promise<void>, items: number = 1): Promise<boolean> =>
  request.then(
    () => true,
    (error: unknown) => (isTurnedAway(error, items) ? false : Promise.reject(error)),
  );

const halves = <Item>(items: Item[]): Item[][] => [
  items.slice(0, items.length >> 1),
  items.slice(items.length >> 1),
];

/**
 * Sends through whatever stands before the server. A proxy that dislikes one report refuses the whole
 * request, so that is halved until the report stands alone. It then waits as for a fault on the server.
 */
export class Sifter {
  constructor(
    private readonly account: Account,
    private readonly exchange: Exchange,
  ) {}

  async push(entries: Entry[], points: QueuedPoint[], since?: string): Promise<void> {
    const items = entries.length + points.length;
    if (await passes(this.exchange.push(entries, points, since), items)) return;
    await this.requireOpenPath();
    // The newest fix goes first, unless its shift may be among the entries.
    const leading = entries.some(({ kind }) => kindRow(kind).enclosesWork) ? 0 : 1;
    await this.siftPoints(points.slice(0, leading));
    await this.siftEntries(entries, new Set());
    await this.siftPoints(points.slice(leading));
  }

  /** For an entry that has a request to itself. */
  async send(entry: Entry, request: () => Promise<void>): Promise<void> {
    if (await passes(request())) return;
    await this.requireOpenPath();
    if (!(await passes(request()))) await this.defer(entry);
  }

  /** A Wi-Fi login page refuses everything, and then nothing that was sent is to blame. */
  private requireOpenPath(): Promise<void> {
    return this.exchange.push([], []);
  }

  /** `held` gathers the records and sequences that were left behind. What rests on them stays too. */
  private async siftEntries(entries: Entry[], held: Set<string>): Promise<void> {
    const free = entries.filter(({ id, sequence, parents }) => {
      const waits = [id, sequence, ...parents].some((it) => held.has(it));
      if (waits) held.add(id).add(sequence);
      return !waits;
    });
    const [first, second] = free;
    if (!first || (await passes(this.exchange.push(free, []), free.length))) return;
    if (!second) {
      held.add(first.id).add(first.sequence);
      return this.defer(first);
    }
    for (const half of halves(free)) await this.siftEntries(half, held);
  }

  /** Points are all alike to a proxy, so only a request's size is worth halving for. */
  private async siftPoints(points: QueuedPoint[]): Promise<void> {
    let left = points;
    for (let size = left.length; size && left.length;) {
      if (await passes(this.exchange.push([], left.slice(0, size)), size)) left = left.slice(size);
      else size >>= 1;
    }
    if (!left.length) return;
    const rejected = left.map(({ id }) => ({ id, error: 'not_stored' }));
    await this.account.store.write((tx) =>
      settlePoints(tx, this.account, left, { received: 0, rejected }),
    );
  }

  private defer(entry: Entry): Promise<void> {
    const result: ChangeResult = {
      changeId: entry.changeId,
      status: 'rejected',
      error: 'not_stored',
      message: TURNED_AWAY,
    };
    return this.account.store.write((tx) => settleEntries(tx, this.account, [entry], [result]));
  }
}
