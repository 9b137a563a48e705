import { MINUTE, SECOND } from '@patrol/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { errorMessage } from '../../utils/errorMessage';
import { singleFlight } from '../../utils/singleFlight';
import { within } from '../../utils/within';
import type { Account } from '../account';
import { note } from '../store/notes';
import { Exchange } from './exchange';
import { Pace } from './pace';
import { endDeferrals, Uploader, type Sending } from './uploader';
import { WakeTimer } from './wakeTimer';

export interface SyncStatus {
  uploading: boolean;
  lastSuccessAt: number | null;
  /** Why the last attempt failed, until one succeeds. */
  error: string | null;
}

const lastSuccessNote = note<number>('lastSuccess');

/** Under the minute after which proxies and carriers drop a quiet connection. */
const HOLD_SECONDS = 50;
/** Location events come every 5 s, so a locked phone asks for alarms every 15 s. */
const POLL_AFTER_MS = 12 * SECOND;
/** How long a poll waits to ride on an upload before it goes by itself. */
const RIDE_ALONG_MS = SECOND;

/**
 * Moves one account's work to the server and the server's news to the phone, in three lanes that
 * never wait for each other's requests: alarm work, the bulk upload with photos last, and the pull.
 * Its methods do not reject: a failure shows in `status`, and is retried with backoff.
 */
export class SyncEngine {
  readonly status: StoreApi<SyncStatus> = createStore<SyncStatus>(() => ({
    uploading: false,
    lastSuccessAt: null,
    error: null,
  }));

  private readonly stopping = new AbortController();
  private readonly exchange: Exchange;
  private readonly uploader: Uploader;
  private readonly paces: Record<'urgent' | 'bulk' | 'photo' | 'pull', Pace>;
  private readonly timers: Record<'urgent' | 'bulk', WakeTimer>;
  private running = false;
  private pullsWanted = 0;
  private successSavedAt = 0;
  private endHold = (): void => {};

  private constructor(private readonly account: Account) {
    this.exchange = new Exchange(account, this.stopping.signal);
    this.uploader = new Uploader(account, this.exchange);
    const timer = (): WakeTimer =>
      new WakeTimer(account, this.stopping.signal, () => void this.upload());
    this.timers = { urgent: timer(), bulk: timer() };
    this.paces = {
      urgent: new Pace(account, 'urgent', 8 * SECOND),
      bulk: new Pace(account, 'bulk', 2 * MINUTE),
      photo: new Pace(account, 'photo', 5 * MINUTE),
      pull: new Pace(account, 'pull', POLL_AFTER_MS),
    };
  }

  static async open(account: Account): Promise<SyncEngine> {
    const engine = new SyncEngine(account);
    await Promise.all(Object.values(engine.paces).map((pace) => pace.load()));
    engine.publish({ lastSuccessAt: await account.store.read(lastSuccessNote.read) });
    return engine;
  }

  /** From now on, uploads on every local write, retries by itself and holds a pull open. */
  start(): void {
    this.running = true;
    const unsubscribe = this.account.store.subscribe((topics) => {
      if (!topics.has('queued')) return;
      if (topics.has('alarm')) this.paces.urgent.hurry();
      void this.upload();
    });
    this.stopping.signal.addEventListener('abort', unsubscribe);
    void this.upload();
    void this.listen();
  }

  stop(): void {
    this.running = false;
    this.stopping.abort();
    this.endHold();
  }

  /** Sends what can go, unless backoff says to wait. */
  async upload(): Promise<void> {
    await Promise.all([this.drainUrgent(), this.drainBulk()]);
  }

  /** Uploads and pulls now, whatever the backoff: on reconnect, on foreground and on "Sync now". */
  async syncNow(): Promise<void> {
    Object.values(this.paces).forEach((pace) => pace.hurry());
    // A pull held over a link that has since dropped would stay silent until it timed out.
    this.endHold();
    await this.guard(() => this.account.store.write(endDeferrals));
    await this.uploadAndPull(this.account.clock.device.now());
  }

  /** For the location task: uploads, and asks for news if none has come lately. */
  poll(): Promise<void> {
    return this.uploadAndPull(this.account.clock.device.now() - POLL_AFTER_MS);
  }

  readonly pull = singleFlight(async () => {
    let more = true;
    const page = async (): Promise<void> => void (more = await this.exchange.pull());
    while (more && (await this.attempt(this.paces.pull, async () => page)));
  });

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

  private urgentRun: Promise<void> = Promise.resolve();
  private readonly urgentLoop = singleFlight(async () => {
    do this.timers.urgent.mark();
    while (await this.attempt(this.paces.urgent, () => this.uploader.urgent()));
  });

  private drainUrgent(): Promise<void> {
    this.urgentRun = this.urgentLoop();
    return this.urgentRun.then(() => this.rest(this.timers.urgent, this.paces.urgent));
  }

  private readonly drainBulk = singleFlight(async () => {
    const { bulk, photo } = this.paces;
    let sent = true;
    while (sent) {
      // Alarm work has a weak link to itself, and may unblock a report or the end of a shift.
      await this.urgentRun;
      this.timers.bulk.mark();
      sent =
        (await this.attempt(bulk, () => this.uploader.bulk(this.pullsWanted > 0))) ||
        (!bulk.setback && (await this.attempt(photo, () => this.uploader.photo())));
    }
    this.publish({ uploading: false });
    // Photos wait for the bulk lane, so while that is held their own delay does not count.
    await this.rest(this.timers.bulk, bulk.setback ? bulk : photo);
  });

  /** Makes a lane's next request if it has one and may. True if one was made and answered. */
  private async attempt(
    pace: Pace,
    next: () => Promise<Sending | null>,
    signal: AbortSignal = this.stopping.signal,
  ): Promise<boolean> {
    if (signal.aborted || pace.waitMs > 0) return false;
    try {
      const send = await next();
      if (send && (pace === this.paces.bulk || pace === this.paces.photo)) {
        this.publish({ uploading: true });
      }
      await send?.();
      if (send && pace === this.paces.pull && pace.setback) this.onLinkBack();
      await pace.succeed();
      await (send ? this.noteSuccess() : this.publish({}));
      return send !== null;
    } catch (error) {
      if (signal.aborted) return false;
      await this.guard(() => pace.fail(errorMessage(error)));
      this.publish({});
      return false;
    }
  }

  private onLinkBack(): void {
    Object.values(this.paces).forEach((pace) => pace.hurry());
    if (this.running) void this.upload();
  }

  private async noteSuccess(): Promise<void> {
    const now = this.account.clock.now();
    this.publish({ lastSuccessAt: now });
    if (Math.abs(now - this.successSavedAt) < MINUTE) return;
    this.successSavedAt = now;
    await this.account.store.write((tx) => lastSuccessNote.write(tx, now));
  }

  private async listen(): Promise<void> {
    const { pull } = this.paces;
    await this.pull();
    while (this.running) {
      const hold = new AbortController();
      this.endHold = () => hold.abort();
      if (pull.setback) {
        await new Promise<void>((resolve) => {
          const cancel = this.account.clock.device.after(pull.waitMs, resolve);
          hold.signal.addEventListener('abort', () => resolve(cancel()));
        });
        await this.pull();
        continue;
      }
      let more = false;
      await this.attempt(
        pull,
        async () => async () => {
          more = await this.exchange.pull(HOLD_SECONDS, hold.signal);
        },
        hold.signal,
      );
      if (more) await this.pull();
    }
  }

  private async rest(timer: WakeTimer, pace: Pace): Promise<void> {
    if (this.running) await this.guard(() => timer.set(pace));
  }

  /** The phone's own database can fail too, on a full disk. The user is told as for any sync error. */
  private guard(work: () => Promise<void>): Promise<void> {
    return work().catch((error: unknown) => this.status.setState({ error: errorMessage(error) }));
  }

  private publish(news: Partial<SyncStatus>): void {
    const error = Object.values(this.paces).find(({ setback }) => setback)?.setback?.message;
    this.status.setState({ ...news, error: error ?? null });
  }
}
