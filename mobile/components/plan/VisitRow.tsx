import { isAssignment, patrolState, visitOutcome, workOf, type Visit } from '@patrol/core';
import type { ReactElement } from 'react';
import { PHASE_PILLS } from '@/components/patrol/icons';
import { ListRow, Pill } from '@/components/ui';
import { useDirectory } from '@/lib/hooks/data/useRecords';
import { useServiceKinds } from '@/lib/hooks/data/useServiceKinds';
import { useAppNavigation } from '@/lib/hooks/ui/useAppNavigation';
import { timeOfDay } from '@/lib/utils/dates';

export function VisitPill({ visit, now }: { visit: Visit; now: number }): ReactElement {
  if (isAssignment(visit)) {
    const { phase, label } = patrolState(visit, visit.tally, now);
    return <Pill {...PHASE_PILLS[phase]} label={label} />;
  }
  const outcome = visitOutcome(visit, now);
  if (outcome === 'withdrawn') return <Pill {...PHASE_PILLS.withdrawn} label="Withdrawn" />;
  if (outcome === 'missed') return <Pill {...PHASE_PILLS.missed} label="Missed, uncovered" />;
  // It was given an officer on this device, and the server has yet to hear of it.
  if (visit.officerId) return <Pill {...PHASE_PILLS.due} label="Due" />;
  return <Pill label="Uncovered" icon="person-off" tone="danger" />;
}

interface VisitRowProps {
  visit: Visit;
  now: number;
  /** The officer who goes without saying. */
  usualOfficerId: string | null;
}

export function VisitRow({ visit, now, usualOfficerId }: VisitRowProps): ReactElement {
  const { labelOf } = useServiceKinds();
  const { id, propertyId, officerId, dueFrom, dueTo } = visit;
  const { navigate } = useAppNavigation();
  const users = useDirectory('user');
  const other = officerId && officerId !== usualOfficerId && users[officerId]?.displayName;
  const window = `${timeOfDay(dueFrom)}–${timeOfDay(dueTo)}`;
  return (
    <ListRow
      title={useDirectory('property')[propertyId]?.name ?? 'Property'}
      detail={[`${labelOf(workOf(visit))} ${window}`, other].filter(Boolean).join(' · ')}
      trailing={<VisitPill visit={visit} now={now} />}
      onPress={() => navigate(isAssignment(visit) ? 'PatrolDetail' : 'UncoveredVisit', { id })}
    />
  );
}
