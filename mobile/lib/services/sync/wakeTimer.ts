import { MINUTE } from '@patrol/core';
import type { Account } from '../account';
import type { Tx } from '../store/database';
import type { Backoff } from './backoff';

const SHORTEST_WAIT_MS = 100;
/** A correction of the clock can make any longer wait wrong. */
const LONGEST_WAIT_MS = 5 * MINUTE;

/** When the next entry or point that was told to wait may go. */
async function nextDeferredAt(tx: Tx, now: number): Promise<number | null> {
  const [row] = await tx.all<{ at: number | null }>(
    `SELECT min(not_before) AS at FROM (
       SELECT not_before FROM outbox WHERE account = ? AND state <> 'done' UNION ALL
       SELECT not_before FROM points WHERE account = ? AND state <> 'done'
     ) WHERE not_before > ?`,
    tx.account,
    tx.account,
    now,
  );
  return row?.at ?? null;
}

export async function endDeferrals(tx: Tx): Promise<void> {
  for (const table of ['outbox', 'points']) {
    await tx.run(
      `UPDATE ${table} SET not_before = 0 WHERE account = ? AND state <> 'done' AND not_before > 0`,
      tx.account,
    );
  }
}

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

  async set(backoff: Backoff): Promise<void> {
    const { clock, store } = this.account;
    // The clock may have been corrected backward since the mark.
    const deferredAt = await store.read((tx) =>
      nextDeferredAt(tx, Math.min(this.lookedAt, clock.now())),
    );
    const waits = backoff.setback ? [backoff.waitMs] : [];
    if (deferredAt !== null) waits.push(deferredAt - clock.now());
    this.cancel();
    if (!waits.length || this.stopped.aborted) return;
    const delay = Math.max(Math.min(...waits, LONGEST_WAIT_MS), SHORTEST_WAIT_MS);
    this.cancel = clock.device.after(delay, this.wake);
  }
}
