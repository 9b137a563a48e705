import type { ClearingDraft } from '@patrol/core';
import { useId } from 'react';
import { savedClearing } from '@/lib/services/work/commands/alarms';
import { useStoreQuery } from '../data/useStoreQuery';

/** Undefined while loading. No caller gets a cached one, since a form takes its first values once. */
export function useClearingDraft(id: string): ClearingDraft | null | undefined {
  const { topic, read } = savedClearing(id);
  return useStoreQuery(['clearing', id, useId()], [topic], read).data;
}
