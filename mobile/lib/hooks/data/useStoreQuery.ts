import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import type { Topic, Tx } from '@/lib/services/store/database';
import { OUT_OF_SIGHT, useOnScreen } from '../ui/useOnScreen';
import { useSession } from '../account/useSession';

export const STORE_KEY = 'store';

/**
 * Reads the phone's database, and again whenever one of the topics changes. A screen that is out of
 * sight catches up when it returns. The key must hold everything that `read` depends on.
 */
export function useStoreQuery<T, Part = T>(
  key: QueryKey,
  topics: Topic[],
  read: (tx: Tx) => Promise<T>,
  select?: (data: T) => Part,
): UseQueryResult<Part> {
  const { store } = useSession();
  return useQuery({
    queryKey: [STORE_KEY, ...key],
    queryFn: () => store.read(read),
    meta: { topics },
    staleTime: Infinity,
    retry: false,
    select,
    ...(useOnScreen() ? {} : OUT_OF_SIGHT),
  });
}
