import {
  isInFuture,
  markTrail,
  SECOND,
  splitTrail,
  type Instant,
  type Trail,
  type TrailPoint,
} from '@patrol/core';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { fetchTrack } from '@/lib/api/tracks';
import { shiftPoints } from '@/lib/services/store/points';
import { useSession } from '../account/useSession';
import { useRecord } from '../data/useRecords';
import { useStoreQuery } from '../data/useStoreQuery';
import { useInSight } from '../ui/useOnScreen';

const REFRESH_MS = 15 * SECOND;

interface TrailSpan {
  /** With none, the trail is empty. */
  shiftId: string | null | undefined;
  from?: Instant | null;
  to?: Instant | null;
}

export interface ShiftTrail extends Trail {
  /** Every fix, poor ones included, oldest first. */
  points: TrailPoint[];
  loading: boolean;
  /** The server's share is missing or out of date; this phone's own points still show. */
  error: Error | null;
  refetch: () => Promise<unknown>;
}

/** A shift's track, or a stretch of it. It grows by itself while the shift runs. */
export function useTrail({ shiftId, from, to }: TrailSpan): ShiftTrail {
  const { api, clock } = useSession();
  const shift = useRecord('shift', shiftId).data;
  const conditions = [Boolean(shiftId), useInSight()];
  const stored = useQuery({
    queryKey: ['track', shiftId, from, to],
    queryFn: () => fetchTrack(api, shiftId ?? '', { from: from ?? undefined, to: to ?? undefined }),
    enabled: conditions.every(Boolean),
    refetchInterval: shift?.status === 'active' && !to ? REFRESH_MS : false,
    retry: false,
  });
  const own = useStoreQuery(['track', shiftId, from], ['points'], async (tx) =>
    shiftId ? shiftPoints(tx, shiftId, from ?? '') : [],
  ).data;

  const endedAt = shift?.endedAt ?? null;
  const trail = useMemo(() => {
    // Only the server can tell which points after the end were still work.
    const onShift = (own ?? []).filter(({ recordedAt }) => !endedAt || recordedAt <= endedAt);
    const all = [...onShift, ...(stored.data ?? [])];
    const points = [...new Map(all.map((point) => [point.id, point])).values()]
      .filter(({ recordedAt }) => (!to || recordedAt <= to) && !isInFuture(recordedAt, clock.now()))
      .sort((a, b) => Date.parse(a.recordedAt) - Date.parse(b.recordedAt));
    const marked = markTrail(points, endedAt);
    return { points: marked, ...splitTrail(marked) };
  }, [clock, own, stored.data, endedAt, to]);
  return { ...trail, loading: stored.isLoading, error: stored.error, refetch: stored.refetch };
}
