import { once } from '../../utils/once';
import { openSqliteFile } from './sqliteFile';
import type { DeviceConnection } from './types';

/** After a reload, the page that is leaving may hold the lock a moment longer. */
const LOCK_WAIT_MS = 3000;

const claimDatabase = once(
  () =>
    new Promise<void>((resolve, reject) => {
      const holdUntilPageCloses = (): Promise<never> => {
        resolve();
        return new Promise(() => {});
      };
      navigator.locks
        .request(
          'patrol-database',
          { signal: AbortSignal.timeout(LOCK_WAIT_MS) },
          holdUntilPageCloses,
        )
        .catch((cause: unknown) => {
          const message =
            'Patrol is open in another tab. Use that tab, or close it and reload this one.';
          reject(new Error(message, { cause }));
        });
    }),
);

export const openConnection: () => Promise<DeviceConnection> = once(async () => {
  if (!window.isSecureContext) {
    throw new Error(
      'Patrol needs a secure address to store records. Open it over https://, or as localhost on the server itself.',
    );
  }
  await claimDatabase();
  const file = await openSqliteFile();
  // A browser's files have no shared memory, so the write-ahead log works only for a sole owner.
  // Without it, each commit makes, flushes and deletes a journal.
  await file.exec('PRAGMA locking_mode = EXCLUSIVE');
  // A page is never headless.
  return { ...file, release: async (): Promise<void> => {} };
});
