import { z } from 'zod';
import { chosenId, instantField } from '../records/fields';
import { PATROL, type Assignment } from '../records/patrol';
import { HOUR, toInstant } from '../time';
import { newAssignment } from './run';

export const unplannedInput = z.object({
  propertyId: chosenId('a property'),
  startedAt: instantField,
});

/** It is owed by no time. The window only files it among the night's work. */
export function newUnplannedPatrol(
  id: string,
  officerId: string,
  { propertyId, startedAt }: z.output<typeof unplannedInput>,
): Assignment {
  const window = { dueFrom: startedAt, dueTo: toInstant(Date.parse(startedAt) + HOUR) };
  const plan = { propertyId, officerId, work: PATROL, ...window, withdrawn: false };
  return { ...newAssignment(id, plan, startedAt), scheduleId: null, unplanned: true };
}

/** A visit this near in time is one of the same night. */
export const SAME_NIGHT_MS = 12 * HOUR;

/** Whether a visit lets its officer make an unplanned patrol of its property at this moment. */
export const allowsUnplanned = (visit: Assignment, at: number): boolean =>
  !visit.unplanned &&
  Date.parse(visit.dueFrom) - SAME_NIGHT_MS <= at &&
  at < Date.parse(visit.dueTo) + SAME_NIGHT_MS;
