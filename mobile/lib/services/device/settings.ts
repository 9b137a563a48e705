import Constants from 'expo-constants';
import { Linking, Platform } from 'react-native';
import { ALARM_CHANNEL } from './channels';
import type { SettingsPage } from './types';

export const canOpenSettings: boolean = true;
export const canOpenBatterySettings: boolean = Platform.OS === 'android';

const ANDROID_PAGES: Record<Exclude<SettingsPage, 'app'>, string> = {
  location: 'android.settings.LOCATION_SOURCE_SETTINGS',
  notifications: 'android.settings.APP_NOTIFICATION_SETTINGS',
  alarmChannel: 'android.settings.CHANNEL_NOTIFICATION_SETTINGS',
  exactAlarms: 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
  batteryUse: 'android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS',
  batterySaver: 'android.settings.BATTERY_SAVER_SETTINGS',
  battery: 'android.intent.action.POWER_USAGE_SUMMARY',
};

/** iOS lets an app open only its own page, and some makers of Android phones leave a page out. */
export async function openSettings(page: SettingsPage): Promise<void> {
  if (page === 'app' || Platform.OS !== 'android') return Linking.openSettings();
  const appId = Constants.expoConfig?.android?.package ?? '';
  await Linking.sendIntent(ANDROID_PAGES[page], [
    { key: 'android.provider.extra.APP_PACKAGE', value: appId },
    { key: 'android.provider.extra.CHANNEL_ID', value: ALARM_CHANNEL },
  ]).catch(() => Linking.openSettings());
}

export const openAppSettings = (): Promise<void> => openSettings('app');
