import Toast from 'react-native-toast-message';
import { readPending } from '@/lib/services/work/queries/pending';
import { useSession } from '../account/useSession';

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
      Toast.show({ type: 'error', text1: 'Some records were refused', text2: 'See Sync details.' });
    } else if (reportIds.length || others) {
      Toast.show({ type: 'info', text1: 'Some records still wait', text2: 'See Sync details.' });
    } else {
      Toast.show({ type: 'success', text1: 'Everything is synced' });
    }
  };
}
