import {
  keepPreviousData,
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';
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
  options?: { select?: (data: T) => Part; placeholderData?: typeof keepPreviousData },
): UseQueryResult<Part> {
  const { store } = useSession();
  return useQuery({
    queryKey: [STORE_KEY, ...key],
    queryFn: () => store.read(read),
    meta: { topics },
    staleTime: Infinity,
    retry: false,
    ...options,
    ...(useOnScreen() ? {} : OUT_OF_SIGHT),
  });
}

const PAGE = 30;

export interface StorePages<T> {
  /** Undefined while the first page loads. */
  items: T[] | undefined;
  complete: boolean;
  error: Error | null;
  refetch: () => Promise<unknown>;
  showMore: () => void;
}

/** A list that grows a page at a time. It is read whole, so a row that moves never shows twice. */
export function useStorePages<T>(
  key: QueryKey,
  topics: Topic[],
  read: (tx: Tx, limit: number) => Promise<T[]>,
): StorePages<T> {
  const [limit, setLimit] = useState(PAGE);
  const { data, error, refetch, isPlaceholderData } = useStoreQuery(
    [...key, limit],
    topics,
    (tx) => read(tx, limit),
    { placeholderData: keepPreviousData },
  );
  const complete = data !== undefined && !isPlaceholderData && data.length < limit;
  const showMore = (): void => void (data?.length === limit && setLimit(limit + PAGE));
  return { items: data, complete, error, refetch, showMore };
}
