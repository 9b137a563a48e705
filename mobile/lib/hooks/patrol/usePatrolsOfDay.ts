import { MINUTE, patrolState, SECOND, type PatrolState } from '@patrol/core';
import { startOfDay } from 'date-fns';
import { useEffect, useRef } from 'react';
import { readPatrolsOfDay, type ListedPatrol } from '@/lib/services/work/queries/patrols';
import { useServerNow } from '../ui/useNow';
import { useSession } from '../account/useSession';
import { useStoreQuery } from '../data/useStoreQuery';

export type PatrolWithState = ListedPatrol & { state: PatrolState };

interface PatrolsOfDay {
  patrols: PatrolWithState[] | undefined;
  now: number;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

/** With no `day`, today's, also after midnight. With no officer, everyone's. */
export function usePatrolsOfDay({
  day,
  officerId,
}: {
  day?: number;
  officerId?: string;
}): PatrolsOfDay {
  const session = useSession();
  const now = useServerNow(15 * SECOND);
  const { data, error, refetch } = useStoreQuery(
    ['patrolsOfDay', day && +startOfDay(day), officerId],
    ['assignment', 'scan', 'alarm', 'property'],
    (tx) => readPatrolsOfDay(tx, session, day ?? session.clock.now(), officerId),
  );
  // Time alone brings a patrol into today, with no record changing.
  const readAt = useRef(now);
  useEffect(() => {
    if (Math.abs(now - readAt.current) < MINUTE) return;
    readAt.current = now;
    void refetch();
  }, [now, refetch]);

  const patrols = data?.map((listed) => ({
    ...listed,
    state: patrolState(listed.patrol, listed.tally, now),
  }));
  return { patrols, now, error, refetch };
}
