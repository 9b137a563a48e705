import { distanceM, isAccurate, offsetM, type Fix, type LatLng } from '@patrol/core';

/** A place that the track passes at 80 m and never closer. */
function placeOff(track: Fix[]): LatLng {
  for (const fix of track) {
    for (let degrees = 0; degrees < 360; degrees += 15) {
      const angle = (degrees * Math.PI) / 180;
      const place = offsetM(fix, 80 * Math.cos(angle), 80 * Math.sin(angle));
      if (track.every((other) => distanceM(other, place) > 79.5)) return place;
    }
  }
  throw new Error('No place lies 80 m off this track.');
}

/** Checkpoints spread along a recorded walk, and last one that lies 80 m off it. */
export function routeAlong(track: Fix[], count: number): (LatLng & { label: string })[] {
  const accurate = track.filter(({ accuracyM }) => isAccurate(accuracyM));
  const basis = accurate.length >= count ? accurate : track;
  const onRoute = Array.from({ length: count }, (_, index) => {
    const { lat, lng } = basis[Math.floor(((index + 0.5) * basis.length) / count)]!;
    return { label: `On route ${index + 1}`, lat, lng };
  });
  return [...onRoute, { label: 'Off route', ...placeOff(basis) }];
}
