import type { UseQueryResult } from '@tanstack/react-query';
import type { Local } from '@/lib/services/store/records';
import { activeShift } from '@/lib/services/work/queries/shifts';
import { useSession } from '../account/useSession';
import { useStoreQuery } from '../data/useStoreQuery';

export function useActiveShift(): UseQueryResult<Local<'shift'> | null> {
  const { user } = useSession();
  return useStoreQuery(['activeShift'], ['shift'], (tx) => activeShift(tx, user.id));
}
