import type { ClearingDraft } from '@patrol/core';
import { clearingNote } from '@/lib/services/work/alarms';
import { useStoreQuery } from './useStoreQuery';

/** Undefined until it has been read afresh, since a form takes its first values only once. */
export function useClearingDraft(id: string): ClearingDraft | null | undefined {
  const { topic, read } = clearingNote(id);
  const { data, isFetchedAfterMount, isStale } = useStoreQuery(['clearing', id], [topic], read);
  return isFetchedAfterMount || !isStale ? data : undefined;
}
