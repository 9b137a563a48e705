import {
  duplicatesOf,
  HOUR,
  isAssignment,
  MINUTE,
  toInstant,
  type assignmentInput,
  type AssignmentInput,
} from '@patrol/core';
import { useState, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { Bound, BoundPicker, DateTimeField } from '@/components/forms';
import { Notice } from '@/components/ui';
import { useSession } from '@/lib/hooks/account/useSession';
import { useUserOptions } from '@/lib/hooks/admin/useSetupLists';
import { useDirectory } from '@/lib/hooks/data/useRecords';
import { useVisitsAt } from '@/lib/hooks/plan/usePlan';
import { describeWindow } from '@/lib/utils/dates';

const USUAL_WINDOW_MS = 2 * HOUR;

export function usualWindow(from: number): Pick<AssignmentInput, 'dueFrom' | 'dueTo'> {
  const start = from - (from % MINUTE);
  return { dueFrom: toInstant(start), dueTo: toInstant(start + USUAL_WINDOW_MS) };
}

interface PlanFieldsProps {
  /** Of the visit that is being changed. */
  id?: string;
  /** Moves the end along with the start, until the supervisor sets it. */
  endFollows?: boolean;
}

/** Who makes a visit, and when. */
export function PlanFields({ id, endFollows }: PlanFieldsProps): ReactElement {
  const { control, formState, setValue, trigger } =
    useFormContext<z.input<typeof assignmentInput>>();
  const { isSubmitted } = formState;
  const [follows, setFollows] = useState(endFollows);
  const { clock } = useSession();
  const { propertyId = '', officerId = '', work, dueFrom, dueTo } = useWatch({ control });
  const officers = useUserOptions([officerId]);
  const users = useDirectory('user');
  const others = useVisitsAt(propertyId);
  const plan =
    dueFrom && dueTo && dueFrom < dueTo ? { id, propertyId, work, dueFrom, dueTo } : null;
  const twins = (plan ? duplicatesOf(plan, others) : []).map((twin) => {
    const who = isAssignment(twin) ? users[twin.officerId]?.displayName : 'Uncovered';
    return `${who}: ${describeWindow(twin.dueFrom, twin.dueTo, clock.now())}`;
  });

  function onStartChange(start: string | null): void {
    if (start && follows) setValue('dueTo', usualWindow(Date.parse(start)).dueTo);
    if (isSubmitted) void trigger('dueTo');
  }

  return (
    <>
      <BoundPicker control={control} name="officerId" label="Officer" options={officers} />
      <Bound control={control} name="dueFrom">
        {(field) => (
          <DateTimeField
            label="Due from"
            now={clock.now}
            {...field}
            onChange={(start) => {
              field.onChange(start);
              onStartChange(start);
            }}
          />
        )}
      </Bound>
      <Bound control={control} name="dueTo">
        {(field) => (
          <DateTimeField
            label="Due by"
            hideNow
            {...field}
            onChange={(end) => {
              field.onChange(end);
              setFollows(false);
            }}
          />
        )}
      </Bound>
      {plan && plan.dueTo <= toInstant(clock.now()) && (
        <Notice tone="warning" message="This window is over, so the patrol will count as missed." />
      )}
      {twins.length > 0 && (
        <Notice
          tone="warning"
          title="This work is already planned here"
          message={twins.slice(0, 3).join('\n')}
        />
      )}
    </>
  );
}
