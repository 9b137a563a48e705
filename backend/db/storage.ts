import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { dataPaths } from './dataPaths';
import { DiskWatch } from './diskFull';
import { migrate } from './migrations';
import { openPostgres } from './postgres';
import { openSqlite } from './sqlite';
import type { Db } from './tables';
import { PhotoStore } from './photoStore';

export interface Storage {
  db: Db;
  photos: PhotoStore;
  disk: DiskWatch;
  close(): Promise<void>;
}

/** Opens the database and the photo folder, creating and migrating them as needed. */
export async function openStorage(
  { dataDir, databaseUrl }: { dataDir: string | null; databaseUrl?: string },
  onError: (error: unknown) => void,
): Promise<Storage> {
  const dir = dataDir ?? (await mkdtemp(join(tmpdir(), 'patrol-')));
  const paths = dataPaths(dir);
  const photos = await PhotoStore.open(paths.photos);
  const db = databaseUrl
    ? openPostgres(databaseUrl, onError)
    : openSqlite(dataDir === null ? null : paths.database);

  async function close(): Promise<void> {
    await db.destroy();
    if (dataDir === null) await rm(dir, { recursive: true, force: true });
  }

  try {
    if (databaseUrl) {
      const patient = openPostgres(databaseUrl, onError, 'patient');
      await migrate(patient, 'postgres').finally(() => patient.destroy());
    } else await migrate(db, 'sqlite');
  } catch (error) {
    await close();
    throw error;
  }
  return { db, photos, disk: new DiskWatch([dir, paths.photos]), close };
}
