import { asItWas, type Moment } from '../records/formerly';
import type { Report } from '../records/report';
import type { Property } from '../records/site';

/** As of when a report shows what the office can edit. A draft follows every edit. */
export function momentOf({ asOf, status, reviewedAt, submittedAt }: Report): Moment {
  if (asOf) return { version: asOf };
  // Release 0.1.0 followed edits up to the approval, and what it approved must read the same.
  if (status === 'approved') return { at: submittedAt, version: reviewedAt ?? undefined };
  return status === 'submitted' ? { at: submittedAt } : {};
}

/** Whom the reported work was done for, though the property may have changed hands since. */
export const clientIdOf = (report: Report, property: Property): string =>
  asItWas(property, momentOf(report)).clientId;
