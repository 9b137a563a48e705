import {
  ALARM_STATUSES,
  type Alarm,
  type AlarmEvent,
  type AlarmStatus,
  type DispatchInput,
} from '../records/alarm';
import type { User } from '../records/user';
import type { Instant } from '../time';

export type Actor = Pick<User, 'id' | 'displayName' | 'role'>;

export function newAlarm(id: string, dispatch: DispatchInput, by: Actor, at: Instant): Alarm {
  return {
    id,
    ...dispatch,
    createdAt: at,
    dispatchedBy: by.id,
    status: 'dispatched',
    statusTimes: { dispatched: at },
    outcome: null,
    sentAt: null,
    firstDispatchedAt: at,
    reassignedFrom: null,
    reassignedTo: null,
    timeline: [{ id, type: 'dispatched', at, by: by.id, byName: by.displayName, flags: [] }],
    updatedAt: '',
  };
}

/** The alarm that takes over from a reassigned one. */
export function successorAlarm(
  id: string,
  alarm: Alarm,
  assignedTo: string,
  by: Actor,
  at: Instant,
): Alarm {
  const { propertyId, type, note, firstDispatchedAt } = alarm;
  return {
    ...newAlarm(id, { propertyId, type, note, assignedTo, createdAt: at }, by, at),
    firstDispatchedAt,
    reassignedFrom: alarm.id,
  };
}

export const findEvent = (alarm: Alarm, type: AlarmEvent['type']): AlarmEvent | undefined =>
  alarm.timeline.find((event) => event.type === type);

/** The receipt, if the only device known to have the alarm could not ring. */
export function silencedReceipt({ timeline }: Alarm): AlarmEvent | undefined {
  const latest = timeline.filter(({ type }) => type === 'received').at(-1);
  return latest?.flags.includes('silenced') ? latest : undefined;
}

/** The supervisor's stand-down or reassignment, if that is how the alarm ended. */
export const callOff = (alarm: Alarm): AlarmEvent | undefined =>
  findEvent(alarm, 'stood_down') ?? findEvent(alarm, 'reassigned');

/** The furthest step that the officer took, which a stand-down does not advance. */
export const officerProgress = (alarm: Alarm): AlarmStatus =>
  ALARM_STATUSES.filter((status) => findEvent(alarm, status)).at(-1) ?? 'dispatched';

export const statusAfter = (status: AlarmStatus): AlarmStatus | undefined =>
  ALARM_STATUSES[ALARM_STATUSES.indexOf(status) + 1];

/** An officer who reached the scene writes a report, however the alarm ended. */
export const owesReport = (alarm: Alarm): boolean =>
  alarm.status === 'cleared' && findEvent(alarm, 'on_scene') !== undefined;

/** A status told more finely: how far a dispatch has got, and how the alarm ended. */
export type AlarmStage =
  | 'not_sent'
  | 'sent'
  | 'received'
  | 'received_silently'
  | Exclude<AlarmStatus, 'dispatched'>
  | 'stood_down'
  | 'reassigned';

export function alarmStage(alarm: Alarm): { stage: AlarmStage; since: Instant } {
  const { status, statusTimes, sentAt, createdAt } = alarm;
  const ending = callOff(alarm);
  if (ending) {
    return { stage: ending.type === 'reassigned' ? 'reassigned' : 'stood_down', since: ending.at };
  }
  if (status !== 'dispatched') return { stage: status, since: statusTimes[status] ?? createdAt };
  if (!sentAt) return { stage: 'not_sent', since: createdAt };
  const declined = findEvent(alarm, 'declined');
  const silenced = !declined && silencedReceipt(alarm);
  if (silenced) return { stage: 'received_silently', since: silenced.at };
  const receipt = findEvent(alarm, 'received') ?? declined;
  return receipt ? { stage: 'received', since: receipt.at } : { stage: 'sent', since: sentAt };
}
