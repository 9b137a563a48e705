import { SECOND, type OfficerPosition } from '@patrol/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchPositions } from '@/lib/api/tracks';
import { useIsSupervisor, useSession } from '../account/useSession';
import { OUT_OF_SIGHT, useInSight } from '../ui/useOnScreen';

/** Everyone on shift, for supervisors. A failed refresh sets `error` and keeps the last `data`. */
export function usePositions(): UseQueryResult<OfficerPosition[]> {
  const { api } = useSession();
  const conditions = [useIsSupervisor(), useInSight()];
  return useQuery({
    queryKey: ['positions'],
    queryFn: () => fetchPositions(api),
    meta: { topics: ['shift'] },
    refetchInterval: 5 * SECOND,
    retry: false,
    ...(conditions.every(Boolean) ? {} : OUT_OF_SIGHT),
  });
}
