import { MINUTE, SECOND } from '@patrol/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { errorMessage } from '../../utils/errorMessage';
import type { Account } from '../account';
import { saved } from '../store/saved';
import { Backoff, URGENT_BACKOFF_MS } from './backoff';
import type { Sending } from './uploader';

export interface SyncStatus {
  uploading: boolean;
  lastSuccessAt: number | null;
  /** Why the last attempt failed, until one succeeds. */
  error: string | null;
}

const savedLastSuccess = saved<number>('lastSuccess');

/** Makes requests under their backoff, and keeps the status that tells how they went. */
export class Attempts {
  readonly status: StoreApi<SyncStatus> = createStore<SyncStatus>(() => ({
    uploading: false,
    lastSuccessAt: null,
    error: null,
  }));
  readonly backoffs: Record<'urgent' | 'bulk' | 'file' | 'pull', Backoff>;
  private successSavedAt = 0;

  constructor(
    private readonly account: Account,
    private readonly stopped: AbortSignal,
  ) {
    this.backoffs = {
      urgent: new Backoff(account, 'urgent', URGENT_BACKOFF_MS),
      bulk: new Backoff(account, 'bulk', 2 * MINUTE),
      file: new Backoff(account, 'file', 5 * MINUTE),
      pull: new Backoff(account, 'pull', 12 * SECOND),
    };
  }

  async load(): Promise<void> {
    await Promise.all(Object.values(this.backoffs).map((backoff) => backoff.load()));
    this.publish({ lastSuccessAt: await this.account.store.read(savedLastSuccess.read) });
  }

  hurry(): void {
    Object.values(this.backoffs).forEach((backoff) => backoff.hurry());
  }

  /** Makes a lane's next request if it has one and may. True if one was made and answered. */
  async make(
    backoff: Backoff,
    next: () => Promise<Sending | null>,
    signal: AbortSignal = this.stopped,
  ): Promise<boolean> {
    if (signal.aborted || backoff.waitMs > 0) return false;
    try {
      const send = await next();
      await send?.();
      await backoff.succeed();
      await (send ? this.noteSuccess() : this.publish());
      return send !== null;
    } catch (error) {
      if (signal.aborted) return false;
      await this.guard(() => backoff.fail(errorMessage(error)));
      this.publish();
      return false;
    }
  }

  /** The phone's own database can fail too, on a full disk. The user is told as for any sync error. */
  guard(work: () => Promise<void>): Promise<void> {
    return work().catch((error: unknown) => this.status.setState({ error: errorMessage(error) }));
  }

  publish(news: Partial<SyncStatus> = {}): void {
    const error = Object.values(this.backoffs).find(({ setback }) => setback)?.setback?.message;
    this.status.setState({ ...news, error: error ?? null });
  }

  private async noteSuccess(): Promise<void> {
    const now = this.account.clock.now();
    this.publish({ lastSuccessAt: now });
    if (Math.abs(now - this.successSavedAt) < MINUTE) return;
    this.successSavedAt = now;
    await this.account.store.write((tx) => savedLastSuccess.write(tx, now));
  }
}
