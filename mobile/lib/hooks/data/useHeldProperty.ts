import { MINUTE, type Property } from '@patrol/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { propertyAt, readHeldProperty } from '@/lib/services/work/queries/heldProperty';
import { useSession } from '../account/useSession';
import { useServerNow } from '../ui/useNow';
import { useStoreQuery } from './useStoreQuery';

type Held = Pick<UseQueryResult, 'error' | 'refetch'> & { data: Property | null | undefined };

/** A property, with its access notes only while this user may read them. */
export function useHeldProperty(id: string): Held {
  const { user } = useSession();
  const now = useServerNow(MINUTE);
  const { data, error, refetch } = useStoreQuery(
    ['property', 'held', id],
    ['property', 'assignment', 'alarm'],
    (tx) => readHeldProperty(tx, user, id),
  );
  return { data: data && propertyAt(data, now), error, refetch };
}
