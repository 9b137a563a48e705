import { agree, believable, ownDoubt, type Reading } from '../doubts';
import { WORST_ACCURACY_M } from '../fix';
import type { Flag } from '../flags';
import { distanceM, type LatLng } from '../geo';
import type { ScanInput } from '../records/patrol';
import { MINUTE } from '../time';
import { positionOf, TAG_REACH_M, type Circle } from './checkIn';

/** How far in time from a scan its officer's track is consulted. */
export const TRACK_WINDOW_MS = 5 * MINUTE;
const ONE_SPOT_M = 15;
const WELL_APART_M = 150;

/** Where and when a scan was made, with the pin of its checkpoint. */
export type PlacedScan = Reading &
  Pick<ScanInput, 'assignmentId' | 'checkpointId'> & { pin: LatLng };

/** A tag that was scanned with no position says that its officer was near the pin. */
export function placeScan(scan: ScanInput, pin: Circle): PlacedScan {
  const { assignmentId, checkpointId, scannedAt } = scan;
  const position = positionOf(scan);
  const { lat, lng } = position ?? pin;
  const accuracyM = position ? scan.accuracyM : TAG_REACH_M;
  return { lat, lng, accuracyM, timestamp: Date.parse(scannedAt), assignmentId, checkpointId, pin };
}

/** Indoors a phone repeats one poor position all over a site. */
const isSharp = ({ accuracyM }: Reading): boolean => (accuracyM ?? 0) <= WORST_ACCURACY_M;

/** What two scans by one officer say against each other. Both get the marks. */
export function pairFlags(a: PlacedScan, b: PlacedScan): Flag[] {
  if (ownDoubt(a) || ownDoubt(b)) return [];
  if (!agree(a, b)) return ['impossible_travel'];
  const together = a.assignmentId === b.assignmentId && distanceM(a, b) <= ONE_SPOT_M;
  const apart = a.checkpointId !== b.checkpointId && distanceM(a.pin, b.pin) > WELL_APART_M;
  return together && apart && isSharp(a) && isSharp(b) ? ['one_spot'] : [];
}

/** Whether the believable fix that is nearest in time rules the scan out. Null if there is none. */
export function isOffTrack(scan: PlacedScan, track: readonly Reading[]): boolean | null {
  const gapMs = ({ timestamp }: Reading): number => Math.abs(timestamp - scan.timestamp);
  const [nearest] = believable(track).sort((a, b) => gapMs(a) - gapMs(b));
  return nearest && !ownDoubt(scan) ? !agree(scan, nearest) : null;
}
