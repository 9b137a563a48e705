import type { Report } from '../records/report';
import { serviceDurationMs } from './details';
import { findServiceKind, SERVICE_KINDS } from './kinds';

export interface ServiceCounts {
  /** Submitted or approved, and done or partly done. */
  delivered: number;
  /** Of those delivered. */
  durationMs: number;
  partlyDone: number;
  awaitingReview: number;
  /** Counted apart, with no hours. */
  notDone: number;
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

type Counted = Pick<Report, 'type' | 'status' | 'service'>;

/** The company's own kinds. One that was renamed counts once, under the name in its latest report. */
function ownKindsIn(reports: Counted[]): { key: string; label: string }[] {
  const names = reports
    .flatMap(({ service }) => (service && !findServiceKind(service.kind) ? service : []))
    .sort((a, b) => (a.start?.at ?? '').localeCompare(b.start?.at ?? ''))
    .map(({ kind, form }) => [kind, form?.name ?? kind] as const);
  return [...new Map(names)]
    .map(([key, label]) => ({ key, label }))
    .sort((a, b) => a.label.localeCompare(b.label));
}

function count(reports: Counted[]): ServiceCounts {
  const delivered = reports.filter(({ service }) => service?.result !== 'not_done');
  return {
    delivered: delivered.length,
    durationMs: delivered.reduce(
      (sum, { service }) => sum + ((service && serviceDurationMs(service)) ?? 0),
      0,
    ),
    partlyDone: delivered.filter(({ service }) => service?.result === 'partly_done').length,
    awaitingReview: delivered.filter(({ status }) => status === 'submitted').length,
    notDone: reports.length - delivered.length,
  };
}

/** Counts and hours by kind, of the reports of one client and period. */
export function serviceTotals(reports: Counted[]): ServiceTotals {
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
