import { isDeepStrictEqual } from 'node:util';
import {
  generatedReportId,
  MINUTE,
  newReport,
  reportInput,
  spanMs,
  type Report,
} from '@patrol/core';
import type { Returned } from '../../records/rule';
import type { Writer } from '../../records/writer';
import { isUntouchedDraft } from './generated';
import { removeDroppedPhotos } from './rules';

const STAGES: Report['status'][] = ['draft', 'submitted', 'returned', 'approved'];

/** An approval ends a report's life, and each submission is further on than the one before. */
const progressOf = ({ status, version }: Report): number =>
  status === 'approved' ? Infinity : version * STAGES.length + STAGES.indexOf(status);

const holdsAllOf = (report: Report, other: Report): boolean =>
  report.narrative.includes(other.narrative) &&
  (other.photoIds ?? []).every((id) => report.photoIds?.includes(id)) &&
  isDeepStrictEqual(report.service, other.service);

/** As after a conflict on a phone, the text that gives way is kept as a new draft. */
async function keepAsDraft(writer: Writer, loser: Report, winner: Report): Promise<void> {
  const id = generatedReportId(`${loser.id}/${loser.updatedAt}`, loser.authorId);
  if (await writer.entry('report', id)) return;
  const photoIds = (loser.photoIds ?? []).filter((photoId) => !winner.photoIds?.includes(photoId));
  const content = reportInput.parse({
    ...loser,
    ...{ status: 'draft', alarmId: null, assignmentId: null, photoIds },
    type: loser.type === 'alarm' ? 'incident' : loser.type,
  });
  writer.put('report', { ...newReport(id, content), flags: loser.flags });
  for (const photo of await writer.getAll('photo', photoIds)) {
    if (photo.reportId === loser.id) writer.put('photo', { ...photo, reportId: id });
  }
}

/** Puts a submission or a decision back into the report's history. */
async function rearchive(writer: Writer, report: Report): Promise<void> {
  const { id, status, version, submittedAt, reviewedAt, updatedAt } = report;
  // Its author may have edited a returned report since the decision.
  if (status === 'draft' || (status === 'returned' && spanMs(reviewedAt ?? 0, updatedAt) > MINUTE))
    return;
  const archived = await writer.archived('report', id);
  if (archived.some((kept) => kept.version === version && kept.status === status)) return;
  const author = await writer.parent('user', report.authorId);
  if (status === 'submitted') writer.archive('report', report, author.displayName, submittedAt);
  else writer.archive('report', report, report.reviewedByName ?? '', reviewedAt);
}

export const returnedReport: Returned<'report'> = {
  async join(writer, { stored, returned, first, second }, user) {
    // Its author's own device has this draft, or whatever became of it.
    if (returned.status === 'draft' && returned.authorId !== user.id) return null;
    if (!stored) return returned;
    const lead = progressOf(second) - progressOf(first);
    const editable = first.status === 'draft' || first.status === 'returned';
    const secondWins = lead > 0 || (lead === 0 && editable && !holdsAllOf(first, second));
    const [winner, loser] = secondWins ? [second, first] : [first, second];
    if (!holdsAllOf(winner, loser) && !(await isUntouchedDraft(writer, loser))) {
      await keepAsDraft(writer, loser, winner);
    }
    return { ...winner, number: winner.number && (first.number ?? winner.number) };
  },
  async afterwards(writer, { id, before, after, returned }) {
    if (returned) await rearchive(writer, returned);
    const { counters } = writer;
    counters.report_number = Math.max(counters.report_number, returned?.number ?? 0);
    if (before && after) await removeDroppedPhotos(writer, before, after);
    if (!before || after) return;
    for (const photo of await writer.children('photo', id)) writer.remove('photo', photo);
  },
};
