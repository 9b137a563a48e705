import {
  describeSpan,
  FLAG_LABELS,
  isAccurate,
  plural,
  SECOND,
  spanMs,
  type TrailPoint,
  type Shift,
  type TrailGap,
} from '@patrol/core';
import { format } from 'date-fns';
import { useMemo, type ReactElement } from 'react';
import { describeEnd } from '@/components/shift/endCauses';
import { FixPills } from '@/components/tracking/FixPills';
import { describeAccuracy } from '@/components/tracking/fixWords';
import { TrailMap } from '@/components/tracking/TrailMap';
import {
  AbsentScreen,
  Button,
  Card,
  Detail,
  EmptyState,
  List,
  ListRow,
  Meta,
  Notice,
  Pill,
  Row,
  Screen,
  Section,
} from '@/components/ui';
import { useAction } from '@/lib/hooks/ui/useAction';
import { useServerNow } from '@/lib/hooks/ui/useNow';
import { useRecord } from '@/lib/hooks/data/useRecords';
import { useIsSupervisor, useSession } from '@/lib/hooks/account/useSession';
import { useTrail, type ShiftTrail } from '@/lib/hooks/tracking/useTrail';
import { endShift } from '@/lib/services/work/commands/shifts';
import { confirm } from '@/lib/stores/dialog';
import { ageOf, dayAndTime, timeOfDay } from '@/lib/utils/dates';
import type { ScreenProps } from '../navigation/routes';

type Line = { key: string; point: TrailPoint } | { key: string; gap: TrailGap };

/** Newest first, with each gap just beneath the fix that ended it. */
const linesOf = (points: TrailPoint[], gaps: TrailGap[]): Line[] =>
  [
    ...points.map((point) => ({ key: `${point.recordedAt} point ${point.id}`, point })),
    ...gaps.map((gap) => ({ key: `${gap.to} gap`, gap })),
  ].sort((a, b) => (a.key < b.key ? 1 : -1));

function TrailLine({ line }: { line: Line }): ReactElement {
  if ('gap' in line) {
    const { from, to } = line.gap;
    const detail = `No accurate position from ${timeOfDay(from)} to ${timeOfDay(to)}`;
    return (
      <ListRow
        icon="location-disabled"
        title={`Gap of ${describeSpan(spanMs(from, to))}`}
        detail={detail}
      />
    );
  }
  const { recordedAt, lat, lng, accuracyM } = line.point;
  const detail = `${lat.toFixed(5)}, ${lng.toFixed(5)} · ${describeAccuracy(accuracyM)}`;
  return (
    <ListRow title={format(recordedAt, 'HH:mm:ss')} detail={detail}>
      <FixPills {...line.point} />
    </ListRow>
  );
}

function Summary({ shift, trail }: { shift: Shift; trail: ShiftTrail }): ReactElement {
  const now = useServerNow(5 * SECOND);
  const { points, gaps } = trail;
  const last = points.filter(({ doubt }) => !doubt).at(-1);
  const poor = points.filter(({ accuracyM, doubt }) => !doubt && !isAccurate(accuracyM)).length;
  const doubted = points.filter(({ doubt }) => doubt).length;
  const late = points.filter(({ afterShift }) => afterShift).length;
  const simulated = points.filter(({ mocked }) => mocked).length;
  return (
    <Card>
      <Detail inline label="Started" value={dayAndTime(shift.startedAt, now)} />
      {shift.endedAt ? (
        <Detail inline label={describeEnd(shift)} value={dayAndTime(shift.endedAt, now)} />
      ) : null}
      {last && (
        <Detail
          inline
          label="Last fix"
          value={shift.endedAt ? dayAndTime(last.recordedAt, now) : ageOf(last.recordedAt, now)}
        />
      )}
      {gaps.length + poor + doubted + late + simulated + shift.flags.length > 0 && (
        <Row wrap>
          {gaps.length > 0 && <Pill icon="location-disabled" label={plural(gaps.length, 'gap')} />}
          {poor > 0 && <Pill icon="gps-not-fixed" label={`${poor} of poor accuracy`} />}
          {doubted > 0 && (
            <Pill tone="danger" icon="wrong-location" label={`${doubted} that cannot be true`} />
          )}
          {late > 0 && <Pill icon="flag" label={`${late} after the shift's end`} />}
          {simulated > 0 && (
            <Pill tone="danger" icon="wrong-location" label={`${simulated} simulated`} />
          )}
          {shift.flags.map((flag) => (
            <Pill key={flag} tone="danger" icon="flag" label={FLAG_LABELS[flag]} />
          ))}
        </Row>
      )}
    </Card>
  );
}

export function ShiftTrailScreen({ route }: ScreenProps<'ShiftTrail'>): ReactElement {
  const { id } = route.params;
  const { user } = useSession();
  const supervises = useIsSupervisor();
  const shift = useRecord('shift', id).data;
  const name = useRecord('user', shift?.userId).data?.displayName ?? 'Shift';
  const trail = useTrail({ shiftId: id });
  const lines = useMemo(() => linesOf(trail.points, trail.gaps), [trail.points, trail.gaps]);
  const end = useAction(endShift, 'Shift ended');

  if (!shift) {
    return (
      <AbsentScreen
        title="Shift"
        loading={shift !== null}
        missing={{ icon: 'history', title: 'This shift is not on this phone.' }}
      />
    );
  }

  async function askToEnd(): Promise<void> {
    const message = `${name} will no longer be tracked once their phone hears of it. An alarm that they still hold alerts the supervisors.`;
    if (
      await confirm({ title: 'End this shift?', message, confirmLabel: 'End shift', danger: true })
    )
      await end(id);
  }
  const mayEnd = supervises && !shift.endedAt && shift.userId !== user.id;
  return (
    <Screen
      title={name}
      subtitle={shift.endedAt ? 'Earlier shift' : 'On shift'}
      scroll={false}
      footer={
        mayEnd && (
          <Button variant="outlined" icon="stop" label="End this shift" onPress={askToEnd} />
        )
      }
    >
      <List
        divided
        items={trail.loading && !lines.length ? undefined : lines}
        keyOf={({ key }) => key}
        renderItem={(line) => <TrailLine line={line} />}
        empty={
          !trail.error && (
            <EmptyState compact icon="location-disabled" title="No positions have arrived." />
          )
        }
        header={
          <>
            {trail.error && (
              <Notice
                tone="warning"
                title="This trail may be incomplete"
                message={trail.error.message}
                action={{ label: 'Try again', onPress: () => trail.refetch() }}
              />
            )}
            {lines.length > 0 && <TrailMap {...trail} />}
            <Summary shift={shift} trail={trail} />
            <Section title="Positions" meta={String(trail.points.length)}>
              {lines.length > 0 && (
                <Meta>
                  The line runs from A to B through accurate, believable positions, and breaks at
                  each gap.
                </Meta>
              )}
            </Section>
          </>
        }
      />
    </Screen>
  );
}
