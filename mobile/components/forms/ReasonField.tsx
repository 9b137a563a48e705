import type { ReactElement } from 'react';
import { Stack } from '@/components/ui/Stack';
import { ChipsField } from './ChipsField';
import { TextField, type TextFieldProps } from './TextField';

/** A reason in one tap, or in one's own words. */
export function ReasonField({
  common,
  ...field
}: TextFieldProps & { common: readonly string[] }): ReactElement {
  const text = field.value?.trim() ?? '';
  const chosen = common.find((reason) => text.startsWith(reason));
  // A chip replaces only another chip's words, never the user's own.
  const choose = (reason: string): void =>
    field.onChange(
      (chosen ? text.replace(chosen, reason) : text ? `${reason}. ${text}` : reason).slice(
        0,
        field.maxLength,
      ),
    );
  return (
    <Stack>
      {common.length > 0 && (
        <ChipsField
          label="Common reasons"
          options={common.map((reason) => ({ value: reason, label: reason }))}
          value={chosen}
          onChange={choose}
        />
      )}
      <TextField multiline lines={2} {...field} />
    </Stack>
  );
}
