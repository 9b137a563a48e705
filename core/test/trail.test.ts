import { expect, test } from 'vitest';
import { SECOND, silenceMs, splitTrail, toInstant, type LocationPoint } from '../src';

const point = (seconds: number, accuracyM: number | null = 5): LocationPoint => ({
  ...{ id: `${seconds}`, shiftId: 's', userId: 'u', lat: seconds / 1000, lng: 0, accuracyM },
  recordedAt: toInstant(seconds * SECOND),
});
const seconds = (points: LocationPoint[]) =>
  splitTrail(points).segments.map((segment) => segment.map(({ lat }) => lat * 1000));

test('a trail breaks where fixes are more than two minutes apart, in any order of arrival', () => {
  const points = [point(271), point(0), point(150), point(30)];
  expect(seconds(points)).toEqual([[0, 30, 150], [271]]);
  expect(splitTrail(points).gaps).toEqual([{ from: toInstant(150_000), to: toInstant(271_000) }]);
});

test('poor fixes are never drawn, and do not bridge a gap', () => {
  expect(seconds([point(0), point(30, 51), point(60, 50)])).toEqual([[0, 60]]);
  expect(seconds([point(0), point(90, null), point(180, 0), point(270)])).toEqual([[0], [270]]);
  expect(splitTrail([point(0, 200)])).toEqual({ segments: [], gaps: [] });
});

test('silence counts from the start of the shift until the first fix, and is never negative', () => {
  expect(silenceMs({ recordedAt: null }, toInstant(1000), 5000)).toBe(4000);
  expect(silenceMs({ recordedAt: toInstant(9000) }, toInstant(1000), 5000)).toBe(0);
});
