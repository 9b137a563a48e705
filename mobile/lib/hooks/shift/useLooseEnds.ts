import { readLooseEnds, type LooseEnds } from '@/lib/services/work/queries/looseEnds';
import { readPending, type Pending } from '@/lib/services/work/queries/pending';
import { isRecordedElsewhere } from '@/lib/services/work/queries/recordedElsewhere';
import { activeShift } from '@/lib/services/work/queries/shifts';
import { useSession } from '../account/useSession';

export interface Leaving extends LooseEnds {
  onShift: boolean;
  /** Another device carries the shift on, and with it the alarms and patrols. */
  goesOn: boolean;
  pending: Pending;
}

/** Reads, at the moment of asking, what going off duty would leave behind. */
export function useLooseEnds(thisDeviceOnly: boolean): () => Promise<Leaving> {
  const session = useSession();
  const { store, user } = session;
  return async () => {
    const goesOn = thisDeviceOnly && (await isRecordedElsewhere(session));
    return store.read(async (tx) => ({
      ...(goesOn ? { alarms: [], patrols: [] } : await readLooseEnds(tx, session)),
      onShift: (await activeShift(tx, user.id)) !== null,
      goesOn,
      pending: await readPending(tx),
    }));
  };
}
