import type { Instant } from '@patrol/core';
import type { Tx } from '../../store/database';
import { findRecords, type Local } from '../../store/records';
import { saved } from '../../store/saved';

export async function activeShift(tx: Tx, userId: string): Promise<Local<'shift'> | null> {
  const filter = { ownerId: userId, status: 'active', order: 'newest', limit: 1 } as const;
  return (await findRecords(tx, 'shift', filter))[0] ?? null;
}

/** The shift that was started on this device, or that the user asked it to record. */
export const savedCarriedShift = saved<{ id: string; since: Instant }>('carriedShift');
