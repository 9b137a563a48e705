import { toInstant, type Change, type Instant, type Report } from '@patrol/core';
import type { Writer } from '../../records/writer';
import { isUntouchedDraft } from './generated';

/** When the author last changed it: a review makes a new version too, but none of the text. */
async function lastSavedAt(writer: Writer, report: Report): Promise<Instant> {
  const [submission, decision] = (await writer.archived('report', report.id)).slice(-2);
  const reviewed = decision?.updatedAt === report.updatedAt && decision.status !== 'submitted';
  return reviewed && submission ? submission.updatedAt : report.updatedAt;
}

/**
 * After a restore, a save may rest on a version that the server has lost. It still descends from
 * anything saved no later than that version, and goes on top of it. Anything later is another
 * phone's text, which it must not overwrite.
 */
export async function rebasedIfReplayed(writer: Writer, change: Change): Promise<Change> {
  if (!change.replay || !change.baseUpdatedAt) return change;
  const entry = await writer.entry('report', change.id);
  const report = entry?.record;
  if (!entry || (report && (await isUntouchedDraft(writer, report)))) {
    return { ...change, baseUpdatedAt: null };
  }
  const savedAt = report ? await lastSavedAt(writer, report) : toInstant(entry.stamp);
  if (savedAt > change.baseUpdatedAt) return change;
  return { ...change, baseUpdatedAt: report?.updatedAt ?? null };
}
