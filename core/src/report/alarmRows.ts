import {
  ALARM_CONCERN_LABELS,
  ALARM_EVENT_LABELS,
  ALARM_OUTCOME_LABELS,
  ALARM_TYPE_LABELS,
} from '../alarm/labels';
import { callOff, findEvent } from '../alarm/progress';
import { lateArrival } from '../clock';
import { CLOCK_TOLERANCE_MS } from '../flags';
import type { Alarm, AlarmEvent } from '../records/alarm';
import {
  describeBetween,
  describeDuration,
  describeSpan,
  printedSpanMs,
  spanMs,
  type Instant,
} from '../time';
import { cautionIf, describePlace, fact, flagLabels, type Fact, type FormatTime } from './facts';

export interface AlarmRow {
  id: string;
  type: AlarmEvent['type'];
  label: string;
  at: Instant;
  time: string;
  /** Since the first dispatch; null for that dispatch itself. */
  elapsed: string | null;
  byName: string;
  place: string | null;
  /** When it reached the server, if that was late. */
  arrival: string | null;
  /** A reason, or the clearing narrative. */
  note: string | null;
  cautions: string[];
}

const sinceDispatch = (alarm: Alarm, at: Instant): string =>
  describeBetween(alarm.firstDispatchedAt, at);

function sendingDelay({ createdAt, sentAt }: Alarm): string[] {
  const delay = spanMs(createdAt, sentAt ?? createdAt);
  return cautionIf(delay > CLOCK_TOLERANCE_MS, `Sent out ${describeSpan(delay)} later`);
}

/** What happened, by the time it happened. A step that was never taken has no row. */
export function alarmRows(alarm: Alarm, formatTime: FormatTime): AlarmRow[] {
  // The dispatch leads even where a phone's clock dates a step before it.
  const order = ({ type, at }: AlarmEvent): number => (type === 'dispatched' ? 0 : Date.parse(at));
  return [...alarm.timeline]
    .sort((a, b) => order(a) - order(b))
    .map((event) => {
      const { id, type, at, byName, distanceM, accuracyM, concern } = event;
      const dispatch = type === 'dispatched';
      return {
        id,
        type,
        label: ALARM_EVENT_LABELS[type],
        at,
        time: formatTime(at),
        elapsed: dispatch && !alarm.reassignedFrom ? null : sinceDispatch(alarm, at),
        byName,
        place: distanceM === undefined ? null : describePlace(distanceM, accuracyM, 'the property'),
        arrival: lateArrival(at, event.receivedAt, formatTime),
        note: event.note ?? (concern ? ALARM_CONCERN_LABELS[concern] : null),
        cautions: [...flagLabels(event.flags), ...(dispatch ? sendingDelay(alarm) : [])],
      };
    });
}

export function alarmFacts(alarm: Alarm, formatTime: FormatTime): Fact[] {
  const calledOff = callOff(alarm);
  const step = (label: string, event: AlarmEvent | undefined, otherwise: string): Fact[] =>
    fact(label, event ? sinceDispatch(alarm, event.at) : otherwise, {
      detail: event ? lateArrival(event.at, event.receivedAt, formatTime) : null,
      cautions: flagLabels(event?.flags ?? []),
    });
  return [
    ...fact('Alarm type', ALARM_TYPE_LABELS[alarm.type]),
    ...fact('Dispatched', formatTime(alarm.firstDispatchedAt), {
      detail: alarm.reassignedFrom && `Passed to this officer ${formatTime(alarm.createdAt)}`,
    }),
    ...step('Time to acknowledge', findEvent(alarm, 'acknowledged'), 'Not acknowledged'),
    ...step('Time to scene', findEvent(alarm, 'on_scene'), 'No arrival recorded'),
    ...fact('Outcome', alarm.outcome ? ALARM_OUTCOME_LABELS[alarm.outcome] : 'Still open', {
      cautions: calledOff ? [`${ALARM_EVENT_LABELS[calledOff.type]} by ${calledOff.byName}`] : [],
    }),
    ...fact('Police reference', findEvent(alarm, 'cleared')?.policeReference),
  ];
}

/** An alarm that took the officer away. It may be another client's, so its place is not named. */
export function interruptionFacts(alarms: Alarm[], formatTime: FormatTime): Fact[] {
  return alarms.flatMap(({ statusTimes: { dispatched, acknowledged = dispatched, cleared } }) =>
    fact(
      'Called to an alarm',
      `${formatTime(acknowledged)}${cleared ? ` to ${formatTime(cleared)}` : ''}`,
      {
        detail: cleared
          ? describeDuration(printedSpanMs(acknowledged, cleared))
          : 'Not cleared yet',
      },
    ),
  );
}
