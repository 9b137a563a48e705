import { kindRow, Refusal, type Instant, type Kind, type RecordOf } from '@patrol/core';
import type { SqlValue } from '../ports';
import { LIMIT, LIST, type Tx } from './database';

export type SyncState = 'synced' | 'local' | 'conflict' | 'refused';

/** A record as this phone shows it: the server's copy with unsent work on top. */
export type Local<K extends Kind> = RecordOf[K] & { syncState: SyncState };

/** Filters on the keys that `keysOf` gives each kind. A list means any of them. */
export interface RecordFilter {
  id?: string | string[];
  ownerId?: string;
  propertyId?: string | string[];
  parentId?: string | string[];
  status?: string | string[];
  syncState?: SyncState | SyncState[];
  /** It has no index, so narrow by another key or a limit too. */
  type?: string;
  from?: Instant;
  to?: Instant;
  order?: 'oldest' | 'newest';
  limit?: number;
}

const COLUMNS = {
  id: 'id',
  ownerId: 'owner_id',
  propertyId: 'property_id',
  parentId: 'parent_id',
  status: 'status',
  syncState: 'sync_state',
} as const;

function matching(tx: Tx, kind: Kind, filter: RecordFilter): [string, ...SqlValue[]] {
  // The kind is spelled out so that SQLite can choose an index made for that kind.
  const terms = ['account = ?', `kind = '${kind}'`, 'body IS NOT NULL'];
  const params: SqlValue[] = [tx.account];
  const add = (term: string, value: SqlValue | undefined): void => {
    if (value === undefined) return;
    terms.push(term);
    params.push(value);
  };
  for (const [key, column] of Object.entries(COLUMNS)) {
    const value = filter[key as keyof typeof COLUMNS];
    if (Array.isArray(value)) add(`${column} IN ${LIST}`, JSON.stringify(value));
    else add(`${column} = ?`, value);
  }
  add(`body ->> '$.type' = ?`, filter.type);
  add('at >= ?', filter.from);
  add('at <= ?', filter.to);
  if (filter.order) terms.push('at IS NOT NULL');
  return [`FROM records WHERE ${terms.join(' AND ')}`, ...params];
}

export async function findRecords<K extends Kind>(
  tx: Tx,
  kind: K,
  filter: RecordFilter = {},
): Promise<Local<K>[]> {
  const [source, ...params] = matching(tx, kind, filter);
  const order = filter.order ? `ORDER BY at ${filter.order === 'newest' ? 'DESC' : 'ASC'}` : '';
  const rows = await tx.all<{ body: string; syncState: SyncState }>(
    `SELECT body, sync_state AS syncState ${source} ${order} ${LIMIT}`,
    ...params,
    filter.limit ?? -1,
  );
  return rows.map(({ body, syncState }) => Object.assign(JSON.parse(body), { syncState }));
}

export async function countRecords(tx: Tx, kind: Kind, filter: RecordFilter = {}): Promise<number> {
  const [source, ...params] = matching(tx, kind, filter);
  const [row] = await tx.all<{ total: number }>(`SELECT count(*) AS total ${source}`, ...params);
  return row?.total ?? 0;
}

export async function getRecord<K extends Kind>(
  tx: Tx,
  kind: K,
  id: string,
): Promise<Local<K> | null> {
  return (await findRecords(tx, kind, { id }))[0] ?? null;
}

export async function requireRecord<K extends Kind>(
  tx: Tx,
  kind: K,
  id: string,
): Promise<Local<K>> {
  const record = await getRecord(tx, kind, id);
  if (record) return record;
  throw new Refusal('not_found', `This ${kindRow(kind).noun} is no longer on this phone.`);
}

export const byId = <T extends { id: string }>(records: T[]): Record<string, T> =>
  Object.fromEntries(records.map((record) => [record.id, record]));
