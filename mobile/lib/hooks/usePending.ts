import { readPending, type Pending } from '@/lib/services/store/pending';
import { useStoreQuery } from './useStoreQuery';

export const usePending = (): Pending | undefined =>
  useStoreQuery(['pending'], ['outbox'], readPending).data;
