import { patrolOf } from '../patrol/run';
import { openUntil } from '../patrol/state';
import type { Alarm } from '../records/alarm';
import { asItWas } from '../records/formerly';
import type { Kind, RecordOf } from '../records/kinds';
import type { Assignment, Scan } from '../records/patrol';
import type { Photo, Report } from '../records/report';
import type { CheckpointListing, Property } from '../records/site';
import { DAY, toInstant, type Instant } from '../time';
import { momentOf } from './past';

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
  /** The incidents started from it and the service that it came from, unless they were deleted. */
  linkedReportIds: string[];
  /** The records that it was made from lack something that the report rests on. */
  partial: boolean;
}

/** Finds records by their keys, on the server or on a phone. A list means any of them. */
export type FindRecords = <K extends Kind>(
  kind: K,
  filter: { id?: string[]; parentId?: string[]; ownerId?: string; from?: Instant; to?: Instant },
) => Promise<RecordOf[K][]>;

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
  if (report.type === 'patrol' && patrol?.startedAt) {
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

const inOrderOf = <T extends { id: string }>(time: (record: T) => Instant, records: T[]): T[] =>
  records.sort((a, b) => (time(a) + a.id < time(b) + b.id ? -1 : 1));

/**
 * Gathers what a report rests on, for the screen and the PDF alike. What the office has edited since
 * its submission is given as it was then. Null if the property is not to be found.
 */
export async function assembleDossier(
  report: Report,
  find: FindRecords,
): Promise<ReportDossier | null> {
  const { authorId: ownerId, photoIds } = report;
  const moment = momentOf(report);
  let partial = false;
  async function read<K extends Kind>(kind: K, ...ids: (string | null)[]): Promise<RecordOf[K][]> {
    const id = [...new Set(ids.flatMap((one) => one ?? []))];
    const found = id.length ? await find(kind, { id }) : [];
    partial ||= found.length < id.length;
    const byId = new Map(found.map((record) => [record.id, asItWas(record, moment)]));
    return id.flatMap((one) => byId.get(one) ?? []);
  }

  const [property] = await read('property', report.propertyId);
  if (!property) return null;
  const [patrol] = await read('assignment', report.assignmentId);
  const assignment = patrol ? patrolOf(patrol, ownerId) : null;
  const own = ({ userId }: Scan | Photo): boolean => userId === ownerId;
  const allScans = assignment ? await find('scan', { parentId: [assignment.id] }) : [];
  const scans = inOrderOf(({ scannedAt }) => scannedAt, allScans.filter(own));
  const visits = [...scans, ...(assignment?.skips ?? [])];
  const named = [...visits, report].map(({ checkpointId }) => checkpointId);
  const checkpoints = await read('checkpoint', ...(assignment?.checkpointIds ?? []), ...named);

  // A list is only the author's word: it must not bring in a photo that belongs elsewhere.
  const parentId = [report, ...scans, ...(assignment ? [assignment] : [])].map(({ id }) => id);
  const listed = [...(photoIds ?? []), ...visits.flatMap((visit) => visit.photoIds)];
  const photos = (await find('photo', { parentId }))
    .filter(own)
    .filter(({ id, reportId }) => listed.includes(id) || (reportId && !photoIds));
  const asListed = (a: Photo, b: Photo): number => listed.indexOf(a.id) - listed.indexOf(b.id);

  const span = workSpan(report, assignment);
  const from = span && toInstant(Date.parse(span[0]) - DAY);
  const alarms = from ? await find('alarm', { ownerId, from, to: span[1] ?? undefined }) : [];
  const interruptions = alarms.filter((alarm) => span && interrupts(alarm, ...span));

  const checks = Object.values(report.service?.checklist ?? {});
  const linked = await read('report', report.sourceReportId, ...checks.map((c) => c.incidentId));
  // A run keeps the labels that it started with.
  const atStart = { ...moment, at: assignment?.startedAt ?? moment.at };

  const { id, clientId, name, address, lat, lng } = property;
  return {
    report,
    authorName: (await read('user', ownerId))[0]?.displayName ?? '',
    clientName: (await read('client', clientId))[0]?.name ?? '',
    property: { id, name, address, lat, lng },
    assignment,
    checkpoints: checkpoints
      .filter(({ propertyId }) => propertyId === id)
      .map((checkpoint) => asItWas(checkpoint, atStart))
      .map(({ id, label, order, active, createdAt }) => ({ id, label, order, active, createdAt })),
    scans,
    alarm: (await read('alarm', report.alarmId))[0] ?? null,
    interruptions: inOrderOf(({ createdAt }) => createdAt, interruptions),
    photos: inOrderOf(({ takenAt }) => takenAt, photos).sort(asListed),
    linkedReportIds: linked.filter(({ authorId }) => authorId === ownerId).map(({ id }) => id),
    partial,
  };
}
