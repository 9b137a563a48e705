import { existsSync } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import { basename, join } from 'node:path';
import Database from 'better-sqlite3';
import { toInstant } from '@patrol/core';
import { renewEpoch } from '../auth/restoreGate';
import { CommandError } from '../cli/failure';
import { dataPaths } from '../db/dataPaths';
import { flushFolder } from '../db/flush';
import { openStorage } from '../db/storage';
import { copyDatabase, copyPhotos, listPhotos, readDatabase, type PhotoCount } from './files';

interface Staged {
  photos: PhotoCount;
  code: string;
}

/** What a data folder holds now, the database and its log last. */
function contentsOf(dataDir: string): string[] {
  const { database, photos } = dataPaths(dataDir);
  return [photos, database, `${database}-wal`, `${database}-shm`].filter(existsSync);
}

async function moveContents(from: string, to: string): Promise<void> {
  await mkdir(to, { recursive: true });
  for (const path of contentsOf(from)) await rename(path, join(to, basename(path)));
  await flushFolder(to);
}

function requireSoundBackup(source: string): void {
  const { database } = dataPaths(source);
  if (!existsSync(database)) {
    throw new CommandError(`${source} is not a backup, or not a whole one: it has no database.`);
  }
  let verdict: unknown;
  try {
    verdict = readDatabase(database, (backup) => {
      backup.prepare('select epoch from meta').get();
      return backup.pragma('integrity_check(1)', { simple: true });
    });
  } catch (error) {
    if (!(error instanceof Database.SqliteError)) throw error;
    verdict = error.message;
  }
  if (verdict !== 'ok') {
    throw new CommandError(`The backup in ${source} cannot be used: ${String(verdict)}.`);
  }
}

/** Makes a folder that a server could run on, with a new epoch. */
async function stage(source: string, folder: string): Promise<Staged> {
  const [backup, staged] = [dataPaths(source), dataPaths(folder)];
  await mkdir(folder);
  await copyDatabase(backup.database, staged.database);
  const photos = await copyPhotos(listPhotos(staged.database), backup.photos, staged.photos);
  await flushFolder(staged.photos);
  const storage = await openStorage({ dataDir: folder }, console.error);
  return { photos, code: await renewEpoch(storage.db, Date.now()).finally(storage.close) };
}

/** The present data is touched only once the backup is ready beside it, and is never deleted. */
export async function restoreBackup(
  source: string,
  dataDir: string,
  { replace }: { replace: boolean },
): Promise<Staged & { setAsideIn: string | null }> {
  requireSoundBackup(source);
  const inUse = contentsOf(dataDir).length > 0;
  if (inUse && !replace) {
    throw new CommandError(
      `${dataDir} holds data already. Add --replace to set it aside, or name another folder.`,
    );
  }
  const staging = join(dataDir, '.restoring');
  const clearStaging = (): Promise<void> => rm(staging, { recursive: true, force: true });
  await clearStaging();
  try {
    const staged = await stage(source, staging);
    const moment = toInstant(Date.now()).replaceAll(':', '');
    const setAsideIn = inUse ? join(dataDir, `replaced-${moment}`) : null;
    if (setAsideIn) await moveContents(dataDir, setAsideIn);
    await moveContents(staging, dataDir);
    return { ...staged, setAsideIn };
  } finally {
    await clearStaging();
  }
}
