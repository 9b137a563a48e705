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
import type { Reader } from '../../records/reader';
import { editedBy, requireSupervisor, saveAdminEdit, type ChangeRule } from '../../records/rule';

/** Past work refers to these records, so deleting one only retires it. */
const RETIRED = { active: false };

export async function activeRoute(reader: Reader, propertyId: string): Promise<Checkpoint[]> {
  const checkpoints = await reader.checkpointsAt(propertyId);
  return checkpoints.filter(({ active }) => active).sort(inRouteOrder);
}

export const changeClient: ChangeRule = async (writer, user, change) => {
  requireSupervisor(user);
  const current = await editedBy(writer, 'client', change);
  if (!current && !change.record) return;
  const input = parseEdit(clientInput, current, change.record ?? RETIRED);
  const createdAt = current?.createdAt ?? writer.instant;
  const next = { id: change.id, ...input, createdAt, updatedAt: '' };
  saveAdminEdit(writer, user, { ...change, kind: 'client' }, current, next);
};

export const changeProperty: ChangeRule = async (writer, user, change) => {
  requireSupervisor(user);
  const current = await editedBy(writer, 'property', change);
  if (!current && !change.record) return;
  const input = parseEdit(propertyInput, current, change.record ?? RETIRED);
  await writer.parent('client', input.clientId);
  await writer.preload('user', input.regularOfficerIds);
  for (const id of input.regularOfficerIds) await writer.parent('user', id);
  const next = { id: change.id, ...input, updatedAt: '' };
  saveAdminEdit(writer, user, { ...change, kind: 'property' }, current, next);
};

export const changeCheckpoint: ChangeRule = async (writer, user, change) => {
  requireSupervisor(user);
  const current = await editedBy(writer, 'checkpoint', change);
  if (!current && !change.record) return;
  const input = parseEdit(checkpointInput, current, change.record ?? RETIRED);
  if (current && current.propertyId !== input.propertyId) {
    throw new Refusal('invalid', 'A checkpoint stays at its property. Retire it and add another.');
  }
  await writer.parent('property', input.propertyId);
  if (input.active && !current?.active) {
    const checkpoints = await writer.checkpointsAt(input.propertyId);
    if (checkpoints.filter(({ active }) => active).length >= LIMITS.checkpointsPerProperty) {
      throw new Refusal(
        'too_many_checkpoints',
        `A property can have at most ${LIMITS.checkpointsPerProperty} checkpoints.`,
      );
    }
  }
  const createdAt = current?.createdAt ?? writer.creationTime();
  const next = { id: change.id, ...input, createdAt, updatedAt: '' };
  saveAdminEdit(writer, user, { ...change, kind: 'checkpoint' }, current, next);
};
