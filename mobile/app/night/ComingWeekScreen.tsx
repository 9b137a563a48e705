import { plural, workOf, type Assignment } from '@patrol/core';
import { format, parseISO } from 'date-fns';
import { useMemo, useState, type ReactElement } from 'react';
import { EmptyState, List, ListRow, Meta, Screen, Stack, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { useServiceKinds } from '@/lib/hooks/data/useServiceKinds';
import { useComingWeek } from '@/lib/hooks/night/useNight';
import type { ListedPatrol } from '@/lib/services/work/queries/patrols';
import { timeOfDay } from '@/lib/utils/dates';

interface ComingNight {
  date: string;
  visits: ListedPatrol[];
}

const dateOf = ({ beatDate, night, dueFrom }: Assignment): string =>
  beatDate ?? night ?? format(dueFrom, 'yyyy-MM-dd');

function byNight(visits: ListedPatrol[]): ComingNight[] {
  const dates = [...new Set(visits.map(({ patrol }) => dateOf(patrol)))].sort();
  return dates.map((date) => ({
    date,
    visits: visits.filter(({ patrol }) => dateOf(patrol) === date),
  }));
}

function summary({ visits }: ComingNight): string {
  const beats = new Set(visits.flatMap(({ patrol }) => patrol.beatName ?? []));
  const times = visits.flatMap(({ patrol }) => [patrol.dueFrom, patrol.dueTo]).sort();
  const hours = [times[0], times.at(-1)].flatMap((at) => (at ? timeOfDay(at) : [])).join(' – ');
  return [...beats, plural(visits.length, 'visit'), hours].join(' · ');
}

function NightRow({ night }: { night: ComingNight }): ReactElement {
  const { labelOf } = useServiceKinds();
  const [open, setOpen] = useState(false);
  return (
    <ListRow
      title={format(parseISO(night.date), 'EEEE d MMM')}
      detail={summary(night)}
      onPress={() => setOpen(!open)}
    >
      {open &&
        night.visits.map(({ patrol, propertyName }) => (
          <Stack key={patrol.id} gap="none" style={{ marginTop: space.sm }}>
            <Text>{propertyName}</Text>
            <Meta>
              {`${labelOf(workOf(patrol))} · ${timeOfDay(patrol.dueFrom)} – ${timeOfDay(patrol.dueTo)}`}
            </Meta>
          </Stack>
        ))}
    </ListRow>
  );
}

export function ComingWeekScreen(): ReactElement {
  const { data, error, refetch } = useComingWeek();
  const nights = useMemo(() => data && byNight(data), [data]);
  return (
    <Screen title="Coming week" subtitle="Tap a night for its visits" scroll={false}>
      <List
        divided
        items={nights}
        error={error}
        onRetry={refetch}
        keyOf={({ date }) => date}
        renderItem={(night) => <NightRow night={night} />}
        empty={<EmptyState icon="event-available" title="Nothing is planned for you this week." />}
      />
    </Screen>
  );
}
