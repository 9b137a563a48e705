import { AppState, Platform } from 'react-native';

/** iOS's 'inactive' (a system dialog, the control centre) still counts: the app is on screen. */
export function isInForeground(): boolean {
  return AppState.currentState !== 'background';
}

let hasBeenShown = false;

/**
 * Android has started the app for the location task, and no screen has shown since. The system may
 * freeze or end such a runtime as soon as a callback returns. iOS keeps one running while it tracks.
 */
export function isHeadless(): boolean {
  hasBeenShown ||= isInForeground();
  return Platform.OS === 'android' && !hasBeenShown;
}

export function onForegroundChange(handler: (active: boolean) => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    // 'active' after 'inactive' is passed on: a permission may have changed in that dialog.
    if (state === 'active' || state === 'background') handler(state === 'active');
  });
  return (): void => subscription.remove();
}
