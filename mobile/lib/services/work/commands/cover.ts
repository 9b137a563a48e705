import { closeInput, closeVisit, coverInput, parseOrRefuse, type LocalDate } from '@patrol/core';
import type { z } from 'zod';
import type { Account } from '../../account';
import { requireRecord } from '../../store/records';
import { enqueueAction } from '../../sync/enqueue';

/** Gives what has not started of a beat's night to this officer, or with null to nobody. */
export const coverNight = (
  account: Account,
  beatId: string,
  cover: { date: LocalDate; officerId: string | null; handOver: boolean },
): Promise<void> =>
  account.store.write(async (tx) => {
    const beat = await requireRecord(tx, 'beat', beatId);
    const { at } = account.clock.stamp();
    const input = { ...parseOrRefuse(coverInput, cover), at, changeId: account.newId() };
    await enqueueAction(tx, account, 'beat.cover', beat, input);
  });

/** What was done stays, and what remains goes to the officer, if one is named. */
export const closeStartedVisit = (
  account: Account,
  id: string,
  how: z.input<typeof closeInput>,
): Promise<void> =>
  account.store.write(async (tx) => {
    const visit = await requireRecord(tx, 'assignment', id);
    const closing = { ...parseOrRefuse(closeInput, how), at: account.clock.stamp().at };
    closeVisit(visit, { ...closing, byName: account.user.displayName });
    await enqueueAction(tx, account, 'visit.close', visit, {
      ...closing,
      changeId: account.newId(),
    });
  });
