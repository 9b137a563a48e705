import { startUnplannedPatrol } from '@/lib/services/work/commands/visits';
import { confirm } from '@/lib/stores/dialog';
import { useRequireShift } from '../patrol/useOpenPatrol';
import { useAction } from '../ui/useAction';
import { useAppNavigation } from '../ui/useAppNavigation';
import type { UnplannedPlace } from '@/lib/services/work/queries/night';

/** It is on record from its start, so a stray tap must not make one. */
export function useStartUnplanned(): (place: UnplannedPlace) => Promise<void> {
  const navigation = useAppNavigation();
  const requireShift = useRequireShift();
  const start = useAction(startUnplannedPatrol);
  return async ({ property, underWayId }) => {
    const wanted =
      underWayId !== undefined ||
      (await confirm({
        title: 'Start an unplanned patrol?',
        message: `It is recorded as an extra patrol of ${property.name}, and counts for none of your planned visits.`,
        confirmLabel: 'Start patrol',
      }));
    if (!wanted || !(await requireShift())) return;
    navigation.navigate('PatrolRun', { id: await start(property.id) });
  };
}
