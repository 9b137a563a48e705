import {
  closuresAt,
  isAhead,
  isAssignment,
  isSkipped,
  runsOn,
  type Kind,
  type Schedule,
  type Stored,
  type Visit,
} from '@patrol/core';
import type { Write, Writer } from '../../records/writer';
import { dropVisit, visitsAt } from './visits';

const CAN_CALL_OFF: Kind[] = ['client', 'property', 'schedule', 'closure'];

const isUntouchedMiss = (visit: Visit, now: number): boolean =>
  !isAhead(visit, now) &&
  !visit.withdrawn &&
  !visit.continues &&
  !(isAssignment(visit) && (visit.startedAt || visit.excuse));

/** Only what was decided before its window closed counts, since no later edit may erase a miss. */
async function wasCalledOff(writer: Writer, schedule: Schedule, visit: Visit): Promise<boolean> {
  const inTime = ({ updatedAt }: Stored): boolean => updatedAt < visit.dueTo;
  const property = await writer.parent('property', schedule.propertyId);
  const client = await writer.parent('client', property.clientId);
  if ([property, client].some((site) => !site.active && inTime(site))) return true;
  if (!visit.date) return false;
  const closures = closuresAt(property, await writer.all('closure')).filter(inTime);
  const skipDates = inTime(schedule) ? schedule.skipDates : [];
  if (isSkipped({ ...schedule, skipDates }, closures, visit.date)) return true;
  return inTime(schedule) && !visit.alone?.length && !runsOn(schedule, [], visit.date);
}

/**
 * No device holds a dropped visit, so a restored server takes it for missed. It is dropped again when
 * what called it off comes back.
 */
export async function dropCalledOff(
  writer: Writer,
  writes: Write[],
  schedules: Schedule[],
): Promise<void> {
  const decisions = writes.flatMap(({ kind, cameBack, after: { record } }) =>
    cameBack && record && CAN_CALL_OFF.includes(kind) ? Date.parse(record.updatedAt) : [],
  );
  if (!decisions.length) return;
  for (const schedule of schedules) {
    for (const visit of await visitsAt(writer, schedule.propertyId, Math.min(...decisions))) {
      if (visit.scheduleId !== schedule.id || !isUntouchedMiss(visit, writer.now)) continue;
      if (await wasCalledOff(writer, schedule, visit)) await dropVisit(writer, visit.id);
    }
  }
}
