import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space } from '@/constants/theme';
import { makeStyles } from '@/lib/hooks/useTheme';
import { Elapsed, type ElapsedProps } from './Elapsed';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';

interface RunningCardProps extends Pick<ElapsedProps, 'since' | 'until' | 'now'> {
  label: string;
  icon?: IconName;
  detail?: string;
  /** A live alarm. */
  danger?: boolean;
  /** Text in here takes the tone `onInk`. */
  children?: ReactNode;
}

export function RunningCard({
  label,
  icon,
  detail,
  danger,
  children,
  ...clock
}: RunningCardProps): ReactElement {
  const styles = useStyles();
  const quiet = danger ? 'onDanger' : 'onInkMuted';
  return (
    <View style={[styles.card, danger && styles.danger]}>
      <Stack gap="none" align="center">
        <Row>
          {icon && <Icon name={icon} size={16} tone={quiet} />}
          <Text variant="overline" tone={quiet} align="center">
            {label}
          </Text>
        </Row>
        <Elapsed {...clock} variant="timer" tone={danger ? 'onDanger' : 'onInk'} />
        {detail ? (
          <Text variant="meta" tone={quiet} align="center">
            {detail}
          </Text>
        ) : null}
      </Stack>
      {children}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  card: {
    padding: space.lg,
    gap: space.md,
    borderRadius: radius.dialog,
    backgroundColor: colors.ink,
  },
  danger: { backgroundColor: colors.danger },
}));
