import { countRecords } from '@/lib/services/store/records';
import { useStoreQuery } from '../data/useStoreQuery';

export const useAwaitingReview = (): number | undefined =>
  useStoreQuery(['awaitingReview'], ['report'], (tx) =>
    countRecords(tx, 'report', { status: 'submitted' }),
  ).data;
