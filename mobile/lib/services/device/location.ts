import * as Location from 'expo-location';
import { Platform } from 'react-native';
import type { DeviceFix } from '../ports';
import { toDeviceFix } from './deviceFix';
import { createPositionFeed, type OnError, type OnFix, type Watch } from './positionFeed';
import type { LocationAccess } from './types';

export const tracksWhileLocked: boolean = true;
export const canSimulate: boolean = false;

export async function readLocationAccess(): Promise<LocationAccess> {
  const [foreground, background, servicesOn] = await Promise.all([
    Location.getForegroundPermissionsAsync(),
    Location.getBackgroundPermissionsAsync(),
    Location.hasServicesEnabledAsync(),
  ]);
  if (!foreground.granted) {
    const refused = foreground.status === Location.PermissionStatus.DENIED;
    return { permission: refused ? 'denied' : 'undetermined', precise: false, servicesOn };
  }
  // Approximate location counts as granted, yet is too coarse for any check-in.
  const precise =
    foreground.ios?.accuracy !== 'reduced' && foreground.android?.accuracy !== 'coarse';
  return { permission: background.granted ? 'always' : 'whileUsing', precise, servicesOn };
}

/** For a screen that needs a position now. */
export async function requestLocationAccess(): Promise<LocationAccess> {
  await Location.requestForegroundPermissionsAsync();
  return readLocationAccess();
}

/** For a shift. `explain` comes before any prompt of the system's, and false from it means none. */
export async function requestTrackingAccess(
  explain: () => Promise<boolean>,
): Promise<LocationAccess> {
  const foreground = await Location.getForegroundPermissionsAsync();
  const next = foreground.granted ? await Location.getBackgroundPermissionsAsync() : foreground;
  if (!next.granted && next.canAskAgain && (await explain())) {
    // Both systems offer "Always" only once "While using" has been granted.
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (granted) await Location.requestBackgroundPermissionsAsync();
  }
  return readLocationAccess();
}

function watchPhone(onFix: OnFix, onError: OnError): () => void {
  const fail = (cause: unknown): void =>
    onError(new Error('No position. Check that location is on and allowed for Patrol.', { cause }));
  const subscription = Location.watchPositionAsync(
    {
      accuracy: Platform.OS === 'ios' ? Location.Accuracy.Highest : Location.Accuracy.High,
      timeInterval: 1000,
      distanceInterval: 0,
      // Android would raise this dialog again at every renewal of the watch.
      mayShowUserSettingsDialog: false,
    },
    (location) => onFix(toDeviceFix(location)),
    fail,
  ).catch(fail);
  return (): void => void subscription.then((started) => started?.remove());
}

const feed = createPositionFeed(watchPhone);

/** For visible screens only. It carries on after an error, so a later fix supersedes that. */
export const watchPosition: Watch = feed.watch;
export const currentFix: (timeoutMs: number) => Promise<DeviceFix | null> = feed.next;

export function simulatePosition(place: { lat: number; lng: number } | null): void {
  if (place) throw new Error('A position can be simulated only in the web demo.');
}
