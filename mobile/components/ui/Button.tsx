import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';
import { radius, size, space } from '@/constants/theme';
import { makeStyles, useTheme } from '@/lib/hooks/ui/useTheme';
import { Icon, type IconName } from './Icon';
import { Text, type Tone } from './Text';
import { usePress, type PressHandler } from './usePress';

const TONES = {
  solid: 'onInk',
  outlined: 'text',
  outlinedOnInk: 'onInk',
  plain: 'text',
  danger: 'onDanger',
  dangerOutlined: 'danger',
} as const satisfies Record<string, Tone>;

/** A button described as data, for the parts that place it themselves. */
export interface Action {
  label: string;
  onPress: PressHandler;
  icon?: IconName;
}

export interface ButtonProps extends Action {
  variant?: keyof typeof TONES;
  large?: boolean;
  disabled?: boolean;
  busy?: boolean;
  /** `true` or a share of a row. */
  grow?: boolean | number;
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'solid',
  large,
  disabled = false,
  busy = false,
  grow,
  accessibilityLabel,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { press, pending } = usePress(onPress);
  const working = busy || pending;
  const tone = disabled ? 'muted' : TONES[variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? label}
      aria-busy={working}
      disabled={disabled || working}
      onPress={press}
      style={({ pressed }) => [
        styles.base,
        styles[variant],
        large && styles.large,
        disabled && variant !== 'plain' && styles.disabled,
        pressed && styles.pressed,
        grow ? { flex: Number(grow), alignSelf: 'stretch' } : null,
      ]}
    >
      {working ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        icon && <Icon name={icon} size={large ? 24 : 20} tone={tone} />
      )}
      <Text
        variant={large ? 'header' : 'strong'}
        tone={tone}
        align="center"
        // It is large already, and a footer of two lines would crowd out the screen.
        maxFontSizeMultiplier={large ? 1.3 : 2}
        style={variant === 'plain' && !icon && styles.link}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = makeStyles((colors) => ({
  base: {
    minHeight: size.target,
    minWidth: size.target,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.button,
  },
  large: { minHeight: size.largeTarget },
  solid: { backgroundColor: colors.ink },
  danger: { backgroundColor: colors.danger },
  outlined: { borderWidth: 1.5, borderColor: colors.ink },
  outlinedOnInk: { borderWidth: 1.5, borderColor: colors.onInk },
  dangerOutlined: { borderWidth: 1.5, borderColor: colors.danger },
  plain: { paddingHorizontal: space.xs },
  link: { textDecorationLine: 'underline' },
  disabled: { backgroundColor: colors.surface, borderWidth: 1.5, borderColor: colors.hairline },
  pressed: { opacity: 0.6 },
}));
