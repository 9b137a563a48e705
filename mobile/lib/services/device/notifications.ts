import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { readAlerting, readNotificationAccess } from './alerting';
import { ALARM_CHANNEL, ALARM_SOUND, createChannels, REMINDER_CHANNEL } from './channels';
import { isInForeground } from './appState';
import { playAlarm } from './signals';
import type { Delivery, Notice, NoticeTarget, ScheduledNotice } from './types';

/** iOS rounds a trigger down to the second and throws if that has passed; Android drops it. */
const SOONEST_MS = 2000;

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
export async function showNotice(notice: Notice): Promise<Delivery> {
  const { access, sounds, doNotDisturb } = await readAlerting();
  const rings = access === 'granted' && sounds && doNotDisturb !== 'silences';
  if (access === 'granted') {
    await cancelNotice(notice.id);
    await post(notice, null);
  }
  // A notification obeys an iPhone's mute switch, which cannot be read. The player does not.
  const played = notice.urgent && (!rings || Platform.OS === 'ios') && (await playAlarm());
  // Behind a locked screen the player alone is too uncertain to vouch for.
  return rings || (played && isInForeground()) ? 'sounded' : 'silenced';
}

/** Does nothing while notifications are not allowed, since iOS would refuse it. */
export async function scheduleNotice(notice: ScheduledNotice): Promise<void> {
  if (notice.at - Date.now() < SOONEST_MS) return void (await showNotice(notice));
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
