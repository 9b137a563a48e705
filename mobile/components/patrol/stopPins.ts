import type { MapPin } from '@/components/map';
import type { Stop } from '@/lib/utils/patrolStops';

const TONES = {
  scanned: 'done',
  skipped: 'muted',
  uncounted: 'normal',
  missing: 'normal',
} as const;

export const stopPins = (stops: Stop[], targetId?: string): MapPin[] =>
  stops.map(({ id, lat, lng, radiusM, position, label, state }) => ({
    ...{ id, lat, lng, radiusM },
    label: String(position),
    title: label,
    shape: 'checkpoint',
    tone: id === targetId ? 'next' : TONES[state],
  }));
