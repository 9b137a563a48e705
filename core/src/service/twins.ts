import type { Report } from '../records/report';
import { reportTitle } from '../report/title';
import { MINUTE } from '../time';
import { serviceOf } from './details';

/** Whether two reports give one officer the same service at one property at the same time. */
export function isSameService(a: Report, b: Report): boolean {
  if (a.id === b.id || a.authorId !== b.authorId || a.propertyId !== b.propertyId) return false;
  const [one, other] = [serviceOf(a), serviceOf(b)];
  if (!one?.start || !other?.start || reportTitle(a) !== reportTitle(b)) return false;
  if (one.result === 'not_done' || other.result === 'not_done') return false;
  const [starts, ends] = [
    [one.start, other.start],
    [one.end, other.end],
  ];
  const overlapMs =
    Math.min(...ends.map((end) => (end ? Date.parse(end.at) : Infinity))) -
    Math.max(Date.parse(one.start.at), Date.parse(other.start.at));
  // Typed times have no seconds, so one service can seem to run into the next.
  return [...starts, ...ends].some((stamp) => stamp?.typed) ? overlapMs >= MINUTE : overlapMs > 0;
}

/** The reports by the service that they tell of. Two phones with no signal can each record one. */
export function groupTwins(reports: Report[]): Report[][] {
  const startOf = ({ service }: Report): number => Date.parse(service?.start?.at ?? '') || 0;
  const byPlace = new Map<string, Report[][]>();
  for (const report of [...reports].sort((a, b) => startOf(a) - startOf(b))) {
    const place = `${report.authorId} ${report.propertyId}`;
    const groups = byPlace.get(place) ?? [];
    const twins = groups.find((group) => group.some((other) => isSameService(other, report)));
    if (twins) twins.push(report);
    else groups.push([report]);
    byPlace.set(place, groups);
  }
  return [...byPlace.values()].flat();
}
