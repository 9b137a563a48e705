import { SECOND } from '@patrol/core';
import { allowsLocation } from './device/allowsLocation';
import { currentFix, readLocationAccess } from './device/location';
import type { DeviceFix } from './ports';

/** A fresh fix to note beside an event, or null: work is never held up for want of a position. */
export async function positionNow(patienceMs: number = 2 * SECOND): Promise<DeviceFix | null> {
  return allowsLocation(await readLocationAccess()) ? currentFix(patienceMs) : null;
}
