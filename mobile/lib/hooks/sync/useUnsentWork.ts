import type { UseQueryResult } from '@tanstack/react-query';
import { discardSetAside, retrySetAside } from '@/lib/services/sync/setAside';
import { readUnsentWork, type UnsentWork } from '@/lib/services/work/queries/unsentWork';
import { keepAsPatrolNote } from '@/lib/services/work/commands/lockedRemarks';
import { useAction } from '../ui/useAction';
import { useSession } from '../account/useSession';
import { useStoreQuery } from '../data/useStoreQuery';
import { useSyncNow } from './useSyncNow';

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
