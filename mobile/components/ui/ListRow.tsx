import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { radius, size, space } from '@/constants/theme';
import { makeStyles } from '@/lib/hooks/ui/useTheme';
import { Icon, type IconName } from './Icon';
import { Stack } from './Stack';
import { Meta, Text } from './Text';
import { usePress, type PressHandler } from './usePress';

interface ListRowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  /** In place of the icon, such as a Badge. */
  leading?: ReactNode;
  /** A Pill or text. Controls go in `actions`, which lie outside the pressable part. */
  trailing?: ReactNode;
  actions?: ReactNode;
  /** Further lines beneath the detail. */
  children?: ReactNode;
  onPress?: PressHandler;
  /** Makes the row one of several choices. */
  choice?: { role: 'radio' | 'checkbox'; checked: boolean };
  accessibilityLabel?: string;
  testID?: string;
}

const MARKS = {
  radio: ['radio-button-unchecked', 'radio-button-checked'],
  checkbox: ['check-box-outline-blank', 'check-box'],
} as const;

export function ListRow({
  title,
  detail,
  icon,
  leading,
  trailing,
  actions,
  children,
  onPress,
  choice,
  accessibilityLabel,
  testID,
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const { press } = usePress(onPress, choice?.role === 'checkbox');
  const content = (
    <>
      {leading}
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} />
        </View>
      )}
      <Stack gap="none" grow>
        <Text variant="strong">{title}</Text>
        <Meta>{detail}</Meta>
        {children}
      </Stack>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      {choice && <Icon name={MARKS[choice.role][choice.checked ? 1 : 0]} />}
      {onPress && !choice && !actions && <Icon name="chevron-right" tone="muted" />}
    </>
  );
  return (
    <View style={styles.row} testID={testID}>
      {onPress ? (
        <Pressable
          role={choice?.role ?? 'button'}
          aria-checked={choice?.checked}
          aria-label={accessibilityLabel}
          onPress={press}
          style={({ pressed }) => [styles.main, pressed && styles.pressed]}
        >
          {content}
        </Pressable>
      ) : (
        <View aria-label={accessibilityLabel} style={styles.main}>
          {content}
        </View>
      )}
      {actions}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flex: 1,
    minHeight: size.largeTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
  },
  icon: { padding: space.sm, borderRadius: radius.button, backgroundColor: colors.surface },
  trailing: { maxWidth: '45%' },
  pressed: { opacity: 0.6 },
}));
