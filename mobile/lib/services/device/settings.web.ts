export const canOpenSettings: boolean = false;
export const canOpenBatterySettings: boolean = false;

export async function openAppSettings(): Promise<void> {
  throw new Error('Open the site settings from the icon beside the address bar.');
}

export async function openBatterySettings(): Promise<void> {
  throw new Error('A browser has no battery settings.');
}
