import { performance } from 'node:perf_hooks';
import { setImmediate as nextTurn, setTimeout as pause } from 'node:timers/promises';

/** Long enough for a waiting request to be read and answered, which takes the event loop several turns. */
const REST_MS = 3;

/** After a slice that could not be kept this short, others get the excess to catch up in. */
const SLICE_MS = 25;

/** An event loop that is busy for less than this share of a rest has nobody else to serve. */
const IDLE_SHARE = 0.15;

async function restWhileOthersWork(mostMs: number): Promise<void> {
  for (const end = performance.now() + mostMs; performance.now() < end;) {
    const before = performance.eventLoopUtilization();
    await pause(REST_MS);
    if (performance.eventLoopUtilization(before).utilization < IDLE_SHARE) return;
  }
}

let lastInLine: Promise<void> = Promise.resolve();

/**
 * Long work awaits this between its slices. However many requests are at such work, the process
 * then runs one slice at a time, and whatever else has come in between.
 */
export function makeWay(): Promise<void> {
  const mine = lastInLine.then(() => nextTurn()).then(() => pause(REST_MS));
  lastInLine = mine.then(async () => {
    const start = performance.now();
    await nextTurn();
    await restWhileOthersWork(performance.now() - start - SLICE_MS);
  });
  return mine;
}

/** Shares out something scarce, first come first served. */
export class Turns {
  private used = 0;
  private readonly waiting: { share: number; start(): void }[] = [];

  constructor(private readonly capacity: number = 1) {}

  /** Gives the function that ends the turn, which may be called more than once. */
  async take(wanted: number = 1): Promise<() => void> {
    let share = Math.min(wanted, this.capacity);
    await new Promise<void>((start) => {
      this.waiting.push({ share, start });
      this.admit();
    });
    return () => {
      this.used -= share;
      share = 0;
      this.admit();
    };
  }

  async run<Result>(work: () => Promise<Result>, wanted?: number): Promise<Result> {
    const end = await this.take(wanted);
    try {
      return await work();
    } finally {
      end();
    }
  }

  private admit(): void {
    for (let next; (next = this.waiting[0]) && this.used + next.share <= this.capacity;) {
      this.waiting.shift();
      this.used += next.share;
      next.start();
    }
  }
}
