import { fixesToRecord, MINUTE, SECOND } from '@patrol/core';
import { within } from '../utils/within';
import { isHeadless } from './device/appState';
import { starveOfNetwork } from './device/requests';
import type { DeviceClock, DeviceFix } from './ports';
import type { Store } from './store/database';
import { saved } from './store/saved';

/** Fixes come every 2 s here, so contacts come 30 s apart. */
const CONTACT_AFTER_MS = 29 * SECOND;
const CONTACT_PATIENCE_MS = 5 * SECOND;
/**
 * Android allows the jobs some 30 minutes a day, then silently stops the fixes. A millisecond in a
 * callback is paid for by this many outside: 9 minutes in 12 hours, and the overdraft besides.
 */
const PRICE = 80;
const OVERDRAFT_MS = 45 * SECOND * PRICE;
/** Any longer wait is the work of a clock that was set back. */
const LONGEST_WAIT_MS = 15 * MINUTE;

/** By the device's clock. */
interface Budget {
  contactAt: number;
  /** When the time spent so far will have been paid for. */
  paidAt: number;
}
const savedBudget = saved<Budget>('headlessBudget');

export interface HeadlessWork {
  record(fixes: DeviceFix[]): Promise<void>;
  /** Uploads, asks for news and rings. */
  contact(): Promise<void>;
  /** Waits for whatever is still going on, then closes the database. */
  leave(): Promise<void>;
}

/**
 * The location task where nothing may outlast a callback, and where every callback's time counts
 * against Android's quota. Most callbacks therefore do nothing at all.
 */
export class HeadlessTask {
  private unrecorded: DeviceFix[] = [];
  private lastRecorded: DeviceFix[] = [];
  private budget: Budget | null = null;
  private unpaidMs = 0;
  private linkIsNew = false;
  private busy = false;

  constructor(
    private readonly store: Store,
    private readonly clock: DeviceClock,
    private readonly work: HeadlessWork,
  ) {}

  /** Another network deserves a try, whatever the last one cost. */
  noteNewLink(): void {
    this.linkIsNew = true;
  }

  async run(fixes: DeviceFix[]): Promise<void> {
    this.unrecorded.push(...fixes);
    // Android stops timers after 10 minutes of overlapping callbacks, so none waits for another.
    if (this.busy) return;
    this.busy = true;
    const startedAt = this.clock.now();
    try {
      await this.record();
      await this.contactIfDue(startedAt);
      await this.record();
    } finally {
      await this.work.leave().finally(() => (this.busy = false));
      // A clock that was set meanwhile must not count as time spent.
      this.unpaidMs += Math.min(Math.abs(this.clock.now() - startedAt), 2 * CONTACT_PATIENCE_MS);
    }
  }

  /** The database is opened only for a fix that the track needs, so none that it needs ever waits. */
  private async record(): Promise<void> {
    const needed = fixesToRecord(this.lastRecorded, this.unrecorded);
    const fixes = this.unrecorded.splice(0);
    if (!needed.length) return;
    await this.work.record(fixes);
    this.lastRecorded = [...this.lastRecorded, ...needed].slice(-2);
  }

  private async contactIfDue(now: number): Promise<void> {
    const last = (this.budget ??= (await this.store.read(savedBudget.read)) ?? {
      contactAt: 0,
      paidAt: 0,
    });
    const debtMs = last.paidAt + this.unpaidMs * PRICE - now;
    const overdrawn = debtMs > OVERDRAFT_MS && !this.linkIsNew;
    const waitedMs = Math.abs(now - last.contactAt);
    if (waitedMs < (overdrawn ? LONGEST_WAIT_MS : CONTACT_AFTER_MS)) return;

    const owedMs = Math.min(Math.max(debtMs, 0), OVERDRAFT_MS + LONGEST_WAIT_MS);
    const budget = (this.budget = { contactAt: now, paidAt: now + owedMs });
    [this.unpaidMs, this.linkIsNew] = [0, false];
    const contact = this.work.contact();
    await within(this.clock, CONTACT_PATIENCE_MS, contact);
    // Once a screen shows, the runtime stays and the requests may take their time.
    if (isHeadless()) await starveOfNetwork(contact);
    await this.store.write((tx) => savedBudget.write(tx, budget));
  }
}
