import { toInstant } from '@patrol/core';
import { afterEach, beforeAll, expect, test, vi } from 'vitest';
import { Receipts } from '../../backend/sync/receipts';
import { noisyJpeg } from '../../testkit/jpeg';
import { Night } from './night';
import { Servers } from './servers';

const QUICK_SEEDS = Array.from({ length: 24 }, (_, index) => index + 1);

let servers: Servers;
let jpeg: Buffer;
beforeAll(async () => {
  [servers, jpeg] = await Promise.all([Servers.open(), noisyJpeg(8)]);
  return () => servers.close();
});
afterEach(() => void vi.restoreAllMocks());

test.for(QUICK_SEEDS)('night %i loses nothing, doubles nothing and leaks nothing', async (seed) => {
  await expect(new Night(seed, servers, jpeg).run()).resolves.toBeUndefined();
});

/** Runs nights until one ends badly. */
async function runWithBug(plant: (night: Night) => void) {
  for (let seed = 1; seed <= 100; seed++) {
    const night = new Night(seed, servers, jpeg);
    plant(night);
    await night.run();
  }
}

test('a server that forgets which changes it has applied is caught', async () => {
  const forgetful = () => vi.spyOn(Receipts.prototype, 'add').mockReturnValue(undefined);
  await expect(runWithBug(forgetful)).rejects.toThrow('a repeat got another result');
});

test('a cursor that runs one millisecond ahead is caught', async () => {
  const hasty = (night: Night) => {
    night.network.tamper = ({ status, text }) => ({
      status,
      text: text.replace(/(?<="cursor":")[^"]+/, (cursor) => toInstant(Date.parse(cursor) + 1)),
    });
  };
  await expect(runWithBug(hasty)).rejects.toThrow('holds the wrong');
});
