import { SECOND } from '@patrol/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { Account } from '@/lib/services/account';
import type { Topic, Tx } from '@/lib/services/store/database';
import type { Local } from '@/lib/services/store/records';
import {
  readComingWeek,
  readNight,
  readUnplannedPlaces,
  type Night,
  type UnplannedPlace,
} from '@/lib/services/work/queries/night';
import type { ListedPatrol } from '@/lib/services/work/queries/patrols';
import { readRoutineDrafts } from '@/lib/services/work/queries/routineDrafts';
import { useSession } from '../account/useSession';
import { useStoreQuery } from '../data/useStoreQuery';
import { useInSight } from '../ui/useOnScreen';

const STALE_AFTER_MS = 15 * SECOND;

/** Time alone opens and closes windows, with no record changing. */
function useTimedQuery<T>(
  name: string,
  topics: Topic[],
  read: (tx: Tx, account: Account) => Promise<T>,
): UseQueryResult<T> {
  const session = useSession();
  const query = useStoreQuery([name], topics, (tx) => read(tx, session));
  const { refetch, dataUpdatedAt } = query;
  const inSight = useInSight();
  useEffect(() => {
    if (!inSight || !dataUpdatedAt) return;
    const left = Math.min(STALE_AFTER_MS, dataUpdatedAt + STALE_AFTER_MS - Date.now());
    const timer = setTimeout(() => void refetch({ cancelRefetch: false }), Math.max(0, left));
    return () => clearTimeout(timer);
  }, [inSight, refetch, dataUpdatedAt]);
  return query;
}

export const useNight = (): UseQueryResult<Night> =>
  useTimedQuery('night', ['assignment', 'scan', 'alarm', 'property', 'shift'], readNight);

export const useComingWeek = (): UseQueryResult<ListedPatrol[]> =>
  useTimedQuery('comingWeek', ['assignment', 'property'], readComingWeek);

export const useUnplannedPlaces = (): UseQueryResult<UnplannedPlace[]> =>
  useTimedQuery('unplannedPlaces', ['assignment', 'property', 'checkpoint'], readUnplannedPlaces);

export function useRoutineDrafts(): Local<'report'>[] | undefined {
  const session = useSession();
  return useStoreQuery(['routineDrafts'], ['report', 'assignment', 'scan'], (tx) =>
    readRoutineDrafts(tx, session),
  ).data;
}
