import { sql, type RawBuilder } from 'kysely';
import {
  keysOf,
  kindRow,
  KINDS,
  type AnyRecord,
  type GrantScope,
  type Kind,
  type RecordOf,
  type Role,
  type Sight,
  type User,
  type Viewer,
} from '@patrol/core';
import type { Db } from '../db/tables';
import { NOBODY, recordsOf, type RecordQuery, type StoredRow } from '../records/rows';
import { grantsAt, heldBy } from './grants';

export const sightOf = <K extends Kind>(role: Role, kind: K): Sight<RecordOf[K]> | undefined =>
  kindRow(kind).seenBy[role];

/** The grant without which a role sees no record of a kind. */
export function scopeOf(role: Role, kind: Kind): GrantScope | undefined {
  const records = sightOf(role, kind)?.records;
  return records === 'all' || records === 'own' ? undefined : records;
}

/** The grants at a record's property that decide whether and how a role sees it. */
export const scopesOf = (role: Role, kind: Kind): GrantScope[] =>
  [scopeOf(role, kind) ?? [], sightOf(role, kind)?.variesWith ?? []].flat();

const isGranted = (scope: GrantScope, userId: string): RawBuilder<boolean> =>
  sql`exists (select 1 from grants where grants.property_id = records.property_id
    and user_id = ${userId} and scope = ${sql.lit(scope)} and held = 1)`;

/** The records of one kind that a user may see. */
export function visibleTo(db: Db, { id, role }: User, kind: Kind): RecordQuery {
  const all = recordsOf(db, kind);
  const records = sightOf(role, kind)?.records;
  if (records === 'all') return all;
  if (records === 'own') return all.where('owner_id', '=', id);
  return all.where(records ? isGranted(records, id) : sql.lit(false));
}

/** Whether an officer shares a row. As a `case`, it tempts no database to search by kind. */
export function isSharedWith(userId: string): RawBuilder<boolean> {
  const cases = KINDS.map((kind) => {
    const scope = scopeOf('officer', kind);
    // A deleted record no longer says where it was.
    const test = scope
      ? sql`(body is null or ${isGranted(scope, userId)})`
      : sql.lit(sightOf('officer', kind)?.records === 'all');
    return sql`when ${sql.lit(kind)} then ${test}`;
  });
  return sql`case kind ${sql.join(cases, sql` `)} else false end`;
}

/** False for a row of which the user must not even hear that it is gone. */
export function concerns({ id, role }: User, row: Pick<StoredRow, 'kind' | 'owner_id'>): boolean {
  const sight = sightOf(role, row.kind);
  return !!sight && (sight.records !== 'own' || row.owner_id === id || !!sight.alsoThrough);
}

/** The user with the grants that decide how these records are shown. */
export async function viewerOf(db: Db, user: User, records: [Kind, AnyRecord][]): Promise<Viewer> {
  const granted = records.filter(([kind]) => scopesOf(user.role, kind).length);
  const [first, second] = new Set(granted.flatMap((pair) => keysOf(...pair).propertyId ?? []));
  const grants = first ? await (second ? heldBy(db, user.id) : grantsAt(db, user.id, first)) : [];
  const held = new Set(grants.flatMap((row) => (row.held ? row.scope + row.property_id : [])));
  return { user, holds: (scope, propertyId) => held.has(scope + propertyId) };
}

/** Whether a record that concerns the user is shown just as it is stored. */
export const isShownWhole = ({ role }: User, kind: Kind): boolean =>
  sightOf(role, kind)?.fields === 'all' && !scopeOf(role, kind);

/** A record as a user may see it, or null if it is hidden from them. */
export function viewOf<K extends Kind>(
  viewer: Viewer,
  kind: K,
  record: RecordOf[K],
): RecordOf[K] | null {
  const { user } = viewer;
  const [sight, scope] = [sightOf(user.role, kind), scopeOf(user.role, kind)];
  const { ownerId, propertyId } = keysOf(kind, record);
  if (!sight || !concerns(user, { kind, owner_id: ownerId ?? NOBODY })) return null;
  if (scope && !(propertyId && viewer.holds(scope, propertyId))) return null;
  return sight.fields === 'all' ? record : sight.fields(record, viewer);
}

export async function showRecord<K extends Kind>(
  db: Db,
  user: User,
  kind: K,
  record: RecordOf[K] | null,
): Promise<RecordOf[K] | null> {
  return record && viewOf(await viewerOf(db, user, [[kind, record]]), kind, record);
}
