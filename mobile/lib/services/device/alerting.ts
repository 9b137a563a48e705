import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { patrolSystem } from '@/modules/patrol-system';
import { ALARM_CHANNEL, createChannels } from './channels';
import type { Access, Alerting } from './types';

/** Android's interruption filters that let everything and nothing through. */
const DISTURB = { freely: 1, never: 3 };

function accessOf({
  status,
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): Access {
  if (status === 'granted') return 'granted';
  // Android 13's status reads 'denied' before anyone has been asked, and `granted` tells only of
  // the permission, not of whether notifications are switched on.
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

export const readNotificationAccess = async (): Promise<Access> =>
  accessOf(await Notifications.getPermissionsAsync());

export async function requestNotificationAccess(): Promise<Access> {
  // Android 13 shows no prompt until a channel exists.
  await createChannels();
  const { status } = await Notifications.requestPermissionsAsync();
  return status === 'granted' ? 'granted' : 'denied';
}

/** An iPhone's mute switch and Focus, and any phone's volume, cannot be read. */
export async function readAlerting(): Promise<Alerting> {
  const permissions = await Notifications.getPermissionsAsync();
  const access = accessOf(permissions);
  if (Platform.OS !== 'android') {
    const sounds = permissions.ios?.allowsSound !== false;
    return { access, sounds, doNotDisturb: 'passed', exact: true };
  }
  await createChannels();
  // Null before Android 8, which has no channels.
  const channel = await Notifications.getNotificationChannelAsync(ALARM_CHANNEL);
  const filter = permissions.android?.interruptionFilter ?? DISTURB.freely;
  const passes = (channel?.bypassDnd ?? true) && filter !== DISTURB.never;
  const audible = Notifications.AndroidImportance.DEFAULT;
  return {
    access,
    sounds: !channel || (channel.importance >= audible && channel.sound !== null),
    doNotDisturb: passes ? 'passed' : filter > DISTURB.freely ? 'silences' : 'wouldSilence',
    exact: (await patrolSystem?.canScheduleExactAlarms()) ?? true,
  };
}
