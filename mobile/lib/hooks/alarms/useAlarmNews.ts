import type { UseQueryResult } from '@tanstack/react-query';
import { readAlarmNews, savedTold } from '@/lib/services/push/news';
import type { AlarmNews } from '@/lib/services/push/pushes';
import { useSession } from '../account/useSession';
import { useStoreQuery } from '../data/useStoreQuery';

/** One read serves the banner, the badge, Home and the Alarms tab. */
export function useAlarmNews(): UseQueryResult<AlarmNews> {
  const { user } = useSession();
  return useStoreQuery(['alarmNews'], ['alarm', 'property', 'user', savedTold.topic], (tx) =>
    readAlarmNews(tx, user),
  );
}
