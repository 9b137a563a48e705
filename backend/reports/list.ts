import { sql } from 'kysely';
import { z } from 'zod';
import {
  idField,
  REPORT_STATUSES,
  REPORT_TYPES,
  timestampField,
  type Property,
  type Report,
  type User,
} from '@patrol/core';
import type { Db } from '../db/tables';
import { Reader } from '../records/reader';
import { parseBody, recordsOf, type RecordQuery } from '../records/rows';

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

/** Asks property by property, since one query for them all would read every report of a big client. */
async function acrossProperties(
  query: RecordQuery,
  properties: Property[],
  from: string,
  count: number,
): Promise<Report[]> {
  let newest: Report[] = [];
  for (const { id } of properties) {
    const oldest = newest[count - 1]?.occurredAt ?? from;
    const here = await reportsFrom(query.where('property_id', '=', id).where('at', '>=', oldest));
    newest = [...newest, ...here]
      .sort((a, b) => (a.occurredAt + a.id < b.occurredAt + b.id ? 1 : -1))
      .slice(0, count);
  }
  return newest;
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
    .limit(limit + 1);

  const found = clientId
    ? await acrossProperties(
        query,
        await new Reader(db).children('property', clientId),
        from,
        limit + 1,
      )
    : await reportsFrom(query.where('at', '>=', from));
  const last = found[limit - 1];
  return {
    reports: found.slice(0, limit),
    next: last && found.length > limit ? `${last.occurredAt}_${last.id}` : null,
  };
}
