import { useState } from 'react';
import type { Local } from '@/lib/services/store/records';
import { useRecords } from '../data/useRecords';

const PAGE = 50;

interface ShiftHistory {
  shifts: Local<'shift'>[] | undefined;
  error: Error | null;
  showMore: () => void;
}

/** Newest first, a page at a time. */
export function useShiftHistory(ownerId: string | undefined): ShiftHistory {
  const [limit, setLimit] = useState(PAGE);
  const { data, error } = useRecords('shift', { ownerId, order: 'newest', limit });
  // The last page stays while the next is read, or the list would lose its place.
  const [shifts, setShifts] = useState(data);
  if (data && data !== shifts) setShifts(data);
  return { shifts, error, showMore: () => void (data?.length === limit && setLimit(limit + PAGE)) };
}
