import { DAY } from '@patrol/core';
import { saved } from '../store/saved';
import { prune } from '../store/prune';
import { removePhotoFiles } from '../work/commands/photos';
import type { MakeMonitor } from './monitor';

const savedPrunedAt = saved<number>('prunedAt');

/** Once a day, drops what is past the retention period. */
export const housekeeping: MakeMonitor = (session) => ({
  topics: [],
  async check() {
    const { store, clock, sync, user } = session;
    // Only just after contact with the server, when the clock is known to be right.
    const { lastSuccessAt, error } = sync.status.getState();
    if (lastSuccessAt === null || error || Math.abs(clock.now() - lastSuccessAt) > DAY) return;
    const prunedAt = await store.read(savedPrunedAt.read);
    if (prunedAt !== null && Math.abs(lastSuccessAt - prunedAt) < DAY) return;
    const photoIds = await store.write(async (tx) => {
      await savedPrunedAt.write(tx, lastSuccessAt);
      return prunedAt === null ? [] : prune(tx, user, lastSuccessAt);
    });
    await removePhotoFiles(session, photoIds);
  },
});
