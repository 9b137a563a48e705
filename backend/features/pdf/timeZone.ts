import { z } from 'zod';
import type { FormatTime } from '@patrol/core';

/**
 * "6 Jan 2027, 22:05 CET". Every time carries its offset, since a night shift can span a change of
 * the clocks. Throws a RangeError for an unknown zone.
 */
export function timeFormatter(timeZone: string): FormatTime {
  const format = new Intl.DateTimeFormat('en-GB', {
    timeZone,
    day: 'numeric',
    month: 'short',
    year: 'numeric',
    hour: '2-digit',
    minute: '2-digit',
    timeZoneName: 'short',
  });
  return (at) => format.format(new Date(at));
}

export const timeZoneField = z.string().refine((timeZone) => {
  try {
    timeFormatter(timeZone);
    return true;
  } catch {
    return false;
  }
}, 'Name a time zone, such as Europe/London or UTC.');
