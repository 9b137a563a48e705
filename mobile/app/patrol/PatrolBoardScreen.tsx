import type { PatrolPhase } from '@patrol/core';
import { addDays } from 'date-fns';
import { useState, type ReactElement } from 'react';
import { PHASE_PILLS } from '@/components/patrol/icons';
import { PatrolCard } from '@/components/patrol/PatrolCard';
import { NoRecords } from '@/components/sync/NoRecords';
import { Button, Chips, IconButton, List, Row, Screen, Text } from '@/components/ui';
import { usePatrolsOfDay, type PatrolWithState } from '@/lib/hooks/patrol/usePatrolsOfDay';
import { useDirectory } from '@/lib/hooks/data/useRecords';
import { useIsSupervisor, useSession } from '@/lib/hooks/account/useSession';
import { dayOf } from '@/lib/utils/dates';
import type { ScreenProps } from '../navigation/routes';

/** What needs a supervisor's eye comes first. */
const ORDER: PatrolPhase[] = [
  'late',
  'missed',
  'ended_early',
  'early',
  'running',
  'due',
  'completed',
  'excused',
  'withdrawn',
];

const rankOf = ({ state: { phase, status } }: PatrolWithState): number =>
  phase === 'running' && status === 'missed' ? -1 : ORDER.indexOf(phase);

const inBoardOrder = (a: PatrolWithState, b: PatrolWithState): number =>
  rankOf(a) - rankOf(b) || Date.parse(a.patrol.dueFrom) - Date.parse(b.patrol.dueFrom);

export function PatrolBoardScreen({ navigation, route }: ScreenProps<'PatrolBoard'>): ReactElement {
  const { clock } = useSession();
  const [daysAhead, setDaysAhead] = useState(0);
  const [phase, setPhase] = useState<PatrolPhase | 'all'>(route.params?.phase ?? 'all');
  const day = +addDays(clock.now(), daysAhead);
  const { patrols, now, error, refetch } = usePatrolsOfDay({ day });
  const users = useDirectory('user');

  const inPhase = (wanted: typeof phase): PatrolWithState[] | undefined =>
    patrols?.filter(({ state }) => wanted === 'all' || state.phase === wanted);
  const options = (['all', ...ORDER] as const)
    .filter((value) => value === 'all' || value === phase || inPhase(value)?.length)
    .map((value) => ({
      value,
      label: [value === 'all' ? 'All' : PHASE_PILLS[value].name, inPhase(value)?.length]
        .join(' ')
        .trim(),
    }));
  const officerOf = ({ patrol }: PatrolWithState): string =>
    users[patrol.officerId]?.displayName ?? '';
  const assign = (): void => navigation.navigate('AssignmentEditor', {});

  return (
    <Screen
      title="Patrols"
      scroll={false}
      action={
        daysAhead !== 0 && <Button variant="plain" label="Today" onPress={() => setDaysAhead(0)} />
      }
      footer={
        useIsSupervisor() && <Button large icon="add" label="Assign patrol" onPress={assign} />
      }
    >
      <List
        items={inPhase(phase)?.sort(inBoardOrder)}
        keyOf={({ patrol }) => patrol.id}
        error={error}
        onRetry={refetch}
        search={{
          label: 'Search by property or officer',
          textOf: (item) => `${item.propertyName} ${officerOf(item)}`,
        }}
        header={
          <>
            <Row>
              <IconButton
                outlined
                icon="chevron-left"
                label="Previous day"
                repeats
                onPress={() => setDaysAhead(daysAhead - 1)}
              />
              <Text variant="heading" align="center" grow>
                {dayOf(day, now)}
              </Text>
              <IconButton
                outlined
                icon="chevron-right"
                label="Next day"
                repeats
                onPress={() => setDaysAhead(daysAhead + 1)}
              />
            </Row>
            <Chips label="Status" options={options} value={phase} onChange={setPhase} />
          </>
        }
        empty={
          <NoRecords
            icon="route"
            title={patrols?.length ? 'None with this status' : 'No patrols on this day'}
            message={
              patrols?.length
                ? 'Choose another status or day.'
                : 'Assign one, or choose another day.'
            }
          />
        }
        renderItem={(item) => (
          <PatrolCard
            {...item}
            now={now}
            officerName={officerOf(item)}
            onPress={() => navigation.navigate('PatrolDetail', { id: item.patrol.id })}
          />
        )}
      />
    </Screen>
  );
}
