import type { Report } from '../records/report';
import { serviceDurationMs } from './details';
import { findServiceKind, SERVICE_KINDS } from './kinds';
import { groupTwins } from './twins';

export interface ServiceCounts {
  /** Submitted or approved, and done or partly done. */
  delivered: number;
  /** Of those delivered. */
  durationMs: number;
  partlyDone: number;
  awaitingReview: number;
  /** Counted apart, with no hours. */
  notDone: number;
  /** Further reports of a service that is counted already. */
  recordedTwice: number;
}

export interface ServiceTotals {
  /**
   * Only kinds that occur, in the table's order and then the company's own by name.
   * `kind` is null for reports that name none.
   */
  byKind: (ServiceCounts & { kind: string | null; label: string })[];
  all: ServiceCounts;
  /** Drafts and returned reports, which prove nothing yet. */
  leftOut: number;
}

/** The company's own kinds. One that was renamed counts once, under the name in its latest report. */
function ownKindsIn(reports: Report[]): { key: string; label: string }[] {
  const names = reports
    .flatMap(({ service }) => (service && !findServiceKind(service.kind) ? service : []))
    .sort((a, b) => (a.start?.at ?? '').localeCompare(b.start?.at ?? ''))
    .map(({ kind, form }) => [kind, form?.name ?? kind] as const);
  return [...new Map(names)]
    .map(([key, label]) => ({ key, label }))
    .sort((a, b) => a.label.localeCompare(b.label));
}

/** From the first start to the last finish, so that no minute is billed twice. */
function durationOf(twins: Report[]): number {
  const start = twins[0]?.service?.start ?? null;
  const ends = twins.flatMap(({ service }) => service?.end ?? []);
  const end = ends.sort((a, b) => Date.parse(a.at) - Date.parse(b.at)).at(-1) ?? null;
  return serviceDurationMs({ start, end }) ?? 0;
}

function count(reports: Report[]): ServiceCounts {
  const done = reports.filter(({ service }) => service?.result !== 'not_done');
  const delivered = groupTwins(done);
  const whereAll = (test: (report: Report) => boolean): number =>
    delivered.filter((twins) => twins.every(test)).length;
  return {
    delivered: delivered.length,
    durationMs: delivered.reduce((sum, twins) => sum + durationOf(twins), 0),
    partlyDone: whereAll(({ service }) => service?.result === 'partly_done'),
    awaitingReview: whereAll(({ status }) => status === 'submitted'),
    notDone: reports.length - done.length,
    recordedTwice: done.length - delivered.length,
  };
}

/** Counts and hours by kind, of the reports of one client and period. */
export function serviceTotals(reports: Report[]): ServiceTotals {
  const services = reports.filter(({ type }) => type === 'service');
  const counted = services.filter(({ status }) => status === 'submitted' || status === 'approved');
  const kinds = [...SERVICE_KINDS, ...ownKindsIn(counted), { key: null, label: 'Kind not given' }];
  return {
    byKind: kinds.flatMap(({ key, label }) => {
      const ofKind = counted.filter(({ service }) => (service?.kind ?? null) === key);
      return ofKind.length ? [{ kind: key, label, ...count(ofKind) }] : [];
    }),
    all: count(counted),
    leftOut: services.length - counted.length,
  };
}
