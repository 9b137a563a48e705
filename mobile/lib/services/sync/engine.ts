import { SECOND } from '@patrol/core';
import type { StoreApi } from 'zustand/vanilla';
import { singleFlight } from '../../utils/singleFlight';
import { within } from '../../utils/within';
import type { Account } from '../account';
import { Attempts, type SyncStatus } from './attempts';
import { Exchange } from './exchange';
import type { Backoff } from './backoff';
import { PullLane } from './pullLane';
import { Uploader, type Sending } from './uploader';
import { endDeferrals, WakeTimer } from './wakeTimer';

/** Location events come every 5 s, so a locked phone asks for alarms every 15 s. */
const POLL_AFTER_MS = 12 * SECOND;
/** How long a poll waits to ride on an upload before it goes by itself. */
const RIDE_ALONG_MS = SECOND;

/**
 * Moves one account's work to the server and the server's news to the phone, in three lanes: urgent
 * work, the bulk upload with files last, and the pull. Only the bulk lane waits for another.
 * Its methods do not reject: a failure shows in `status`, and is retried with backoff.
 */
export class SyncEngine {
  readonly status: StoreApi<SyncStatus>;

  private readonly stopping = new AbortController();
  private readonly attempts: Attempts;
  private readonly exchange: Exchange;
  private readonly uploader: Uploader;
  private readonly pullLane: PullLane;
  private readonly timers: Record<'urgent' | 'bulk', WakeTimer>;
  private running = false;
  private pullsWanted = 0;
  /** The caller has no time for a long upload. */
  private filesWait = false;
  private urgentRun: Promise<void> = Promise.resolve();

  private constructor(private readonly account: Account) {
    const { signal } = this.stopping;
    this.attempts = new Attempts(account, signal);
    this.status = this.attempts.status;
    this.exchange = new Exchange(account, signal);
    this.uploader = new Uploader(account, this.exchange);
    this.pullLane = new PullLane(this.exchange, this.attempts, account.clock.device, () => {
      this.attempts.hurry();
      if (this.running) void this.upload();
    });
    const timer = (): WakeTimer => new WakeTimer(account, signal, () => void this.upload());
    this.timers = { urgent: timer(), bulk: timer() };
  }

  static async open(account: Account): Promise<SyncEngine> {
    const engine = new SyncEngine(account);
    await engine.attempts.load();
    return engine;
  }

  /** From now on, uploads on every local write, retries by itself and holds a pull open. */
  start(): void {
    this.running = true;
    const unsubscribe = this.account.store.subscribe((topics) => {
      if (!topics.has('queued')) return;
      if (topics.has('urgent')) this.attempts.backoffs.urgent.hurry();
      void this.upload();
    });
    this.stopping.signal.addEventListener('abort', unsubscribe);
    void this.upload();
    void this.pullLane.listen(this.stopping.signal);
  }

  /** For good: the next sign-in gets another engine. */
  stop(): void {
    this.running = false;
    this.stopping.abort();
  }

  /** Sends what can go, unless backoff says to wait. */
  async upload(): Promise<void> {
    this.urgentRun = this.drainUrgent();
    await Promise.all([
      this.urgentRun.then(() => this.rest(this.timers.urgent, this.attempts.backoffs.urgent)),
      this.drainBulk(),
    ]);
  }

  readonly pull = (): Promise<void> => this.pullLane.pull();

  /** Uploads and pulls now, whatever the backoff: on reconnect, on foreground and on "Sync now". */
  async syncNow(): Promise<void> {
    this.attempts.hurry();
    // A pull held over a link that has since dropped would stay silent until it timed out.
    this.pullLane.endHold();
    await this.attempts.guard(() => this.account.store.write(endDeferrals));
    await this.uploadAndPull(this.account.clock.device.now());
  }

  /** For the location task: uploads, and asks for news if none has come lately. */
  async poll({ files }: { files: boolean } = { files: true }): Promise<void> {
    this.filesWait = !files;
    await this.uploadAndPull(this.account.clock.device.now() - POLL_AFTER_MS);
    this.filesWait = false;
  }

  private async uploadAndPull(unlessCaughtUpSince: number): Promise<void> {
    const { device } = this.account.clock;
    this.pullsWanted++;
    const uploading = this.upload();
    await within(device, RIDE_ALONG_MS, uploading);
    const { caughtUpAt } = this.exchange;
    if (caughtUpAt < unlessCaughtUpSince || caughtUpAt > device.now()) await this.pull();
    await uploading;
    this.pullsWanted--;
  }

  private readonly drainUrgent = singleFlight(async () => {
    do this.timers.urgent.mark();
    while (await this.attempts.make(this.attempts.backoffs.urgent, () => this.uploader.urgent()));
  });

  private readonly drainBulk = singleFlight(async () => {
    const { bulk, file } = this.attempts.backoffs;
    let sent = true;
    while (sent) {
      // Urgent work has a weak link to itself, and may unblock what rests on it.
      await this.urgentRun;
      this.timers.bulk.mark();
      sent =
        (await this.sendInSight(bulk, () => this.uploader.bulk(this.pullsWanted > 0))) ||
        (!bulk.setback &&
          !this.filesWait &&
          (await this.sendInSight(file, () => this.uploader.file())));
    }
    this.attempts.publish({ uploading: false });
    // Files wait for the bulk lane, so while that is held their own delay does not count.
    await this.rest(this.timers.bulk, bulk.setback ? bulk : file);
  });

  private sendInSight(backoff: Backoff, next: () => Promise<Sending | null>): Promise<boolean> {
    return this.attempts.make(backoff, async () => {
      const send = await next();
      if (send) this.attempts.publish({ uploading: true });
      return send;
    });
  }

  private async rest(timer: WakeTimer, backoff: Backoff): Promise<void> {
    if (this.running) await this.attempts.guard(() => timer.set(backoff));
  }
}
