import { describeSpan, spanMs, type Instant } from '@patrol/core';
import { differenceInCalendarDays, format, isSameDay, isSameYear } from 'date-fns';

type Moment = Instant | number;

export const timeOfDay = (at: Moment): string => format(at, 'HH:mm');

export const fullDateTime = (at: Moment): string => format(at, 'd MMM yyyy, HH:mm');

const NEAR_DAYS: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

export const dayOf = (at: Moment, now: number): string =>
  NEAR_DAYS[differenceInCalendarDays(at, now)] ??
  format(at, isSameYear(at, now) ? 'EEE d MMM' : 'd MMM yyyy');

/** "Today 22:15", "Mon 4 Jan 03:00". */
export const dayAndTime = (at: Moment, now: number): string => `${dayOf(at, now)} ${timeOfDay(at)}`;

/** "Today 22:00 – 23:30", naming the second day too when the window crosses midnight. */
export const describeWindow = (from: Moment, to: Moment, now: number): string =>
  `${dayAndTime(from, now)} – ${isSameDay(from, to) ? timeOfDay(to) : dayAndTime(to, now)}`;

export const ageOf = (at: Moment, now: number): string => `${describeSpan(spanMs(at, now))} ago`;
