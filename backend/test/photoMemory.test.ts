import type { Sharp } from 'sharp';
import { expect, test } from 'vitest';
import { LIMITS } from '@patrol/core';
import { printPhotos } from '../features/pdf/photos';
import { decode } from '../features/photos/decoding';
import { makeWay } from '../turns';
import { jpeg } from '../../testkit/jpeg';

test.for([
  [50, 1],
  [20, 2],
  [2, 3],
])('photos of %i megapixels are decoded %i at a time', async ([megapixels, atOnce]) => {
  let [running, most] = [0, 0];
  const image = {
    metadata: async () => ({ width: megapixels! * 1000, height: 1000 }),
    async toBuffer() {
      most = Math.max(most, ++running);
      await makeWay();
      running--;
    },
  } as unknown as Sharp;
  await Promise.all(Array.from({ length: 8 }, () => decode(image)));
  expect(most).toBe(atOnce);
});

test('a PDF prints its first photos, and knows the rest from unreadable ones', async () => {
  const file = await jpeg(8, 8);
  const ids = Array.from({ length: LIMITS.photosPerPdf + 1 }, (_, index) => String(index));
  const printed = await printPhotos(ids, { read: async () => file, onUnreadable: () => {} });
  expect(ids.filter((id) => printed.get(id))).toEqual(ids.slice(0, -1));
  expect(printed.get(ids.at(-1)!)).toBeNull();
});
