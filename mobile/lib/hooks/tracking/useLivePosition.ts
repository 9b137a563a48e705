import { useEffect, useState } from 'react';
import { allowsLocation } from '@/lib/services/device/allowsLocation';
import { readLocationAccess, watchPosition } from '@/lib/services/device/location';
import type { DeviceFix } from '@/lib/services/ports';
import { errorMessage } from '@/lib/utils/errorMessage';
import { useSession } from '../account/useSession';
import { useInSight } from '../ui/useOnScreen';

export interface LivePosition {
  /** The latest fix, however poor or old. */
  fix: DeviceFix | null;
  error: string | null;
}

/** Follows the phone while the screen is in sight. It never asks for permission; `key` looks again. */
export function useLivePosition(key?: unknown): LivePosition {
  const [position, setPosition] = useState<LivePosition>({ fix: null, error: null });
  const { clock } = useSession();
  const inSight = useInSight();
  useEffect(() => {
    if (!inSight) return;
    let stop: (() => void) | null = () => {};
    const fail = (error: unknown): void =>
      setPosition(({ fix }) => ({ fix, error: errorMessage(error) }));
    readLocationAccess().then((access) => {
      if (!stop) return;
      if (!allowsLocation(access)) return fail('Location is not allowed.');
      stop = watchPosition((fix) => setPosition({ fix: clock.dateFix(fix), error: null }), fail);
    }, fail);
    return () => {
      stop?.();
      stop = null;
    };
  }, [clock, inSight, key]);
  return position;
}
