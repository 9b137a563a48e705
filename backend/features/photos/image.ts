import sharp from 'sharp';
import { LIMITS, Refusal } from '@patrol/core';
import { decode } from './decoding';

// Each upload is seen once, so a cache would only hold memory.
sharp.cache(false);

const SIGNATURES: [type: string, pattern: RegExp][] = [
  ['image/jpeg', /^ffd8ff/],
  ['image/png', /^89504e470d0a1a0a/],
  ['image/webp', /^52494646.{8}57454250/],
];

export function imageTypeOf(bytes: Buffer): string | undefined {
  const start = bytes.toString('hex', 0, 12);
  return SIGNATURES.find(([, pattern]) => pattern.test(start))?.[0];
}

function notAnImage(): never {
  throw new Refusal('not_an_image', 'The file is not a whole JPEG, PNG or WebP image.');
}

/** The header is judged before anything is decoded, and no other format reaches a decoder. */
export async function verifyImage(bytes: Buffer): Promise<void> {
  if (!imageTypeOf(bytes)) notAnImage();
  const image = sharp(bytes, { limitInputPixels: false, failOn: 'truncated' });
  const { width, height } = await image.metadata().catch(notAnImage);
  if (width * height > LIMITS.photoPixels) {
    throw new Refusal(
      'too_large',
      `A photo can have at most ${LIMITS.photoPixels / 1e6} megapixels.`,
    );
  }
  await decode(image.resize(16, 16, { fit: 'fill' }).raw()).catch(notAnImage);
}
