import type { Property } from '@patrol/core';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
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
import { useAppNavigation } from '@/lib/hooks/useAppNavigation';
import { useAtDesk } from '@/lib/hooks/useAtDesk';
import { useHomeState } from '@/lib/hooks/useHomeState';
import { useOfficersOnDuty, type OfficerOnDuty } from '@/lib/hooks/useOfficersOnDuty';
import { useDirectory, useRecords } from '@/lib/hooks/useRecords';
import { useIsSupervisor } from '@/lib/hooks/useSession';

type Line =
  | { id: string; title: string; count: number; ifNone: string }
  | { id: string; officer: OfficerOnDuty }
  | { id: string; property: Property };

const SIDE_LIST_WIDTH = 380;

export function MapScreen(): ReactElement {
  const navigation = useAppNavigation();
  const supervises = useIsSupervisor();
  const atDesk = useAtDesk();
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed).trim();
  const { data: held, error, refetch } = useRecords('property');
  const clients = useDirectory('client');
  const awaited = useHomeState()?.awaitsFirstSync;
  const duty = useOfficersOnDuty();

  const active = useMemo(
    () => (held ?? []).filter((p) => p.active).sort((a, b) => a.name.localeCompare(b.name)),
    [held],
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
    if ('property' in line) {
      const { id, name, address, clientId } = line.property;
      return (
        <ListRow
          icon="apartment"
          title={name}
          detail={[clients[clientId]?.name, address].filter(Boolean).join(' · ')}
          onPress={() => navigation.navigate('Property', { id })}
        />
      );
    }
    return (
      <Section title={line.title} meta={String(line.count)}>
        {line.count === 0 && <EmptyState compact icon="info-outline" title={line.ifNone} />}
      </Section>
    );
  }

  const shown = {
    properties,
    officers,
    now: duty.now,
    fitKey: `${query} ${active.length > 0} ${Boolean(duty.officers)}`,
  };
  const list = (
    <List
      items={held && !awaited ? lines : undefined}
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
      <View style={styles.panes}>
        {atDesk && <OverviewMap fill {...shown} />}
        <View style={atDesk ? styles.side : styles.whole}>{list}</View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  side: { width: SIDE_LIST_WIDTH },
  whole: { flex: 1 },
});
