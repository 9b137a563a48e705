import {
  belongsToDay,
  newAssignment,
  patrolState,
  toInstant,
  type PatrolState,
} from '@patrol/core';
import type { Local } from '@/lib/services/store/records';
import { supervisedDay } from '@/lib/services/work/queries/patrols';
import { startOfDay, subDays } from 'date-fns';
import { useRecords } from '../data/useRecords';

export interface UncoveredWithState {
  uncovered: Local<'uncovered'>;
  state: PatrolState;
}

/** The visits of a board's day that have no officer, each judged as an unstarted assignment is. */
export function useUncoveredOfDay(day: number, now: number): UncoveredWithState[] {
  const from = toInstant(+subDays(startOfDay(day), 1));
  const span = supervisedDay(day, now);
  return (useRecords('uncovered', { from }).data ?? []).flatMap((uncovered) => {
    const visit = newAssignment(uncovered.id, { ...uncovered, officerId: '' }, uncovered.dueFrom);
    if (!belongsToDay(visit, span, now)) return [];
    return { uncovered, state: patrolState(visit, visit.tally, now) };
  });
}
