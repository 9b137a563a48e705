import { AppState } from 'react-native';

/** iOS's 'inactive' (a system dialog, the control centre) still counts: the app is on screen. */
export function isInForeground(): boolean {
  return AppState.currentState !== 'background';
}

export function onForegroundChange(handler: (active: boolean) => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    // 'active' after 'inactive' is passed on: a permission may have changed in that dialog.
    if (state === 'active' || state === 'background') handler(state === 'active');
  });
  return (): void => subscription.remove();
}
