import { doubtsOf, type Doubt } from './doubts';
import { isAccurate } from './fix';
import type { LatLng } from './geo';
import type { LocationPoint, OfficerPosition } from './records/shift';
import { MINUTE, spanMs, type Instant } from './time';

/** Four fixes in a row are missing: where the officer was meanwhile is not known. */
export const TRAIL_GAP_MS = 2 * MINUTE;
/** Supervisors are told of an officer on shift whose phone has sent no position for this long. */
export const SILENT_AFTER_MS = 15 * MINUTE;

export interface TrailGap {
  from: Instant;
  to: Instant;
}

export interface Trail {
  /** Unbroken stretches, oldest first. */
  segments: LatLng[][];
  gaps: TrailGap[];
}

export interface TrailPoint extends LocationPoint {
  doubt?: Doubt;
  /** Recorded by a phone that had not heard of its shift's end. */
  afterShift?: boolean;
}

/** A shift's points, given oldest first, with what is to be said of each. */
export function markTrail(points: readonly LocationPoint[], endedAt: Instant | null): TrailPoint[] {
  const track = points.map((point) => ({ ...point, timestamp: Date.parse(point.recordedAt) }));
  const doubts = doubtsOf(track);
  return track.map((point) => ({
    ...point,
    doubt: doubts.get(point),
    afterShift: endedAt !== null && point.recordedAt > endedAt,
  }));
}

/** Fit to draw a line through. */
export const isSound = ({ accuracyM, doubt }: TrailPoint): boolean =>
  !doubt && isAccurate(accuracyM);

/** A line is drawn only through sound fixes that follow each other closely. */
export function splitTrail(points: readonly TrailPoint[]): Trail {
  const accurate = points
    .filter(isSound)
    .sort((a, b) => Date.parse(a.recordedAt) - Date.parse(b.recordedAt));
  const trail: Trail = { segments: [], gaps: [] };
  let segment: LatLng[] = [];
  let lastAt: Instant | null = null;
  for (const { lat, lng, recordedAt } of accurate) {
    if (lastAt === null || spanMs(lastAt, recordedAt) > TRAIL_GAP_MS) {
      if (lastAt) trail.gaps.push({ from: lastAt, to: recordedAt });
      trail.segments.push((segment = []));
    }
    segment.push({ lat, lng });
    lastAt = recordedAt;
  }
  return trail;
}

/** How long an officer on shift has gone without a fix. Before the first, since the shift began. */
export const silenceMs = (
  { recordedAt }: Pick<OfficerPosition, 'recordedAt'>,
  shiftStartedAt: Instant,
  now: number,
): number => spanMs(recordedAt ?? shiftStartedAt, now);
