import { countRecords } from '@/lib/services/store/records';
import { savedFeedPosition } from '@/lib/services/sync/feed';
import { useSession } from '../account/useSession';
import { useStoreQuery } from '../data/useStoreQuery';

interface HomeState {
  /** Nothing has come from the server yet, so an empty list would say nothing true. */
  awaitsFirstSync: boolean;
  needsFirstClient: boolean;
}

export function useHomeState(): HomeState | undefined {
  const { user } = useSession();
  return useStoreQuery(['homeState'], [savedFeedPosition.topic, 'client'], async (tx) => {
    const feed = await savedFeedPosition.read(tx);
    return {
      // A fresh pull after a restored backup also has no position, but the phone still holds its work.
      awaitsFirstSync: !feed && (await countRecords(tx, 'user', { id: user.id })) === 0,
      needsFirstClient:
        user.role === 'supervisor' &&
        Boolean(feed?.complete) &&
        (await countRecords(tx, 'client')) === 0,
    };
  }).data;
}
