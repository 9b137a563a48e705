import type { ReactElement } from 'react';
import { AbsentScreen } from '@/components/ui';
import { useAlarm } from '@/lib/hooks/alarms/useAlarms';
import type { AlarmView } from '@/lib/services/work/queries/alarms';

interface WithAlarmProps {
  id: string;
  children: (view: AlarmView) => ReactElement;
}

/** Stands in for an alarm's screen until the phone holds the alarm. */
export function WithAlarm({ id, children }: WithAlarmProps): ReactElement {
  const { data, error, refetch } = useAlarm(id);
  if (data) return children(data);
  return (
    <AbsentScreen
      title="Alarm"
      loading={data === undefined}
      error={error}
      onRetry={refetch}
      missing={{
        icon: 'notifications-none',
        title: 'This alarm is not on this phone',
        message: 'A new alarm appears here with the next sync.',
      }}
    />
  );
}
