import { allowsLocation } from '@/lib/services/device/allowsLocation';
import { promptForSettings } from '@/lib/services/settingsPrompt';
import { startShift } from '@/lib/services/work/commands/shifts';
import { useAction } from '../ui/useAction';
import { useAccessRequests } from '../device/useDeviceAccess';

/** Asks for what a shift needs, then starts it. False if it could not start. */
export function useStartShift(): () => Promise<boolean> {
  const start = useAction(startShift, 'Shift started');
  const { askForLocation, askForNotifications } = useAccessRequests();
  return async () => {
    const access = await askForLocation();
    // With location off, iOS reports every app as denied, so the switch is named first.
    if (!access.servicesOn) {
      await promptForSettings(
        'Location is switched off',
        'Switch location on in settings, then start the shift again.',
      );
      return false;
    }
    // The officer put the question off, and the system's settings have no switch for it yet.
    if (access.permission === 'undetermined') return false;
    if (!allowsLocation(access)) {
      await promptForSettings(
        'Location is needed for a shift',
        'Allow location in settings, then start the shift again.',
      );
      return false;
    }
    await start();
    // Not awaited: a browser leaves this question open, and an alarm must not wait for the answer.
    askForNotifications().catch((error: unknown) => console.error(error));
    return true;
  };
}
