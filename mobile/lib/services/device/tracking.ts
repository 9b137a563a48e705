import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import type { DeviceFix } from '../ports';
import { isInForeground } from './appState';
import { toDeviceFix } from './deviceFix';

/** The system stores this name across updates: changing it orphans running shifts. */
const TASK = 'shift-tracking';

// Neither system can express "30 s or 25 m", and a distance filter is silent for an officer who
// stands still. So both deliver about every 5 s, and the tracker chooses what to keep.
const OPTIONS: Location.LocationTaskOptions =
  Platform.OS === 'ios'
    ? {
        accuracy: Location.Accuracy.Highest,
        deferredUpdatesInterval: 5000,
        // The native default is true, whatever the documentation says.
        pausesUpdatesAutomatically: false,
        showsBackgroundLocationIndicator: true,
      }
    : {
        accuracy: Location.Accuracy.High,
        timeInterval: 5000,
        distanceInterval: 0,
        foregroundService: {
          notificationTitle: 'On shift',
          notificationBody: 'Your position is recorded until you end the shift.',
          killServiceOnDestroy: false,
        },
      };

let lastSwitch: Promise<unknown> = Promise.resolve();

/** A stop must not overtake a start that is still under way, or tracking would outlast the shift. */
function inTurn(change: () => Promise<void>): Promise<void> {
  const result = lastSwitch.then(change, change);
  lastSwitch = result;
  return result;
}

/**
 * Call from the entry file: an event for an undefined task unregisters it. Batches arrive as the
 * system gave them (late, repeated, unsorted), and empty when it reported an error, so that the
 * handler can still use the wake-up to check for alarms.
 */
export function defineTrackingTask(handler: (fixes: DeviceFix[]) => Promise<void>): void {
  defineTask<{ locations?: Location.LocationObject[] } | null>(TASK, async ({ data, error }) => {
    if (error) console.warn('Background location', error.message);
    await handler((data?.locations ?? []).map(toDeviceFix));
  });
}

/**
 * Call on every return to the foreground during a shift: that revives Android's service and its
 * interval after a kill or reboot. In the background, where Android forbids it, it does nothing.
 */
export function startTracking(): Promise<void> {
  return inTurn(async () => {
    if (!isInForeground()) return;
    // Android would accept the start and then request nothing.
    if (!(await Location.hasServicesEnabledAsync())) {
      throw new Error('Location is switched off. Switch it on to record your position.');
    }
    await Location.startLocationUpdatesAsync(TASK, OPTIONS);
  });
}

export function stopTracking(): Promise<void> {
  return inTurn(async () => {
    if (await Location.hasStartedLocationUpdatesAsync(TASK)) {
      await Location.stopLocationUpdatesAsync(TASK);
    }
  });
}
