import type { ReactElement } from 'react';
import { ErrorState, Loading } from '@/components/ui';
import { useSession } from '@/lib/hooks/account/useSession';
import { useSyncStatus } from '@/lib/hooks/sync/useSyncStatus';

export function FirstSync(): ReactElement {
  const { sync } = useSession();
  const error = useSyncStatus((status) => status.error);
  return error ? (
    <ErrorState
      title="Your work has not arrived yet"
      error={error}
      onRetry={() => sync.syncNow()}
    />
  ) : (
    <Loading label="Fetching your patrols and alarms…" />
  );
}
