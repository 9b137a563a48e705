import type { UseQueryResult } from '@tanstack/react-query';
import { findRecords, type Local } from '@/lib/services/store/records';
import { activeShift } from '@/lib/services/work/queries/shifts';
import { useSession } from '../account/useSession';
import { useStorePages, useStoreQuery, type StorePages } from '../data/useStoreQuery';

export function useActiveShift(): UseQueryResult<Local<'shift'> | null> {
  const { user } = useSession();
  return useStoreQuery(['activeShift'], ['shift'], (tx) => activeShift(tx, user.id));
}

export const useShiftHistory = (ownerId: string | undefined): StorePages<Local<'shift'>> =>
  useStorePages(['shiftHistory', ownerId], ['shift'], (tx, limit) =>
    findRecords(tx, 'shift', { ownerId, order: 'newest', limit }),
  );
