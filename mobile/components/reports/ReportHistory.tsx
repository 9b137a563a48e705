import { REPORT_STATUS_LABELS, type ReportDossier, type ReportHistoryEntry } from '@patrol/core';
import { useState, type ReactElement } from 'react';
import { Button, ErrorState, ListRow, Loading, Section, Sheet, Text } from '@/components/ui';
import { useReportHistory } from '@/lib/hooks/reports/useReportHistory';
import { fullDateTime } from '@/lib/utils/dates';
import { statusPill } from './icons';
import { ReportBody } from './ReportBody';

const headline = ({ report }: ReportHistoryEntry): string =>
  `Version ${report.version} ${REPORT_STATUS_LABELS[report.status].toLowerCase()}`;

function Entries({ dossier }: { dossier: ReportDossier }): ReactElement {
  const { data, error, refetch } = useReportHistory(dossier.report);
  const [opened, setOpened] = useState<ReportHistoryEntry | null>(null);
  if (!data) return error ? <ErrorState error={error} onRetry={refetch} /> : <Loading />;
  return (
    <Section title="Versions and decisions">
      {data.map((entry, index) => {
        const { status, reviewComment } = entry.report;
        const submission = status === 'submitted';
        return (
          <ListRow
            key={index}
            icon={statusPill(entry.report).icon}
            title={headline(entry)}
            detail={`${entry.byName} · ${fullDateTime(entry.at)}`}
            onPress={submission ? () => setOpened(entry) : undefined}
          >
            {!submission && reviewComment ? <Text selectable>{reviewComment}</Text> : null}
          </ListRow>
        );
      })}
      {opened && (
        <Sheet
          visible
          title={headline(opened)}
          subtitle={fullDateTime(opened.at)}
          onClose={() => setOpened(null)}
        >
          <ReportBody dossier={{ ...dossier, report: opened.report }} />
        </Sheet>
      )}
    </Section>
  );
}

/** Each submitted version and each decision, fetched from the server when asked for. */
export function ReportHistory({ dossier }: { dossier: ReportDossier }): ReactElement | null {
  const [asked, setAsked] = useState(false);
  if (!dossier.report.version) return null;
  if (asked) return <Entries dossier={dossier} />;
  return (
    <Button
      variant="outlined"
      icon="history"
      label="Versions and decisions"
      onPress={() => setAsked(true)}
    />
  );
}
