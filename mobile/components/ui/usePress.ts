import { useRef, useState } from 'react';
import type { GestureResponderEvent } from 'react-native';
import Toast from 'react-native-toast-message';
import { errorMessage } from '@/lib/utils/errorMessage';
import { shieldTap } from './TapShield';

/** May return a promise. */
export type PressHandler = () => unknown;

/**
 * Makes a double tap one tap: it ignores taps while a handler's promise is open, and shields whatever
 * the first one uncovers. A control that `repeats` stays in place, to be tapped again at once.
 */
export function usePress(
  onPress: PressHandler | undefined,
  repeats = false,
): {
  press: (event?: GestureResponderEvent) => void;
  pending: boolean;
} {
  // A second tap can arrive before the state has rendered.
  const running = useRef(false);
  const [pending, setPending] = useState(false);

  function press(event?: GestureResponderEvent): void {
    if (running.current) return;
    if (!repeats) shieldTap(event);
    const result = onPress?.();
    if (!(result instanceof Promise)) return;
    running.current = true;
    setPending(true);
    void result
      .catch((error: unknown) => Toast.show({ type: 'error', text1: errorMessage(error) }))
      .finally(() => {
        running.current = false;
        setPending(false);
      });
  }

  return { press, pending };
}
