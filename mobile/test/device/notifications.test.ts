import type { Notice } from '@/lib/services/device/types';
import { untilQuiet } from '../fakes/jobs';
import { phone } from '../support/phone';
import { adapter } from './adapters';

const ALARM: Notice = {
  id: 'alarm-1',
  title: 'Intrusion alarm',
  body: 'North depot',
  urgent: true,
  target: { kind: 'alarm', id: '1' },
};
const REMINDER: Notice = {
  ...ALARM,
  id: 'round',
  urgent: false,
  target: { kind: 'report', id: '2' },
};

const notices = () => adapter('notifications');
const rung = () => phone.state.rung.map((notice) => notice.id);

beforeEach(() => {
  phone.reset();
  notices().prepareNotifications();
});

test.each(['granted', 'denied'] as const)(
  'access goes from undetermined to %s at the prompt',
  async (answer) => {
    phone.state.answers.notifications = answer;
    expect(await adapter('alerting').readNotificationAccess()).toBe('undetermined');
    expect(await adapter('alerting').requestNotificationAccess()).toBe(answer);
    expect(await adapter('alerting').readNotificationAccess()).toBe(answer);
  },
);

test('with notifications denied, an alarm still sounds in the open app', async () => {
  phone.state.notificationAccess = 'denied';
  expect(await notices().showNotice(ALARM)).toBe('sounded');
  await notices().showNotice(REMINDER);
  await notices().scheduleNotice({ ...REMINDER, at: Date.now() + 60_000 });
  expect(phone.state.sounds).toEqual(['alarm']);
});

describe('when allowed', () => {
  beforeEach(() => phone.allowEverything());

  test('only an urgent notice uses the alarm sound, level and channel', async () => {
    phone.lock();
    await notices().showNotice(ALARM);
    await notices().showNotice(REMINDER);
    const [alarm, reminder] = phone.state.rung;
    expect(alarm!.content).toMatchObject({
      sound: 'alarm.wav',
      interruptionLevel: 'timeSensitive',
    });
    expect(reminder!.content).toMatchObject({ sound: true, interruptionLevel: 'active' });
    if (phone.isAndroid) {
      const loud = { importance: 7, sound: 'alarm.wav', audioAttributes: { usage: 4 } };
      expect(phone.state.channels.get(alarm!.channelId!)).toMatchObject(loud);
      expect(phone.state.channels.get(reminder!.channelId!)).not.toHaveProperty('sound');
    }
  });

  test('an alarm is heard on a phone that is muted and locked, and no beep cuts it off', async () => {
    phone.state.muted = true;
    phone.lock();
    expect(await notices().showNotice(ALARM)).toBe('sounded');
    // Android's channel plays at alarm volume, which the ringer switch leaves alone.
    expect([rung(), phone.state.sounds]).toEqual(
      phone.isAndroid ? [['alarm-1'], []] : [[], ['alarm']],
    );

    phone.open();
    const heard = [...phone.state.sounds];
    for (const ms of [0, 5000]) {
      await phone.passTime(ms);
      adapter('signals').signal('success');
      await untilQuiet();
    }
    expect(phone.state.sounds).toEqual(heard);
  });

  const SILENCERS: [string, Partial<typeof phone.state>][] = phone.isAndroid
    ? [
        ['the channel blocked', { alarmChannel: { bypassDnd: true, importance: 2 } }],
        ['the channel made silent', { alarmChannel: { bypassDnd: true, sound: null } }],
        ['Do Not Disturb on', { interruptionFilter: 2, alarmChannel: { bypassDnd: false } }],
        ['total silence', { interruptionFilter: 3 }],
      ]
    : [['sounds switched off', { noticeSounds: false }]];

  test.each([...SILENCERS, ['notifications denied', { notificationAccess: 'denied' }]])(
    'with %s a locked phone tries the player, and does not claim to have rung',
    async (_name, settings) => {
      Object.assign(phone.state, settings);
      phone.lock();
      expect(await notices().showNotice(ALARM)).toBe('silenced');
      expect([rung(), phone.state.sounds]).toEqual([[], ['alarm']]);
    },
  );

  test('Do Not Disturb is no obstacle while it is off, or once alarms override it', async () => {
    phone.lock();
    phone.state.interruptionFilter = 2;
    expect(await notices().showNotice(ALARM)).toBe('sounded');
    Object.assign(phone.state, { interruptionFilter: 1, alarmChannel: { bypassDnd: false } });
    expect(await notices().showNotice(ALARM)).toBe('sounded');
    expect(rung()).toHaveLength(2);
  });

  test('showing an id again in the open app rings again and leaves one notice', async () => {
    await notices().showNotice(ALARM);
    await notices().showNotice({ ...ALARM, body: 'Still waiting' });
    expect(rung()).toEqual(['alarm-1', 'alarm-1']);
    expect([...phone.state.tray.values()].map((notice) => notice.content.body)).toEqual([
      'Still waiting',
    ]);
  });

  test('a scheduled notice rings at its time, also after a kill; a late one rings now', async () => {
    await notices().scheduleNotice({ ...REMINDER, at: Date.now() + 3_600_000 });
    await notices().scheduleNotice({ ...REMINDER, id: 'late', at: Date.now() - 1 });
    phone.kill();
    expect(rung()).toEqual(['late']);
    await phone.passTime(3_600_000);
    expect(rung()).toEqual(['late', 'round']);
  });

  test('cancelling removes shown and scheduled notices alike', async () => {
    for (const id of ['a', 'b']) {
      await notices().showNotice({ ...ALARM, id });
      await notices().scheduleNotice({ ...ALARM, id, at: Date.now() + 3_600_000 });
    }
    const left = () => [...phone.state.tray.keys(), ...phone.state.scheduled.keys()];
    await notices().cancelNotice('a');
    expect(left()).toEqual(['b', 'b']);
    await notices().cancelAllNotices();
    expect(left()).toEqual([]);
  });

  test('each tap is passed on once, the one that launched the app included', async () => {
    await notices().showNotice(ALARM);
    await notices().showNotice(REMINDER);
    phone.kill();
    const handler = jest.fn();
    phone.state.entry = () => notices().onNoticeTap(handler);
    phone.tapNotice(ALARM.id);
    phone.state.entry = null;
    phone.tapNotice(REMINDER.id);
    notices().onNoticeTap(handler);
    expect(handler.mock.calls).toEqual([[ALARM.target], [REMINDER.target]]);
  });
});
