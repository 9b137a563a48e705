import type { ConcernView } from '../services/work/queries/concerns';
import { describeWindow } from './dates';

/** The first visit in full, and a count of the rest. */
export function describeCauses({ visit, count }: ConcernView, now: number): string {
  if (!visit) return '';
  const more = count > 1 ? `, and ${count - 1} more` : '';
  return `${visit.propertyName}, ${describeWindow(visit.dueFrom, visit.dueTo, now)}${more}`;
}
