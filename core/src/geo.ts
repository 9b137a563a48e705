export interface LatLng {
  lat: number;
  lng: number;
}

export const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS = Math.PI / 180;

/** Great-circle distance. */
export function distanceM(from: LatLng, to: LatLng, radiusM: number = EARTH_RADIUS_M): number {
  const north = Math.sin(((to.lat - from.lat) * RADIANS) / 2);
  const east = Math.sin(((to.lng - from.lng) * RADIANS) / 2);
  const chord = north ** 2 + Math.cos(from.lat * RADIANS) * Math.cos(to.lat * RADIANS) * east ** 2;
  return 2 * radiusM * Math.asin(Math.min(1, Math.sqrt(chord)));
}

/** Degrees clockwise from north in which to set off. */
export function bearingDeg(from: LatLng, to: LatLng): number {
  const [start, end, turn] = [from.lat * RADIANS, to.lat * RADIANS, (to.lng - from.lng) * RADIANS];
  const east = Math.sin(turn) * Math.cos(end);
  const north = Math.cos(start) * Math.sin(end) - Math.sin(start) * Math.cos(end) * Math.cos(turn);
  return (Math.atan2(east, north) / RADIANS + 360) % 360;
}

/** The place a short way north and east of another. */
export function offsetM(from: LatLng, northM: number, eastM: number): LatLng {
  const degreeM = EARTH_RADIUS_M * RADIANS;
  const lng = from.lng + eastM / (degreeM * Math.cos(from.lat * RADIANS));
  return { lat: from.lat + northM / degreeM, lng: ((lng + 540) % 360) - 180 };
}

export const roundDegrees = (degrees: number): number => Math.round(degrees * 1e6) / 1e6;
export const roundMetres = (metres: number): number => Math.round(metres * 10) / 10;

export const describeDistance = (metres: number): string =>
  metres < 999.5 ? `${Math.round(metres)} m` : `${(metres / 1000).toFixed(1)} km`;

/** Further than this from a property's pin, "on site" is flagged. Pins mark one door of a large site. */
export const FAR_FROM_PROPERTY_M = 300;
