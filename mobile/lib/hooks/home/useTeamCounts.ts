import { belongsToDay, DAY, MINUTE, patrolState, toInstant } from '@patrol/core';
import { startOfDay } from 'date-fns';
import { countRecords, findRecords } from '@/lib/services/store/records';
import { supervisedDay } from '@/lib/services/work/queries/patrols';
import { useServerNow } from '../ui/useNow';
import { useStoreQuery } from '../data/useStoreQuery';

interface TeamCounts {
  onDuty: number;
  running: number;
  missed: number;
}

/** Patrols are counted as today's board counts them. */
export function useTeamCounts(): TeamCounts | undefined {
  const now = useServerNow(MINUTE);
  const today = supervisedDay(now, now);
  const from = toInstant(+startOfDay(now) - DAY);
  const { data } = useStoreQuery(['teamCounts', from], ['shift', 'assignment'], async (tx) => ({
    onDuty: await countRecords(tx, 'shift', { status: 'active' }),
    patrols: await findRecords(tx, 'assignment', { status: ['in_progress', 'missed'], from }),
  }));
  if (!data) return undefined;
  const phases = data.patrols
    .filter((patrol) => belongsToDay(patrol, today, now))
    .map((patrol) => patrolState(patrol, patrol.tally, now).phase);
  return {
    onDuty: data.onDuty,
    running: phases.filter((phase) => phase === 'running').length,
    missed: phases.filter((phase) => phase === 'missed').length,
  };
}
