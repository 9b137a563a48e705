import type { BackupStatus } from '@patrol/core';
import type { Passwords } from './auth/passwords';
import type { Presence } from './auth/presence';
import type { DiskWatch } from './db/diskFull';
import type { Db } from './db/tables';
import type { PhotoStore } from './db/photoStore';
import type { Rules } from './records/rule';
import type { Wakeups } from './sync/wakeups';
import type { Turns } from './turns';

/** All that a route or a rule needs from outside. */
export interface Deps {
  rules: Rules & { chores: ((deps: Deps) => Promise<void>)[] };
  db: Db;
  now: () => number;
  /** For what cannot be undone: it follows a step of the machine's clock only after a day. */
  waryNow: () => number;
  photos: PhotoStore;
  disk: DiskWatch;
  /** This process's line for the write lock. */
  writers: Turns;
  passwords: Passwords;
  presence: Presence;
  wakeups: Wakeups;
  backups: Readonly<BackupStatus>;
  /** The company's first values. From then on its record has them. */
  timeZone: string;
  companyName: string | null;
}
