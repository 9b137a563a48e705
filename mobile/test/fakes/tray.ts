import { isAndroid, type PostedNotice, world } from './state';

export function toNotification({ id, content, at }: PostedNotice) {
  return { date: at, request: { identifier: id, content, trigger: null } };
}

function isSilenced(): boolean {
  const { muted, noticeSounds, interruptionFilter, alarmChannel } = world.device;
  if (!isAndroid) return muted || !noticeSounds;
  const passes = interruptionFilter === 1 || (interruptionFilter !== 3 && alarmChannel.bypassDnd);
  return !passes || alarmChannel.sound === null || Number(alarmChannel.importance) < 5;
}

/** Alerts the user, unless the system would drop the notification. */
export async function present(notice: PostedNotice): Promise<void> {
  const { device, process } = world;
  if (device.notificationAccess !== 'granted') return;
  if (device.appState !== 'background') {
    const notification = toNotification(notice) as never;
    const behaviour = await process.noticeHandler?.handleNotification(notification);
    if (!behaviour?.shouldShowBanner) return;
  }
  const known = isAndroid && device.channels.has(notice.channelId ?? '');
  const shown = { ...notice, channelId: known ? notice.channelId : null };
  device.tray.set(notice.id, shown);
  if (!isSilenced()) device.rung.push(shown);
}

export async function presentDue(): Promise<void> {
  for (const notice of [...world.device.scheduled.values()]) {
    if (notice.at > Date.now()) continue;
    world.device.scheduled.delete(notice.id);
    await present(notice);
  }
}
