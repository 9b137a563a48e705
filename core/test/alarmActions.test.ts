import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  ALARM_ACTION_INPUTS,
  ALARM_STATUSES,
  applyAlarmAction,
  leaveBehind,
  MINUTE,
  newAlarm,
  officerProgress,
  owesReport,
  Refusal,
  toInstant,
  type Actor,
  type Alarm,
  type AlarmActionName,
  type DatedAlarmAction,
} from '../src';

const uuid = (n: number) => `00000000-0000-4000-8000-${`${n}`.padStart(12, '0')}`;
const at = (minutes: number) => toInstant(Date.parse('2027-03-01T02:00:00Z') + minutes * MINUTE);
const officer: Actor = { id: uuid(1), displayName: 'Officer', role: 'officer' };
const bystander: Actor = { id: uuid(2), displayName: 'Other officer', role: 'officer' };
const supervisor: Actor = { id: uuid(3), displayName: 'Supervisor', role: 'supervisor' };

const dispatch = { propertyId: uuid(4), assignedTo: officer.id, note: null, createdAt: null };
const DISPATCHED = newAlarm(uuid(5), { ...dispatch, type: 'fire' }, supervisor, at(0));
const WORDS = { outcome: 'secured', narrative: 'Door shut.', reason: 'Test', concern: 'declined' };

/** The nth action, taken n minutes after the dispatch. */
function action(n: number, name: AlarmActionName, status?: string): DatedAlarmAction {
  const input = { ...WORDS, assignedTo: bystander.id, status, changeId: uuid(100 + n), at: at(n) };
  return { name, ...ALARM_ACTION_INPUTS[name].parse(input) } as DatedAlarmAction;
}
const act = (alarm: Alarm, actor: Actor, done: DatedAlarmAction) =>
  applyAlarmAction(alarm, done, { actor, property: null });
const after = (steps: number) =>
  ALARM_STATUSES.slice(1, steps + 1).reduce(
    (alarm, status, index) => act(alarm, officer, action(index + 1, 'status', status)),
    DISPATCHED,
  );

test('four steps record five times and call for a report', () => {
  const alarm = after(4);
  expect(Object.values(alarm.statusTimes).sort()).toEqual([0, 1, 2, 3, 4].map(at));
  expect([alarm.outcome, owesReport(alarm)]).toEqual(['secured', true]);
});

test('a stand-down invents no time, and calls for a report only from an officer on scene', () => {
  const standDown = (steps: number) => act(after(steps), supervisor, action(9, 'stand-down'));
  expect(standDown(1).statusTimes).toEqual({
    dispatched: at(0),
    acknowledged: at(1),
    cleared: at(9),
  });
  expect([owesReport(standDown(2)), owesReport(standDown(3))]).toEqual([false, true]);
});

test('only an open alarm is left behind, and only once', () => {
  const leave = (alarm: Alarm) => leaveBehind(alarm, officer, uuid(6), at(9));
  expect(leave(leave(DISPATCHED)).timeline).toMatchObject([{}, { type: 'left_behind' }]);
  expect(leave(after(4))).toEqual(after(4));
});

test('whatever anyone does, an alarm only moves forward and loses nothing', () => {
  const names = Object.keys(ALARM_ACTION_INPUTS) as AlarmActionName[];
  const move = fc.tuple(
    fc.constantFrom(officer, officer, officer, supervisor, bystander),
    fc.oneof({ weight: 4, arbitrary: fc.constant('status' as const) }, fc.constantFrom(...names)),
    fc.constantFrom(...ALARM_STATUSES),
  );
  const rank = (status: Alarm['status']) => ALARM_STATUSES.indexOf(status);
  const property = fc.property(fc.array(move, { minLength: 40, maxLength: 40 }), (moves) => {
    let alarm = DISPATCHED;
    for (const [index, [actor, name, status]] of moves.entries()) {
      const done = action(index + 1, name, status);
      let next: Alarm;
      try {
        next = act(alarm, actor, done);
      } catch (error) {
        expect(error).toBeInstanceOf(Refusal);
        continue;
      }
      expect(actor).not.toBe(bystander);
      expect(act(next, actor, done)).toBe(next);
      expect(rank(next.status)).toBeGreaterThanOrEqual(rank(alarm.status));
      expect([0, 1]).toContain(rank(officerProgress(next)) - rank(officerProgress(alarm)));
      expect(next.timeline.slice(0, alarm.timeline.length)).toEqual(alarm.timeline);
      expect(next.statusTimes).toMatchObject(alarm.statusTimes);
      expect(next.outcome !== null).toBe(next.status === 'cleared');
      if (alarm.outcome) expect(next.outcome).toBe(alarm.outcome);
      alarm = next;
    }
  });
  fc.assert(property, { seed: 20270301, numRuns: 50 });
});
