import { MINUTE } from '@patrol/core';
import type { Account } from '../account';
import type { Pace } from './pace';
import { nextDeferredAt } from './uploader';

const SHORTEST_WAIT_MS = 100;
/** A correction of the clock can make any longer wait wrong. */
const LONGEST_WAIT_MS = 5 * MINUTE;

/**
 * Wakes an idle lane when its backoff ends or a deferred entry falls due. Only that lane sets it, as
 * it goes idle: a backoff that is over would otherwise wake it again and again during the retry.
 */
export class WakeTimer {
  private lookedAt = 0;
  private cancel = (): void => {};

  constructor(
    private readonly account: Account,
    private readonly stopped: AbortSignal,
    private readonly wake: () => void,
  ) {
    stopped.addEventListener('abort', () => this.cancel());
  }

  /** Call before the lane looks for work, so that what falls due from then on is not missed. */
  mark(): void {
    this.lookedAt = this.account.clock.now();
  }

  async set(pace: Pace): Promise<void> {
    const { clock, store } = this.account;
    // The clock may have been corrected backward since the mark.
    const deferredAt = await store.read((tx) =>
      nextDeferredAt(tx, Math.min(this.lookedAt, clock.now())),
    );
    const waits = pace.setback ? [pace.waitMs] : [];
    if (deferredAt !== null) waits.push(deferredAt - clock.now());
    this.cancel();
    if (!waits.length || this.stopped.aborted) return;
    const delay = Math.max(Math.min(...waits, LONGEST_WAIT_MS), SHORTEST_WAIT_MS);
    this.cancel = clock.device.after(delay, this.wake);
  }
}
