import { countRecords, type Local } from '@/lib/services/store/records';
import { runningServices } from '@/lib/services/work/queries/reports';
import { useSession } from '../account/useSession';
import { useStoreQuery } from '../data/useStoreQuery';

export interface UnfinishedReports {
  /** Those of running services among them. */
  drafts: number;
  returned: number;
  runningServices: Local<'report'>[];
}

const NONE: UnfinishedReports = { drafts: 0, returned: 0, runningServices: [] };

/** The signed-in user's reports that still wait for them. */
export function useUnfinishedReports(): UnfinishedReports {
  const ownerId = useSession().user.id;
  const { data } = useStoreQuery(['unfinishedReports'], ['report'], async (tx) => ({
    drafts: await countRecords(tx, 'report', { ownerId, status: 'draft' }),
    returned: await countRecords(tx, 'report', { ownerId, status: 'returned' }),
    runningServices: await runningServices(tx, ownerId),
  }));
  return data ?? NONE;
}

export const useAwaitingReview = (): number | undefined =>
  useStoreQuery(['awaitingReview'], ['report'], (tx) =>
    countRecords(tx, 'report', { status: 'submitted' }),
  ).data;
