import { belongsToDay, isUnderWay, type DaySpan } from '../patrol/agenda';
import { openUntil } from '../patrol/state';
import type { Assignment } from '../records/patrol';
import { HOUR, MINUTE, type Instant } from '../time';
import { countedVisits, inDrivingOrder, visitOutcome } from './visits';

/** An officer who is on duty this long before a beat starts has come for it. */
const REPORTS_EARLY_MS = 2 * HOUR;
const LOOK_AHEAD_MS = 12 * HOUR;
/** With no beat, a visit due later than this is taken to belong to the next shift. */
const DUE_SOON_MS = HOUR;
/** With this little of its window left, a visit goes before the driving order. */
const NEARLY_LATE_MS = 30 * MINUTE;

/** One officer's work, as Home leads them through it. */
export interface OfficersNight<V extends Assignment = Assignment> {
  /** The current beat's visits and the single ones due before it ends; with no beat, today's. */
  visits: V[];
  /** What the officer would leave undone by going off duty, the most pressing first. */
  outstanding: V[];
  /** Null if no beat is theirs tonight. */
  beatName: string | null;
}

interface BeatNight<V> {
  visits: V[];
  start: number;
  end: number;
}

function beatNights<V extends Assignment>(visits: V[]): BeatNight<V>[] {
  const nights = new Map<string, BeatNight<V>>();
  for (const visit of visits) {
    if (!visit.beatId) continue;
    const key = `${visit.beatId} ${visit.beatDate}`;
    const start = Date.parse(visit.beatStartsAt ?? visit.dueFrom);
    const night = nights.get(key) ?? { visits: [], start, end: start };
    night.visits.push(visit);
    night.end = Math.max(night.end, Date.parse(visit.dueTo));
    nights.set(key, night);
  }
  return [...nights.values()].sort((a, b) => a.start - b.start);
}

/** More than one if the officer also covers a colleague's. */
function currentBeats<V>(nights: BeatNight<V>[], now: number, since: number): BeatNight<V>[] {
  const live = nights.filter(({ end }) => end > now);
  const [next] = live;
  const driven = nights.filter(({ end }) => end <= now && end > since);
  // In the morning, the beat just driven must not give way to that evening's.
  const reach = driven.length ? REPORTS_EARLY_MS : LOOK_AHEAD_MS;
  if (!next || next.start > now + reach) return driven.slice(-1);
  const firstEnds = Math.min(next.end, next.start + LOOK_AHEAD_MS);
  return live.filter(({ start }) => start <= now || start < firstEnds);
}

const isOpen = (visit: Assignment, now: number): boolean => now < (openUntil(visit) ?? 0);

/** It can be taken up now, and is not missed. One that is all done but not finished never is. */
export const isOffered = (visit: Assignment, now: number): boolean =>
  isOpen(visit, now) &&
  (visit.startedAt !== null || now >= Date.parse(visit.dueFrom)) &&
  visitOutcome(visit, now) !== 'missed';

/** What is under way, what is about to be late, the rest in driving order, and last what is over. */
export const byUrgency =
  (now: number) =>
  (a: Assignment, b: Assignment): number => {
    const rank = (visit: Assignment): number => {
      if (!isOffered(visit, now)) return isUnderWay(visit, now) ? 3 : isOpen(visit, now) ? 4 : 5;
      if (visit.startedAt) return 0;
      return Date.parse(visit.dueTo) - now <= NEARLY_LATE_MS ? 1 : 2;
    };
    const order = rank(a) - rank(b) || (rank(a) < 2 ? a.dueTo.localeCompare(b.dueTo) : 0);
    return order || inDrivingOrder(a, b);
  };

/** `own` are one officer's visits around now, and `onShiftSince` the start of their running shift. */
export function nightOfVisits<V extends Assignment>(
  own: V[],
  { now, today, onShiftSince }: { now: number; today: DaySpan; onShiftSince: Instant | null },
): OfficersNight<V> {
  const owed = own.filter((visit) => visitOutcome(visit, now) !== 'withdrawn');
  const beats = currentBeats(beatNights(owed), now, onShiftSince ? Date.parse(onShiftSince) : now);
  const onBeat = new Set(beats.flatMap(({ visits }) => visits));
  const start = Math.min(now, ...beats.map((beat) => beat.start));
  const end = Math.max(now + DUE_SOON_MS, ...beats.map((beat) => beat.end));

  const isTonights = (visit: V): boolean => {
    if (onBeat.has(visit) || isUnderWay(visit, now)) return true;
    if (visit.beatId) return false;
    if (!beats.length) return belongsToDay(visit, today, now);
    return Date.parse(visit.dueTo) >= start && Date.parse(visit.dueFrom) <= end;
  };
  const visits = owed.filter(isTonights).sort(byUrgency(now));
  const names = new Set([...onBeat].flatMap(({ beatName }) => beatName ?? []));
  return {
    visits,
    outstanding: visits.filter(
      (visit) => isOpen(visit, now) && (visit.startedAt || Date.parse(visit.dueFrom) <= end),
    ),
    beatName: beats.length ? [...names].join(' and ') : null,
  };
}

export interface NightProgress {
  done: number;
  missed: number;
  total: number;
}

/** A visit that was handed to a colleague is no longer this officer's to do. */
export function nightProgress(visits: Assignment[], now: number): NightProgress {
  const theirs = visits.filter(({ closed }) => !closed?.officerId);
  const outcomes = countedVisits(theirs, now).map((visit) => visitOutcome(visit, now));
  const count = (wanted: string): number => outcomes.filter((one) => one === wanted).length;
  return { done: count('done'), missed: count('missed'), total: outcomes.length };
}
