import { parseDecimal } from '@patrol/core';
import { useState, type ReactElement } from 'react';
import { TextField, type TextFieldProps } from './TextField';

interface NumberFieldProps extends Omit<TextFieldProps, 'value' | 'onChange'> {
  value: number | null | undefined;
  /** `null` when the field is empty, NaN when its text is not a number. */
  onChange: (value: number | null) => void;
}

function read(text: string): number | null {
  return text.trim() === '' ? null : parseDecimal(text);
}

export function NumberField({ value = null, onChange, ...field }: NumberFieldProps): ReactElement {
  const [typed, setTyped] = useState('');
  // "52," stays as typed while it still means the value; a value set from outside replaces it.
  const outside = value === null || Number.isNaN(value) ? '' : String(value);
  return (
    <TextField
      keypad="decimal"
      {...field}
      value={Object.is(read(typed), value) ? typed : outside}
      onChange={(text) => {
        setTyped(text);
        onChange(read(text));
      }}
    />
  );
}
