import {
  DAY,
  interrupts,
  RETENTION_MS,
  toInstant,
  workSpan,
  type Alarm,
  type Assignment,
  type Report,
  type ReportDossier,
} from '@patrol/core';
import type { Tx } from '../../store/database';
import { findRecords, getRecord, type Local } from '../../store/records';

export interface LocalDossier extends ReportDossier {
  report: Local<'report'>;
  /** The phone may lack records that the report rests on, so the server's dossier is better. */
  partial: boolean;
}

async function interruptionsOf(
  tx: Tx,
  report: Report,
  patrol: Assignment | null,
): Promise<Alarm[]> {
  const span = workSpan(report, patrol);
  if (!span) return [];
  const alarms = await findRecords(tx, 'alarm', {
    ownerId: report.authorId,
    from: toInstant(Date.parse(span[0]) - DAY),
    order: 'oldest',
  });
  return alarms.filter((alarm) => interrupts(alarm, ...span));
}

/** A report with all that it rests on, from the phone's own records. Null if it holds no such. */
export async function readDossier(tx: Tx, id: string, now: number): Promise<LocalDossier | null> {
  const report = await getRecord(tx, 'report', id);
  const property = report && (await getRecord(tx, 'property', report.propertyId));
  if (!report || !property) return null;
  const { authorId, assignmentId, alarmId } = report;

  const patrol = assignmentId ? await getRecord(tx, 'assignment', assignmentId) : null;
  // A patrol that has been moved since holds another officer's run.
  const assignment = patrol?.officerId === authorId ? patrol : null;
  const alarm = alarmId ? await getRecord(tx, 'alarm', alarmId) : null;
  const scans = assignment
    ? (await findRecords(tx, 'scan', { parentId: assignment.id }))
        .filter(({ userId }) => userId === authorId)
        .sort((a, b) => Date.parse(a.scannedAt) - Date.parse(b.scannedAt))
    : [];
  const checkpointIds = [
    ...(assignment?.checkpointIds ?? []),
    ...[...scans, ...(assignment?.skips ?? []), report].flatMap((item) => item.checkpointId ?? []),
  ];
  const subjectIds = [report, ...scans, ...(assignment ? [assignment] : [])].map((r) => r.id);
  const old = report.updatedAt !== '' && report.occurredAt < toInstant(now - RETENTION_MS);
  const { name, address, lat, lng, clientId } = property;

  return {
    report,
    authorName: (await getRecord(tx, 'user', authorId))?.displayName ?? '',
    clientName: (await getRecord(tx, 'client', clientId))?.name ?? '',
    property: { id: property.id, name, address, lat, lng },
    assignment,
    checkpoints: checkpointIds.length
      ? await findRecords(tx, 'checkpoint', { id: checkpointIds })
      : [],
    scans,
    alarm,
    interruptions: await interruptionsOf(tx, report, assignment),
    photos: await findRecords(tx, 'photo', { parentId: subjectIds }),
    partial: old || Boolean(assignmentId ?? alarmId) !== Boolean(assignment ?? alarm),
  };
}
