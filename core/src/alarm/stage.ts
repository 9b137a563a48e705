import type { Alarm, AlarmStatus } from '../records/alarm';
import type { Instant } from '../time';
import { callOff, findEvent } from './progress';

/** A status told more finely: how far a dispatch has got, and how the alarm ended. */
export type AlarmStage =
  | 'not_sent'
  | 'sent'
  | 'received'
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
  const receipt = findEvent(alarm, 'received') ?? findEvent(alarm, 'declined');
  return receipt ? { stage: 'received', since: receipt.at } : { stage: 'sent', since: sentAt };
}
