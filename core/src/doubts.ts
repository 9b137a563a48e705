import { knownAccuracy, WORST_ACCURACY_M, type Fix } from './fix';
import { distanceM, type LatLng } from './geo';
import { SECOND } from './time';

/** Why a fix cannot be where its officer was. It is kept and marked, and moves no pin or map. */
export const DOUBTS = ['no_place', 'vague', 'jump'] as const;
export type Doubt = (typeof DOUBTS)[number];

export const DOUBT_LABELS: Record<Doubt, string> = {
  no_place: 'Not a real position',
  vague: 'Too vague to place',
  jump: 'Impossible jump',
};

export type Reading = Pick<Fix, 'lat' | 'lng' | 'accuracyM' | 'timestamp'>;

export const VAGUE_M = 1000;
/** 200 km/h. */
const TOP_SPEED_M_PER_S = 55;
/** Between buildings a fix leaps further than its accuracy admits, and a scan's may be 30 s old. */
const LEAP_M = 350;
/** A step of no more than this in latitude and in longitude is possible in no time at all. */
export const SHORT_STEP_DEGREES = 0.002;

/** A receiver with no solution reports zeros. */
export const isNowhere = ({ lat, lng }: LatLng): boolean => lat === 0 && lng === 0;

/** What a fix says against itself. */
export function ownDoubt(fix: Omit<Reading, 'timestamp'>): Doubt | null {
  if (isNowhere(fix)) return 'no_place';
  return (fix.accuracyM ?? 0) > VAGUE_M ? 'vague' : null;
}

/** One fix in three lies outside its stated accuracy, but few outside twice that. */
const errorM = ({ accuracyM }: Reading): number =>
  2 * (knownAccuracy(accuracyM) ?? WORST_ACCURACY_M);

/** How far apart two fixes are at the least. */
export const leastDistanceM = (a: Reading, b: Reading): number =>
  distanceM(a, b) - errorM(a) - errorM(b);

/** Whether one person can have been at both. */
export const agree = (a: Reading, b: Reading): boolean =>
  leastDistanceM(a, b) <=
  LEAP_M + (Math.abs(a.timestamp - b.timestamp) / SECOND) * TOP_SPEED_M_PER_S;

function isJump(before: Reading | undefined, fix: Reading, [next, later]: Reading[]): boolean {
  if (!before)
    return !!next && !!later && agree(next, later) && !agree(fix, next) && !agree(fix, later);
  if (!next) return !agree(before, fix);
  // After a long silence anywhere is within reach, so a track that comes straight back counts too.
  const comesBack =
    distanceM(before, next) < Math.min(distanceM(before, fix), distanceM(fix, next));
  const [reached, confirmed] = [agree(before, fix), agree(fix, next)];
  return comesBack ? !reached || !confirmed : !reached && !confirmed;
}

/** The doubtful fixes of a track, which is given oldest first. Two that agree are believed anywhere. */
export function doubtsOf<R extends Reading>(track: readonly R[]): Map<R, Doubt> {
  const doubts = new Map<R, Doubt>();
  const placed: R[] = [];
  for (const fix of track) {
    const doubt = ownDoubt(fix);
    if (doubt) doubts.set(fix, doubt);
    else placed.push(fix);
  }
  let believed: R | undefined;
  placed.forEach((fix, index) => {
    if (isJump(believed, fix, placed.slice(index + 1, index + 3))) doubts.set(fix, 'jump');
    else believed = fix;
  });
  return doubts;
}

export function believable<R extends Reading>(track: readonly R[]): R[] {
  const doubts = doubtsOf(track);
  return track.filter((fix) => !doubts.has(fix));
}
