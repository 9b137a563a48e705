import { isWalkable } from '@patrol/core';
import { useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import type { FlatList } from 'react-native';
import { useLatest } from '@/components/map/useLatest';
import { PatrolAbsent } from '@/components/patrol/PatrolAbsent';
import { RunFooter } from '@/components/patrol/RunFooter';
import { RunMap } from '@/components/patrol/RunMap';
import { RunNotices } from '@/components/patrol/RunNotices';
import { RunProgress } from '@/components/patrol/RunProgress';
import { GpsRow, UploadRow } from '@/components/patrol/RunStatus';
import { StopRow, stopSummary } from '@/components/patrol/StopRow';
import { TargetCard } from '@/components/patrol/TargetCard';
import { Card, EmptyState, List, ListRow, Notice, Screen, Section, Stack } from '@/components/ui';
import { useAppNavigation } from '@/lib/hooks/ui/useAppNavigation';
import { GuidanceContext, useLiveGuidance } from '@/lib/hooks/patrol/useGuidance';
import { usePatrol, type PatrolData } from '@/lib/hooks/patrol/usePatrol';
import { useSession } from '@/lib/hooks/account/useSession';
import { routeStops, stopName, type Stop } from '@/lib/utils/patrolStops';
import type { ScreenProps } from '../navigation/routes';

interface GuidedProps {
  stops: Stop[];
  pickedId: string | null;
  children: ReactNode;
}

/** Fixes arrive here, above children that it does not draw again. */
function Guided({ stops, pickedId, children }: GuidedProps): ReactElement {
  return <GuidanceContext value={useLiveGuidance(stops, pickedId)}>{children}</GuidanceContext>;
}

const lastScanned = (stops: Stop[]): Stop | undefined =>
  stops
    .filter(({ state }) => state === 'scanned')
    .sort((a, b) => Date.parse(a.visits[0]?.at ?? '') - Date.parse(b.visits[0]?.at ?? ''))
    .at(-1);

function Run({ data }: { data: PatrolData }): ReactElement {
  const { assignment: patrol, property } = data;
  const navigation = useAppNavigation();
  const list = useRef<FlatList<Stop>>(null);
  const stops = useMemo(() => routeStops(data), [data]);
  // A pick lapses once something is recorded there.
  const [pick, setPick] = useState<Stop | null>(null);
  const picked = stops.find(({ id, state }) => id === pick?.id && state === pick.state);
  const last = lastScanned(stops);

  const pressStop = useLatest((id: string): void => {
    const stop = stops.find((candidate) => candidate.id === id);
    const scan = stop?.state === 'scanned' && stop.visits[0];
    if (scan) return navigation.navigate('PatrolScan', { id: scan.id });
    setPick(stop ?? null);
    list.current?.scrollToOffset({ offset: 0 });
  });

  const accessNotes = property?.accessNotes ? (
    <Notice icon="vpn-key" title="Access notes" message={property.accessNotes} />
  ) : null;
  const header = (
    <Stack>
      <RunNotices {...data} />
      <RunProgress
        patrol={patrol}
        stops={stops}
        offerFinish={Boolean(picked) || stops.some((s) => s.state !== 'scanned' && !s.skipped)}
      />
      {/* Until the first check-in, getting in is the next thing to do. */}
      {!last && accessNotes}
      <RunMap stops={stops} onPress={pressStop} />
      {last && (
        <ListRow
          icon="add-a-photo"
          title="Add a note or photo"
          detail={`${stopName(last)} · ${stopSummary(last)}`}
          onPress={() => pressStop(last.id)}
        />
      )}
      <TargetCard patrol={patrol} stops={stops} />
      {last && accessNotes}
      <Card filled>
        <GpsRow />
        <UploadRow />
      </Card>
      <Section title="Checkpoints" meta="Tap one to go there next" />
    </Stack>
  );

  return (
    <Guided stops={stops} pickedId={picked?.id ?? null}>
      <Screen
        title={property?.name ?? 'Patrol'}
        subtitle={last ? undefined : property?.address}
        scroll={false}
        footer={<RunFooter patrol={patrol} stops={stops} />}
      >
        <List
          divided
          listRef={list}
          header={header}
          items={stops}
          keyOf={({ id }) => id}
          renderItem={(stop) => (
            <StopRow
              id={stop.id}
              position={stop.position}
              label={stop.label}
              state={stop.state}
              summary={stopSummary(stop)}
              onPress={pressStop}
            />
          )}
        />
      </Screen>
    </Guided>
  );
}

export function PatrolRunScreen({ route, navigation }: ScreenProps<'PatrolRun'>): ReactElement {
  const { id } = route.params;
  const { user, clock } = useSession();
  const { data, error } = usePatrol(id);
  if (!data) return <PatrolAbsent loading={data === undefined} error={error} />;
  const { assignment, property } = data;
  if (assignment.officerId === user.id && isWalkable(assignment, clock.now())) {
    return <Run data={data} />;
  }
  return (
    <Screen title={property?.name ?? 'Patrol'}>
      <EmptyState
        icon="flag"
        title={
          assignment.completedAt ? 'This patrol is finished' : 'This patrol is not open to you'
        }
        action={{
          label: 'See the record',
          onPress: () => navigation.replace('PatrolDetail', { id }),
        }}
      />
    </Screen>
  );
}
