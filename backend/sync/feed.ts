import { sql, type RawBuilder } from 'kysely';
import { keysOf, KINDS, type GrantScope, type User } from '@patrol/core';
import { isSharedWith, scopeOf, scopesOf, sightOf } from '../access/views';
import { prepared } from '../db/prepared';
import type { Db, GrantRow } from '../db/tables';
import { pageOf, withBodies } from '../records/allowance';
import {
  allRecords,
  NOBODY,
  parseBody,
  rowsWhere,
  rowsById,
  sparing,
  type RecordQuery,
  type SizedRow,
  type StoredRow,
} from '../records/rows';

/** A grant can bring a property's whole route, so few of them fill a page. */
const ROWS_PER_GRANT = 20;

export interface Stretch {
  after: number;
  /** The last stamp issued when the pull began. Whatever commits later waits for the next. */
  head: number;
  limit: number;
}

export interface FeedPart {
  rows: StoredRow[];
  /** Everything up to this stamp has been dealt with. */
  cursor: number;
}

type Bounds = [after: number, head: number, limit: number];

/** SQLite plans a query again at each run if its limit is a bare parameter. */
const atMost = (limit: number): RawBuilder<number> => sql`${limit} + 0`;

const within = (query: RecordQuery, ...[after, head, limit]: Bounds): ReturnType<typeof sparing> =>
  sparing(query)
    .where('stamp', '>', after)
    .where('stamp', '<=', head)
    .orderBy('stamp')
    .limit(atMost(limit));

const everything = prepared((db, ...bounds: Bounds) => within(allRecords(db), ...bounds));

const ownRecords = prepared((db, userId: string, ...bounds: Bounds) =>
  within(allRecords(db).where('owner_id', '=', userId), ...bounds),
);

const sharedRecords = prepared((db, userId: string, ...bounds: Bounds) =>
  within(allRecords(db).where('owner_id', '=', NOBODY).where(isSharedWith(userId)), ...bounds),
);

const changedGrants = prepared((db, userId: string, ...[after, head, limit]: Bounds) =>
  db
    .selectFrom('grants')
    .selectAll()
    .where('user_id', '=', userId)
    .where('stamp', '>', after)
    .where('stamp', '<=', head)
    .orderBy('stamp')
    .limit(atMost(limit)),
);

/** The stamp up to which a list that was cut off at `limit` is complete. */
const reach = (list: { stamp: number }[], limit: number): number =>
  list[limit - 1]?.stamp ?? Infinity;

async function cut(db: Db, rows: SizedRow[], upTo: number, limit: number): Promise<FeedPart> {
  const due = rows.filter(({ stamp }) => stamp <= upTo);
  const kept = pageOf(due.slice(0, limit));
  const full = kept.length < due.length || kept.length === limit;
  const cursor = (full ? kept.at(-1)?.stamp : null) ?? upTo;
  return { rows: await withBodies(db, kept), cursor };
}

/** The officer never saw a record that was made after they lost the grant for it. */
function madeAfterLoss({ kind, body }: StoredRow, lost: GrantRow[]): boolean {
  if (!body || !lost.length) return false;
  const record = parseBody(body);
  const grant = lost.find(({ property_id }) => property_id === keysOf(kind, record).propertyId);
  return !!grant && 'createdAt' in record && Date.parse(record.createdAt ?? '') >= grant.stamp;
}

/** The records that changed grants reveal or hide. */
async function regranted(db: Db, grants: GrantRow[]): Promise<StoredRow[]> {
  const subjects = (...scopes: (GrantScope | undefined)[]): string[] =>
    grants.filter(({ scope }) => scopes.includes(scope)).map((grant) => grant.subject_id);
  const parts: StoredRow[][] = [];
  for (const kind of grants.length ? KINDS : []) {
    const lost = grants.filter(({ scope, held }) => !held && scope === scopeOf('officer', kind));
    const rows = await rowsWhere(db, kind, 'property_id', subjects(...scopesOf('officer', kind)));
    parts.push(
      rows.filter((row) => !madeAfterLoss(row, lost)),
      await rowsById(db, kind, subjects(sightOf('officer', kind)?.alsoThrough)),
    );
  }
  return parts.flat();
}

async function officerFeed(db: Db, userId: string, stretch: Stretch): Promise<FeedPart> {
  const { after, head, limit } = stretch;
  const grantLimit = Math.ceil(limit / ROWS_PER_GRANT);
  const own = await ownRecords(db, userId, after, head, limit);
  const shared = await sharedRecords(db, userId, after, head, limit);
  const grants = await changedGrants(db, userId, after, head, grantLimit);

  const upTo = Math.min(head, reach(own, limit), reach(shared, limit), reach(grants, grantLimit));
  const merged = [...own, ...shared].sort((a, b) => a.stamp - b.stamp);
  const { rows, cursor } = await cut(db, merged, upTo, limit);
  const due = grants.filter(({ stamp }) => stamp <= cursor);
  return { rows: [...(await regranted(db, due)), ...rows], cursor };
}

/** The next stretch of what concerns a user, in stamp order. */
export async function readFeed(db: Db, user: User, stretch: Stretch): Promise<FeedPart> {
  const { after, head, limit } = stretch;
  if (after >= head) return { rows: [], cursor: head };
  if (user.role !== 'supervisor') return officerFeed(db, user.id, stretch);
  return cut(db, await everything(db, after, head, limit), head, limit);
}
