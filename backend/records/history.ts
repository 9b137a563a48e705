import type { Instant, Kind, RecordOf } from '@patrol/core';
import { inChunks } from '../db/chunks';
import type { Db, HistoryRow } from '../db/tables';
import { parseBody } from './rows';

/** Oldest first. */
export const historyOf = (db: Db, kind: Kind, id: string): Promise<HistoryRow[]> =>
  db
    .selectFrom('history')
    .selectAll()
    .where('kind', '=', kind)
    .where('id', '=', id)
    .orderBy('stamp')
    .execute();

/** The records as they were before the first edit that a supervisor made after a moment. */
export async function uneditedSince<K extends Kind>(
  db: Db,
  kind: K,
  records: RecordOf[K][],
  moment: Instant,
): Promise<RecordOf[K][]> {
  const rows = await inChunks(
    records.map(({ id }) => id),
    (ids) =>
      db
        .selectFrom('history')
        .select(['id', 'body'])
        .where('kind', '=', kind)
        .where('id', 'in', ids)
        .where('at', '>', moment)
        .orderBy('stamp', 'desc'),
  );
  const earliest = new Map(rows.map(({ id, body }) => [id, body]));
  return records.map((record) => {
    const body = earliest.get(record.id);
    return body ? parseBody<K>(body) : record;
  });
}
