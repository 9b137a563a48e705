import { useEffect, useId, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { create } from 'zustand';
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

// A sheet covers the root's toast, so the top sheet draws it instead. A second Toast inside the
// sheet would lose the message of a save that also closes the sheet.
const useToastRelay = create<{ message: MessageProps | null; sheets: string[] }>(() => ({
  message: null,
  sheets: [],
}));

function Relay({ kind, isVisible, text1, text2 }: MessageProps): ReactElement | null {
  const message = useMemo(
    () => ({ kind, isVisible, text1, text2 }),
    [kind, isVisible, text1, text2],
  );
  const covered = useToastRelay(({ sheets }) => sheets.length > 0);
  useEffect(() => useToastRelay.setState({ message }), [message]);
  return covered ? null : <Message {...message} />;
}

const config: ToastConfig = {
  success: (toast) => <Relay kind="success" {...toast} />,
  error: (toast) => <Relay kind="error" {...toast} />,
  info: (toast) => <Relay kind="info" {...toast} />,
};

function useToastTop(): number {
  return useSafeAreaInsets().top + size.header + space.sm;
}

/** Toasts sit beneath the header, clear of Back and the footer, and let taps through. */
export function ToastHost(): ReactElement {
  return <Toast config={config} topOffset={useToastTop()} swipeable={false} />;
}

export function SheetToast(): ReactElement {
  const styles = useStyles();
  const id = useId();
  const top = useToastTop();
  useEffect(() => {
    useToastRelay.setState(({ sheets }) => ({ sheets: [...sheets, id] }));
    return () =>
      useToastRelay.setState(({ sheets }) => ({ sheets: sheets.filter((open) => open !== id) }));
  }, [id]);
  const shown = useToastRelay(({ message, sheets }) => (sheets.at(-1) === id ? message : null));
  return <View style={[styles.overSheet, { top }]}>{shown && <Message {...shown} />}</View>;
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
  overSheet: {
    pointerEvents: 'none',
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
  },
  error: { backgroundColor: colors.danger },
}));
