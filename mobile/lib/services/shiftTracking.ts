import type { Instant, Shift } from '@patrol/core';
import { useTrackingFault } from '../stores/tracking';
import { errorMessage } from '../utils/errorMessage';
import { allowsLocation } from './device/allowsLocation';
import { readLocationAccess, tracksWhileLocked } from './device/location';
import { startTracking, stopTracking } from './device/tracking';
import type { Session } from './phone';
import type { DeviceFix } from './ports';
import type { Tx } from './store/database';
import { activeShift, savedCarriedShift } from './work/queries/shifts';
import { recordFixes } from './work/commands/track';

/**
 * Since when this device is to record the shift, or null if it is not. A browser may stay on a desk
 * while its user walks with a phone, so it records only a shift that it was given.
 */
export async function recordingSince(tx: Tx, shift: Shift): Promise<Instant | null> {
  if (tracksWhileLocked) return shift.startedAt;
  const carried = await savedCarriedShift.read(tx);
  return carried?.id === shift.id ? carried.since : null;
}

/** The shift to record, if any. An expired sign-in keeps recording; a disabled account does not. */
export async function trackedShiftId(session: Session | null): Promise<string | null> {
  if (!session || session.signInState === 'disabled') return null;
  return session.store.read(async (tx) => {
    const shift = await activeShift(tx, session.user.id);
    return shift && (await recordingSince(tx, shift)) ? shift.id : null;
  });
}

/** Starts or stops the system's location task. Starting again revives it after a kill or reboot. */
export async function switchTracking(on: boolean): Promise<void> {
  try {
    const allowed = on && allowsLocation(await readLocationAccess());
    await (allowed ? startTracking() : stopTracking());
    useTrackingFault.setState({ fault: null });
  } catch (error) {
    useTrackingFault.setState({ fault: errorMessage(error) });
  }
}

/** A full disk shows on Home, and must not keep the task from listening for alarms. */
export async function storeFixes(session: Session, fixes: DeviceFix[]): Promise<void> {
  const fault = await recordFixes(session, fixes).then(
    () => null,
    (error: unknown) => `The phone could not store it. Free some space. ${errorMessage(error)}`,
  );
  useTrackingFault.setState({ fault });
}
