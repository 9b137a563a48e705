import type { UseQueryResult } from '@tanstack/react-query';
import { findRecords } from '@/lib/services/store/records';
import { viewAlarms, type AlarmView } from '@/lib/services/work/queries/alarms';
import { useStoreQuery } from '../data/useStoreQuery';

/** `data` is null if the phone does not hold the alarm. */
export const useAlarm = (id: string): UseQueryResult<AlarmView | null> =>
  useStoreQuery(['alarmView', id], ['alarm', 'property', 'user'], async (tx) => {
    const [view] = await viewAlarms(tx, await findRecords(tx, 'alarm', { id }));
    return view ?? null;
  });
