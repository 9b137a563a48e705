import {
  ALARM_CONCERNS,
  ALARM_STATUSES,
  type Alarm,
  type AlarmConcern,
  type AlarmEvent,
} from '../records/alarm';
import { MINUTE, toInstant, type Instant } from '../time';
import { findEvent, officerProgress, silencedReceipt } from './progress';

const ACKNOWLEDGE_WITHIN_MS = 2 * MINUTE;
const ON_SCENE_WITHIN_MS = 20 * MINUTE;

export interface ConcernOfAlarm {
  kind: AlarmConcern;
  since: Instant;
  /** The officer's reason for declining. */
  note: string | null;
  /** The supervisor who took charge of it. Until one does, it rings them all. */
  response: AlarmEvent | null;
}

const isStep = ({ type }: AlarmEvent): boolean => ALARM_STATUSES.some((status) => status === type);

/** The officer's last decline or going off duty, unless they have taken a step since. */
export function dropOut(alarm: Alarm, type: 'declined' | 'left_behind'): AlarmEvent | null {
  const event = alarm.timeline.filter((candidate) => candidate.type === type).at(-1);
  if (!event) return null;
  // A step made earlier with no signal can arrive later, and lifts nothing.
  const later = alarm.timeline.slice(alarm.timeline.indexOf(event) + 1);
  return later.some((step) => isStep(step) && step.at >= event.at) ? null : event;
}

export const hasDroppedOut = (alarm: Alarm): boolean =>
  Boolean(dropOut(alarm, 'declined') ?? dropOut(alarm, 'left_behind'));

function onSceneBy(firstDispatchedAt: Instant, sentAt: Instant): number {
  const due = Date.parse(firstDispatchedAt) + ON_SCENE_WITHIN_MS;
  // An officer who is called only after the time has run out gets the full time.
  return Date.parse(sentAt) < due ? due : Date.parse(sentAt) + ON_SCENE_WITHIN_MS;
}

/** Why an open alarm needs a supervisor now, gravest first. */
export function alarmConcerns(alarm: Alarm, now: number): ConcernOfAlarm[] {
  const { sentAt, timeline } = alarm;
  if (alarm.status === 'cleared' || !sentAt) return [];

  const concern = (kind: AlarmConcern, since: Instant, cause?: AlarmEvent): ConcernOfAlarm => ({
    kind,
    since,
    note: cause?.note ?? null,
    // A response answers only what came before it, so a second decline rings again.
    response:
      timeline
        .slice(cause ? timeline.indexOf(cause) : 0)
        .find((event) => event.type === 'responded' && event.concern === kind) ?? null,
  });
  const overdue = (kind: AlarmConcern, due: number): ConcernOfAlarm[] =>
    now >= due ? [concern(kind, toInstant(due))] : [];

  return ALARM_CONCERNS.flatMap((kind) => {
    if (kind === 'declined' || kind === 'left_behind') {
      const cause = dropOut(alarm, kind);
      return cause ? [concern(kind, cause.at, cause)] : [];
    }
    const unanswered = officerProgress(alarm) === 'dispatched' && !hasDroppedOut(alarm);
    if (kind === 'silenced') {
      const receipt = unanswered && silencedReceipt(alarm);
      return receipt ? [concern(kind, receipt.at, receipt)] : [];
    }
    if (kind === 'unacknowledged') {
      return unanswered ? overdue(kind, Date.parse(sentAt) + ACKNOWLEDGE_WITHIN_MS) : [];
    }
    const arrived = findEvent(alarm, 'on_scene');
    return arrived ? [] : overdue(kind, onSceneBy(alarm.firstDispatchedAt, sentAt));
  });
}

export const unansweredConcerns = (alarm: Alarm, now: number): ConcernOfAlarm[] =>
  alarmConcerns(alarm, now).filter(({ response }) => !response);

/** The assignee's phone rings for as long as this holds. */
export const awaitsAnswer = (alarm: Alarm): boolean =>
  alarm.status === 'dispatched' && alarm.sentAt !== null && !dropOut(alarm, 'declined');
