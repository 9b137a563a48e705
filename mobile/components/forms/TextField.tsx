import { countCharacters } from '@patrol/core';
import { useState, type ReactElement, type Ref } from 'react';
import { Platform, type TextInput, type TextInputProps } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Input } from '@/components/ui/Input';
import { Text } from '@/components/ui/Text';
import { space, typeScale } from '@/constants/theme';
import { Field, type FieldProps } from './Field';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

const KEYPADS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { ...VERBATIM, keyboardType: 'email-address' },
  url: { ...VERBATIM, keyboardType: 'url' },
  code: VERBATIM,
  phone: { keyboardType: 'phone-pad' },
  integer: { keyboardType: 'number-pad' },
  decimal: { keyboardType: 'decimal-pad' },
  // The decimal pad of iOS has no minus sign.
  signed: {
    ...VERBATIM,
    keyboardType: Platform.select({
      ios: 'numbers-and-punctuation',
      android: 'numeric',
      default: 'default',
    } as const),
  },
} as const satisfies Record<string, TextInputProps>;

export interface TextFieldProps
  extends
    FieldProps,
    Pick<
      TextInputProps,
      'placeholder' | 'autoFocus' | 'autoComplete' | 'returnKeyType' | 'multiline'
    > {
  value: string | null | undefined;
  onChange: (text: string) => void;
  onBlur?: () => void;
  onSubmit?: () => void;
  keypad?: keyof typeof KEYPADS;
  secure?: boolean;
  /** The least height of a multiline field. */
  lines?: number;
  /** Stops the typing there. */
  maxLength?: number;
  /** Shows "n/limit" and cuts nothing off: the form's schema refuses what is too long. */
  counter?: number;
  unit?: string;
  inputRef?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  optional,
  value,
  onChange,
  onSubmit,
  keypad = 'text',
  secure,
  lines = 5,
  counter,
  unit,
  inputRef,
  ...input
}: TextFieldProps): ReactElement {
  const [revealed, setRevealed] = useState(false);
  const text = value ?? '';
  const height = lines * typeScale.body.lineHeight + 2 * space.md;
  return (
    <Field
      label={label}
      hint={hint}
      error={error}
      optional={optional}
      counter={counter ? `${countCharacters(text)}/${counter}` : undefined}
    >
      <Input
        {...KEYPADS[keypad]}
        {...(secure && VERBATIM)}
        {...input}
        ref={inputRef}
        aria-label={label}
        accessibilityHint={error ?? hint}
        invalid={Boolean(error)}
        value={text}
        onChangeText={onChange}
        onSubmitEditing={onSubmit && (() => onSubmit())}
        secureTextEntry={secure && !revealed}
        // A long text scrolls inside its box, which then still fits above the keyboard.
        style={input.multiline && { minHeight: height, maxHeight: Math.max(height, 220) }}
        trailing={
          secure ? (
            <Button
              variant="plain"
              label={revealed ? 'Hide' : 'Show'}
              onPress={() => setRevealed(!revealed)}
            />
          ) : (
            unit !== undefined && <Text tone="muted">{unit}</Text>
          )
        }
      />
    </Field>
  );
}
