import { tallyScans } from '../patrol/run';
import { patrolState } from '../patrol/state';
import type { Assignment, Scan } from '../records/patrol';
import type { Report } from '../records/report';
import { serviceOf } from '../service/details';
import { serviceProblems } from './serviceRows';
import { submissionIssues } from './submission';

function wentToPlan(visit: Assignment, scans: Scan[], now: number): boolean {
  if (visit.withdrawn || visit.closed || !visit.completedAt || visit.skips.length) return false;
  if (scans.some(({ counted }) => !counted)) return false;
  return patrolState(visit, tallyScans(visit, scans), now).phase === 'completed';
}

/**
 * A draft that is complete and has nothing to explain, and so can be submitted unopened. One with a
 * narrative has something to tell, and only its author knows whether that is finished.
 */
export function isRoutineDraft(
  report: Report,
  work: { visit: Assignment | undefined; scans: Scan[] },
  now: number,
): boolean {
  if (report.status !== 'draft' || report.narrative.trim()) return false;
  if (submissionIssues(report, now).length) return false;
  if (report.assignmentId && !(work.visit && wentToPlan(work.visit, work.scans, now))) return false;
  const service = serviceOf(report);
  if (!service) return report.type === 'patrol';
  const typed = [service.start, service.end, ...service.rounds].some((stamp) => stamp?.typed);
  return service.result === 'done' && !typed && !serviceProblems(service).length;
}
