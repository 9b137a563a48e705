import {
  distanceM,
  fixesToRecord,
  fixFault,
  isAccurate,
  offerStop,
  SECOND,
  TRACK_DISTANCE_M,
  TRACK_INTERVAL_MS,
  usableFix,
  type Fix,
} from '@patrol/core';
import { describe, expect, onTestFinished, test } from 'vitest';
import { systemClock } from '@/lib/services/systemClock';
import { checkIn } from '@/lib/services/work/commands/patrols';
import { Api, SUPERVISOR } from '../../testkit/api/api';
import { openNodePhone } from '../../testkit/phone/nodePhone';
import { csvFiles, readCsv, readTrack, TEST_DATA } from '../../testkit/recordedData';
import { startTestServer } from '../../testkit/server/testServer';
import { routeAlong } from '../../testkit/trackRoute';
import { scratchFolder } from '../../testkit/scratch';

const ON_ROUTE = 5;

async function officerOn(track: Fix[]) {
  const server = await startTestServer();
  const dir = scratchFolder();
  const time = { now: Date.now() };
  const device = await openNodePhone(dir, { clock: { ...systemClock, now: () => time.now } });
  onTestFinished(async () => {
    device.close();
    await server.stop();
  });
  const api = await Api.signIn(server.url, SUPERVISOR);
  const officer = await api.addUser();
  const { property, checkpoints } = await api.addSite({ checkpoints: routeAlong(track, ON_ROUTE) });
  const patrol = await api.assignPatrol(property, officer);
  await (await api.as(officer)).startShift();
  const session = await device.signIn(server.url, officer);
  await session.sync.pull();
  return { server, api, time, session, patrol, checkpoints };
}

/**
 * For each of 40 checkpoints along the track, how often Check in went off and came back within
 * 10 s. A recording that is silent for over 30 s is no flicker: the button has to go off.
 */
function flickers(
  track: Fix[],
  choose: (kept: Fix | null, latest: Fix, now: number) => Fix | null,
) {
  return routeAlong(track, 40).map((place) => {
    let count = 0;
    const stops = [{ ...place, id: '', radiusM: 30, skipped: false }];
    let kept: Fix | null = null;
    let offeredAt = -Infinity;
    let wasOffered = false;
    for (const [index, latest] of track.entries()) {
      const until = track[index + 1]?.timestamp ?? latest.timestamp + 1;
      for (let now = latest.timestamp; now < until; now += SECOND) {
        kept = choose(kept, latest, now);
        const offered = offerStop(stops, kept).offered !== null;
        if (offered && !wasOffered && now - offeredAt < 10 * SECOND) count += 1;
        if (offered) offeredAt = now;
        if (fixFault(latest, now) === 'stale') offeredAt = -Infinity;
        wasOffered = offered;
      }
    }
    return count;
  });
}

describe.skipIf(!TEST_DATA)('recorded tracks', () => {
  describe.each(csvFiles('tracks'))('%s', (name) => {
    const track = readTrack(name);

    test('checkpoints on the route are scanned, never one 80 m off, never from a poor fix', async () => {
      const { server, api, time, session, patrol, checkpoints } = await officerOn(track);
      const shift = time.now - track[0]!.timestamp;
      const offRoute = checkpoints.at(-1)!;
      let stops = checkpoints.map((checkpoint) => ({ ...checkpoint, skipped: false }));
      let kept: Fix | null = null;

      for (const recorded of track) {
        const latest = { ...recorded, timestamp: recorded.timestamp + shift };
        time.now = latest.timestamp;
        // The rules hold beneath the button too.
        await expect(checkIn(session, patrol.id, offRoute.id, latest)).rejects.toThrow(
          isAccurate(latest.accuracyM) ? /^You are \d+ m from/ : 'not accurate to 50 m',
        );
        kept = usableFix(kept, latest, time.now);
        for (let offered; (offered = offerStop(stops, kept).offered);) {
          await checkIn(session, patrol.id, offered.id, kept!);
          stops = stops.filter((stop) => stop !== offered);
        }
      }

      await server.advanceClock(track.at(-1)!.timestamp - track[0]!.timestamp);
      await session.sync.syncNow();
      const scans = await api.all('scan');
      const accurate = track.filter(({ accuracyM }) => isAccurate(accuracyM));
      const passed = checkpoints.filter((checkpoint) =>
        accurate.some((fix) => distanceM(fix, checkpoint) <= 30 + Math.min(fix.accuracyM!, 20)),
      );
      if (accurate.length >= ON_ROUTE) expect(passed).toEqual(checkpoints.slice(0, ON_ROUTE));
      expect(scans.map(({ checkpointId }) => checkpointId).sort()).toEqual(
        passed.map(({ id }) => id).sort(),
      );
      expect(scans.filter((scan) => !scan.counted || scan.accuracyM! > 50)).toEqual([]);
    });

    test('Check in drops out and returns at most once at any checkpoint', () => {
      expect(Math.max(...flickers(track, usableFix))).toBeLessThanOrEqual(1);
    });

    test('a point is recorded every 30 s or 25 m, and no more often', () => {
      const recorded = fixesToRecord([], track);
      for (const fix of track.slice(1)) {
        const before = recorded.filter(({ timestamp }) => timestamp < fix.timestamp);
        const anchor = before.findLast(({ accuracyM }) => isAccurate(accuracyM));
        const due = fix.timestamp - before.at(-1)!.timestamp >= TRACK_INTERVAL_MS;
        const far = !anchor || distanceM(anchor, fix) >= TRACK_DISTANCE_M;
        expect(recorded.includes(fix)).toBe(due || (far && isAccurate(fix.accuracyM)));
      }
      // A phone hands them over one by one, and sometimes twice.
      const piecemeal: Fix[] = [];
      for (const fix of track) piecemeal.push(...fixesToRecord(piecemeal, [fix, fix]));
      expect(piecemeal).toEqual(recorded);
    });
  });

  test('on the noisy walk, keeping the last usable fix removes nine flickers in ten', () => {
    const track = readTrack('walk-android-downtown-noisy.csv');
    const total = (counts: number[]) => counts.reduce((sum, count) => sum + count);
    const raw = flickers(track, (_, latest, now) => (fixFault(latest, now) ? null : latest));
    expect(total(flickers(track, usableFix))).toBeLessThan(total(raw) / 10);
  });

  test('distances agree with the published ones, and with GeographicLib to a millimetre', () => {
    const pairs = csvFiles('distances').flatMap((name) => readCsv('distances', name));
    expect(pairs).not.toHaveLength(0);
    for (const pair of pairs) {
      const [from, to] = [1, 2].map((n) => ({ lat: +pair[`lat${n}`]!, lng: +pair[`lng${n}`]! }));
      const error = Math.abs(distanceM(from!, to!, +pair.sphereRadiusM!) - +pair.distanceM!);
      expect(error, pair.name).toBeLessThanOrEqual(Number(pair.toleranceM ?? 0.001));
    }
  });
});
