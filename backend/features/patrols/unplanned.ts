import {
  allowsUnplanned,
  asItWas,
  DAY,
  newUnplannedPatrol,
  parseOrRefuse,
  patrolOf,
  Refusal,
  runInput,
  SAME_NIGHT_MS,
  toInstant,
  unplannedInput,
  type Change,
  type Property,
  type User,
} from '@patrol/core';
import type { Writer } from '../../records/writer';
import { storedAt } from '../plan/visits';
import { recordRun } from './facts';
import { nightOf } from './plannable';

// A phone may have had no signal all night, so what held a day before the patrol counts too.

async function wasRegular(
  writer: Writer,
  { id }: User,
  property: Property,
  at: number,
): Promise<boolean> {
  const versions = [...(await writer.archived('property', property.id)), property];
  return versions.some(
    ({ regularOfficerIds }, index) =>
      regularOfficerIds?.includes(id) &&
      (versions[index + 1]?.updatedAt ?? '9999') > toInstant(at - DAY),
  );
}

async function hadVisit(writer: Writer, user: User, id: string, at: number): Promise<boolean> {
  return (await storedAt(writer, 'assignment', id, at - SAME_NIGHT_MS))
    .filter((visit) => patrolOf(visit, user.id))
    .flatMap((visit) => [visit, asItWas(visit, { at: toInstant(at - DAY) })])
    .some((visit) => allowsUnplanned(visit, at));
}

/** An officer's own extra patrol, which is started as it is made. */
export async function startUnplanned(writer: Writer, user: User, change: Change): Promise<void> {
  const input = parseOrRefuse(unplannedInput, change.record);
  const property = await writer.parent('property', input.propertyId);
  const at = Math.min(Date.parse(input.startedAt), writer.now);
  const allowed =
    user.role === 'supervisor' ||
    (await hadVisit(writer, user, property.id, at)) ||
    (await wasRegular(writer, user, property, at));
  if (!allowed) {
    throw new Refusal(
      'forbidden',
      'An unplanned patrol needs a visit of yours there that night, or you as a regular officer.',
    );
  }
  // A start dated ahead must not keep the route on the phone for longer.
  const made = newUnplannedPatrol(change.id, user.id, { ...input, startedAt: toInstant(at) });
  const patrol = { ...made, night: await nightOf(writer, made) };
  await recordRun(writer, patrol, patrol, parseOrRefuse(runInput, change.record));
}
