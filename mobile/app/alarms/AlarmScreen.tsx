import { ALARM_OUTCOME_LABELS, findEvent, owesReport, SECOND } from '@patrol/core';
import type { ReactElement } from 'react';
import { AlarmNotices, OffShiftNotice } from '@/components/alarms/AlarmNotices';
import { AlarmPlace } from '@/components/alarms/AlarmPlace';
import { AlarmTimeline } from '@/components/alarms/AlarmTimeline';
import { OfficerActions } from '@/components/alarms/OfficerActions';
import { stageOf } from '@/components/alarms/stages';
import { SteadyButton } from '@/components/alarms/SteadyButton';
import { SupervisorActions, UnsentActions } from '@/components/alarms/SupervisorActions';
import { WithAlarm } from '@/components/alarms/WithAlarm';
import { Button, Detail, RunningCard, Screen, Section } from '@/components/ui';
import { useAction } from '@/lib/hooks/ui/useAction';
import { useAlarmNews } from '@/lib/hooks/alarms/useAlarms';
import { useAppNavigation } from '@/lib/hooks/ui/useAppNavigation';
import { useServerNow } from '@/lib/hooks/ui/useNow';
import { useRecords } from '@/lib/hooks/data/useRecords';
import { useIsSupervisor, useSession } from '@/lib/hooks/account/useSession';
import { confirmStandDown } from '@/lib/services/push/news';
import { alarmTitle } from '@/lib/services/push/pushes';
import { placeOf, type AlarmView } from '@/lib/services/work/queries/alarms';
import { dayAndTime } from '@/lib/utils/dates';
import type { ScreenProps } from '../navigation/routes';

function OfficersReport({ alarmId }: { alarmId: string }): ReactElement | null {
  const navigation = useAppNavigation();
  const id = useRecords('report', { parentId: alarmId }).data?.[0]?.id;
  if (!id) return null;
  const open = (): void => navigation.navigate('Report', { id });
  return <Button variant="outlined" icon="description" label="Open report" onPress={open} />;
}

function AlarmDetail({ view }: { view: AlarmView }): ReactElement {
  const { user, clock } = useSession();
  const supervisor = useIsSupervisor();
  const now = useServerNow(SECOND);
  const understand = useAction(confirmStandDown);
  const { alarm, unsent } = view;
  const { id } = alarm;
  const unread = useAlarmNews().data?.calledOff.some((other) => other.alarm.id === id);
  const own = alarm.assignedTo === user.id;
  const open = alarm.status !== 'cleared';
  const live = open || unsent !== null;
  const { label, icon } = stageOf(view, user.id);
  const policeReference = findEvent(alarm, 'cleared')?.policeReference;

  const supervision = unsent ? (
    <UnsentActions id={id} unsent={unsent} now={now} />
  ) : (
    supervisor && open && <SupervisorActions alarm={alarm} now={now} />
  );
  const attendance = unread ? (
    <SteadyButton icon="check" label="Understood" onPress={() => understand(id)} />
  ) : (
    own && (open || owesReport(alarm)) && <OfficerActions alarm={alarm} />
  );
  return (
    <Screen title={alarmTitle(view)} subtitle={placeOf(view)} footer={attendance || supervision}>
      <AlarmNotices view={view} now={now} />
      <RunningCard
        label={label}
        icon={icon}
        danger={live}
        since={alarm.firstDispatchedAt}
        until={live ? null : alarm.statusTimes.cleared}
        now={clock.now}
        detail={`${alarm.reassignedFrom ? 'First dispatched' : 'Dispatched'}: ${dayAndTime(alarm.firstDispatchedAt, now)}`}
      />
      {!live && alarm.outcome && !alarm.reassignedTo && (
        <Detail inline label="Outcome" value={ALARM_OUTCOME_LABELS[alarm.outcome]} />
      )}
      {policeReference ? <Detail inline label="Police reference" value={policeReference} /> : null}
      <AlarmPlace view={view} now={now} />
      <Section title="Timeline">
        <AlarmTimeline alarm={alarm} />
      </Section>
      {!open && !own && <OfficersReport alarmId={id} />}
      {open && !own && <OffShiftNotice />}
      {attendance && supervision}
    </Screen>
  );
}

export const AlarmScreen = ({ route }: ScreenProps<'Alarm'>): ReactElement => (
  <WithAlarm id={route.params.id}>{(view) => <AlarmDetail view={view} />}</WithAlarm>
);
