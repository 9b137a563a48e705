import { isAssignment, type ConcernType } from '@patrol/core';
import type { Action } from '@/components/ui';
import { useAppNavigation } from '@/lib/hooks/ui/useAppNavigation';
import type { ConcernView } from '@/lib/services/work/queries/concerns';

/** The way to the screen that settles a concern. */
export function useRemedy({ concern, visit, count }: ConcernView): Action {
  const { navigate } = useAppNavigation();
  const { beat, type } = concern;
  const board = (phase: 'due' | 'missed'): Action => ({
    label: 'See visits',
    onPress: () => navigate('PatrolBoard', { phase }),
  });
  const week = { label: 'See the week', onPress: () => navigate('Week') };
  const open = visit && {
    label: 'Open visit',
    onPress: () =>
      navigate(isAssignment(visit) ? 'PatrolDetail' : 'UncoveredVisit', { id: visit.id }),
  };
  const cover = beat && {
    label: 'Find cover',
    onPress: () => navigate('Cover', { beatId: beat.id, date: beat.date }),
  };
  const only = count === 1 ? open : null;
  const remedies: Record<ConcernType, Action> = {
    shift_not_started: cover ?? week,
    visits_left: cover ?? only ?? board('due'),
    visit_at_risk: open ?? board('due'),
    visit_missed: only ?? (concern.userId ? board('missed') : (open ?? week)),
    uncovered: cover ?? open ?? week,
  };
  return remedies[type];
}
