import type { Property } from '@patrol/core';
import { memo, useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { NoRecords } from '@/components/sync/NoRecords';
import { OfficerRow } from '@/components/tracking/OfficerRow';
import { OverviewMap } from '@/components/tracking/OverviewMap';
import {
  Button,
  EmptyState,
  List,
  ListRow,
  Notice,
  Screen,
  SearchBox,
  searchItems,
  Section,
} from '@/components/ui';
import { useAppNavigation } from '@/lib/hooks/ui/useAppNavigation';
import { useAtDesk } from '@/lib/hooks/ui/useAtDesk';
import { useHomeState } from '@/lib/hooks/home/useHomeState';
import { useOfficersOnDuty, type OfficerOnDuty } from '@/lib/hooks/tracking/useOfficersOnDuty';
import { useDirectory, useDirectoryQuery } from '@/lib/hooks/data/useRecords';
import { useIsSupervisor } from '@/lib/hooks/account/useSession';
import { compareNames } from '@/lib/utils/compareNames';

interface Heading {
  title: string;
  count: number;
  ifNone: string;
}

type Line = { id: string } & (Heading | { officer: OfficerOnDuty } | { property: Property });

const SIDE_LIST_WIDTH = 380;

const HeadingLine = memo(function HeadingLine({ title, count, ifNone }: Heading): ReactElement {
  return (
    <Section title={title} meta={String(count)}>
      {count === 0 && <NoRecords compact icon="info-outline" title={ifNone} />}
    </Section>
  );
});

const PropertyLine = memo(function PropertyLine({
  property: { id, name, address },
  client,
}: {
  property: Property;
  client: string | undefined;
}): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon="apartment"
      title={name}
      detail={[client, address].filter(Boolean).join(' · ')}
      onPress={() => navigation.navigate('Property', { id })}
    />
  );
});

function Overview({ atDesk }: { atDesk: boolean }): ReactElement {
  const supervises = useIsSupervisor();
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed).trim();
  const { data: directory, error, refetch } = useDirectoryQuery('property');
  const clients = useDirectory('client');
  const awaited = useHomeState()?.awaitsFirstSync;
  const duty = useOfficersOnDuty();

  const active = useMemo(
    () =>
      Object.values(directory ?? {})
        .filter((p) => p.active)
        .sort((a, b) => compareNames(a.name, b.name)),
    [directory],
  );
  const properties = useMemo(
    () =>
      searchItems(
        active,
        query,
        (p) => `${p.name} ${p.address} ${clients[p.clientId]?.name ?? ''}`,
      ),
    [active, clients, query],
  );
  const officers = searchItems(duty.officers ?? [], query, ({ name }) => name);

  const heading = (title: string, count: number, ifNone: string): Line[] =>
    query && !count ? [] : [{ id: title, title, count, ifNone }];
  const lines: Line[] = [
    ...(duty.officers ? heading('On duty', officers.length, 'Nobody is on shift.') : []),
    ...officers.map((officer) => ({ id: officer.shiftId, officer })),
    ...heading('Properties', properties.length, 'No properties yet.'),
    ...properties.map((property) => ({ id: property.id, property })),
  ];

  function renderLine(line: Line): ReactElement {
    if ('officer' in line)
      return <OfficerRow officer={line.officer} properties={active} now={duty.now} />;
    if ('property' in line)
      return <PropertyLine {...line} client={clients[line.property.clientId]?.name} />;
    return <HeadingLine {...line} />;
  }

  const shown = {
    properties,
    officers,
    now: duty.now,
    fitKey: `${query} ${active.length > 0} ${Boolean(duty.officers)}`,
  };
  const list = (
    <List
      items={directory && !awaited ? lines : undefined}
      error={error}
      onRetry={() => refetch()}
      keyOf={({ id }) => id}
      renderItem={renderLine}
      empty={
        <EmptyState icon="search-off" title="No matches" message="Try fewer or other words." />
      }
      header={
        <>
          <SearchBox
            label={supervises ? 'Search officers, properties' : 'Search properties'}
            value={typed}
            onChange={setTyped}
          />
          {/* On a phone the keyboard leaves room for the matches or the map, not both. */}
          {!atDesk && !query && <OverviewMap {...shown} />}
          {duty.error && (
            <Notice
              tone="warning"
              title="Positions are not up to date"
              message={duty.error.message}
            />
          )}
        </>
      }
    />
  );
  return (
    <View style={styles.panes}>
      {atDesk && <OverviewMap fill {...shown} />}
      <View style={atDesk ? styles.side : styles.whole}>{list}</View>
    </View>
  );
}

export function MapScreen(): ReactElement {
  const navigation = useAppNavigation();
  const atDesk = useAtDesk();
  return (
    <Screen
      title="Map"
      wide={atDesk}
      scroll={false}
      action={
        <Button
          variant="plain"
          icon="history"
          label="Shifts"
          onPress={() => navigation.navigate('Shifts')}
        />
      }
    >
      <Overview atDesk={atDesk} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  side: { width: SIDE_LIST_WIDTH },
  whole: { flex: 1 },
});
