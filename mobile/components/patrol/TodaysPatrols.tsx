import { nightProgress, patrolState, SECOND } from '@patrol/core';
import { useState, type ReactElement } from 'react';
import { NoRecords } from '@/components/sync/NoRecords';
import { Button, ErrorState, ProgressBar, Row, Section } from '@/components/ui';
import { useIsSupervisor } from '@/lib/hooks/account/useSession';
import { useNight } from '@/lib/hooks/night/useNight';
import { useOpenPatrol } from '@/lib/hooks/patrol/useOpenPatrol';
import { useAppNavigation } from '@/lib/hooks/ui/useAppNavigation';
import { useServerNow } from '@/lib/hooks/ui/useNow';
import { PatrolCard } from './PatrolCard';

/** A mobile patrol has dozens of calls a night, and Home has other things to show. */
const SHOWN_AT_FIRST = 6;
/** On a beat the large button leads, and the list need only show what follows. */
const SHOWN_OF_A_BEAT = 3;

export function TodaysPatrols(): ReactElement {
  const { data: night, error, refetch } = useNight();
  const now = useServerNow(15 * SECOND);
  const navigation = useAppNavigation();
  const open = useOpenPatrol();
  const [showAll, setShowAll] = useState(false);
  const plainTitle = useIsSupervisor() ? 'Your own patrols' : "Today's patrols";

  const { visits = [], beatName = null, goesOn = false } = night ?? {};
  const onBeat = beatName !== null;
  const shown = showAll ? visits : visits.slice(0, onBeat ? SHOWN_OF_A_BEAT : SHOWN_AT_FIRST);
  const { done, missed, total } = nightProgress(
    visits.map(({ patrol, tally }) => ({ ...patrol, tally })),
    now,
  );
  const progress = `${done} of ${total} done${missed ? `, ${missed} missed` : ''}`;

  return (
    <Section
      title={onBeat ? `Tonight: ${beatName}` : plainTitle}
      meta={onBeat ? progress : undefined}
    >
      {onBeat && <ProgressBar value={done} max={total} label="Visits done" />}
      {error && <ErrorState error={error} onRetry={() => refetch()} />}
      {night && !visits.length && (
        <NoRecords compact icon="route" title="No patrols assigned today." />
      )}
      {shown.map((item) => (
        <PatrolCard
          key={item.patrol.id}
          {...item}
          state={patrolState(item.patrol, item.tally, now)}
          now={now}
          onPress={() => open(item.patrol)}
        />
      ))}
      {visits.length > shown.length && (
        <Button
          variant="plain"
          label={`Show ${visits.length - shown.length} more`}
          onPress={() => setShowAll(true)}
        />
      )}
      {(goesOn || onBeat) && (
        <Row wrap justify="center" gap="lg">
          {goesOn && (
            <Button
              variant="plain"
              label="Coming week"
              onPress={() => navigation.navigate('ComingWeek')}
            />
          )}
          {onBeat && (
            <Button
              variant="plain"
              label="Unplanned patrol"
              onPress={() => navigation.navigate('UnplannedPatrol')}
            />
          )}
        </Row>
      )}
    </Section>
  );
}
