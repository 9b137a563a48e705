import { rankResponders, type LatLng, type Readiness, type Responder } from '@patrol/core';
import { findRecords } from '@/lib/services/store/records';
import { patrolsUnderWay } from '@/lib/services/work/queries/patrols';
import { useAlarmNews } from './useAlarms';
import { usePositions } from '../tracking/usePositions';
import { useSession } from '../account/useSession';
import { useReadiness } from '../shift/useReadiness';
import { useStoreQuery } from '../data/useStoreQuery';

export interface Responders {
  /** Undefined while loading. */
  ranked: Responder[] | undefined;
  /** The server cannot be reached, so distances and contact times are old or missing. */
  stale: boolean;
  /** By user. */
  readiness: Record<string, Readiness>;
}

/** Who could be sent to this place. It needs no connection; positions are added when they come. */
export function useResponders(property: LatLng | null): Responders {
  const { clock } = useSession();
  const positions = usePositions();
  const readiness = useReadiness();
  const live = useAlarmNews().data?.live ?? [];
  const { data } = useStoreQuery(['roster'], ['user', 'shift', 'assignment'], async (tx) => ({
    users: await findRecords(tx, 'user'),
    activeShifts: await findRecords(tx, 'shift', { status: 'active' }),
    runningPatrols: await patrolsUnderWay(tx, clock.now()),
  }));
  const roster = data && {
    ...data,
    openAlarms: live.map(({ alarm }) => alarm),
    positions: positions.data ?? [],
    positionsAt: positions.dataUpdatedAt + clock.offsetMs,
  };
  return {
    ranked: roster && rankResponders(roster, property),
    stale: positions.isError,
    readiness,
  };
}
