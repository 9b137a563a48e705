import { plural, reportTitle, type Report } from '@patrol/core';
import type { ReactElement } from 'react';
import { Button, ListRow, Section, Stack } from '@/components/ui';
import { useRecord } from '@/lib/hooks/data/useRecords';
import { useRoutineDrafts } from '@/lib/hooks/night/useNight';
import { useUnfinishedReports } from '@/lib/hooks/reports/useReportCounts';
import { useAppNavigation } from '@/lib/hooks/ui/useAppNavigation';
import { SubmitDraftsButton } from '../night/SubmitDraftsButton';
import { ServiceTimer } from '../services/ServiceTimer';

function RunningService({ report }: { report: Report }): ReactElement {
  const navigation = useAppNavigation();
  const property = useRecord('property', report.propertyId).data;
  return (
    <Stack gap="sm">
      <ServiceTimer compact report={report} detail={property?.name} />
      <Button
        variant="outlined"
        icon="arrow-forward"
        label={`Continue ${reportTitle(report)}`}
        onPress={() => navigation.navigate('Report', { id: report.id })}
      />
    </Stack>
  );
}

/** For Home: running services, and the reports that still wait for their author. */
export function OpenReports({ offersSubmit }: { offersSubmit: boolean }): ReactElement | null {
  const navigation = useAppNavigation();
  const { drafts, returned, runningServices } = useUnfinishedReports();
  const routine = useRoutineDrafts() ?? [];
  if (!drafts && !returned) return null;
  const showReports = (): void => navigation.navigate('Tabs', { screen: 'Reports' });
  return (
    <Section title="Reports to finish">
      {runningServices.map((report) => (
        <RunningService key={report.id} report={report} />
      ))}
      {returned > 0 && (
        <ListRow
          icon="undo"
          title={`${plural(returned, 'report')} returned to you`}
          onPress={showReports}
        />
      )}
      {drafts > 0 && (
        <ListRow icon="edit" title={plural(drafts, 'unsubmitted draft')} onPress={showReports} />
      )}
      {offersSubmit && routine.length > 0 && <SubmitDraftsButton drafts={routine} />}
    </Section>
  );
}
