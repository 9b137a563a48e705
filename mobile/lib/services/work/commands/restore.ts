import { z } from 'zod';
import type { Account } from '../../account';
import { savedRestore } from '../../sync/epoch';

/** The supervisor has checked the accounts, so everyone may sign in again. */
export async function finishRestore({ api, store }: Account): Promise<void> {
  await api.call({ method: 'POST', path: '/restore/finish', body: {}, reply: z.strictObject({}) });
  await store.write(async (tx) => {
    const restore = await savedRestore.read(tx);
    await savedRestore.write(tx, restore && { ...restore, pending: false });
  });
}
