import { plural } from '@patrol/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge, ListRow, Pill } from '@/components/ui';
import { useAppNavigation } from '@/lib/hooks/ui/useAppNavigation';
import { usePending } from '@/lib/hooks/sync/usePending';
import { useSyncStatus } from '@/lib/hooks/sync/useSyncStatus';
import type { Pending } from '@/lib/services/work/queries/pending';
import { describeRefused } from './pendingWords';

function describeRest({ others, points, reportIds }: Pending, error: string | null): string {
  const rest = [
    others && plural(others, 'other record'),
    // With a connection a position leaves within a second, and is not worth a flicker.
    error && points && plural(points, 'position'),
  ].filter(Boolean);
  const waiting = rest.length ? `${rest.join(' and ')} waiting.` : null;
  const calm = reportIds.length ? 'Saved on this phone.' : 'Everything is uploaded.';
  return [waiting, error].filter(Boolean).join(' ') || calm;
}

/** The badge counts reports that are not wholly on the server, photos included. */
export function PendingRow(): ReactElement | null {
  const navigation = useAppNavigation();
  const error = useSyncStatus((status) => status.error);
  const shown = usePending((pending) => ({
    reports: pending.reportIds.length,
    rest: describeRest(pending, error),
    refused: describeRefused(pending),
  }));
  if (!shown) return null;
  const { reports, rest, refused } = shown;
  return (
    <ListRow
      leading={
        <View testID="pending-reports">
          <Badge label={reports} tone={reports ? 'solid' : 'muted'} />
        </View>
      }
      title={`${reports === 1 ? 'Report' : 'Reports'} waiting to upload`}
      detail={rest}
      onPress={() => navigation.navigate('SyncDetails')}
    >
      {refused ? <Pill tone="danger" icon="sync-problem" label={refused} /> : null}
    </ListRow>
  );
}
