import { DAY, spanMs } from '@patrol/core';
import type { ReactElement } from 'react';
import { RestoreCheck } from '@/components/admin/RestoreCheck';
import { OpenAlarms } from '@/components/alarms/OpenAlarms';
import { PasswordReminder } from '@/components/home/PasswordReminder';
import { Concerns } from '@/components/concerns/Concerns';
import { TeamOverview } from '@/components/home/TeamOverview';
import { NextStepButton } from '@/components/night/NextStepButton';
import { TodaysPatrols } from '@/components/patrol/TodaysPatrols';
import { TonightsBeats } from '@/components/plan/TonightsBeats';
import { ShiftReadiness } from '@/components/readiness/ShiftReadiness';
import { OpenReports } from '@/components/reports/OpenReports';
import { describeEnd } from '@/components/shift/endCauses';
import { LeaveDutyButton } from '@/components/shift/LeaveDutyButton';
import { RunningShift } from '@/components/shift/RunningShift';
import { PendingRow } from '@/components/sync/PendingRow';
import {
  Button,
  Card,
  ErrorState,
  Icon,
  Loading,
  Meta,
  Notice,
  Row,
  Screen,
  Stack,
  Text,
} from '@/components/ui';
import { useIsSupervisor, useSession } from '@/lib/hooks/account/useSession';
import { useOpenAlarmCount } from '@/lib/hooks/alarms/useAlarms';
import { useRecords } from '@/lib/hooks/data/useRecords';
import { useHomeState } from '@/lib/hooks/home/useHomeState';
import { useNextStep } from '@/lib/hooks/night/useNextStep';
import { useUnfinishedReports } from '@/lib/hooks/reports/useReportCounts';
import { useActiveShift } from '@/lib/hooks/shift/useShifts';
import { useStartShift } from '@/lib/hooks/shift/useStartShift';
import { useSyncStatus } from '@/lib/hooks/sync/useSyncStatus';
import { useAppNavigation } from '@/lib/hooks/ui/useAppNavigation';
import { useAtDesk } from '@/lib/hooks/ui/useAtDesk';
import { dayAndTime } from '@/lib/utils/dates';

function OffShift(): ReactElement {
  const { user, clock } = useSession();
  const last = useRecords('shift', { ownerId: user.id, order: 'newest', limit: 1 }).data?.[0];
  const now = clock.now();
  return (
    <Card>
      <Row gap="md">
        <Icon name="bedtime" size={28} tone="muted" />
        <Stack gap="none" grow>
          <Text variant="title">Off shift</Text>
          <Meta>Your position is not recorded.</Meta>
          {last?.endedAt && last.endCause !== 'officer' && spanMs(last.endedAt, now) < DAY ? (
            <Text variant="label">{`${describeEnd(last)} · ${dayAndTime(last.endedAt, now)}`}</Text>
          ) : null}
        </Stack>
      </Row>
    </Card>
  );
}

function FirstSync(): ReactElement {
  const { sync } = useSession();
  const error = useSyncStatus((status) => status.error);
  return error ? (
    <ErrorState
      title="Your work has not arrived yet"
      error={error}
      onRetry={() => sync.syncNow()}
    />
  ) : (
    <Loading label="Fetching your patrols and alarms…" />
  );
}

export function HomeScreen(): ReactElement {
  const { user } = useSession();
  const navigation = useAppNavigation();
  const { data: shift, error, refetch } = useActiveShift();
  const home = useHomeState();
  const start = useStartShift();
  const step = useNextStep();
  const alarmed = useOpenAlarmCount() > 0;
  const { runningServices, returned } = useUnfinishedReports();
  const reportsFirst = runningServices.length + returned > 0;
  const supervises = useIsSupervisor();
  const twoPanes = useAtDesk() && supervises;
  const ready = home && !home.awaitsFirstSync;

  const mainAction = shift ? (
    step && <NextStepButton step={step} shiftId={shift.id} />
  ) : (
    <Button large icon="play-arrow" label="Start shift" onPress={start} />
  );
  const duty = (
    <>
      {error && <ErrorState error={error} onRetry={() => refetch()} />}
      {shift && (
        <RunningShift shift={shift}>
          {step && step.type !== 'end' && <LeaveDutyButton onCard way="endShift" />}
        </RunningShift>
      )}
      {shift === null && <OffShift />}
      <ShiftReadiness onShift={Boolean(shift)} />
      <PasswordReminder />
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
  const offersSubmit = !shift || step?.type !== 'submit';
  const ownWork = (
    <>
      <PendingRow />
      {reportsFirst && <OpenReports offersSubmit={offersSubmit} />}
      <TodaysPatrols />
      {!reportsFirst && <OpenReports offersSubmit={offersSubmit} />}
    </>
  );
  return (
    <Screen
      title="Home"
      subtitle={user.displayName}
      wide={twoPanes}
      footer={!twoPanes && shift !== undefined && mainAction}
    >
      {supervises && <RestoreCheck on="home" />}
      {twoPanes ? (
        <Row align="start" gap="xxl">
          <Stack grow={3} gap="xl">
            {ready && !alarmed && <Concerns />}
            {ready && team}
            {ready && <OpenAlarms />}
            {ready && alarmed && <Concerns />}
            {ready && supervises && <TonightsBeats />}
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
          {ready && supervises && <Concerns />}
          {duty}
          {ready && (
            <>
              {team}
              {!alarmed && supervises && <OpenAlarms />}
              {supervises && <TonightsBeats />}
              {ownWork}
              {!alarmed && !supervises && <OpenAlarms />}
            </>
          )}
        </>
      )}
    </Screen>
  );
}
