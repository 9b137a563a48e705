import { SECOND, type Shift } from '@patrol/core';
import { useEffect } from 'react';
import { tracksWhileLocked } from '@/lib/services/device/location';
import { canOpenBatterySettings } from '@/lib/services/device/settings';
import { recordingSince } from '@/lib/services/shiftTracking';
import { readRecentTrack, type TrackingFacts } from '@/lib/services/trackingHealth';
import { savedCarriedShift } from '@/lib/services/work/queries/shifts';
import { useTrackingFault } from '@/lib/stores/tracking';
import { useDeviceAccess } from '../device/useDeviceAccess';
import { useServerNow } from '../ui/useNow';
import { useRuntime } from '../data/useRuntime';
import { useSession } from '../account/useSession';
import { useStoreQuery } from '../data/useStoreQuery';

const PHONE_HINDRANCE = canOpenBatterySettings ? 'battery' : 'sky';
const HINDRANCE = tracksWhileLocked ? PHONE_HINDRANCE : 'browser';

/**
 * How the recording of a running shift is doing, or `elsewhere` if it is left to another device.
 * A change of access restarts it.
 */
export function useTrackingFacts(shift: Shift): TrackingFacts | 'elsewhere' | null {
  const { clock } = useSession();
  const runtime = useRuntime();
  const now = useServerNow(5 * SECOND);
  const access = useDeviceAccess()?.location;
  const fault = useTrackingFault((state) => state.fault);
  const track = useStoreQuery(
    ['recentTrack', shift.id],
    ['points', savedCarriedShift.topic],
    async (tx) => {
      const since = await recordingSince(tx, shift);
      return since ? { since, ...(await readRecentTrack(tx, shift.id, clock.now())) } : null;
    },
  ).data;

  useEffect(() => {
    if (access) void runtime.restartTracking();
  }, [runtime, access]);

  if (track === null) return 'elsewhere';
  return access && track ? { ...track, access, fault, now, hindrance: HINDRANCE } : null;
}
