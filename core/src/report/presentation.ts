import { lateArrival } from '../clock';
import { deviceFlags } from '../flags';
import type { Report, ReportStatus } from '../records/report';
import { serviceOf } from '../service/details';
import type { Instant } from '../time';
import { alarmFacts, alarmRows, interruptionFacts, type AlarmRow } from './alarmRows';
import type { ReportDossier } from './dossier';
import { fact, flagLabels, type Fact, type FormatTime } from './facts';
import { patrolFacts, patrolRows, plannedFacts, type CheckpointRow } from './patrolRows';
import { photoRows, type PhotoRow } from './photoRows';
import { reportTypeLabel } from './rules';
import {
  answerFacts,
  checklistRows,
  roundFacts,
  serviceFacts,
  type ChecklistRow,
} from './serviceRows';
import { reportTitle } from './title';

export type ReportSection = { heading: string } & (
  | { type: 'facts'; rows: Fact[] }
  | { type: 'checklist'; rows: ChecklistRow[] }
  | { type: 'checkpoints'; rows: CheckpointRow[] }
  | { type: 'timeline'; rows: AlarmRow[] }
  | { type: 'photos'; rows: PhotoRow[] }
  | { type: 'text'; text: string }
);

/** What a report says, as plain data. The app's read-only view and the PDF both draw this. */
export interface ReportPresentation {
  title: string;
  typeLabel: string;
  /** "No. 12", from the first submission on. */
  reference: string | null;
  /** Null once approved. */
  unapprovedNotice: string | null;
  /** Client, property, officer and time. */
  summary: Fact[];
  /** None is empty. */
  sections: ReportSection[];
}

const UNAPPROVED_NOTICES: Record<ReportStatus, string | null> = {
  draft: 'Not approved: draft',
  submitted: 'Not approved: awaiting review',
  returned: 'Not approved: returned to its author',
  approved: null,
};

const factSection = (heading: string, rows: Fact[]): ReportSection => ({
  type: 'facts',
  heading,
  rows,
});

function summaryFacts(dossier: ReportDossier, formatTime: FormatTime): Fact[] {
  const { report, property, checkpoints } = dossier;
  const flags = [...report.flags.filter((flag) => flag !== 'own_approval'), ...deviceFlags(report)];
  if (report.timeTyped) flags.push('typed_time');
  return [
    ...fact('Client', dossier.clientName),
    ...fact('Property', property.name, { detail: property.address }),
    ...fact('Officer', dossier.authorName),
    ...fact('Time', formatTime(report.occurredAt), {
      detail: lateArrival(report.occurredAt, report.receivedAt, formatTime),
      cautions: flagLabels(flags),
    }),
    ...fact('Checkpoint', checkpoints.find(({ id }) => id === report.checkpointId)?.label),
  ];
}

function approvalFacts(report: Report, formatTime: FormatTime): Fact[] {
  const { status, submittedAt, version, reviewedAt, reviewedByName } = report;
  return [
    ...fact('Submitted', submittedAt && formatTime(submittedAt), {
      detail: version > 1 ? `Version ${version}` : null,
    }),
    ...(status === 'approved'
      ? fact('Approved by', reviewedByName, {
          detail: reviewedAt && formatTime(reviewedAt),
          cautions: flagLabels(report.flags.filter((flag) => flag === 'own_approval')),
        })
      : fact('Status', UNAPPROVED_NOTICES[status])),
  ];
}

/** To compare with other records' `updatedAt`, which can run ahead of the clock. */
function approvalStamp({ status, reviewedAt, updatedAt }: Report): Instant | null {
  if (status !== 'approved' || !reviewedAt) return null;
  return updatedAt > reviewedAt ? updatedAt : reviewedAt;
}

/** Fit for a client's eyes: it leaves out review comments and the dispatcher's note. */
export function presentReport(
  dossier: ReportDossier,
  formatTime: FormatTime,
  now: number,
): ReportPresentation {
  const { report, property, assignment, alarm, interruptions } = dossier;
  const approvedAt = approvalStamp(report);
  const service = serviceOf(report);
  const visit = assignment && { ...dossier, assignment, approvedAt };
  const patrol = report.type === 'patrol' ? visit : null;
  const checklist = service ? checklistRows(service, dossier.linkedReportIds) : [];
  const checkpoints = patrol ? patrolRows(patrol, formatTime) : [];
  const narrative = report.narrative.trim();

  const sections: ReportSection[] = [];
  if (service) {
    sections.push(
      factSection('Service', serviceFacts(service, property, formatTime, interruptions.length > 0)),
      factSection('Visit', visit ? plannedFacts(visit, formatTime, now) : []),
      factSection('Details', answerFacts(service)),
      { type: 'checklist', heading: 'Checklist', rows: checklist },
      factSection('Rounds', roundFacts(service, property, formatTime)),
    );
  }
  if (patrol) {
    sections.push(factSection('Patrol', patrolFacts(patrol, formatTime, now)), {
      type: 'checkpoints',
      heading: 'Checkpoints',
      rows: checkpoints,
    });
  } else if (report.type === 'patrol' && !report.assignmentId) {
    sections.push(
      factSection('Patrol', fact('Check-ins', 'None. This is a note, not the record of a patrol.')),
    );
  }
  if (alarm) {
    // The narrative starts as a copy of the clearing note, which is shown only where they differ.
    const rows = alarmRows(alarm, formatTime).map((row) =>
      row.type === 'cleared' && row.note === narrative ? { ...row, note: null } : row,
    );
    sections.push(factSection('Alarm', alarmFacts(alarm, formatTime)), {
      type: 'timeline',
      heading: 'Timeline',
      rows,
    });
  } else if (report.type === 'alarm' && !report.alarmId) {
    sections.push(
      factSection('Alarm', fact('Dispatch', 'None. This is a note, not the record of an alarm.')),
    );
  }
  sections.push(
    factSection('Interruptions', interruptionFacts(interruptions, formatTime)),
    { type: 'text', heading: 'Narrative', text: narrative },
    {
      type: 'photos',
      heading: 'Photos',
      rows: photoRows(dossier, { checklist, checkpoints }, approvedAt, formatTime),
    },
    factSection('Approval', approvalFacts(report, formatTime)),
  );

  return {
    title: reportTitle(report),
    typeLabel: reportTypeLabel(report),
    reference: report.number === null ? null : `No. ${report.number}`,
    unapprovedNotice: UNAPPROVED_NOTICES[report.status],
    summary: summaryFacts(dossier, formatTime),
    sections: sections.filter(
      (section) => (section.type === 'text' ? section.text : section.rows).length > 0,
    ),
  };
}
