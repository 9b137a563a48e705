import { DAY, MINUTE, SECOND } from '@patrol/core';
import { describe, expect, test } from 'vitest';
import { steadyClock } from '../steadyClock';

describe("the server's clock", () => {
  function machine() {
    const time = { passed: 0, errorMs: 0, steps: [] as number[] };
    const wall = () => time.passed + time.errorMs;
    const now = steadyClock(
      wall,
      () => time.passed,
      (ms) => time.steps.push(ms),
    );
    const after = (ms: number, errorMs: number) => {
      Object.assign(time, { passed: time.passed + ms, errorMs });
      return now() - time.passed;
    };
    return { after, steps: time.steps };
  }

  test.for([365 * DAY, -365 * DAY, 11 * SECOND])(
    'follows a step of %i ms once it has lasted',
    (ms) => {
      const { after, steps } = machine();
      expect([after(0, ms), after(59 * SECOND, ms), after(SECOND, ms)]).toEqual([0, 0, ms]);
      expect(steps).toEqual([ms]);
    },
  );

  test('counts afresh when a step is undone or followed by another', () => {
    const { after, steps } = machine();
    const errors = [DAY, 0, DAY, 2 * DAY, DAY, 0].map((ms) => after(40 * SECOND, ms));
    expect([errors, steps]).toEqual([[0, 0, 0, 0, 0, 0], []]);
  });

  test('follows drift at once', () => {
    const { after } = machine();
    const drift = [5, 10, 15, 20].map((seconds) => seconds * SECOND);
    expect(drift.map((ms) => after(MINUTE, ms))).toEqual(drift);
  });
});
