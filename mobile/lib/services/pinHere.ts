import { isAccurate, knownAccuracy, roundDegrees, SECOND, type LatLng } from '@patrol/core';
import { confirm } from '@/lib/stores/dialog';
import { allowsLocation } from './device/allowsLocation';
import { currentFix, readLocationAccess, requestLocationAccess } from './device/location';

const PATIENCE_MS = 10 * SECOND;

/** Where the supervisor stands, for a pin. Null if the fix is rough and they turn it down. */
export async function pinHere(): Promise<LatLng | null> {
  const known = await readLocationAccess();
  if (!allowsLocation(known) && !allowsLocation(await requestLocationAccess())) {
    throw new Error('Location is not allowed. Tap the map or type the coordinates.');
  }
  const fix = await currentFix(PATIENCE_MS);
  if (!fix) throw new Error('No position yet. Check that location is on, or tap the map.');

  const accuracy = knownAccuracy(fix.accuracyM);
  const accepted =
    isAccurate(accuracy) ||
    (await confirm({
      title: 'Your position is rough',
      message: `It may be ${accuracy ? `${Math.round(accuracy)} m` : 'far'} off, and officers check in by the pins.`,
      confirmLabel: 'Use it anyway',
    }));
  return accepted ? { lat: roundDegrees(fix.lat), lng: roundDegrees(fix.lng) } : null;
}
