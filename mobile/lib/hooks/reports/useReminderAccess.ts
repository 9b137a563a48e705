import { useQuery } from '@tanstack/react-query';
import {
  readNotificationAccess,
  requestNotificationAccess,
} from '@/lib/services/device/notifications';
import { useInForeground } from '../ui/useInForeground';

/** Asks for notifications if nobody has yet, and looks again after a visit to the settings. */
export function useReminderAccess(): { refused: boolean } {
  const { data: asked } = useQuery({
    queryKey: ['reminderRequest'],
    queryFn: async () =>
      (await readNotificationAccess()) === 'undetermined' ? requestNotificationAccess() : null,
    staleTime: Infinity,
  });
  const { data } = useQuery({
    queryKey: ['reminderAccess'],
    queryFn: readNotificationAccess,
    enabled: useInForeground() && asked !== undefined,
  });
  return { refused: data !== undefined && data !== 'granted' };
}
