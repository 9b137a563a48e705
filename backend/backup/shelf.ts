import { mkdir, readdir, rm, stat, statfs } from 'node:fs/promises';
import { join } from 'node:path';
import { toInstant, type Instant } from '@patrol/core';
import { CommandError } from '../cli/failure';
import { dataPaths } from '../db/dataPaths';

const NAME = /^auto-(\d{4}-\d\d-\d\dT\d\d)(\d\d)(\d\d\.\d{3}Z)$/;
export const UNFINISHED = '.unfinished';

/** What a backup leaves free, so that it never costs the server the room for tonight's work. */
const RESERVE_BYTES = 512 * 2 ** 20;

export const backupName = (at: number): string => `auto-${toInstant(at).replaceAll(':', '')}`;
export const timeOfBackup = (name: string): Instant => name.replace(NAME, '$1:$2:$3');

/** The server's own backups, oldest first. Whatever else is in the folder is never touched. */
export const listBackups = async (folder: string): Promise<string[]> =>
  (await readdir(folder)).filter((name) => NAME.test(name)).sort();

export async function discard(folder: string, names: string[]): Promise<void> {
  for (const name of names) await rm(join(folder, name), { recursive: true, force: true });
}

/** All but the last two and the first of each recent day, so that restarts push out no earlier day. */
export function surplusBackups(names: string[], days: number): string[] {
  const dayOf = (name = ''): string => timeOfBackup(name).slice(0, 10);
  const daily = names.filter((name, index) => dayOf(name) !== dayOf(names[index - 1]));
  const kept = new Set([...daily.slice(-days), ...names.slice(-2)]);
  return names.filter((name) => !kept.has(name));
}

const sizeOf = async (file: string): Promise<number> =>
  (await stat(file).catch(() => null))?.size ?? 0;

/** Clears what a crash left, and on a tight disk gives up older backups, though never the last. */
export async function makeRoom(folder: string, dataDir: string): Promise<void> {
  await mkdir(folder, { recursive: true });
  const isUnfinished = (name: string): boolean =>
    name.endsWith(UNFINISHED) && NAME.test(name.slice(0, -UNFINISHED.length));
  await discard(folder, (await readdir(folder)).filter(isUnfinished));

  const { database } = dataPaths(dataDir);
  const needed = (await sizeOf(database)) + (await sizeOf(`${database}-wal`)) + RESERVE_BYTES;
  const { bavail, bsize } = await statfs(folder);
  let room = bavail * bsize;
  const givenUp = [];
  for (const name of (await listBackups(folder)).slice(0, -1)) {
    if (room >= needed) break;
    room += await sizeOf(dataPaths(join(folder, name)).database);
    givenUp.push(name);
  }
  if (room < needed) {
    const megabytes = Math.ceil(needed / 2 ** 20);
    throw new CommandError(`A backup needs ${megabytes} MB free in ${folder}. Free some space.`);
  }
  await discard(folder, givenUp);
}
