import { constants, existsSync, readdirSync } from 'node:fs';
import { copyFile, link, mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { flushFile } from '../db/flush';

export interface PhotoCount {
  copied: number;
  /** Ids that have a record but no file. */
  missing: string[];
}

export const isOccupied = (folder: string): boolean =>
  existsSync(folder) && readdirSync(folder).length > 0;

export function readDatabase<Result>(
  file: string,
  read: (database: Database.Database) => Result,
): Result {
  const database = new Database(file, { readonly: true });
  try {
    return read(database);
  } finally {
    database.close();
  }
}

/** One consistent moment of a database, even while a server writes to it. */
export async function copyDatabase(from: string, to: string): Promise<void> {
  readDatabase(from, (database) => database.prepare('vacuum into ?').run(to));
  await flushFile(to);
}

export const listPhotos = (file: string): string[] =>
  readDatabase(file, (database) =>
    database
      .prepare<[], string>("select id from records where kind = 'photo' and body is not null")
      .pluck()
      .all(),
  );

/** False if none of the files exists on the same disk, or the disk has no hard links. */
async function linkAny(files: string[], copy: string): Promise<boolean> {
  for (const file of files) {
    const failure = await link(file, copy).catch((error: unknown) => error);
    if (!failure) return true;
  }
  return false;
}

/**
 * A photo never changes once stored, so one that is there already is not copied again, and one that
 * is in a folder of `linkFrom` shares that file.
 */
export async function copyPhotos(
  ids: string[],
  from: string,
  to: string,
  linkFrom: string[] = [],
): Promise<PhotoCount> {
  await mkdir(to, { recursive: true });
  const missing = [];
  for (const id of ids) {
    const copy = join(to, id);
    const twins = linkFrom.map((folder) => join(folder, id));
    if (existsSync(copy) || (await linkAny(twins, copy))) continue;
    try {
      await copyFile(join(from, id), copy, constants.COPYFILE_FICLONE);
      await flushFile(copy);
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code !== 'ENOENT') throw error;
      missing.push(id);
    }
  }
  return { copied: ids.length - missing.length, missing };
}
