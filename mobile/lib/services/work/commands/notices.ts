import type { Instant } from '@patrol/core';
import type { Account } from '../../account';
import { findRecords } from '../../store/records';
import { enqueue } from '../../sync/enqueue';

/** `postedAt` is that of the notice on the screen, which a sync may just have replaced. */
export const confirmNotice = (
  account: Account,
  propertyId: string,
  postedAt: Instant,
): Promise<void> =>
  account.store.write(async (tx) => {
    const userId = account.user.id;
    const mine = await findRecords(tx, 'confirmation', { propertyId, ownerId: userId });
    if (mine.some((confirmation) => confirmation.postedAt === postedAt)) return;
    const { at: readAt, ...clock } = account.clock.stamp();
    await enqueue(tx, account, 'confirmation', {
      ...{ id: account.newId(), userId, propertyId, postedAt, readAt, ...clock },
      ...{ flags: [], updatedAt: '' },
    });
  });
