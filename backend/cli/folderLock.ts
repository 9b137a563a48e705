import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { CommandError } from './failure';

/**
 * Keeps other servers and restores out of a data folder until the result is called. It is SQLite's
 * file lock, which the system drops when the process dies, so a crash leaves no stale lock.
 */
export function lockFolder(dataDir: string): () => void {
  mkdirSync(dataDir, { recursive: true });
  const lock = new Database(join(dataDir, 'server.lock'), { timeout: 0 });
  try {
    lock.exec('pragma journal_mode = memory; begin exclusive');
  } catch (error) {
    lock.close();
    if (!(error instanceof Database.SqliteError && error.code === 'SQLITE_BUSY')) throw error;
    throw new CommandError(`A server is using ${dataDir}. Stop it first.`);
  }
  return () => lock.close();
}
