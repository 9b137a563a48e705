import type { Concern } from '@patrol/core';
import type { Account } from '../../account';
import { requireRecord } from '../../store/records';
import { enqueueAction } from '../../sync/enqueue';

/** Answers the concern as it was shown, so that a cause which came later is still told. */
export const answerConcern = (account: Account, { id, round, causeIds }: Concern): Promise<void> =>
  account.store.write(async (tx) => {
    const { at } = account.clock.stamp();
    const input = { round, causeIds, note: null, at, changeId: account.newId() };
    const concern = await requireRecord(tx, 'concern', id);
    await enqueueAction(tx, account, 'concern.answer', concern, input);
  });
