import { Linking, Platform } from 'react-native';

export const canOpenSettings: boolean = true;
export const canOpenBatterySettings: boolean = Platform.OS === 'android';

export function openAppSettings(): Promise<void> {
  return Linking.openSettings();
}

/** Android's list of apps exempt from battery optimisation, which otherwise delays tracking. */
export function openBatterySettings(): Promise<void> {
  return Linking.sendIntent('android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS');
}
