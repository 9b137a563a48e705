import type { ReactElement } from 'react';
import { TextField } from '@/components/forms';
import type { Binding } from '@/components/forms/Bound';
import { Chips, Stack } from '@/components/ui';

/** A reason in one tap, or in the supervisor's own words. */
export function ReasonField({
  common,
  ...field
}: Binding<string> & { common: string[] }): ReactElement {
  const text = field.value.trim();
  const chosen = common.find((reason) => text.startsWith(reason));
  const choose = (reason: string): void =>
    field.onChange(chosen ? text.replace(chosen, reason) : text ? `${reason}. ${text}` : reason);
  return (
    <Stack gap="sm">
      <TextField {...field} label="Reason" multiline lines={2} />
      <Chips
        label="Common reasons"
        options={common.map((reason) => ({ value: reason, label: reason }))}
        value={chosen}
        onChange={choose}
      />
    </Stack>
  );
}
