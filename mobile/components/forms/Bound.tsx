import type { ReactElement, RefCallback } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';
import type { TextInput } from 'react-native';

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

/** Ties any field to react-hook-form: `{(field) => <TextField label="Name" {...field} />}`. */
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
