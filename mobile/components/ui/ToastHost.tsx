import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { radius, size, space } from '@/constants/theme';
import { makeStyles } from '@/lib/hooks/useTheme';
import { Icon } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';

const ICONS = { success: 'check-circle', error: 'error', info: 'info' } as const;

interface MessageProps {
  kind: keyof typeof ICONS;
  isVisible: boolean;
  text1?: string;
  text2?: string;
}

function Message({ kind, isVisible, text1, text2 }: MessageProps): ReactElement | null {
  const styles = useStyles();
  // The library only slides a toast away, where a screen reader would still find it.
  if (!isVisible) return null;
  const tone = kind === 'error' ? 'onDanger' : 'onInk';
  return (
    <View role="alert" aria-live="polite" style={[styles.toast, kind === 'error' && styles.error]}>
      <Icon name={ICONS[kind]} tone={tone} />
      <Stack gap="none" grow>
        <Text variant="strong" tone={tone}>
          {text1}
        </Text>
        {text2 ? (
          <Text variant="meta" tone={tone}>
            {text2}
          </Text>
        ) : null}
      </Stack>
    </View>
  );
}

const config: ToastConfig = {
  success: (toast) => <Message kind="success" {...toast} />,
  error: (toast) => <Message kind="error" {...toast} />,
  info: (toast) => <Message kind="info" {...toast} />,
};

/** Toasts sit beneath the header, clear of Back and the footer, and let taps through. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Toast config={config} topOffset={insets.top + size.header + space.sm} swipeable={false} />
  );
}

const useStyles = makeStyles((colors) => ({
  toast: {
    pointerEvents: 'none',
    width: '92%',
    maxWidth: size.dialog,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.card,
    // Keeps it apart from a running card of the same colour beneath.
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.ink,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.25)',
  },
  error: { backgroundColor: colors.danger },
}));
