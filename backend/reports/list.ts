import { sql } from 'kysely';
import { z } from 'zod';
import {
  idField,
  instantField,
  REPORT_STATUSES,
  REPORT_TYPES,
  type Report,
  type User,
} from '@patrol/core';
import type { Db } from '../db/tables';
import { parseBody, recordsOf } from '../records/rows';

export const reportFilter = z.object({
  status: z.enum(REPORT_STATUSES).optional(),
  type: z.enum(REPORT_TYPES).optional(),
  propertyId: idField.optional(),
  clientId: idField.optional(),
  authorId: idField.optional(),
  from: instantField.optional(),
  to: instantField.optional(),
  cursor: z
    .string()
    .regex(/^[\dTZ:.-]{24}_[\da-f-]{36}$/, 'Give the `next` of the page before.')
    .optional(),
  limit: z.coerce.number().int().min(1).max(500, 'Ask for at most 500 reports a page.').default(50),
});

/** A page of reports, newest first. An officer gets only their own. */
export async function listReports(
  db: Db,
  user: User,
  filter: z.output<typeof reportFilter>,
): Promise<{ reports: Report[]; next: string | null }> {
  const { status, type, propertyId, clientId, authorId, from, to, cursor, limit } = filter;
  // Deleted reports have no time, so this bound also leaves them out.
  let query = recordsOf(db, 'report').where('at', '>=', from ?? '');
  if (user.role !== 'supervisor') query = query.where('owner_id', '=', user.id);
  if (authorId) query = query.where('owner_id', '=', authorId);
  if (status) query = query.where('status', '=', sql.lit(status));
  if (type) query = query.where('type', '=', sql.lit(type));
  if (propertyId) query = query.where('property_id', '=', propertyId);
  if (clientId) {
    const properties = recordsOf(db, 'property').where('parent_id', '=', clientId);
    query = query.where('property_id', 'in', properties.clearSelect().select('id'));
  }
  if (to) query = query.where('at', '<=', to);
  if (cursor) {
    const [at = '', id = ''] = cursor.split('_');
    query = query.where('at', '<=', at).where((is) => is('at', '<', at).or('id', '<', id));
  }

  const rows = await query
    .orderBy('at', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  const reports = rows
    .slice(0, limit)
    .flatMap(({ body }) => (body ? parseBody<'report'>(body) : []));
  const last = reports.at(-1);
  return { reports, next: last && rows.length > limit ? `${last.occurredAt}_${last.id}` : null };
}
