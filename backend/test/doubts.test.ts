import { describe, expect, test } from 'vitest';
import { HOUR, MINUTE, offsetM, SECOND, toInstant, type Scan } from '@patrol/core';
import { ORIGIN } from '../../testkit/api/api';
import { startCompany, type Company } from '../../testkit/api/company';
import { startTrack } from '../../testkit/api/track';
import { csvFiles, readTrack } from '../../testkit/recordedData';

async function onShift() {
  const company = await startCompany();
  const track = await startTrack(company);
  await company.pass(10 * MINUTE);
  const pin = async () => (await company.supervisor.ok('GET', '/positions'))[0];
  return { company, track, pin };
}

const editCheckpoint = async (company: Company, index: number, fields: object) => {
  const path = `/checkpoints/${company.checkpoints[index]!.id}`;
  company.checkpoints[index] = await company.supervisor.ok('PATCH', path, fields);
};

const scansOf = async (company: Company): Promise<Scan[]> =>
  (await company.supervisor.all('scan')).sort((a, b) => a.scannedAt.localeCompare(b.scannedAt));

describe("the officer's pin", () => {
  test.each([
    ['no_place', { lat: 0, lng: 0 }],
    ['vague', { accuracyM: 3000 }],
    ['jump', offsetM(ORIGIN, 23_000, 0)],
  ])('stays for a fix that is %s, in either order of arrival', async (doubt, fields) => {
    for (const reversed of [false, true]) {
      const { track, pin } = await onShift();
      const good = track.point(-MINUTE);
      const points = [good, track.point(-30 * SECOND, 0, fields)];
      for (const point of reversed ? points.toReversed() : points) await track.send(point);
      expect(await pin()).toMatchObject({ lat: good.lat, recordedAt: good.recordedAt, doubt });

      const next = track.point(0, 20);
      await track.send(next);
      expect(await pin()).toMatchObject({ lat: next.lat, recordedAt: next.recordedAt });
      expect(await pin()).not.toHaveProperty('doubt');
      expect(await track.shown()).toHaveLength(3);
    }
  });

  test('is nowhere while no fix can be believed, and stays through many that cannot', async () => {
    const { track, pin } = await onShift();
    await track.send(track.point(-5 * MINUTE, 0, { lat: 0, lng: 0 }));
    expect(await pin()).toMatchObject({ lat: null, doubt: 'no_place' });
    const good = track.point(-4 * MINUTE);
    await track.send(
      good,
      ...Array.from({ length: 30 }, (_, n) => track.point(-n * SECOND, 900, { accuracyM: 3000 })),
    );
    expect(await pin()).toMatchObject({ lat: good.lat, doubt: 'vague' });
  });

  test('moves for two fixes that agree', async () => {
    const { track, pin } = await onShift();
    const points = [
      track.point(-MINUTE),
      track.point(-30 * SECOND, 23_000),
      track.point(0, 23_010),
    ];
    for (const point of points) await track.send(point);
    expect(await pin()).toMatchObject({ lat: points[2]!.lat });
    expect(await pin()).not.toHaveProperty('doubt');
  });
});

describe('a scan is marked, and still counts,', () => {
  const marked = (...flags: string[]) => ({ counted: true, flags });

  test.each([false, true])('1 km and 2 s from another (reversed: %s)', async (reversed) => {
    const { company } = await onShift();
    await editCheckpoint(company, 1, offsetM(ORIGIN, 1000, 0));
    const scans = [
      company.scan(await company.assign(), 0, { accuracyM: 5 }),
      company.scan(await company.assign(), 1, { accuracyM: 5, scannedAt: company.at(2 * SECOND) }),
    ];
    for (const scan of reversed ? scans.toReversed() : scans) await company.officer.apply(scan);
    const both = [marked('impossible_travel'), marked('impossible_travel')];
    expect(await scansOf(company)).toMatchObject(both);
  });

  test('from the one spot where distant checkpoints were all scanned', async () => {
    const { company } = await onShift();
    for (const index of [0, 1, 2]) await editCheckpoint(company, index, { radiusM: 200 });
    const patrol = await company.assign();
    for (const index of [0, 1, 2]) {
      await company.officer.apply(company.scan(patrol, index, offsetM(ORIGIN, 200, 0)));
      await company.pass(5 * MINUTE);
    }
    expect(await scansOf(company)).toMatchObject(Array(3).fill(marked('one_spot')));
    expect(await company.supervisor.all('assignment')).toMatchObject([{ status: 'completed' }]);
  });

  test.each([
    ['before it', null],
    ['just after it', 0],
    ['hours after it', 5 * HOUR],
  ])('9 km from a track that arrives %s', async (_when, delayMs) => {
    const { company, track } = await onShift();
    const points = [-30, 0, 30].map((seconds) => track.point(seconds * SECOND, 9000));
    if (delayMs === null) await track.send(...points);
    await company.officer.apply(company.scan(await company.assign(), 0));
    await company.pass(delayMs ?? 0);
    await track.send(...points);
    await company.pass(SECOND);
    expect(await scansOf(company)).toMatchObject([marked('off_track')]);
  });

  test('once the live track around it is in', async () => {
    const { company, track } = await onShift();
    await track.send(track.point(-100 * SECOND, 3000));
    await company.officer.apply(company.scan(await company.assign(), 0));
    await company.pass(SECOND);
    expect(await scansOf(company)).toMatchObject([marked()]);
    await track.send(track.point(0, 3000));
    await company.pass(4 * MINUTE);
    expect(await scansOf(company)).toMatchObject([marked('off_track')]);
  });
});

test('a stray fix leaves no mark on an honest scan once the rest of the track is in', async () => {
  const { company, track } = await onShift();
  await track.send(track.point(0, 23_000));
  await company.officer.apply(company.scan(await company.assign(), 0));
  await track.send(track.point(-30 * SECOND), track.point(30 * SECOND));
  await company.pass(SECOND);
  expect(await scansOf(company)).toMatchObject([{ flags: [] }]);
});

const DRIVE = Array.from({ length: 40 }, (_, n) => ({
  ...offsetM(ORIGIN, (n * 30 * 130) / 3.6, 0),
  ...{ accuracyM: 5, timestamp: n * 30 * SECOND },
}));

test.each([
  ['a drive at 130 km/h', DRIVE] as const,
  ...csvFiles('tracks').map((name) => [name, readTrack(name)] as const),
])(
  '%s draws no mark, on the pin or on scans along it',
  async (_name, fixes) => {
    const { company, track, pin } = await onShift();
    const patrol = await company.assign();
    const shiftMs = company.server.clock.ms - fixes[0]!.timestamp;
    for (const [index, { lat, lng, accuracyM, timestamp }] of fixes.entries()) {
      const recordedAt = toInstant((company.server.clock.ms = timestamp + shiftMs));
      await track.send(track.point(0, 0, { lat, lng, accuracyM }));
      expect(await pin()).toMatchObject({ lat, lng, recordedAt });
      if (index % 10) continue;
      const stop = {
        propertyId: company.property.id,
        label: `Stop ${index}`,
        order: index,
        radiusM: 30,
        lat,
        lng,
      };
      const { id: checkpointId } = await company.supervisor.ok('POST', '/checkpoints', stop);
      await company.officer.apply(company.scan(patrol, 0, { checkpointId, lat, lng, accuracyM }));
    }
    await company.pass(HOUR);
    const flags = (await scansOf(company)).flatMap((scan) => scan.flags);
    expect(flags.filter((flag) => flag !== 'poor_accuracy')).toEqual([]);
  },
  60_000,
);
