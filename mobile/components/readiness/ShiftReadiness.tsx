import type { PhoneFault } from '@patrol/core';
import type { ReactElement } from 'react';
import { useIsSupervisor } from '@/lib/hooks/account/useSession';
import { useDeviceAccess } from '@/lib/hooks/device/useDeviceAccess';
import { PhoneFaults } from './PhoneFaults';

/** Home's part of the check. Faults of location are told by the running shift, in the spec's words. */
export function ShiftReadiness({ onShift }: { onShift: boolean }): ReactElement {
  const access = useDeviceAccess();
  const supervises = useIsSupervisor();
  const concerns = (fault: PhoneFault): boolean => {
    if (onShift) return !fault.startsWith('location_');
    // An officer is asked when the first shift starts; a supervisor may never start one.
    return fault === 'notifications_off' && (supervises || access?.notifications === 'denied');
  };
  return <PhoneFaults faults={access?.check.faults.filter(concerns) ?? []} />;
}
