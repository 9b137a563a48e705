import type { ReactElement } from 'react';
import { Notice } from '@/components/ui';
import { useReportTrouble } from '@/lib/hooks/reports/useReportTrouble';
import { useServiceTwin } from '@/lib/hooks/reports/useServiceTwin';
import { useAppNavigation } from '@/lib/hooks/ui/useAppNavigation';
import type { LocalDossier } from '@/lib/services/work/queries/dossier';

/** What the server refused, what the reviewer asked for, and what this phone cannot show. */
export function ReportNotices({ dossier }: { dossier: LocalDossier }): ReactElement {
  const { id, status, reviewComment, reviewedByName } = dossier.report;
  const troubles = useReportTrouble(id);
  const twinId = useServiceTwin(dossier.report);
  const navigation = useAppNavigation();
  return (
    <>
      {troubles.map(({ key, title, reason, action }) => (
        <Notice key={key} tone="danger" title={title} message={reason} action={action} />
      ))}
      {twinId && (
        <Notice
          tone="warning"
          title="This service is recorded twice"
          message="Another report has the same officer, property and time. The two count once."
          action={{
            label: 'Open the other',
            onPress: () => navigation.replace('Report', { id: twinId }),
          }}
        />
      )}
      {reviewComment && status !== 'approved' ? (
        <Notice
          tone={status === 'returned' ? 'warning' : 'info'}
          icon="undo"
          title={`${status === 'returned' ? 'Returned' : 'Earlier returned'} by ${reviewedByName}`}
          message={reviewComment}
        />
      ) : null}
      {dossier.partial && (
        <Notice
          icon="cloud-queue"
          message="Some of the records behind this report are only on the server. They show with a connection."
        />
      )}
    </>
  );
}
