import {
  DAY,
  interrupts,
  toInstant,
  workSpan,
  type Alarm,
  type Assignment,
  type Kind,
  type Photo,
  type RecordOf,
  type Report,
  type ReportDossier,
  type Scan,
  type User,
} from '@patrol/core';
import { onlyRow } from '../../db/prepared';
import type { Deps } from '../../deps';
import { patrolOf } from '../patrols/runs';
import { uneditedSince } from '../../records/history';
import { Reader } from '../../records/reader';
import { requireOwnerOrSupervisor } from '../../records/rule';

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

/**
 * A report with all that it rests on, for its author or a supervisor. Once it is approved, what the
 * office edits afterwards (names, pins, labels, the due window) is given as it was at the approval.
 */
export async function loadDossier(
  { db }: Pick<Deps, 'db'>,
  user: User,
  reportId: string,
): Promise<ReportDossier> {
  const reader = new Reader(db);
  const report = await readableReport(reader, user, reportId);
  const approvedAt = report.status === 'approved' ? report.reviewedAt : null;
  const asApproved = async <K extends Kind>(kind: K, all: RecordOf[K][]): Promise<RecordOf[K][]> =>
    approvedAt ? uneditedSince(db, kind, all, approvedAt) : all;
  const read = async <K extends Kind>(kind: K, id: string): Promise<RecordOf[K]> =>
    onlyRow(await asApproved(kind, [await reader.found(kind, id)]));

  async function walkedPatrol(id: string): Promise<Assignment | null> {
    const { dueFrom, dueTo } = await read('assignment', id);
    return patrolOf({ ...(await reader.found('assignment', id)), dueFrom, dueTo }, report.authorId);
  }
  async function attendedAlarm(id: string): Promise<Alarm> {
    return { ...(await reader.found('alarm', id)), type: (await read('alarm', id)).type };
  }

  const { id, clientId, name, address, lat, lng } = await read('property', report.propertyId);
  const assignment = report.assignmentId ? await walkedPatrol(report.assignmentId) : null;
  const scans = (assignment ? await reader.children('scan', assignment.id) : [])
    .filter(({ userId }) => userId === report.authorId)
    .sort((a, b) => Date.parse(a.scannedAt) - Date.parse(b.scannedAt));
  const checkpoints = await reader.getAll('checkpoint', [
    ...(assignment?.checkpointIds ?? []),
    ...[...scans, ...(assignment?.skips ?? []), report].flatMap((item) => item.checkpointId ?? []),
  ]);

  return {
    report,
    authorName: (await read('user', report.authorId)).displayName,
    clientName: (await read('client', clientId)).name,
    property: { id, name, address, lat, lng },
    assignment,
    checkpoints: (await asApproved('checkpoint', checkpoints))
      .filter(({ propertyId }) => propertyId === id)
      .map(({ id, label, order, active, createdAt }) => ({ id, label, order, active, createdAt })),
    scans,
    interruptions: await interruptionsOf(reader, report, assignment),
    alarm: report.alarmId ? await attendedAlarm(report.alarmId) : null,
    photos: await photosOf(reader, report, assignment, scans),
  };
}
