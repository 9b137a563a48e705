import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { radius, size, space } from '@/constants/theme';
import { makeStyles, useTheme } from '@/lib/hooks/ui/useTheme';
import { errorMessage } from '@/lib/utils/errorMessage';
import { Button, type Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Stack } from './Stack';
import { Meta, Text } from './Text';
import type { PressHandler } from './usePress';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: Action;
  /** One quiet line, for a section among others. */
  compact?: boolean;
}

export function EmptyState({
  icon,
  title,
  message,
  action,
  compact,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  const align = compact ? undefined : 'center';
  return (
    <View style={compact ? styles.compact : styles.state}>
      <View style={!compact && styles.disc}>
        <Icon name={icon} size={compact ? 22 : 32} tone="muted" />
      </View>
      <Stack gap="xs" grow={compact} style={styles.words}>
        <Text
          variant={compact ? 'body' : 'heading'}
          tone={compact ? 'muted' : 'text'}
          align={align}
        >
          {title}
        </Text>
        {message ? (
          <Text variant={compact ? 'meta' : 'body'} tone="muted" align={align}>
            {message}
          </Text>
        ) : null}
      </Stack>
      {action && <Button variant={compact ? 'plain' : 'outlined'} {...action} />}
    </View>
  );
}

export function Loading({ label = 'Loading…' }: { label?: string }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.state}>
      <ActivityIndicator aria-label={label} size="large" color={colors.ink} />
      <Meta align="center">{label}</Meta>
    </View>
  );
}

interface ErrorStateProps {
  error: unknown;
  title?: string;
  onRetry?: PressHandler;
}

export function ErrorState({
  error,
  title = 'This could not be loaded',
  onRetry,
}: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      icon="error-outline"
      title={title}
      message={errorMessage(error)}
      action={onRetry && { label: 'Try again', icon: 'refresh', onPress: onRetry }}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    paddingVertical: space.xxl,
    paddingHorizontal: space.lg,
  },
  compact: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: size.cardPadding,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  disc: { padding: 20, borderRadius: radius.pill, backgroundColor: colors.surface },
  words: { maxWidth: '100%' },
}));
