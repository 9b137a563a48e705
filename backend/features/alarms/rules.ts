import {
  applyAlarmAction,
  dispatchInput,
  draftAlarmReport,
  isInFuture,
  joinFlags,
  newAlarm,
  owesReport,
  parseEdit,
  Refusal,
  successorAlarm,
  type Alarm,
  type DatedAlarmAction,
  type DispatchInput,
  type Instant,
  type User,
} from '@patrol/core';
import { requireActiveUser } from '../accounts/users';
import type { Writer } from '../../records/writer';
import {
  editedBy,
  eventFlags,
  requireSupervisor,
  saveAdminEdit,
  type ChangeRule,
} from '../../records/rule';
import { lateFlags, generateDraft } from '../reports/generated';
import { dutyFlags } from '../shifts/duty';

async function dispatched(
  writer: Writer,
  user: User,
  id: string,
  input: DispatchInput,
): Promise<Alarm> {
  await writer.parent('property', input.propertyId);
  await writer.parent('user', input.assignedTo);
  const at = input.createdAt && input.createdAt < writer.instant ? input.createdAt : writer.instant;
  return { ...newAlarm(id, input, user, at), sentAt: writer.instant };
}

/** Dispatches an alarm, or corrects its type or note. All else has its own route. */
export const changeAlarm: ChangeRule = async (writer, user, change) => {
  requireSupervisor(user);
  if (!change.record) throw new Refusal('forbidden', 'An alarm cannot be deleted. Stand it down.');
  const current = await editedBy(writer, 'alarm', change);
  if (current && !change.baseUpdatedAt) return;

  const input = parseEdit(dispatchInput, current, change.record);
  if (!current) {
    await requireActiveUser(writer, input.assignedTo);
    writer.put('alarm', await dispatched(writer, user, change.id, input));
    return;
  }
  if (input.propertyId !== current.propertyId || input.assignedTo !== current.assignedTo) {
    throw new Refusal(
      'invalid',
      'An alarm keeps its property and officer. Reassign it, or stand it down and dispatch anew.',
    );
  }
  const next = { ...current, type: input.type, note: input.note };
  saveAdminEdit(writer, user, { ...change, kind: 'alarm' }, current, next);
};

async function alarmFor(
  writer: Writer,
  user: User,
  id: string,
  action: DatedAlarmAction,
): Promise<Alarm> {
  const withdrawn = action.name === 'stand-down' && action.dispatch;
  if (!withdrawn || (await writer.get('alarm', id))) return writer.parent('alarm', id);
  requireSupervisor(user);
  return dispatched(writer, user, id, withdrawn);
}

async function handOver(
  writer: Writer,
  user: User,
  alarm: Alarm,
  action: Extract<DatedAlarmAction, { name: 'reassign' }>,
): Promise<void> {
  const id = action.newAlarmId ?? action.changeId;
  const taken = await writer.get('alarm', id);
  // After a restore it may have come back from its officer's phone.
  if (taken?.reassignedFrom === alarm.id) return;
  if (taken) {
    throw new Refusal('conflict', 'Another alarm already has the id given for the new one.');
  }
  await requireActiveUser(writer, action.assignedTo);
  const at = action.at < writer.instant ? action.at : writer.instant;
  const successor = successorAlarm(id, alarm, action.assignedTo, user, at);
  writer.put('alarm', { ...successor, sentAt: writer.instant });
}

export async function actOnAlarm(
  writer: Writer,
  user: User,
  id: string,
  action: DatedAlarmAction,
): Promise<Alarm> {
  const alarm = await alarmFor(writer, user, id, action);
  const context = { actor: user, property: await writer.parent('property', alarm.propertyId) };
  // Tried first, so that a repeat or somebody else's step is never blamed on a missing shift.
  if (applyAlarmAction(alarm, action, context) === alarm) return alarm;

  const isStep = action.name === 'status' && alarm.assignedTo === user.id;
  const flags = joinFlags(
    isStep ? await dutyFlags(writer, user.id, action.at, action.shiftId) : [],
    isStep && !context.property.active ? ['property_retired'] : [],
    eventFlags(action, action.at, writer.now),
    await lateFlags(writer, id, alarm.assignedTo),
  );
  const next = writer.put(
    'alarm',
    applyAlarmAction(alarm, action, { ...context, flags, receivedAt: writer.instant }),
  );
  if (action.name === 'reassign') await handOver(writer, user, alarm, action);
  if (owesReport(next)) await generateDraft(writer, draftAlarmReport(next));
  return next;
}

/** An open alarm that is dated in the future would never call for a supervisor. */
export async function redateAlarm(writer: Writer, id: string): Promise<void> {
  const alarm = await writer.found('alarm', id);
  if (alarm.status === 'cleared' || !isInFuture(alarm.createdAt, writer.now)) return;
  const byNow = (at: Instant): Instant => (at < writer.instant ? at : writer.instant);
  const times = Object.entries(alarm.statusTimes).map(([status, at]) => [status, byNow(at)]);
  writer.put('alarm', {
    ...alarm,
    createdAt: writer.instant,
    sentAt: writer.instant,
    firstDispatchedAt: byNow(alarm.firstDispatchedAt),
    statusTimes: { ...Object.fromEntries(times), dispatched: writer.instant },
    timeline: alarm.timeline.map((event) =>
      event.at > writer.instant
        ? {
            ...event,
            at: writer.instant,
            receivedAt: writer.instant,
            flags: joinFlags(event.flags, ['server_clock']),
          }
        : event,
    ),
  });
}
