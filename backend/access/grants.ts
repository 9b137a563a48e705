import { sql, type RawBuilder } from 'kysely';
import { keysOf, openUntil, RETENTION_MS, toInstant, type Assignment } from '@patrol/core';
import { inChunks } from '../db/chunks';
import type { Db, GrantRow, GrantScope } from '../db/tables';
import { fromNewRow, inserter, onlyRow, prepared } from '../db/prepared';
import type { Writer, Write } from '../records/writer';
import { FOREVER, NOBODY } from '../records/rows';

export type Place = Pick<GrantRow, 'user_id' | 'property_id'>;

const saveGrants = inserter('grants', (taken) =>
  taken
    .columns(['property_id', 'user_id', 'scope', 'subject_id'])
    .doUpdateSet(fromNewRow('held', 'stamp', 'review_at')),
);

const grantsAt = prepared((db, userId: string, propertyId: string) =>
  db
    .selectFrom('grants')
    .selectAll()
    .where('property_id', '=', propertyId)
    .where('user_id', '=', userId),
);

/** When a user's open work at a property ends, and when their last patrol there is due. */
const workAt = prepared((db, userId: string, propertyId: string, now: number, horizon: string) => {
  const own = sql`from records where owner_id = ${userId} and property_id = ${propertyId}`;
  const openUntilOf = (kind: string): RawBuilder<number | null> =>
    sql`(select max(open_until) ${own} and kind = ${sql.lit(kind)} and open_until > ${now})`;
  const due = sql<string | null>`(select max(at) ${own}
    and kind = 'assignment' and at > ${horizon} and status <> 'withdrawn')`;
  return db.selectNoFrom([
    openUntilOf('assignment').as('patrol'),
    openUntilOf('alarm').as('alarm'),
    due.as('due'),
  ]);
});

const ownersAt = async (db: Db, propertyId: string): Promise<string[]> => {
  const query = db.selectFrom('records').select('owner_id').distinct();
  const rows = await query.where('property_id', '=', propertyId).execute();
  return rows.map((row) => row.owner_id).filter((id) => id !== NOBODY);
};

/** Works out what a user may see of a property. A grant that is gained or lost gets a new stamp. */
export async function reviewGrants(writer: Writer, place: Place): Promise<void> {
  const { db, now } = writer;
  const { user_id, property_id } = place;
  const property = await writer.parent('property', property_id);
  const grants = await grantsAt(db, user_id, property_id);
  const work = onlyRow(await workAt(db, user_id, property_id, now, toInstant(now - RETENTION_MS)));
  const movedAway = await writer.getAll(
    'assignment',
    grants.filter(({ scope, held }) => scope === 'patrol' && held).map((row) => row.subject_id),
  );
  const dues = [work.due, ...movedAway.map(({ dueTo }) => dueTo)];
  const regular = property.active && property.regularOfficerIds?.includes(user_id);
  const ownsRetired = !property.active && (await ownersAt(db, property_id)).includes(user_id);

  const untils: [GrantScope, number][] = [
    ['notes', regular ? FOREVER : Math.max(work.patrol ?? 0, work.alarm ?? 0)],
    [
      'route',
      Math.max(work.patrol ?? 0, ...dues.map((due) => (due ? Date.parse(due) + RETENTION_MS : 0))),
    ],
    ['retired', ownsRetired || (!property.active && movedAway.length) ? FOREVER : 0],
  ];
  const changed = untils.flatMap(([scope, until]): GrantRow[] => {
    const before = grants.find((grant) => grant.scope === scope);
    const held = until > now ? 1 : 0;
    const review_at = held && until < FOREVER ? until : null;
    const same = held === (before?.held ?? 0);
    if (same && review_at === (before?.review_at ?? null)) return [];
    if (!same) writer.alsoWake.add(user_id);
    const stamp = same && before ? before.stamp : writer.nextStamp();
    return [{ user_id, property_id, scope, subject_id: property_id, held, stamp, review_at }];
  });
  await saveGrants(db, changed);
}

const patrolTerms = (patrol: Assignment | null | undefined): string | undefined =>
  patrol?.officerId.concat(`${openUntil(patrol)} ${patrol.dueTo} ${patrol.withdrawn}`);

/** The users whose access to the record's property a write may have changed. */
async function usersAffected(writer: Writer, write: Write): Promise<(string | undefined)[]> {
  const owners = [write.before?.ownerId, write.after.ownerId];
  switch (write.kind) {
    case 'assignment': {
      const [before, after] = [write.before?.record, write.after.record];
      const former = after?.earlierRuns?.map((run) => run.officerId) ?? [];
      return patrolTerms(before) === patrolTerms(after) ? former : [...owners, ...former];
    }
    case 'alarm':
      return !write.before || write.after.record?.status === 'cleared' ? owners : [];
    case 'report': {
      const ids = [write.before, write.after].flatMap((entry) => entry?.record?.propertyId ?? []);
      const properties = await writer.getAll('property', ids);
      return properties.some(({ active }) => !active) ? owners : [];
    }
    case 'property': {
      const [before, after] = [write.before?.record, write.after.record];
      const regulars = [...(before?.regularOfficerIds ?? []), ...(after?.regularOfficerIds ?? [])];
      if (!before || before.active === after?.active) return regulars;
      const holders = await routeHolders(writer.db, [write.id]);
      return [...regulars, ...holders, ...(await ownersAt(writer.db, write.id))];
    }
    default:
      return [];
  }
}

/** A patrol's former officers hear of it through grants, as it is no longer their record. */
async function informFormerOfficers(writer: Writer, write: Write): Promise<void> {
  if (write.kind !== 'assignment' || !write.after.record) return;
  const { id, propertyId, earlierRuns = [] } = write.after.record;
  const grants = earlierRuns
    .filter((run) => run.startedAt || run.officerId === write.before?.ownerId)
    .map((run): GrantRow => {
      writer.alsoWake.add(run.officerId);
      const place = { user_id: run.officerId, property_id: propertyId };
      const [held, stamp] = [run.startedAt ? 1 : 0, writer.nextStamp()] as const;
      return { ...place, scope: 'patrol', subject_id: id, held, stamp, review_at: null };
    });
  await saveGrants(writer.db, grants);
}

/** Brings grants into step with the records that a transaction has flushed. */
export async function updateGrants(writer: Writer): Promise<void> {
  const places = new Map<string, Place>();
  for (const write of writer.writes) {
    await informFormerOfficers(writer, write);
    for (const user_id of await usersAffected(writer, write)) {
      for (const record of [write.before?.record, write.after.record]) {
        const property_id = record && keysOf(write.kind, record).propertyId;
        if (user_id && property_id) places.set(user_id + property_id, { user_id, property_id });
      }
    }
  }
  for (const place of places.values()) await reviewGrants(writer, place);
}

/** The officers who hold these properties' checkpoints. */
export async function routeHolders(db: Db, propertyIds: string[]): Promise<string[]> {
  const rows = await inChunks(propertyIds, (chunk) =>
    db
      .selectFrom('grants')
      .select('user_id')
      .where('property_id', 'in', chunk)
      .where('scope', '=', 'route')
      .where('held', '=', 1),
  );
  return rows.map((row) => row.user_id);
}
