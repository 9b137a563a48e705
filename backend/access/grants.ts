import { FOREVER, keysOf, type GrantScope, type Kind } from '@patrol/core';
import type { Db, GrantRow, Place } from '../db/tables';
import { fromNewRow, inserter, prepared } from '../db/prepared';
import type { Writer } from '../records/writer';
import { NOBODY } from '../records/rows';
import type { GrantTerm, GrantTerms, KindRules, Rules } from '../records/rule';

const PROPERTY_SCOPES: GrantScope[] = ['notes', 'route', 'retired'];

export const saveGrants = inserter('grants', (taken) =>
  taken
    .columns(['property_id', 'user_id', 'scope', 'subject_id'])
    .doUpdateSet(fromNewRow('held', 'stamp', 'review_at')),
);

export const grantsAt = prepared((db, userId: string, propertyId: string) =>
  db
    .selectFrom('grants')
    .selectAll()
    .where('property_id', '=', propertyId)
    .where('user_id', '=', userId),
);

export const heldBy = prepared((db, userId: string) =>
  db.selectFrom('grants').selectAll().where('user_id', '=', userId).where('held', '=', 1),
);

export const ownersAt = async (db: Db, propertyId: string): Promise<string[]> => {
  const query = db.selectFrom('records').select('owner_id').distinct();
  const rows = await query.where('property_id', '=', propertyId).execute();
  return rows.map((row) => row.owner_id).filter((id) => id !== NOBODY);
};

/** Whether any of the terms holds now, and when that may change. */
function standingOf(
  terms: (GrantTerm | undefined)[],
  now: number,
): Pick<GrantRow, 'held' | 'review_at'> {
  const spans = terms
    .flatMap((term) => (Array.isArray(term) ? term : { from: 0, until: term ?? 0 }))
    .filter(({ until }) => until > now);
  const ends = spans.filter(({ from }) => from <= now).map(({ until }) => until);
  const next = ends.length ? Math.max(...ends) : Math.min(...spans.map(({ from }) => from));
  return { held: ends.length ? 1 : 0, review_at: next < FOREVER ? next : null };
}

/** Works out what a user may see of a property. A grant that is gained or lost gets a new stamp. */
export async function reviewGrants(rules: Rules, writer: Writer, place: Place): Promise<void> {
  const { db, now } = writer;
  const { user_id, property_id } = place;
  const grants = await grantsAt(db, user_id, property_id);
  const terms: Awaited<ReturnType<GrantTerms>>[] = [];
  for (const termsOf of rules.grants) terms.push(await termsOf(writer, place, grants));
  const changed = PROPERTY_SCOPES.flatMap((scope): GrantRow[] => {
    const { held, review_at } = standingOf(
      terms.map((term) => term[scope]),
      now,
    );
    const before = grants.find((grant) => grant.scope === scope);
    const same = held === (before?.held ?? 0);
    if (same && review_at === (before?.review_at ?? null)) return [];
    if (!same) writer.alsoWake.add(user_id);
    // A grant that is still to come has revealed nothing, so the feed need not hear of it.
    const stamp = same ? (before?.stamp ?? 0) : writer.nextStamp();
    return [{ user_id, property_id, scope, subject_id: property_id, held, stamp, review_at }];
  });
  await saveGrants(db, changed);
}

/** Brings grants into step with the records that a transaction has flushed. */
export async function updateGrants(rules: Rules, writer: Writer): Promise<void> {
  const places = new Map<string, Place>();
  for (const write of writer.writes) {
    const { regrant }: KindRules<Kind> = rules.kinds[write.kind];
    for (const user_id of (await regrant?.(writer, write)) ?? []) {
      for (const record of [write.before?.record, write.after.record]) {
        const property_id = record && keysOf(write.kind, record).propertyId;
        if (user_id && property_id) places.set(user_id + property_id, { user_id, property_id });
      }
    }
  }
  for (const place of places.values()) await reviewGrants(rules, writer, place);
}

/** The officers who hold a grant at a property. */
export async function holdersOf(db: Db, scope: GrantScope, propertyId: string): Promise<string[]> {
  const here = db.selectFrom('grants').select('user_id').where('property_id', '=', propertyId);
  const rows = await here.where('scope', '=', scope).where('held', '=', 1).execute();
  return rows.map((row) => row.user_id);
}
