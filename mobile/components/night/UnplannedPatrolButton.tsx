import type { ReactElement } from 'react';
import { Button } from '@/components/ui';
import { useUnplannedPlaces } from '@/lib/hooks/night/useNight';
import { useStartUnplanned } from '@/lib/hooks/night/useStartUnplanned';

/** Nothing, at a property where the user may not make one. */
export function UnplannedPatrolButton({ propertyId }: { propertyId: string }): ReactElement | null {
  const place = useUnplannedPlaces().data?.find(({ property }) => property.id === propertyId);
  const start = useStartUnplanned();
  if (!place) return null;
  return (
    <Button
      variant="outlined"
      icon="directions-walk"
      label="Unplanned patrol"
      onPress={() => start(place)}
    />
  );
}
