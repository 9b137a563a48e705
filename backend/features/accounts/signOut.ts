import { randomUUID } from 'node:crypto';
import type { SignOutInput, User } from '@patrol/core';
import type { Writer } from '../../records/writer';
import { goOffDuty, leaveAlarmsBehind, shiftsAround } from '../shifts/duty';
import { changeShift } from '../shifts/rules';

/**
 * A device that names a time may be telling of it days later, so it ends only the shift that it
 * names, as of then.
 */
export async function leaveDuty(writer: Writer, user: User, input: SignOutInput): Promise<void> {
  const { at, shiftId: id } = input;
  if (!at) return goOffDuty(writer, user, 'officer');
  const shift = id ? await writer.get('shift', id) : null;
  if (shift?.userId === user.id) {
    const record = { endedAt: at > shift.startedAt ? at : shift.startedAt };
    await changeShift(writer, user, {
      changeId: randomUUID(),
      kind: 'shift',
      id: shift.id,
      record,
    });
  }
  const shifts = await shiftsAround(writer, user.id, writer.instant);
  if (shifts.every(({ endedAt }) => endedAt)) await leaveAlarmsBehind(writer, user, at);
}
