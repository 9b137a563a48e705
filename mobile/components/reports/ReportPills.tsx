import type { Report } from '@patrol/core';
import type { ReactElement } from 'react';
import { UploadPill } from '@/components/sync/UploadPill';
import { Pill, Row } from '@/components/ui';
import { usePending } from '@/lib/hooks/sync/usePending';
import { useSession } from '@/lib/hooks/account/useSession';
import type { SyncState } from '@/lib/services/store/records';
import { statusPill } from './icons';

export type ListedReport = Report & { syncState?: SyncState };

/** A report counts as uploaded only once its photos are too. */
export function ReportPills({ report }: { report: ListedReport }): ReactElement {
  const { user } = useSession();
  const { id, authorId, syncState = 'synced' } = report;
  const waiting = usePending(({ reportIds }) => reportIds.includes(id));
  const state = syncState === 'synced' && waiting ? 'local' : syncState;
  const ownAndKnown = authorId === user.id && waiting !== undefined;
  return (
    <Row wrap>
      <Pill {...statusPill(report)} />
      {(ownAndKnown || state !== 'synced') && <UploadPill state={state} />}
    </Row>
  );
}
