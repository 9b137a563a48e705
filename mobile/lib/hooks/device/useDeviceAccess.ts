import { SECOND } from '@patrol/core';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { onForegroundChange } from '@/lib/services/device/appState';
import { readCameraAccess, requestCameraAccess } from '@/lib/services/device/camera';
import { readLocationAccess, requestTrackingAccess } from '@/lib/services/device/location';
import { readNotificationAccess, requestNotificationAccess } from '@/lib/services/device/alerting';
import type { Access, LocationAccess } from '@/lib/services/device/types';
import { checkPhone, type PhoneCheck } from '@/lib/services/readiness';
import { confirm } from '@/lib/stores/dialog';
import { useInForeground, useInSight } from '../ui/useOnScreen';

const KEY = ['deviceAccess'];
/** Quick settings and a browser's site settings change access without the app leaving the screen. */
const RECHECK_MS = 5 * SECOND;

export interface DeviceAccess {
  location: LocationAccess;
  notifications: Access;
  camera: Access;
  check: PhoneCheck;
}

/** What the system allows, read again on each return to the app. */
export function useDeviceAccess(): DeviceAccess | undefined {
  return useQuery({
    queryKey: KEY,
    queryFn: async () => ({
      location: await readLocationAccess(),
      notifications: await readNotificationAccess(),
      // Some browsers cannot say before they have asked.
      camera: await readCameraAccess().catch((): Access => 'undetermined'),
      check: await checkPhone(),
    }),
    enabled: useInSight(),
    refetchInterval: RECHECK_MS,
  }).data;
}

interface AccessRequests {
  askForLocation: () => Promise<LocationAccess>;
  askForNotifications: () => Promise<Access>;
}

/** Google Play requires this, in the app and just before the system asks. */
const explainTracking = (): Promise<boolean> =>
  confirm({
    title: 'Your location on shift',
    message:
      'Patrol collects location data to record your patrols and to show your supervisors where you are, even when the app is closed or not in use. It does so only during a shift, and sends it only to your company.\n\nWhen asked, choose “Always” (“Allow all the time”).',
    confirmLabel: 'Continue',
    cancelLabel: 'Not now',
  });

/** The system's prompts. The screens show the answer at once. */
export function useAccessRequests(): AccessRequests {
  const client = useQueryClient();
  const recheck = (): Promise<void> => client.invalidateQueries({ queryKey: KEY });
  return {
    askForLocation: () => requestTrackingAccess(explainTracking).finally(recheck),
    askForNotifications: () => requestNotificationAccess().finally(recheck),
  };
}

export function useCameraAccess(): { denied: boolean; request: () => Promise<boolean> } {
  const [denied, setDenied] = useState(false);
  useEffect(() => {
    // Some browsers cannot say in advance; the request then tells.
    const look = (): void =>
      void readCameraAccess().then(
        (access) => setDenied(access === 'denied'),
        () => setDenied(false),
      );
    look();
    return onForegroundChange((active) => active && look());
  }, []);
  return {
    denied,
    async request() {
      const granted = (await requestCameraAccess()) === 'granted';
      setDenied(!granted);
      return granted;
    },
  };
}

/** Asks for notifications if nobody has yet, and looks again after a visit to the settings. */
export function useReminderAccess(): { refused: boolean } {
  const { data: asked } = useQuery({
    queryKey: ['reminderRequest'],
    queryFn: async () =>
      (await readNotificationAccess()) === 'undetermined' ? requestNotificationAccess() : null,
    staleTime: Infinity,
  });
  const { data } = useQuery({
    queryKey: ['reminderAccess'],
    queryFn: readNotificationAccess,
    enabled: useInForeground() && asked !== undefined,
  });
  return { refused: data !== undefined && data !== 'granted' };
}
