import { findEvent, generatedReportId, keysOf, type Flag, type Report } from '@patrol/core';
import type { Writer } from '../../records/writer';
import type { Reader } from '../../records/reader';

export const subjectOf = (report: Report): string | null => keysOf('report', report).parentId;

/** An author's one report on a patrol or an alarm. */
export async function reportOn(
  reader: Reader,
  subjectId: string,
  authorId: string,
): Promise<Report | undefined> {
  const reports = await reader.children('report', subjectId);
  return reports.find((report) => report.authorId === authorId);
}

/** Facts are never refused, so one that alters what a locked report shows is marked. */
export async function lateFlags(
  reader: Reader,
  subjectId: string,
  authorId: string,
): Promise<Flag[]> {
  const report = await reportOn(reader, subjectId, authorId);
  if (report?.status === 'submitted') return ['after_submission'];
  return report?.status === 'approved' ? ['after_approval'] : [];
}

/** Stores the draft that finished work calls for, unless its author has made or deleted one. */
export async function generateDraft(writer: Writer, draft: Report): Promise<void> {
  const subjectId = subjectOf(draft);
  if (!subjectId || (await writer.entry('report', draft.id))) return;
  if (!(await reportOn(writer, subjectId, draft.authorId))) writer.put('report', draft);
}

/** A generated draft that holds nothing of the author's own, so replacing it loses nothing. */
export async function isUntouchedDraft(reader: Reader, report: Report): Promise<boolean> {
  const subjectId = subjectOf(report);
  if (!subjectId || report.id !== generatedReportId(subjectId, report.authorId)) return false;
  if (report.status !== 'draft' || report.timeTyped || report.photoIds?.length) return false;
  if (report.type === 'service') return false;
  const alarm = report.alarmId ? await reader.get('alarm', report.alarmId) : null;
  const generatedText = alarm && findEvent(alarm, 'cleared')?.note;
  if (report.narrative && report.narrative !== generatedText) return false;
  return (await reader.children('photo', report.id)).length === 0;
}
