import { requestLocationAccess } from '@/lib/services/device/location';
import { requestNotificationAccess } from '@/lib/services/device/notifications';
import { canOpenSettings, openAppSettings } from '@/lib/services/device/settings';
import { startShift } from '@/lib/services/work/shifts';
import { confirm } from '@/lib/stores/dialog';
import { useAction } from './useAction';

async function promptForSettings(title: string, message: string): Promise<void> {
  const wanted = await confirm(
    canOpenSettings
      ? { title, message, confirmLabel: 'Open settings' }
      : {
          title,
          message: `${message} In a browser, open the site settings beside the address.`,
          confirmLabel: 'OK',
          cancelLabel: null,
        },
  );
  if (wanted && canOpenSettings) await openAppSettings();
}

/** Asks for what a shift needs, then starts it. False if it could not start. */
export function useStartShift(): () => Promise<boolean> {
  const start = useAction(startShift, 'Shift started');
  return async () => {
    const { permission, servicesOn } = await requestLocationAccess();
    if (permission === 'denied' || permission === 'undetermined') {
      await promptForSettings(
        'Location is needed for a shift',
        'Allow location in settings, then start the shift again.',
      );
      return false;
    }
    if (!servicesOn) {
      await promptForSettings(
        'Location is switched off',
        'Switch location on in settings, then start the shift again.',
      );
      return false;
    }
    await start();
    // Not awaited: a browser leaves this question open, and an alarm must not wait for the answer.
    requestNotificationAccess().catch((error: unknown) => console.error(error));
    return true;
  };
}
