import {
  isAssignment,
  newAssignment,
  toInstant,
  workOf,
  type Assignment,
  type RecordOf,
  type UncoveredVisit,
  type Visit,
  type VisitPlace,
} from '@patrol/core';
import type { Reader } from '../../records/reader';
import type { Writer } from '../../records/writer';
import { moveTo, settled } from '../patrols/runs';

// A visit is stored as an assignment or, while it has no officer, as an uncovered one of the same id.
// An assignment is never deleted, since its officer may be at it offline. It is marked `dropped`.

export type VisitPlan = VisitPlace &
  Pick<UncoveredVisit, 'id' | 'propertyId' | 'work' | 'dueFrom' | 'dueTo'>;

const PLACE_FIELDS = [
  'scheduleId',
  'date',
  'night',
  'beatId',
  'beatName',
  'beatDate',
  'beatStartsAt',
  'order',
  'alone',
  'continues',
] as const satisfies (keyof VisitPlace)[];

/** What a visit is, whoever has it. */
export function planOf(visit: Visit): VisitPlan {
  const { id, propertyId, dueFrom, dueTo } = visit;
  const place = PLACE_FIELDS.flatMap((key) => (key in visit ? [[key, visit[key]]] : []));
  return { id, propertyId, work: workOf(visit), dueFrom, dueTo, ...Object.fromEntries(place) };
}

/** The record that stands for a visit. */
export const readVisit = async (reader: Reader, id: string): Promise<Visit | null> =>
  (await reader.get('uncovered', id)) ?? reader.get('assignment', id);

/** The records of one kind at a property whose windows close after a moment. */
export async function storedAt<K extends 'assignment' | 'uncovered'>(
  reader: Reader,
  kind: K,
  propertyId: string,
  after: number,
): Promise<RecordOf[K][]> {
  const since = toInstant(after);
  await reader.load(kind, `at ${propertyId} after ${since}`, (all) =>
    all.where('property_id', '=', propertyId).where('at', '>', since),
  );
  return reader.known(kind, (one) => one.propertyId === propertyId && one.dueTo > since);
}

/** The visits at a property whose windows close after a moment, dropped ones too. */
export async function visitsAt(
  reader: Reader,
  propertyId: string,
  after: number,
): Promise<Visit[]> {
  const visits = new Map<string, Visit>();
  for (const kind of ['assignment', 'uncovered'] as const) {
    for (const visit of await storedAt(reader, kind, propertyId, after))
      visits.set(visit.id, visit);
  }
  return [...visits.values()];
}

export const wasDropped = (visit: Visit): boolean => isAssignment(visit) && !!visit.dropped;

/** Withdrawn by a supervisor, and not by the plan. */
export const isCancelled = (visit: Visit): boolean => visit.withdrawn && !wasDropped(visit);

async function retract(writer: Writer, id: string): Promise<void> {
  const assignment = await writer.get('assignment', id);
  if (!assignment || assignment.dropped) return;
  writer.put(
    'assignment',
    await settled(writer, { ...assignment, withdrawn: true, dropped: true }),
  );
}

export async function removeUncovered(writer: Writer, id: string): Promise<void> {
  const uncovered = await writer.get('uncovered', id);
  if (uncovered) writer.remove('uncovered', uncovered);
}

/** The visit is no longer owed. */
export async function dropVisit(writer: Writer, id: string): Promise<void> {
  await retract(writer, id);
  await removeUncovered(writer, id);
}

function assigned(
  writer: Writer,
  current: Assignment | null,
  plan: VisitPlan,
  officerId: string,
): Assignment {
  const owed = { ...plan, officerId, withdrawn: false };
  const route = plan.continues?.checkpointIds;
  const held = current && (current.officerId === officerId ? current : moveTo(current, officerId));
  const next = { ...(held ?? newAssignment(plan.id, owed, writer.creationTime())), ...owed };
  delete next.dropped;
  return route ? { ...next, checkpointIds: route } : next;
}

/** Stores a visit that is owed. If nothing differs, nothing is written. */
export async function oweVisit(
  writer: Writer,
  plan: VisitPlan,
  officerId: string | null,
): Promise<void> {
  if (officerId) {
    const current = await writer.get('assignment', plan.id);
    await removeUncovered(writer, plan.id);
    writer.put('assignment', await settled(writer, assigned(writer, current, plan, officerId)));
  } else {
    await retract(writer, plan.id);
    await writer.get('uncovered', plan.id);
    writer.put('uncovered', { ...plan, officerId, withdrawn: false, updatedAt: '' });
  }
}
