import { ALARM_EVENT_LABELS, ALARM_STATUSES, SECOND } from '@patrol/core';
import type { ReactElement } from 'react';
import { AlarmCard } from '@/components/alarms/AlarmCard';
import { NoLinkNotice, OffShiftNotice } from '@/components/alarms/AlarmNotices';
import { NoRecords } from '@/components/sync/NoRecords';
import { Button, List, Screen, Section } from '@/components/ui';
import { useIsSupervisor, useSession } from '@/lib/hooks/account/useSession';
import { useAlarmNews, useClearedAlarms } from '@/lib/hooks/alarms/useAlarms';
import { useAppNavigation } from '@/lib/hooks/ui/useAppNavigation';
import { useServerNow } from '@/lib/hooks/ui/useNow';
import { useOnScreen } from '@/lib/hooks/ui/useOnScreen';
import type { AlarmView } from '@/lib/services/work/queries/alarms';

const NOT_SENT = 'Not sent';
const HEADINGS = [NOT_SENT, ...ALARM_STATUSES.map((status) => ALARM_EVENT_LABELS[status])];
const headingOf = ({ alarm, unsent }: AlarmView): string =>
  unsent ? NOT_SENT : ALARM_EVENT_LABELS[alarm.status];

function LiveSections({ live }: { live: AlarmView[] }): (ReactElement | null)[] {
  const now = useServerNow(useOnScreen() ? SECOND : 60 * SECOND);
  return HEADINGS.map((heading) => {
    const views = live.filter((view) => headingOf(view) === heading);
    return views.length ? (
      <Section key={heading} title={heading} meta={String(views.length)}>
        {views.map((view) => (
          <AlarmCard key={view.alarm.id} view={view} now={now} />
        ))}
      </Section>
    ) : null;
  });
}

export function AlarmsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const now = useSession().clock.now();
  const { data, error, refetch } = useAlarmNews();
  const { items: cleared = [], showMore } = useClearedAlarms();
  const closed = cleared.filter(({ unsent }) => !unsent);
  const dispatch = (): void => navigation.navigate('Dispatch');
  return (
    <Screen
      title="Alarms"
      scroll={false}
      footer={
        useIsSupervisor() && (
          <Button large icon="campaign" label="Dispatch alarm" onPress={dispatch} />
        )
      }
    >
      <List
        items={data && closed}
        error={error}
        onRetry={refetch}
        keyOf={({ alarm }) => alarm.id}
        renderItem={(view) => <AlarmCard view={view} now={now} />}
        onEndReached={showMore}
        header={
          data && (
            <>
              <NoLinkNotice />
              <OffShiftNotice />
              {data.live.length ? (
                <LiveSections live={data.live} />
              ) : (
                <NoRecords
                  compact={closed.length > 0}
                  icon="notifications-none"
                  title="No open alarms."
                />
              )}
              {closed.length > 0 && <Section title={ALARM_EVENT_LABELS.cleared} />}
            </>
          )
        }
      />
    </Screen>
  );
}
