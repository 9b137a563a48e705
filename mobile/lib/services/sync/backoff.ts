import { SECOND } from '@patrol/core';
import type { Account } from '../account';
import { saved, type Saved } from '../store/saved';

/** Alarm work is never left for longer. */
export const URGENT_BACKOFF_MS = 8 * SECOND;

/** Doubles from a second up to the cap. The jitter keeps phones from returning all at once. */
export const retryDelayMs = (failures: number, capMs: number, random: () => number): number =>
  Math.round(Math.min(capMs, SECOND * 2 ** (failures - 1)) * (0.5 + random() / 2));

interface Setback {
  failures: number;
  retryAt: number;
  message: string;
}

/** Exponential backoff for one kind of request, kept in the database so that it survives a restart. */
export class Backoff {
  setback: Setback | null = null;
  private readonly saved: Saved<Setback>;

  constructor(
    private readonly account: Account,
    name: string,
    private readonly capMs: number,
  ) {
    this.saved = saved(`setback/${name}`);
  }

  async load(): Promise<void> {
    this.setback = await this.account.store.read(this.saved.read);
  }

  /** Never more than the cap, whatever has happened to the clock. */
  get waitMs(): number {
    const left = (this.setback?.retryAt ?? 0) - this.account.clock.now();
    return left > this.capMs ? 0 : Math.max(0, left);
  }

  /** Lets the next attempt go at once; the count of failures stands. */
  hurry(): void {
    if (this.setback) this.setback = { ...this.setback, retryAt: 0 };
  }

  async succeed(): Promise<void> {
    if (this.setback) await this.save(null);
  }

  async fail(message: string): Promise<void> {
    const failures = (this.setback?.failures ?? 0) + 1;
    const retryAt =
      this.account.clock.now() + retryDelayMs(failures, this.capMs, this.account.random);
    await this.save({ failures, retryAt, message });
  }

  private save(setback: Setback | null): Promise<void> {
    this.setback = setback;
    return this.account.store.write((tx) => this.saved.write(tx, setback));
  }
}
