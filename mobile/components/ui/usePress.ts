import { useRef, useState } from 'react';
import Toast from 'react-native-toast-message';
import { errorMessage } from '@/lib/utils/errorMessage';

/** May return a promise. */
export type PressHandler = () => unknown;

/** Ignores taps while a handler's promise is open, so that a double tap makes one record. */
export function usePress(onPress: PressHandler | undefined): {
  press: () => void;
  pending: boolean;
} {
  // A second tap can arrive before the state has rendered.
  const running = useRef(false);
  const [pending, setPending] = useState(false);

  function press(): void {
    if (running.current) return;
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
