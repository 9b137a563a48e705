import { readLooseEnds, type LooseEnds } from '@/lib/services/work/queries/looseEnds';
import { readPending, type Pending } from '@/lib/services/work/queries/pending';
import { activeShift } from '@/lib/services/work/queries/shifts';
import { useSession } from '../account/useSession';

export interface Leaving extends LooseEnds {
  onShift: boolean;
  pending: Pending;
}

/** Reads, at the moment of asking, what going off duty would leave behind. */
export function useLooseEnds(): () => Promise<Leaving> {
  const { store, user, clock } = useSession();
  return () =>
    store.read(async (tx) => ({
      ...(await readLooseEnds(tx, user, clock.now())),
      onShift: (await activeShift(tx, user.id)) !== null,
      pending: await readPending(tx),
    }));
}
