import { canBeClosed, isPast, isPatrol, type Assignment } from '@patrol/core';
import type { Action } from '@/components/ui';
import { editSetup } from '@/lib/services/work/commands/setup';
import { useIsSupervisor } from '../account/useSession';
import { useAction } from '../ui/useAction';
import { useAppNavigation } from '../ui/useAppNavigation';

/** How a supervisor can still change who does a visit, or whether anyone does. */
export function useSupervisorSteps(visit: Assignment, now: number): Action[] {
  const { id, withdrawn } = visit;
  const { navigate } = useAppNavigation();
  const edit = useAction(editSetup<'assignment'>, 'Put back');
  if (!useIsSupervisor()) return [];
  if (canBeClosed(visit)) {
    const onPress = (): void => navigate('CloseVisit', { id });
    return [{ label: 'Hand over or close', icon: 'swap-horiz', onPress }];
  }
  if (isPast(visit, now)) return [];
  if (withdrawn) {
    const putBack = (): Promise<void> => edit('assignment', id, { withdrawn: false });
    return [{ label: 'Put back', icon: 'undo', onPress: putBack }];
  }
  const label = isPatrol(visit) ? 'Edit patrol' : 'Edit visit';
  return [{ label, icon: 'edit', onPress: () => navigate('AssignmentEditor', { id }) }];
}
