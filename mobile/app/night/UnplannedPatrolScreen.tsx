import type { ReactElement } from 'react';
import { EmptyState, List, ListRow, Screen } from '@/components/ui';
import { useNearestProperties } from '@/lib/hooks/data/usePropertyOptions';
import { useUnplannedPlaces } from '@/lib/hooks/night/useNight';
import { useStartUnplanned } from '@/lib/hooks/night/useStartUnplanned';

export function UnplannedPatrolScreen(): ReactElement {
  const { data: places, error, refetch } = useUnplannedPlaces();
  const { options, locating } = useNearestProperties();
  const start = useStartUnplanned();
  const nearestFirst = options?.flatMap((option) => {
    const place = places?.find(({ property }) => property.id === option.value);
    return place ? { ...option, place } : [];
  });
  return (
    <Screen title="Unplanned patrol" subtitle="Choose the property" scroll={false}>
      <List
        divided
        items={locating || !places ? undefined : nearestFirst}
        error={error}
        onRetry={refetch}
        keyOf={({ value }) => value}
        empty={
          <EmptyState
            icon="apartment"
            title="No property to patrol."
            message="It needs checkpoints, and a visit of yours tonight or you as a regular officer."
          />
        }
        renderItem={({ label, detail, place }) => (
          <ListRow title={label} detail={detail} onPress={() => start(place)} />
        )}
      />
    </Screen>
  );
}
