import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space } from '@/constants/theme';
import { makeStyles } from '@/lib/hooks/ui/useTheme';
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
  /** Not running yet, or no longer: the same card on a quiet ground. */
  idle?: boolean;
  /** Label and timer on one line, where other work needs the room. */
  compact?: boolean;
  /** Text in here takes the tone `onInk`, unless the card is idle. */
  children?: ReactNode;
}

export function RunningCard({
  label,
  icon,
  detail,
  danger,
  idle,
  compact,
  children,
  ...clock
}: RunningCardProps): ReactElement {
  const styles = useStyles();
  const quiet = danger ? 'onDanger' : idle ? 'muted' : 'onInkMuted';
  const words = detail ? (
    <Text variant="meta" tone={quiet} align={compact ? undefined : 'center'}>
      {detail}
    </Text>
  ) : null;
  const Layout = compact ? Row : Stack;
  return (
    <View
      style={[styles.card, compact && styles.compact, idle && styles.idle, danger && styles.danger]}
    >
      <Layout gap="none" align="center" justify="between" wrap={compact}>
        <Row>
          {icon && <Icon name={icon} size={16} tone={quiet} />}
          <Text variant="overline" tone={quiet} align="center">
            {label}
          </Text>
        </Row>
        <Elapsed
          {...clock}
          variant={compact ? 'title' : 'timer'}
          tone={danger ? 'onDanger' : idle ? 'muted' : 'onInk'}
        />
        {compact ? null : words}
      </Layout>
      {compact ? words : null}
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
  compact: { paddingVertical: space.md, gap: space.xs },
  idle: { backgroundColor: colors.surface },
  danger: { backgroundColor: colors.danger },
}));
