import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { once } from '../../utils/once';

// Android freezes a channel's sound and importance at creation: to change them, raise the number.
export const ALARM_CHANNEL = 'alarms-1';
export const REMINDER_CHANNEL = 'reminders-1';
export const ALARM_SOUND = 'alarm.wav';

export const createChannels = once(async () => {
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
