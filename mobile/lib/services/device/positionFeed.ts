import type { DeviceFix } from '../ports';

export type OnFix = (fix: DeviceFix) => void;
export type OnError = (error: Error) => void;
/** Starts a watch, which answers later, never at once. The result stops it. */
export type Watch = (onFix: OnFix, onError: OnError) => () => void;

export interface PositionFeed {
  watch: Watch;
  /** The next fresh fix; null if none comes in time or location is unavailable. */
  next(timeoutMs: number): Promise<DeviceFix | null>;
  /** Asks the source again now, if anyone is listening. */
  renew(): void;
}

const SILENCE_MS = 5000;
/** A watch can open with the system's cached position, from wherever the phone last was. */
const FRESH_MS = 10_000;

/**
 * One watch shared by all listeners, opened anew whenever it falls silent. Browsers and resting
 * iPhones report only changes, iOS ends a watch on its first error, and a check-in needs a recent
 * fix from someone who is standing still. A watch that has not answered yet is left to search.
 */
export function createPositionFeed(source: Watch): PositionFeed {
  const listeners = new Set<{ onFix: OnFix; onError: OnError }>();
  let close = (): void => {};

  function renew(): void {
    close();
    if (listeners.size === 0) return;
    let open = true;
    let silence: ReturnType<typeof setTimeout> | undefined;
    const heard = (): boolean => {
      clearTimeout(silence);
      if (open) silence = setTimeout(renew, SILENCE_MS);
      return open;
    };
    const stop = source(
      (fix) => {
        if (heard()) for (const listener of [...listeners]) listener.onFix(fix);
      },
      (error) => {
        if (heard()) for (const listener of [...listeners]) listener.onError(error);
      },
    );
    close = (): void => {
      if (open) stop();
      open = false;
      clearTimeout(silence);
    };
  }

  function watch(onFix: OnFix, onError: OnError): () => void {
    const listener = { onFix, onError };
    listeners.add(listener);
    renew();
    return (): void => {
      listeners.delete(listener);
      if (listeners.size === 0) close();
    };
  }

  function next(timeoutMs: number): Promise<DeviceFix | null> {
    return new Promise((resolve) => {
      const finish = (fix: DeviceFix | null): void => {
        clearTimeout(timeout);
        stop();
        resolve(fix);
      };
      const timeout = setTimeout(() => finish(null), timeoutMs);
      let first: number | undefined;
      const stop = watch(
        (fix) => {
          first ??= fix.timestamp;
          // A receiver whose dates advance is live, however wrong they are.
          if (Date.now() - fix.timestamp <= FRESH_MS || fix.timestamp > first) finish(fix);
        },
        () => finish(null),
      );
    });
  }

  return { watch, next, renew };
}
