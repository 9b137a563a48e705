import type { NotificationContentInput, NotificationHandler } from 'expo-notifications';
import { app, isAndroid, listen, native, permissionResponse, world } from './state';
import { present } from './tray';

// There are no push-token functions here on purpose: the app must never call them.

export const AndroidImportance = { NONE: 2, MIN: 3, LOW: 4, DEFAULT: 5, HIGH: 6, MAX: 7 };
export const AndroidAudioUsage = { ALARM: 4, NOTIFICATION: 5 };
export const AndroidAudioContentType = { SONIFICATION: 4 };
export const AndroidNotificationPriority = { DEFAULT: 'default', HIGH: 'high', MAX: 'max' };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

function permission() {
  const access = world.device.notificationAccess;
  const { interruptionFilter, noticeSounds } = world.device;
  const response = {
    ...permissionResponse(access),
    ...(isAndroid
      ? { android: { importance: -1000, interruptionFilter } }
      : { ios: { allowsSound: access === 'undetermined' ? null : noticeSounds } }),
  };
  return isAndroid && access === 'undetermined' ? { ...response, status: 'denied' } : response;
}

export const getPermissionsAsync = () => native(permission);

export const requestPermissionsAsync = () =>
  native(() => {
    const { device } = world;
    if (device.notificationAccess === 'undetermined' && (!isAndroid || device.channels.size > 0)) {
      device.prompts.push('notifications');
      device.notificationAccess = device.answers.notifications;
    }
    return permission();
  });

export function setNotificationHandler(handler: NotificationHandler | null): void {
  app.noticeHandler = handler;
}

/** A channel keeps the settings that it was first created with. */
export const setNotificationChannelAsync = (id: string, channel: Record<string, unknown>) =>
  native(() => {
    if (isAndroid && !world.device.channels.has(id)) world.device.channels.set(id, channel);
  });

/** Android ignores `bypassDnd` from an app, unless the user has let it. */
export const getNotificationChannelAsync = (id: string) =>
  native(() => {
    const { channels, alarmChannel } = world.device;
    const channel = channels.get(id);
    return channel ? { ...channel, sound: channel.sound ? 'custom' : null, ...alarmChannel } : null;
  });

export const scheduleNotificationAsync = (request: {
  identifier: string;
  content: NotificationContentInput;
  trigger: { channelId?: string; date?: number | Date } | null;
}) =>
  native(async () => {
    const { identifier: id, content, trigger } = request;
    if (!isAndroid && world.device.notificationAccess !== 'granted') {
      throw new Error('Notifications are not allowed for this application');
    }
    const at = Number(trigger?.date ?? Date.now());
    const notice = { id, content, channelId: trigger?.channelId ?? null, at };
    if (trigger?.date === undefined) await present(notice);
    else if (at > Date.now()) world.device.scheduled.set(id, notice);
    else if (!isAndroid) throw new Error('time interval must be greater than 0');
    return id;
  });

export const cancelScheduledNotificationAsync = (id: string) =>
  native(() => void world.device.scheduled.delete(id));
export const cancelAllScheduledNotificationsAsync = () =>
  native(() => world.device.scheduled.clear());
export const dismissNotificationAsync = (id: string) =>
  native(() => void world.device.tray.delete(id));
export const dismissAllNotificationsAsync = () => native(() => world.device.tray.clear());

export const addNotificationResponseReceivedListener = (listener: (response: unknown) => void) =>
  listen('noticeTap', listener);
export const getLastNotificationResponse = () => world.device.lastTap;

export function clearLastNotificationResponse(): void {
  world.device.lastTap = null;
}
