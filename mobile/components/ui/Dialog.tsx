import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, size, space } from '@/constants/theme';
import type { ConfirmOptions } from '@/lib/stores/dialog';
import { makeStyles } from '@/lib/hooks/ui/useTheme';
import { Button } from './Button';
import { TapShield } from './TapShield';
import { Text } from './Text';
import type { PressHandler } from './usePress';

interface DialogProps extends ConfirmOptions {
  visible: boolean;
  onConfirm: PressHandler;
  onCancel: () => void;
  children?: ReactNode;
}

/** A tap on the scrim does nothing: a stray glove must not throw away typed text. */
export function Dialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  danger,
  onConfirm,
  onCancel,
  children,
}: DialogProps): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  if (!visible) return null;
  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onCancel}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View style={[styles.centre, { marginTop: insets.top, marginBottom: insets.bottom }]}>
          <View style={styles.dialog}>
            <ScrollView contentContainerStyle={styles.body} keyboardShouldPersistTaps="handled">
              <Text role="heading" variant="header">
                {title}
              </Text>
              {message ? <Text tone="muted">{message}</Text> : null}
              {children}
            </ScrollView>
            <View style={styles.buttons}>
              {cancelLabel !== null && (
                <View style={styles.cancel}>
                  <Button variant="outlined" label={cancelLabel} onPress={onCancel} />
                </View>
              )}
              <View style={styles.confirm}>
                <Button
                  variant={danger ? 'danger' : 'solid'}
                  label={confirmLabel}
                  onPress={onConfirm}
                />
              </View>
            </View>
          </View>
        </View>
      </KeyboardAvoidingView>
      <TapShield />
    </Modal>
  );
}

const useStyles = makeStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  centre: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: space.lg },
  dialog: {
    width: '100%',
    maxWidth: size.dialog,
    flexShrink: 1,
    borderRadius: radius.dialog,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  body: { padding: space.lg, paddingTop: space.xl, gap: space.md },
  // Widths of 1:2 while the labels fit; long labels or large text stack the buttons.
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    padding: space.lg,
    paddingTop: space.sm,
  },
  cancel: { flexGrow: 1, minWidth: '31%', maxWidth: '100%' },
  confirm: { flexGrow: 2, minWidth: '50%', maxWidth: '100%' },
}));
