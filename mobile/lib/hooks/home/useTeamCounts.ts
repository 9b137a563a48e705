import { belongsToDay, DAY, MINUTE, patrolState, toInstant } from '@patrol/core';
import { startOfDay } from 'date-fns';
import { countRecords, findRecords } from '@/lib/services/store/records';
import { supervisedDay } from '@/lib/services/work/queries/patrols';
import { useUncoveredOfDay } from '../plan/useUncoveredOfDay';
import { useServerNow } from '../ui/useNow';
import { useStoreQuery } from '../data/useStoreQuery';

interface TeamCounts {
  onDuty: number;
  running: number;
  /** Of those running. */
  overdue: number;
  missed: number;
}

/** One that is checked in everywhere is still running until its officer finishes it. */
const COUNTED = ['in_progress', 'missed', 'completed'];

/** Patrols are counted as today's board counts them. */
export function useTeamCounts(): TeamCounts | undefined {
  const now = useServerNow(MINUTE);
  const today = supervisedDay(now, now);
  const from = toInstant(+startOfDay(now) - DAY);
  const { data } = useStoreQuery(['teamCounts', from], ['shift', 'assignment'], async (tx) => ({
    onDuty: await countRecords(tx, 'shift', { status: 'active' }),
    patrols: await findRecords(tx, 'assignment', { status: COUNTED, from }),
  }));
  const uncovered = useUncoveredOfDay(now, now).map(({ state }) => state);
  if (!data) return undefined;
  const states = data.patrols
    .filter((patrol) => belongsToDay(patrol, today, now))
    .map((patrol) => patrolState(patrol, patrol.tally, now));
  const running = states.filter(({ phase }) => phase === 'running');
  return {
    onDuty: data.onDuty,
    running: running.length,
    overdue: running.filter(({ status }) => status === 'missed').length,
    missed: [...states, ...uncovered].filter(({ phase }) => phase === 'missed').length,
  };
}
