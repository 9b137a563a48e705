import { ALARM_OUTCOME_LABELS, alarmStage, describeSpan, spanMs } from '@patrol/core';
import type { ReactElement } from 'react';
import { UploadPill } from '@/components/sync/UploadPill';
import { Card, Elapsed, Icon, Meta, Pill, Row, Text } from '@/components/ui';
import { useAppNavigation } from '@/lib/hooks/ui/useAppNavigation';
import { useIsSupervisor, useSession } from '@/lib/hooks/account/useSession';
import { alarmTitle } from '@/lib/services/push/pushes';
import { officerOf, placeOf, type AlarmView } from '@/lib/services/work/queries/alarms';
import { dayAndTime } from '@/lib/utils/dates';
import { concernPills, stageOf, TYPE_ICONS } from './stages';

export function AlarmCard({ view, now }: { view: AlarmView; now: number }): ReactElement {
  const { user, clock } = useSession();
  const supervisor = useIsSupervisor();
  const navigation = useAppNavigation();
  const { alarm, property, unsent } = view;
  const live = alarm.status !== 'cleared' || unsent !== null;
  const { stage, since } = alarmStage(alarm);
  const own = alarm.assignedTo === user.id;
  return (
    <Card stripe danger={live} onPress={() => navigation.navigate('Alarm', { id: alarm.id })}>
      <Row>
        <Icon name={TYPE_ICONS[alarm.type]} size={18} tone={live ? 'danger' : 'muted'} />
        <Text variant="label" tone={live ? 'danger' : 'muted'} grow>
          {alarmTitle(view)}
        </Text>
        {live ? (
          <Elapsed since={alarm.firstDispatchedAt} now={clock.now} tone="danger" />
        ) : (
          <Meta>{dayAndTime(alarm.createdAt, now)}</Meta>
        )}
      </Row>
      <Text variant="heading" numberOfLines={2}>
        {placeOf(view)}
      </Text>
      <Meta numberOfLines={2}>{own ? property?.address : officerOf(view)}</Meta>
      <Row wrap>
        <Pill {...stageOf(view, user.id)} />
        {live && !own && <Meta>for {describeSpan(spanMs(since, now))}</Meta>}
        {!live && alarm.outcome && stage !== 'reassigned' && (
          <Pill tone="muted" label={ALARM_OUTCOME_LABELS[alarm.outcome]} />
        )}
        {concernPills(view, supervisor, now).map((pill) => (
          <Pill key={pill.label} {...pill} />
        ))}
        {alarm.syncState !== 'synced' && !unsent && <UploadPill state={alarm.syncState} />}
      </Row>
    </Card>
  );
}
