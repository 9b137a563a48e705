import { spanMs, TRAIL_GAP_MS, type Property } from '@patrol/core';
import { useMemo, type ReactElement } from 'react';
import { SiteMap, type MapPin, type SiteMapProps } from '@/components/map';
import { useAppNavigation } from '@/lib/hooks/ui/useAppNavigation';
import { useDeviceAccess } from '@/lib/hooks/device/useDeviceAccess';
import { useLivePosition } from '@/lib/hooks/tracking/useLivePosition';
import type { OfficerOnDuty } from '@/lib/hooks/tracking/useOfficersOnDuty';

interface OverviewMapProps extends Pick<SiteMapProps, 'fill' | 'fitKey'> {
  properties: readonly Property[];
  officers: readonly OfficerOnDuty[];
  now: number;
}

const INSET_MAP_HEIGHT = 280;

const initialsOf = (name: string): string =>
  name
    .split(/\s+/, 2)
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();

const propertyPin = ({ id, name: title, lat, lng }: Property): MapPin => ({
  id,
  title,
  lat,
  lng,
  label: initialsOf(title),
  shape: 'property',
  tone: 'normal',
});

function officerPin(officer: OfficerOnDuty, now: number): MapPin[] {
  const { shiftId: id, name: title, lat, lng, recordedAt, silentMs } = officer;
  if (lat === null || lng === null || recordedAt === null) return [];
  const freshness = spanMs(recordedAt, now) > TRAIL_GAP_MS ? 'done' : 'next';
  const tone = silentMs === null ? freshness : 'alert';
  return [{ id, title, lat, lng, tone, label: initialsOf(title), shape: 'officer' }];
}

/** Holds the live position itself, so that a fix each second redraws the map and not the list. */
export function OverviewMap({
  properties,
  officers,
  now,
  ...view
}: OverviewMapProps): ReactElement {
  const navigation = useAppNavigation();
  const { fix } = useLivePosition(useDeviceAccess()?.location);
  const propertyPins = useMemo(() => properties.map(propertyPin), [properties]);
  const pins = useMemo(
    () => [...propertyPins, ...officers.flatMap((officer) => officerPin(officer, now))],
    [propertyPins, officers, now],
  );
  const open = (id: string): void =>
    navigation.navigate(
      officers.some(({ shiftId }) => shiftId === id) ? 'ShiftTrail' : 'Property',
      { id },
    );
  return (
    <SiteMap {...view} height={INSET_MAP_HEIGHT} pins={pins} position={fix} onPressPin={open} />
  );
}
