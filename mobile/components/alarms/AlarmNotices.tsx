import {
  ALARM_CONCERN_LABELS,
  ALARM_EVENT_LABELS,
  alarmConcerns,
  callOff,
  dropOut,
  type Alarm,
} from '@patrol/core';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui';
import { useActiveShift } from '@/lib/hooks/shift/useShifts';
import { useAppNavigation } from '@/lib/hooks/ui/useAppNavigation';
import { useIsSupervisor, useSession } from '@/lib/hooks/account/useSession';
import { useSyncStatus } from '@/lib/hooks/sync/useSyncStatus';
import { UNSENT_ADVICE } from '@/lib/services/push/pushes';
import { ORDER_LABELS, orderState, type AlarmView } from '@/lib/services/work/queries/alarms';
import { ageOf, dayAndTime } from '@/lib/utils/dates';

export function OffShiftNotice(): ReactElement | null {
  const supervisor = useIsSupervisor();
  const offShift = useActiveShift().data === null;
  return supervisor && offShift ? (
    <Notice
      icon="notifications-paused"
      message="You are off shift, so a locked phone cannot ring if an alarm needs you. Keep the app open, or start a shift."
    />
  ) : null;
}

export function NoLinkNotice(): ReactElement | null {
  const { clock } = useSession();
  const failing = useSyncStatus(({ error }) => error !== null);
  const heardAt = useSyncStatus(({ lastSuccessAt }) => lastSuccessAt);
  const since = heardAt === null ? '' : ` Last contact: ${dayAndTime(heardAt, clock.now())}.`;
  return failing ? (
    <Notice
      tone="warning"
      icon="cloud-off"
      message={`No connection, so this may be out of date.${since}`}
    />
  ) : null;
}

function CallOffNotice({ alarm, own }: { alarm: Alarm; own: boolean }): ReactElement | null {
  const navigation = useAppNavigation();
  const supervisor = useIsSupervisor();
  const event = callOff(alarm);
  if (!event) return null;
  const id = supervisor && alarm.reassignedTo;
  const what = `${ALARM_EVENT_LABELS[event.type]} by ${event.byName}`;
  return (
    <Notice
      tone={own ? 'danger' : 'info'}
      icon="block"
      title={own ? 'Stand down. Do not attend.' : what}
      message={own ? `${what}: ${event.note}` : (event.note ?? undefined)}
      action={
        id
          ? { label: 'Open the new alarm', onPress: () => navigation.replace('Alarm', { id }) }
          : undefined
      }
    />
  );
}

/** Whatever is wrong with the alarm, above all else on its screen. */
export function AlarmNotices({ view, now }: { view: AlarmView; now: number }): ReactElement {
  const { alarm, unsent, heldUp } = view;
  const own = alarm.assignedTo === useSession().user.id;
  const supervisor = useIsSupervisor();
  const offline = useSyncStatus(({ error }) => error !== null);
  if (unsent) {
    const advice = UNSENT_ADVICE[orderState(unsent, now)];
    return (
      <Notice
        tone="danger"
        icon="cloud-off"
        title={`${ORDER_LABELS[unsent.kind]} not sent`}
        message={[unsent.entry.message, advice].filter(Boolean).join(' ')}
      />
    );
  }
  const declined = own && alarm.status !== 'cleared' && dropOut(alarm, 'declined');
  return (
    <>
      <CallOffNotice alarm={alarm} own={own} />
      {declined ? (
        <Notice title="You said that you can't attend" message={declined.note ?? undefined} />
      ) : null}
      {!own && alarm.status !== 'cleared' && <NoLinkNotice />}
      {own && (offline || heldUp) && alarm.syncState === 'local' && (
        <Notice
          tone="warning"
          icon="cloud-off"
          title="Your supervisor cannot see this yet"
          message={`It is saved with its time, and ${offline ? 'goes first when there is a signal' : 'is being tried again'}.`}
        />
      )}
      {own && alarm.syncState === 'refused' && (
        <Notice tone="danger" message="The server refused a step. Profile shows why, under Sync." />
      )}
      {supervisor &&
        alarmConcerns(alarm, now).map(({ kind, note, since, response }) => (
          <Notice
            key={kind}
            tone={response ? 'info' : 'danger'}
            title={ALARM_CONCERN_LABELS[kind]}
            message={[
              note,
              response ? `${response.byName} is dealing with it.` : `Raised ${ageOf(since, now)}.`,
            ]
              .filter(Boolean)
              .join('\n')}
          />
        ))}
    </>
  );
}
