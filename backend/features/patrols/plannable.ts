import {
  findServiceKind,
  isPatrol,
  offeredKinds,
  Refusal,
  workOf,
  type Assignment,
  type AssignmentInput,
} from '@patrol/core';
import type { Reader } from '../../records/reader';
import { requireActiveUser } from '../accounts/users';
import { readCompany, zoneAt } from '../company';
import { lastDateAt } from '../company/zones';
import { activeRoute } from '../sites';

/** Refuses work that could not be done at a property. A service needs no checkpoint. */
export async function requirePlannable(
  reader: Reader,
  plan: { propertyId: string; work?: string },
): Promise<void> {
  const property = await reader.parent('property', plan.propertyId);
  if (!property.active) throw new Refusal('invalid', 'This property has been retired.');
  if (!(await reader.parent('client', property.clientId)).active) {
    throw new Refusal('invalid', "This property's client has been retired.");
  }
  if (!isPatrol(plan)) {
    const work = workOf(plan);
    if (findServiceKind(work)) return;
    if (offeredKinds(await reader.all('checklist')).some(({ key }) => key === work)) return;
    throw new Refusal('invalid', 'work: Give patrol or a kind of service, such as lock_up.');
  }
  if (!(await activeRoute(reader, property.id)).length) {
    throw new Refusal('no_checkpoints', 'Add a checkpoint to this property first.');
  }
}

/** The night in which a visit counts. */
export async function nightOf(
  reader: Reader,
  { propertyId, dueFrom }: Pick<AssignmentInput, 'propertyId' | 'dueFrom'>,
): Promise<string> {
  const { dayEndsAt } = await readCompany(reader);
  return lastDateAt(dayEndsAt, await zoneAt(reader, propertyId), Date.parse(dueFrom));
}

/** A supervisor's edit of one visit, which its schedule will then leave be. */
export async function editedAlone(
  reader: Reader,
  before: Assignment,
  after: Assignment,
): Promise<Assignment> {
  if (before.dropped) {
    throw new Refusal(
      'conflict',
      'This visit is uncovered or no longer planned. Look at it again.',
    );
  }
  const putBack = before.withdrawn && !after.withdrawn;
  const reworked = workOf(after) !== workOf(before);
  if (putBack || reworked) await requirePlannable(reader, after);
  if (putBack && !after.scheduleId) await requireActiveUser(reader, after.officerId);

  const retimed = after.dueFrom !== before.dueFrom || after.dueTo !== before.dueTo;
  const next = retimed ? { ...after, night: await nightOf(reader, after) } : after;
  if (!after.scheduleId) return next;
  const alone = new Set(before.alone);
  if (retimed) alone.add('window');
  if (reworked) alone.add('work');
  if (after.officerId !== before.officerId) alone.add('officer');
  return alone.size ? { ...next, alone: [...alone] } : next;
}
