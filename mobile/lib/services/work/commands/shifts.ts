import { Refusal, toInstant, type Shift } from '@patrol/core';
import type { Account } from '../../account';
import type { Stamp } from '../../serverClock';
import type { Tx } from '../../store/database';
import { unsentEntries } from '../../store/outbox';
import { requireRecord } from '../../store/records';
import { enqueue } from '../../sync/enqueue';
import { activeShift, savedCarriedShift } from '../queries/shifts';

export interface ShiftMoment extends Stamp {
  shiftId: string;
}

/** The time of work that needs a shift. It never falls before the shift, whatever the clock did. */
export async function momentOnShift(tx: Tx, { user, clock }: Account): Promise<ShiftMoment> {
  const shift = await activeShift(tx, user.id);
  if (!shift) throw new Refusal('no_active_shift', 'Start your shift first.');
  const { at, ...clockFacts } = clock.stamp();
  return { shiftId: shift.id, at: at < shift.startedAt ? shift.startedAt : at, ...clockFacts };
}

export const carryShift = ({ store, clock }: Account, id: string): Promise<void> =>
  store.write((tx) => savedCarriedShift.write(tx, { id, since: clock.stamp().at }));

/** Starting twice starts one. */
export const startShift = (account: Account): Promise<Shift> =>
  account.store.write(async (tx) => {
    const running = await activeShift(tx, account.user.id);
    if (running) return running;
    const { at, ...clockFacts } = account.clock.stamp();
    const record: Shift = {
      id: account.newId(),
      userId: account.user.id,
      startedAt: at,
      endedAt: null,
      ...clockFacts,
      status: 'active',
      endCause: null,
      flags: [],
      updatedAt: '',
    };
    await enqueue(tx, account, 'shift', record);
    await savedCarriedShift.write(tx, { id: record.id, since: at });
    return record;
  });

async function end(tx: Tx, account: Account, shift: Shift): Promise<void> {
  if (shift.endedAt) return;
  // Unsent work must fall inside the shift even if the clock has been corrected since.
  const work = (await unsentEntries(tx)).filter(({ parents }) => parents.includes(shift.id));
  const { at, heardAt, setBackMs } = account.clock.stamp();
  const times = [Date.parse(at), Date.parse(shift.startedAt), ...work.map((e) => e.madeAt)];
  const fields: Partial<Shift> = {
    endedAt: toInstant(Math.max(...times)),
    ...{ heardAt, setBackMs },
    status: 'ended',
    endCause: shift.userId === account.user.id ? 'officer' : 'supervisor',
  };
  await enqueue(tx, account, 'shift', shift, { op: { type: 'fact', fields } });
}

/** Gives the shift as it has ended, if one was running. */
export const endOwnShift = (account: Account): Promise<Shift | null> =>
  account.store.write(async (tx) => {
    const shift = await activeShift(tx, account.user.id);
    if (!shift) return null;
    await end(tx, account, shift);
    return requireRecord(tx, 'shift', shift.id);
  });

/** A supervisor ends someone's shift. */
export const endShift = (account: Account, shiftId: string): Promise<void> =>
  account.store.write(async (tx) => end(tx, account, await requireRecord(tx, 'shift', shiftId)));
