import type { LocationObject } from 'expo-location';
import type { DeviceFix } from '../ports';

export function toDeviceFix({ coords, timestamp, mocked }: LocationObject): DeviceFix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy ?? null,
    // iOS gives fractions of a millisecond.
    timestamp: Math.round(timestamp),
    mocked: mocked ?? null,
  };
}
