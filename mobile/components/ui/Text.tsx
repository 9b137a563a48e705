import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { typeScale, type TextVariant } from '@/constants/theme';
import { useTheme } from '@/lib/hooks/ui/useTheme';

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
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...rest}
      style={[
        styles.base,
        styles[variant],
        { color: colors[tone] },
        align && { textAlign: align },
        grow && styles.grow,
        style,
      ]}
    />
  );
}

/** A quiet line beside or beneath other text. With nothing to say, it takes no room. */
export function Meta(props: TextProps): ReactElement | null {
  return props.children ? <Text variant="meta" tone="muted" {...props} /> : null;
}

const styles = StyleSheet.create({
  ...typeScale,
  base: { flexShrink: 1, includeFontPadding: false },
  grow: { flex: 1 },
});
