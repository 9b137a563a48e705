import { sql } from 'kysely';
import {
  keysOf,
  kindRow,
  KINDS,
  kindsWhere,
  type Kind,
  type RecordKeys,
  type User,
} from '@patrol/core';
import { concerns, visibleTo } from '../access/views';
import { inChunks } from '../db/chunks';
import type { Db } from '../db/tables';
import { parseBody, recordsOf, type RecordQuery, type StoredRow } from '../records/rows';

/** Of each status. A company that never reviews finds the rest through the kind's own list. */
const OLD_AWAITING = 1000;

const NEWEST_URGENT = 20;

function keysIn(rows: StoredRow[], key: keyof RecordKeys & `${string}Id`): string[] {
  const keys = rows.flatMap(({ kind, body }) => (body && keysOf(kind, parseBody(body))[key]) ?? []);
  return [...new Set(keys)];
}

async function ofEach(
  kinds: Kind[],
  read: (kind: Kind) => Promise<StoredRow[]>,
): Promise<StoredRow[]> {
  const parts: StoredRow[][] = [];
  for (const kind of kinds) parts.push(await read(kind));
  return parts.flat();
}

/** Queries for one user, narrowed to what concerns that user. */
class Selection {
  constructor(
    private readonly db: Db,
    readonly user: User,
  ) {}

  of(kind: Kind): RecordQuery {
    return visibleTo(this.db, this.user, kind);
  }

  /** Rows are narrowed here and not in SQL, which would tempt it to search by owner. */
  async where(
    kind: Kind,
    column?: 'id' | 'parent_id' | 'property_id',
    values: string[] = [],
  ): Promise<StoredRow[]> {
    const all = recordsOf(this.db, kind);
    const rows = await (column
      ? inChunks(values, (chunk) => all.where(column, 'in', chunk))
      : all.execute());
    return rows.filter((row) => concerns(this.user, row));
  }

  /** Those of one kind among the parents of these rows. */
  parents(kind: Kind, rows: StoredRow[]): Promise<StoredRow[]> {
    const children = rows.filter((row) => kindRow(row.kind).parents?.includes(kind));
    return this.where(kind, 'id', keysIn(children, 'parentId'));
  }

  /** The properties that these rows are at. */
  properties(rows: StoredRow[]): Promise<StoredRow[]> {
    return this.where('property', 'id', keysIn(rows, 'propertyId'));
  }
}

/** Open records and those that wait for the user, with the parents that these cannot be read without. */
async function workInHand(select: Selection, open: StoredRow[]): Promise<StoredRow[]> {
  const awaiting = await ofEach(
    kindsWhere((row) => row.awaits?.owner.length),
    (kind) =>
      select
        .of(kind)
        .where('owner_id', '=', select.user.id)
        .where('status', 'in', kindRow(kind).awaits?.owner.map(sql.lit) ?? [])
        .execute(),
  );
  const dependent = [...open, ...awaiting].filter(({ kind }) => kindRow(kind).keepsParent);
  const urgentFirst = new Set([...kindsWhere((row) => row.lane === 'urgent'), ...KINDS]);
  return ofEach([...urgentFirst], async (kind) => [
    ...[...open, ...awaiting].filter((row) => row.kind === kind),
    ...(await select.parents(kind, dependent)),
  ]);
}

/** Work that Home shows, with everything needed to carry it on. */
async function openWork(select: Selection, open: StoredRow[]): Promise<StoredRow[]> {
  const work = await workInHand(select, open);
  const properties = await select.properties(work);
  const rows = [
    ...(await ofEach(
      kindsWhere((row) => row.comesFirst),
      (kind) => select.where(kind),
    )),
    ...work.filter(({ kind }) => kindRow(kind).enclosesWork),
    ...(await ofEach(KINDS, (kind) => select.parents(kind, properties))),
    ...properties,
    ...(await ofEach(KINDS, (needed) => {
      const needy = work.filter(({ kind }) => kindRow(kind).needs?.includes(needed));
      return select.where(needed, 'property_id', keysIn(needy, 'propertyId'));
    })),
    ...work,
  ];
  return withChildren(select, rows);
}

/** These rows, and after them all that a device keeps with them. */
async function withChildren(select: Selection, parents: StoredRow[]): Promise<StoredRow[]> {
  let rows = parents;
  for (const child of kindsWhere((row) => row.keep === 'withParent')) {
    const ids = rows.flatMap(({ kind, id }) => (kindRow(child).parents?.includes(kind) ? id : []));
    rows = rows.concat(await select.where(child, 'parent_id', ids));
  }
  return rows;
}

/** What a new phone needs at once, and what it keeps though the feed after the horizon lacks it. */
export async function firstRows(
  db: Db,
  user: User,
  now: number,
  horizon: number,
): Promise<StoredRow[]> {
  const select = new Selection(db, user);
  const open = await ofEach(
    kindsWhere((row) => row.keep !== 'always'),
    (kind) => select.of(kind).where('open_until', '>', now).execute(),
  );
  const pressing = open.filter(
    ({ kind, body }) => body && (kindRow(kind).isPressing?.(parseBody(body), now) ?? true),
  );
  const parts = [await openWork(select, pressing)];

  // The sum keeps the database from walking the whole feed to find a few old records.
  const old = (kind: Kind): RecordQuery =>
    select.of(kind).where(sql<boolean>`stamp + 0 <= ${horizon}`);
  parts.push(
    await ofEach(
      KINDS.filter((kind) => isKeptAlways(kind) && !kindRow(kind).comesFirst),
      (kind) => old(kind).execute(),
    ),
  );
  parts.push(open.filter(({ stamp }) => stamp <= horizon));
  for (const kind of KINDS) {
    const { supervisor = [], owner = [] } = kindRow(kind).awaits ?? {};
    for (const status of [...supervisor, ...owner]) {
      const awaiting = old(kind).where('status', '=', sql.lit(status)).where('at', '>', '');
      parts.push(await awaiting.orderBy('at', 'desc').limit(OLD_AWAITING).execute());
    }
  }
  return parts.flat();
}

function isKeptAlways(kind: Kind): boolean {
  const { keep, parents = [] } = kindRow(kind);
  return keep === 'always' || (keep === 'withParent' && parents.some(isKeptAlways));
}

/**
 * The latest urgent changes that lie beyond a page of the feed, with their properties. They ride on
 * that page, so that a phone which is catching up on history does not keep an alarm waiting.
 */
export async function urgentAhead(db: Db, user: User, after: number): Promise<StoredRow[]> {
  const select = new Selection(db, user);
  const rows = await ofEach(
    kindsWhere((row) => row.lane === 'urgent'),
    (kind) =>
      select
        .of(kind)
        .where('stamp', '>', after)
        .orderBy('stamp', 'desc')
        .limit(NEWEST_URGENT)
        .execute(),
  );
  return [...(await select.properties(rows)), ...rows];
}
