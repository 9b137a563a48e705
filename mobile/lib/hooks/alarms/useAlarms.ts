import type { ClearingDraft } from '@patrol/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';
import { readAlarmNews, savedTold } from '@/lib/services/push/news';
import type { AlarmNews } from '@/lib/services/push/pushes';
import { findRecords } from '@/lib/services/store/records';
import { savedClearing } from '@/lib/services/work/commands/alarms';
import { viewAlarms, type AlarmView } from '@/lib/services/work/queries/alarms';
import { useSession } from '../account/useSession';
import { useStorePages, useStoreQuery, type StorePages } from '../data/useStoreQuery';

/** One read serves the banner, the badge, Home and the Alarms tab. */
export function useAlarmNews(): UseQueryResult<AlarmNews> {
  const { user } = useSession();
  return useStoreQuery(['alarmNews'], ['alarm', 'property', 'user', savedTold.topic], (tx) =>
    readAlarmNews(tx, user),
  );
}

export const useOpenAlarmCount = (): number => useAlarmNews().data?.live.length ?? 0;

/** `data` is null if the phone does not hold the alarm. */
export const useAlarm = (id: string): UseQueryResult<AlarmView | null> =>
  useStoreQuery(['alarmView', id], ['alarm', 'property', 'user'], async (tx) => {
    const [view] = await viewAlarms(tx, await findRecords(tx, 'alarm', { id }));
    return view ?? null;
  });

export const useClearedAlarms = (): StorePages<AlarmView> =>
  useStorePages(['clearedAlarms'], ['alarm', 'property'], async (tx, limit) =>
    viewAlarms(tx, await findRecords(tx, 'alarm', { status: 'cleared', order: 'newest', limit })),
  );

/** Undefined while loading. No caller gets a cached one, since a form takes its first values once. */
export function useClearingDraft(id: string): ClearingDraft | null | undefined {
  const { topic, read } = savedClearing(id);
  return useStoreQuery(['clearing', id, useId()], [topic], read).data;
}
