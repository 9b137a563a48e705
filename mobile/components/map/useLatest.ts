import { useCallback, useLayoutEffect, useRef } from 'react';

/** A handler that keeps its identity, so that a screen's new closure redraws no pin. */
export function useLatest<T>(handler: ((value: T) => void) | undefined): (value: T) => void {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((value: T) => latest.current?.(value), []);
}
