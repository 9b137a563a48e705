import {
  checkpointInput,
  clientInput,
  inRouteOrder,
  LIMITS,
  parseEdit,
  propertyInput,
  Refusal,
  type Checkpoint,
} from '@patrol/core';
import type { Reader } from '../records/reader';
import { editedBy, requireSupervisor, saveAdminEdit, type ChangeRule } from '../records/rule';

/** Past work refers to these records, so deleting one only retires it. */
const RETIRED = { active: false };

export async function activeRoute(reader: Reader, propertyId: string): Promise<Checkpoint[]> {
  const checkpoints = await reader.checkpointsAt(propertyId);
  return checkpoints.filter(({ active }) => active).sort(inRouteOrder);
}

export const changeClient: ChangeRule = async (ledger, user, change) => {
  requireSupervisor(user);
  const current = await editedBy(ledger, 'client', change);
  if (!current && !change.record) return;
  const input = parseEdit(clientInput, current, change.record ?? RETIRED);
  const createdAt = current?.createdAt ?? ledger.instant;
  const next = { id: change.id, ...input, createdAt, updatedAt: '' };
  saveAdminEdit(ledger, user, { ...change, kind: 'client' }, current, next);
};

export const changeProperty: ChangeRule = async (ledger, user, change) => {
  requireSupervisor(user);
  const current = await editedBy(ledger, 'property', change);
  if (!current && !change.record) return;
  const input = parseEdit(propertyInput, current, change.record ?? RETIRED);
  await ledger.parent('client', input.clientId);
  await ledger.preload('user', input.regularOfficerIds);
  for (const id of input.regularOfficerIds) await ledger.parent('user', id);
  const next = { id: change.id, ...input, updatedAt: '' };
  saveAdminEdit(ledger, user, { ...change, kind: 'property' }, current, next);
};

export const changeCheckpoint: ChangeRule = async (ledger, user, change) => {
  requireSupervisor(user);
  const current = await editedBy(ledger, 'checkpoint', change);
  if (!current && !change.record) return;
  const input = parseEdit(checkpointInput, current, change.record ?? RETIRED);
  if (current && current.propertyId !== input.propertyId) {
    throw new Refusal('invalid', 'A checkpoint stays at its property. Retire it and add another.');
  }
  await ledger.parent('property', input.propertyId);
  if (input.active && !current?.active) {
    const checkpoints = await ledger.checkpointsAt(input.propertyId);
    if (checkpoints.filter(({ active }) => active).length >= LIMITS.checkpointsPerProperty) {
      throw new Refusal(
        'too_many_checkpoints',
        `A property can have at most ${LIMITS.checkpointsPerProperty} checkpoints.`,
      );
    }
  }
  const createdAt = current?.createdAt ?? ledger.creationTime();
  const next = { id: change.id, ...input, createdAt, updatedAt: '' };
  saveAdminEdit(ledger, user, { ...change, kind: 'checkpoint' }, current, next);
};
