import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { radius, size, space, type Space } from '@/constants/theme';
import { makeStyles } from '@/lib/hooks/ui/useTheme';
import { usePress, type PressHandler } from './usePress';

interface CardProps {
  children: ReactNode;
  /** Marks a card in a list. */
  stripe?: boolean;
  danger?: boolean;
  /** A grey ground in place of the border. */
  filled?: boolean;
  /** Takes the spare height, as in a grid. */
  grow?: boolean;
  gap?: Space;
  onPress?: PressHandler;
  /** Without it, a pressable card is named by its text. */
  accessibilityLabel?: string;
  testID?: string;
}

export function Card({
  children,
  stripe,
  danger,
  filled,
  grow,
  gap = 'sm',
  onPress,
  accessibilityLabel,
  testID,
}: CardProps): ReactElement {
  const styles = useStyles();
  const { press } = usePress(onPress);
  const look = [
    styles.card,
    { gap: space[gap], flexGrow: grow ? 1 : 0 },
    filled && styles.filled,
    danger && styles.danger,
    stripe && styles.striped,
  ];
  const content = (
    <>
      {stripe && <View style={[styles.stripe, danger && styles.dangerStripe]} />}
      {children}
    </>
  );
  if (!onPress) {
    return (
      <View aria-label={accessibilityLabel} testID={testID} style={look}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      testID={testID}
      onPress={press}
      style={({ pressed }) => [look, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  );
}

const STRIPE = 4;

const useStyles = makeStyles((colors) => ({
  card: {
    minHeight: size.target,
    padding: size.cardPadding,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.background,
    overflow: 'hidden',
  },
  filled: { backgroundColor: colors.surface, borderColor: colors.surface },
  danger: { borderColor: colors.danger },
  striped: { paddingLeft: size.cardPadding + STRIPE },
  stripe: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: STRIPE,
    backgroundColor: colors.ink,
  },
  dangerStripe: { backgroundColor: colors.danger },
  pressed: { backgroundColor: colors.tint },
}));
