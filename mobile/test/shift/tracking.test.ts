import {
  distanceM,
  MINUTE,
  SECOND,
  toInstant,
  type LocationPoint,
  type OfficerPosition,
} from '@patrol/core';
import { ORIGIN } from '../../../testkit/api/api';
import { eventually, killApp, openApp, session, signIn } from '../support/app';
import { phone } from '../support/phone';
import { north, startLockedShift } from './lockedShift';
import { isTracking, pointsOf, rungTitles, serverInStep, shifts, unsentPoints } from './support';

const server = serverInStep();

async function lockedOnShift() {
  const locked = await startLockedShift(server);
  return { ...locked, track: () => pointsOf(server.api, locked.shift) };
}

const steps = (points: LocationPoint[]) =>
  points.slice(1).map((point, index) => ({
    ms: Date.parse(point.recordedAt) - Date.parse(points[index]!.recordedAt),
    metres: distanceM(points[index]!, point),
  }));

async function expectSeenAt(shiftId: string, place: { lat: number; lng: number }, withinM: number) {
  const positions = await server.api.get<OfficerPosition[]>('/positions');
  const { lat, lng, recordedAt } = positions.find((position) => position.shiftId === shiftId)!;
  expect(Date.now() - Date.parse(recordedAt!)).toBeLessThan(MINUTE);
  expect(distanceM({ lat: lat!, lng: lng! }, place)).toBeLessThan(withinM);
}

describe('6. Locked-phone tracking', () => {
  test('a five-minute walk reaches the server as it happens, a point every 25 m', async () => {
    const { shift, track } = await lockedOnShift();
    await phone.walk([ORIGIN, north(210)]);
    await expectSeenAt(shift.id, north(210), 40);
    await phone.walk([north(210), north(420)]);
    await expectSeenAt(shift.id, north(420), 40);

    const points = await track();
    expect(points.length).toBeGreaterThanOrEqual(14);
    for (const { ms, metres } of steps(points)) {
      expect(metres >= 24.8 || ms >= 30 * SECOND).toBe(true);
      expect(metres).toBeLessThan(33);
    }
  });

  test('standing still for longer than iOS would pause gives a point every 30 s', async () => {
    const { shift, track } = await lockedOnShift();
    await phone.stand(12 * 60);
    const points = await track();
    expect(points.length).toBeGreaterThanOrEqual(20);
    expect(Math.min(...steps(points).map(({ ms }) => ms))).toBeGreaterThanOrEqual(30 * SECOND);
    await expectSeenAt(shift.id, ORIGIN, 1);
  });

  test('driving keeps every fix that is 25 m on', async () => {
    const { shift, track } = await lockedOnShift();
    await phone.walk([ORIGIN, north(1800)], { speedMps: 15 });
    // Android delivers a fix every 5 s, which is 75 m.
    const longest = Math.max(...steps(await track()).map(({ metres }) => metres));
    expect(longest).toBeLessThan(phone.isAndroid ? 76 : 31);
    await expectSeenAt(shift.id, north(1800), 80);
  });

  test('late, shuffled and repeated batches make one ordered track, poor fixes flagged', async () => {
    const { shift, track } = await lockedOnShift();
    const start = Date.now();
    const fix = (n: number, accuracyM = 5) => ({
      ...north(n * 50),
      accuracyM,
      timestamp: start + n * 40 * SECOND,
      mocked: null,
    });
    await phone.passTime(4 * MINUTE + 5 * SECOND);
    await phone.deliver([fix(6), fix(4, 120), fix(5)]);
    await phone.deliver([fix(2), fix(5), fix(1), fix(-3), fix(3)]);
    await phone.deliver([fix(6), fix(4, 120), fix(5)]);

    const points = (await track()).slice(1);
    expect(points.map(({ recordedAt }) => recordedAt)).toEqual(
      [1, 2, 3, 4, 5, 6].map((n) => toInstant(fix(n).timestamp)),
    );
    expect(points.map(({ flagged }) => flagged)).toEqual([false, false, false, true, false, false]);
    await expectSeenAt(shift.id, north(300), 1);
  });

  test('a killed app is started without a screen, reads the locked keychain and uploads', async () => {
    const { shift, track } = await lockedOnShift();
    phone.setNetwork('none');
    await phone.walk([ORIGIN, north(100)]);
    const queued = await unsentPoints();
    expect(queued).toBeGreaterThanOrEqual(3);
    killApp();
    phone.setNetwork('cellular');

    // iOS starts a dead app only after some 500 m.
    await phone.walk([north(100), north(900)], { speedMps: 4 });
    expect(phone.state.locked).toBe(true);
    // Headless, Android uploads every 30 s, which is 120 m here.
    await expectSeenAt(shift.id, north(900), phone.isAndroid ? 155 : 60);
    const early = (await track()).filter((point) => distanceM(point, ORIGIN) <= 100);
    expect(early).toHaveLength(queued + 1);
  });
});

test('opening the app after a reboot revives tracking', async () => {
  const { shift } = await lockedOnShift();
  phone.reboot();
  await phone.passTime(10 * MINUTE);
  await openApp();
  const tasks = () => [...phone.state.registeredTasks.values()];
  await eventually(() => expect(tasks()).toMatchObject([{ keptAwake: true }]));
  phone.lock();
  await phone.walk([ORIGIN, north(100)]);
  await expectSeenAt(shift.id, north(100), 40);
});

test('recording stops when a supervisor ends the shift, and the queue still uploads', async () => {
  const { shift, track } = await lockedOnShift();
  phone.setNetwork('none');
  await phone.walk([ORIGIN, north(150)]);
  const queued = await unsentPoints();
  expect(queued).toBeGreaterThanOrEqual(4);
  await server.api.patch(`/shifts/${shift.id}`, { endedAt: toInstant(Date.now()) });
  phone.setNetwork('cellular');

  await eventually(() => expect(isTracking()).toBe(false));
  await phone.walk([north(150), north(250)]);
  await eventually(async () => expect(await unsentPoints()).toBe(0));
  expect(await track()).toHaveLength(queued + 1);
  await eventually(() => expect(rungTitles()).toEqual(['A supervisor ended your shift']));
});

test('ending the shift stops recording, and a fix from after it is dropped', async () => {
  const { track } = await lockedOnShift();
  const app = await openApp();
  await shifts().endOwnShift(await session());
  await eventually(() => expect(isTracking()).toBe(false));
  await phone.passTime(MINUTE);
  await app.onFixes([{ ...north(80), accuracyM: 5, timestamp: Date.now(), mocked: null }]);
  expect(await unsentPoints()).toBe(0);
  expect(await track()).toHaveLength(1);
  expect(rungTitles()).toEqual([]);
});

test('a 401 notifies and keeps recording, and signing in again uploads the track', async () => {
  const { officer, shift } = await lockedOnShift();
  const { password } = await server.api.post<{ password: string }>(`/users/${officer.id}/password`);
  await phone.walk([ORIGIN, north(100)]);
  await eventually(() => expect(rungTitles()).toEqual(['Sign in to receive alarms']));
  killApp();
  await phone.walk([north(100), north(800)], { speedMps: 10 });
  expect(await unsentPoints()).toBeGreaterThanOrEqual(6);
  expect(rungTitles()).toHaveLength(1);

  await signIn({ ...officer, password });
  await eventually(() => expectSeenAt(shift.id, north(800), 80));
  await eventually(() => expect(phone.state.tray.size).toBe(0));
});

test('a disabled account stops recording', async () => {
  const { officer, track } = await lockedOnShift();
  await server.api.patch(`/users/${officer.id}`, { active: false });
  await phone.stand(40);
  await eventually(async () => expect((await session()).signInState).toBe('disabled'));
  await eventually(() => expect(isTracking()).toBe(false));
  expect(await track()).toHaveLength(1);
});
