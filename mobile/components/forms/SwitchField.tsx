import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { radius, size, space } from '@/constants/theme';
import { makeStyles } from '@/lib/hooks/ui/useTheme';
import { FieldError, type FieldProps } from './Field';

interface SwitchFieldProps extends FieldProps {
  value: boolean | null | undefined;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, since the platform's own is too small for a gloved thumb. */
export function SwitchField({
  label,
  hint,
  error,
  disabled,
  value,
  onChange,
}: SwitchFieldProps): ReactElement {
  const styles = useStyles();
  return (
    <Stack gap="xs">
      <Pressable
        role="switch"
        aria-label={label}
        aria-checked={Boolean(value)}
        accessibilityHint={hint}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={({ pressed }) => [styles.row, (pressed || disabled) && styles.dimmed]}
      >
        <Stack gap="none" grow>
          <Text variant="strong">{label}</Text>
          {hint ? (
            <Text variant="meta" tone="muted">
              {hint}
            </Text>
          ) : null}
        </Stack>
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={[styles.thumb, value && styles.thumbOn]} />
        </View>
      </Pressable>
      <FieldError message={error} />
    </Stack>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { minHeight: size.target, flexDirection: 'row', alignItems: 'center', gap: space.md },
  track: {
    width: 52,
    padding: 3,
    borderWidth: 2,
    borderColor: colors.muted,
    borderRadius: radius.pill,
  },
  trackOn: { alignItems: 'flex-end', borderColor: colors.ink, backgroundColor: colors.ink },
  thumb: { width: 22, height: 22, borderRadius: radius.pill, backgroundColor: colors.muted },
  thumbOn: { backgroundColor: colors.onInk },
  dimmed: { opacity: 0.6 },
}));
