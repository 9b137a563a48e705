import { useState } from 'react';
import { findRecords } from '@/lib/services/store/records';
import { viewAlarms, type AlarmView } from '@/lib/services/work/queries/alarms';
import { useStoreQuery } from '../data/useStoreQuery';

const PAGE = 20;

/** Newest first, a page at a time. */
export function useClearedAlarms(): { cleared: AlarmView[]; showMore: () => void } {
  const [{ limit, shown }, setPage] = useState({ limit: PAGE, shown: [] as AlarmView[] });
  const { data } = useStoreQuery(['clearedAlarms', limit], ['alarm', 'property'], async (tx) =>
    viewAlarms(tx, await findRecords(tx, 'alarm', { status: 'cleared', order: 'newest', limit })),
  );
  return {
    // The rows stay while the longer list loads, or the list would jump to its top.
    cleared: data ?? shown,
    showMore() {
      if (data?.length === limit) setPage({ limit: limit + PAGE, shown: data });
    },
  };
}
