import {
  FIX_FAULT_MESSAGES,
  fixFault,
  MINUTE,
  offerStop,
  SECOND,
  usableFix,
  type Offer,
} from '@patrol/core';
import { createContext, useContext, useEffect, useMemo, useRef, useState } from 'react';
import { signal } from '@/lib/services/device/signals';
import type { DeviceFix } from '@/lib/services/ports';
import { useIsSimulated } from '@/lib/stores/demoPlace';
import type { Stop } from '@/lib/utils/patrolStops';
import { useActiveShift } from '../shift/useShifts';
import { useDeviceAccess } from '../device/useDeviceAccess';
import { useLivePosition } from '../tracking/useLivePosition';
import { useNow } from '../ui/useNow';
import { useSession } from '../account/useSession';

/** Where the officer stands in relation to the checkpoints that are left. */
export interface Guidance extends Offer<Stop> {
  /** The fix to check in from. */
  fix: DeviceFix | null;
  /** The latest fix, however poor or old. */
  latest: DeviceFix | null;
  /** Why there is no `fix`. */
  problem: string | null;
  /** Walking into the open will not help: a setting is in the way, or the phone fails. */
  unavailable: boolean;
}

const NOT_PRECISE = 'Precise location is off. Turn it on in settings to check in.';

/** On the edge of a circle the position drifts in and out; that is no news each time. */
const NUDGE_AGAIN_MS = MINUTE;

function useNudgeInRange(stopId: string | undefined): void {
  const nudged = useRef(new Map<string, number>());
  useEffect(() => {
    if (!stopId || Date.now() - (nudged.current.get(stopId) ?? 0) < NUDGE_AGAIN_MS) return;
    nudged.current.set(stopId, Date.now());
    signal('inRange');
  }, [stopId]);
}

export function useLiveGuidance(stops: Stop[], pickedId: string | null): Guidance {
  const { device } = useSession().clock;
  const access = useDeviceAccess()?.location;
  // Each of these can mean that location has just been allowed.
  const occasion = [useActiveShift().data?.id, access?.permission, useIsSimulated()].join();
  const { fix: latest, error } = useLivePosition(occasion);
  const now = useNow(SECOND, () => device.now());
  const [kept, keep] = useState<DeviceFix | null>(null);
  const fix = usableFix(kept, latest, now);
  if (fix !== kept) keep(fix);
  const blocker = error ?? (latest && access?.precise === false ? NOT_PRECISE : null);
  const problem = fix ? null : (blocker ?? FIX_FAULT_MESSAGES[fixFault(latest, now) ?? 'none']);
  const unavailable = !fix && blocker !== null;

  const guidance = useMemo(() => {
    const open = stops.filter(({ state }) => state !== 'scanned');
    return { ...offerStop(open, fix, pickedId), fix, latest, problem, unavailable };
  }, [stops, pickedId, fix, latest, problem, unavailable]);
  useNudgeInRange(guidance.offered?.id);
  return guidance;
}

export const GuidanceContext = createContext<Guidance | null>(null);

/** Only those who call this are drawn again for a new fix. */
export function useGuidance(): Guidance {
  const guidance = useContext(GuidanceContext);
  if (!guidance) throw new Error('No patrol is open.');
  return guidance;
}
