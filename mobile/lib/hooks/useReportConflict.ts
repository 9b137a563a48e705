import type { UseQueryResult } from '@tanstack/react-query';
import { readConflict, type ReportConflict } from '@/lib/services/work/reportConflicts';
import { unfitContent } from '@/lib/services/work/reports';
import { useStoreQuery } from './useStoreQuery';

export const useReportConflict = (id: string): UseQueryResult<ReportConflict | null> =>
  useStoreQuery(['reportConflict', id], ['report', unfitContent(id).topic], (tx) =>
    readConflict(tx, id),
  );
