import { sql, type SelectQueryBuilder } from 'kysely';
import { keysOf, kindRow, KINDS, type Kind, type RecordOf } from '@patrol/core';
import { inChunks } from '../db/chunks';
import { prepared } from '../db/prepared';
import type { Db, HistoryRow, RecordRow, Tables } from '../db/tables';

export const NOBODY = '';

/** A null record with an owner and a stamp is a deleted one. */
export interface Entry<K extends Kind = Kind> {
  record: RecordOf[K] | null;
  ownerId: string;
  /** Its place in the feed. A record that was brought back keeps an earlier `updatedAt`. */
  stamp: number;
  /** Of a deletion. */
  seal?: string;
}

export type Timers = { [K in Kind]: { dueAt?(entry: Entry<K>): number | null } };

/** The feed finds what officers share under no owner, whoever made it. */
export function feedOwner<K extends Kind>(kind: K, record: RecordOf[K]): string {
  const shared = (kindRow(kind).seenBy.officer?.records ?? 'own') !== 'own';
  return (shared ? null : keysOf(kind, record).ownerId) ?? NOBODY;
}

const STORED_COLUMNS = ['kind', 'id', 'stamp', 'owner_id', 'body', 'seal'] as const;
export type StoredRow = Pick<RecordRow, (typeof STORED_COLUMNS)[number]>;
export type RecordQuery = SelectQueryBuilder<Tables, 'records', StoredRow>;

export const allRecords = (db: Db): RecordQuery => db.selectFrom('records').select(STORED_COLUMNS);

/** The kind is written into the SQL, or SQLite would plan again for each value to try its partial indexes. */
export const recordsOf = (db: Db, kind: Kind): RecordQuery =>
  allRecords(db).where('kind', '=', sql.lit(kind));

/** With the size of its body, if it comes from `sparing`. */
export type SizedRow = StoredRow & { bytes?: number | null };

const SMALL_BYTES = 16 * 1024;

export const isLarge = ({ bytes }: SizedRow): boolean => (bytes ?? 0) > SMALL_BYTES;

/** Leaves large bodies unread, so that a limit on rows is one on bytes. See `allowance.ts`. */
export const sparing = (query: RecordQuery): SelectQueryBuilder<Tables, 'records', SizedRow> =>
  query
    .clearSelect()
    .select(STORED_COLUMNS.filter((column) => column !== 'body'))
    .select([
      sql<string | null>`case when octet_length(body) <= ${sql.lit(SMALL_BYTES)} then body end`.as(
        'body',
      ),
      sql<number | null>`octet_length(body)`.as('bytes'),
    ]);

export const sparingById = (db: Db, kind: Kind, ids: string[]): Promise<SizedRow[]> =>
  inChunks(ids, (chunk) => sparing(recordsOf(db, kind).where('id', 'in', chunk)));

const ONE_RECORD = Object.fromEntries(
  KINDS.map((kind) => [
    kind,
    prepared((db, id: string) => recordsOf(db, kind).where('id', '=', id)),
  ]),
) as Record<Kind, (db: Db, id: string) => Promise<StoredRow[]>>;

export const rowsWhere = (
  db: Db,
  kind: Kind,
  column: 'id' | 'parent_id' | 'property_id',
  values: string[],
): Promise<StoredRow[]> =>
  inChunks(values, (chunk) => recordsOf(db, kind).where(column, 'in', chunk));

export const rowsById = (db: Db, kind: Kind, ids: string[]): Promise<StoredRow[]> =>
  ids[0] && ids.length === 1 ? ONE_RECORD[kind](db, ids[0]) : rowsWhere(db, kind, 'id', ids);

/** Oldest first. */
export const historyOf = (db: Db, kind: Kind, id: string): Promise<HistoryRow[]> =>
  db
    .selectFrom('history')
    .selectAll()
    .where('kind', '=', kind)
    .where('id', '=', id)
    .orderBy('stamp')
    .execute();

export const parseBody = <K extends Kind>(body: string): RecordOf[K] =>
  JSON.parse(body) as RecordOf[K];

/** The row of a record, or the tombstone of a deleted one. */
export function toRow<K extends Kind>(
  timers: Timers,
  kind: K,
  id: string,
  entry: Entry<K>,
): RecordRow {
  const { record, stamp, ownerId } = entry;
  const keys = record && keysOf(kind, record);
  return {
    kind,
    id,
    stamp,
    owner_id: ownerId,
    property_id: keys?.propertyId ?? null,
    parent_id: keys?.parentId ?? null,
    at: keys?.at ?? null,
    status: keys?.status ?? null,
    type: keys?.type ?? null,
    open_until: keys?.openUntil ?? null,
    review_at: timers[kind].dueAt?.(entry) ?? null,
    body: record && JSON.stringify(record),
    seal: entry.seal ?? null,
  };
}
