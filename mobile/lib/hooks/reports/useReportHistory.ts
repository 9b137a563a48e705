import type { Report, ReportHistoryEntry } from '@patrol/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchHistory } from '@/lib/api/reports';
import { useSession } from '../account/useSession';

export function useReportHistory(report: Report): UseQueryResult<ReportHistoryEntry[]> {
  const { api } = useSession();
  return useQuery({
    queryKey: ['reportHistory', report.id, report.version, report.reviewedAt],
    queryFn: () => fetchHistory(api, report.id),
    retry: false,
  });
}
