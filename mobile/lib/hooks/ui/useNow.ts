import { useEffect, useReducer } from 'react';
import { useSession } from '../account/useSession';
import { useInForeground } from './useOnScreen';

/** The time in milliseconds, rendering the caller again every `intervalMs` while the app is open. */
export function useNow(intervalMs: number, now: () => number = Date.now): number {
  const [, tick] = useReducer((count: number) => count + 1, 0);
  const open = useInForeground();
  useEffect(() => {
    if (!open) return;
    const timer = setInterval(tick, intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs, open]);
  // Read on each render, so that a record made between two ticks never lies in the future.
  return now();
}

/** By the server's clock, which the times in records follow. */
export const useServerNow = (intervalMs: number): number =>
  useNow(intervalMs, useSession().clock.now);
