import { WORST_ACCURACY_M } from '../fix';
import { deviceFlags, type Flag } from '../flags';
import { distanceM, roundMetres, type LatLng } from '../geo';
import type { Scan, ScanInput } from '../records/patrol';

export interface Circle extends LatLng {
  radiusM: number;
}

const MOST_SLACK_M = 20;

/** How far from a checkpoint's centre a fix of this accuracy may be. */
export const reachM = (circle: Circle, accuracyM: number | null): number =>
  circle.radiusM + Math.min(Math.max(accuracyM ?? MOST_SLACK_M, 0), MOST_SLACK_M);

/**
 * What a scan proves about the circle it is held against. A program may leave the accuracy out, or
 * claim a perfect one and get no slack. A negative one marks a fix as invalid.
 */
export function judgeScan(
  scan: ScanInput,
  circle: Circle,
): Pick<Scan, 'distanceM' | 'counted' | 'flags'> {
  const distance = distanceM(scan, circle);
  const faults: Flag[] = [];
  if (distance > reachM(circle, scan.accuracyM)) faults.push('out_of_range');
  const accuracyM = scan.accuracyM ?? 0;
  if (accuracyM < 0 || accuracyM > WORST_ACCURACY_M) faults.push('poor_accuracy');
  return {
    distanceM: roundMetres(distance),
    counted: faults.length === 0,
    flags: [...faults, ...deviceFlags(scan, scan.scannedAt)],
  };
}
