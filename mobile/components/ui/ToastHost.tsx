import { useEffect, useId, type ReactElement } from 'react';
import { View } from 'react-native';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { create } from 'zustand';
import { size, space } from '@/constants/theme';
import { useOnScreen } from '@/lib/hooks/ui/useOnScreen';
import { makeStyles } from '@/lib/hooks/ui/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';

const ICONS = { success: 'check-circle', error: 'error', info: 'info' } as const;

interface MessageProps {
  kind: keyof typeof ICONS;
  text1?: string;
  text2?: string;
}

function Message({ kind, text1, text2 }: MessageProps): ReactElement {
  const styles = useStyles();
  const tone = kind === 'error' ? 'onDanger' : 'onInk';
  return (
    <View role="alert" aria-live="polite" style={[styles.toast, kind === 'error' && styles.error]}>
      <Icon name={ICONS[kind]} tone={tone} />
      <View style={styles.words}>
        <Text variant={kind === 'error' ? 'strong' : 'label'} tone={tone}>
          {text1}
        </Text>
        {text2 ? (
          <Text variant="meta" tone={tone}>
            {text2}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

// The library times the message and the top page draws it, since only that page knows where its
// footer and the keyboard begin. So a message also outlives the screen or sheet that raised it.
const useToastRelay = create<{ message: MessageProps | null; pages: string[] }>(() => ({
  message: null,
  pages: [],
}));

function Relay({ kind, isVisible, text1, text2 }: MessageProps & { isVisible: boolean }): null {
  useEffect(
    () => useToastRelay.setState({ message: isVisible ? { kind, text1, text2 } : null }),
    [kind, isVisible, text1, text2],
  );
  return null;
}

const config: ToastConfig = {
  success: (toast) => <Relay kind="success" {...toast} />,
  error: (toast) => <Relay kind="error" {...toast} />,
  info: (toast) => <Relay kind="info" {...toast} />,
};

export function ToastHost(): ReactElement {
  return <Toast config={config} swipeable={false} />;
}

/** Floats above the footer, clear of Back, the alarm banner and the next action. Taps go through. */
export function PageToast(): ReactElement | null {
  const styles = useStyles();
  const id = useId();
  const onScreen = useOnScreen();
  useEffect(() => {
    if (!onScreen) return;
    useToastRelay.setState(({ pages }) => ({ pages: [...pages, id] }));
    return () =>
      useToastRelay.setState(({ pages }) => ({ pages: pages.filter((open) => open !== id) }));
  }, [id, onScreen]);
  const shown = useToastRelay(({ message, pages }) => (pages.at(-1) === id ? message : null));
  return (
    shown && (
      <View testID="toast" style={styles.place}>
        <Message {...shown} />
      </View>
    )
  );
}

const useStyles = makeStyles((colors) => ({
  toast: {
    pointerEvents: 'none',
    maxWidth: size.dialog,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
    paddingHorizontal: space.lg,
    // Round and no wider than its words, so that it is not taken for the button beneath.
    borderRadius: space.xl,
    // Keeps it apart from a running card of the same colour beneath.
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.ink,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.25)',
  },
  place: {
    pointerEvents: 'none',
    position: 'absolute',
    bottom: space.sm,
    left: space.lg,
    right: space.lg,
    flexDirection: 'row',
    justifyContent: 'center',
  },
  words: { flexShrink: 1 },
  error: { backgroundColor: colors.danger },
}));
