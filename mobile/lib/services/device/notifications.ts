import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { isInForeground } from './appState';
import { once } from '../../utils/once';
import { playSound } from './sounds';
import type { Access, Notice, NoticeTarget, ScheduledNotice } from './types';

// Android freezes a channel's sound and importance at creation: to change them, raise the number.
const ALARM_CHANNEL = 'alarms-1';
const REMINDER_CHANNEL = 'reminders-1';
const ALARM_SOUND = 'alarm.wav';
/** iOS rounds a trigger down to the second and throws if that has passed; Android drops it. */
const SOONEST_MS = 2000;

const createChannels = once(async () => {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(ALARM_CHANNEL, {
    name: 'Alarms',
    description: 'Dispatches, stand-downs and alarms that nobody has answered',
    importance: Notifications.AndroidImportance.MAX,
    sound: ALARM_SOUND,
    audioAttributes: {
      usage: Notifications.AndroidAudioUsage.ALARM,
      contentType: Notifications.AndroidAudioContentType.SONIFICATION,
    },
    bypassDnd: true,
    enableVibrate: true,
    vibrationPattern: [0, 600, 200, 600, 200, 600],
  });
  await Notifications.setNotificationChannelAsync(REMINDER_CHANNEL, {
    name: 'Patrols and reminders',
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
  });
});

/** Call from the entry file: without a handler, a notice raised in the foreground is dropped. */
export function prepareNotifications(): void {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
}

export async function readNotificationAccess(): Promise<Access> {
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === 'granted') return 'granted';
  // Android 13's status reads 'denied' before anyone has been asked, and `granted` tells only of
  // the permission, not of whether notifications are switched on.
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

export async function requestNotificationAccess(): Promise<Access> {
  // Android 13 shows no prompt until a channel exists.
  await createChannels();
  const { status } = await Notifications.requestPermissionsAsync();
  return status === 'granted' ? 'granted' : 'denied';
}

async function post({ id, title, body, urgent, target }: Notice, at: number | null): Promise<void> {
  await createChannels();
  const channelId = urgent ? ALARM_CHANNEL : REMINDER_CHANNEL;
  const { MAX, HIGH } = Notifications.AndroidNotificationPriority;
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      data: { kind: target.kind, id: target.id },
      sound: urgent ? ALARM_SOUND : true,
      priority: urgent ? MAX : HIGH,
      interruptionLevel: urgent ? 'timeSensitive' : 'active',
    },
    trigger:
      at === null
        ? { channelId }
        : { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId },
  });
}

/** Replaces whatever is shown or scheduled under this id, and rings again. */
export async function showNotice(notice: Notice): Promise<void> {
  if ((await readNotificationAccess()) !== 'granted') {
    if (notice.urgent && isInForeground()) await playSound('alarm');
    return;
  }
  await cancelNotice(notice.id);
  await post(notice, null);
}

/** Does nothing while notifications are not allowed, since iOS would refuse it. */
export async function scheduleNotice(notice: ScheduledNotice): Promise<void> {
  if (notice.at - Date.now() < SOONEST_MS) return showNotice(notice);
  if ((await readNotificationAccess()) === 'granted') await post(notice, notice.at);
}

export async function cancelNotice(id: string): Promise<void> {
  await Notifications.cancelScheduledNotificationAsync(id);
  await Notifications.dismissNotificationAsync(id);
}

export async function cancelAllNotices(): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
}

let lastTap: string | null = null;

/** A tap made while nobody listened, such as the one that launched the app, is passed on at once. */
export function onNoticeTap(handler: (target: NoticeTarget) => void): () => void {
  function pass({ notification }: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    // The launching tap can arrive both as the stored response and as an event.
    const tap = `${notification.request.identifier} ${notification.date}`;
    if (tap === lastTap) return;
    lastTap = tap;
    const { kind, id } = (notification.request.content.data ?? {}) as Partial<NoticeTarget>;
    if (kind && id !== undefined) handler({ kind, id });
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(pass);
  const waiting = Notifications.getLastNotificationResponse();
  if (waiting) pass(waiting);
  return (): void => subscription.remove();
}
