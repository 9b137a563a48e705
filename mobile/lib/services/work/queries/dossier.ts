import { assembleDossier, DEVICE_HISTORY_MS, toInstant, type ReportDossier } from '@patrol/core';
import type { Tx } from '../../store/database';
import { findRecords, getRecord, type Local } from '../../store/records';

export type LocalDossier = ReportDossier & { report: Local<'report'> };

/** A report with all that it rests on, from the phone's own records. Null if it holds no such. */
export async function readDossier(tx: Tx, id: string, now: number): Promise<LocalDossier | null> {
  const report = await getRecord(tx, 'report', id);
  const dossier =
    report && (await assembleDossier(report, (...asked) => findRecords(tx, ...asked)));
  if (!dossier) return null;
  const old = report.updatedAt !== '' && report.occurredAt < toInstant(now - DEVICE_HISTORY_MS);
  return { ...dossier, report, partial: dossier.partial || old };
}
