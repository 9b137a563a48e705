import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { typeScale, type TextVariant } from '@/constants/theme';
import { makeStyles } from '@/lib/hooks/ui/useTheme';

export type Tone = 'text' | 'muted' | 'danger' | 'onInk' | 'onInkMuted' | 'onDanger';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  align?: 'center' | 'right';
  /** Takes the rest of a row. */
  grow?: boolean;
}

export function Text({
  variant = 'body',
  tone = 'text',
  align,
  grow,
  style,
  ...rest
}: TextProps): ReactElement {
  const tones = useTones();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...rest}
      style={[
        styles.base,
        styles[variant],
        tones[tone],
        align && styles[align],
        grow && styles.grow,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...typeScale,
  base: { flexShrink: 1, includeFontPadding: false },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  grow: { flex: 1 },
});

const useTones = makeStyles((colors) => ({
  text: { color: colors.text },
  muted: { color: colors.muted },
  danger: { color: colors.danger },
  onInk: { color: colors.onInk },
  onInkMuted: { color: colors.onInkMuted },
  onDanger: { color: colors.onDanger },
}));
