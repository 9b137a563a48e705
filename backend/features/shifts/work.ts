import { sql } from 'kysely';
import {
  CLOCK_TOLERANCE_MS,
  patrolOf,
  serviceOf,
  spanMs,
  type Flag,
  type Instant,
  type Report,
} from '@patrol/core';
import type { Reader } from '../../records/reader';
import { shiftsAround } from './duty';

const STEPS: string[] = ['acknowledged', 'en_route', 'on_scene', 'cleared'];
/** A draft proves no work, and may be very large. */
const IS_NO_DRAFT = sql<boolean>`coalesce(status, '') <> 'draft'`;
const WORK_KINDS = ['scan', 'assignment', 'alarm', 'report'] as const;

/** A service that is marked as done outside a shift says nothing of how long one lasted. */
function serviceTimes(report: Report): (Instant | undefined)[] {
  const service = report.version && !report.flags.includes('outside_shift') && serviceOf(report);
  return service ? [service.start?.at, service.end?.at] : [];
}

/** The time of the last work that a user recorded after one moment and up to another. */
export async function lastWorkBetween(
  reader: Reader,
  userId: string,
  from: Instant,
  to: Instant,
): Promise<Instant | undefined> {
  // Work reaches the server after it is done, so its stamp finds it.
  const since = Date.parse(from) - CLOCK_TOLERANCE_MS;
  for (const kind of WORK_KINDS) {
    await reader.load(kind, `of ${userId} since ${since}`, (all) =>
      all.where('owner_id', '=', userId).where('stamp', '>', since).where(IS_NO_DRAFT),
    );
  }
  const runs = reader.known('assignment', () => true).flatMap((one) => patrolOf(one, userId) ?? []);
  const events = reader
    .known('alarm', ({ assignedTo }) => assignedTo === userId)
    .flatMap(({ timeline }) => timeline);
  return [
    ...reader.known('scan', (scan) => scan.userId === userId).map(({ scannedAt }) => scannedAt),
    ...runs.flatMap((run) => [run.startedAt, run.completedAt, ...run.skips.map(({ at }) => at)]),
    ...events.filter(({ by, type }) => by === userId && STEPS.includes(type)).map(({ at }) => at),
    ...reader.known('report', ({ authorId }) => authorId === userId).flatMap(serviceTimes),
  ]
    .flatMap((at) => (at && from < at && at <= to ? at : []))
    .sort()
    .at(-1);
}

/** Marks work from one moment to another that the user's shifts do not cover. */
export async function coverageFlags(
  reader: Reader,
  userId: string,
  from: Instant,
  to: Instant,
): Promise<Flag[]> {
  await reader.load('shift', `of ${userId} from ${from} to ${to}`, (all) =>
    all.where('owner_id', '=', userId).where('at', '>', from).where('at', '<=', to),
  );
  const overlaps = (await shiftsAround(reader, userId, from))
    .filter(({ startedAt, endedAt }) => startedAt <= to && (!endedAt || endedAt >= from))
    .map(({ startedAt, endedAt }) =>
      spanMs(startedAt > from ? startedAt : from, endedAt && endedAt < to ? endedAt : to),
    );
  const uncoveredMs = overlaps.reduce((left, ms) => left - ms, spanMs(from, to));
  return overlaps.length && uncoveredMs <= CLOCK_TOLERANCE_MS ? [] : ['outside_shift'];
}
