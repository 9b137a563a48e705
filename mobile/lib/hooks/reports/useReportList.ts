import {
  REPORT_STATUSES,
  DEVICE_HISTORY_MS,
  toInstant,
  type Report,
  type ReportStatus,
} from '@patrol/core';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { fetchReportPage, type ReportQuery } from '@/lib/api/reports';
import { findRecords, type Local } from '@/lib/services/store/records';
import { useSession } from '../account/useSession';
import { useStorePages } from '../data/useStoreQuery';

export type ReportListFilter = Pick<ReportQuery, 'authorId' | 'status' | 'type' | 'propertyId'>;

export interface ReportList {
  /** Undefined while loading. */
  reports: (Report & Partial<Local<'report'>>)[] | undefined;
  error: Error | null;
  retry: () => Promise<unknown>;
  showMore: () => void;
  /** Null until the phone's own reports have all been shown. */
  older: { exhausted: boolean; error: Error | null; fetch: () => Promise<unknown> } | null;
}

/** Those in a `leading` status first, then the newest. Past the phone's own, on demand. */
export function useReportList(filter: ReportListFilter, leading: ReportStatus[]): ReportList {
  const { api, clock } = useSession();
  const { authorId: ownerId, status, type, propertyId } = filter;
  const onPhone = useStorePages(['reportList', filter], ['report'], async (tx, limit) => {
    const rest = REPORT_STATUSES.filter((other) => !leading.includes(other));
    const found: Local<'report'>[] = [];
    for (const statuses of status ? [[status]] : [leading, rest]) {
      const page = { order: 'newest', limit: limit - found.length } as const;
      const match = { ownerId, type, propertyId, status: statuses, ...page };
      found.push(...(await findRecords(tx, 'report', match)));
    }
    return found;
  });
  const older = useInfiniteQuery({
    queryKey: ['olderReports', filter],
    queryFn: ({ pageParam: cursor }) =>
      fetchReportPage(api, { ...filter, to: toInstant(clock.now() - DEVICE_HISTORY_MS), cursor }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ next }) => next,
    enabled: false,
    retry: false,
  });

  const { items: own, complete: allShown } = onPhone;
  const reports = useMemo(() => {
    if (!own || !older.data) return own;
    const ids = new Set(own.map(({ id }) => id));
    const fetched = older.data.pages.flatMap((page) => page.reports);
    return allShown ? [...own, ...fetched.filter(({ id }) => !ids.has(id))] : own;
  }, [own, older.data, allShown]);

  return {
    reports,
    error: onPhone.error,
    retry: onPhone.refetch,
    showMore: onPhone.showMore,
    older: allShown
      ? {
          exhausted: older.data !== undefined && !older.hasNextPage,
          error: older.error,
          fetch: () => older.fetchNextPage(),
        }
      : null,
  };
}
