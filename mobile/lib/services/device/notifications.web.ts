import { playSound } from './sounds';
import type { Access, Notice, NoticeTarget, ScheduledNotice } from './types';

/** A longer delay overflows `setTimeout`, which then fires at once. */
const LONGEST_TIMER_MS = 2 ** 31 - 1;

const shown = new Map<string, Notification>();
const scheduled = new Map<string, ReturnType<typeof setTimeout>>();
const tapHandlers = new Set<(target: NoticeTarget) => void>();

/** A browser shows notifications without any handler. */
export function prepareNotifications(): void {}

export async function readNotificationAccess(): Promise<Access> {
  // Safari on an iPhone has no notifications for an ordinary page.
  if (!('Notification' in window)) return 'denied';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

export async function requestNotificationAccess(): Promise<Access> {
  if ((await readNotificationAccess()) === 'undetermined') await Notification.requestPermission();
  return readNotificationAccess();
}

function raise({ id, title, body, urgent, target }: Notice): void {
  const notification = new Notification(title, { body, requireInteraction: urgent });
  notification.onclick = (): void => {
    window.focus();
    notification.close();
    for (const handler of [...tapHandlers]) handler(target);
  };
  shown.get(id)?.close();
  shown.set(id, notification);
}

/** The sound plays even where notifications are denied. */
export async function showNotice(notice: Notice): Promise<void> {
  await cancelNotice(notice.id);
  playSound(notice.urgent ? 'alarm' : 'success').catch((error: unknown) =>
    console.warn('The browser played no sound', error),
  );
  if ((await readNotificationAccess()) !== 'granted') return;
  try {
    raise(notice);
  } catch (error) {
    // Chrome on Android grants the permission, then allows only service workers to use it.
    console.warn('The browser showed no notification', error);
  }
}

/** Holds only while the page stays open. */
export async function scheduleNotice(notice: ScheduledNotice): Promise<void> {
  clearTimeout(scheduled.get(notice.id));
  const wait = notice.at - Date.now();
  if (wait <= 0) return showNotice(notice);
  const timer = setTimeout(() => void scheduleNotice(notice), Math.min(wait, LONGEST_TIMER_MS));
  scheduled.set(notice.id, timer);
}

export async function cancelNotice(id: string): Promise<void> {
  clearTimeout(scheduled.get(id));
  scheduled.delete(id);
  shown.get(id)?.close();
  shown.delete(id);
}

export async function cancelAllNotices(): Promise<void> {
  await Promise.all([...scheduled.keys(), ...shown.keys()].map(cancelNotice));
}

export function onNoticeTap(handler: (target: NoticeTarget) => void): () => void {
  tapHandlers.add(handler);
  return (): void => void tapHandlers.delete(handler);
}
