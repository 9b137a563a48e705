import { alarmConcerns, alarmStage, MINUTE, SECOND } from '@patrol/core';
import { ORIGIN } from '../../../testkit/api/api';
import { eventually, killApp, runtime, session, signIn } from '../support/app';
import { load, phone } from '../support/phone';
import { after, alarmWork, expectSilence, goOnShift, rings, openCompany } from './support';

const company = openCompany();
const DISPATCH = 'Intrusion alarm: Test Warehouse';
const STAND_DOWN = 'Stand down: Test Warehouse';
const CANCELLED = { outcome: 'false_alarm', reason: 'Keyholder cancelled' };

async function officerOnShift() {
  const officer = await company.api.addUser();
  const signedIn = await company.start(officer);
  await goOnShift(signedIn);
  return { officer, signedIn };
}

async function ringingAlarm() {
  const { officer, signedIn } = await officerOnShift();
  const alarm = await company.dispatchTo(officer);
  await eventually(async () => expect(await company.events(alarm.id)).toContain('received'));
  return { officer, signedIn, alarm };
}

test('7. Alarm flow: a locked phone rings within 15 s with no held pull, and all 5 times are recorded', async () => {
  const { officer, signedIn } = await officerOnShift();
  phone.lock();
  const call = signedIn.api.call.bind(signedIn.api);
  jest
    .spyOn(signedIn.api, 'call')
    .mockImplementation((request) => (request.holdMs ? new Promise(() => {}) : call(request)));
  // Ends the pull that is being held, so that the next one hangs as on a dead link.
  await signedIn.sync.syncNow();

  const alarm = await company.dispatchTo(officer);
  await phone.stand(15);
  expect(rings(alarm)).toEqual([DISPATCH]);
  expect(phone.state.rung.at(-1)).toMatchObject({
    content: { sound: 'alarm.wav', data: { kind: 'alarm', id: alarm.id } },
    channelId: phone.isAndroid ? 'alarms-1' : null,
  });

  const step = (details: object) =>
    alarmWork().actOnAlarm(signedIn, alarm.id, 'status', details as never);
  for (const status of ['acknowledged', 'en_route', 'on_scene']) await step({ status, ...ORIGIN });
  await expect(step({ status: 'cleared', narrative: 'All shut.' })).rejects.toThrow(/outcome/);
  await step({ status: 'cleared', outcome: 'secured', narrative: 'All shut.' });
  await eventually(async () =>
    expect(Object.keys((await company.onServer(alarm.id)).statusTimes)).toHaveLength(5),
  );
  expect((await company.events(alarm.id)).filter((type) => type === 'received')).toHaveLength(1);
  await expectSilence();
});

test('a phone that could not ring says so in its receipt, which needs a supervisor at once', async () => {
  const { officer } = await officerOnShift();
  phone.state.notificationAccess = 'denied';
  phone.lock();
  const { id } = await company.dispatchTo(officer);
  await eventually(async () => expect(await company.events(id)).toContain('received'));
  const alarm = await company.onServer(id);
  expect(alarmStage(alarm).stage).toBe('received_silently');
  expect(alarmConcerns(alarm, Date.now())).toMatchObject([{ kind: 'silenced' }]);
});

test('it rings every 20 to 30 s until acknowledged, also across a kill', async () => {
  const { alarm } = await ringingAlarm();
  phone.lock();
  phone.setNetwork('none');
  await phone.stand(60);
  expect([3, 4]).toContain(rings(alarm).length);

  killApp();
  const before = rings(alarm).length;
  await phone.stand(60);
  expect([2, 3]).toContain(rings(alarm).length - before);

  phone.open();
  await alarmWork().actOnAlarm(await session(), alarm.id, 'status', { status: 'acknowledged' });
  await expectSilence();
  const answered = rings(alarm).length;
  await after(MINUTE);
  expect(rings(alarm)).toHaveLength(answered);
});

test("off shift, the system repeats the ring for an app that no longer runs, until Can't attend", async () => {
  const officer = await company.api.addUser();
  await company.start(officer);
  const alarm = await company.dispatchTo(officer);
  await eventually(async () => expect(await company.events(alarm.id)).toContain('received'));
  killApp();
  await phone.passTime(65 * SECOND);
  expect(rings(alarm)).toEqual([DISPATCH, DISPATCH, DISPATCH]);

  phone.open();
  await alarmWork().actOnAlarm(await session(), alarm.id, 'decline', { reason: 'Off duty' });
  await expectSilence();
  await eventually(async () =>
    expect(await company.events(alarm.id)).toEqual(['dispatched', 'received', 'declined']),
  );
});

test('steps made offline keep their true times, and a stand-down meanwhile reopens nothing', async () => {
  const { alarm, signedIn } = await ringingAlarm();
  phone.setNetwork('none');
  const made: number[][] = [];
  for (const status of ['acknowledged', 'en_route', 'on_scene'] as const) {
    await phone.passTime(30 * SECOND);
    const from = signedIn.clock.now();
    await alarmWork().actOnAlarm(signedIn, alarm.id, 'status', { status });
    made.push([from, signedIn.clock.now()]);
  }
  await company.api.post(`/alarms/${alarm.id}/stand-down`, CANCELLED);
  await phone.passTime(10 * MINUTE);
  phone.setNetwork('cellular');

  await eventually(async () => expect(await company.events(alarm.id)).toContain('on_scene'));
  const { status, outcome, timeline } = await company.onServer(alarm.id);
  expect({ status, outcome }).toEqual({ status: 'cleared', outcome: 'false_alarm' });
  timeline.slice(-3).forEach(({ at }, index) => {
    expect(Date.parse(at)).toBeGreaterThanOrEqual(made[index]![0]!);
    expect(Date.parse(at)).toBeLessThanOrEqual(made[index]![1]!);
  });
  await eventually(() => expect(rings(alarm)).toContain(STAND_DOWN));
});

test.each(['stand-down', 'reassign'])('a %s is announced aloud, once', async (name) => {
  const { alarm } = await ringingAlarm();
  const assignedTo = (await company.api.addUser()).id;
  await company.api.post(`/alarms/${alarm.id}/${name}`, { ...CANCELLED, assignedTo });
  await eventually(() => expect(rings(alarm).at(-1)).toBe(STAND_DOWN));
  expect(phone.state.rung.at(-1)?.content.sound).toBe('alarm.wav');

  await after(0);
  const heard = rings(alarm);
  killApp();
  phone.open();
  await after(MINUTE);
  expect(rings(alarm)).toEqual(heard);
  expect(heard.filter((title) => title === STAND_DOWN)).toHaveLength(1);
  expect([...phone.state.tray.values()].map(({ content }) => content.title)).toEqual([STAND_DOWN]);
});

test('an alarm that was called off before the phone knew of it announces nothing', async () => {
  const officer = await company.api.addUser();
  const alarm = await company.dispatchTo(officer);
  await company.api.post(`/alarms/${alarm.id}/stand-down`, CANCELLED);
  await company.start(officer);
  await after(0);
  expect(phone.state.rung).toEqual([]);
  expect(await company.events(alarm.id)).toEqual(['dispatched', 'stood_down']);
});

test("after one user signs out and another signs in, the first one's alarm does not ring", async () => {
  const { alarm, officer } = await ringingAlarm();
  await (await runtime()).phone.signOut();
  await goOnShift(await signIn(await company.api.addUser('Next Officer')));
  await expectSilence();
  const heard = phone.state.rung.length;

  await company.dispatchTo(officer);
  await phone.stand(40);
  expect(phone.state.rung).toHaveLength(heard);
  expect(await company.events(alarm.id)).toContain('left_behind');
});

test("the push token is written once, and another phone's is left alone until it is cleared", async () => {
  const officer = await company.api.addUser();
  const otherPhone = await company.api.as(officer);
  const record = async () => (await otherPhone.all('user'))[0]!;
  const signedIn = await company.start(officer);
  await eventually(async () => expect((await record()).pushToken).toBe(`sync:${officer.id}`));

  const theirs = await otherPhone.save('user', { id: officer.id, pushToken: 'another phone' });
  await signedIn.sync.syncNow();
  await after(0);
  await signedIn.sync.syncNow();
  expect(await record()).toEqual(theirs);

  await otherPhone.save('user', { id: officer.id, pushToken: null });
  await eventually(async () => expect((await record()).pushToken).toBe(`sync:${officer.id}`));
});

test('the local gateway rings for a push that is ahead of its alarm, however often it is fired', async () => {
  const signedIn = await company.start(await company.api.addUser());
  (await runtime()).phone.state.setState({ session: null });
  const { LocalGateway } = load<typeof import('@/lib/services/push/gateway')>(
    '@/lib/services/push/gateway',
  );
  const { ringThrough } = load<typeof import('@/lib/services/monitors/alarms')>(
    '@/lib/services/monitors/alarms',
  );
  const gateway = new LocalGateway();
  const notifier = { show: jest.fn(), schedule: jest.fn(), cancel: jest.fn() };
  const watch = ringThrough(gateway)(signedIn, notifier);
  const push = { id: 'alarm/1', alarmId: '1', title: DISPATCH, body: '' };
  for (let time = 0; time < 2; time++) {
    await gateway.fire({ ...push, reason: 'dispatched', ring: 'untilAnswered' });
    await watch.check();
  }
  expect(notifier.show.mock.calls).toMatchObject([[{ title: DISPATCH, urgent: true }]]);
});
