import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { radius, size } from '@/constants/theme';
import { makeStyles } from '@/lib/hooks/ui/useTheme';
import { Icon, type IconName } from './Icon';
import { usePress, type PressHandler } from './usePress';

interface IconButtonProps {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress: PressHandler;
  outlined?: boolean;
  disabled?: boolean;
  /** For stepping and zooming, where every tap counts. */
  repeats?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  outlined,
  disabled,
  repeats,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const { press, pending } = usePress(onPress, repeats);
  const off = disabled || pending;
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={off}
      onPress={press}
      style={({ pressed }) => [
        styles.base,
        outlined && styles.outlined,
        pressed && styles.pressed,
        off && styles.off,
      ]}
    >
      <Icon name={icon} size={24} />
    </Pressable>
  );
}

const useStyles = makeStyles((colors) => ({
  base: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
  },
  outlined: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.background },
  pressed: { backgroundColor: colors.tint },
  off: { opacity: 0.35 },
}));
