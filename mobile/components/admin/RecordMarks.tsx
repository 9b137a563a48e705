import type { ReactElement } from 'react';
import { UploadPill } from '@/components/sync/UploadPill';
import { Notice, Pill, Row } from '@/components/ui';
import { useAppNavigation } from '@/lib/hooks/ui/useAppNavigation';
import type { SyncState } from '@/lib/services/store/records';

interface MarksProps {
  record: { syncState: SyncState; active?: boolean };
}

/** What is out of the ordinary about a record, for its row. */
export function RecordMarks({ record: { syncState, active } }: MarksProps): ReactElement | null {
  if (syncState === 'synced' && active !== false) return null;
  return (
    <Row wrap gap="xs">
      {active === false && <Pill label="Retired" icon="archive" tone="muted" />}
      {syncState !== 'synced' && <UploadPill state={syncState} />}
    </Row>
  );
}

const TROUBLES: Partial<Record<SyncState, string>> = {
  conflict: 'Someone else changed this first, so your change has not been applied.',
  refused: 'The server refused your change.',
};

/** The same above an editor, with the way to the reason. */
export function RecordNotices({ record }: MarksProps): ReactElement {
  const navigation = useAppNavigation();
  const trouble = TROUBLES[record.syncState];
  return (
    <>
      <RecordMarks record={record} />
      {trouble ? (
        <Notice
          tone="danger"
          message={trouble}
          action={{ label: 'Sync details', onPress: () => navigation.navigate('SyncDetails') }}
        />
      ) : null}
    </>
  );
}
