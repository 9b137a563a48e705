import { MINUTE, SECOND, toInstant, type Property } from '@patrol/core';
import { untilQuiet } from '../fakes/jobs';
import { world } from '../fakes/state';
import { eventually, killApp, openApp, runtime, session } from '../support/app';
import { load, phone } from '../support/phone';
import { callbackMinutesPerShift, north, relaunch, startLockedShift } from './lockedShift';
import { isTracking, pointsOf, rungTitles, serverInStep, shifts, unsentPoints } from './support';

const server = serverInStep();
const STOPPED = 'Tracking has stopped';
const onAndroid = phone.isAndroid ? test : test.skip;
let property: Property;
beforeAll(async () => void ({ property } = await server.api.addSite({ checkpoints: 0 })));

async function relaunchedShift() {
  const locked = await startLockedShift(server);
  await relaunch();
  phone.stopClock();
  return locked;
}

async function secondsUntil(done: () => boolean | Promise<boolean>): Promise<number> {
  const from = Date.now();
  while (!(await done()) && Date.now() - from < 20 * MINUTE) await phone.stand(1);
  return (Date.now() - from) / SECOND;
}

describe('the time in callbacks', () => {
  test('is under 10 minutes a shift with a live runtime, however slow the link', async () => {
    await startLockedShift(server);
    phone.state.roundTripMs = 3000;
    expect(await callbackMinutesPerShift(4)).toBeLessThan(10);
  });

  test('is under 10 minutes a shift after a relaunch, which records and uploads', async () => {
    const { shift } = await relaunchedShift();
    const before = (await pointsOf(server.api, shift)).length;
    expect(await callbackMinutesPerShift(16)).toBeLessThan(10);
    expect((await pointsOf(server.api, shift)).length - before).toBeGreaterThanOrEqual(32);
  });

  onAndroid('stays in bounds headless on a slow link, where contacts grow rarer', async () => {
    const { shift } = await relaunchedShift();
    phone.state.roundTripMs = 4000;
    await callbackMinutesPerShift(10);
    const before = (await pointsOf(server.api, shift)).length;
    expect(await callbackMinutesPerShift(34)).toBeLessThan(11);
    expect((await pointsOf(server.api, shift)).length - before).toBeGreaterThanOrEqual(60);
  });
});

test('a relaunched phone hears an alarm within about 30 s, and says so', async () => {
  const { officer } = await relaunchedShift();
  const { id } = await server.api.dispatchAlarm(property, officer);
  expect(await secondsUntil(() => rungTitles().length > 0)).toBeLessThan(33);
  await untilQuiet();
  const alarm = (await server.api.all('alarm')).find((each) => each.id === id)!;
  expect(alarm.timeline.at(-1)).toMatchObject({ type: 'received', flags: [] });
  expect([...phone.state.jobs.leftBehind]).toEqual([]);
});

describe('a headless runtime', () => {
  onAndroid('leaves nothing open, also when the system destroys it after each fix', async () => {
    const { shift } = await relaunchedShift();
    await phone.walk([north(600), north(700)]);
    phone.state.plugins.lastingRuntime = false;
    await phone.passTime(MINUTE);
    await phone.placeAt(north(800));
    await server.api.patch(`/shifts/${shift.id}`, { endedAt: toInstant(Date.now()) });
    await phone.passTime(MINUTE);
    await phone.placeAt(north(900));
    expect(isTracking()).toBe(false);
    expect([...phone.state.jobs.leftBehind]).toEqual([]);
  });

  onAndroid('gives up on a dead link, leaves no request, and loses no point', async () => {
    await relaunchedShift();
    const { systemClock } = load<typeof import('@/lib/services/systemClock')>(
      '@/lib/services/systemClock',
    );
    const { after } = systemClock;
    const hurried = jest
      .spyOn(systemClock, 'after')
      .mockImplementation((ms, callback) => after(ms / 100, callback));
    phone.state.linkDead = true;
    await phone.walk([north(600), north(700)]);
    hurried.mockRestore();
    expect([...phone.state.jobs.leftBehind]).toEqual([]);
    expect(await unsentPoints()).toBeGreaterThanOrEqual(3);

    phone.state.linkDead = false;
    await phone.stand(65);
    expect(await unsentPoints()).toBeLessThanOrEqual(1);
  });

  test('goes live when the app is opened: an alarm then needs no fix', async () => {
    const { officer } = await relaunchedShift();
    await openApp();
    await server.api.dispatchAlarm(property, officer);
    await eventually(() => expect(rungTitles()).toEqual(['Intrusion alarm: Test Warehouse']));
  });
});

test('a change of network frees the requests that were under way on the old one', async () => {
  const { signedIn, shift } = await startLockedShift(server);
  const before = (await pointsOf(server.api, shift)).length;
  phone.state.linkDead = true;
  await phone.walk([north(0), north(60)]);
  expect([...world.process.holds].map((held) => held())).toContain('request');

  phone.state.linkDead = false;
  phone.setNetwork('cellular');
  expect(await secondsUntil(async () => (await unsentPoints()) === 0)).toBeLessThan(7);
  expect((await pointsOf(server.api, shift)).length).toBeGreaterThan(before);
  await eventually(() => expect(signedIn.sync.status.getState().error).toBeNull());
});

describe('"Tracking has stopped"', () => {
  test('rings 5 minutes after the last fix, with the app dead, and goes when fixes return', async () => {
    await startLockedShift(server);
    await phone.stand(6 * 60);
    killApp();
    await phone.passTime(4 * MINUTE);
    expect(rungTitles()).toEqual([]);
    await phone.passTime(MINUTE);
    expect(rungTitles()).toEqual([STOPPED]);

    await phone.placeAt(north(600));
    expect(phone.state.tray.size).toBe(0);
    await phone.stand(6 * 60);
    expect(rungTitles()).toEqual([STOPPED]);
  });

  onAndroid('rings when a spent quota silently stops the fixes', async () => {
    await startLockedShift(server);
    phone.state.jobs.spentMs = 30 * MINUTE;
    await phone.stand(5 * 60);
    expect(rungTitles()).toEqual([STOPPED]);
  });

  const ENDINGS: Record<string, (ids: { shift: string; user: string }) => Promise<unknown>> = {
    'the officer ends the shift': async () => shifts().endOwnShift(await session()),
    'the officer signs out': async () => (await runtime()).phone.signOut(),
    'a supervisor ends the shift': ({ shift }) =>
      server.api.patch(`/shifts/${shift}`, { endedAt: toInstant(Date.now()) }),
    'the account is disabled': ({ user }) => server.api.patch(`/users/${user}`, { active: false }),
  };

  test.each(Object.keys(ENDINGS))(
    'does not ring after %s, though a fix crosses that',
    async (how) => {
      const { shift, officer } = await startLockedShift(server);
      await phone.passTime(MINUTE);
      await Promise.all([
        ENDINGS[how]!({ shift: shift.id, user: officer.id }),
        phone.placeAt(north(90)),
      ]);
      await secondsUntil(() => !isTracking());
      await untilQuiet();
      killApp();
      await phone.passTime(30 * MINUTE);
      expect(rungTitles()).not.toContain(STOPPED);
    },
  );
});
