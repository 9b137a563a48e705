import {
  readSkipDraft,
  savedSkipDrafts,
  type SkipDraft,
  type SkipPlace,
} from '@/lib/services/work/commands/skipDrafts';
import { useStoreQuery } from '../data/useStoreQuery';

/** Undefined until it has been read afresh, since a field takes its first value only once. */
export function useSkipDraft(place: SkipPlace): SkipDraft | undefined {
  const { data, isFetchedAfterMount, isStale } = useStoreQuery(
    ['skipDraft', place],
    [savedSkipDrafts(place.patrolId).topic],
    (tx) => readSkipDraft(tx, place),
  );
  return isFetchedAfterMount || !isStale ? data : undefined;
}
