import type { ClearingDraft } from '@patrol/core';
import { useId } from 'react';
import { clearingNote } from '@/lib/services/work/alarms';
import { useStoreQuery } from './useStoreQuery';

/** Undefined while loading. No caller gets a cached one, since a form takes its first values once. */
export function useClearingDraft(id: string): ClearingDraft | null | undefined {
  const { topic, read } = clearingNote(id);
  return useStoreQuery(['clearing', id, useId()], [topic], read).data;
}
