import type { Instant, Report } from '@patrol/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchAllReports } from '@/lib/api/reports';
import { useOnScreen } from '../ui/useOnScreen';
import { useSession } from '../account/useSession';

export interface Period {
  from: Instant;
  to: Instant;
}

/** Every service report of a client that started in the period, from the server. */
export function useClientServices(
  clientId: string | undefined,
  period: Period | null,
): UseQueryResult<Report[]> {
  const { api } = useSession();
  return useQuery({
    queryKey: ['clientServices', clientId, period],
    queryFn: ({ signal }) => fetchAllReports(api, { type: 'service', clientId, ...period }, signal),
    enabled: useOnScreen() && Boolean(clientId && period),
    retry: false,
  });
}
