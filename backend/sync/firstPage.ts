import { sql } from 'kysely';
import { keysOf, kindRow, KINDS, kindsWhere, type Kind, type User } from '@patrol/core';
import { visibleTo } from '../access/views';
import type { Db } from '../db/tables';
import { Allowance } from '../records/allowance';
import {
  parseBody,
  recordsOf,
  rowsById,
  rowsWhere,
  sparingById,
  type RecordQuery,
  type StoredRow,
} from '../records/rows';

// Related rows are not narrowed to the user in SQL, which would tempt it to search by owner.
// `toEntries` leaves out those that the user may not see.

/** Of each status. A company that never reviews finds the rest through the kind's own list. */
const MOST_AWAITING = 1000;
const NEWEST_URGENT = 20;

function keysIn(rows: StoredRow[], key: 'parentId' | 'propertyId'): string[] {
  const keys = rows.flatMap(({ kind, body }) => (body && keysOf(kind, parseBody(body))[key]) ?? []);
  return [...new Set(keys)];
}

type Rows = Promise<StoredRow[]>;

async function ofEach(kinds: Kind[], read: (kind: Kind) => Rows): Rows {
  const parts: StoredRow[][] = [];
  for (const kind of kinds) parts.push(await read(kind));
  return parts.flat();
}

const parentsOf = (db: Db, allowance: Allowance, rows: StoredRow[]): Rows =>
  ofEach(KINDS, async (parent) => {
    const children = rows.filter(({ kind }) => kindRow(kind).parents?.includes(parent));
    return allowance.admit(await sparingById(db, parent, keysIn(children, 'parentId')));
  });

/** The work that Home shows, with everything needed to carry it on. */
async function withContext(db: Db, allowance: Allowance, inHand: StoredRow[]): Rows {
  const dependent = inHand.filter(({ kind }) => kindRow(kind).keepsParent);
  const work = [...inHand, ...(await parentsOf(db, allowance, dependent))];
  const properties = await rowsById(db, 'property', keysIn(work, 'propertyId'));
  const needed = await ofEach(KINDS, (need) => {
    const needy = work.filter(({ kind }) => kindRow(kind).needs?.includes(need));
    return rowsWhere(db, need, 'property_id', keysIn(needy, 'propertyId'));
  });
  let rows = [...(await parentsOf(db, allowance, properties)), ...properties, ...needed, ...work];
  for (const child of kindsWhere((row) => row.keep === 'withParent')) {
    const ids = rows.flatMap(({ kind, id }) => (kindRow(child).parents?.includes(kind) ? id : []));
    rows = rows.concat(await rowsWhere(db, child, 'parent_id', ids));
  }
  return rows;
}

function isKeptAlways(kind: Kind): boolean {
  const { keep, parents = [] } = kindRow(kind);
  return keep === 'always' || (keep === 'withParent' && parents.some(isKeptAlways));
}

/** What a new phone needs at once, and what it keeps though the feed after the horizon lacks it. */
export async function firstRows(
  db: Db,
  allowance: Allowance,
  user: User,
  now: number,
  horizon: number,
): Rows {
  const first: StoredRow[][] = [];
  const inHand: StoredRow[][] = [];
  const old: StoredRow[][] = [];
  for (const kind of KINDS) {
    const { comesFirst, isPressing, awaits: { supervisor = [], owner = [] } = {} } = kindRow(kind);
    const visible = visibleTo(db, user, kind);
    const open = await allowance.read(visible.where('open_until', '>', now));
    inHand.push(open.filter(({ body }) => body && (isPressing?.(parseBody(body), now) ?? true)));
    old.push(open.filter(({ stamp }) => stamp <= horizon));

    // The sum keeps the database from walking the whole feed to find a few old records.
    const beyond = visible.where(sql<boolean>`stamp + 0 <= ${horizon}`);
    if (comesFirst) first.push(await allowance.read(recordsOf(db, kind)));
    else if (isKeptAlways(kind)) old.push(await allowance.read(beyond));
    for (const status of [...supervisor, ...owner]) {
      const awaiting = (query: RecordQuery): RecordQuery =>
        query
          .where('status', '=', sql.lit(status))
          .where('at', '>', '')
          .orderBy('at', 'desc')
          .limit(MOST_AWAITING);
      if (owner.includes(status)) {
        inHand.push(await allowance.read(awaiting(visible).where('owner_id', '=', user.id)));
      }
      old.push(await allowance.read(awaiting(beyond)));
    }
  }
  return [...first, await withContext(db, allowance, inHand.flat()), ...old].flat();
}

/**
 * The latest urgent changes that lie beyond a page of the feed, with their properties. They ride on
 * that page, so that a phone which is catching up on history does not keep an alarm waiting.
 */
export async function urgentAhead(db: Db, user: User, after: number): Rows {
  const urgent = kindsWhere((row) => row.lane === 'urgent');
  const allowance = new Allowance(db);
  const rows = await ofEach(urgent, (kind) => {
    const changed = visibleTo(db, user, kind).where('stamp', '>', after);
    return allowance.read(changed.orderBy('stamp', 'desc').limit(NEWEST_URGENT));
  });
  return [...(await rowsById(db, 'property', keysIn(rows, 'propertyId'))), ...rows];
}
