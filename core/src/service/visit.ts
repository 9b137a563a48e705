import { isInFuture } from '../flags';
import type { Assignment, Run, ServiceRun } from '../records/patrol';
import type { Report } from '../records/report';
import { toInstant, type Instant } from '../time';
import { serviceOf } from './details';

// A service visit is recorded in its report. What decides its status is copied onto the visit,
// where it outlives the draft.

export type ServiceFacts = Pick<Run, 'startedAt' | 'completedAt' | 'service'>;

/** What a report says of its visit, or null while it shows no work. `at` stands in for a time not tapped. */
export function serviceFactsOf(report: Report, at: Instant): ServiceFacts | null {
  const { start = null, end = null, result = null } = serviceOf(report) ?? {};
  const handedIn = report.status !== 'draft';
  if (!start && !end && !(handedIn && result)) return null;
  const endedAt = end && !end.typed ? end.at : null;
  return {
    startedAt: start && !start.typed ? start.at : (endedAt ?? at),
    completedAt: result && (end || handedIn) ? (endedAt ?? at) : null,
    service: { endedAt, result },
  };
}

/** The result can be corrected. Of two tapped ends the later counts, as the first was taken back. */
export function mergeService(known?: ServiceRun, news?: ServiceRun): Pick<Run, 'service'> {
  if (!known && !news) return {};
  const [endedAt = null] = [known?.endedAt, news?.endedAt].filter(Boolean).sort().reverse();
  return { service: { ...known, ...news, endedAt, result: news?.result ?? known?.result ?? null } };
}

/** The typed end that counts for a visit. It reverses no miss until the report is approved. */
export function acceptedTypedEnd(
  visit: Assignment,
  report: Report | null,
  now: number,
): Instant | undefined {
  const service = report && serviceOf(report);
  if (!report || !service?.end?.typed || service.result !== 'done') return undefined;
  const { at } = service.end;
  const beforeAnyMiss = toInstant(now) < visit.dueTo && !isInFuture(at, now);
  const stands = at === visit.service?.typedEndAt || at > visit.dueTo;
  return report.status === 'approved' || beforeAnyMiss || stands ? at : undefined;
}

/** When the service was done, if it was. */
export const serviceDoneAt = (service: ServiceRun | undefined): Instant | null =>
  service?.result === 'done' ? (service.typedEndAt ?? service.provenAt ?? service.endedAt) : null;
