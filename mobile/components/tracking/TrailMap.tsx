import { FLAG_LABELS, isAccurate, type LocationPoint } from '@patrol/core';
import { useMemo, type ReactElement } from 'react';
import { SiteMap, type MapPin } from '@/components/map';
import type { ShiftTrail } from '@/lib/hooks/tracking/useTrail';
import { timeOfDay } from '@/lib/utils/dates';

/** A night indoors gives a thousand poor fixes. The list has them all. */
const MOST_DOUBTFUL_PINS = 60;

function doubtfulPins(points: LocationPoint[]): MapPin[] {
  const doubtful = points.filter(({ mocked, accuracyM }) => mocked || !isAccurate(accuracyM));
  const step = Math.ceil(doubtful.length / MOST_DOUBTFUL_PINS);
  return doubtful
    .filter((_, index) => index % step === 0)
    .map(({ id, lat, lng, mocked, recordedAt }) => ({
      ...{ id, lat, lng, shape: 'scan', tone: mocked ? 'alert' : 'muted' },
      title: `${mocked ? FLAG_LABELS.mock_location : 'Poor accuracy'} at ${timeOfDay(recordedAt)}`,
    }));
}

function endPins(points: LocationPoint[]): MapPin[] {
  const accurate = points.filter(({ accuracyM }) => isAccurate(accuracyM));
  const [first, last] = [accurate[0], accurate.at(-1)];
  if (!first || !last) return [];
  const pin = (
    { lat, lng, recordedAt }: LocationPoint,
    id: string,
    tone: MapPin['tone'],
  ): MapPin => ({
    ...{ id, lat, lng, tone, shape: 'officer' },
    title: `${id} at ${timeOfDay(recordedAt)}`,
    label: id === 'First fix' ? 'A' : 'B',
  });
  return [pin(first, 'First fix', 'normal'), pin(last, 'Last fix', 'next')];
}

export function TrailMap({
  points,
  segments,
}: Pick<ShiftTrail, 'points' | 'segments'>): ReactElement {
  const pins = useMemo(() => [...doubtfulPins(points), ...endPins(points)], [points]);
  return <SiteMap label="Trail" height={300} pins={pins} trails={segments} />;
}
