import { plural, positionOf, type Scan } from '@patrol/core';
import { useMemo, type ReactElement } from 'react';
import { SiteMap, type MapPin } from '@/components/map';
import { Meta, Notice, Stack } from '@/components/ui';
import type { PatrolData } from '@/lib/hooks/patrol/usePatrol';
import { useTrail } from '@/lib/hooks/tracking/useTrail';
import { timeOfDay } from '@/lib/utils/dates';
import { routeStops } from '@/lib/utils/patrolStops';
import { stopPins } from './stopPins';

/** A check-in this far from its checkpoint would shrink the site to a dot. */
const STRAY_M = 1000;

/** A tag that was scanned with no position has no mark. */
function scanPins(scan: Scan, place: string): MapPin[] {
  const { id, counted, scannedAt, distanceM } = scan;
  const position = positionOf(scan);
  if (!position || distanceM === null) return [];
  const title = `${counted ? 'Check-in' : 'Uncounted check-in'} at ${place}, ${timeOfDay(scannedAt)}`;
  const tone = counted ? 'normal' : 'alert';
  return [{ id, ...position, title, shape: 'scan', tone, stray: distanceM > STRAY_M }];
}

/** Where the officer stood at each check-in, and the track that their phone recorded between. */
export function WalkMap({ data }: { data: PatrolData }): ReactElement {
  const { shiftId, startedAt, completedAt, officerId } = data.assignment;
  const trail = useTrail({ shiftId: startedAt && shiftId, from: startedAt, to: completedAt });
  const pins = useMemo(() => {
    const labels = new Map(data.checkpoints.map(({ id, label }) => [id, label]));
    const scans = data.scans
      .filter(({ userId }) => userId === officerId)
      .flatMap((scan) => scanPins(scan, labels.get(scan.checkpointId) ?? 'a checkpoint'));
    return [...stopPins(routeStops(data)), ...scans];
  }, [data, officerId]);

  const doubted = trail.points.filter(({ doubt }) => doubt).length;
  const gaps = trail.segments.length - 1;
  const line = trail.segments.some((segment) => segment.length > 1)
    ? `The line is the recorded track${gaps ? `, with ${plural(gaps, 'gap')} left open` : ''}.`
    : 'No track was recorded.';
  return (
    <Stack gap="sm">
      <SiteMap
        label="Patrol map"
        pins={pins}
        trails={trail.segments}
        center={data.property}
        height={300}
      />
      {startedAt ? (
        <Meta>
          Small marks show where each check-in was made. {trail.loading || trail.error ? '' : line}
          {doubted ? ` It leaves out ${plural(doubted, 'position')} that cannot be true.` : ''}
        </Meta>
      ) : null}
      {trail.error && (
        <Notice
          icon="cloud-off"
          title="The track could not be loaded"
          message={trail.error.message}
          action={{ label: 'Try again', onPress: trail.refetch }}
        />
      )}
    </Stack>
  );
}
