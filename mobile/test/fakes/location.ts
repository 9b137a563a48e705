import type { LocationObject, LocationOptions, LocationTaskOptions } from 'expo-location';
import { hasLocationPermission, passesFilter, readSensor } from './gps';
import { codedError, isAndroid, listen, native, permissionResponse, world } from './state';

export const Accuracy = {
  Lowest: 1,
  Low: 2,
  Balanced: 3,
  High: 4,
  Highest: 5,
  BestForNavigation: 6,
};
export const PermissionStatus = {
  GRANTED: 'granted',
  DENIED: 'denied',
  UNDETERMINED: 'undetermined',
};

function foregroundPermission() {
  const { permission, precise } = world.device.location;
  const granted = permission === 'whileUsing' || permission === 'always';
  const scope = { whileUsing: 'whenInUse', always: 'always', denied: 'none', undetermined: 'none' };
  return {
    ...permissionResponse(granted ? 'granted' : permission),
    ...(isAndroid
      ? { android: { accuracy: !granted ? 'none' : precise ? 'fine' : 'coarse' } }
      : { ios: { scope: scope[permission], accuracy: precise ? 'full' : 'reduced' } }),
  };
}

function backgroundPermission() {
  const { permission } = world.device.location;
  if (permission === 'always') return permissionResponse('granted');
  return permissionResponse(permission === 'denied' ? 'denied' : 'undetermined');
}

function requireLocation(): void {
  if (!hasLocationPermission()) {
    throw codedError('ERR_LOCATION_UNAUTHORIZED', 'Not authorized to use location services');
  }
  if (!isAndroid && !world.device.location.servicesOn) {
    throw codedError('ERR_LOCATION_SERVICES_DISABLED', 'Location services are disabled');
  }
}

export const getForegroundPermissionsAsync = () => native(foregroundPermission);
export const getBackgroundPermissionsAsync = () => native(backgroundPermission);
export const hasServicesEnabledAsync = () => native(() => world.device.location.servicesOn);

export const requestForegroundPermissionsAsync = () =>
  native(() => {
    const { location, answers, prompts } = world.device;
    if (location.permission === 'undetermined') {
      prompts.push('location');
      location.permission = answers.location === 'denied' ? 'denied' : 'whileUsing';
    }
    return foregroundPermission();
  });

export const requestBackgroundPermissionsAsync = () =>
  native(() => {
    const { location, answers, prompts } = world.device;
    if (location.permission === 'whileUsing') {
      prompts.push('location always');
      if (answers.location === 'always') location.permission = 'always';
    }
    return backgroundPermission();
  });

export const watchPositionAsync = (
  options: LocationOptions,
  callback: (location: LocationObject) => void,
) =>
  native(() => {
    requireLocation();
    let last: LocationObject | null = null;
    const offer = (fix: LocationObject): void => {
      if (!passesFilter(options, last, fix)) return;
      last = fix;
      callback(fix);
    };
    const first = readSensor();
    if (first && world.device.appState !== 'background') offer(first);
    return listen('position', offer);
  });

export const startLocationUpdatesAsync = (name: string, options: LocationTaskOptions) =>
  native(() => {
    requireLocation();
    const { appState, location, registeredTasks } = world.device;
    const always = location.permission === 'always';
    if (isAndroid && !options.foregroundService && !always) {
      throw codedError(
        'ERR_LOCATION_BACKGROUND_UNAUTHORIZED',
        'Not authorized to use background location services',
      );
    }
    if (isAndroid && options.foregroundService && appState === 'background') {
      throw codedError(
        'ERR_FOREGROUND_SERVICE_START_NOT_ALLOWED',
        'The application is in the background',
      );
    }
    registeredTasks.set(name, {
      // With location off, Android registers the task and requests nothing, then or later.
      options: location.servicesOn ? { ...options } : { timeInterval: Infinity },
      keptAwake: isAndroid
        ? Boolean(options.foregroundService)
        : always || appState !== 'background',
      paused: false,
      last: null,
      lastReported: null,
      deferred: [],
    });
  });

export const hasStartedLocationUpdatesAsync = (name: string) =>
  native(() => world.device.registeredTasks.has(name));

export const stopLocationUpdatesAsync = (name: string) =>
  native(() => {
    if (!world.device.registeredTasks.delete(name)) {
      throw codedError('E_TASK_NOT_FOUND', `Task '${name}' not found`);
    }
  });
