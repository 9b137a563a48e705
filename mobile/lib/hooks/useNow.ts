import { useEffect, useReducer } from 'react';

/** The time in milliseconds, rendering the caller again every `intervalMs`. */
export function useNow(intervalMs: number, now: () => number = Date.now): number {
  const [, tick] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(tick, intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  // Read on each render, so that a record made between two ticks never lies in the future.
  return now();
}
