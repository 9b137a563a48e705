import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { rename } from 'node:fs/promises';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { setTimeout as pause } from 'node:timers/promises';
import { HOUR, MINUTE, SECOND, type BackupStatus } from '@patrol/core';
import { CommandError, describeFailure } from '../cli/failure';
import { flushFolder } from '../db/flush';
import {
  backupName,
  discard,
  listBackups,
  makeRoom,
  surplusBackups,
  timeOfBackup,
  UNFINISHED,
} from './shelf';
import { PHOTOS_MISSING } from './write';

/** Phones reconnect first. */
const AFTER_START_MS = 3 * SECOND;
const EVERY_MS = 6 * HOUR;
const RETRY_MS = 15 * MINUTE;

export interface RollingSettings {
  dataDir: string;
  folder: string;
  days: number;
}

/** Backs the data up soon after the start and then every few hours, and drops old backups. */
export class RollingBackups {
  readonly status: BackupStatus = { automatic: true, lastAt: null, failure: null };
  private readonly stopping = new AbortController();
  private running: Promise<unknown> = Promise.resolve();

  constructor(private readonly settings: RollingSettings) {}

  async start(log: (problem: string) => void): Promise<void> {
    const last = (await listBackups(this.settings.folder).catch(() => [])).at(-1);
    this.status.lastAt = last ? timeOfBackup(last) : null;
    this.running = this.keepUp(log);
  }

  async stop(): Promise<void> {
    this.stopping.abort();
    await this.running;
  }

  private async keepUp(log: (problem: string) => void): Promise<void> {
    const { signal } = this.stopping;
    for (let wait = AFTER_START_MS; ; wait = this.status.failure ? RETRY_MS : EVERY_MS) {
      try {
        await pause(wait, undefined, { signal });
        await this.backUp(log);
        this.status.failure = null;
      } catch (error) {
        if (signal.aborted) return;
        this.status.failure = describeFailure(error);
        log(`The backup failed. ${this.status.failure}`);
      }
    }
  }

  private async backUp(log: (problem: string) => void): Promise<void> {
    const { dataDir, folder, days } = this.settings;
    await makeRoom(folder, dataDir);
    const previous = (await listBackups(folder)).slice(-1).map((name) => join(folder, name));
    const name = backupName(Date.now());
    const staged = join(folder, name + UNFINISHED);
    try {
      const warning = await this.runCommand(staged, [...previous, dataDir]);
      if (warning) log(warning);
      await rename(staged, join(folder, name));
      await flushFolder(folder);
    } finally {
      await discard(folder, [name + UNFINISHED]);
    }
    this.status.lastAt = timeOfBackup(name);
    // A backup from a day when the clock was ahead sorts after this one.
    const surplus = surplusBackups(await listBackups(folder), days).filter((old) => old !== name);
    await discard(folder, surplus);
  }

  /** In a process of its own: SQLite copies synchronously, which here would hold up alarms. */
  private async runCommand(target: string, linkFrom: string[]): Promise<string> {
    const { signal } = this.stopping;
    signal.throwIfAborted();
    const command = [...process.argv.slice(1, 2), 'backup', target];
    const options = ['--data', this.settings.dataDir, '--link-from', ...linkFrom];
    const child = spawn(process.execPath, [...command, ...options], {
      stdio: ['ignore', 'ignore', 'pipe'],
    });
    const kill = (): boolean => child.kill();
    signal.addEventListener('abort', kill);
    const ended = once(child, 'close').finally(() => signal.removeEventListener('abort', kill));
    const [said, [code]] = await Promise.all([text(child.stderr), ended]);
    if (code === 0 || code === PHOTOS_MISSING) return said.trim();
    throw new CommandError(/^patrol: (.*)/m.exec(said)?.[1] ?? 'It was cut short.');
  }
}
