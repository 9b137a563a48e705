import { distanceM, MINUTE, spanMs, toInstant, type LatLng } from '@patrol/core';
import { latestPoint } from '@/lib/services/store/points';
import { useSession } from '../account/useSession';
import { useStoreQuery } from '../data/useStoreQuery';

/** A driver is a long way from a position older than this. */
const FRESH_MS = 5 * MINUTE;

/** From the shift's last recorded position, which costs the battery nothing more. */
export function useDistanceTo(place: LatLng | null | undefined, shiftId: string): number | null {
  const { clock } = useSession();
  const last = useStoreQuery(['latestPoint', shiftId], ['points'], (tx) =>
    latestPoint(tx, shiftId, toInstant(clock.now() + MINUTE)),
  ).data;
  const fresh = last && spanMs(last.recordedAt, clock.now()) < FRESH_MS;
  return place && fresh ? distanceM(last, place) : null;
}
