import { findRecords, type Local } from '@/lib/services/store/records';
import { useStorePages, type StorePages } from '../data/useStoreQuery';

export const useShiftHistory = (ownerId: string | undefined): StorePages<Local<'shift'>> =>
  useStorePages(['shiftHistory', ownerId], ['shift'], (tx, limit) =>
    findRecords(tx, 'shift', { ownerId, order: 'newest', limit }),
  );
