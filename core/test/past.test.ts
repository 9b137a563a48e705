import { expect, test } from 'vitest';
import {
  checkpointsAsWalked,
  describeDuration,
  newAssignment,
  newService,
  patrolState,
  SERVICE_KINDS,
  serviceDurationMs,
  serviceProblems,
  serviceStampInput,
  type Checkpoint,
  type Scan,
} from '../src';
import { id, minute, NIGHT, OFFICER, PROPERTY } from './dossierSamples';

const plan = { propertyId: PROPERTY.id, officerId: OFFICER.id, withdrawn: false };
const patrol = newAssignment(
  id(9),
  { ...plan, dueFrom: minute(-60), dueTo: minute(0) },
  minute(-90),
);
const stamp = (at: string) => serviceStampInput.parse({ at });

test('a walk shows labels as at its start, and each check-in beside the pin that it was held to', () => {
  const edit = (at: number, was: object) => ({ until: minute(at), version: minute(at), was });
  const formerly = [edit(-50, { label: 'Gate', lat: 1 }), edit(10, { label: 'Door', lat: 2 })];
  const checkpoint = { id: id(5), label: 'Roof door', lat: 3, formerly } as Checkpoint;
  const scan = { checkpointId: id(5), userId: OFFICER.id, counted: true, scannedAt: minute(-40) };
  const shown = (...scans: object[]) =>
    checkpointsAsWalked({ ...patrol, startedAt: minute(-55) }, [checkpoint], scans as Scan[])[0];

  expect(shown()).toMatchObject({ label: 'Gate', lat: 1 });
  expect(shown({ ...scan, flags: [] })).toMatchObject({ label: 'Gate', lat: 2 });
  const offline = { ...scan, flags: ['checkpoint_moved'], checkedAgainst: { lat: 1 } };
  expect(shown(offline)).toMatchObject({ label: 'Gate', lat: 1 });
  expect(checkpointsAsWalked(patrol, [checkpoint], [])).toMatchObject([{ label: 'Roof door' }]);
});

test('an excused patrol stays missed', () => {
  const excuse = { reason: 'Flood', byName: 'Desk', at: minute(5) };
  expect(patrolState({ ...patrol, excuse }, patrol.tally, NIGHT)).toMatchObject({
    status: 'missed',
    phase: 'excused',
    label: 'Missed, excused',
  });
});

test.each([
  ['05T20:00:40', '05T20:15:00', '15 min'],
  ['05T20:00:00', '05T20:15:59', '15 min'],
  ['05T20:00:05', '05T20:00:50', 'Under 1 min'],
  ['05T20:00:00', '08T09:00:00', '61 h'],
])('a service from %s to %s lasts %s', (from, to, words) => {
  const [start, end] = [stamp(`2027-01-${from}Z`), stamp(`2027-01-${to}Z`)];
  expect(describeDuration(serviceDurationMs({ start, end })!)).toBe(words);
});

test("a service's problems include troubling answers and late rounds", () => {
  const problems = (kind: string, fields: object) =>
    serviceProblems({ ...newService(kind), ...fields });
  expect(problems('lock_up', { answers: { alarm_set: 'set' } })).toEqual([]);
  expect(problems('lock_up', { answers: { alarm_set: 'not_set' } })).toEqual(['Alarm not set']);
  expect(problems('vacant_inspection', { answers: { intrusion: true, leaks: false } })).toEqual([
    'Signs of intrusion',
  ]);
  const watch = {
    answers: { interval: '15' },
    start: stamp(minute(0)),
    rounds: [stamp(minute(30))],
  };
  expect(problems('fire_watch', watch)).toEqual(['1 late round']);
});

test('the released checklists, which submitted reports print, keep their words', () => {
  const words = SERVICE_KINDS.map(({ key, checklist }) => [
    key,
    checklist.map((item) => `${item.key}: ${item.label}`),
  ]);
  expect(Object.fromEntries(words)).toMatchSnapshot();
});
