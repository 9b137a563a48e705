import { sql } from 'kysely';
import { z } from 'zod';
import {
  clientIdOf,
  idField,
  periodEndField,
  REPORT_STATUSES,
  REPORT_TYPES,
  timestampField,
  type Property,
  type Report,
  type User,
} from '@patrol/core';
import { prepared } from '../../db/prepared';
import type { Db, RecordRow } from '../../db/tables';
import { pageOf, withBodies } from '../../records/allowance';
import {
  parseBody,
  recordsOf,
  sparing,
  sparingById,
  type RecordQuery,
  type SizedRow,
} from '../../records/rows';

export const reportFilter = z.object({
  status: z.enum(REPORT_STATUSES).optional(),
  type: z.enum(REPORT_TYPES).optional(),
  propertyId: idField.optional(),
  clientId: idField.optional(),
  authorId: idField.optional(),
  from: timestampField.optional(),
  to: periodEndField.optional(),
  cursor: z
    .string()
    .regex(/^[\dTZ:.-]{24}_[\da-f-]{36}$/, 'Give the `next` of the page before.')
    .optional(),
  limit: z.coerce.number().int().min(1).max(500, 'Ask for at most 500 reports a page.').default(50),
});

const cursorAfter = ({ occurredAt, id }: Report): string => `${occurredAt}_${id}`;

interface Found {
  reports: Report[];
  /** Where to go on, if the reply was full of bytes before it was full of reports. */
  next: string | null;
}

async function reportsFrom(db: Db, rows: SizedRow[]): Promise<Found> {
  const page = await withBodies(db, pageOf(rows));
  const reports = page.flatMap(({ body }) => (body ? parseBody<'report'>(body) : []));
  const last = page.length < rows.length && reports.at(-1);
  return { reports, next: last ? cursorAfter(last) : null };
}

type Place = Pick<RecordRow, 'id' | 'at'>;

const newestFirst = (a: Place, b: Place): number => (`${a.at}${a.id}` < `${b.at}${b.id}` ? 1 : -1);

/**
 * Asks property by property, since one query for them all may read every report that there is. It
 * reads places in the list alone, as most are pushed off the page by a later property's.
 */
async function newestAt(
  db: Db,
  query: RecordQuery,
  { sites, from, count }: { sites: string[]; from: string; count: number },
): Promise<SizedRow[]> {
  const placesAt = prepared((_db, propertyId: string, oldest: string) =>
    query
      .clearSelect()
      .select(['id', 'at'])
      .where('property_id', '=', propertyId)
      .where('at', '>=', oldest),
  );
  let newest: Place[] = [];
  for (const id of sites) {
    const here = await placesAt(db, id, newest[count - 1]?.at ?? from);
    if (here.length) newest = [...newest, ...here].sort(newestFirst).slice(0, count);
  }
  const ids = newest.map(({ id }) => id);
  return (await sparingById(db, 'report', ids)).sort(
    (a, b) => ids.indexOf(a.id) - ids.indexOf(b.id),
  );
}

/** The properties that a client has or has had: both name it in their body. */
async function propertiesOf(db: Db, clientId: string): Promise<Map<string, Property>> {
  const rows = await recordsOf(db, 'property').where('body', 'like', `%${clientId}%`).execute();
  return new Map(rows.flatMap(({ id, body }) => (body ? [[id, parseBody<'property'>(body)]] : [])));
}

type Filter = z.output<typeof reportFilter>;

/** One more than a page, newest first, at any property or at these. */
async function newestReports(db: Db, user: User, filter: Filter, sites?: string[]): Promise<Found> {
  const { status, type, propertyId, authorId, to, cursor, limit } = filter;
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
  if (sites && !oneAuthor)
    return reportsFrom(db, await newestAt(db, query, { sites, from, count: limit + 1 }));
  if (sites) query = query.where('property_id', 'in', sites);
  return reportsFrom(db, await sparing(query.where('at', '>=', from)).execute());
}

/** Leaves out what was done at the client's properties while they were another's. */
async function newestOfClient(
  db: Db,
  user: User,
  filter: Filter,
  clientId: string,
): Promise<Found> {
  const properties = await propertiesOf(db, clientId);
  const found: Report[] = [];
  let { cursor } = filter;
  while (properties.size && found.length <= filter.limit) {
    const batch = await newestReports(db, user, { ...filter, cursor }, [...properties.keys()]);
    for (const report of batch.reports) {
      const property = properties.get(report.propertyId);
      if (property && clientIdOf(report, property) === clientId) found.push(report);
      cursor = cursorAfter(report);
    }
    if (batch.next) return { reports: found, next: batch.next };
    if (batch.reports.length <= filter.limit) break;
  }
  return { reports: found, next: null };
}

/** A page of reports, newest first. An officer gets only their own. */
export async function listReports(db: Db, user: User, filter: Filter): Promise<Found> {
  const { clientId, limit } = filter;
  const { reports: found, next } = await (clientId
    ? newestOfClient(db, user, filter, clientId)
    : newestReports(db, user, filter));
  const last = found[limit - 1];
  return {
    reports: found.slice(0, limit),
    next: last && found.length > limit ? cursorAfter(last) : next,
  };
}
