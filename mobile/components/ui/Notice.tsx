import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, size, space } from '@/constants/theme';
import { makeStyles } from '@/lib/hooks/ui/useTheme';
import { Button, type Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';

const ICONS = { info: 'info-outline', warning: 'warning-amber', danger: 'error-outline' } as const;

interface NoticeProps {
  tone?: keyof typeof ICONS;
  title?: string;
  message?: string;
  icon?: IconName;
  action?: Action;
}

export function Notice({ tone = 'info', title, message, icon, action }: NoticeProps): ReactElement {
  const styles = useStyles();
  const ink = tone === 'danger' ? 'danger' : 'text';
  return (
    <View role={tone === 'info' ? undefined : 'alert'} style={[styles.notice, styles[tone]]}>
      <Row align="start" gap="md">
        <Icon name={icon ?? ICONS[tone]} tone={ink} />
        <Stack gap="xs" grow>
          {title ? (
            <Text variant="strong" tone={ink}>
              {title}
            </Text>
          ) : null}
          {message ? <Text tone={title ? 'text' : ink}>{message}</Text> : null}
        </Stack>
      </Row>
      {action && <Button variant={tone === 'danger' ? 'dangerOutlined' : 'outlined'} {...action} />}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  notice: { padding: size.cardPadding, gap: space.md, borderRadius: radius.card },
  info: { backgroundColor: colors.surface },
  warning: { backgroundColor: colors.surface, borderWidth: 1.5, borderColor: colors.ink },
  danger: { backgroundColor: colors.dangerTint },
}));
