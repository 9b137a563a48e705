import { describeDistance, distanceM, SECOND, type LatLng } from '@patrol/core';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Option } from '@/components/ui';
import { positionNow } from '@/lib/services/positionNow';
import { compareNames } from '@/lib/utils/compareNames';
import { useOnceKnown } from '../sync/useArrived';
import { useDirectory, useDirectoryQuery } from './useRecords';

/**
 * Active properties to choose from: nearest first when a position is given, else by name.
 * Undefined while loading.
 */
export function usePropertyOptions(near: LatLng | null = null): Option[] | undefined {
  const properties = useDirectoryQuery('property').data;
  const clients = useDirectory('client');
  const options = useMemo(
    () =>
      properties &&
      Object.values(properties)
        .filter(({ active }) => active)
        .map((property) => ({ property, metres: near ? distanceM(near, property) : 0 }))
        .sort((a, b) => a.metres - b.metres || compareNames(a.property.name, b.property.name))
        .map(({ property, metres }) => ({
          value: property.id,
          label: property.name,
          detail: [
            near && describeDistance(metres),
            clients[property.clientId]?.name,
            property.address,
          ]
            .filter(Boolean)
            .join(' · '),
        })),
    [properties, clients, near],
  );
  return useOnceKnown(options);
}

/** Sorted by one reading of the position, so that the list never moves under a finger. */
export function useNearestProperties(): { options: Option[] | undefined; locating: boolean } {
  const { data, isPending } = useQuery({
    queryKey: ['positionForProperties'],
    queryFn: () => positionNow(1.5 * SECOND),
    staleTime: Infinity,
    gcTime: 0,
    retry: false,
  });
  return { options: usePropertyOptions(data ?? null), locating: isPending };
}
