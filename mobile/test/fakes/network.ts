import { app, codedError, listen, native, now, spend, world } from './state';

interface Sending {
  signal?: AbortSignal;
  /** The server may keep it waiting, so a test does not wait for it. */
  held?: boolean;
  networkError?: () => Error;
}

const aborted = (signal?: AbortSignal): Promise<unknown> =>
  new Promise((resolve) =>
    signal?.aborted ? resolve(null) : signal?.addEventListener('abort', resolve),
  );

/**
 * Runs a real request that fails as the phone's would: offline, or cut off by a kill. One that is
 * under way when the phone moves to another network hears nothing more, and no error either.
 */
export async function overNetwork<Result>(
  send: (signal: AbortSignal) => Promise<Result>,
  {
    signal,
    held = false,
    networkError = () => codedError('ERR_NETWORK', 'Network request failed'),
  }: Sending,
): Promise<Result> {
  const { device } = world;
  const describe = (): string => (held ? 'held pull' : 'request');
  const link = new AbortController();
  let dead = device.linkDead;
  const cuts = [
    listen('killed', () => link.abort()),
    listen('network', () => {
      dead ||= device.network !== 'none';
      link.abort();
    }),
  ];
  const attempt = async (): Promise<Result> => {
    if (device.network === 'none' || dead) throw networkError();
    const answeredAt = now() + device.roundTripMs;
    const result = await send(signal ? AbortSignal.any([signal, link.signal]) : link.signal);
    spend(answeredAt - now());
    return result;
  };
  const release = (): void => void app.holds.delete(describe);
  app.holds.add(describe);
  signal?.addEventListener('abort', release);
  try {
    return await native(attempt, { awaited: !held });
  } catch (error) {
    if (dead) await native(() => aborted(signal), { awaited: false });
    throw link.signal.aborted ? networkError() : error;
  } finally {
    release();
    signal?.removeEventListener('abort', release);
    for (const cut of cuts) cut.remove();
  }
}
