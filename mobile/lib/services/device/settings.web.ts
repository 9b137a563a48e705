export const canOpenSettings: boolean = false;
export const canOpenBatterySettings: boolean = false;

export async function openSettings(): Promise<void> {
  throw new Error('Open the site settings from the icon beside the address bar.');
}

export const openAppSettings = openSettings;
