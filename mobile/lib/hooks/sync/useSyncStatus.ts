import { useSyncExternalStore } from 'react';
import type { SyncStatus } from '@/lib/services/sync/attempts';
import { useOnScreen } from '../ui/useOnScreen';
import { useSession } from '../account/useSession';

const unsubscribed = () => (): void => {};

/** It changes with each upload, so a screen that is out of sight catches up when it returns. */
export function useSyncStatus<T>(select: (status: SyncStatus) => T): T {
  const { subscribe, getState } = useSession().sync.status;
  return useSyncExternalStore(useOnScreen() ? subscribe : unsubscribed, () => select(getState()));
}
