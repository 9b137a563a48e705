import { distanceM, EARTH_RADIUS_M, type LatLng } from '@patrol/core';
import type { Frame, MapContent } from './types';

export const DEGREE_M = (EARTH_RADIUS_M * Math.PI) / 180;
const MAX_LAT = 85;
const MIN_SPAN_M = 160;
/** An officer further off than this would shrink the site to a dot. */
const NEARBY_M = 1000;
const WORLD: Frame = { center: { lat: 20, lng: 0 }, latSpan: 100, lngSpan: 300 };

/** A pin that is still being typed may be NaN or out of range. */
export function isOnEarth({ lat, lng }: LatLng): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
}

/** The same meridian, counted within half a turn of `anchor`. */
export function lngNear(lng: number, anchor: number): number {
  return lng - 360 * Math.round((lng - anchor) / 360);
}

export function lngDegreeM(lat: number): number {
  return DEGREE_M * Math.cos((Math.min(Math.abs(lat), MAX_LAT) * Math.PI) / 180);
}

/** A tapped point as it is stored: in range, and to about 10 cm. */
export function tidyPoint({ lat, lng }: LatLng): LatLng {
  return {
    lat: Number(Math.max(-90, Math.min(90, lat)).toFixed(6)),
    lng: Number(lngNear(lng, 0).toFixed(6)),
  };
}

export function frameAround({ pins, position, trails = [], center }: MapContent): Frame {
  const framed = pins.filter(({ stray }) => !stray);
  const points: (LatLng & { radiusM?: number })[] = [...framed, ...trails.flat()];
  if (points.length === 0 && center && isOnEarth(center)) points.push(center);
  if (
    position &&
    (points.length === 0 || points.some((point) => distanceM(point, position) < NEARBY_M))
  ) {
    points.push(position);
  }
  const anchor = points[0];
  if (!anchor) return { ...WORLD };

  let [south, north, west, east] = [Infinity, -Infinity, Infinity, -Infinity];
  for (const { lat, lng, radiusM } of points) {
    const reach = radiusM || 0;
    const unwrapped = lngNear(lng, anchor.lng);
    south = Math.min(south, lat - reach / DEGREE_M);
    north = Math.max(north, lat + reach / DEGREE_M);
    west = Math.min(west, unwrapped - reach / lngDegreeM(lat));
    east = Math.max(east, unwrapped + reach / lngDegreeM(lat));
  }
  const lat = Math.max(-MAX_LAT, Math.min(MAX_LAT, (south + north) / 2));
  return {
    center: { lat, lng: lngNear((west + east) / 2, 0) },
    latSpan: Math.max(north - south, MIN_SPAN_M / DEGREE_M),
    lngSpan: Math.max(east - west, MIN_SPAN_M / lngDegreeM(lat)),
  };
}
