import { sql } from 'kysely';
import { z } from 'zod';
import {
  idField,
  REPORT_STATUSES,
  REPORT_TYPES,
  timestampField,
  type Report,
  type User,
} from '@patrol/core';
import { prepared } from '../../db/prepared';
import type { Db, RecordRow } from '../../db/tables';
import { Reader } from '../../records/reader';
import { parseBody, recordsOf, type RecordQuery } from '../../records/rows';

export const reportFilter = z.object({
  status: z.enum(REPORT_STATUSES).optional(),
  type: z.enum(REPORT_TYPES).optional(),
  propertyId: idField.optional(),
  clientId: idField.optional(),
  authorId: idField.optional(),
  from: timestampField.optional(),
  to: timestampField.optional(),
  cursor: z
    .string()
    .regex(/^[\dTZ:.-]{24}_[\da-f-]{36}$/, 'Give the `next` of the page before.')
    .optional(),
  limit: z.coerce.number().int().min(1).max(500, 'Ask for at most 500 reports a page.').default(50),
});

const reportsFrom = async (query: RecordQuery): Promise<Report[]> =>
  (await query.execute()).flatMap(({ body }) => (body ? parseBody<'report'>(body) : []));

type Place = Pick<RecordRow, 'id' | 'at'>;

const newestFirst = (a: Place, b: Place): number => (`${a.at}${a.id}` < `${b.at}${b.id}` ? 1 : -1);

/**
 * Asks property by property, since one query for them all may read every report that there is. It
 * reads places in the list alone, as most are pushed off the page by a later property's.
 */
async function newestOfClient(
  reader: Reader,
  query: RecordQuery,
  { clientId, from, count }: { clientId: string; from: string; count: number },
): Promise<Report[]> {
  const placesAt = prepared((_db, propertyId: string, oldest: string) =>
    query
      .clearSelect()
      .select(['id', 'at'])
      .where('property_id', '=', propertyId)
      .where('at', '>=', oldest),
  );
  let newest: Place[] = [];
  for (const { id } of await reader.children('property', clientId)) {
    const here = await placesAt(reader.db, id, newest[count - 1]?.at ?? from);
    if (here.length) newest = [...newest, ...here].sort(newestFirst).slice(0, count);
  }
  return reader.getAll(
    'report',
    newest.map(({ id }) => id),
  );
}

/** A page of reports, newest first. An officer gets only their own. */
export async function listReports(
  db: Db,
  user: User,
  filter: z.output<typeof reportFilter>,
): Promise<{ reports: Report[]; next: string | null }> {
  const { status, type, propertyId, clientId, authorId, to, cursor, limit } = filter;
  // Deleted reports have no time, so this bound also leaves them out.
  const from = filter.from ?? '';
  let query = recordsOf(db, 'report');
  if (user.role !== 'supervisor') query = query.where('owner_id', '=', user.id);
  if (authorId) query = query.where('owner_id', '=', authorId);
  if (status) query = query.where('status', '=', sql.lit(status));
  if (type) query = query.where('type', '=', sql.lit(type));
  if (propertyId) query = query.where('property_id', '=', propertyId);
  if (to) query = query.where('at', '<=', to);
  if (cursor) {
    const [at = '', id = ''] = cursor.split('_');
    query = query.where('at', '<=', at).where((is) => is('at', '<', at).or('id', '<', id));
  }

  query = query
    .orderBy('at', 'desc')
    .orderBy('id', 'desc')
    .limit(sql.lit(limit + 1));

  // One author's reports are few enough to sift in one query.
  const oneAuthor = authorId !== undefined || user.role !== 'supervisor';
  if (clientId && oneAuthor) {
    const properties = recordsOf(db, 'property').where('parent_id', '=', clientId);
    query = query.where('property_id', 'in', properties.clearSelect().select('id'));
  }
  const found =
    clientId && !oneAuthor
      ? await newestOfClient(new Reader(db), query, { clientId, from, count: limit + 1 })
      : await reportsFrom(query.where('at', '>=', from));
  const last = found[limit - 1];
  return {
    reports: found.slice(0, limit),
    next: last && found.length > limit ? `${last.occurredAt}_${last.id}` : null,
  };
}
