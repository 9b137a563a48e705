import { isWalkable, type Assignment } from '@patrol/core';
import { activeShift } from '@/lib/services/work/queries/shifts';
import { confirm } from '@/lib/stores/dialog';
import { useAppNavigation } from '../ui/useAppNavigation';
import { useSession } from '../account/useSession';
import { useStartShift } from '../shift/useStartShift';

/** Opens one's own patrol: its run, which needs a shift, or its record once it is over. */
export function useOpenPatrol(): (patrol: Assignment) => Promise<void> {
  const { user, store, clock } = useSession();
  const navigation = useAppNavigation();
  const startShift = useStartShift();
  return async (patrol) => {
    const { id } = patrol;
    if (!isWalkable(patrol, clock.now())) return navigation.navigate('PatrolDetail', { id });
    if (!(await store.read((tx) => activeShift(tx, user.id)))) {
      const wanted = await confirm({
        title: 'Start your shift first',
        message: 'A patrol needs an active shift. Your position is recorded until you end it.',
        confirmLabel: 'Start shift',
      });
      if (!wanted || !(await startShift())) return;
    }
    navigation.navigate('PatrolRun', { id }, { pop: true });
  };
}
