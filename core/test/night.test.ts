import { expect, test } from 'vitest';
import {
  DAY,
  HOUR,
  isOffered,
  MINUTE,
  newAssignment,
  nightOfVisits,
  nightProgress,
  toInstant,
  type Assignment,
} from '../src';

const MIDNIGHT = Date.parse('2027-03-01T00:00:00Z');
const at = (hours: number) => toInstant(MIDNIGHT + hours * HOUR);

/** Hours count from Monday's start, so 30 is Tuesday at 06:00. */
const single = (id: string, from: number, to: number, fields: Partial<Assignment> = {}) => ({
  ...newAssignment(
    id,
    { propertyId: 'p', officerId: 'o', dueFrom: at(from), dueTo: at(to), withdrawn: false },
    at(0),
  ),
  ...fields,
});
const MONDAY = { beatId: 'b', beatName: 'North', beatDate: '2027-03-01', beatStartsAt: at(20) };
const TUESDAY = { ...MONDAY, beatDate: '2027-03-02', beatStartsAt: at(44) };
const done = (hour: number) => ({
  ...{ startedAt: at(hour), completedAt: at(hour) },
  tally: { scanned: 3, allScannedAt: at(hour) },
});
const BEAT = [
  single('second', 22, 30, { ...MONDAY, order: 2 }),
  single('first', 22, 30, { ...MONDAY, order: 1 }),
  single('lock-up', 22.5, 23.5, { ...MONDAY, order: 3 }),
  single('unlock', 32, 32.5, { ...MONDAY, order: 4 }),
  single('tomorrow', 46, 54, TUESDAY),
];

function nightAt(hour: number, visits = BEAT, shiftHour: number | null = 20) {
  const now = MIDNIGHT + hour * HOUR;
  const start = Math.floor(now / DAY) * DAY;
  const onShiftSince = shiftHour === null ? null : at(shiftHour);
  const night = nightOfVisits(visits, {
    now,
    today: { start, end: start + DAY - 1 },
    onShiftSince,
  });
  return {
    ...night,
    ids: night.visits.map(({ id }) => id),
    left: night.outstanding.map(({ id }) => id),
    next: night.outstanding.find((visit) => isOffered(visit, now))?.id,
    progress: nightProgress(night.visits, now),
  };
}

test('the night is the whole beat, with the single visits that are due before it ends', () => {
  const visits = [...BEAT, single('extra', 31, 40), single('later', 33, 34)];
  expect(nightAt(20, visits)).toMatchObject({
    beatName: 'North',
    left: ['first', 'second', 'lock-up', 'extra', 'unlock'],
    next: undefined,
  });
});

test('the button follows the driving order, but what is about to be late comes first', () => {
  expect(nightAt(22.75).next).toBe('first');
  expect(nightAt(23.5 - (20 * MINUTE) / HOUR).next).toBe('lock-up');
});

test('a missed visit does not hold the button, started or not', () => {
  const abandoned = BEAT.map((v) => (v.id === 'lock-up' ? { ...v, startedAt: at(23) } : v));
  expect(nightAt(23.25, abandoned).next).toBe('lock-up');
  expect(nightAt(24, abandoned).next).toBe('first');
  expect(nightAt(24)).toMatchObject({
    next: 'first',
    left: ['first', 'second', 'unlock'],
    progress: { done: 0, missed: 1, total: 4 },
  });
});

test("the morning's beat does not give way to that evening's while its shift runs", () => {
  expect(nightAt(33)).toMatchObject({ left: [], progress: { total: 4 } });
  expect(nightAt(33, BEAT, null).ids).toEqual(['tomorrow']);
  expect(nightAt(43).ids).toEqual(['tomorrow']);
});

test('progress counts neither an early visit nor an unplanned patrol as done', () => {
  const visits = [
    single('done', 22, 30, { ...MONDAY, ...done(22.5) }),
    single('early', 22, 30, { ...MONDAY, ...done(21) }),
    single('extra', 22, 23, { unplanned: true, ...done(22.2) }),
  ];
  expect(nightAt(23, visits).progress).toEqual({ done: 1, missed: 0, total: 2 });
});

test("with no beat the list is today's, and only what is due within the hour is outstanding", () => {
  const visits = [single('now', 9, 11), single('soon', 10.5, 12), single('evening', 20, 21)];
  expect(nightAt(10, visits, 8)).toMatchObject({
    beatName: null,
    ids: ['now', 'soon', 'evening'],
    left: ['now', 'soon'],
  });
});
