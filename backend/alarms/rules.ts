import {
  applyAlarmAction,
  dispatchInput,
  draftAlarmReport,
  joinFlags,
  newAlarm,
  owesReport,
  parseEdit,
  Refusal,
  successorAlarm,
  type Alarm,
  type DatedAlarmAction,
  type DispatchInput,
  type User,
} from '@patrol/core';
import { requireActiveUser } from '../accounts/users';
import type { Ledger } from '../records/ledger';
import {
  editedBy,
  eventFlags,
  requireSupervisor,
  saveAdminEdit,
  type ChangeRule,
} from '../records/rule';
import { approvalFlags, generateDraft } from '../reports/generated';
import { dutyFlags } from '../shifts/duty';

async function dispatched(
  ledger: Ledger,
  user: User,
  id: string,
  input: DispatchInput,
): Promise<Alarm> {
  await ledger.parent('property', input.propertyId);
  await ledger.parent('user', input.assignedTo);
  const at = input.createdAt && input.createdAt < ledger.instant ? input.createdAt : ledger.instant;
  return { ...newAlarm(id, input, user, at), sentAt: ledger.instant };
}

/** Dispatches an alarm, or corrects its type or note. All else has its own route. */
export const changeAlarm: ChangeRule = async (ledger, user, change) => {
  requireSupervisor(user);
  if (!change.record) throw new Refusal('forbidden', 'An alarm cannot be deleted. Stand it down.');
  const current = await editedBy(ledger, 'alarm', change);
  if (current && !change.baseUpdatedAt) return;

  const input = parseEdit(dispatchInput, current, change.record);
  if (!current) {
    if (!change.replay) await requireActiveUser(ledger, input.assignedTo);
    ledger.put('alarm', await dispatched(ledger, user, change.id, input));
    return;
  }
  if (input.propertyId !== current.propertyId || input.assignedTo !== current.assignedTo) {
    throw new Refusal(
      'invalid',
      'An alarm keeps its property and officer. Reassign it, or stand it down and dispatch anew.',
    );
  }
  const next = { ...current, type: input.type, note: input.note };
  saveAdminEdit(ledger, user, { ...change, kind: 'alarm' }, current, next);
};

async function alarmFor(
  ledger: Ledger,
  user: User,
  id: string,
  action: DatedAlarmAction,
): Promise<Alarm> {
  const withdrawn = action.name === 'stand-down' && action.dispatch;
  if (!withdrawn || (await ledger.get('alarm', id))) return ledger.parent('alarm', id);
  requireSupervisor(user);
  return dispatched(ledger, user, id, withdrawn);
}

async function handOver(
  ledger: Ledger,
  user: User,
  alarm: Alarm,
  action: Extract<DatedAlarmAction, { name: 'reassign' }>,
): Promise<void> {
  const id = action.newAlarmId ?? action.changeId;
  if (await ledger.get('alarm', id)) {
    throw new Refusal('conflict', 'Another alarm already has the id given for the new one.');
  }
  await ledger.parent('user', action.assignedTo);
  if (!action.replay) await requireActiveUser(ledger, action.assignedTo);
  const at = action.at < ledger.instant ? action.at : ledger.instant;
  const successor = successorAlarm(id, alarm, action.assignedTo, user, at);
  ledger.put('alarm', { ...successor, sentAt: ledger.instant });
}

export async function actOnAlarm(
  ledger: Ledger,
  user: User,
  id: string,
  action: DatedAlarmAction,
): Promise<Alarm> {
  const alarm = await alarmFor(ledger, user, id, action);
  const context = { actor: user, property: await ledger.parent('property', alarm.propertyId) };
  // Tried first, so that a repeat or somebody else's step is never blamed on a missing shift.
  if (applyAlarmAction(alarm, action, context) === alarm) return alarm;

  const isStep = action.name === 'status' && alarm.assignedTo === user.id;
  const flags = joinFlags(
    isStep ? await dutyFlags(ledger, user.id, action.at, action.shiftId) : [],
    isStep && !context.property.active ? ['property_retired'] : [],
    eventFlags(action, action.at, ledger.now),
    await approvalFlags(ledger, id, alarm.assignedTo),
  );
  const next = ledger.put('alarm', applyAlarmAction(alarm, action, { ...context, flags }));
  if (action.name === 'reassign') await handOver(ledger, user, alarm, action);
  if (owesReport(next)) await generateDraft(ledger, draftAlarmReport(next));
  return next;
}
