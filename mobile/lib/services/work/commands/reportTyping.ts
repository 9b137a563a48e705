import { isEditable, type Report } from '@patrol/core';
import { reportContent } from '@/lib/schemas/reportForm';
import { mergeChanges, valueAt, withValueAt } from '@/lib/utils/merge';
import { sameData } from '@/lib/utils/sameData';
import type { Account } from '../../account';
import { getRecord, type Local } from '../../store/records';
import { moveLinkedIncidents, saveReport } from './reports';
import { typedContent, type ReportContent } from '../queries/reports';

export function contentOf(report: Report): ReportContent {
  const { propertyId, narrative, occurredAt, timeTyped, photoIds, service } = report;
  return { propertyId, narrative, occurredAt, timeTyped, photoIds, service };
}

const faultyPaths = (content: ReportContent): PropertyKey[][] =>
  reportContent.safeParse(content).error?.issues.map(({ path }) => path) ?? [];

const copyFields = (
  from: ReportContent,
  to: ReportContent,
  paths: PropertyKey[][],
): ReportContent =>
  paths.reduce((content, path) => withValueAt(content, path, valueAt(from, path) ?? ''), to);

const takesEdits = (report: Local<'report'> | null): report is Local<'report'> =>
  report !== null && isEditable(report) && report.syncState !== 'conflict';

/** The report's content, with whatever was typed that it could not take. */
const withTyped = (report: Report, overLimit: ReportContent | null): ReportContent =>
  overLimit ? copyFields(overLimit, contentOf(report), faultyPaths(overLimit)) : contentOf(report);

/**
 * Saves what the author changed from `base` to `typed`, over the report as it stands now, and gives
 * the result. So a photo, a stamp or a pull that came in between is neither undone nor lost.
 */
export function saveTyping(
  account: Account,
  id: string,
  base: ReportContent,
  typed: ReportContent,
): Promise<ReportContent> {
  const savedTyping = typedContent(id);
  // A write's turn even with nothing to save, since the next keystroke waits for this result.
  return account.store.write(async (tx) => {
    const report = await getRecord(tx, 'report', id);
    if (sameData(base, typed)) {
      return takesEdits(report) ? withTyped(report, await savedTyping.read(tx)) : typed;
    }
    if (!takesEdits(report)) {
      // The last keystrokes before a conflict showed still count as the author's text.
      await savedTyping.write(tx, typed);
      return typed;
    }
    const overLimit = await savedTyping.read(tx);
    const content = mergeChanges(base, typed, withTyped(report, overLimit));
    const faulty = faultyPaths(content);
    if (overLimit || faulty.length) await savedTyping.write(tx, faulty.length ? content : null);
    const next = { ...report, ...copyFields(report, content, faulty) };
    await saveReport(tx, account, next);
    if (next.propertyId !== report.propertyId) await moveLinkedIncidents(tx, account, next);
    return content;
  });
}
