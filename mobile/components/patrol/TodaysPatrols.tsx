import { isUnderWay } from '@patrol/core';
import { useState, type ReactElement } from 'react';
import { NoRecords } from '@/components/sync/NoRecords';
import { Button, ErrorState, Section } from '@/components/ui';
import { useOpenPatrol } from '@/lib/hooks/patrol/useOpenPatrol';
import { usePatrolsOfDay, type PatrolWithState } from '@/lib/hooks/patrol/usePatrolsOfDay';
import { useIsSupervisor, useSession } from '@/lib/hooks/account/useSession';
import { PatrolCard } from './PatrolCard';

/** A mobile patrol has dozens of calls a night, and Home has other things to show. */
const SHOWN_AT_FIRST = 6;

export function TodaysPatrols(): ReactElement {
  const { patrols, now, error, refetch } = usePatrolsOfDay({ officerId: useSession().user.id });
  const open = useOpenPatrol();
  const [showAll, setShowAll] = useState(false);

  const urgency = ({ patrol, state }: PatrolWithState): number =>
    isUnderWay(patrol, now) ? 0 : state.phase === 'due' ? 1 : 2;
  const listed = (patrols ?? [])
    .filter(({ state }) => state.phase !== 'withdrawn')
    .sort((a, b) => urgency(a) - urgency(b) || a.patrol.dueFrom.localeCompare(b.patrol.dueFrom));
  const shown = showAll ? listed : listed.slice(0, SHOWN_AT_FIRST);

  return (
    <Section title={useIsSupervisor() ? 'Your own patrols' : "Today's patrols"}>
      {error && <ErrorState error={error} onRetry={refetch} />}
      {patrols && !listed.length && (
        <NoRecords compact icon="route" title="No patrols assigned today." />
      )}
      {shown.map((item) => (
        <PatrolCard key={item.patrol.id} {...item} now={now} onPress={() => open(item.patrol)} />
      ))}
      {listed.length > shown.length && (
        <Button
          variant="plain"
          label={`Show ${listed.length - shown.length} more`}
          onPress={() => setShowAll(true)}
        />
      )}
    </Section>
  );
}
