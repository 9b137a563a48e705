import type { UseQueryResult } from '@tanstack/react-query';
import { readConflict, type ReportConflict } from '@/lib/services/work/queries/reports';
import { typedContent } from '@/lib/services/work/queries/reports';
import { useStoreQuery } from '../data/useStoreQuery';

export const useReportConflict = (id: string): UseQueryResult<ReportConflict | null> =>
  useStoreQuery(['reportConflict', id], ['report', typedContent(id).topic], (tx) =>
    readConflict(tx, id),
  );
