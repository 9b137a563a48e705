export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** A UTC time in ISO 8601 with milliseconds, so that text order is time order. */
export type Instant = string;

/** A date on the calendar, such as 2027-03-27. */
export type LocalDate = string;

export const toInstant = (ms: number): Instant => new Date(ms).toISOString();

/** Clocks disagree, so a later event can carry an earlier time; no span is ever negative. */
export const spanMs = (from: Instant | number, to: Instant | number): number =>
  Math.max(0, +new Date(to) - +new Date(from));

/** Between two times as they are printed, without seconds: 20:00 to 20:15 is always 15 minutes. */
export const printedSpanMs = (from: Instant, to: Instant): number =>
  spanMs(Math.floor(Date.parse(from) / MINUTE), Math.floor(Date.parse(to) / MINUTE)) * MINUTE;

/** How long work took. Hours are billed, so they never turn into days: "61 h 5 min". */
export function describeDuration(ms: number): string {
  if (ms < MINUTE) return 'Under 1 min';
  if (ms < HOUR) return `${Math.floor(ms / MINUTE)} min`;
  const minutes = Math.floor((ms % HOUR) / MINUTE);
  return `${Math.floor(ms / HOUR)} h${minutes ? ` ${minutes} min` : ''}`;
}

/** An age or a wait in words: "40 s", "6 min", "2 h 5 min", "3 d". */
export function describeSpan(ms: number): string {
  if (ms < MINUTE) return `${Math.floor(ms / SECOND)} s`;
  return ms < 2 * DAY ? describeDuration(ms) : `${Math.floor(ms / DAY)} d`;
}

/** `describeSpan` for two times that are printed beside it, and that it must agree with. */
export function describeBetween(from: Instant, to: Instant): string {
  const exact = spanMs(from, to);
  return describeSpan(exact < MINUTE ? exact : printedSpanMs(from, to));
}
