import {
  findServiceKind,
  reportInput,
  submissionIssues,
  type FieldIssue,
  type ReportInput,
} from '@patrol/core';
import type { z } from 'zod';
import type { ReportContent } from '../services/work/queries/reports';

export const reportContent = reportInput.pick({
  propertyId: true,
  narrative: true,
  occurredAt: true,
  timeTyped: true,
  photoIds: true,
  service: true,
});

/** What is wrong already, as against what is only unfinished. */
function cannotWait({ service }: ReportInput, { path }: FieldIssue): boolean {
  if (!service) return path === 'occurredAt';
  const intervalKey = findServiceKind(service.kind)?.roundIntervalKey;
  const due: Record<string, unknown> = {
    'service.start': service.start,
    'service.end': service.end,
    // Without an interval, a running watch has no reminders.
    [`service.answers.${intervalKey}`]: service.start,
  };
  return Boolean(due[path]);
}

/** The editor's rules. What is missing is asked for only once the author has tried to submit. */
export const reportForm = (
  report: ReportInput,
  now: number,
  submitting: boolean,
): z.ZodType<ReportContent, ReportContent> =>
  reportContent.superRefine((content, context) => {
    const whole = { ...report, ...content };
    for (const issue of submissionIssues(whole, now)) {
      if (!submitting && !cannotWait(whole, issue)) continue;
      context.addIssue({ code: 'custom', path: issue.path.split('.'), message: issue.message });
    }
  }) as z.ZodType<ReportContent, ReportContent>;
