import { isDeepStrictEqual } from 'node:util';
import {
  generatedReportId,
  SECOND,
  toInstant,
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

/** Puts the last submission and the last decision that a version tells of back into the history. */
async function rearchive(writer: Writer, report: Report): Promise<void> {
  const { status, submittedAt, reviewedAt, reviewedByName, reviewComment, updatedAt } = report;
  const archived = await writer.archived('report', report.id);
  const submissions = archived.filter((kept) => kept.status === 'submitted');
  const isKept = ({ version, narrative }: Report): boolean =>
    version === report.version && narrative === report.narrative;
  if (status === 'submitted' && !submissions.some(isKept)) {
    const author = await writer.parent('user', report.authorId);
    writer.archive('report', report, author.displayName, submittedAt);
    // The next submission may have come back first, with a decision that could not be placed then.
    const next = submissions.find(({ version }) => version === report.version + 1);
    if (next) await rearchive(writer, next);
  }
  if (!reviewedAt) return;

  const version = status === 'submitted' ? report.version - 1 : report.version;
  const decided = { version, reviewedByName, reviewComment };
  const sameDecision = (kept: Report): boolean =>
    kept.status !== 'submitted' && isDeepStrictEqual({ ...kept, ...decided }, kept);
  if (archived.some(sameDecision)) return;
  const read = submissions.findLast(
    (kept) => kept.version === version && kept.updatedAt < updatedAt,
  );
  const unedited = read ? holdsAllOf(read, report) : spanMs(reviewedAt, updatedAt) < SECOND;
  if (status === 'approved' || (status === 'returned' && unedited)) {
    return writer.archive('report', report, reviewedByName ?? '', reviewedAt);
  }
  // Its author has gone on since, so what was returned is the submission.
  if (!read) return;
  const at = toInstant(Math.max(Date.parse(reviewedAt), Date.parse(read.updatedAt) + 1));
  const returned = { ...read, ...decided, status: 'returned', reviewedAt, updatedAt: at } as const;
  writer.archive('report', returned, reviewedByName ?? '', reviewedAt);
}

export const returnedReport: Returned<'report'> = {
  async join(writer, { stored, returned, first, second }, user) {
    // Its author's own device has this draft, or whatever became of it.
    if (returned.status === 'draft' && returned.authorId !== user.id) return null;
    if (!stored) return returned;
    const lead = progressOf(second) - progressOf(first);
    const editable = first.status === 'draft' || first.status === 'returned';
    const differs = !holdsAllOf(first, second) || first.reviewComment !== second.reviewComment;
    const secondWins = lead > 0 || (lead === 0 && editable && differs);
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
