import type { ReactElement } from 'react';
import { OpenAlarms } from '@/components/alarms/OpenAlarms';
import { FirstSync } from '@/components/home/FirstSync';
import { NotificationWarning } from '@/components/home/NotificationWarning';
import { TodaysPatrols } from '@/components/patrol/TodaysPatrols';
import { OpenReports } from '@/components/reports/OpenReports';
import { LeaveDutyButton } from '@/components/shift/LeaveDutyButton';
import { OffShift } from '@/components/shift/OffShift';
import { RunningShift } from '@/components/shift/RunningShift';
import { PendingRow } from '@/components/sync/PendingRow';
import { Button, ErrorState, Notice, Screen } from '@/components/ui';
import { useActiveShift } from '@/lib/hooks/useActiveShift';
import { useAppNavigation } from '@/lib/hooks/useAppNavigation';
import { useHomeState } from '@/lib/hooks/useHomeState';
import { useOpenAlarmCount } from '@/lib/hooks/useOpenAlarmCount';
import { useSession } from '@/lib/hooks/useSession';
import { useStartShift } from '@/lib/hooks/useStartShift';
import { useUnfinishedReports } from '@/lib/hooks/useUnfinishedReports';

export function HomeScreen(): ReactElement {
  const { user } = useSession();
  const navigation = useAppNavigation();
  const { data: shift, error, refetch } = useActiveShift();
  const home = useHomeState();
  const start = useStartShift();
  const alarmed = useOpenAlarmCount() > 0;
  const serving = useUnfinishedReports().runningServices.length > 0;

  const mainAction = shift ? (
    <LeaveDutyButton way="endShift" />
  ) : (
    <Button large icon="play-arrow" label="Start shift" onPress={start} />
  );
  return (
    <Screen title="Home" subtitle={user.displayName} footer={shift !== undefined && mainAction}>
      {alarmed && <OpenAlarms />}
      {error && <ErrorState error={error} onRetry={() => refetch()} />}
      {shift && <RunningShift shift={shift} />}
      {shift === null && <OffShift />}
      {home?.needsFirstClient && (
        <Notice
          icon="business"
          title="Add your first client."
          message="Then give it a property with checkpoints, and assign a patrol."
          action={{ label: 'Open Admin', onPress: () => navigation.navigate('Admin') }}
        />
      )}
      <NotificationWarning onShift={Boolean(shift)} />
      {home?.awaitsFirstSync && <FirstSync />}
      {home && !home.awaitsFirstSync && (
        <>
          <PendingRow />
          {serving && <OpenReports />}
          <TodaysPatrols />
          {!serving && <OpenReports />}
          {!alarmed && <OpenAlarms />}
        </>
      )}
    </Screen>
  );
}
