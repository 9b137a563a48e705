import { isNowhere } from '../doubts';
import { WORST_ACCURACY_M } from '../fix';
import { deviceFlags, type Flag } from '../flags';
import { distanceM, roundMetres, type LatLng } from '../geo';
import type { Scan, ScanInput } from '../records/patrol';
import type { TagStanding } from './tags';

export interface Circle extends LatLng {
  radiusM: number;
}

const MOST_SLACK_M = 20;

/** How far from a checkpoint's centre a fix of this accuracy may be. */
export const reachM = (circle: Circle, accuracyM: number | null): number =>
  circle.radiusM + Math.min(Math.max(accuracyM ?? MOST_SLACK_M, 0), MOST_SLACK_M);

/** A good fix that is further than this outside the radius outweighs a tag, which can be copied. */
export const TAG_REACH_M = 300;

type Verdict = Pick<Scan, 'distanceM' | 'counted' | 'flags' | 'proof'>;

const TAG_FLAGS: Record<TagStanding, Flag[]> = {
  current: [],
  since_replaced: ['tag_since_replaced'],
  replaced: ['tag_replaced'],
  unknown: ['wrong_tag'],
};

export const positionOf = ({ lat, lng }: ScanInput): LatLng | null =>
  lat === null || lng === null ? null : { lat, lng };

const isPoor = ({ accuracyM }: ScanInput): boolean =>
  (accuracyM ?? 0) < 0 || (accuracyM ?? 0) > WORST_ACCURACY_M;

function positionFaults(scan: ScanInput, circle: Circle, distance: number | null): Flag[] {
  if (distance === null) return ['no_position'];
  const faults: Flag[] = distance > reachM(circle, scan.accuracyM) ? ['out_of_range'] : [];
  return isPoor(scan) ? [...faults, 'poor_accuracy'] : faults;
}

function tagFaults(scan: ScanInput, circle: Circle, distance: number | null): Flag[] {
  const far = distance !== null && distance > circle.radiusM + TAG_REACH_M;
  return far && !isPoor(scan) ? ['far_from_tag'] : [];
}

/**
 * What a scan proves about the circle it is held against. A program may leave the accuracy out, or
 * claim a perfect one and get no slack. A negative one marks a fix as invalid. With a `tag` that was
 * not the checkpoint's at the time, the position decides as if there were none.
 */
export function judgeScan(scan: ScanInput, circle: Circle, tag?: TagStanding): Verdict {
  const byTag = tag === 'current' || tag === 'since_replaced';
  const position = positionOf(scan);
  const distance = !position || (byTag && isNowhere(position)) ? null : distanceM(position, circle);
  const faults = (byTag ? tagFaults : positionFaults)(scan, circle, distance);
  return {
    distanceM: distance === null ? null : roundMetres(distance),
    counted: faults.length === 0,
    flags: [...(tag ? TAG_FLAGS[tag] : []), ...faults, ...deviceFlags(scan, scan.scannedAt)],
    ...(tag && { proof: byTag ? 'tag' : 'position' }),
  };
}
