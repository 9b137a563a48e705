import type { Access, Alerting } from './types';

export async function readNotificationAccess(): Promise<Access> {
  // Safari on an iPhone has no notifications for an ordinary page.
  if (!('Notification' in window)) return 'denied';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

export async function requestNotificationAccess(): Promise<Access> {
  if ((await readNotificationAccess()) === 'undetermined') await Notification.requestPermission();
  return readNotificationAccess();
}

export async function readAlerting(): Promise<Alerting> {
  const access = await readNotificationAccess();
  return { access, sounds: true, doNotDisturb: 'passed', exact: true };
}
