import type { PatrolPhase, Visit } from '@patrol/core';
import { addDays } from 'date-fns';
import { useState, type ReactElement } from 'react';
import { PHASE_PILLS } from '@/components/patrol/icons';
import { PatrolCard } from '@/components/patrol/PatrolCard';
import { UncoveredCard } from '@/components/plan/UncoveredCard';
import { NoRecords } from '@/components/sync/NoRecords';
import { Button, Chips, IconButton, List, Row, Screen, Text } from '@/components/ui';
import { usePatrolsOfDay, type PatrolWithState } from '@/lib/hooks/patrol/usePatrolsOfDay';
import { useUncoveredOfDay, type UncoveredWithState } from '@/lib/hooks/plan/useUncoveredOfDay';
import { useDirectory } from '@/lib/hooks/data/useRecords';
import { useIsSupervisor, useSession } from '@/lib/hooks/account/useSession';
import { dayOf } from '@/lib/utils/dates';
import type { ScreenProps } from '../navigation/routes';

type Entry = PatrolWithState | UncoveredWithState;
type Phase = PatrolPhase | 'uncovered';

/** What needs a supervisor's eye comes first. */
const ORDER: Phase[] = [
  'uncovered',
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

const NAMES = { all: { name: 'All' }, uncovered: { name: 'Uncovered' }, ...PHASE_PILLS };

const visitOf = (entry: Entry): Visit => ('patrol' in entry ? entry.patrol : entry.uncovered);

const phaseOf = (entry: Entry): Phase =>
  entry.state.phase === 'due' && !visitOf(entry).officerId ? 'uncovered' : entry.state.phase;

const rankOf = (entry: Entry): number =>
  entry.state.phase === 'running' && entry.state.status === 'missed'
    ? -1
    : ORDER.indexOf(phaseOf(entry));

const inBoardOrder = (a: Entry, b: Entry): number =>
  rankOf(a) - rankOf(b) || Date.parse(visitOf(a).dueFrom) - Date.parse(visitOf(b).dueFrom);

export function PatrolBoardScreen({ navigation, route }: ScreenProps<'PatrolBoard'>): ReactElement {
  const { clock } = useSession();
  const [daysAhead, setDaysAhead] = useState(0);
  const [phase, setPhase] = useState<Phase | 'all'>(route.params?.phase ?? 'all');
  const day = +addDays(clock.now(), daysAhead);
  const { patrols: assigned, now, error, refetch } = usePatrolsOfDay({ day });
  const uncovered = useUncoveredOfDay(day, now);
  const patrols = assigned && [...assigned, ...uncovered];
  const properties = useDirectory('property');
  const users = useDirectory('user');

  const inPhase = (wanted: typeof phase): Entry[] | undefined =>
    patrols?.filter((entry) => wanted === 'all' || phaseOf(entry) === wanted);
  const options = (['all', ...ORDER] as const)
    .filter((value) => value === 'all' || value === phase || inPhase(value)?.length)
    .map((value) => ({
      value,
      label: [NAMES[value].name, inPhase(value)?.length].join(' ').trim(),
    }));
  const officerOf = (entry: Entry): string =>
    users[visitOf(entry).officerId ?? '']?.displayName ?? '';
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
        keyOf={(entry) => ('patrol' in entry ? entry.patrol.id : `uncovered ${entry.uncovered.id}`)}
        error={error}
        onRetry={refetch}
        search={{
          label: 'Search by property or officer',
          textOf: (item) => `${properties[visitOf(item).propertyId]?.name} ${officerOf(item)}`,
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
        renderItem={(item) =>
          'uncovered' in item ? (
            <UncoveredCard
              visit={item.uncovered}
              now={now}
              onPress={() => navigation.navigate('UncoveredVisit', { id: item.uncovered.id })}
            />
          ) : (
            <PatrolCard
              {...item}
              now={now}
              officerName={officerOf(item)}
              onPress={() => navigation.navigate('PatrolDetail', { id: item.patrol.id })}
            />
          )
        }
      />
    </Screen>
  );
}
