import { useSyncExternalStore } from 'react';
import { isInForeground, onForegroundChange } from '@/lib/services/device/appState';

/** During a shift the app keeps running in a pocket, where screens must not spend data. */
export const useInForeground = (): boolean =>
  useSyncExternalStore(onForegroundChange, isInForeground);
