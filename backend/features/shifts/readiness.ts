import { parseOrRefuse, readinessInput, Refusal } from '@patrol/core';
import { notYours, type ChangeRule } from '../../records/rule';

/** A fact that never conflicts: the phone's latest check stands, whatever the order of arrival. */
export const changeReadiness: ChangeRule = async (writer, user, { id, record }) => {
  if (!record) throw new Refusal('forbidden', "A phone's check cannot be deleted.");
  const current = await writer.get('readiness', id);
  if (current && current.userId !== user.id) throw notYours('readiness');
  const input = parseOrRefuse(readinessInput, { ...current, ...record });
  const shift = await writer.parent('shift', input.shiftId);
  if (shift.userId !== user.id) throw notYours('shift');
  if (current && current.checkedAt > input.checkedAt) return;
  // A check dated ahead would hide every one that follows it.
  const checkedAt = input.checkedAt < writer.instant ? input.checkedAt : writer.instant;
  writer.put('readiness', { id, ...input, checkedAt, userId: user.id, updatedAt: '' });
};
