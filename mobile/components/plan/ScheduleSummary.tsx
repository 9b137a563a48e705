import {
  closuresAt,
  describeDate,
  describeSchedule,
  duplicateSchedules,
  nextDates,
  type LocalDate,
  type Property,
  type ScheduleInput,
} from '@patrol/core';
import type { ReactElement } from 'react';
import { Card, Meta, Notice, Text } from '@/components/ui';
import { useServiceKinds } from '@/lib/hooks/data/useServiceKinds';
import type { Plan } from '@/lib/services/work/queries/plan';
import { beatNames } from './words';

interface ScheduleSummaryProps {
  /** Undefined while the form does not make one. */
  schedule: (ScheduleInput & { id?: string }) | undefined;
  property: Pick<Property, 'id' | 'clientId'>;
  plan: Plan;
  today: LocalDate;
}

/** The schedule said back in words, with its next dates. */
export function ScheduleSummary({
  schedule,
  property,
  plan,
  today,
}: ScheduleSummaryProps): ReactElement {
  const { labelOf } = useServiceKinds();
  const dates = schedule && nextDates(schedule, closuresAt(property, plan.closures), today);
  const next = dates?.map((date) => describeDate(date).replaceAll(' ', '\u00a0')).join(', ');
  const twins = schedule ? duplicateSchedules(schedule, plan.schedules) : [];
  const beats = beatNames(
    plan,
    twins.map(({ beatId }) => beatId),
  );
  return (
    <>
      <Card filled gap="xs" testID="schedule-summary">
        <Text variant="strong" aria-live="polite">
          {schedule
            ? describeSchedule(schedule, today, labelOf(schedule.work))
            : 'Fill in the weekdays, times and dates.'}
        </Text>
        {dates && <Meta>{next ? `Next: ${next}` : 'It has no coming dates.'}</Meta>}
      </Card>
      {twins.length > 0 && (
        <Notice
          tone="warning"
          title="This may be a duplicate"
          message={`${beats} already has the same work here, at these times.`}
        />
      )}
    </>
  );
}
