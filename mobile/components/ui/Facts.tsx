import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { radius } from '@/constants/theme';
import { makeStyles } from '@/lib/hooks/ui/useTheme';
import { Button, type Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Stack';
import { Meta, Text } from './Text';

interface StatusRowProps {
  icon: IconName;
  label: string;
  value: string;
  tone?: 'text' | 'muted' | 'danger';
  action?: Action;
}

/** One line of live health, such as GPS or uploads. */
export function StatusRow({
  icon,
  label,
  value,
  tone = 'text',
  action,
}: StatusRowProps): ReactElement {
  return (
    <Row>
      <Icon name={icon} size={18} tone={tone} />
      <Meta>{label}</Meta>
      <Text variant="label" tone={tone} align="right" grow>
        {value}
      </Text>
      {action && <Button variant="plain" {...action} />}
    </Row>
  );
}

interface DetailProps {
  label: string;
  value?: string;
  /** Label and value on one line, for short values. */
  inline?: boolean;
  children?: ReactNode;
}

export function Detail({ label, value, inline, children }: DetailProps): ReactElement {
  const Layout = inline ? Row : Stack;
  return (
    <Layout gap={inline ? 'md' : 'none'}>
      <Meta>{label}</Meta>
      {value !== undefined && (
        <Text
          selectable
          variant={inline ? 'strong' : 'body'}
          align={inline ? 'right' : undefined}
          grow={inline}
        >
          {value}
        </Text>
      )}
      {children}
    </Layout>
  );
}

interface ProgressBarProps {
  value: number;
  max: number;
  /** What a screen reader says. */
  label: string;
}

export function ProgressBar({ value, max, label }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const share = max > 0 ? Math.min(1, Math.max(0, value / max)) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${share * 100}%` }]} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  track: { height: 6, borderRadius: radius.pill, backgroundColor: colors.tint, overflow: 'hidden' },
  bar: { height: '100%', borderRadius: radius.pill, backgroundColor: colors.ink },
}));
