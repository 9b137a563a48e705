import { codedError, listen, native, world } from './state';

/** Runs a real request that fails as the phone's would: offline, or cut off by a kill. */
export function overNetwork<Result>(
  signal: AbortSignal | undefined,
  send: (signal: AbortSignal) => Promise<Result>,
  networkError: () => Error = () => codedError('ERR_NETWORK', 'Network request failed'),
): Promise<Result> {
  return native(async () => {
    if (world.device.network === 'none') throw networkError();
    const link = new AbortController();
    const cuts = ['killed', 'network'].map((event) => listen(event, () => link.abort()));
    try {
      return await send(signal ? AbortSignal.any([signal, link.signal]) : link.signal);
    } catch (error) {
      throw link.signal.aborted ? networkError() : error;
    } finally {
      for (const cut of cuts) cut.remove();
    }
  });
}
