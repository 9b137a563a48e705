import { SECOND } from '@patrol/core';
import type { ReactElement } from 'react';
import { NoRecords } from '@/components/sync/NoRecords';
import { Button, ErrorState, Section } from '@/components/ui';
import { useAlarmNews } from '@/lib/hooks/alarms/useAlarms';
import { useAppNavigation } from '@/lib/hooks/ui/useAppNavigation';
import { useServerNow } from '@/lib/hooks/ui/useNow';
import { useIsSupervisor } from '@/lib/hooks/account/useSession';
import type { AlarmView } from '@/lib/services/work/queries/alarms';
import { AlarmCard } from './AlarmCard';

function LiveCards({ live }: { live: AlarmView[] }): ReactElement[] {
  const now = useServerNow(SECOND);
  return live.map((view) => <AlarmCard key={view.alarm.id} view={view} now={now} />);
}

export function OpenAlarms(): ReactElement {
  const navigation = useAppNavigation();
  const { data, error, refetch } = useAlarmNews();
  return (
    <Section title="Open alarms">
      {error && <ErrorState error={error} onRetry={refetch} />}
      {data?.live.length === 0 && (
        <NoRecords compact icon="notifications-none" title="No open alarms." />
      )}
      {data?.live.length ? <LiveCards live={data.live} /> : null}
      {useIsSupervisor() && (
        <Button
          variant="outlined"
          icon="campaign"
          label="Dispatch alarm"
          onPress={() => navigation.navigate('Dispatch')}
        />
      )}
    </Section>
  );
}
