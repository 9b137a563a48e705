import { backupStatus, MINUTE, type BackupStatus } from '@patrol/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useSession } from '../account/useSession';
import { OUT_OF_SIGHT, useInSight } from '../ui/useOnScreen';

export function useBackupStatus(): UseQueryResult<BackupStatus> {
  const { api } = useSession();
  return useQuery({
    queryKey: ['backups'],
    queryFn: () => api.call({ method: 'GET', path: '/backups', reply: backupStatus }),
    staleTime: 0,
    refetchInterval: MINUTE,
    retry: false,
    ...(useInSight() ? {} : OUT_OF_SIGHT),
  });
}
