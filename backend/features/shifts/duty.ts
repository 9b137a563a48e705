import { randomUUID } from 'node:crypto';
import { leaveBehind, Refusal, type Flag, type Instant, type Shift, type User } from '@patrol/core';
import type { Writer } from '../../records/writer';
import type { Reader } from '../../records/reader';
import type { RecordQuery } from '../../records/rows';
import { notYours } from '../../records/rule';

export const inStartOrder = (a: Shift, b: Shift): number =>
  a.startedAt + a.id < b.startedAt + b.id ? -1 : 1;

/** A user's shifts in order, with at least those that start nearest before and after a moment. */
export async function shiftsAround(reader: Reader, userId: string, at: Instant): Promise<Shift[]> {
  const load = (name: string, narrow: (own: RecordQuery) => RecordQuery): Promise<void> =>
    reader.load('shift', `${userId} ${name} ${at}`, (all) =>
      narrow(all.where('owner_id', '=', userId)),
    );
  await load('before', (own) =>
    own.where('at', '<', at).orderBy('at', 'desc').orderBy('id', 'desc').limit(1),
  );
  await load('at', (own) => own.where('at', '=', at));
  await load('after', (own) => own.where('at', '>', at).orderBy('at').orderBy('id').limit(1));
  return reader.known('shift', (shift) => shift.userId === userId).sort(inStartOrder);
}

export const covers = ({ startedAt, endedAt }: Shift, at: Instant): boolean =>
  startedAt <= at && (!endedAt || at <= endedAt);

/** The officer's phone may not have known that this shift was over. */
export const wasCutShortBefore = (shift: Shift, at: Instant): boolean =>
  shift.endedAt !== null && shift.endedAt < at && shift.endCause !== 'officer';

/** Judges by its own time whether an event happened on duty, and gives its flags if it is kept. */
export async function dutyFlags(
  reader: Reader,
  userId: string,
  at: Instant,
  shiftId: string | null,
): Promise<Flag[]> {
  const named = shiftId ? await reader.parent('shift', shiftId) : null;
  if (named && named.userId !== userId) throw notYours('shift');
  const onDuty = (shift: Shift): boolean => shift.userId === userId && covers(shift, at);
  if (reader.known('shift', onDuty).length) return [];

  const shifts = await shiftsAround(reader, userId, at);
  if (shifts.some(onDuty)) return [];
  // A phone names the shift that it believes to be running. Its officer may have ended it on another.
  if (named) return [at < named.startedAt ? 'wrong_clock' : 'shift_ended'];
  const last = shifts.findLast(({ startedAt }) => startedAt <= at);
  if (last && wasCutShortBefore(last, at)) return ['shift_ended'];
  throw new Refusal('no_active_shift', 'You were not on shift at that time. Start a shift first.');
}

async function openWorkOf(reader: Reader, kind: 'shift' | 'alarm', userId: string): Promise<void> {
  await reader.load(kind, `open for ${userId}`, (all) =>
    all.where('owner_id', '=', userId).where('open_until', '>', 0),
  );
}

export async function runningShifts(reader: Reader, userId: string): Promise<Shift[]> {
  await openWorkOf(reader, 'shift', userId);
  return reader.known('shift', (shift) => shift.userId === userId && !shift.endedAt);
}

/** Tells the supervisors of the alarms that an officer still had when they went off duty. */
export async function leaveAlarmsBehind(writer: Writer, officer: User, at: Instant): Promise<void> {
  await openWorkOf(writer, 'alarm', officer.id);
  const theirs = writer.known(
    'alarm',
    ({ assignedTo, createdAt }) => assignedTo === officer.id && createdAt <= at,
  );
  for (const alarm of theirs) writer.put('alarm', leaveBehind(alarm, officer, randomUUID(), at));
}

export const ended = (shift: Shift, at: Instant, endCause: Shift['endCause']): Shift => ({
  ...shift,
  endedAt: at > shift.startedAt ? at : shift.startedAt,
  status: 'ended',
  endCause,
});

/** Of two shifts that overlap, the earlier ends where the later starts. */
export const yieldTo = (shift: Shift, later: Shift | undefined): Shift =>
  later && (!shift.endedAt || shift.endedAt > later.startedAt)
    ? ended(shift, later.startedAt, 'newer_shift')
    : shift;

export async function neighboursOf(
  reader: Reader,
  shift: Shift,
): Promise<{ earlier?: Shift; later?: Shift }> {
  const around = await shiftsAround(reader, shift.userId, shift.startedAt);
  const others = around.filter(({ id }) => id !== shift.id);
  return {
    earlier: others.findLast((other) => inStartOrder(other, shift) < 0),
    later: others.find((other) => inStartOrder(other, shift) > 0),
  };
}

/** For a user who signs out or is disabled. */
export async function goOffDuty(
  writer: Writer,
  officer: User,
  cause: 'officer' | 'supervisor',
): Promise<void> {
  for (const shift of await runningShifts(writer, officer.id)) {
    writer.put('shift', ended(shift, writer.instant, cause));
  }
  await leaveAlarmsBehind(writer, officer, writer.instant);
}
