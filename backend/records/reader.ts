import { KINDS, keysOf, kindRow, Refusal, type Kind, type RecordOf } from '@patrol/core';
import type { Db } from '../db/tables';
import {
  isLarge,
  parseBody,
  recordsOf,
  rowsById,
  sparingById,
  type Entry,
  type RecordQuery,
  type StoredRow,
} from './rows';

/** Null is an id that the database is known not to have. */
type Cache = { [K in Kind]: Map<string, Entry<K> | null> };

export const unknownParent = (kind: Kind): Refusal =>
  new Refusal(
    'unknown_parent',
    `The server does not have that ${kindRow(kind).noun} yet. Try again.`,
  );

/** Reads records for one request, and asks the database for each only once. */
export class Reader {
  protected readonly cache = Object.fromEntries(KINDS.map((kind) => [kind, new Map()])) as Cache;
  private readonly asked = new Set<string>();

  constructor(readonly db: Db) {}

  async preload(kind: Kind, ids: Iterable<string>): Promise<void> {
    const cached = this.cache[kind];
    const missing = [...new Set(ids)].filter((id) => !cached.has(id));
    this.remember(kind, await rowsById(this.db, kind, missing));
    for (const id of missing) if (!cached.has(id)) cached.set(id, null);
  }

  /** For records that may be needed. A large one is read when it is. */
  async preloadSmall(kind: Kind, ids: string[]): Promise<void> {
    if (ids.length < 2) return;
    const rows = await sparingById(this.db, kind, ids);
    this.remember(
      kind,
      rows.filter((row) => !isLarge(row)),
    );
    const found = new Set(rows.map(({ id }) => id));
    const absent = ids.filter((id) => !found.has(id));
    for (const id of absent) if (!this.cache[kind].has(id)) this.cache[kind].set(id, null);
  }

  async entry<K extends Kind>(kind: K, id: string): Promise<Entry<K> | null> {
    if (!this.cache[kind].has(id)) await this.preload(kind, [id]);
    return this.cache[kind].get(id) ?? null;
  }

  async get<K extends Kind>(kind: K, id: string): Promise<RecordOf[K] | null> {
    return (await this.entry(kind, id))?.record ?? null;
  }

  /** The records among these ids that exist, in the order given. */
  async getAll<K extends Kind>(kind: K, ids: string[]): Promise<RecordOf[K][]> {
    await this.preload(kind, ids);
    return [...new Set(ids)].flatMap((id) => this.cache[kind].get(id)?.record ?? []);
  }

  /** A record that another belongs to. It may still be on its way from some phone. */
  async parent<K extends Kind>(kind: K, id: string): Promise<RecordOf[K]> {
    const record = await this.get(kind, id);
    if (!record) throw unknownParent(kind);
    return record;
  }

  /** The record that a route names. */
  async found<K extends Kind>(kind: K, id: string): Promise<RecordOf[K]> {
    const record = await this.get(kind, id);
    if (!record) throw new Refusal('not_found', `There is no such ${kindRow(kind).noun}.`);
    return record;
  }

  /** The records read or written so far that pass a test. */
  known<K extends Kind>(kind: K, test: (record: RecordOf[K]) => boolean): RecordOf[K][] {
    const records: RecordOf[K][] = [];
    for (const entry of this.cache[kind].values()) {
      if (entry?.record && test(entry.record)) records.push(entry.record);
    }
    return records;
  }

  /** Makes a query's records known. Queries of the same name run once. */
  async load(kind: Kind, name: string, narrow: (all: RecordQuery) => RecordQuery): Promise<void> {
    const key = `${kind} ${name}`;
    if (this.asked.has(key)) return;
    this.remember(kind, await narrow(recordsOf(this.db, kind)).execute());
    this.asked.add(key);
  }

  /** For a kind of which there are few. */
  async all<K extends Kind>(kind: K): Promise<RecordOf[K][]> {
    await this.load(kind, 'all', (all) => all);
    return this.known(kind, () => true);
  }

  async children<K extends Kind>(kind: K, parentId: string): Promise<RecordOf[K][]> {
    await this.load(kind, `of ${parentId}`, (all) => all.where('parent_id', '=', parentId));
    const { keys } = kindRow(kind);
    return this.known(kind, (record) => keys(record).parentId === parentId);
  }

  /** Retired ones too. */
  async atProperty<K extends Kind>(kind: K, propertyId: string): Promise<RecordOf[K][]> {
    await this.load(kind, `at ${propertyId}`, (all) => all.where('property_id', '=', propertyId));
    return this.known(kind, (record) => keysOf(kind, record).propertyId === propertyId);
  }

  private remember<K extends Kind>(kind: K, rows: StoredRow[]): void {
    const cached: Map<string, Entry<K> | null> = this.cache[kind];
    for (const { id, stamp, owner_id: ownerId, body, seal } of rows) {
      if (!cached.has(id))
        cached.set(id, {
          record: body ? parseBody<K>(body) : null,
          ownerId,
          stamp,
          seal: seal ?? undefined,
        });
    }
  }
}
