import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import {
  ALARM_ACTION_INPUTS,
  alarmConcerns,
  alarmStage,
  applyAlarmAction,
  awaitsAnswer,
  leaveBehind,
  MINUTE,
  newAlarm,
  offsetM,
  rankResponders,
  successorAlarm,
  toInstant,
  unansweredConcerns,
  type Actor,
  type Alarm,
  type AlarmActionName,
  type DatedAlarmAction,
  type OfficerPosition,
  type Roster,
} from '../src';

const START = Date.UTC(2027, 0, 6, 22);
const minute = (count: number) => START + count * MINUTE;
const at = (count: number) => toInstant(minute(count));
const supervisor: Actor = { id: 'supervisor', displayName: 'Supervisor', role: 'supervisor' };
const officer: Actor = { id: 'officer', displayName: 'Officer', role: 'officer' };

const dispatch = { propertyId: 'site', assignedTo: officer.id, note: null, createdAt: null };
const unsent = newAlarm('alarm', { ...dispatch, type: 'fire' }, supervisor, at(0));
const sent: Alarm = { ...unsent, sentAt: at(0) };

function act(alarm: Alarm, when: number, name: AlarmActionName, details: object = {}): Alarm {
  const input = ALARM_ACTION_INPUTS[name].parse({
    ...details,
    changeId: randomUUID(),
    at: at(when),
  });
  const actor = ['status', 'received', 'decline'].includes(name) ? officer : supervisor;
  return applyAlarmAction(alarm, { name, ...input } as DatedAlarmAction, { actor, property: null });
}
const step = (alarm: Alarm, when: number, status: string) => act(alarm, when, 'status', { status });
const decline = (alarm: Alarm, when: number) => act(alarm, when, 'decline', { reason: 'Too far' });
const ringing = (alarm: Alarm, when: number) =>
  unansweredConcerns(alarm, minute(when)).map(({ kind }) => kind);

describe('concerns', () => {
  test('the 2 minutes to acknowledge run from when the server took the alarm', () => {
    expect(ringing(unsent, 30)).toEqual([]);
    const late = { ...sent, sentAt: at(4) };
    expect(ringing(late, 5.99)).toEqual([]);
    expect(ringing(act(late, 5, 'received'), 6)).toEqual(['unacknowledged']);
    expect(ringing(step(late, 7, 'acknowledged'), 8)).toEqual([]);
  });

  test('an officer is late from 20 minutes until on scene', () => {
    const driving = step(step(sent, 1, 'acknowledged'), 1, 'en_route');
    expect(ringing(driving, 19.99)).toEqual([]);
    expect(ringing(driving, 20)).toEqual(['not_on_scene']);
    expect(ringing(step(driving, 22, 'on_scene'), 23)).toEqual([]);
  });

  test('a reassignment keeps the response clock, unless that has already run out', () => {
    const passedOn = (when: number) => {
      const next = successorAlarm('next', sent, officer.id, supervisor, at(when));
      return step({ ...next, sentAt: at(when) }, when, 'acknowledged');
    };
    expect(ringing(passedOn(15), 20)).toEqual(['not_on_scene']);
    expect(ringing(passedOn(25), 44.99)).toEqual([]);
    expect(ringing(passedOn(25), 45)).toEqual(['not_on_scene']);
  });

  test('a decline silences the officer and rings supervisors until the officer goes after all', () => {
    const declined = decline(sent, 1);
    expect([awaitsAnswer(sent), awaitsAnswer(declined)]).toEqual([true, false]);
    expect(ringing(declined, 5)).toEqual(['declined']);
    expect(ringing(step(declined, 6, 'acknowledged'), 7)).toEqual([]);
  });

  test('a response answers its own concern only, and not a later decline', () => {
    const answered = act(decline(sent, 1), 2, 'respond', { concern: 'declined' });
    expect(alarmConcerns(answered, minute(3))).toMatchObject([{ response: { by: supervisor.id } }]);
    expect(ringing(answered, 3)).toEqual([]);
    expect(ringing(answered, 20)).toEqual(['not_on_scene']);
    expect(ringing(decline(step(answered, 3, 'acknowledged'), 4), 5)).toEqual(['declined']);
  });

  test('a step from before the shift ended does not lift "left behind" by arriving late', () => {
    const left = leaveBehind(sent, officer, 'left', at(5));
    expect(ringing(step(left, 1, 'acknowledged'), 6)).toEqual(['left_behind']);
    expect(ringing(step(left, 6, 'acknowledged'), 7)).toEqual([]);
  });

  test('a stand-down ends every concern', () => {
    const off = act(decline(sent, 1), 30, 'stand-down', { outcome: 'other', reason: 'Cancelled' });
    expect(alarmConcerns(off, minute(31))).toEqual([]);
    expect(alarmStage(off)).toEqual({ stage: 'stood_down', since: at(30) });
  });
});

test('not sent, sent, received and acknowledged are told apart, each from its own time', () => {
  const received = act(sent, 1, 'received');
  expect([unsent, sent, received, step(received, 2, 'acknowledged')].map(alarmStage)).toEqual([
    { stage: 'not_sent', since: at(0) },
    { stage: 'sent', since: at(0) },
    { stage: 'received', since: at(1) },
    { stage: 'acknowledged', since: at(2) },
  ]);
});

describe('who to send', () => {
  const site = { lat: 51.5, lng: -0.12 };
  const seen = (userId: string, metres: number, contact: number): OfficerPosition => ({
    ...{ userId, shiftId: userId, accuracyM: 5, mocked: false, ...offsetM(site, metres, 0) },
    ...{ recordedAt: at(contact), lastContactAt: at(contact) },
  });
  const roster = {
    users: ['asleep', 'disabled', 'officer', 'near', 'unplaced'].map((id) => ({
      id,
      displayName: id,
      active: id !== 'disabled',
    })),
    activeShifts: ['officer', 'near', 'unplaced'].map((userId) => ({ userId })),
    openAlarms: [sent],
    runningPatrols: [{ officerId: 'near', propertyId: 'depot' }],
    positions: [seen('officer', 900, 7), seen('near', 200, 9.5)],
    positionsAt: minute(10),
  } as Roster;

  test('the nearest comes first and off shift last, each with contact and job', () => {
    expect(rankResponders(roster, site)).toMatchObject([
      { user: { id: 'near' }, outOfContact: false, job: { kind: 'patrol', propertyId: 'depot' } },
      { user: { id: 'officer' }, outOfContact: true, job: { kind: 'alarm', propertyId: 'site' } },
      { user: { id: 'unplaced' }, onShift: true, distanceM: null, job: null },
      { user: { id: 'asleep' }, onShift: false },
    ]);
  });

  test('with no positions the list still works, and nobody is called out of contact', () => {
    const ranked = rankResponders({ ...roster, positions: [] }, site);
    expect(ranked.map(({ user }) => user.id)).toEqual(['near', 'officer', 'unplaced', 'asleep']);
    expect(ranked.some(({ outOfContact }) => outOfContact)).toBe(false);
  });
});

test('a receipt from a phone that could not ring needs a supervisor until something shows that it was heard', () => {
  const silenced = act(sent, 0, 'received', { silenced: true });
  const told = (alarm: Alarm) => [
    alarmStage(alarm).stage,
    alarmConcerns(alarm, minute(1)).map(({ kind }) => kind),
  ];
  expect(told(silenced)).toEqual(['received_silently', ['silenced']]);
  expect(act(silenced, 1, 'received', { silenced: true })).toBe(silenced);
  expect(told(step(silenced, 1, 'acknowledged'))).toEqual(['acknowledged', []]);

  const rangElsewhere = act(silenced, 1, 'received');
  expect(told(rangElsewhere)).toEqual(['received', []]);
  expect(act(rangElsewhere, 1, 'received', { silenced: true })).toBe(rangElsewhere);
});
