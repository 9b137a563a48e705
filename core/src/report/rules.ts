import { findEvent, type Actor } from '../alarm/progress';
import type { Alarm } from '../records/alarm';
import { derivedId } from '../records/fields';
import type { Verdict } from '../records/kindRow';
import type { Assignment } from '../records/patrol';
import {
  reportInput,
  type Report,
  type ReportInput,
  type ReportStatus,
  type ReviewInput,
} from '../records/report';
import { Refusal } from '../refusal';
import type { Instant } from '../time';

export const REPORT_STATUS_LABELS: Record<ReportStatus, string> = {
  draft: 'Draft',
  submitted: 'Submitted',
  approved: 'Approved',
  returned: 'Returned',
};

export type ReportSubject = Pick<Report, 'type' | 'assignmentId'> &
  Partial<Pick<Report, 'alarmId'>>;

/** A report with no patrol or alarm behind it is only a note, and is always called so. */
export function reportTypeLabel(report: ReportSubject): string {
  if (report.type === 'patrol') return report.assignmentId ? 'Patrol report' : 'Patrol note';
  if (report.type === 'alarm') return report.alarmId ? 'Alarm report' : 'Alarm note';
  return { incident: 'Incident', service: 'Service' }[report.type];
}

export const isEditable = ({ status }: Pick<Report, 'status'>): boolean =>
  status === 'draft' || status === 'returned';

/** The server's decisions about a report win over the author's unsent text. */
export function withUnsentSave(server: Report | null, mine: Report, verdict: Verdict): Report {
  if (server && (verdict === 'conflict' || !isEditable(server))) return server;
  const submitted = mine.status === 'submitted' && !verdict;
  if (!server) return { ...mine, status: submitted ? 'submitted' : 'draft' };
  const { number, version, reviewComment, reviewedAt, reviewedByName, updatedAt } = server;
  const decided = { number, version, reviewComment, reviewedAt, reviewedByName, updatedAt };
  return { ...mine, ...decided, status: submitted ? 'submitted' : server.status };
}

export const newReport = (id: string, content: ReportInput): Report => ({
  id,
  ...content,
  number: null,
  version: 0,
  submittedAt: null,
  reviewComment: null,
  reviewedAt: null,
  reviewedByName: null,
  flags: [],
  updatedAt: '',
});

/** Phone and server derive the same id, so making the report twice makes one. */
export const generatedReportId = (patrolOrAlarmId: string, authorId: string): string =>
  derivedId(`${patrolOrAlarmId}/${authorId}`);

export function draftPatrolReport(patrol: Assignment): Report {
  const { id, officerId, propertyId, startedAt, dueFrom } = patrol;
  const content = reportInput.parse({
    type: 'patrol',
    authorId: officerId,
    propertyId,
    assignmentId: id,
    occurredAt: startedAt ?? dueFrom,
  });
  return newReport(generatedReportId(id, officerId), content);
}

export function draftAlarmReport(alarm: Alarm): Report {
  const { id, assignedTo, propertyId, createdAt } = alarm;
  const content = reportInput.parse({
    type: 'alarm',
    authorId: assignedTo,
    propertyId,
    alarmId: id,
    narrative: findEvent(alarm, 'cleared')?.note ?? '',
    occurredAt: createdAt,
  });
  return newReport(generatedReportId(id, assignedTo), content);
}

export function applyReview(
  report: Report,
  review: ReviewInput,
  reviewer: Pick<Actor, 'id' | 'displayName'>,
  at: Instant,
): Report {
  if (review.status === 'returned' && !review.reviewComment) {
    throw new Refusal('comment_required', 'Say what needs changing to return the report.');
  }
  const stale =
    (review.version ?? report.version) !== report.version ||
    (review.baseUpdatedAt ?? report.updatedAt) !== report.updatedAt;
  if (stale) throw new Refusal('conflict', 'The report has changed since you read it.');
  // Its own decision may have come back, after a restore, ahead of the repeat of it.
  const same =
    report.reviewedByName === reviewer.displayName && report.reviewComment === review.reviewComment;
  if (same && report.status === review.status && review.version !== undefined) return report;
  if (report.status !== 'submitted') {
    throw new Refusal(
      'invalid_transition',
      `Only a submitted report can be reviewed. This one is ${REPORT_STATUS_LABELS[report.status]}.`,
    );
  }
  const { status, reviewComment } = review;
  const own = status === 'approved' && reviewer.id === report.authorId;
  return {
    ...report,
    status,
    reviewComment,
    reviewedAt: at,
    reviewedByName: reviewer.displayName,
    flags: own ? [...report.flags, 'own_approval'] : report.flags,
  };
}
