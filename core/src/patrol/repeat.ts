import { spanMs, toInstant, type Instant } from '../time';

export const MAX_REPEAT_WEEKS = 4;

export interface DueWindow {
  dueFrom: Instant;
  dueTo: Instant;
}

function daysLater(at: Instant, days: number): Date {
  const date = new Date(at);
  // Setting even the same day would move a time in autumn's repeated hour to its first pass.
  if (days) date.setDate(date.getDate() + days);
  return date;
}

/**
 * The window on each of these weekdays (0 is Sunday), for `weeks` from its own day, at the same
 * wall-clock times in the device's zone. With no weekdays it is the window alone.
 */
export function repeatWindow(window: DueWindow, weekdays: number[], weeks: number): DueWindow[] {
  const { dueFrom, dueTo } = window;
  if (!weekdays.length) return [{ dueFrom, dueTo }];
  return Array.from({ length: 7 * weeks }, (_, days) => days)
    .filter((days) => weekdays.includes(daysLater(dueFrom, days).getDay()))
    .map((days) => {
      const [from, to] = [+daysLater(dueFrom, days), +daysLater(dueTo, days)];
      // A start in the hour that spring skips moves on by that hour, perhaps past the end.
      const end = to > from ? to : from + spanMs(dueFrom, dueTo);
      return { dueFrom: toInstant(from), dueTo: toInstant(end) };
    });
}
