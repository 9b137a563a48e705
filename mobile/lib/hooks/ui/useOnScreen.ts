import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';
import { isInForeground, onForegroundChange } from '@/lib/services/device/appState';

/** False while the caller's screen is covered or in another tab. Outside a screen it is true. */
export function useOnScreen(): boolean {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (notify: () => void) => {
      const stops = [
        navigation?.addListener('focus', notify),
        navigation?.addListener('blur', notify),
      ];
      return () => stops.forEach((stop) => stop?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

/** Query options for a caller that is out of sight: it neither asks, nor is drawn for others' answers. */
export const OUT_OF_SIGHT = { enabled: false, notifyOnChangeProps: [] };

/** During a shift the app keeps running in a pocket, where screens must not spend data. */
export const useInForeground = (): boolean =>
  useSyncExternalStore(onForegroundChange, isInForeground);

/** Somebody can be looking: the app is open, and on the caller's screen. */
export const useInSight = (): boolean => [useOnScreen(), useInForeground()].every(Boolean);
