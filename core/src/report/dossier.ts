import { openUntil } from '../patrol/state';
import type { Alarm } from '../records/alarm';
import type { Assignment, Scan } from '../records/patrol';
import type { Photo, Report } from '../records/report';
import type { CheckpointListing, Property } from '../records/site';
import { toInstant, type Instant } from '../time';

/** A report with all that it rests on. It never holds access notes. */
export interface ReportDossier {
  report: Report;
  authorName: string;
  clientName: string;
  property: Pick<Property, 'id' | 'name' | 'address' | 'lat' | 'lng'>;
  /** The patrol as the author walked it, with its checkpoints and the author's scans. */
  assignment: Assignment | null;
  checkpoints: CheckpointListing[];
  scans: Scan[];
  alarm: Alarm | null;
  /** The author's alarms that fell within the patrol or the service. */
  interruptions: Alarm[];
  /** Stored photos of the report, its scans and its skipped checkpoints. */
  photos: Photo[];
}

/** One submission or one decision. */
export interface ReportHistoryEntry {
  at: Instant;
  byName: string;
  /** The report as it stood just afterwards. */
  report: Report;
}

/** From when to when the reported patrol or service ran. It has no end while it runs. */
export function workSpan(
  report: Report,
  patrol: Assignment | null,
): [Instant, Instant | null] | null {
  if (patrol?.startedAt) {
    return [patrol.startedAt, patrol.completedAt ?? toInstant(openUntil(patrol) ?? 0)];
  }
  const { service, submittedAt } = report;
  return service?.start ? [service.start.at, service.end?.at ?? submittedAt] : null;
}

/** Whether an alarm took its officer away at some time between `from` and `to`. */
export function interrupts(alarm: Alarm, from: Instant, to: Instant | null): boolean {
  const { acknowledged, cleared } = alarm.statusTimes;
  return acknowledged !== undefined && (!to || acknowledged <= to) && (!cleared || cleared >= from);
}
