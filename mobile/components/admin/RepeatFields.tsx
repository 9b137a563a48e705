import { plural, type DueWindow } from '@patrol/core';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { BoundChips } from '@/components/forms';
import { Notice } from '@/components/ui';
import { useSession } from '@/lib/hooks/account/useSession';
import { WEEK_COUNTS, type AssignmentForm } from '@/lib/schemas/setupForms';
import { describeWindow } from '@/lib/utils/dates';

const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'].map((label, index) => ({
  label,
  value: `${(index + 1) % 7}`,
}));
const WEEKS = WEEK_COUNTS.map((value) => ({ value, label: plural(Number(value), 'week') }));

/** `windows` are those that the form would assign as it stands. */
export function RepeatFields({ windows }: { windows: DueWindow[] }): ReactElement {
  const { control } = useFormContext<AssignmentForm>();
  const { clock } = useSession();
  const repeats = useWatch({ control, name: 'weekdays' }).length > 0;
  const [first, last] = [windows[0], windows.at(-1)].map(
    (window) => window && describeWindow(window.dueFrom, window.dueTo, clock.now()),
  );
  return (
    <>
      <BoundChips
        control={control}
        name="weekdays"
        label="Repeat on"
        hint="The days on which the window starts, from the date above."
        optional
        multiple
        options={WEEKDAYS}
      />
      {repeats && <BoundChips control={control} name="weeks" label="Repeat for" options={WEEKS} />}
      {repeats && first ? (
        <Notice
          icon="event-repeat"
          title={plural(windows.length, 'patrol')}
          message={windows.length > 1 ? `First: ${first}\nLast: ${last}` : first}
        />
      ) : null}
    </>
  );
}
