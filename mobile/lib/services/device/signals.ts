import * as Haptics from 'expo-haptics';
import { playSound } from './sounds';

export type SignalKind = 'success' | 'failure' | 'inRange';

function effectsOf(kind: SignalKind): Promise<void>[] {
  // Coming into range is felt only, so that the sound always means "recorded".
  if (kind === 'inRange') return [Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy)];
  const { Success, Error } = Haptics.NotificationFeedbackType;
  return [Haptics.notificationAsync(kind === 'success' ? Success : Error), playSound(kind)];
}

/** Never throws and never waits: a busy speaker must not fail the action that it confirms. */
export function signal(kind: SignalKind): void {
  Promise.all(effectsOf(kind)).catch((error: unknown) => console.warn('Signal not given', error));
}

/** False if the speaker could not be had, as during a call. */
export const playAlarm = (): Promise<boolean> =>
  playSound('alarm').then(
    () => true,
    () => false,
  );
