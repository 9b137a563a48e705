import { sql } from 'kysely';
import { z } from 'zod';
import {
  dateField,
  DAY,
  idField,
  recordReply,
  timestampField,
  toInstant,
  workOf,
  type RecordOf,
  type User,
} from '@patrol/core';
import { viewOf } from '../../access/views';
import type { Deps } from '../../deps';
import type { Api } from '../../http/api';
import { Reader } from '../../records/reader';
import { parseBody, recordsOf } from '../../records/rows';
import { readCompany } from '../company';
import { nightBounds } from '../company/zones';

const bound = z.union([dateField, timestampField], 'Give a night such as 2027-03-27, or a time.');

const visitFilter = z.object({
  from: bound.optional(),
  to: bound.optional(),
  propertyId: idField.optional(),
  clientId: idField.optional(),
  officerId: idField.optional(),
  status: z.enum(['assigned', 'in_progress', 'completed', 'missed', 'withdrawn']).optional(),
  cursor: z
    .string()
    .regex(/^[\dTZ:.-]{24}_[\da-f-]{36}$/, 'Give the `next` of the page before.')
    .optional(),
  limit: z.coerce.number().int().min(1).max(500, 'Ask for at most 500 visits a page.').default(50),
});

/** A page of visits, the latest to close first. A period takes in those whose window opens in it. */
export async function listVisits<K extends 'assignment' | 'uncovered'>(
  reader: Reader,
  user: User,
  kind: K,
  filter: z.output<typeof visitFilter>,
): Promise<{ visits: RecordOf[K][]; next: string | null }> {
  const { propertyId, clientId, officerId, status, cursor, limit } = filter;
  const { dayEndsAt, timeZone } = await readCompany(reader);
  const edge = (text: string | undefined, side: 'start' | 'end'): string | undefined =>
    text?.length === 10
      ? toInstant(nightBounds([text, text], dayEndsAt, timeZone)[side] - (side === 'end' ? 1 : 0))
      : text;
  const [from = '', to] = [edge(filter.from, 'start'), edge(filter.to, 'end')];
  let query = recordsOf(reader.db, kind).where('at', '>', from);
  if (user.role !== 'supervisor') query = query.where('owner_id', '=', user.id);
  if (officerId) query = query.where('owner_id', '=', officerId);
  if (propertyId) query = query.where('property_id', '=', propertyId);
  if (clientId) {
    const properties = recordsOf(reader.db, 'property').where('parent_id', '=', clientId);
    query = query.where('property_id', 'in', properties.clearSelect().select('id'));
  }
  if (to) {
    // Only a window that a supervisor set by hand can close more than two days after it opened.
    const byHand = sql<boolean>`(body not like '%"scheduleId":"%' or body like '%"alone":%')`;
    const latest = to < '2200' ? toInstant(Date.parse(to) + 2 * DAY) : to;
    query = query.where((is) => is('at', '<=', latest).or(byHand));
  }
  query = query.where('status', status ? '=' : '<>', sql.lit(status ?? 'withdrawn'));
  query = query
    .orderBy('at', 'desc')
    .orderBy('id', 'desc')
    .limit(sql.lit(limit + 1));

  // Only the close of a window is a column, so its opening is sifted here.
  const found: RecordOf[K][] = [];
  let [at, id = ''] = cursor?.split('_') ?? [];
  while (found.length <= limit) {
    const [until, before] = [at, id];
    const rest = until
      ? query.where('at', '<=', until).where((is) => is('at', '<', until).or('id', '<', before))
      : query;
    const page = (await rest.execute()).map(({ body }) => parseBody<K>(body ?? ''));
    for (const visit of page) {
      const shown = viewOf({ user, holds: () => false }, kind, visit);
      if (!shown || visit.dueFrom < from || (to && visit.dueFrom > to)) continue;
      found.push({ scheduleId: null, ...shown, work: workOf(shown) });
    }
    if (page.length <= limit) break;
    [at, id = ''] = [page.at(-1)?.dueTo, page.at(-1)?.id];
  }
  const last = found.length > limit ? found[limit - 1] : undefined;
  return { visits: found.slice(0, limit), next: last ? `${last.dueTo}_${last.id}` : null };
}

export function registerVisitLists(api: Api, { db }: Deps): void {
  const next = z.string().nullable();
  api.get(
    '/assignments',
    {
      config: { reply: z.object({ assignments: z.array(recordReply), next }) },
      schema: { summary: 'Visits that have an officer, latest first', querystring: visitFilter },
    },
    async ({ user, query }) => {
      const { visits, next } = await listVisits(new Reader(db), user, 'assignment', query);
      return { assignments: visits, next };
    },
  );
  api.get(
    '/uncovered',
    {
      config: { access: 'supervisor', reply: z.object({ visits: z.array(recordReply), next }) },
      schema: {
        summary: 'Visits that have no officer, latest first',
        querystring: visitFilter.omit({ officerId: true, status: true }),
      },
    },
    ({ user, query }) => listVisits(new Reader(db), user, 'uncovered', query),
  );
}
