import { confirm } from '../stores/dialog';
import { canOpenSettings, openAppSettings } from './device/settings';

/** A page cannot open the browser's settings, so it says where they are. */
export const BROWSER_SETTINGS_HINT = 'In a browser, open the site settings beside the address.';

export async function promptForSettings(title: string, message: string): Promise<void> {
  if (!canOpenSettings) {
    const told = `${message} ${BROWSER_SETTINGS_HINT}`;
    await confirm({ title, message: told, confirmLabel: 'OK', cancelLabel: null });
  } else if (await confirm({ title, message, confirmLabel: 'Open settings' })) {
    await openAppSettings();
  }
}
