import { SECOND } from '@patrol/core';
import { useQuery } from '@tanstack/react-query';
import type { Option } from '@/components/ui';
import { positionNow } from '@/lib/services/positionNow';
import { usePropertyOptions } from '../admin/usePropertyOptions';

/** Sorted by one reading of the position, so that the list never moves under a finger. */
export function useNearestProperties(): { options: Option[]; locating: boolean } {
  const { data, isPending } = useQuery({
    queryKey: ['positionForProperties'],
    queryFn: () => positionNow(1.5 * SECOND),
    staleTime: Infinity,
    gcTime: 0,
    retry: false,
  });
  return { options: usePropertyOptions(data ?? null), locating: isPending };
}
