import type { ReactElement } from 'react';
import { EmptyState, type EmptyStateProps } from '@/components/ui/States';
import { useArrived } from '@/lib/hooks/sync/useArrived';
import { useSyncStatus } from '@/lib/hooks/sync/useSyncStatus';

/** Says that the company has none of something, but not while they may only be on their way. */
export function NoRecords(props: EmptyStateProps): ReactElement | null {
  const arrived = useArrived();
  const stuck = useSyncStatus((status) => Boolean(status.error));
  if (arrived === undefined) return null;
  if (arrived) return <EmptyState {...props} />;
  return (
    <EmptyState
      compact={props.compact}
      icon={stuck ? 'cloud-off' : 'cloud-download'}
      title={stuck ? 'Not everything has arrived yet' : 'Fetching from the server…'}
      message={stuck ? 'The rest comes when the server can be reached.' : undefined}
    />
  );
}
