import type { ReactElement } from 'react';
import { OpenAlarms } from '@/components/alarms/OpenAlarms';
import { TodaysPatrols } from '@/components/patrol/TodaysPatrols';
import { OpenReports } from '@/components/reports/OpenReports';
import { Button, RunningCard, Screen } from '@/components/ui';
import { useAction } from '@/lib/hooks/useAction';
import { useActiveShift } from '@/lib/hooks/useActiveShift';
import { useSession } from '@/lib/hooks/useSession';
import { useStartShift } from '@/lib/hooks/useStartShift';
import { endOwnShift } from '@/lib/services/work/shifts';
import { confirm } from '@/lib/stores/dialog';

export function HomeScreen(): ReactElement {
  const { user, clock } = useSession();
  const shift = useActiveShift().data;
  const start = useStartShift();
  const end = useAction(endOwnShift, 'Shift ended');
  const askToEnd = async (): Promise<void> => {
    if (await confirm({ title: 'End your shift?', confirmLabel: 'End shift' })) await end();
  };
  return (
    <Screen
      title="Home"
      subtitle={user.displayName}
      footer={
        shift ? (
          <Button variant="outlined" icon="stop" label="End shift" onPress={askToEnd} />
        ) : (
          <Button large icon="play-arrow" label="Start shift" onPress={start} />
        )
      }
    >
      {shift && <RunningCard label="On shift" since={shift.startedAt} now={clock.now} />}
      <OpenAlarms />
      <TodaysPatrols />
      <OpenReports />
    </Screen>
  );
}
