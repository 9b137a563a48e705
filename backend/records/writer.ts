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
import { descentFrom, epochTag, sealOf, storedVersion, type Version } from './seal';

/** One write to one record. */
export interface Write<K extends Kind = Kind> {
  kind: K;
  id: string;
  before: Entry<K> | null;
  after: Entry<K>;
  /** A device brought it back after a restore, so it was decided before now. */
  cameBack?: true;
}

export const ownersIn = ({ before, after }: Write): (string | undefined)[] => [
  before?.ownerId,
  after.ownerId,
];

export type Counters = Pick<Tables['meta'], 'epoch' | 'stamp' | 'report_number' | 'seal_key'>;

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
  'seal',
);

const saveRecords = inserter('records', (taken) =>
  taken.columns(['kind', 'id']).doUpdateSet(RECORD_UPDATE),
);
const saveHistory = inserter('history', (taken) => taken.doNothing());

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
  ) {
    super(db);
    this.instant = toInstant(now);
  }

  get isIdle(): boolean {
    return !this.writes.length && !this.history.length && !this.alsoWake.size;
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
    const issued = { updatedAt: '', seal: '' };
    const next = withPast(kind, current, record, { until: this.instant });
    return !isDeepStrictEqual({ ...current, ...issued }, { ...next, ...issued });
  }

  /** The version that was read or written here, if there is one. */
  versionOf<K extends Kind>(kind: K, id: string): Version<K> | null {
    const entry = this.cache[kind].get(id);
    return entry ? storedVersion(this.counters.seal_key, kind, id, entry) : null;
  }

  /**
   * Stores a new record, or one that was read here, and stamps it unless nothing changed. After a
   * restore an `edited` version wins over earlier edits, and a `secret` comes back with its record.
   */
  put<K extends Kind>(
    kind: K,
    record: RecordOf[K],
    { edited, secret }: { edited?: boolean; secret?: string } = {},
  ): RecordOf[K] {
    const current = this.cache[kind].get(record.id)?.record;
    if (current && !secret && !this.alters(kind, record)) return current;
    const version = this.nextVersion(kind, record.id, feedOwner(kind, record));
    if (edited) version.descent.editedAt = version.issuedAt;
    if (secret) version.secret = { value: secret, setAt: version.issuedAt };
    const edit = { until: this.instant, version: toInstant(version.issuedAt) };
    const next = current ? withPast(kind, current, record, edit) : record;
    const most = LIMITS.editsPerRecord;
    if (next.formerly !== current?.formerly && (next.formerly?.length ?? 0) > most) {
      throw new Refusal('invalid', `This has been edited ${most} times, the limit.`);
    }
    return this.issue(kind, next, version);
  }

  remove<K extends Kind>(kind: K, record: RecordOf[K]): void {
    this.bury(kind, record.id, this.nextVersion(kind, record.id, feedOwner(kind, record)));
  }

  /** Stores a version from before a restore as it was issued. Only its place in the feed is new. */
  reinstate<K extends Kind>(kind: K, id: string, returned: Version<K>): void {
    const { record, ownerId, issuedAt } = returned;
    if (!record) return this.bury(kind, id, this.nextVersion(kind, id, ownerId, returned));
    this.counters.stamp = Math.max(this.counters.stamp, issuedAt);
    this.write(kind, id, { record, ownerId: feedOwner(kind, record), stamp: this.nextStamp() });
    this.markAsReturned();
  }

  /** Stores what comes of the present version and one from before a restore. */
  join<K extends Kind>(kind: K, record: RecordOf[K], returned: Version<K>): void {
    this.issue(kind, record, this.nextVersion(kind, record.id, feedOwner(kind, record), returned));
    this.markAsReturned();
  }

  /** Keeps this version for good. */
  archive<K extends Kind>(kind: K, record: RecordOf[K], byName: string, at?: Instant | null): void {
    const { id, updatedAt } = record;
    const body = JSON.stringify({ ...record, seal: undefined });
    const version = { kind, id, stamp: Date.parse(updatedAt), body };
    this.history.push({ ...version, at: at ?? this.instant, by_name: byName });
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

  private nextVersion<K extends Kind>(
    kind: K,
    id: string,
    ownerId: string,
    returned?: Version<K>,
  ): Version<K> {
    const sources = [this.versionOf(kind, id) ?? [], returned ?? []].flat();
    const secrets = sources.flatMap(({ secret }) => secret ?? []).sort((a, b) => b.setAt - a.setAt);
    this.counters.stamp = Math.max(this.counters.stamp, returned?.issuedAt ?? 0);
    const descent = descentFrom(epochTag(this.counters.epoch), sources);
    return { record: null, ownerId, issuedAt: this.nextStamp(), descent, secret: secrets[0] };
  }

  private issue<K extends Kind>(kind: K, content: RecordOf[K], version: Version<K>): RecordOf[K] {
    const { ownerId, issuedAt: stamp } = version;
    const record = { ...content, updatedAt: toInstant(stamp) };
    record.seal = sealOf(this.counters.seal_key, kind, record.id, { ...version, record });
    this.write(kind, record.id, { record, ownerId, stamp });
    return record;
  }

  private bury<K extends Kind>(kind: K, id: string, version: Version<K>): void {
    const seal = sealOf(this.counters.seal_key, kind, id, version);
    this.write(kind, id, { record: null, ownerId: version.ownerId, stamp: version.issuedAt, seal });
  }

  private markAsReturned(): void {
    const write = this.writes.at(-1);
    if (write) write.cameBack = true;
  }

  private cached(kind: Kind): Map<string, Entry | null> {
    return this.cache[kind];
  }

  private write<K extends Kind>(kind: K, id: string, after: Entry<K>): void {
    this.writes.push({ kind, id, before: this.cached(kind).get(id) ?? null, after });
    this.cached(kind).set(id, after);
  }
}
