/**
 * Runs `work` one at a time. A call during a run asks for one more run afterwards, so nothing that
 * happened meanwhile is missed, and resolves when that one has finished.
 */
export function singleFlight(work: () => Promise<void>): () => Promise<void> {
  let running: Promise<void> | null = null;
  let queued: Promise<void> | null = null;
  const start = (): Promise<void> => {
    queued = null;
    running = work().finally(() => (running = null));
    return running;
  };
  return () => queued ?? (running ? (queued = running.then(start, start)) : start());
}
