import { z } from 'zod';
import { CLOCK_TOLERANCE_MS, deviceFlags, joinFlags, type Flag } from '../flags';
import { distanceM, FAR_FROM_PROPERTY_M, roundMetres, type LatLng } from '../geo';
import { LIMITS } from '../limits';
import {
  ALARM_ACTION_INPUTS,
  ALARM_STATUSES,
  outcomeField,
  type Alarm,
  type AlarmAction,
  type AlarmEvent,
  type AlarmOutcome,
} from '../records/alarm';
import { requiredText } from '../records/fields';
import { Refusal } from '../refusal';
import { spanMs, type Instant } from '../time';
import { ALARM_EVENT_LABELS } from './labels';
import { findEvent, silencedReceipt, officerProgress, statusAfter, type Actor } from './progress';

export type DatedAlarmAction = AlarmAction & { changeId: string; at: Instant };
type Step = Extract<DatedAlarmAction, { name: 'status' }>;

export interface ActionContext {
  actor: Actor;
  /** The record's property, for an action that is `measured`. */
  property: LatLng | null;
  /** What only the server knows, such as a shift that someone else ended. */
  flags?: Flag[];
  receivedAt?: Instant;
}

const append = (alarm: Alarm, event: AlarmEvent): Alarm => ({
  ...alarm,
  timeline: [...alarm.timeline, event],
});

function close(alarm: Alarm, event: AlarmEvent, outcome: AlarmOutcome): Alarm {
  if (alarm.status === 'cleared') return append(alarm, { ...event, outcome });
  return {
    ...append(alarm, { ...event, outcome }),
    status: 'cleared',
    outcome,
    statusTimes: { ...alarm.statusTimes, cleared: event.at },
  };
}

function clearing(step: Step): { outcome: AlarmOutcome; note: string } {
  if (!step.outcome) throw new Refusal('outcome_required', 'Choose an outcome to clear the alarm.');
  if (!step.narrative) {
    throw new Refusal('narrative_required', 'Describe what you found to clear the alarm.');
  }
  return { outcome: step.outcome, note: step.narrative };
}

function withPlace(event: AlarmEvent, step: Step, property: LatLng | null): AlarmEvent {
  const { lat, lng, accuracyM } = step;
  const flagged = (flag: Flag): Flag[] =>
    step.status === 'on_scene' ? [...event.flags, flag] : event.flags;
  if (lat === null || lng === null) return { ...event, flags: flagged('no_position') };
  if (!property) return { ...event, lat, lng, accuracyM };
  const distance = roundMetres(distanceM({ lat, lng }, property));
  const flags = distance > FAR_FROM_PROPERTY_M ? flagged('far_from_property') : event.flags;
  return { ...event, lat, lng, accuracyM, distanceM: distance, flags };
}

function takeStep(alarm: Alarm, step: Step, bare: AlarmEvent, property: LatLng | null): Alarm {
  const progress = officerProgress(alarm);
  const next = statusAfter(progress);
  if (step.status === progress) return alarm;
  if (step.status !== next) {
    const backward = ALARM_STATUSES.indexOf(step.status) < ALARM_STATUSES.indexOf(progress);
    // The same step from a second phone, delivered late, is a repeat and not a step back. Our app,
    // which names the shift, only ever steps forward from what it knows.
    const overtakenAt = findEvent(alarm, statusAfter(step.status) ?? step.status)?.at ?? '';
    if (backward && (step.shiftId || step.at < overtakenAt)) return alarm;
    throw new Refusal(
      'invalid_transition',
      backward || !next
        ? `The alarm is already at ${ALARM_EVENT_LABELS[progress]} and cannot go back.`
        : `Steps cannot be skipped. The next step is ${ALARM_EVENT_LABELS[next]}.`,
    );
  }

  const cleared = next === 'cleared' ? clearing(step) : null;
  // A step dated before the one that led to it would shorten the response time. The clock need not be
  // wrong: a second phone may have repeated that step later, and delivered it first.
  const backdated = spanMs(step.at, findEvent(alarm, progress)?.at ?? step.at) > CLOCK_TOLERANCE_MS;
  const flags = joinFlags(bare.flags, backdated ? ['out_of_order'] : []);
  const event = {
    ...withPlace({ ...bare, flags }, step, property),
    ...(cleared && { ...cleared, policeReference: step.policeReference }),
  };
  const statusTimes = { ...alarm.statusTimes, [next]: alarm.statusTimes[next] ?? step.at };
  const closedAt = alarm.statusTimes.cleared;
  if (closedAt) {
    const late = append(alarm, { ...event, flags: [...event.flags, 'after_stand_down'] });
    return step.at <= closedAt ? { ...late, statusTimes } : late;
  }
  return cleared
    ? close(alarm, event, cleared.outcome)
    : { ...append(alarm, event), status: next, statusTimes };
}

/**
 * The alarm after an action, or the same object if the action changes nothing. The server runs it to
 * decide, and the phone to show unsent actions on top of the server's copy.
 */
export function applyAlarmAction(
  alarm: Alarm,
  action: DatedAlarmAction,
  { actor, property, flags = [], receivedAt }: ActionContext,
): Alarm {
  const assignee = alarm.assignedTo === actor.id;
  const supervisor = actor.role === 'supervisor';
  const event = (type: AlarmEvent['type'], details?: Partial<AlarmEvent>): AlarmEvent => ({
    id: action.changeId,
    type,
    at: action.at,
    by: actor.id,
    byName: actor.displayName,
    clockOffsetMs: action.clockOffsetMs,
    ...(action.heardAt && { heardAt: action.heardAt }),
    ...(receivedAt && { receivedAt }),
    flags: joinFlags(deviceFlags(action, action.at), flags),
    ...details,
  });

  const officersOwn = ['status', 'received', 'decline'].includes(action.name);
  const standsDown = supervisor && action.name === 'status' && action.status === 'cleared';
  if (officersOwn && !assignee && !standsDown) {
    throw new Refusal('forbidden', 'Only the officer that the alarm is assigned to can do this.');
  }
  if (!officersOwn && !supervisor) throw new Refusal('forbidden', 'Only a supervisor can do this.');
  if (alarm.timeline.some(({ id, by }) => id === action.changeId && by === actor.id)) return alarm;

  const open = alarm.status !== 'cleared';
  switch (action.name) {
    case 'status': {
      if (assignee) return takeStep(alarm, action, event(action.status), property);
      const { outcome, note } = clearing(action);
      return open ? close(alarm, event('stood_down', { note }), outcome) : alarm;
    }
    case 'received': {
      // The first receipt stands, unless another device of the officer's rings where that one did not.
      const news = !findEvent(alarm, 'received') || (silencedReceipt(alarm) && !action.silenced);
      const receipt = event('received');
      if (action.silenced) receipt.flags.push('silenced');
      return news ? append(alarm, receipt) : alarm;
    }
    case 'decline':
      return append(alarm, event('declined', { note: action.reason }));
    case 'respond':
      return open ? append(alarm, event('responded', { concern: action.concern })) : alarm;
    case 'stand-down':
      return open
        ? close(alarm, event('stood_down', { note: action.reason }), action.outcome)
        : alarm;
    case 'reassign':
      if (!open) throw new Refusal('invalid_transition', 'This alarm has already been cleared.');
      return {
        ...close(
          alarm,
          event('reassigned', { note: action.reason, to: action.assignedTo }),
          'other',
        ),
        reassignedTo: action.newAlarmId ?? action.changeId,
      };
  }
}

/** Notes on an open alarm that its officer's shift or sign-in ended. */
export function leaveBehind(alarm: Alarm, officer: Actor, id: string, at: Instant): Alarm {
  if (alarm.status === 'cleared' || alarm.timeline.at(-1)?.type === 'left_behind') return alarm;
  const { id: by, displayName: byName } = officer;
  return append(alarm, { id, type: 'left_behind', at, by, byName, flags: [] });
}

/** What the officer gives to clear an alarm. */
export const clearingInput = z.object({
  outcome: outcomeField,
  narrative: requiredText('what you found and did', LIMITS.narrativeCharacters),
  policeReference: ALARM_ACTION_INPUTS.status.shape.policeReference,
});
export type ClearingInput = z.output<typeof clearingInput>;
export type ClearingDraft = Partial<z.input<typeof clearingInput>>;
