import { format, isValid } from 'date-fns';
import type { CSSProperties, ReactElement } from 'react';
import { fonts, radius, size, space } from '@/constants/theme';
import { useTheme } from '@/lib/hooks/ui/useTheme';
import type { DateTimeFieldProps } from './Field';

export function DateTimeInput(props: DateTimeFieldProps): ReactElement {
  const { label, error, value, onChange, part } = props;
  const { colors, dark } = useTheme();
  const style: CSSProperties = {
    boxSizing: 'border-box',
    width: '100%',
    minHeight: size.target + 2,
    padding: `0 ${space.md}px`,
    border: error ? `2px solid ${colors.danger}` : `1px solid ${colors.border}`,
    borderRadius: radius.input,
    background: colors.background,
    color: value ? colors.text : colors.muted,
    colorScheme: dark ? 'dark' : 'light',
    font: `15px ${fonts.regular}, sans-serif`,
  };
  const input = { 'aria-label': label, 'aria-invalid': Boolean(error), style };
  if (part) {
    return (
      <input
        {...input}
        type={part}
        max={part === 'date' ? '9999-12-31' : undefined}
        value={value ?? ''}
        onChange={(event) => onChange(event.target.value || null)}
      />
    );
  }
  return (
    <input
      {...input}
      type="datetime-local"
      // Without a maximum the year takes six digits before the caret moves on.
      max="9999-12-31T23:59"
      value={value ? format(value, "yyyy-MM-dd'T'HH:mm") : ''}
      onChange={(event) => {
        const time = new Date(event.target.value);
        onChange(isValid(time) ? time.toISOString() : null);
      }}
    />
  );
}
