import {
  describeSpan,
  MINUTE,
  spanMs,
  toInstant,
  TRAIL_GAP_MS,
  type Instant,
  type LocationPoint,
  type TrailGap,
} from '@patrol/core';
import { timeOfDay } from '../utils/dates';
import { allowsLocation } from './device/allowsLocation';
import type { LocationAccess } from './device/types';
import type { Tx } from './store/database';
import { latestPoint, shiftPoints } from './store/points';

/** Opening the app revives tracking, so a long pause is still told for a while after it ends. */
const PAUSE_WORTH_TELLING_MS = 5 * MINUTE;
const PAUSE_TOLD_FOR_MS = 5 * MINUTE;

export interface RecentTrack {
  last: LocationPoint | null;
  pause: TrailGap | null;
}

export async function readRecentTrack(tx: Tx, shiftId: string, now: number): Promise<RecentTrack> {
  const since = toInstant(now - PAUSE_TOLD_FOR_MS);
  let last = await latestPoint(tx, shiftId, since);
  let pause: TrailGap | null = null;
  for (const point of await shiftPoints(tx, shiftId, since)) {
    // A fix dated far ahead says nothing about now.
    if (spanMs(now, point.recordedAt) > TRAIL_GAP_MS) break;
    if (last && spanMs(last.recordedAt, point.recordedAt) >= PAUSE_WORTH_TELLING_MS) {
      pause = { from: last.recordedAt, to: point.recordedAt };
    }
    last = point;
  }
  return { last, pause };
}

export interface TrackingFacts extends RecentTrack {
  /** When this device was to begin recording. */
  since: Instant;
  access: LocationAccess;
  /** Why the system would not start tracking, or a fix could not be stored. */
  fault: string | null;
  /** What can hold up a task that is allowed to run. */
  hindrance: 'battery' | 'browser' | 'sky';
  now: number;
}

export interface TrackingProblem {
  title: string;
  advice: string;
  /** Nothing is being recorded. */
  grave: boolean;
  remedy: 'permission' | 'settings' | 'battery' | 'restart' | null;
}

const HINDRANCES = {
  battery: {
    advice: 'Battery saving can stop tracking. Set Patrol to unrestricted. Indoors, GPS can fail.',
    remedy: 'battery',
  },
  sky: { advice: 'Indoors, GPS can fail. Never swipe Patrol away during a shift.', remedy: null },
  browser: { advice: 'Keep this page open and in front. Indoors, GPS can fail.', remedy: null },
} as const;

/** "No position for 6 min", once fixes are overdue. A registered task proves nothing; a fix does. */
export function describeSilence({ last, since, now }: TrackingFacts): string | null {
  const silence = spanMs(last?.recordedAt ?? since, now);
  return silence > TRAIL_GAP_MS ? `No position for ${describeSpan(silence)}` : null;
}

/** The one thing most worth putting right, or null while tracking is sound. */
export function trackingProblem(facts: TrackingFacts): TrackingProblem | null {
  const { access, fault, pause } = facts;
  const stopped = (advice: string, remedy: TrackingProblem['remedy']): TrackingProblem => ({
    ...{ title: 'Your position is not being recorded', grave: true },
    ...{ advice, remedy },
  });
  if (!allowsLocation(access)) return stopped('Location is not allowed.', 'permission');
  if (!access.servicesOn) return stopped('Location is switched off. Switch it on.', 'settings');
  if (fault) return stopped(fault, 'restart');

  const limits = [
    access.permission === 'whileUsing' && {
      title: 'Tracking stops when the phone is locked',
      advice: 'Set location to “Always” (“Allow all the time”) in settings.',
    },
    !access.precise && {
      title: 'Location is only approximate',
      advice: 'Switch on precise location in settings, or you cannot check in.',
    },
  ].filter((limit) => limit !== false);
  if (limits[0]) {
    const advice = limits.map((limit) => limit.advice).join(' ');
    return { title: limits[0].title, advice, grave: false, remedy: 'settings' };
  }

  const hindrance = HINDRANCES[facts.hindrance];
  if (describeSilence(facts)) return { title: 'Tracking has stalled', grave: true, ...hindrance };
  if (!pause) return null;
  const title = `No position from ${timeOfDay(pause.from)} to ${timeOfDay(pause.to)}`;
  return { title, grave: false, ...hindrance };
}
