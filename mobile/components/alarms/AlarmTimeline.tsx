import { ALARM_EVENT_LABELS, ALARM_STATUSES, alarmRows, findEvent, type Alarm } from '@patrol/core';
import { format, isSameDay } from 'date-fns';
import type { ReactElement } from 'react';
import { StepTrail, type Step } from '@/components/ui';

/** Who did what and when, and while the alarm is open the steps still to come. */
export function AlarmTimeline({ alarm }: { alarm: Alarm }): ReactElement {
  const formatTime = (at: string): string =>
    format(at, isSameDay(at, alarm.createdAt) ? 'HH:mm:ss' : 'd MMM, HH:mm:ss');
  const taken = alarmRows(alarm, formatTime).map(
    ({ label, time, byName, elapsed, place, arrival, note, cautions }): Step => ({
      label,
      state: 'done',
      time,
      detail: [elapsed ? `After ${elapsed} · ${byName}` : byName, place, arrival, note, ...cautions]
        .filter(Boolean)
        .join('\n'),
    }),
  );
  const ahead = ALARM_STATUSES.filter(
    (status) => alarm.status !== 'cleared' && !findEvent(alarm, status),
  ).map((status, index): Step => ({
    label: ALARM_EVENT_LABELS[status],
    state: index ? 'todo' : 'current',
  }));
  return <StepTrail steps={[...taken, ...ahead]} />;
}
