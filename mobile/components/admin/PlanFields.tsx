import { HOUR, MINUTE, toInstant, type DueWindow } from '@patrol/core';
import { useState, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Bound, BoundPicker, DateTimeField } from '@/components/forms';
import { Notice } from '@/components/ui';
import { useSession } from '@/lib/hooks/account/useSession';
import { useUserOptions } from '@/lib/hooks/admin/useSetupLists';
import type { AssignmentForm } from '@/lib/schemas/setupForms';

const USUAL_WINDOW_MS = 2 * HOUR;

export function usualWindow(from: number): DueWindow {
  const start = from - (from % MINUTE);
  return { dueFrom: toInstant(start), dueTo: toInstant(start + USUAL_WINDOW_MS) };
}

interface PlanFieldsProps {
  /** The earliest window that the form would save. */
  first: DueWindow | undefined;
  /** Moves the end along with the start, until the supervisor sets it. */
  endFollows?: boolean;
}

/** Who walks a patrol, and when. */
export function PlanFields({ first, endFollows }: PlanFieldsProps): ReactElement {
  const { control, formState, setValue, trigger } = useFormContext<AssignmentForm>();
  const { isSubmitted } = formState;
  const [follows, setFollows] = useState(endFollows);
  const { clock } = useSession();
  const officers = useUserOptions([useWatch({ control, name: 'officerId' })]);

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
      {first && first.dueTo <= toInstant(clock.now()) && (
        <Notice tone="warning" message="This window is over, so the patrol will count as missed." />
      )}
    </>
  );
}
