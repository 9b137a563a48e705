import type { Checkpoint, Property } from '@patrol/core';
import type { MapPin } from '@/components/map';

/** A property's own pin, then its route in order. */
export const sitePins = (property: Property, route: Checkpoint[]): MapPin[] => [
  {
    id: property.id,
    lat: property.lat,
    lng: property.lng,
    title: property.name,
    shape: 'property',
    tone: 'muted',
  },
  ...route.map(({ id, lat, lng, radiusM, label }, index): MapPin => ({
    ...{ id, lat, lng, radiusM },
    label: `${index + 1}`,
    title: label,
    shape: 'checkpoint',
    tone: 'normal',
  })),
];
