import type { ReportInput } from '../records/report';
import type { FieldIssue } from '../refusal';

/** What stands between a draft and its submission. The form and the server both ask here. */
export function submissionIssues(report: ReportInput): FieldIssue[] {
  const toldByRecords = report.assignmentId !== null && report.type === 'patrol';
  return toldByRecords || report.narrative.trim()
    ? []
    : [{ path: 'narrative', message: 'Describe what happened.' }];
}
