import { useTrackingFault } from '../stores/tracking';
import { errorMessage } from '../utils/errorMessage';
import { readLocationAccess } from './device/location';
import { startTracking, stopTracking } from './device/tracking';
import type { Session } from './phone';
import type { DeviceFix } from './ports';
import { allowsLocation } from './trackingHealth';
import { activeShift } from './work/shifts';
import { recordFixes } from './work/track';

/** The shift to record, if any. An expired sign-in keeps recording; a disabled account does not. */
export async function trackedShiftId(session: Session | null): Promise<string | null> {
  if (!session || session.standing === 'disabled') return null;
  const shift = await session.store.read((tx) => activeShift(tx, session.user.id));
  return shift?.id ?? null;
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
