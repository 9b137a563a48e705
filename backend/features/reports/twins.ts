import { DAY, isSameService, serviceOf, toInstant, type Flag, type Report } from '@patrol/core';
import type { Reader } from '../../records/reader';

/** How long before a service its twin is looked for. A watch can last for days. */
const LOOK_BACK_MS = 7 * DAY;

/** Marks the later submission of a service that two phones each recorded. */
export async function twinFlags(reader: Reader, report: Report): Promise<Flag[]> {
  const { start, end } = serviceOf(report) ?? {};
  if (!start || !end) return [];
  await reader.load('report', `twins of ${report.id}`, (all) =>
    all
      .where('owner_id', '=', report.authorId)
      .where('property_id', '=', report.propertyId)
      .where('at', '>=', toInstant(Date.parse(start.at) - LOOK_BACK_MS))
      .where('at', '<=', end.at),
  );
  const twins = reader.known(
    'report',
    (other) => other.version > 0 && isSameService(report, other),
  );
  return twins.length ? ['recorded_twice'] : [];
}
