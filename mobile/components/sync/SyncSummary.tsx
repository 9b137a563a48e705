import { SECOND } from '@patrol/core';
import type { ReactElement } from 'react';
import { Card, StatusRow, Text } from '@/components/ui';
import { useServerNow } from '@/lib/hooks/ui/useNow';
import { usePending } from '@/lib/hooks/sync/usePending';
import { useSyncStatus } from '@/lib/hooks/sync/useSyncStatus';
import { ageOf } from '@/lib/utils/dates';
import { describePending, describeRefused } from './pendingWords';

export function SyncSummary(): ReactElement {
  const now = useServerNow(5 * SECOND);
  const { lastSuccessAt, error } = useSyncStatus((status) => status);
  const pending = usePending();
  const refused = pending && describeRefused(pending);
  return (
    <Card>
      <StatusRow
        icon="cloud-upload"
        label="Waiting"
        value={pending ? describePending(pending) || 'Nothing' : '…'}
      />
      <StatusRow
        icon="cloud-done"
        label="Last sync"
        value={lastSuccessAt === null ? 'Never' : ageOf(lastSuccessAt, now)}
      />
      {refused ? (
        <StatusRow icon="sync-problem" label="Needs you" value={refused} tone="danger" />
      ) : null}
      {error ? (
        <Text variant="meta" tone="danger">
          {`${error} Your work is safe on this phone, which keeps trying.`}
        </Text>
      ) : null}
    </Card>
  );
}
