import { expect, test } from 'vitest';
import {
  dateIn,
  describeSchedule,
  duplicateSchedules,
  duplicatesOf,
  nextDates,
  scheduleInput,
  tonightOf,
  weekGrid,
  withCover,
  type Beat,
  type Closure,
  type UncoveredVisit,
} from '../src';

const ID = '11111111-1111-4111-8111-111111111111';
const NOW = Date.parse('2027-03-02T03:00:00Z');

const line = (fields: object = {}) => {
  const usual = { weekdays: [1, 2, 3, 4, 5], from: '22:00', to: '06:00', firstDate: '2027-03-01' };
  const input = scheduleInput.parse({ propertyId: ID, beatId: ID, ...usual, ...fields });
  return { ...input, id: 'line', updatedAt: '' };
};

const beat = (id: string, officerId: string): Beat => ({
  ...{ id, name: id, startsAt: '20:00', active: true, covers: [], updatedAt: '' },
  officerIds: Array(7).fill(officerId),
});

const visit = (beatId: string, dueFrom: string, dueTo: string): UncoveredVisit => ({
  ...{ id: beatId, propertyId: ID, work: 'patrol', officerId: null, withdrawn: false },
  ...{ beatId, beatDate: '2027-03-01', updatedAt: '' },
  dueFrom: `2027-03-${dueFrom}:00:00.000Z`,
  dueTo: `2027-03-${dueTo}:00:00.000Z`,
});

test.each([
  [{}, 'Patrol between 22:00 and 06:00 the next day, Monday to Friday, from Mon 1 Mar 2027.'],
  [
    { work: 'lock_up', to: '23:00', weekdays: [7, 1], lastDate: '2027-04-04', visits: 2 },
    'Lock-up twice between 22:00 and 23:00, on Monday and Sunday, from Mon 1 Mar 2027 to Sun 4 Apr 2027.',
  ],
  [
    { weekdays: [1, 2, 3, 4, 5, 6, 7], visits: 3, skipDates: ['2027-03-01', '2027-03-26'] },
    'Patrol 3 times between 22:00 and 06:00 the next day, every day, from Mon 1 Mar 2027. Not on Fri 26 Mar.',
  ],
])('a schedule is said in words: %j', (fields, words) => {
  expect(describeSchedule(line(fields), '2027-03-02')).toBe(words);
});

test('the next dates leave out other weekdays, skipped dates and holidays', () => {
  const holiday = { type: 'holiday', firstDate: '2027-03-08', lastDate: null } as Closure;
  const schedule = line({ skipDates: ['2027-03-05'], lastDate: '2027-03-10' });
  expect(nextDates(schedule, [holiday], '2027-03-04')).toEqual([
    '2027-03-04',
    '2027-03-09',
    '2027-03-10',
  ]);
});

test('the grid shows cover, a disabled officer, and one officer on two beats at once', () => {
  const beats = [
    beat('a', 'ada'),
    withCover(beat('b', 'bo'), '2027-03-01', 'ada'),
    beat('c', 'cy'),
    beat('d', 'ada'),
  ];
  const visits = [
    visit('a', '01T22', '02T04'),
    visit('b', '02T03', '02T05'),
    visit('c', '01T22', '02T06'),
    visit('d', '02T05', '02T06'),
  ];
  const grid = weekGrid({ beats, visits, users: [{ id: 'cy', active: false }] }, '2027-03-01', NOW);
  expect(grid.map(({ nights }) => nights[0])).toMatchObject([
    { officerId: 'ada', isCover: false, clashesWith: ['b'] },
    { officerId: 'ada', isCover: true, clashesWith: ['a'] },
    { officerId: null, uncovered: true },
    { officerId: 'ada', clashesWith: [] },
  ]);
  expect(grid[2]?.nights[1]).toMatchObject({ officerId: null, uncovered: false });
  expect(tonightOf(visits, dateIn('Europe/London', NOW), NOW)).toBe('2027-03-01');
  expect(dateIn('America/New_York', NOW)).toBe('2027-03-01');
});

test('a duplicate is the same work at the same property, at the same time', () => {
  const owed = visit('a', '01T22', '02T04');
  expect(duplicatesOf(visit('b', '02T03', '02T05'), [owed])).toEqual([owed]);
  expect(duplicatesOf(visit('b', '02T04', '02T05'), [owed])).toEqual([]);
  expect(duplicatesOf({ ...owed, id: 'b', work: 'unlock' }, [owed])).toEqual([]);
  expect(duplicateSchedules({ ...line({ weekdays: [5, 6] }), id: 'new' }, [line()])).toHaveLength(
    1,
  );
  expect(duplicateSchedules({ ...line({ weekdays: [6] }), id: 'new' }, [line()])).toEqual([]);
});
