import {
  DAY,
  interrupts,
  toInstant,
  workSpan,
  type Alarm,
  type Assignment,
  type Photo,
  type Report,
  type ReportDossier,
  type Scan,
  type User,
} from '@patrol/core';
import type { Deps } from '../deps';
import { patrolOf } from '../patrols/runs';
import { Reader } from '../records/reader';
import { requireOwnerOrSupervisor } from '../records/rule';

/** Refuses a report that does not exist, or that is another officer's. */
export async function readableReport(reader: Reader, user: User, id: string): Promise<Report> {
  const report = await reader.found('report', id);
  requireOwnerOrSupervisor(user, 'report', report.authorId);
  return report;
}

async function interruptionsOf(
  reader: Reader,
  report: Report,
  patrol: Assignment | null,
): Promise<Alarm[]> {
  const span = workSpan(report, patrol);
  if (!span) return [];
  const [from, to] = span;
  await reader.load('alarm', 'during the work', (all) =>
    all
      .where('owner_id', '=', report.authorId)
      .where('at', '>=', toInstant(Date.parse(from) - DAY))
      .where('at', '<=', to ?? '9999'),
  );
  return reader
    .known('alarm', (alarm) => interrupts(alarm, from, to))
    .sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));
}

async function photosOf(
  reader: Reader,
  report: Report,
  patrol: Assignment | null,
  scans: Scan[],
): Promise<Photo[]> {
  const own = report.photoIds
    ? await reader.getAll('photo', report.photoIds)
    : (await reader.children('photo', report.id)).sort(
        (a, b) => Date.parse(a.takenAt) - Date.parse(b.takenAt),
      );
  const atCheckpoints = await reader.getAll(
    'photo',
    [...scans, ...(patrol?.skips ?? [])].flatMap(({ photoIds }) => photoIds),
  );
  // A list is only the author's word: it must not bring in a photo that belongs elsewhere.
  const subjects = new Set([patrol?.id, ...scans.map(({ id }) => id)]);
  return [
    ...own.filter(({ reportId }) => reportId === report.id),
    ...atCheckpoints.filter(
      ({ userId, scanId, assignmentId }) =>
        userId === report.authorId && subjects.has(scanId ?? assignmentId ?? ''),
    ),
  ];
}

/** A report with all that it rests on, for its author or a supervisor. */
export async function loadDossier(
  { db }: Pick<Deps, 'db'>,
  user: User,
  reportId: string,
): Promise<ReportDossier> {
  const reader = new Reader(db);
  const report = await readableReport(reader, user, reportId);
  const { id, clientId, name, address, lat, lng } = await reader.found(
    'property',
    report.propertyId,
  );
  const stored = report.assignmentId ? await reader.get('assignment', report.assignmentId) : null;
  const assignment = stored && patrolOf(stored, report.authorId);
  const scans = (assignment ? await reader.children('scan', assignment.id) : [])
    .filter(({ userId }) => userId === report.authorId)
    .sort((a, b) => Date.parse(a.scannedAt) - Date.parse(b.scannedAt));
  const checkpoints = await reader.getAll('checkpoint', [
    ...(assignment?.checkpointIds ?? []),
    ...[...scans, ...(assignment?.skips ?? []), report].flatMap((item) => item.checkpointId ?? []),
  ]);

  return {
    report,
    authorName: (await reader.found('user', report.authorId)).displayName,
    clientName: (await reader.found('client', clientId)).name,
    property: { id, name, address, lat, lng },
    assignment,
    checkpoints: checkpoints.filter(({ propertyId }) => propertyId === id),
    scans,
    interruptions: await interruptionsOf(reader, report, assignment),
    alarm: report.alarmId ? await reader.get('alarm', report.alarmId) : null,
    photos: await photosOf(reader, report, assignment, scans),
  };
}
