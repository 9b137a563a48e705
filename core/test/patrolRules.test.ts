import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  HOUR,
  judgeScan,
  mergeRun,
  MINUTE,
  missToldFrom,
  newAssignment,
  offsetM,
  openUntil,
  patrolState,
  scanInput,
  skipInput,
  tallyScans,
  toInstant,
  unstartedRun,
  type Assignment,
  type Run,
  type Scan,
} from '../src';

const SEED = { seed: 20270301 };
const FROM = Date.parse('2027-03-01T02:00:00Z');
const DUE = FROM + HOUR;
const at = (minutes: number) => toInstant(FROM + minutes * MINUTE);
const uuid = (n: number) => `00000000-0000-4000-8000-${`${n}`.padStart(12, '0')}`;
const [OFFICER, ROUTE] = [uuid(1), [uuid(11), uuid(12)]];
const CIRCLE = { lat: 51.5, lng: -0.12, radiusM: 30 };

const patrol = (fields: Partial<Assignment> = {}): Assignment => ({
  ...newAssignment(
    uuid(2),
    { propertyId: uuid(3), officerId: OFFICER, dueFrom: at(0), dueTo: at(60), withdrawn: false },
    at(0),
  ),
  checkpointIds: ROUTE,
  ...fields,
});

const scan = (index: number, minutes: number, fields: Partial<Scan> = {}): Scan => ({
  ...scanInput.parse({
    assignmentId: uuid(2),
    checkpointId: uuid(11 + index),
    scannedAt: at(minutes),
    ...CIRCLE,
  }),
  ...{ id: uuid(4), userId: OFFICER, distanceM: 0, counted: true, flags: [], updatedAt: '' },
  ...fields,
});

const state = (walked: Assignment, scans: Scan[], minutes: number) =>
  patrolState(walked, tallyScans(walked, scans), FROM + minutes * MINUTE);

describe("a patrol's state", () => {
  const started = { startedAt: at(5) };
  const early = { ...started, completedAt: at(20) };
  const finished = { ...started, completedAt: at(70) };
  test.each([
    ['Due', 'assigned', {}, [], 59],
    ['Missed', 'missed', {}, [], 60],
    ['Withdrawn', 'assigned', { withdrawn: true }, [], 90],
    ['Running, 1 of 2', 'in_progress', started, [scan(0, 10), scan(0, 11)], 30],
    ['Running late, 1 of 2', 'missed', started, [scan(0, 10)], 61],
    ['Missed, 1 of 2', 'missed', started, [scan(0, 10)], 60 * 13],
    ['Ended early, 1 of 2', 'in_progress', early, [scan(0, 10)], 30],
    ['Ended early, 1 of 2', 'missed', early, [scan(0, 10)], 60],
    ['Completed', 'completed', finished, [scan(0, 10), scan(1, 60)], 80],
    ['Finished late', 'missed', finished, [scan(0, 10), scan(1, 61)], 80],
    ['All checked in, not finished', 'completed', started, [scan(0, 10), scan(1, 60)], 80],
    ['All checked in, never finished', 'completed', started, [scan(0, 10), scan(1, 60)], 60 * 13],
    ['All checked in late, not finished', 'missed', started, [scan(0, 10), scan(1, 61)], 80],
  ])('is "%s" with status %s', (label, status, fields, scans, minutes) => {
    expect(state(patrol(fields), scans, minutes)).toMatchObject({ label, status });
  });

  test('is completed just when its own officer has a counted scan of each checkpoint in time', () => {
    const anyScan = fc
      .tuple(fc.nat(2), fc.nat(90), fc.boolean(), fc.constantFrom(OFFICER, OFFICER, uuid(9)))
      .map(([index, minutes, counted, userId]) => scan(index, minutes, { counted, userId }));
    const property = fc.property(
      fc.array(anyScan, { size: 'medium', maxLength: 25 }),
      fc.nat(2000),
      (scans, now) => {
        const proofs = scans.filter(
          (s) => s.counted && s.userId === OFFICER && s.scannedAt <= at(60),
        );
        const proven = ROUTE.every((id) => proofs.some(({ checkpointId }) => checkpointId === id));
        const result = state(patrol(started), scans, now);
        expect(result.status === 'completed').toBe(proven);
        expect(state(patrol(started), [...scans].reverse(), now)).toEqual(result);
      },
    );
    fc.assert(property, SEED);
  });

  test('is open work until it is due, or 12 hours more once started, or it is finished', () => {
    const runs = [{}, started, early, { withdrawn: true }];
    expect(runs.map((run) => openUntil(patrol(run)))).toEqual([DUE, DUE + 12 * HOUR, null, null]);
  });
});

describe('a miss is worth telling', () => {
  const started = { startedAt: at(5) };
  const all = { tally: { scanned: 2, allScannedAt: at(30) } };
  const moved = (run: Partial<Assignment>) => ({
    earlierRuns: [patrol({ officerId: uuid(9), ...run })],
  });
  const excuse = { reason: 'Storm', at: at(70) } as Assignment['excuse'];
  test.each([
    ['never started', {}, DUE],
    ['still being walked', started, DUE + 12 * HOUR],
    ['moved from an officer who never started', moved({}), DUE],
    ['moved from an officer who is still walking it', moved(started), DUE + 12 * HOUR],
    ['walked by its first officer', moved({ ...started, ...all, completedAt: at(31) }), null],
    ['ended early', { ...started, completedAt: at(20) }, null],
    ['checked in everywhere', { ...started, ...all }, null],
    ['withdrawn', { withdrawn: true }, null],
    ['excused', { excuse }, null],
  ])('for a patrol %s just from when it shows as missed', (_, fields, from) => {
    const subject = patrol(fields);
    expect(missToldFrom(subject)).toBe(from);
    for (const now of [DUE - 1, DUE, DUE + 12 * HOUR - 1, DUE + 12 * HOUR]) {
      const { phase } = patrolState(subject, subject.tally, now);
      expect(phase === 'missed').toBe(from !== null && now >= from);
    }
  });

  test('and what was not a miss says what it was', () => {
    const walked = patrol(moved({ ...started, ...all, completedAt: at(31) }));
    expect(state(walked, [], 61).label).toBe('Completed, by a former officer');
    expect(state(patrol(started), [], 61).phase).toBe('running');
  });
});

test('merging a run only ever adds facts, and a repeat adds none', () => {
  const time = fc.option(fc.nat(90).map(at));
  const skip = (n: number) =>
    skipInput.parse({ id: uuid(n), checkpointId: ROUTE[0], at: at(n), reason: 'Locked' });
  const news: fc.Arbitrary<Partial<Run>> = fc.record(
    {
      startedAt: time,
      completedAt: time,
      finishReason: fc.option(fc.constantFrom('Storm', 'Alarm')),
      checkpointIds: fc.option(fc.subarray(ROUTE)),
      skips: fc.subarray([1, 2, 3].map(skip)),
    },
    { requiredKeys: [] },
  );
  const property = fc.property(fc.array(news), news, (earlier, latest) => {
    const known = earlier.reduce(mergeRun, unstartedRun());
    const merged = mergeRun(known, latest);
    expect([...earlier, latest].reduce(mergeRun, merged)).toEqual(merged);
    expect(merged.skips).toEqual(expect.arrayContaining([...known.skips, ...(latest.skips ?? [])]));
    if (known.startedAt) expect(merged.startedAt! <= known.startedAt).toBe(true);
    if (known.checkpointIds) expect(merged.checkpointIds).toEqual(known.checkpointIds);
    const { completedAt, finishReason } = known;
    if (completedAt) expect(merged).toMatchObject({ completedAt, finishReason });
  });
  fc.assert(property, SEED);
});

test.each([
  [34, 5, []],
  [36, 5, ['out_of_range']],
  [49, 45, []],
  [51, 45, ['out_of_range']],
  [49, null, []],
  [0, 51, ['poor_accuracy']],
  [0, -1, ['poor_accuracy']],
  [29, 0, []],
  [31, 0, ['out_of_range']],
])(
  'a scan %s m from a 30 m checkpoint with accuracy %s has flags %j',
  (metres, accuracyM, flags) => {
    const verdict = judgeScan(scan(0, 0, { ...offsetM(CIRCLE, metres, 0), accuracyM }), CIRCLE);
    expect(verdict).toEqual({ distanceM: metres, counted: flags.length === 0, flags });
  },
);
