import { isAccurate, knownAccuracy } from '../fix';
import { deviceFlags, type Flag } from '../flags';
import { distanceM, roundMetres, type LatLng } from '../geo';
import type { Scan, ScanInput } from '../records/patrol';

export interface Circle extends LatLng {
  radiusM: number;
}

const MOST_SLACK_M = 20;

/** How far from a checkpoint's centre a fix of this accuracy may be. */
export const reachM = (circle: Circle, accuracyM: number | null): number =>
  circle.radiusM + Math.min(knownAccuracy(accuracyM) ?? MOST_SLACK_M, MOST_SLACK_M);

/**
 * What a scan proves about the circle it is held against. A program may leave the accuracy out;
 * one that it does give must be usable.
 */
export function judgeScan(
  scan: ScanInput,
  circle: Circle,
): Pick<Scan, 'distanceM' | 'counted' | 'flags'> {
  const distance = distanceM(scan, circle);
  const faults: Flag[] = [];
  if (distance > reachM(circle, scan.accuracyM)) faults.push('out_of_range');
  if (scan.accuracyM !== null && !isAccurate(scan.accuracyM)) faults.push('poor_accuracy');
  return {
    distanceM: roundMetres(distance),
    counted: faults.length === 0,
    flags: [...faults, ...deviceFlags(scan)],
  };
}
