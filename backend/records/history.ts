import type { Kind } from '@patrol/core';
import type { Db, HistoryRow } from '../db/tables';

/** Oldest first. */
export const historyOf = (db: Db, kind: Kind, id: string): Promise<HistoryRow[]> =>
  db
    .selectFrom('history')
    .selectAll()
    .where('kind', '=', kind)
    .where('id', '=', id)
    .orderBy('stamp')
    .execute();
