import {
  readSkipDraft,
  skipDraftsNote,
  type SkipDraft,
  type SkipPlace,
} from '@/lib/services/work/skipDrafts';
import { useStoreQuery } from './useStoreQuery';

/** Undefined until it has been read afresh, since a field takes its first value only once. */
export function useSkipDraft(place: SkipPlace): SkipDraft | undefined {
  const { data, isFetchedAfterMount, isStale } = useStoreQuery(
    ['skipDraft', place],
    [skipDraftsNote(place.patrolId).topic],
    (tx) => readSkipDraft(tx, place),
  );
  return isFetchedAfterMount || !isStale ? data : undefined;
}
