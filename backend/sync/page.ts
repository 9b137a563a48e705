import type { AnyRecord, User } from '@patrol/core';
import { concerns, isShownWhole, viewerOf, viewOf } from '../access/views';
import type { Db } from '../db/tables';
import { parseBody, type StoredRow } from '../records/rows';

/**
 * Turns rows into the feed's entries as JSON text, each record once. A stored body is passed on
 * unparsed wherever the user sees it whole.
 */
export async function toEntries(
  db: Db,
  user: User,
  rows: StoredRow[],
  removals: 'with removals' | 'without removals',
): Promise<string[]> {
  const unique = [...new Map(rows.map((row) => [row.kind + row.id, row])).values()].filter((row) =>
    concerns(user, row),
  );
  const parsed = new Map<StoredRow, AnyRecord>();
  for (const row of unique) {
    if (row.body && !isShownWhole(user, row.kind)) parsed.set(row, parseBody(row.body));
  }
  const viewer = await viewerOf(
    db,
    user,
    [...parsed].map(([{ kind }, record]) => [kind, record]),
  );

  const entries: string[] = [];
  for (const row of unique) {
    const record = parsed.get(row);
    const view = record && viewOf(viewer, row.kind, record);
    const json = record ? view && JSON.stringify(view) : row.body;
    if (json || removals === 'with removals') {
      entries.push(`{"kind":"${row.kind}","id":"${row.id}","record":${json ?? null}}`);
    }
  }
  return entries;
}
