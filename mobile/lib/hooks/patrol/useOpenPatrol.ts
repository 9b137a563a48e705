import { isPatrol, isWalkable, type Assignment } from '@patrol/core';
import { activeShift } from '@/lib/services/work/queries/shifts';
import { confirm } from '@/lib/stores/dialog';
import { useAppNavigation } from '../ui/useAppNavigation';
import { useSession } from '../account/useSession';
import { useStartShift } from '../shift/useStartShift';

/** Offers to start a shift if there is none. False if there is still none afterwards. */
export function useRequireShift(): (work?: string) => Promise<boolean> {
  const { user, store } = useSession();
  const startShift = useStartShift();
  return async (work = 'patrol') => {
    if (await store.read((tx) => activeShift(tx, user.id))) return true;
    const wanted = await confirm({
      title: 'Start your shift first',
      message: `A ${work} needs an active shift. Your position is recorded until you end it.`,
      confirmLabel: 'Start shift',
    });
    return wanted && startShift();
  };
}

/** Opens one's own visit: its run or its form, which need a shift, or its record once it is over. */
export function useOpenPatrol(): (patrol: Assignment) => Promise<void> {
  const { clock } = useSession();
  const navigation = useAppNavigation();
  const requireShift = useRequireShift();
  return async (patrol) => {
    const { id } = patrol;
    if (!isWalkable(patrol, clock.now())) return navigation.navigate('PatrolDetail', { id });
    if (!(await requireShift(isPatrol(patrol) ? 'patrol' : 'visit'))) return;
    navigation.navigate(isPatrol(patrol) ? 'PatrolRun' : 'ServiceVisit', { id }, { pop: true });
  };
}
