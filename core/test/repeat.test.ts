import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { repeatWindow } from '../src';

beforeAll(() => void vi.stubEnv('TZ', 'Europe/London'));
afterAll(() => void vi.unstubAllEnvs());

const [SUNDAY, MONDAY, FRIDAY, SATURDAY] = [0, 1, 5, 6];
const span = (from: string, to: string) => ({ dueFrom: `${from}:00.000Z`, dueTo: `${to}:00.000Z` });

test('a night window keeps its wall-clock times across the change to summer time', () => {
  expect(repeatWindow(span('2027-03-20T22:00', '2027-03-21T06:00'), [SATURDAY], 3)).toEqual([
    span('2027-03-20T22:00', '2027-03-21T06:00'),
    span('2027-03-27T22:00', '2027-03-28T05:00'),
    span('2027-04-03T21:00', '2027-04-04T05:00'),
  ]);
});

test('and across the change back', () => {
  expect(repeatWindow(span('2027-10-23T21:00', '2027-10-24T05:00'), [SATURDAY], 2)[1]).toEqual(
    span('2027-10-30T21:00', '2027-10-31T06:00'),
  );
});

test('a window that starts in the skipped hour keeps its length', () => {
  expect(repeatWindow(span('2027-03-21T01:30', '2027-03-21T02:00'), [SUNDAY], 2)[1]).toEqual(
    span('2027-03-28T01:30', '2027-03-28T02:00'),
  );
});

test('only the chosen weekdays get a patrol, judged by the local day on which it starts', () => {
  const wednesday = span('2027-06-01T23:30', '2027-06-02T01:00');
  expect(repeatWindow(wednesday, [MONDAY, FRIDAY], 1).map(({ dueFrom }) => dueFrom)).toEqual([
    '2027-06-03T23:30:00.000Z',
    '2027-06-06T23:30:00.000Z',
  ]);
  expect(repeatWindow(wednesday, [0, 1, 2, 3, 4, 5, 6], 4)).toHaveLength(28);
  expect(repeatWindow(wednesday, [], 4)).toEqual([wednesday]);
});
