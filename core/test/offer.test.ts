import { describe, expect, test } from 'vitest';
import {
  belongsToDay,
  compassPoint,
  HOUR,
  isWalkable,
  newAssignment,
  offerStop,
  offsetM,
  SECOND,
  toInstant,
  usableFix,
  type Assignment,
} from '../src';

const GATE = { lat: 51.5, lng: -0.12 };
const fixAt = (northM: number, accuracyM: number | null = 5, timestamp = 0) => ({
  ...offsetM(GATE, northM, 0),
  ...{ accuracyM, timestamp, mocked: null },
});
const stop = (id: string, northM: number, skipped = false) => ({
  ...offsetM(GATE, northM, 0),
  ...{ id, radiusM: 30, skipped },
});
const offer = (...args: Parameters<typeof offerStop<ReturnType<typeof stop>>>) => {
  const { target, offered } = offerStop(...args);
  return [target?.id, offered?.id];
};

describe('the fix to check in from', () => {
  const good = fixAt(0);

  test.each([51, 0, -1, null])('a good fix bridges one of accuracy %s for 30 s', (accuracyM) => {
    expect(usableFix(good, fixAt(0, accuracyM, 30 * SECOND), 30 * SECOND)).toBe(good);
    expect(usableFix(good, fixAt(0, accuracyM, 31 * SECOND), 31 * SECOND)).toBeNull();
  });

  test('a newer usable fix wins, however much less accurate, and a cached older one does not', () => {
    const newer = fixAt(80, 50, SECOND);
    expect(usableFix(good, newer, SECOND)).toBe(newer);
    expect(usableFix(newer, good, SECOND)).toBe(newer);
  });

  test('a clock that is set back does not leave a fix from the future in use', () => {
    expect(usableFix(fixAt(80, 5, HOUR), good, 0)).toBe(good);
  });
});

describe('the offer', () => {
  const route = [stop('a', 0), stop('b', 100), stop('c', 120)];

  test('reach is the radius plus the accuracy, of which at most 20 m count', () => {
    expect(offer(route, fixAt(-34.9))).toEqual(['a', 'a']);
    expect(offer(route, fixAt(-35.1))).toEqual(['a', undefined]);
    expect(offer(route, fixAt(-49.9, 45))).toEqual(['a', 'a']);
    expect(offer(route, fixAt(-50.1, 45))).toEqual(['a', undefined]);
  });

  test('any checkpoint in range is offered, and the order decides an overlap', () => {
    expect(offer(route, fixAt(120))).toEqual(['b', 'b']);
  });

  test('a picked checkpoint is the target, and hides no other that is in range', () => {
    expect(offer(route, fixAt(110), 'c')).toEqual(['c', 'c']);
    expect(offer(route, fixAt(0), 'c')).toEqual(['c', 'a']);
  });

  test('a skipped checkpoint can still be scanned, but holds up neither the route nor its end', () => {
    const skipped = stop('a', 0, true);
    expect(offer([skipped, stop('b', 100)], fixAt(0))).toEqual(['b', 'a']);
    expect(offer([skipped], fixAt(0))).toEqual([undefined, undefined]);
    expect(offer([skipped], fixAt(0), 'a')).toEqual(['a', 'a']);
  });

  test('directions are the nearest of eight', () => {
    expect([0, 23, 180, 359].map(compassPoint)).toEqual(['north', 'north-east', 'south', 'north']);
  });
});

describe("a day's patrols", () => {
  const patrol = (from: number, to: number, run: Partial<Assignment> = {}): Assignment => {
    const [dueFrom, dueTo] = [toInstant(from * HOUR), toInstant(to * HOUR)];
    const plan = { propertyId: 'p', officerId: 'o', dueFrom, dueTo, withdrawn: false };
    return { ...newAssignment('a', plan, dueFrom), ...run };
  };
  const today = { start: 24 * HOUR, end: 48 * HOUR - 1 };

  test('today reaches 12 hours ahead, past midnight, and another day does not', () => {
    expect(belongsToDay(patrol(57, 58), today, 46 * HOUR)).toBe(true);
    expect(belongsToDay(patrol(59, 60), today, 46 * HOUR)).toBe(false);
    expect(belongsToDay(patrol(57, 58), today, 56 * HOUR)).toBe(false);
  });

  test("yesterday's patrol stays while its window reaches into today or it can be walked", () => {
    expect(belongsToDay(patrol(23, 25), today, 30 * HOUR)).toBe(true);
    expect(belongsToDay(patrol(22, 23), today, 25 * HOUR)).toBe(true);
    expect(belongsToDay(patrol(22, 23), today, 35 * HOUR)).toBe(false);
    const startedAt = toInstant(22 * HOUR);
    expect(belongsToDay(patrol(22, 23, { startedAt }), today, 25 * HOUR)).toBe(true);
    const finished = patrol(22, 23, { startedAt, completedAt: startedAt });
    expect(belongsToDay(finished, today, 25 * HOUR)).toBe(false);
  });

  test('a missed patrol can be walked late, but not a withdrawn one, nor the next day', () => {
    expect(isWalkable(patrol(1, 2), 3 * HOUR)).toBe(true);
    expect(isWalkable(patrol(1, 2), 15 * HOUR)).toBe(false);
    expect(isWalkable(patrol(1, 2, { startedAt: toInstant(HOUR) }), 15 * HOUR)).toBe(false);
    expect(isWalkable(patrol(1, 2, { withdrawn: true }), HOUR)).toBe(false);
  });
});
