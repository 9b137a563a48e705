import { isInFuture } from '../flags';
import type { ReportInput } from '../records/report';
import type { FieldIssue } from '../refusal';
import { serviceOf } from '../service/details';
import { serviceIssues, STILL_TO_COME } from '../service/issues';
import { kindOf } from '../service/kinds';

/** A walked patrol and a routine service are told by their records. */
export function needsNarrative(
  report: Pick<ReportInput, 'type' | 'assignmentId' | 'service'>,
): boolean {
  const service = serviceOf(report);
  if (!service) return !(report.type === 'patrol' && report.assignmentId !== null);
  return service.result !== 'not_done' && kindOf(service)?.needsNarrative === true;
}

/**
 * What stands between a draft and its submission. The form and the server both ask here. Given
 * `now`, a typed time that is still to come is refused too. The server flags such a time instead,
 * since the phone may have judged it by a wrong clock, hours before.
 */
export function submissionIssues(report: ReportInput, now: number = Infinity): FieldIssue[] {
  const service = serviceOf(report);
  const issues = service ? serviceIssues(service, report.photoIds, now) : [];
  if (!service && report.timeTyped && isInFuture(report.occurredAt, now)) {
    issues.push({ path: 'occurredAt', message: STILL_TO_COME });
  }
  return needsNarrative(report) && !report.narrative.trim()
    ? [...issues, { path: 'narrative', message: 'Describe what happened.' }]
    : issues;
}
