import type { ComponentType, ReactElement, RefCallback } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';
import type { TextInput } from 'react-native';
import { ChipsField } from './ChipsField';
import { DateTimeField } from './DateTimeField';
import { NumberField } from './NumberField';
import { PickerField } from './PickerField';
import { ReasonField } from './ReasonField';
import { TextField } from './TextField';

export interface Binding<V> {
  value: V;
  onChange: (value: V | null) => void;
  onBlur: () => void;
  error: string | undefined;
  /** Lets a refused form move to its first faulty text field. */
  inputRef: RefCallback<TextInput>;
}

interface BoundProps<Values extends FieldValues, Name extends FieldPath<Values>, Output> {
  control: Control<Values, unknown, Output>;
  name: Name;
  children: (field: Binding<FieldPathValue<Values, Name>>) => ReactElement;
}

/** Ties any field to react-hook-form: `{(field) => <ChipsField label="Role" {...field} />}`. */
export function Bound<Values extends FieldValues, Name extends FieldPath<Values>, Output>({
  control,
  name,
  children,
}: BoundProps<Values, Name, Output>): ReactElement {
  const {
    field: { value, onChange, onBlur, ref },
    fieldState,
  } = useController({ control, name });
  return children({ value, onChange, onBlur, inputRef: ref, error: fieldState.error?.message });
}

type Unbound<Props> = Props extends unknown ? Omit<Props, keyof Binding<unknown>> : never;

const bound = <Props,>(Field: ComponentType<Props>) =>
  function BoundField<Values extends FieldValues, Output>({
    control,
    name,
    ...props
  }: Omit<BoundProps<Values, FieldPath<Values>, Output>, 'children'> &
    Unbound<Props>): ReactElement {
    return (
      <Bound control={control} name={name}>
        {(field) => <Field {...(props as Props)} {...field} />}
      </Bound>
    );
  };

export const BoundText = bound(TextField);
export const BoundPicker = bound(PickerField);
export const BoundChips = bound(ChipsField);
export const BoundTime = bound(DateTimeField);
export const BoundNumber = bound(NumberField);
export const BoundReason = bound(ReasonField);
