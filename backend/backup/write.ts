import { mkdir, rename, rm } from 'node:fs/promises';
import { CommandError } from '../cli/failure';
import { dataPaths } from '../db/dataPaths';
import { flushFolder } from '../db/flush';
import { copyDatabase, copyPhotos, isOccupied, listPhotos, type PhotoCount } from './files';

/** The exit code of a backup that is whole but for photos that were lost before. */
export const PHOTOS_MISSING = 2;

/**
 * Takes a snapshot of the database, then the photos that it lists. A running server may delete one
 * of them in between, which a newer snapshot no longer lists; a photo that is listed and absent
 * twice running is really lost.
 */
async function capture(
  dataDir: string,
  snapshot: string,
  photoDir: string,
  linkFrom: string[],
): Promise<PhotoCount> {
  const live = dataPaths(dataDir);
  let absentBefore = new Set<string>();
  for (;;) {
    await rm(snapshot, { force: true });
    await copyDatabase(live.database, snapshot);
    const photos = await copyPhotos(listPhotos(snapshot), live.photos, photoDir, linkFrom);
    if (photos.missing.every((id) => absentBefore.has(id))) return photos;
    absentBefore = new Set(photos.missing);
  }
}

/** The database gets its name last, so that a backup cut short cannot be taken for a whole one. */
export async function writeBackup(
  dataDir: string,
  target: string,
  linkFrom: string[] = [],
): Promise<PhotoCount> {
  if (isOccupied(target)) {
    throw new CommandError(`${target} is not empty. Name a new folder for each backup.`);
  }
  const backup = dataPaths(target);
  const snapshot = `${backup.database}.partial`;
  await mkdir(target, { recursive: true });
  try {
    const shared = linkFrom.map((folder) => dataPaths(folder).photos);
    const photos = await capture(dataDir, snapshot, backup.photos, shared);
    await flushFolder(backup.photos);
    await rename(snapshot, backup.database);
    await flushFolder(target);
    return photos;
  } catch (error) {
    for (const path of [snapshot, backup.photos]) await rm(path, { recursive: true, force: true });
    throw error;
  }
}
