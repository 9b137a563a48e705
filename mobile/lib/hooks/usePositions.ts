import { SECOND, type OfficerPosition } from '@patrol/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchPositions } from '@/lib/api/tracks';
import { useInForeground } from './useInForeground';
import { useOnScreen } from './useOnScreen';
import { useIsSupervisor, useSession } from './useSession';

const REFRESH_MS = 5 * SECOND;

/** Everyone on shift, for supervisors. A failed refresh sets `error` and keeps the last `data`. */
export function usePositions(): UseQueryResult<OfficerPosition[]> {
  const { api } = useSession();
  const conditions = [useIsSupervisor(), useOnScreen(), useInForeground()];
  return useQuery({
    queryKey: ['positions'],
    queryFn: () => fetchPositions(api),
    meta: { topics: ['shift'] },
    enabled: conditions.every(Boolean),
    refetchInterval: REFRESH_MS,
    retry: false,
  });
}
