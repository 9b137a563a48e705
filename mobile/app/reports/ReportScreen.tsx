import { isEditable } from '@patrol/core';
import type { ReactElement } from 'react';
import { ConflictView } from '@/components/reports/ConflictView';
import { ReportEditor } from '@/components/reports/ReportEditor';
import { ReportView } from '@/components/reports/ReportView';
import { ErrorState, Loading, Screen } from '@/components/ui';
import { useSession } from '@/lib/hooks/account/useSession';
import { useDossier } from '@/lib/hooks/reports/useDossier';
import { useReportConflict } from '@/lib/hooks/reports/useReportForm';
import type { LocalDossier } from '@/lib/services/work/queries/dossier';
import type { ScreenProps } from '../navigation/routes';

function InConflict({ dossier }: { dossier: LocalDossier }): ReactElement {
  const conflict = useReportConflict(dossier.report.id).data;
  // A deletion or a decision can conflict too, and has no text to compare.
  return conflict ? (
    <ConflictView dossier={dossier} conflict={conflict} />
  ) : (
    <ReportView dossier={dossier} />
  );
}

export const ReportScreen = ({ route }: ScreenProps<'Report'>): ReactElement => (
  <ReportPage id={route.params.id} />
);

export function ReportPage({ id }: { id: string }): ReactElement {
  const { user } = useSession();
  const { dossier, onPhone, error, retry } = useDossier(id);
  if (!dossier) {
    return (
      <Screen title="Report">
        {error ? (
          <ErrorState title="This report is not on this phone" error={error} onRetry={retry} />
        ) : (
          <Loading />
        )}
      </Screen>
    );
  }
  const { report } = dossier;
  if (report.syncState === 'conflict') return <InConflict dossier={dossier} />;
  const editing = onPhone && report.authorId === user.id && isEditable(report);
  return editing ? <ReportEditor dossier={dossier} /> : <ReportView dossier={dossier} />;
}
