import type { ReactElement } from 'react';
import { OpenAlarms } from '@/components/alarms/OpenAlarms';
import { FirstSync } from '@/components/home/FirstSync';
import { NotificationWarning } from '@/components/home/NotificationWarning';
import { TeamOverview } from '@/components/home/TeamOverview';
import { TodaysPatrols } from '@/components/patrol/TodaysPatrols';
import { OpenReports } from '@/components/reports/OpenReports';
import { LeaveDutyButton } from '@/components/shift/LeaveDutyButton';
import { OffShift } from '@/components/shift/OffShift';
import { RunningShift } from '@/components/shift/RunningShift';
import { PendingRow } from '@/components/sync/PendingRow';
import { Button, ErrorState, Notice, Row, Screen, Stack } from '@/components/ui';
import { useActiveShift } from '@/lib/hooks/shift/useActiveShift';
import { useAppNavigation } from '@/lib/hooks/ui/useAppNavigation';
import { useAtDesk } from '@/lib/hooks/ui/useAtDesk';
import { useHomeState } from '@/lib/hooks/home/useHomeState';
import { useOpenAlarmCount } from '@/lib/hooks/alarms/useOpenAlarmCount';
import { useIsSupervisor, useSession } from '@/lib/hooks/account/useSession';
import { useStartShift } from '@/lib/hooks/shift/useStartShift';
import { useUnfinishedReports } from '@/lib/hooks/reports/useUnfinishedReports';

export function HomeScreen(): ReactElement {
  const { user } = useSession();
  const navigation = useAppNavigation();
  const { data: shift, error, refetch } = useActiveShift();
  const home = useHomeState();
  const start = useStartShift();
  const alarmed = useOpenAlarmCount() > 0;
  const { runningServices, returned } = useUnfinishedReports();
  const reportsFirst = runningServices.length + returned > 0;
  const supervises = useIsSupervisor();
  const twoPanes = useAtDesk() && supervises;
  const ready = home && !home.awaitsFirstSync;

  const mainAction = shift ? (
    <LeaveDutyButton way="endShift" />
  ) : (
    <Button large icon="play-arrow" label="Start shift" onPress={start} />
  );
  const duty = (
    <>
      {error && <ErrorState error={error} onRetry={() => refetch()} />}
      {shift && <RunningShift shift={shift} />}
      {shift === null && <OffShift />}
      <NotificationWarning onShift={Boolean(shift)} />
      {home?.awaitsFirstSync && <FirstSync />}
    </>
  );
  const team = home?.needsFirstClient ? (
    <Notice
      icon="business-center"
      title="Add your first client."
      message="Then give it a property with checkpoints, and assign a patrol."
      action={{ label: 'Open Admin', onPress: () => navigation.navigate('Admin') }}
    />
  ) : (
    supervises && <TeamOverview />
  );
  const ownWork = (
    <>
      <PendingRow />
      {reportsFirst && <OpenReports />}
      <TodaysPatrols />
      {!reportsFirst && <OpenReports />}
    </>
  );
  return (
    <Screen
      title="Home"
      subtitle={user.displayName}
      wide={twoPanes}
      footer={!twoPanes && shift !== undefined && mainAction}
    >
      {twoPanes ? (
        <Row align="start" gap="xxl">
          <Stack grow={3} gap="xl">
            {ready && team}
            {ready && <OpenAlarms />}
          </Stack>
          <Stack grow={2} gap="lg">
            {duty}
            {shift !== undefined && mainAction}
            {ready && ownWork}
          </Stack>
        </Row>
      ) : (
        <>
          {alarmed && <OpenAlarms />}
          {duty}
          {ready && (
            <>
              {team}
              {!alarmed && supervises && <OpenAlarms />}
              {ownWork}
              {!alarmed && !supervises && <OpenAlarms />}
            </>
          )}
        </>
      )}
    </Screen>
  );
}
