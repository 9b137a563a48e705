const underWay = new Set<AbortController>();
let refusals = 0;

/** Sends with a signal that follows the caller's, and that `cutRequests` aborts too. */
export async function cuttable<Reply>(
  callers: AbortSignal | undefined,
  send: (signal: AbortSignal) => Promise<Reply>,
): Promise<Reply> {
  const request = new AbortController();
  const abort = (): void => request.abort();
  if (callers?.aborted || refusals > 0) abort();
  callers?.addEventListener('abort', abort);
  underWay.add(request);
  try {
    return await send(request.signal);
  } finally {
    underWay.delete(request);
    callers?.removeEventListener('abort', abort);
  }
}

/** Fails every request under way as a lost connection would, so that each is retried as usual. */
export function cutRequests(): void {
  for (const request of [...underWay]) request.abort();
}

/** Brings `work` to a quick end, by failing every request until it has settled. */
export async function starveOfNetwork(work: Promise<unknown>): Promise<void> {
  refusals += 1;
  cutRequests();
  await work.finally(() => (refusals -= 1));
}
