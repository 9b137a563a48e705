import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, space } from '@/constants/theme';
import { makeStyles } from '@/lib/hooks/ui/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const INK = { normal: 'text', muted: 'muted', solid: 'onInk', danger: 'danger' } as const;
export type PillTone = keyof typeof INK;

export interface PillProps {
  label: string;
  icon?: IconName;
  tone?: PillTone;
}

/** A status as icon and word, so that it never rests on colour alone. */
export function Pill({ label, icon, tone = 'normal' }: PillProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.hug}>
      <View style={[styles.pill, styles[tone]]}>
        {icon && <Icon name={icon} size={14} tone={INK[tone]} />}
        <Text variant="caption" tone={INK[tone]}>
          {label}
        </Text>
      </View>
    </View>
  );
}

interface BadgeProps {
  label: string | number;
  tone?: PillTone;
}

/** A round number: a checkpoint's place in the order, or a count. */
export function Badge({ label, tone = 'normal' }: BadgeProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.badge, styles[tone]]}>
      <Text variant="label" tone={INK[tone]}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  hug: { flexDirection: 'row', flexShrink: 1 },
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
  badge: {
    minWidth: 32,
    minHeight: 32,
    paddingHorizontal: 6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  normal: { backgroundColor: colors.tint },
  muted: { backgroundColor: colors.surface },
  solid: { backgroundColor: colors.ink },
  danger: { backgroundColor: colors.dangerTint },
}));
