import { Temporal } from 'temporal-polyfill';
import { addDays, Refusal, type LocalDate } from '@patrol/core';

// All arithmetic in named zones is here. None of it depends on the zone of the process.

/** The zone as the time zone database spells it. */
export function knownZone(zone: string): string {
  try {
    return Temporal.Instant.fromEpochMilliseconds(0).toZonedDateTimeISO(zone).timeZoneId;
  } catch {
    throw new Refusal('invalid', 'timeZone: Name a time zone, such as Europe/London or UTC.');
  }
}

/** A company's schedules share few times, and the polyfill takes a while over each. */
const resolved = new Map<string, number>();
const MOST_RESOLVED = 20_000;

/** A time that the clocks skip moves on by the gap, and one that they repeat is its first pass. */
export function resolve(date: LocalDate, time: string, zone: string): number {
  const key = `${date}T${time}[${zone}]`;
  if (resolved.size >= MOST_RESOLVED) resolved.clear();
  const at = resolved.get(key) ?? Temporal.ZonedDateTime.from(key).epochMilliseconds;
  resolved.set(key, at);
  return at;
}

/** The last date on which the clocks showed this time at or before a moment. */
export function lastDateAt(time: string, zone: string, moment: number): LocalDate {
  // No zone is more than a day ahead of UTC.
  let date = addDays(new Date(moment).toISOString().slice(0, 10), 1);
  while (resolve(date, time, zone) > moment) date = addDays(date, -1);
  return date;
}

export const localDate = (zone: string, moment: number): LocalDate =>
  lastDateAt('00:00', zone, moment);

/** From the start of one night to the end of another. */
export const nightBounds = (
  [first, last]: [LocalDate, LocalDate],
  dayEndsAt: string,
  zone: string,
): { start: number; end: number } => ({
  start: resolve(first, dayEndsAt, zone),
  end: resolve(addDays(last, 1), dayEndsAt, zone),
});
