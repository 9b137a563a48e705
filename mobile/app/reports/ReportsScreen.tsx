import type { ReactElement } from 'react';
import { ReportList } from '@/components/reports/ReportList';
import { NoRecords } from '@/components/sync/NoRecords';
import { Button, Divider, ListRow, Screen, Stack, Text } from '@/components/ui';
import { useIsSupervisor, useSession } from '@/lib/hooks/account/useSession';
import { useAwaitingReview } from '@/lib/hooks/reports/useReportCounts';
import { useAppNavigation } from '@/lib/hooks/ui/useAppNavigation';

function SupervisorLinks(): ReactElement {
  const navigation = useAppNavigation();
  const awaiting = useAwaitingReview();
  return (
    <Stack gap="xs">
      <ListRow
        icon="rate-review"
        title="Report review"
        detail={awaiting ? `${awaiting} awaiting review` : "Everyone's reports"}
        onPress={() => navigation.navigate('ReviewQueue')}
      />
      <Divider />
      <ListRow
        icon="summarize"
        title="Services by client"
        detail="Counts and hours for a period"
        onPress={() => navigation.navigate('ClientServices')}
      />
    </Stack>
  );
}

export function ReportsScreen(): ReactElement {
  const { user } = useSession();
  const supervising = useIsSupervisor();
  const navigation = useAppNavigation();
  return (
    <Screen
      title="Reports"
      scroll={false}
      footer={
        <Button
          large
          icon="add"
          label="New report"
          onPress={() => navigation.navigate('NewReport')}
        />
      }
    >
      <ReportList
        filter={{ authorId: user.id }}
        leading={['returned', 'draft']}
        header={
          supervising && (
            <>
              <SupervisorLinks />
              <Text role="heading" variant="heading">
                Your reports
              </Text>
            </>
          )
        }
        empty={<NoRecords icon="description" title="No reports yet, tap New report." />}
      />
    </Screen>
  );
}
