import {
  ALARM_CONCERN_LABELS,
  ALARM_TYPE_LABELS,
  awaitsAnswer,
  callOff,
  hasDroppedOut,
  SECOND,
  unansweredConcerns,
  type Alarm,
  type ConcernOfAlarm,
  type Instant,
  type User,
} from '@patrol/core';
import { DISPATCH_PATIENCE_MS } from '../sync/setAside';
import {
  officerOf,
  ORDER_LABELS,
  orderState,
  placeOf,
  type AlarmView,
} from '../work/queries/alarms';
import type { AlarmPush } from './gateway';

/** An order that takes longer than this to leave is not just on a slow link. */
const SENDING_GRACE_MS = 10 * SECOND;

export interface AlarmNews {
  live: AlarmView[];
  /** The user's own alarms whose stand-down they have not yet confirmed reading. */
  calledOff: AlarmView[];
  /** Empty if the server was never restored. */
  restoredAt: Instant;
}

/** It may have been dealt with in the time that the restore lost, so it is shown but rings nobody. */
export const cameBack = ({ sentAt, timeline }: Alarm, restoredAt: Instant): boolean =>
  sentAt !== null && sentAt < restoredAt && timeline.every(({ at }) => at < restoredAt);

const lines = (...parts: (string | null | undefined)[]): string => parts.filter(Boolean).join('\n');

export const alarmTitle = ({ alarm }: AlarmView): string =>
  alarm.type === 'other' ? 'Alarm' : `${ALARM_TYPE_LABELS[alarm.type]} alarm`;

const dispatchPush = (view: AlarmView): AlarmPush => ({
  id: `alarm/${view.alarm.id}`,
  alarmId: view.alarm.id,
  reason: 'dispatched',
  title: `${alarmTitle(view)}: ${placeOf(view)}`,
  body: lines(view.property?.address, view.alarm.note),
  ring: 'untilAnswered',
});

function callOffPush(view: AlarmView, restoredAt: Instant): AlarmPush {
  const { alarm } = view;
  const event = callOff(alarm);
  const what = event?.type === 'reassigned' ? 'Another officer has been sent.' : 'Do not go in.';
  return {
    id: `alarm/${alarm.id}/called_off`,
    alarmId: alarm.id,
    reason: 'called_off',
    title: `Stand down: ${placeOf(view)}`,
    body: lines(what, event && `${event.byName}: ${event.note}`),
    ring: hasDroppedOut(alarm) || cameBack(alarm, restoredAt) ? 'quiet' : 'once',
  };
}

const concernPush = (view: AlarmView, { kind, since, note }: ConcernOfAlarm): AlarmPush => ({
  id: `alarm/${view.alarm.id}/${kind}/${since}`,
  alarmId: view.alarm.id,
  reason: kind,
  title: `${ALARM_CONCERN_LABELS[kind]}: ${placeOf(view)}`,
  body: lines(`${alarmTitle(view)}, ${officerOf(view)}`, note),
  ring: 'untilAnswered',
});

export const UNSENT_ADVICE = {
  trying: 'The officer has not been told. Call them, or find a signal.',
  held: 'It has waited over 5 minutes. Send it now, or withdraw it.',
  refused: 'The server refused it. The officer has not been told.',
};

function unsentPushes(view: AlarmView, now: number): AlarmPush[] {
  const { alarm, unsent } = view;
  if (!unsent) return [];
  const state = orderState(unsent, now);
  const { askAfter, madeAt } = unsent.entry;
  const givenAt = askAfter === null ? madeAt : askAfter - DISPATCH_PATIENCE_MS;
  if (state === 'trying' && now - givenAt < SENDING_GRACE_MS) return [];
  return [
    {
      id: `alarm/${alarm.id}/not_sent/${unsent.entry.changeId}/${state}`,
      alarmId: alarm.id,
      reason: 'not_sent',
      title: `${ORDER_LABELS[unsent.kind]} not sent: ${placeOf(view)}`,
      body: UNSENT_ADVICE[state],
      ring: 'once',
    },
  ];
}

/** Everything that calls for this user at this moment, most pressing first. */
export function pushesFor(user: User, news: AlarmNews, now: number): AlarmPush[] {
  const { live, calledOff, restoredAt } = news;
  const current = live.filter(({ alarm }) => !cameBack(alarm, restoredAt));
  const own = current.filter(({ alarm }) => alarm.assignedTo === user.id);
  const watched = user.role === 'supervisor' ? current.filter((view) => !own.includes(view)) : [];
  return [
    ...own.filter(({ alarm }) => awaitsAnswer(alarm)).map(dispatchPush),
    ...calledOff.map((view) => callOffPush(view, restoredAt)),
    ...live.flatMap((view) => unsentPushes(view, now)),
    ...watched.flatMap((view) =>
      unansweredConcerns(view.alarm, now).map((concern) => concernPush(view, concern)),
    ),
  ];
}
