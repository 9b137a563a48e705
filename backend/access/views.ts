import {
  keysOf,
  officersClient,
  officersProperty,
  type AnyRecord,
  type Assignment,
  type Kind,
  type RecordOf,
  type User,
} from '@patrol/core';
import { prepared } from '../db/prepared';
import type { Db, GrantScope } from '../db/tables';
import { patrolOf } from '../features/patrols/runs';

/** A user, and the grants they hold at the properties in question. */
export interface Viewer {
  user: User;
  holds(scope: GrantScope, propertyId: string): boolean;
}

const heldAt = prepared((db, userId: string, propertyId: string) =>
  db
    .selectFrom('grants')
    .select(['scope', 'property_id'])
    .where('property_id', '=', propertyId)
    .where('user_id', '=', userId)
    .where('held', '=', 1),
);

const heldAnywhere = prepared((db, userId: string) =>
  db
    .selectFrom('grants')
    .select(['scope', 'property_id'])
    .where('user_id', '=', userId)
    .where('held', '=', 1),
);

export async function viewerAt(db: Db, user: User, propertyIds: string[]): Promise<Viewer> {
  const [first, second] = user.role === 'supervisor' ? [] : new Set(propertyIds);
  const grants = !first
    ? []
    : await (second ? heldAnywhere(db, user.id) : heldAt(db, user.id, first));
  const held = new Set(grants.map((grant) => grant.scope + grant.property_id));
  return { user, holds: (scope, propertyId) => held.has(scope + propertyId) };
}

function officersPatrol(patrol: Assignment, { user }: Viewer): Assignment | null {
  const own = patrolOf(patrol, user.id);
  return own && (own.startedAt || !own.withdrawn) ? own : null;
}

type Views = { [K in Kind]?: (record: RecordOf[K], viewer: Viewer) => RecordOf[K] | null };

const OFFICER_VIEWS: Views = {
  client: officersClient,
  property: officersProperty,
  checkpoint: (checkpoint, viewer) =>
    viewer.holds('route', checkpoint.propertyId) ? checkpoint : null,
  assignment: officersPatrol,
};

const SUPERVISOR_VIEWS: Views = {
  user: (other, { user }) => (other.id === user.id ? other : { ...other, pushToken: null }),
};

const viewsFor = (user: User): Views =>
  user.role === 'supervisor' ? SUPERVISOR_VIEWS : OFFICER_VIEWS;

/** Whether a record of this kind, if the user may see it at all, is shown just as it is stored. */
export const isShownWhole = (user: User, kind: Kind): boolean => !viewsFor(user)[kind];

/** A record as a user may see it, or null if it is hidden from them. */
export function viewOf<K extends Kind>(
  viewer: Viewer,
  kind: K,
  record: RecordOf[K],
): RecordOf[K] | null {
  const { user } = viewer;
  const view = viewsFor(user)[kind];
  if (view) return view(record, viewer);
  return user.role === 'supervisor' || keysOf(kind, record).ownerId === user.id ? record : null;
}

/** The property whose grants decide how a record is shown. */
export const grantedBy = (kind: Kind, record: AnyRecord | null): string[] => {
  const propertyId = record && keysOf(kind, record).propertyId;
  return propertyId && (kind === 'property' || kind === 'checkpoint') ? [propertyId] : [];
};

export async function showRecord<K extends Kind>(
  db: Db,
  user: User,
  kind: K,
  record: RecordOf[K] | null,
): Promise<RecordOf[K] | null> {
  return record && viewOf(await viewerAt(db, user, grantedBy(kind, record)), kind, record);
}
