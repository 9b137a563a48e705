import { readNotificationAccess } from './alerting';
import { playSound } from './sounds';
import type { Delivery, Notice, NoticeTarget, ScheduledNotice } from './types';

/** A longer delay overflows `setTimeout`, which then fires at once. */
const LONGEST_TIMER_MS = 2 ** 31 - 1;
const PLAY_PATIENCE_MS = 3000;

const shown = new Map<string, Notification>();
const scheduled = new Map<string, ReturnType<typeof setTimeout>>();
const tapHandlers = new Set<(target: NoticeTarget) => void>();

/** A browser shows notifications without any handler. */
export function prepareNotifications(): void {}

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

/** The sound plays even where notifications are denied, but not in a page that nobody has touched. */
export async function showNotice(notice: Notice): Promise<Delivery> {
  await cancelNotice(notice.id);
  const playing = playSound(notice.urgent ? 'alarm' : 'success').then(
    (): Delivery => 'sounded',
    (): Delivery => 'silenced',
  );
  try {
    if ((await readNotificationAccess()) === 'granted') raise(notice);
  } catch (error) {
    // Chrome on Android grants the permission, then allows only service workers to use it.
    console.warn('The browser showed no notification', error);
  }
  // A hidden tab can leave the answer open until it is shown.
  const unanswered = new Promise<Delivery>((resolve) =>
    setTimeout(resolve, PLAY_PATIENCE_MS, 'silenced'),
  );
  return Promise.race([playing, unanswered]);
}

/** Holds only while the page stays open. */
export async function scheduleNotice(notice: ScheduledNotice): Promise<void> {
  clearTimeout(scheduled.get(notice.id));
  const wait = notice.at - Date.now();
  if (wait <= 0) return void (await showNotice(notice));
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
