import { z } from 'zod';
import type { Flag } from '../flags';
import { LIMITS } from '../limits';
import type { Instant } from '../time';
import {
  changeIdField,
  chosenId,
  clockFields,
  idField,
  instantField,
  optionalText,
  orNull,
  requiredText,
  whereaboutsFields,
  type Received,
  type Stored,
} from './fields';

export const ALARM_TYPES = ['intrusion', 'fire', 'panic', 'other'] as const;
export type AlarmType = (typeof ALARM_TYPES)[number];

export const ALARM_STATUSES = [
  'dispatched',
  'acknowledged',
  'en_route',
  'on_scene',
  'cleared',
] as const;
export type AlarmStatus = (typeof ALARM_STATUSES)[number];

export const ALARM_OUTCOMES = ['false_alarm', 'secured', 'police_called', 'other'] as const;
export type AlarmOutcome = (typeof ALARM_OUTCOMES)[number];

/** Why an open alarm needs a supervisor. */
export const ALARM_CONCERNS = [
  'declined',
  'left_behind',
  'silenced',
  'unacknowledged',
  'not_on_scene',
] as const;
export type AlarmConcern = (typeof ALARM_CONCERNS)[number];

export const dispatchInput = z.object({
  propertyId: chosenId('a property'),
  type: z.enum(ALARM_TYPES, 'Choose the type of alarm.'),
  assignedTo: chosenId('an officer'),
  note: optionalText(),
  createdAt: orNull(instantField),
});
export type DispatchInput = z.output<typeof dispatchInput>;

export const outcomeField = z.enum(ALARM_OUTCOMES, 'Choose an outcome.');
const reason = requiredText('a reason', LIMITS.noteCharacters);
const event = z.object({
  changeId: changeIdField.optional(),
  at: instantField.optional(),
  ...clockFields,
});

/** What can be done to an alarm. Each key is the last segment of its route. */
export const ALARM_ACTION_INPUTS = {
  status: event.extend({
    status: z.enum(ALARM_STATUSES, 'Give the next status.'),
    shiftId: orNull(idField),
    outcome: orNull(outcomeField),
    narrative: optionalText(LIMITS.narrativeCharacters),
    policeReference: optionalText(LIMITS.nameCharacters),
    ...whereaboutsFields,
  }),
  /** `silenced`: the phone has the alarm, but its settings kept it from ringing. */
  received: event.extend({ silenced: z.boolean().optional() }),
  decline: event.extend({ reason }),
  respond: event.extend({ concern: z.enum(ALARM_CONCERNS) }),
  'stand-down': event.extend({
    outcome: outcomeField,
    reason,
    /** Given for a dispatch that may never have arrived: if unknown, it is stored already stood down. */
    dispatch: dispatchInput.optional(),
  }),
  reassign: event.extend({
    assignedTo: chosenId('an officer'),
    reason,
    /** It is also the new alarm's id, unless that is given. */
    changeId: idField.optional(),
    newAlarmId: idField.optional(),
  }),
};
export type AlarmActionName = keyof typeof ALARM_ACTION_INPUTS;

export type AlarmAction = {
  [Name in AlarmActionName]: { name: Name } & z.output<(typeof ALARM_ACTION_INPUTS)[Name]>;
}[AlarmActionName];

export interface AlarmEvent extends Received {
  /** The `changeId` of the action that made it. */
  id: string;
  type:
    | AlarmStatus
    | 'received'
    | 'declined'
    | 'left_behind'
    | 'responded'
    | 'stood_down'
    | 'reassigned';
  at: Instant;
  by: string;
  byName: string;
  /** A reason, or the clearing narrative. */
  note?: string | null;
  outcome?: AlarmOutcome | null;
  policeReference?: string | null;
  concern?: AlarmConcern;
  /** The officer whom a reassignment sent. */
  to?: string;
  lat?: number | null;
  lng?: number | null;
  accuracyM?: number | null;
  distanceM?: number;
  clockOffsetMs?: number | null;
  heardAt?: Instant;
  flags: Flag[];
}

export interface Alarm extends Stored, DispatchInput {
  createdAt: Instant;
  dispatchedBy: string;
  status: AlarmStatus;
  statusTimes: { dispatched: Instant } & Partial<Record<AlarmStatus, Instant>>;
  outcome: AlarmOutcome | null;
  /** When the server took it. Null on the supervisor's phone until then. */
  sentAt: Instant | null;
  /** The response clock, which a reassignment does not restart. */
  firstDispatchedAt: Instant;
  reassignedFrom: string | null;
  reassignedTo: string | null;
  /** In order of arrival. */
  timeline: AlarmEvent[];
}
