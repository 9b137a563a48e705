import { savedFeedPosition } from '@/lib/services/sync/feed';
import { useStoreQuery } from '../data/useStoreQuery';

/** Whether the first sync has brought its last page. Until then, none here is not none at all. */
export const useArrived = (): boolean | undefined =>
  useStoreQuery(['arrived'], [savedFeedPosition.topic], async (tx) =>
    Boolean((await savedFeedPosition.read(tx))?.complete),
  ).data;

/** A list of the phone's records, but undefined while its being empty would prove nothing. */
export function useOnceKnown<T>(items: T[] | undefined): T[] | undefined {
  return useArrived() || items?.length ? items : undefined;
}
