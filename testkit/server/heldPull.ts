import { expect, vi } from 'vitest';
import { HeldPull } from '../../backend/sync/wakeups';
import type { Caller, Reply } from '../api/caller';
import type { StillServer } from './stillServer';

/** Starts a pull from now on, and resolves once the server has found nothing and holds it. */
export async function holdPull(
  server: StillServer,
  caller: Caller,
  signal?: AbortSignal,
): Promise<{ reply: Promise<Reply>; released: Promise<unknown> }> {
  const { cursor } = await caller.ok('GET', '/sync');
  const holding = vi.spyOn(server.deps.wakeups, 'holding');
  const waiting = vi.spyOn(HeldPull.prototype, 'next');
  const reply = caller.send('GET', `/sync?since=${cursor}&wait=55`, { signal });
  await expect.poll(() => waiting.mock.calls.length, { interval: 5 }).toBeGreaterThan(0);
  const released = holding.mock.results[0]?.value;
  holding.mockRestore();
  waiting.mockRestore();
  return { reply, released };
}
