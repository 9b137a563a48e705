import type { Sharp } from 'sharp';
import { LIMITS } from '@patrol/core';
import { Turns } from '../../turns';

/** sharp shares Node's four worker threads with gzip, files and passwords. */
export const DECODED_AT_ONCE = 3;

const pixels = new Turns(LIMITS.photoPixels);

/**
 * Some images are decoded whole, so the process works on no more pixels at a time than the largest
 * photo has, whoever asks.
 */
export async function decode(image: Sharp): Promise<Buffer> {
  const { width, height } = await image.metadata();
  const share = Math.max(width * height, Math.floor(LIMITS.photoPixels / DECODED_AT_ONCE));
  return pixels.run(() => image.toBuffer(), share);
}
