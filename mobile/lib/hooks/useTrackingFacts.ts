import { SECOND, type Shift } from '@patrol/core';
import { useEffect } from 'react';
import { tracksWhileLocked } from '@/lib/services/device/location';
import { canOpenBatterySettings } from '@/lib/services/device/settings';
import { readRecentTrack, type TrackingFacts } from '@/lib/services/trackingHealth';
import { useTrackingFault } from '@/lib/stores/tracking';
import { useDeviceAccess } from './useDeviceAccess';
import { useNow } from './useNow';
import { useRuntime } from './useRuntime';
import { useSession } from './useSession';
import { useStoreQuery } from './useStoreQuery';

const PHONE_HINDRANCE = canOpenBatterySettings ? 'battery' : 'sky';
const HINDRANCE = tracksWhileLocked ? PHONE_HINDRANCE : 'browser';

/** How the recording of a running shift is doing. A change of access restarts it. */
export function useTrackingFacts(shift: Shift): TrackingFacts | null {
  const { clock } = useSession();
  const runtime = useRuntime();
  const now = useNow(5 * SECOND, clock.now);
  const access = useDeviceAccess()?.location;
  const fault = useTrackingFault((state) => state.fault);
  const track = useStoreQuery(['recentTrack', shift.id], ['points'], (tx) =>
    readRecentTrack(tx, shift.id, clock.now()),
  ).data;

  useEffect(() => {
    if (access) void runtime.restartTracking();
  }, [runtime, access]);

  return access && track ? { ...track, shift, access, fault, now, hindrance: HINDRANCE } : null;
}
