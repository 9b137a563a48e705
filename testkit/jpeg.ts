import { randomBytes } from 'node:crypto';
import sharp from 'sharp';

/** A picture unlike any other. Noise hardly compresses, so `side` sets the file's size. */
export function noisyJpeg(side = 64): Promise<Buffer> {
  const raw = { width: side, height: side, channels: 3 } as const;
  return sharp(randomBytes(side * side * 3), { raw })
    .jpeg()
    .toBuffer();
}
