import { describeDistance, distanceM, type LatLng } from '@patrol/core';
import { useMemo } from 'react';
import type { Option } from '@/components/ui';
import { compareNames } from '@/lib/utils/compareNames';
import { useDirectory } from '../data/useRecords';

/** Active properties to choose from: nearest first when a position is given, else by name. */
export function usePropertyOptions(near: LatLng | null = null): Option[] {
  const properties = useDirectory('property');
  const clients = useDirectory('client');
  return useMemo(
    () =>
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
}
