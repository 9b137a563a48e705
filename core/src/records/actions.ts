import type { z } from 'zod';
import { applyAlarmAction, type ActionContext, type DatedAlarmAction } from '../alarm/actions';
import { ALARM_EVENT_LABELS } from '../alarm/labels';
import { newAlarm, type Actor } from '../alarm/progress';
import { withAnswer } from '../concern/state';
import { excusePatrol } from '../patrol/past';
import { closeVisit, withCover } from '../plan/cover';
import { applyReview } from '../report/rules';
import type { Instant } from '../time';
import { ALARM_ACTION_INPUTS, type Alarm, type AlarmActionName } from './alarm';
import { answerInput } from './concern';
import type { Lane } from './kindRow';
import type { Kind, RecordOf } from './kinds';
import { closeInput, excuseInput } from './patrol';
import { coverInput } from './plan';
import { reviewInput } from './report';

/** An action's input once it has its id and its time, from the device or else from the server. */
export type Dated<Input> = Input & { changeId: string; at: Instant };

/** Something done to a record that is more than an edit of its fields. */
export interface ActionRow<K extends Kind = Kind, Schema extends z.ZodType = z.ZodType> {
  kind: K;
  /** Its route, where `:id` stands for the record. */
  path: string;
  access: 'user' | 'supervisor';
  summary: string;
  input: Schema;
  lane: Exclude<Lane, 'file'>;
  /** What it is called in the list of unsent work. */
  title(input: z.output<Schema>): string;
  /** The record afterwards, or a refusal. The server decides by it, and a device shows it at once. */
  apply(record: RecordOf[K], input: Dated<z.output<Schema>>, context: ActionContext): RecordOf[K];
  /** It is recorded in the field, so a refused one is never discarded. */
  fieldwork?: true;
  /** It needs a shift, and reaches the server before that shift's end does. */
  onShift?: true;
  /** Its position is held against the property's pin. */
  measured?: true;
  /** The record to act on if there is none, for an input that brings its own. */
  carried?(id: string, input: z.output<Schema>, actor: Actor): RecordOf[K] | undefined;
  /** For an order that can come too late: whether the server's record shows it. */
  tookEffect?(record: RecordOf[K], input: Dated<z.output<Schema>>): boolean;
}

const action = <K extends Kind, Schema extends z.ZodType>(
  row: ActionRow<K, Schema>,
): ActionRow<K, Schema> => row;

type AlarmRow<Name extends AlarmActionName> = ActionRow<
  'alarm',
  (typeof ALARM_ACTION_INPUTS)[Name]
>;

const onAlarm = <Name extends AlarmActionName>(
  name: Name,
  row: Omit<AlarmRow<Name>, 'kind' | 'path' | 'input' | 'lane' | 'apply'>,
): AlarmRow<Name> => ({
  kind: 'alarm',
  path: `/alarms/:id/${name}`,
  input: ALARM_ACTION_INPUTS[name],
  lane: 'urgent',
  apply: (alarm, input, context) =>
    applyAlarmAction(alarm, { ...input, name } as unknown as DatedAlarmAction, context),
  ...row,
});

const inTimeline = ({ timeline }: Alarm, { changeId }: { changeId: string }): boolean =>
  timeline.some(({ id }) => id === changeId);

/** A name is stored in phones' queues, so it never changes. */
export const ACTIONS = {
  'alarm.status': onAlarm('status', {
    access: 'user',
    summary: 'Take the next step of an alarm',
    title: ({ status }) => `Alarm: ${ALARM_EVENT_LABELS[status]}`,
    fieldwork: true,
    onShift: true,
    measured: true,
  }),
  'alarm.received': onAlarm('received', {
    access: 'user',
    summary: "Confirm that the alarm reached the officer's phone",
    title: () => `Alarm: ${ALARM_EVENT_LABELS.received}`,
  }),
  'alarm.decline': onAlarm('decline', {
    access: 'user',
    summary: 'Say why the officer cannot attend',
    title: () => `Alarm: ${ALARM_EVENT_LABELS.declined}`,
    fieldwork: true,
  }),
  'alarm.respond': onAlarm('respond', {
    access: 'supervisor',
    summary: 'Take charge of an alarm that needs a supervisor',
    title: () => `Alarm: ${ALARM_EVENT_LABELS.responded}`,
    tookEffect: inTimeline,
  }),
  'alarm.stand-down': onAlarm('stand-down', {
    access: 'supervisor',
    summary: 'Call an alarm off',
    title: () => `Alarm: ${ALARM_EVENT_LABELS.stood_down}`,
    carried: (id, { dispatch }, actor) =>
      dispatch && newAlarm(id, dispatch, actor, dispatch.createdAt ?? ''),
    // A withdrawn dispatch travels inside its stand-down, and nothing else would bring it back.
    tookEffect: (alarm, input) => input.dispatch !== undefined || inTimeline(alarm, input),
  }),
  'alarm.reassign': onAlarm('reassign', {
    access: 'supervisor',
    summary: 'Call an alarm off and send another officer',
    title: () => `Alarm: ${ALARM_EVENT_LABELS.reassigned}`,
    tookEffect: inTimeline,
  }),
  'patrol.excuse': action({
    kind: 'assignment',
    path: '/assignments/:id/excuse',
    access: 'supervisor',
    summary: 'Excuse a missed patrol, with a reason that stays',
    input: excuseInput,
    lane: 'bulk',
    title: () => 'Excuse for a missed patrol',
    apply: (patrol, { reason, at }, { actor }) =>
      excusePatrol(patrol, { reason, byName: actor.displayName, at }),
  }),
  'beat.cover': action({
    kind: 'beat',
    path: '/beats/:id/cover',
    access: 'supervisor',
    summary: 'Give a night of a beat to another officer, from now on',
    input: coverInput,
    lane: 'bulk',
    title: () => 'Cover for a beat',
    apply: (beat, { date, officerId }) => withCover(beat, date, officerId),
  }),
  'visit.close': action({
    kind: 'assignment',
    path: '/assignments/:id/close',
    access: 'supervisor',
    summary: 'Close a started visit, and hand what remains to another officer if one is named',
    input: closeInput,
    lane: 'bulk',
    title: ({ officerId }) => (officerId ? 'Handover of a visit' : 'Closing of a visit'),
    apply: (visit, { officerId, reason, at }, { actor }) =>
      closeVisit(visit, { officerId, reason, at, byName: actor.displayName }),
  }),
  'concern.answer': action({
    kind: 'concern',
    path: '/concerns/:id/answer',
    access: 'supervisor',
    summary: 'Answer a concern, for every supervisor',
    input: answerInput,
    lane: 'urgent',
    title: () => 'Answer to a concern',
    apply: (concern, { round = concern.round, causeIds = concern.causeIds, note, at }, { actor }) =>
      withAnswer(concern, { round, causeIds, note, at, by: actor.id, byName: actor.displayName }),
  }),
  'report.review': action({
    kind: 'report',
    path: '/reports/:id/review',
    access: 'supervisor',
    summary: 'Approve or return a report',
    input: reviewInput,
    lane: 'bulk',
    title: ({ status }) => (status === 'approved' ? 'Approval of a report' : 'Return of a report'),
    apply: (report, review, { actor }) => applyReview(report, review, actor, review.at),
  }),
};

export type ActionName = keyof typeof ACTIONS;
export type ActionInput<Name extends ActionName> = z.output<(typeof ACTIONS)[Name]['input']>;

export const ACTION_NAMES = Object.keys(ACTIONS) as ActionName[];

/** A row, for code that handles every action alike. */
export const actionRow = (name: ActionName): ActionRow => ACTIONS[name];
