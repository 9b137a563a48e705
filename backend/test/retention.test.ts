import { describe, expect, test } from 'vitest';
import { DAY, HOUR, MINUTE, SECOND } from '@patrol/core';
import { change } from '../../testkit/api/caller';
import { startCompany, type Company } from '../../testkit/api/company';
import { startTrack, type Track } from '../../testkit/api/track';
import { Time } from '../../testkit/time';

const stored = async ({ server }: Company) =>
  (await server.deps.db.selectFrom('points').select('id').execute()).length;

const endShift = (company: Company, { shift }: Track) =>
  company.supervisor.ok('PATCH', `/shifts/${shift.id}`, { endedAt: company.at() });

describe('points after a supervisor has ended the shift', () => {
  /** One on shift, and one each 10, 20 and 30 minutes after its end. A scan at 25 is not sent yet. */
  async function driveHome() {
    const company = await startCompany();
    const track = await startTrack(company);
    const patrol = await company.assign();
    const points = [0, 10, 20, 30].map((minutes) => track.point(minutes * MINUTE));
    const scannedAt = company.at(25 * MINUTE);
    const scan = company.scan(patrol, 0, { scannedAt, shiftId: track.shift.id });
    await endShift(company, track);
    await company.pass(HOUR);
    await track.send(...points);
    return { company, track, scan };
  }

  test('show, marked, up to the last work, whenever that arrives; the rest go after 35 days', async () => {
    const { company, track, scan } = await driveHome();
    expect(await track.shown()).toMatchObject([{ flagged: false }]);
    expect(await company.officer.ok('GET', `/shifts/${track.shift.id}/points`)).toHaveLength(1);
    await company.pass(20 * DAY);
    await company.officer.apply(scan);
    expect((await track.shown()).map(({ flagged }) => flagged)).toEqual([false, true, true]);
    await company.pass(14 * DAY);
    expect(await stored(company)).toBe(4);
    await company.pass(DAY + HOUR);
    expect(await stored(company)).toBe(3);
  });

  test("are not brought to light by the next shift's work", async () => {
    const { company, track } = await driveHome();
    await company.startShift();
    await company.pass(MINUTE);
    await company.officer.apply(company.scan(await company.assign(), 0));
    expect(await track.shown()).toHaveLength(1);
  });

  test('stay if an earlier release stored them', async () => {
    const { company, track } = await driveHome();
    await company.server.deps.db.updateTable('points').set({ private_off_duty: null }).execute();
    expect(await track.shown()).toHaveLength(4);
    await company.pass(40 * DAY);
    expect(await stored(company)).toBe(4);
  });
});

describe('tracks', () => {
  test('are deleted after the period, but for the walk of a patrol that has a report', async () => {
    const company = await startCompany();
    await company.supervisor.ok('PATCH', '/company', { trackRetentionDays: 10 });
    const track = await startTrack(company);
    const points = [0, 10, 15, 20, 30].map((minutes) => track.point(minutes * MINUTE));
    const patrol = await company.assign();
    await company.pass(5 * MINUTE);
    for (const index of [0, 1, 2]) {
      await company.pass(5 * MINUTE);
      await company.officer.apply(company.scan(patrol, index));
    }
    await company.officer.apply(change('assignment', patrol.id, { completedAt: company.at() }));
    await company.pass(HOUR);
    await track.send(...points);
    await endShift(company, track);
    await company.pass(9 * DAY);
    expect(await track.shown()).toHaveLength(5);
    await company.pass(DAY + HOUR);
    expect((await track.shown()).map(({ id }) => id)).toEqual(
      points.slice(1, 4).map(({ id }) => id),
    );
  });

  test('lose nothing until the period is confirmed, and then a bounded share in each sweep', async () => {
    const company = await startCompany({ sweptByHand: true });
    const period = { trackRetentionDays: 1 };
    await company.supervisor.ok('PATCH', '/company', { ...period, trackRetentionConfirmed: false });
    const track = await startTrack(company);
    await company.pass(4 * HOUR);
    for (const part of [0, 4000, 8000]) {
      await track.send(
        ...Array.from({ length: 4000 }, (_, n) => track.point(-(part + n) * SECOND)),
      );
    }
    await company.pass(2 * DAY);
    expect(await stored(company)).toBe(12_000);
    await company.supervisor.ok('PATCH', '/company', period);
    await company.pass(0);
    expect(await stored(company)).toBe(2000);
    await company.pass(0);
    expect(await stored(company)).toBe(0);
  });
});

test('a clock that steps two years ahead deletes no track until it has held for a day', async () => {
  const errors = { ms: 0 };
  const time = new Time();
  const company = await startCompany({ now: () => time.now() + errors.ms, monotonic: time.now });
  const track = await startTrack(company);
  await track.send(track.point(0));
  errors.ms = 730 * DAY;
  for (const [ms, left] of [
    [0, 1],
    [5 * HOUR, 1],
    [DAY, 0],
  ] as const) {
    time.ms += ms;
    await company.server.sweep();
    expect(await stored(company)).toBe(left);
  }
});
