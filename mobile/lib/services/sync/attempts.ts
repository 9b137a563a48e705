import { MINUTE, SECOND } from '@patrol/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { errorMessage } from '../../utils/errorMessage';
import type { Account } from '../account';
import { note } from '../store/notes';
import { URGENT_BACKOFF_MS } from './backoff';
import { Pace } from './pace';
import type { Sending } from './uploader';

export interface SyncStatus {
  uploading: boolean;
  lastSuccessAt: number | null;
  /** Why the last attempt failed, until one succeeds. */
  error: string | null;
}

const lastSuccessNote = note<number>('lastSuccess');

/** Makes requests under their backoff, and keeps the status that tells how they went. */
export class Attempts {
  readonly status: StoreApi<SyncStatus> = createStore<SyncStatus>(() => ({
    uploading: false,
    lastSuccessAt: null,
    error: null,
  }));
  readonly paces: Record<'urgent' | 'bulk' | 'photo' | 'pull', Pace>;
  private successSavedAt = 0;

  constructor(
    private readonly account: Account,
    private readonly stopped: AbortSignal,
  ) {
    this.paces = {
      urgent: new Pace(account, 'urgent', URGENT_BACKOFF_MS),
      bulk: new Pace(account, 'bulk', 2 * MINUTE),
      photo: new Pace(account, 'photo', 5 * MINUTE),
      pull: new Pace(account, 'pull', 12 * SECOND),
    };
  }

  async load(): Promise<void> {
    await Promise.all(Object.values(this.paces).map((pace) => pace.load()));
    this.publish({ lastSuccessAt: await this.account.store.read(lastSuccessNote.read) });
  }

  hurry(): void {
    Object.values(this.paces).forEach((pace) => pace.hurry());
  }

  /** Makes a lane's next request if it has one and may. True if one was made and answered. */
  async make(
    pace: Pace,
    next: () => Promise<Sending | null>,
    signal: AbortSignal = this.stopped,
  ): Promise<boolean> {
    if (signal.aborted || pace.waitMs > 0) return false;
    try {
      const send = await next();
      await send?.();
      await pace.succeed();
      await (send ? this.noteSuccess() : this.publish());
      return send !== null;
    } catch (error) {
      if (signal.aborted) return false;
      await this.guard(() => pace.fail(errorMessage(error)));
      this.publish();
      return false;
    }
  }

  /** The phone's own database can fail too, on a full disk. The user is told as for any sync error. */
  guard(work: () => Promise<void>): Promise<void> {
    return work().catch((error: unknown) => this.status.setState({ error: errorMessage(error) }));
  }

  publish(news: Partial<SyncStatus> = {}): void {
    const error = Object.values(this.paces).find(({ setback }) => setback)?.setback?.message;
    this.status.setState({ ...news, error: error ?? null });
  }

  private async noteSuccess(): Promise<void> {
    const now = this.account.clock.now();
    this.publish({ lastSuccessAt: now });
    if (Math.abs(now - this.successSavedAt) < MINUTE) return;
    this.successSavedAt = now;
    await this.account.store.write((tx) => lastSuccessNote.write(tx, now));
  }
}
