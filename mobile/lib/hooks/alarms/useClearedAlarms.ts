import { findRecords } from '@/lib/services/store/records';
import { viewAlarms, type AlarmView } from '@/lib/services/work/queries/alarms';
import { useStorePages, type StorePages } from '../data/useStoreQuery';

export const useClearedAlarms = (): StorePages<AlarmView> =>
  useStorePages(['clearedAlarms'], ['alarm', 'property'], async (tx, limit) =>
    viewAlarms(tx, await findRecords(tx, 'alarm', { status: 'cleared', order: 'newest', limit })),
  );
