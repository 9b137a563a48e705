import { singleFlight } from '../../utils/singleFlight';
import type { DeviceClock } from '../ports';
import type { Attempts } from './attempts';
import type { Exchange } from './exchange';

/** Under the minute after which proxies and carriers drop a quiet connection. */
const HOLD_SECONDS = 50;

/** Brings the server's news, when asked and through a request that the server holds open. */
export class PullLane {
  private hold = new AbortController();

  constructor(
    private readonly exchange: Exchange,
    private readonly attempts: Attempts,
    private readonly clock: DeviceClock,
    /** A pull has succeeded after failing, so uploads need not sit out their backoff. */
    private readonly onLinkBack: () => void,
  ) {}

  readonly pull = singleFlight(async () => {
    while (await this.page());
  });

  async listen(stopped: AbortSignal): Promise<void> {
    const backoff = this.attempts.backoffs.pull;
    stopped.addEventListener('abort', () => this.endHold());
    await this.pull();
    while (!stopped.aborted) {
      const { signal } = (this.hold = new AbortController());
      if (backoff.setback) {
        await this.pause(backoff.waitMs, signal);
        await this.pull();
      } else if (await this.page(HOLD_SECONDS, signal)) await this.pull();
    }
  }

  /** Gives up the held request, or the wait before the next one. Listening goes on. */
  endHold(): void {
    this.hold.abort();
  }

  /** True if it came and more is waiting. */
  private async page(holdSeconds?: number, signal?: AbortSignal): Promise<boolean> {
    const backoff = this.attempts.backoffs.pull;
    let more = false;
    const send = async (): Promise<void> => {
      more = await this.exchange.pull(holdSeconds, signal);
      if (backoff.setback) this.onLinkBack();
    };
    return (await this.attempts.make(backoff, async () => send, signal)) && more;
  }

  private pause(ms: number, signal: AbortSignal): Promise<void> {
    return new Promise((resolve) => {
      const cancel = this.clock.after(ms, resolve);
      signal.addEventListener('abort', () => resolve(cancel()));
    });
  }
}
