import type { Report } from '../records/report';
import { serviceOf } from '../service/details';
import { kindOf } from '../service/kinds';
import { reportTypeLabel, type ReportSubject } from './rules';

const TITLE_CHARACTERS = 80;

/** One line for lists and headings: "Lock-up", "Welfare check", "Patrol note". */
export function reportTitle(report: ReportSubject & Pick<Report, 'service'>): string {
  const service = serviceOf(report);
  const kind = service && kindOf(service);
  if (!kind) return reportTypeLabel(report);
  if (!kind.titleKey) return kind.label;
  const title = [
    ...String(service.answers[kind.titleKey] ?? '')
      .replace(/\s+/g, ' ')
      .trim(),
  ];
  if (title.length > TITLE_CHARACTERS) return `${title.slice(0, TITLE_CHARACTERS).join('')}…`;
  return title.join('') || reportTypeLabel(report);
}
