import { readPending, type Pending } from '@/lib/services/work/queries/pending';
import { useStoreQuery } from '../data/useStoreQuery';

/** The whole changes with every fix, so a caller that shows only a part selects that part. */
export const usePending = <Part = Pending>(select?: (pending: Pending) => Part): Part | undefined =>
  useStoreQuery(['pending'], ['outbox'], readPending, { select }).data;
