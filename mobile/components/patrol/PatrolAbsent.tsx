import type { ReactElement } from 'react';
import { EmptyState, ErrorState, Loading, Screen } from '@/components/ui';

/** What a patrol's screens show until they have their records. */
export function PatrolAbsent({
  loading,
  error,
}: {
  loading: boolean;
  error: Error | null;
}): ReactElement {
  return (
    <Screen title="Patrol">
      {error ? (
        <ErrorState error={error} />
      ) : loading ? (
        <Loading />
      ) : (
        <EmptyState
          icon="route"
          title="This patrol is not on this phone"
          message="It may have been withdrawn or moved to another officer. Home lists your patrols."
        />
      )}
    </Screen>
  );
}
