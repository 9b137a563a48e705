import { statfs } from 'node:fs/promises';
import { LIMITS, MINUTE } from '@patrol/core';

/**
 * From the file system, SQLite and PostgreSQL. SQLite tells a quota, or no room for its log's index,
 * only as a write that failed.
 */
const CODES: unknown[] = [
  ...['ENOSPC', 'EDQUOT', 'EFBIG'],
  ...['SQLITE_FULL', 'SQLITE_IOERR_WRITE', 'SQLITE_IOERR_SHMSIZE'],
  '53100',
];

export const isDiskFull = (error: unknown): boolean =>
  error instanceof Error && 'code' in error && CODES.includes(error.code);

/** Phones try again sooner, so a disk that is still full is not forgotten. */
const REMEMBERED_MS = 5 * MINUTE;

/** Knows whether there is room to write. A quota, or PostgreSQL's disk, shows only when a write fails. */
export class DiskWatch {
  private failedAt = -Infinity;

  constructor(private readonly folders: string[]) {}

  noteFailure(error: unknown): void {
    if (isDiskFull(error)) this.failedAt = performance.now();
  }

  noteWrite(): void {
    this.failedAt = -Infinity;
  }

  async isFull(): Promise<boolean> {
    if (performance.now() - this.failedAt < REMEMBERED_MS) return true;
    const disks = await Promise.all(this.folders.map((folder) => statfs(folder)));
    // Some network file systems give no size at all.
    return disks.some(({ blocks, bavail, bsize }) => blocks && bavail * bsize < LIMITS.photoBytes);
  }
}
