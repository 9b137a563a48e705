import { sql } from 'kysely';
import {
  FOREVER,
  isPatrol,
  NOTES_AFTER_MS,
  NOTES_BEFORE_MS,
  openUntil,
  ROUTE_ACCESS_MS,
  toInstant,
  type Assignment,
} from '@patrol/core';
import { saveGrants } from '../../access/grants';
import { onlyRow, prepared } from '../../db/prepared';
import type { GrantRow, Place } from '../../db/tables';
import { parseBody, recordsOf } from '../../records/rows';
import type { GrantTerms } from '../../records/rule';
import { ownersIn, type Write, type Writer } from '../../records/writer';

/** When a user's open patrols at a property end, and when their last is due. A service has a type. */
const patrolsAt = prepared((db, userId: string, propertyId: string, now: number, since: string) => {
  const own = sql`from records
    where owner_id = ${userId} and property_id = ${propertyId} and kind = 'assignment'
      and type is null`;
  return db.selectNoFrom([
    sql<number | null>`(select max(open_until) ${own} and open_until > ${now})`.as('open'),
    sql<string | null>`(select max(at) ${own} and at > ${since} and status <> 'withdrawn')`.as(
      'due',
    ),
  ]);
});

const dueAfter = prepared((db, userId: string, propertyId: string, since: string) =>
  recordsOf(db, 'assignment')
    .where('owner_id', '=', userId)
    .where('property_id', '=', propertyId)
    .where('at', '>', since),
);

/** Only the supervisor's plan sets these times: no start, however dated, adds to them. */
async function plannedTerms(
  { db, now }: Writer,
  place: Place,
): Promise<Record<'notes' | 'route', { from: number; until: number }[]>> {
  const since = toInstant(now - NOTES_AFTER_MS);
  const planned = (await dueAfter(db, place.user_id, place.property_id, since))
    .flatMap(({ body }) => (body ? parseBody<'assignment'>(body) : []))
    .filter(({ withdrawn, unplanned }) => !withdrawn && !unplanned);
  const around = ({ dueFrom, dueTo }: Assignment): { from: number; until: number } => ({
    from: Date.parse(dueFrom) - NOTES_BEFORE_MS,
    until: Date.parse(dueTo) + NOTES_AFTER_MS,
  });
  return {
    notes: planned.filter(({ completedAt, closed }) => !completedAt && !closed).map(around),
    // The officer of a service visit can make an unplanned patrol there that night, with no signal.
    route: planned.filter((visit) => !isPatrol(visit)).map(around),
  };
}

/** An unfinished visit reveals access notes around its window, and its route for a while longer. */
export const patrolGrants: GrantTerms = async (writer, place, grants) => {
  const { user_id, property_id } = place;
  const { db, now } = writer;
  const since = toInstant(now - ROUTE_ACCESS_MS);
  const { open, due } = onlyRow(await patrolsAt(db, user_id, property_id, now, since));
  const movedAway = await writer.getAll(
    'assignment',
    grants.filter(({ scope, held }) => scope === 'patrol' && held).map((row) => row.subject_id),
  );
  const dues = [due ?? [], movedAway.map(({ dueTo }) => dueTo)].flat();
  const until = Math.max(open ?? 0, ...dues.map((at) => Date.parse(at) + ROUTE_ACCESS_MS));
  const { notes, route } = await plannedTerms(writer, place);
  return {
    notes,
    route: [{ from: 0, until }, ...route],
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
  patrol?.officerId.concat(
    `${openUntil(patrol)} ${patrol.dueFrom} ${patrol.dueTo} ${patrol.withdrawn} ${patrol.work}`,
  );

export async function regrantPatrol(
  writer: Writer,
  write: Write<'assignment'>,
): Promise<(string | undefined)[]> {
  await informFormerOfficers(writer, write);
  const [before, after] = [write.before?.record, write.after.record];
  const former = after?.earlierRuns?.map((run) => run.officerId) ?? [];
  return patrolTerms(before) === patrolTerms(after) ? former : [...ownersIn(write), ...former];
}
