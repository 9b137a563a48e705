import type { UseQueryResult } from '@tanstack/react-query';
import type { Held } from '@/lib/services/store/records';
import { activeShift } from '@/lib/services/work/shifts';
import { useSession } from './useSession';
import { useStoreQuery } from './useStoreQuery';

export function useActiveShift(): UseQueryResult<Held<'shift'> | null> {
  const { user } = useSession();
  return useStoreQuery(['activeShift'], ['shift'], (tx) => activeShift(tx, user.id));
}
