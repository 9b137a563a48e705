import { plural } from '@patrol/core';
import type { ReactElement } from 'react';
import { RunningService } from '@/components/services/RunningService';
import { ListRow, Section } from '@/components/ui';
import { useAppNavigation } from '@/lib/hooks/ui/useAppNavigation';
import { useUnfinishedReports } from '@/lib/hooks/reports/useUnfinishedReports';

/** For Home: running services, and the reports that still wait for their author. */
export function OpenReports(): ReactElement | null {
  const navigation = useAppNavigation();
  const { drafts, returned, runningServices } = useUnfinishedReports();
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
    </Section>
  );
}
