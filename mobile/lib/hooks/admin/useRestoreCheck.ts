import { savedRestore } from '@/lib/services/sync/epoch';
import { readRestoreCheck } from '@/lib/services/work/queries/restore';
import { useStoreQuery } from '../data/useStoreQuery';

export const useRestoreCheck = (): Awaited<ReturnType<typeof readRestoreCheck>> | undefined =>
  useStoreQuery(['restore'], [savedRestore.topic, 'outbox'], readRestoreCheck).data;
