import { FOREVER, toInstant, type Shift } from '@patrol/core';
import type { Reader } from '../../records/reader';
import { inStartOrder, shiftsAround } from './duty';
import { lastWorkBetween } from './work';

/**
 * Up to when a shift's points are its officer's working time. A phone records until it hears that
 * the shift was ended; what follows the last work is the way home, and nobody's business.
 */
export async function onDutyUntil(reader: Reader, shift: Shift, now: number): Promise<number> {
  const { userId, startedAt, endedAt, endCause } = shift;
  if (!endedAt) return FOREVER;
  const shifts = await shiftsAround(reader, userId, startedAt);
  const next = shifts.find((other) => other.id !== shift.id && inStartOrder(other, shift) > 0);
  // The work of the next shift says nothing of the time between, unless that shift ended this one.
  const limit = (endCause === 'newer_shift' ? next?.endedAt : next?.startedAt) ?? toInstant(now);
  return Date.parse((await lastWorkBetween(reader, userId, endedAt, limit)) ?? endedAt);
}
