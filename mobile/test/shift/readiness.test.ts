import { MINUTE, type PhoneFault } from '@patrol/core';
import { installApp } from '../support/app';
import { load, phone } from '../support/phone';
import { startLockedShift } from './lockedShift';
import { serverInStep } from './support';

const server = serverInStep();

type Case = [PhoneFault, (device: typeof phone.state) => unknown];
const ANDROID_ONLY: Case[] = [
  ['alarms_muted', ({ alarmChannel }) => (alarmChannel.importance = 2)],
  ['do_not_disturb', ({ alarmChannel }) => (alarmChannel.bypassDnd = false)],
  ['inexact_alarms', (device) => (device.exactAlarms = false)],
  ['battery_restricted', ({ battery }) => (battery.optimised = true)],
];
const IOS_ONLY: Case[] = [['alarms_muted', (device) => (device.noticeSounds = false)]];

test.each<Case>([
  ['location_off', ({ location }) => (location.servicesOn = false)],
  ['location_denied', ({ location }) => (location.permission = 'denied')],
  ['location_while_using', ({ location }) => (location.permission = 'whileUsing')],
  ['location_approximate', ({ location }) => (location.precise = false)],
  ['notifications_off', (device) => (device.notificationAccess = 'denied')],
  ['battery_saver', ({ battery }) => (battery.saving = true)],
  ['battery_low', ({ battery }) => (battery.level = 0.2)],
  ...(phone.isAndroid ? ANDROID_ONLY : IOS_ONLY),
])('the check finds %s, and nothing else', async (fault, spoil) => {
  installApp(server.url);
  phone.allowEverything();
  const { checkPhone } = load<typeof import('@/lib/services/readiness')>(
    '@/lib/services/readiness',
  );
  expect((await checkPhone()).faults).toEqual([]);
  spoil(phone.state);
  expect((await checkPhone()).faults).toEqual([fault]);
});

test('a locked phone tells the supervisor of a new fault, and of its battery only in steps', async () => {
  const { officer, shift } = await startLockedShift(server);
  const told = async () =>
    (await server.api.all('readiness')).filter(({ userId }) => userId === officer.id);
  const later = async (level: number) => {
    phone.state.battery.level = level;
    await phone.passTime(2 * MINUTE);
    await phone.stand(6);
    return told();
  };
  const first = await later(0.8);
  expect(first).toMatchObject([
    { shiftId: shift.id, faults: [], batteryPercent: 80, appVersion: '0.0.0' },
  ]);
  expect(await later(0.71)).toEqual(first);
  expect(await later(0.7)).toMatchObject([{ id: first[0]!.id, batteryPercent: 70 }]);
  phone.state.notificationAccess = 'denied';
  expect(await later(0.69)).toMatchObject([{ faults: ['notifications_off'], batteryPercent: 69 }]);
});
