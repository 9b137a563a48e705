import { LinkFailure, ServerRefusal } from '../../api/errors';
import type { Account } from '../account';
import type { Tx } from '../store/database';
import { saved } from '../store/saved';
import { queuedEntries, updateEntries, type Entry, type Op } from '../store/outbox';
import { queuedPoints } from '../store/points';
import { nextBatch } from './batch';
import type { Exchange } from './exchange';
import { resumable, savedFeedPosition } from './feed';
import { nextFile, planRequest, urgentAmong } from './plan';
import { Sifter } from './sift';

/** A request that is ready to go. */
export type Sending = () => Promise<void>;

/** How many times the batch size has been halved because the link could not carry it. */
const savedHalvings = saved<number>('halvings');
const MOST_HALVINGS = 9;

const tooBig = (error: unknown): boolean =>
  error instanceof LinkFailure
    ? error.reason === 'timeout' || error.reason === 'too_large'
    : error instanceof ServerRefusal && error.status === 413;

/** From here on an entry may have reached the server, so it is never merged with a later edit. */
function freeze(tx: Tx, entries: Entry[]): Promise<void> {
  const waiting = entries.filter(({ state }) => state === 'waiting');
  return updateEntries(tx, waiting, { state: 'sent' });
}

/** Chooses the next request of each lane. Each method gives null when its lane has nothing to send. */
export class Uploader {
  /** Ids of the points in the bulk request under way. */
  private pointsInFlight: Set<string> | null = null;
  private readonly sifter: Sifter;

  constructor(
    private readonly account: Account,
    private readonly exchange: Exchange,
  ) {
    this.sifter = new Sifter(account, exchange);
  }

  private act(entry: Entry, op: Extract<Op, { type: 'action' }>): Sending {
    return () => this.sifter.send(entry, () => this.exchange.act(entry, op));
  }

  /** Urgent work, and the newest fix if it would otherwise wait behind a bulk upload. */
  urgent(): Promise<Sending | null> {
    const { store, clock } = this.account;
    return store.write(async (tx) => {
      const queue = await queuedEntries(tx);
      const now = clock.now();
      const { entries, absent } = planRequest(queue, urgentAmong(queue), 50, now);
      await freeze(tx, entries);
      const [first] = entries;
      if (first?.op.type === 'action') return this.act(first, first.op);

      const busy = this.pointsInFlight;
      const newest = busy
        ? await queuedPoints(tx, { limit: 1, now, exceptShifts: [...absent] })
        : [];
      const points = newest.filter(({ id }) => !busy?.has(id));
      return first || points.length ? () => this.sifter.push(entries, points) : null;
    });
  }

  /** Records and points together, in one request if they fit. */
  bulk(withPull: boolean): Promise<Sending | null> {
    const { store } = this.account;
    return store.write(async (tx) => {
      const halvings = (await savedHalvings.read(tx)) ?? 0;
      const fit = (limit: number): number => Math.ceil(limit / 2 ** halvings);
      const { entries, points } = await nextBatch(tx, this.account, await queuedEntries(tx), fit);
      await freeze(tx, entries);
      const [first] = entries;
      if (first?.op.type === 'action') return this.act(first, first.op);
      if (!first && !points.length) return null;
      // With records, the page would only repeat what their results say.
      const since =
        withPull && !first ? resumable(await savedFeedPosition.read(tx))?.cursor : undefined;

      return async () => {
        const resize = (to: number): Promise<void> =>
          store.write((later) => savedHalvings.write(later, Math.min(to, MOST_HALVINGS)));
        this.pointsInFlight = new Set(points.map(({ id }) => id));
        try {
          await this.sifter.push(entries, points, since);
        } catch (error) {
          if (tooBig(error)) await resize(halvings + 2);
          throw error;
        } finally {
          this.pointsInFlight = null;
        }
        if (halvings) await resize(halvings - 1);
      };
    });
  }

  file(): Promise<Sending | null> {
    const { store, clock } = this.account;
    return store.write(async (tx) => {
      const entry = nextFile(await queuedEntries(tx), clock.now());
      if (!entry) return null;
      await freeze(tx, [entry]);
      return async () => {
        this.pointsInFlight = new Set();
        try {
          await this.exchange.uploadFile(entry);
        } catch (error) {
          // Counted, so that one bad file cannot keep the others waiting.
          await store.write((later) => updateEntries(later, [entry], { tries: entry.tries + 1 }));
          throw error;
        } finally {
          this.pointsInFlight = null;
        }
      };
    });
  }
}
