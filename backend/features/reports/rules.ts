import {
  clientIdOf,
  deviceFlags,
  isEditable,
  isInFuture,
  joinFlags,
  newReport,
  parseEdit,
  patrolOf,
  Refusal,
  REPORT_STATUS_LABELS,
  reportInput,
  serviceOf,
  submissionIssues,
  workOf,
  type Assignment,
  type Change,
  type Flag,
  type Instant,
  type Report,
  type User,
} from '@patrol/core';
import type { Writer } from '../../records/writer';
import { unknownParent } from '../../records/reader';
import {
  changedMeanwhile,
  eventFlags,
  isStale,
  notYours,
  type ChangeRule,
} from '../../records/rule';
import { withChecklistCopy } from '../checklists';
import { zoneAt } from '../company';
import { followServiceReport } from '../patrols/services';
import { coverageFlags } from '../shifts/work';
import { isUntouchedDraft, reportOn, subjectOf } from './generated';
import { twinFlags } from './twins';

/** The author's phone makes a generated draft too, and sends it as new. */
async function restsOnOlderVersion(
  writer: Writer,
  change: Change,
  report: Report,
): Promise<boolean> {
  if (!isStale(change, report)) return false;
  return change.baseUpdatedAt !== null || !(await isUntouchedDraft(writer, report));
}

async function removeDraft(writer: Writer, change: Change, report: Report): Promise<void> {
  if (report.status !== 'draft') {
    throw new Refusal('report_locked', 'Only a Draft report can be deleted.');
  }
  if (await restsOnOlderVersion(writer, change, report)) throw changedMeanwhile('report');
  for (const photo of await writer.children('photo', report.id)) writer.remove('photo', photo);
  writer.remove('report', report);
  await followServiceReport(writer, report);
}

/** Also the work that it had before, since its officer may not have heard of the change. */
function isAboutWorkOf(report: Report, visit: Assignment): boolean {
  const work = report.type === 'patrol' ? 'patrol' : serviceOf(report)?.kind;
  const former = (visit.formerly ?? []).flatMap(({ was }) => ('work' in was ? was.work : []));
  return [workOf(visit), ...former].some((planned) => planned === work);
}

/** A report on a patrol or an alarm must be the one report on the author's own work there. */
async function checkSubject(writer: Writer, report: Report): Promise<void> {
  const { id, authorId, assignmentId, alarmId } = report;
  await writer.parent('property', report.propertyId);
  const subjectId = subjectOf(report);
  if (!subjectId) return;
  const mismatch = new Refusal(
    'invalid',
    "The report's type must match the visit or alarm that it names.",
  );
  const onVisit = report.type === 'patrol' || report.type === 'service';
  if ((assignmentId && !onVisit) || (alarmId && report.type !== 'alarm')) throw mismatch;

  const subject = await writer.parent(assignmentId ? 'assignment' : 'alarm', subjectId);
  const own =
    'assignedTo' in subject ? subject.assignedTo === authorId : patrolOf(subject, authorId);
  if (!own) throw notYours(assignmentId ? 'assignment' : 'alarm');
  if ('tally' in subject && !isAboutWorkOf(report, subject)) throw mismatch;
  if (subject.propertyId !== report.propertyId) {
    throw new Refusal('invalid', 'The report must be about the property where the work was done.');
  }

  const rival = await reportOn(writer, subjectId, authorId);
  if (!rival || rival.id === id) return;
  if (!(await isUntouchedDraft(writer, rival))) {
    throw new Refusal('conflict', 'You already have a report on this work. Edit that one.');
  }
  writer.remove('report', rival);
}

export async function removeDroppedPhotos(
  writer: Writer,
  before: Report,
  after: Report,
): Promise<void> {
  const kept = after.photoIds;
  const dropped = (kept && before.photoIds?.filter((id) => !kept.includes(id))) ?? [];
  if (!dropped.length) return;
  const submitted = await writer.archived('report', before.id);
  for (const photo of await writer.getAll('photo', dropped)) {
    const onRecord = submitted.some(({ photoIds }) => photoIds?.includes(photo.id) ?? true);
    if (photo.reportId === before.id && !onRecord) writer.remove('photo', photo);
  }
}

/** Submitted again, a report takes up corrections, but does not follow its property to a new client. */
async function asOfSubmission(writer: Writer, report: Report): Promise<Instant> {
  const property = await writer.parent('property', report.propertyId);
  const sold = clientIdOf(report, property) !== property.clientId;
  return (sold && report.asOf) || writer.creationTime();
}

async function shiftFlags(writer: Writer, report: Report): Promise<Flag[]> {
  const { start, end } = serviceOf(report) ?? {};
  return start ? coverageFlags(writer, report.authorId, start.at, (end ?? start).at) : [];
}

async function submit(writer: Writer, user: User, report: Report): Promise<void> {
  const issues = submissionIssues(report).slice(0, 3);
  if (issues.length) {
    throw new Refusal(
      'invalid',
      issues.map(({ path, message }) => `${path}: ${message}`).join(' '),
    );
  }
  const submitted = writer.put('report', {
    ...report,
    status: 'submitted',
    number: report.number ?? ++writer.counters.report_number,
    version: report.version + 1,
    submittedAt: writer.instant,
    asOf: await asOfSubmission(writer, report),
    timeZone: report.timeZone ?? (await zoneAt(writer, report.propertyId)),
    flags: joinFlags(
      report.flags,
      await shiftFlags(writer, report),
      await twinFlags(writer, report),
    ),
  });
  writer.archive('report', submitted, user.displayName);
}

function flagsOf(report: Report, now: number): Flag[] {
  const { timeTyped, occurredAt } = report;
  const service = serviceOf(report);
  const stamps = service ? [service.start, service.end, ...service.rounds] : [];
  const times = [...(timeTyped ? [occurredAt] : []), ...stamps.flatMap((stamp) => stamp?.at ?? [])];
  return joinFlags(
    timeTyped ? [...deviceFlags(report), 'typed_time'] : eventFlags(report, occurredAt, now),
    times.some((at) => isInFuture(at, now)) ? ['future_time'] : [],
  );
}

async function write(
  writer: Writer,
  user: User,
  change: Change,
  current: Report | null,
): Promise<void> {
  const input = parseEdit(reportInput, current ?? { authorId: user.id }, change.record);
  if (input.authorId !== user.id) throw notYours('report');
  const status = current?.status ?? 'draft';
  const next = {
    ...(current ?? { ...newReport(change.id, input), receivedAt: writer.instant }),
    ...input,
    service: await withChecklistCopy(writer, input, current),
    status,
  };
  const submits = input.status === 'submitted' && isEditable(next);
  const decides = input.status !== status && ['approved', 'returned'].includes(input.status);
  // An old copy may well carry an earlier status. On the present version that is a try to unlock.
  const unlocks =
    !isEditable(next) && input.status !== status && change.baseUpdatedAt === current?.updatedAt;
  if (!submits && !decides && !unlocks && !writer.alters('report', next)) return;

  // Only an old copy of a Returned report can honestly carry a decision that is not the present one.
  const stale = current !== null && (await restsOnOlderVersion(writer, change, current));
  // After a restore, a submission whose reply was lost may have come back already reviewed.
  if (stale && submits && status === 'returned' && !writer.alters('report', next)) return;
  if (decides && !(stale && input.status === 'returned')) {
    throw new Refusal('forbidden', "Only a supervisor's review can approve or return a report.");
  }
  if (!isEditable(next)) {
    const label = REPORT_STATUS_LABELS[status];
    throw new Refusal('conflict', `The report is already ${label} and can no longer be edited.`);
  }
  if (stale) throw changedMeanwhile('report');

  await checkSubject(writer, next);
  if (current) await removeDroppedPhotos(writer, current, next);
  next.flags = flagsOf(next, writer.now);
  if (submits) await submit(writer, user, next);
  else writer.put('report', next);
  await followServiceReport(writer, next);
}

export const changeReport: ChangeRule = async (writer, user, change) => {
  const entry = await writer.entry('report', change.id);
  if (entry && entry.ownerId !== user.id) throw notYours('report');
  const current = entry?.record ?? null;
  if (!change.record) return current ? removeDraft(writer, change, current) : undefined;
  if (!current && change.baseUpdatedAt) {
    throw entry ? new Refusal('conflict', 'The report has been deleted.') : unknownParent('report');
  }
  return write(writer, user, change, current);
};
