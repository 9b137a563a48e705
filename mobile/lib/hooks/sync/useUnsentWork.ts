import type { UseQueryResult } from '@tanstack/react-query';
import Toast from 'react-native-toast-message';
import { discardSetAside, retrySetAside } from '@/lib/services/sync/setAside';
import { keepAsPatrolNote } from '@/lib/services/work/commands/lockedRemarks';
import { readPending } from '@/lib/services/work/queries/pending';
import { readUnsentWork, type UnsentWork } from '@/lib/services/work/queries/unsentWork';
import { useSession } from '../account/useSession';
import { useStoreQuery } from '../data/useStoreQuery';
import { useAction } from '../ui/useAction';

/** "Sync now", which ends in a toast that says how it went. */
export function useSyncNow(): () => Promise<void> {
  const { sync, store } = useSession();
  return async () => {
    await sync.syncNow();
    const { error } = sync.status.getState();
    const { reportIds, others, setAside, refusedPoints } = await store.read(readPending);
    if (error) {
      Toast.show({ type: 'error', text1: 'Could not sync', text2: error });
    } else if (setAside.length || refusedPoints) {
      Toast.show({ type: 'error', text1: 'Some records need you', text2: 'See Sync details.' });
    } else if (reportIds.length || others) {
      Toast.show({ type: 'info', text1: 'Some records still wait', text2: 'See Sync details.' });
    } else {
      Toast.show({ type: 'success', text1: 'Everything is synced' });
    }
  };
}

export function useUnsentWork(): UseQueryResult<UnsentWork> {
  const { clock } = useSession();
  return useStoreQuery(['unsentWork'], ['outbox'], (tx) => readUnsentWork(tx, clock.now()));
}

/** Sends one refused record again, or all of them, and says how it went. */
export function useRetryRefused(): (changeId?: string) => Promise<void> {
  const retry = useAction(retrySetAside);
  const syncNow = useSyncNow();
  return (changeId) => retry(changeId).then(syncNow);
}

export const useDiscardRefused = (): ((changeId: string) => Promise<void>) =>
  useAction(discardSetAside, 'Discarded');

export const useKeepAsPatrolNote = (): ((changeId: string) => Promise<string>) =>
  useAction(keepAsPatrolNote, 'Kept as a draft');
