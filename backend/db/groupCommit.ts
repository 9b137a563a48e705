import { setTimeout as pause } from 'node:timers/promises';
import type { Db } from './tables';

/** Time for the next group to gather. A lone write on a quiet server does not wait. */
const GATHER_MS = 10;

export type GroupCommit = <Result>(work: (trx: Db) => Promise<Result>) => Promise<Result>;

interface Job {
  /** Gives the function that hands its result to the caller. */
  run(trx: Db): Promise<() => void>;
  fail(error: unknown): void;
}

/**
 * Lets small writes that arrive together share a transaction, and so one flush to disk. Each caller
 * is answered after the commit. If the transaction fails, each is tried alone.
 */
export function groupCommit(db: Db): GroupCommit {
  const waiting: Job[] = [];
  let busy = false;

  async function commit(jobs: Job[]): Promise<void> {
    const answers: (() => void)[] = [];
    await db.transaction().execute(async (trx) => {
      for (const job of jobs) answers.push(await job.run(trx));
    });
    for (const answer of answers) answer();
  }

  async function settle(jobs: Job[]): Promise<void> {
    try {
      await commit(jobs);
    } catch (error) {
      if (jobs.length === 1) return jobs[0]?.fail(error);
      for (const job of jobs) await settle([job]);
    }
  }

  async function drain(): Promise<void> {
    busy = true;
    while (waiting.length) {
      await settle(waiting.splice(0));
      await pause(GATHER_MS);
    }
    busy = false;
  }

  return (work) =>
    new Promise((resolve, fail) => {
      waiting.push({ run: (trx) => work(trx).then((result) => () => resolve(result)), fail });
      if (!busy) void drain();
    });
}
