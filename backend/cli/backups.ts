import { restoreBackup } from '../backup/restore';
import { PHOTOS_MISSING, writeBackup } from '../backup/write';
import type { PhotoCount } from '../backup/files';
import { describeRestore } from './accounts';
import { CommandError } from './failure';
import { lockFolder } from './folderLock';
import { requireDatabase } from './open';
import { readDatabaseUrl, type DataSettings } from './settings';

function requireSqlite(): void {
  if (readDatabaseUrl()) {
    throw new CommandError(
      'DATABASE_URL is set. Use pg_dump and pg_restore, copy the photo folder yourself, and run ' +
        '"patrol new-epoch" after a restore.',
    );
  }
}

/** One lost file must not stand in the way of everything else, but a script must notice it. */
function reportPhotos({ copied, missing }: PhotoCount, from: string): void {
  console.log(`Photos: ${copied}`);
  if (missing.length === 0) return;
  console.error(`These photos have a record but no file in ${from}:\n${missing.join('\n')}`);
  process.exitCode = PHOTOS_MISSING;
}

export async function backup(
  target: string,
  { data, linkFrom }: DataSettings & { linkFrom?: string[] },
): Promise<void> {
  requireSqlite();
  requireDatabase(data);
  const photos = await writeBackup(data, target, linkFrom);
  console.log(`Backed up ${data} to ${target}.`);
  reportPhotos(photos, data);
}

export async function restore(
  source: string,
  { data, replace = false }: DataSettings & { replace?: boolean },
): Promise<void> {
  requireSqlite();
  const unlock = lockFolder(data);
  const { photos, code, setAsideIn } = await restoreBackup(source, data, { replace }).finally(
    unlock,
  );
  console.log(`Restored ${source} to ${data}. ${describeRestore(code)}`);
  if (setAsideIn) console.log(`What was there before is in ${setAsideIn}.`);
  reportPhotos(photos, source);
}
