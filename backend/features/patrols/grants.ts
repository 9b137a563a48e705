import { sql } from 'kysely';
import { FOREVER, openUntil, ROUTE_ACCESS_MS, toInstant, type Assignment } from '@patrol/core';
import { saveGrants } from '../../access/grants';
import { onlyRow, prepared } from '../../db/prepared';
import type { GrantRow } from '../../db/tables';
import type { GrantTerms } from '../../records/rule';
import { ownersIn, type Write, type Writer } from '../../records/writer';

/** When a user's open patrols at a property end, and when their last one there is due. */
const patrolsAt = prepared((db, userId: string, propertyId: string, now: number, since: string) => {
  const own = sql`from records
    where owner_id = ${userId} and property_id = ${propertyId} and kind = 'assignment'`;
  return db.selectNoFrom([
    sql<number | null>`(select max(open_until) ${own} and open_until > ${now})`.as('open'),
    sql<string | null>`(select max(at) ${own} and at > ${since} and status <> 'withdrawn')`.as(
      'due',
    ),
  ]);
});

/** An open patrol reveals access notes, and a past one keeps its route for a while. */
export const patrolGrants: GrantTerms = async (writer, { user_id, property_id }, grants) => {
  const { db, now } = writer;
  const since = toInstant(now - ROUTE_ACCESS_MS);
  const { open, due } = onlyRow(await patrolsAt(db, user_id, property_id, now, since));
  const movedAway = await writer.getAll(
    'assignment',
    grants.filter(({ scope, held }) => scope === 'patrol' && held).map((row) => row.subject_id),
  );
  const dues = [due ?? [], movedAway.map(({ dueTo }) => dueTo)].flat();
  return {
    notes: open,
    route: Math.max(open ?? 0, ...dues.map((at) => Date.parse(at) + ROUTE_ACCESS_MS)),
    retired:
      movedAway.length && !(await writer.parent('property', property_id)).active ? FOREVER : 0,
  };
};

/** A patrol's former officers hear of it through grants, as it is no longer their record. */
async function informFormerOfficers(writer: Writer, write: Write<'assignment'>): Promise<void> {
  if (!write.after.record) return;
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

const patrolTerms = (patrol: Assignment | null | undefined): string | undefined =>
  patrol?.officerId.concat(`${openUntil(patrol)} ${patrol.dueTo} ${patrol.withdrawn}`);

export async function regrantPatrol(
  writer: Writer,
  write: Write<'assignment'>,
): Promise<(string | undefined)[]> {
  await informFormerOfficers(writer, write);
  const [before, after] = [write.before?.record, write.after.record];
  const former = after?.earlierRuns?.map((run) => run.officerId) ?? [];
  return patrolTerms(before) === patrolTerms(after) ? former : [...ownersIn(write), ...former];
}
