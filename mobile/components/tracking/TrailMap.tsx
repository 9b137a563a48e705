import { DOUBT_LABELS, FLAG_LABELS, isSound, type TrailPoint } from '@patrol/core';
import { useMemo, type ReactElement } from 'react';
import { SiteMap, type MapPin } from '@/components/map';
import type { ShiftTrail } from '@/lib/hooks/tracking/useTrail';
import { timeOfDay } from '@/lib/utils/dates';

/** A night indoors gives a thousand poor fixes. The list has them all. */
const MOST_DOUBTFUL_PINS = 60;

function faultOf({ doubt, mocked, afterShift }: TrailPoint): string {
  if (doubt) return DOUBT_LABELS[doubt];
  if (mocked) return FLAG_LABELS.mock_location;
  return afterShift ? "After the shift's end" : 'Poor accuracy';
}

function doubtfulPins(points: TrailPoint[]): MapPin[] {
  const doubtful = points.filter((point) => point.mocked || point.afterShift || !isSound(point));
  const step = Math.ceil(doubtful.length / MOST_DOUBTFUL_PINS);
  return doubtful
    .filter((_, index) => index % step === 0)
    .map((point) => {
      const { id, lat, lng, mocked, doubt, recordedAt } = point;
      return {
        ...{ id, lat, lng, shape: 'scan', tone: mocked || doubt ? 'alert' : 'muted' },
        title: `${faultOf(point)} at ${timeOfDay(recordedAt)}`,
        stray: doubt !== undefined,
      };
    });
}

function endPins(points: TrailPoint[]): MapPin[] {
  const accurate = points.filter(isSound);
  const [first, last] = [accurate[0], accurate.at(-1)];
  if (!first || !last) return [];
  const pin = ({ lat, lng, recordedAt }: TrailPoint, id: string, tone: MapPin['tone']): MapPin => ({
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
