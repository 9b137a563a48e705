import { FLAG_LABELS, isWalkable } from '@patrol/core';
import { useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, type FlatList } from 'react-native';
import { SiteMap } from '@/components/map';
import { useLatest } from '@/components/map/useLatest';
import { PatrolAbsent } from '@/components/patrol/PatrolAbsent';
import { RunFooter } from '@/components/patrol/RunFooter';
import { RunProgress } from '@/components/patrol/RunProgress';
import { GpsRow, UploadRow } from '@/components/patrol/RunStatus';
import { stopPins } from '@/components/patrol/stopPins';
import { StopRow, stopSummary } from '@/components/patrol/StopRow';
import { TargetCard } from '@/components/patrol/TargetCard';
import { SiteAccess } from '@/components/site/SiteAccess';
import { UnrecordedReasons } from '@/components/patrol/UnrecordedReasons';
import { Card, EmptyState, List, ListRow, Notice, Screen, Section, Stack } from '@/components/ui';
import { useSession } from '@/lib/hooks/account/useSession';
import { GuidanceContext, useGuidance, useLiveGuidance } from '@/lib/hooks/patrol/useGuidance';
import { usePatrol, type PatrolData } from '@/lib/hooks/patrol/usePatrol';
import { useAppNavigation } from '@/lib/hooks/ui/useAppNavigation';
import { routeStops, stopName, type Stop } from '@/lib/utils/patrolStops';
import type { ScreenProps } from '../navigation/routes';

/** On a small phone this leaves the next checkpoint in sight beneath the map. */
const SHARE_OF_HEIGHT = 0.3;
const LEAST_HEIGHT = 180;

function RunMap({
  stops,
  onPress,
}: {
  stops: Stop[];
  onPress: (id: string) => void;
}): ReactElement {
  const { target, fix, latest } = useGuidance();
  const pins = useMemo(() => stopPins(stops, target?.id), [stops, target?.id]);
  const position = fix ?? latest;
  return (
    <SiteMap
      label="Patrol map"
      pins={pins}
      position={position}
      fitKey={String(position !== null)}
      height={Math.max(LEAST_HEIGHT, Math.round(useWindowDimensions().height * SHARE_OF_HEIGHT))}
      onPressPin={onPress}
    />
  );
}

/** What changed at the office while the officer was walking. */
function RunNotices({ assignment, checkpoints }: PatrolData): ReactElement | null {
  if (!checkpoints.length) {
    const message =
      "This property's checkpoints are not on the phone yet. They come with the next sync.";
    return <Notice tone="warning" message={message} />;
  }
  const flag = assignment.flags.find((name) => name === 'reassigned' || name === 'withdrawn');
  if (!flag) return null;
  const message = 'What you record is kept. Ask your supervisor whether to go on.';
  return <Notice tone="warning" title={FLAG_LABELS[flag]} message={message} />;
}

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

  const accessNotes = <SiteAccess propertyId={patrol.propertyId} />;
  const header = (
    <Stack>
      <RunNotices {...data} />
      <RunProgress
        patrol={patrol}
        stops={stops}
        offerFinish={Boolean(picked) || stops.some((s) => s.state !== 'scanned' && !s.skipped)}
      />
      <UnrecordedReasons id={patrol.id} stops={stops} />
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
      <TargetCard patrol={patrol} stops={stops} last={last} />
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
