import {
  isInFuture,
  joinFlags,
  parseOrRefuse,
  Refusal,
  shiftInput,
  toInstant,
  type Instant,
  type Shift,
  type ShiftInput,
  type User,
} from '@patrol/core';
import type { Writer } from '../../records/writer';
import { unknownParent } from '../../records/reader';
import {
  eventFlags,
  notYours,
  requireOwnerOrSupervisor,
  type ChangeRule,
} from '../../records/rule';
import { ended, leaveAlarmsBehind, neighboursOf, runningShifts, yieldTo } from './duty';
import { lastWorkBetween } from './work';

type Fields = Record<string, unknown>;

/**
 * A phone whose clock was set forward with no signal dates its shift in the future, where it would
 * hide all the work that follows. The offset keeps the device's own reading.
 */
function startedByNow(input: ShiftInput, now: number): ShiftInput {
  const startedAt = Date.parse(input.startedAt);
  if (input.clockOffsetMs === null || input.endedAt || !isInFuture(startedAt, now)) return input;
  const clockOffsetMs = input.clockOffsetMs + now - startedAt;
  return { ...input, startedAt: toInstant(now), clockOffsetMs };
}

/** A shift lasts until the work done in it. An end dated well before that is marked. */
async function endedAfterWork(
  writer: Writer,
  shift: Shift,
  at: Instant,
  cause: Shift['endCause'],
): Promise<Shift> {
  const work = await lastWorkBetween(writer, shift.userId, at, shift.endedAt ?? writer.instant);
  const backdated = work && isInFuture(work, Date.parse(at));
  const flags = joinFlags(shift.flags, backdated ? ['end_before_work'] : []);
  return { ...ended(shift, work ?? at, cause), flags };
}

/** A user has one running shift at most. */
async function endShiftsAhead(writer: Writer, userId: string): Promise<void> {
  for (const shift of await runningShifts(writer, userId)) {
    if (!isInFuture(shift.startedAt, writer.now)) continue;
    writer.put('shift', ended(shift, shift.startedAt, 'newer_shift'));
  }
}

/** For a shift begun while the server's clock was ahead. A running one would date all its work there. */
export async function redateShift(writer: Writer, id: string): Promise<void> {
  const shift = await writer.found('shift', id);
  if (!isInFuture(shift.startedAt, writer.now)) return;
  const input = startedByNow({ ...shift, clockOffsetMs: shift.clockOffsetMs ?? 0 }, writer.now);
  writer.put('shift', { ...shift, ...input, flags: joinFlags(shift.flags, ['server_clock']) });
}

async function start(writer: Writer, user: User, id: string, fields: Fields): Promise<void> {
  const claimed = parseOrRefuse(shiftInput, { userId: user.id, ...fields });
  if (claimed.userId !== user.id) throw notYours('shift');
  const input = startedByNow(claimed, writer.now);
  const shift: Shift = {
    id,
    ...input,
    status: input.endedAt ? 'ended' : 'active',
    endCause: input.endedAt ? 'officer' : null,
    flags: eventFlags(input, input.endedAt ?? input.startedAt, writer.now),
    receivedAt: writer.instant,
    updatedAt: '',
  };
  const { earlier, later: next } = await neighboursOf(writer, shift);
  // One that is dated in the future has not begun, and ends nothing.
  const later = next && !isInFuture(next.startedAt, writer.now) ? next : undefined;
  if (!shift.endedAt && !later) await endShiftsAhead(writer, user.id);
  let placed = yieldTo(shift, later);
  // It takes over the rest of an earlier shift, and with that the work done there.
  if (earlier && placed.endedAt && (!earlier.endedAt || earlier.endedAt > placed.endedAt)) {
    const takenOver = { ...placed, endedAt: earlier.endedAt };
    placed = await endedAfterWork(writer, takenOver, placed.endedAt, placed.endCause);
  }
  if (earlier) writer.put('shift', yieldTo(earlier, shift));
  writer.put('shift', placed);
  if (shift.endedAt && !later) await leaveAlarmsBehind(writer, user, shift.endedAt);
}

async function end(writer: Writer, user: User, shift: Shift, fields: Fields): Promise<void> {
  const { userId, startedAt } = shift;
  requireOwnerOrSupervisor(user, 'shift', userId);
  const input = parseOrRefuse(shiftInput, { ...fields, userId, startedAt });
  if (!input.endedAt) return;

  let next = shift;
  if (userId !== user.id) {
    const at = input.endedAt < writer.instant ? input.endedAt : writer.instant;
    if (!shift.endedAt) next = await endedAfterWork(writer, shift, at, 'supervisor');
  } else if (!shift.endedAt || input.endedAt < shift.endedAt) {
    const flags = joinFlags(shift.flags, eventFlags(input, input.endedAt, writer.now));
    next = await endedAfterWork(writer, { ...shift, flags }, input.endedAt, 'officer');
  }
  writer.put('shift', next);
  if (!shift.endedAt && next.endedAt) {
    await leaveAlarmsBehind(writer, await writer.parent('user', userId), next.endedAt);
  }
}

export const changeShift: ChangeRule = async (writer, user, change) => {
  const { id, record, baseUpdatedAt } = change;
  if (!record) throw new Refusal('forbidden', 'A shift cannot be deleted.');
  const current = await writer.get('shift', id);
  if (current) return end(writer, user, current, record);
  if (baseUpdatedAt !== null && !('startedAt' in record)) throw unknownParent('shift');
  return start(writer, user, id, record);
};
