import { plural } from '@patrol/core';
import type { Pending } from '@/lib/services/work/queries/pending';
import type { UnsentItem } from '@/lib/services/work/queries/unsentWork';
import { dayAndTime } from '@/lib/utils/dates';

/** "2 reports, 5 other records, 40 positions". */
export function describePending({ reportIds, others, points }: Pending): string {
  const parts = [
    reportIds.length && plural(reportIds.length, 'report'),
    others && plural(others, reportIds.length ? 'other record' : 'record'),
    points && plural(points, 'position'),
  ];
  return parts.filter(Boolean).join(', ');
}

/** "1 record refused, 2 records in conflict", or null if nothing is set aside. */
export function describeRefused({ setAside, refusedPoints }: Pending): string | null {
  const conflicts = setAside.filter(({ state }) => state === 'conflict').length;
  const records = setAside.length - conflicts;
  const refused = [
    records && plural(records, 'record'),
    refusedPoints && plural(refusedPoints, 'position'),
  ].filter(Boolean);
  const parts = [
    refused.length && `${refused.join(' and ')} refused`,
    conflicts && `${plural(conflicts, 'record')} in conflict`,
  ];
  return parts.filter(Boolean).join(', ') || null;
}

/** When and where it was recorded. */
export const describeOrigin = ({ place, entry }: UnsentItem, now: number): string =>
  [dayAndTime(entry.madeAt, now), place].filter(Boolean).join(' · ');
