import { isDeepStrictEqual } from 'node:util';
import {
  LIMITS,
  Refusal,
  isInFuture,
  toInstant,
  withPast,
  type Instant,
  type Kind,
  type RecordOf,
} from '@patrol/core';
import type { Db, HistoryRow, RecordRow, Tables } from '../db/tables';
import { fromNewRow, inserter } from '../db/prepared';
import { Reader } from './reader';
import { feedOwner, historyOf, parseBody, toRow, type Entry, type Timers } from './rows';

/** One write to one record. */
export interface Write<K extends Kind = Kind> {
  kind: K;
  id: string;
  before: Entry<K> | null;
  after: Entry<K>;
}

export const ownersIn = ({ before, after }: Write): (string | undefined)[] => [
  before?.ownerId,
  after.ownerId,
];

export type Counters = Pick<Tables['meta'], 'epoch' | 'stamp' | 'report_number'>;

const RECORD_UPDATE = fromNewRow(
  'stamp',
  'owner_id',
  'property_id',
  'parent_id',
  'at',
  'status',
  'type',
  'open_until',
  'review_at',
  'body',
);

const saveRecords = inserter('records', (taken) =>
  taken.columns(['kind', 'id']).doUpdateSet(RECORD_UPDATE),
);
const saveHistory = inserter('history');

const isActive = (row: RecordRow): number => +(row.status === 'active');

/**
 * The records as one transaction sees them, under the write lock. Writes gather here and reach the
 * database together. Nothing outlives the transaction, so a failed commit leaves nothing stale.
 */
export class Writer extends Reader {
  readonly writes: Write[] = [];
  /** Users whose held pulls must wake though none of their records changed. */
  readonly alsoWake = new Set<string>();
  readonly instant: Instant;
  private readonly history: HistoryRow[] = [];

  constructor(
    db: Db,
    readonly now: number,
    readonly counters: Counters,
    /** The company's, for documents. */
    readonly timeZone: string,
  ) {
    super(db);
    this.instant = toInstant(now);
  }

  /** Unique and rising, whatever the clock does. */
  nextStamp(): number {
    return (this.counters.stamp = Math.max(this.counters.stamp + 1, this.now));
  }

  /** A `createdAt` that orders records as they were made, also within one millisecond. */
  creationTime(): Instant {
    const next = Math.max(this.counters.stamp + 1, this.now);
    // Stamps stay ahead for as long as a wrong clock once was.
    return toInstant(isInFuture(next, this.now) ? this.now : next);
  }

  /** Whether the record differs from the version that was read. */
  alters<K extends Kind>(kind: K, record: RecordOf[K]): boolean {
    const current = this.cache[kind].get(record.id)?.record;
    if (!current) return true;
    const next = withPast(kind, current, record, { until: this.instant });
    return !isDeepStrictEqual(current, { ...next, updatedAt: current.updatedAt });
  }

  /** Stores a new record, or one that was read here, and stamps it unless nothing changed. */
  put<K extends Kind>(kind: K, record: RecordOf[K]): RecordOf[K] {
    const current = this.cache[kind].get(record.id)?.record;
    if (current && !this.alters(kind, record)) return current;
    const stamp = this.nextStamp();
    const edit = { until: this.instant, version: toInstant(stamp) };
    const next = current ? withPast(kind, current, record, edit) : record;
    if (
      next.formerly !== current?.formerly &&
      (next.formerly?.length ?? 0) > LIMITS.editsPerRecord
    ) {
      throw new Refusal(
        'invalid',
        `This has been edited ${LIMITS.editsPerRecord} times, the limit.`,
      );
    }
    const stamped = { ...next, updatedAt: edit.version };
    const ownerId = feedOwner(kind, record);
    this.write(kind, record.id, { record: stamped, ownerId, stamp });
    return stamped;
  }

  remove<K extends Kind>(kind: K, record: RecordOf[K]): void {
    const ownerId = feedOwner(kind, record);
    this.write(kind, record.id, { record: null, ownerId, stamp: this.nextStamp() });
  }

  /** Keeps this version for good. */
  archive<K extends Kind>(kind: K, record: RecordOf[K], byName: string): void {
    const { id, updatedAt } = record;
    const version = { kind, id, stamp: Date.parse(updatedAt), body: JSON.stringify(record) };
    this.history.push({ ...version, at: this.instant, by_name: byName });
  }

  async archived<K extends Kind>(kind: K, id: string): Promise<RecordOf[K][]> {
    const unsaved = this.history.filter((row) => row.kind === kind && row.id === id);
    const rows = [...(await historyOf(this.db, kind, id)), ...unsaved];
    return rows.map(({ body }) => parseBody<K>(body));
  }

  /** Runs one change. If it throws, whatever it wrote here is taken back. */
  async attempt<Result>(change: () => Promise<Result>): Promise<Result> {
    const [writes, history] = [this.writes.length, this.history.length];
    const counters = { ...this.counters };
    try {
      return await change();
    } catch (error) {
      for (const { kind, id, before } of this.writes.splice(writes).reverse()) {
        this.cached(kind).set(id, before);
      }
      this.history.length = history;
      Object.assign(this.counters, counters);
      throw error;
    }
  }

  async flush(timers: Timers): Promise<void> {
    const rows = this.writes
      .filter(({ kind, id, after }) => this.cache[kind].get(id) === after)
      .map(({ kind, id, after }) => toRow(timers, kind, id, after))
      // An index that allows one active record is checked row by row, so the old one ends first.
      .sort((a, b) => isActive(a) - isActive(b));
    await saveRecords(this.db, rows);
    await saveHistory(this.db, this.history);
  }

  private cached(kind: Kind): Map<string, Entry | null> {
    return this.cache[kind];
  }

  private write<K extends Kind>(kind: K, id: string, after: Entry<K>): void {
    this.writes.push({ kind, id, before: this.cached(kind).get(id) ?? null, after });
    this.cached(kind).set(id, after);
  }
}
