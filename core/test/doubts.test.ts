import { describe, expect, test } from 'vitest';
import {
  doubtsOf,
  markTrail,
  offsetM,
  SECOND,
  splitTrail,
  toInstant,
  usableFix,
  type Fix,
} from '../src';

const GATE = { lat: 51.5, lng: -0.12 };
const fix = (seconds: number, northM: number, accuracyM: number | null = 5): Fix => ({
  ...offsetM(GATE, northM, 0),
  ...{ accuracyM, timestamp: seconds * SECOND, mocked: null },
});
const nowhere = (seconds: number): Fix => ({ ...fix(seconds, 0), lat: 0, lng: 0 });
const verdicts = (track: Fix[]) => {
  const doubts = doubtsOf(track);
  return track.map((one) => doubts.get(one) ?? '-').join(' ');
};
const FAR = 23_000;

test.each([
  ['0, 0, however often', [fix(0, 0), nowhere(30), nowhere(60)], '- no_place no_place'],
  ['3,000 m of accuracy', [fix(0, 0), fix(30, 900, 3000), fix(60, 0)], '- vague -'],
  ['one fix far off', [fix(0, 0), fix(30, FAR), fix(60, 0)], '- jump -'],
  ['the same as the newest', [fix(0, 0), fix(30, FAR)], '- jump'],
  ['the same as the first', [fix(0, FAR), fix(30, 0), fix(60, 0)], 'jump - -'],
  ['the same after a silence', [fix(0, 0), fix(900, FAR), fix(930, 0)], '- jump -'],
  ['the same before a silence', [fix(0, 0), fix(30, FAR), fix(930, 0)], '- jump -'],
  [
    'two far off that disagree',
    [fix(0, 0), fix(30, FAR), fix(60, -FAR), fix(90, 0)],
    '- jump jump -',
  ],
  ['two far off that agree', [fix(0, 0), fix(30, 0), fix(60, FAR), fix(90, FAR)], '- - - -'],
  ['a drive there and back', [fix(0, 0), fix(900, FAR), fix(1800, 0)], '- - -'],
])('a track with %s', (_name, track, expected) => expect(verdicts(track)).toBe(expected));

test.each([1, 5, 30, 600])('a drive at 130 km/h with a fix every %i s is believed', (every) => {
  const drive = Array.from({ length: 50 }, (_, n) => fix(n * every, (n * every * 130) / 3.6));
  for (let seen = 1; seen <= drive.length; seen++)
    expect(doubtsOf(drive.slice(0, seen)).size).toBe(0);
});

test('the line passes a doubtful fix by, and points after the end say so', () => {
  const track = [fix(0, 0), fix(30, FAR), nowhere(45), fix(60, 30)];
  const points = markTrail(
    track.map((one) => ({ ...one, id: '', shiftId: '', recordedAt: toInstant(one.timestamp) })),
    toInstant(45 * SECOND),
  );
  expect(points.map(({ afterShift }) => afterShift)).toEqual([false, false, false, true]);
  expect(splitTrail(points).segments).toEqual([[offsetM(GATE, 0, 0), offsetM(GATE, 30, 0)]]);
});

describe('being in range', () => {
  const good = fix(0, 0);

  test.each([60, 100, null])('ends with a fix of accuracy %s that is 300 m away', (accuracyM) => {
    expect(usableFix(good, fix(5, 300, accuracyM), 5 * SECOND)).toBeNull();
  });

  test.each([fix(5, 100, 60), fix(5, 2000, 3000), nowhere(5), fix(-5, 300, 60)])(
    'outlives a fix that does not show the officer elsewhere: %o',
    (latest) => expect(usableFix(good, latest, 5 * SECOND)).toBe(good),
  );
});
