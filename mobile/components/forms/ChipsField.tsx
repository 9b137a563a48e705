import type { ReactElement } from 'react';
import { Chips, type ChipsProps } from '@/components/ui/Chips';
import { Field, type FieldProps } from './Field';

export function ChipsField<V extends string>(props: FieldProps & ChipsProps<V>): ReactElement {
  return (
    <Field {...props}>
      <Chips {...props} />
    </Field>
  );
}
