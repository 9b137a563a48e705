import { reportTitle } from '@patrol/core';
import type { ReactElement } from 'react';
import { Button, Screen } from '@/components/ui';
import { useAppNavigation } from '@/lib/hooks/ui/useAppNavigation';
import { useReportPdf } from '@/lib/hooks/reports/useReportPdf';
import { useIsSupervisor } from '@/lib/hooks/account/useSession';
import type { LocalDossier } from '@/lib/services/work/queries/dossier';
import { ReportBody } from './ReportBody';
import { ReportHistory } from './ReportHistory';
import { ReportNotices } from './ReportNotices';
import { ReportPills } from './ReportPills';
import { ReviewButtons } from './ReviewButtons';

/** A report that is locked or someone else's. A supervisor decides on it here. */
export function ReportView({ dossier }: { dossier: LocalDossier }): ReactElement {
  const { report, property } = dossier;
  const sourceReportId = dossier.linkedReportIds.find((id) => id === report.sourceReportId);
  const navigation = useAppNavigation();
  const sharePdf = useReportPdf();
  const reviewing = useIsSupervisor() && report.status === 'submitted';
  const open = (id: string): void => navigation.navigate('Report', { id }, { pop: true });
  const pdf = (
    <Button
      large={!reviewing}
      variant={report.status === 'approved' ? 'solid' : 'outlined'}
      icon="picture-as-pdf"
      label="Share PDF"
      onPress={() => sharePdf(report)}
    />
  );
  return (
    <Screen
      title={reportTitle(report)}
      subtitle={[report.number && `No. ${report.number}`, property.name]
        .filter(Boolean)
        .join(' · ')}
      footer={reviewing ? <ReviewButtons dossier={dossier} onDecided={navigation.goBack} /> : pdf}
    >
      <ReportPills report={report} />
      <ReportNotices dossier={dossier} />
      <ReportBody dossier={dossier} onOpenIncident={open} />
      {sourceReportId ? (
        <Button
          variant="outlined"
          icon="link"
          label="Open the service it came from"
          onPress={() => open(sourceReportId)}
        />
      ) : null}
      <ReportHistory dossier={dossier} />
      {reviewing && pdf}
    </Screen>
  );
}
