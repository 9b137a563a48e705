import type { Tx } from '../../store/database';
import { queuedEntries } from '../../store/outbox';
import { savedRestore } from '../../sync/epoch';

/** Null unless a restore waits for this supervisor's check. The list is whole once none is to return. */
export async function readRestoreCheck(tx: Tx): Promise<{ accountsToReturn: number } | null> {
  if (!(await savedRestore.read(tx))?.pending) return null;
  const returning = (await queuedEntries(tx)).filter(
    ({ kind, op, error }) => kind === 'user' && op.type === 'return' && !error,
  );
  return { accountsToReturn: new Set(returning.map(({ id }) => id)).size };
}
