import { randomBytes } from 'node:crypto';
import sharp from 'sharp';

/** One flat colour, so the same size gives the same bytes. */
export const jpeg = (width = 64, height = 48): Promise<Buffer> =>
  sharp({ create: { width, height, channels: 3, background: '#47a' } })
    .jpeg()
    .toBuffer();

/** A picture unlike any other. Noise hardly compresses, so `side` sets the file's size. */
export function noisyJpeg(side = 64): Promise<Buffer> {
  const raw = { width: side, height: side, channels: 3 } as const;
  return sharp(randomBytes(side * side * 3), { raw })
    .jpeg()
    .toBuffer();
}

/** Enlarged noise, which weighs about as much as a photo from the app. */
export const cameraPhoto = async (): Promise<Buffer> =>
  sharp(await noisyJpeg(400))
    .resize(1600, 1200)
    .jpeg({ quality: 80 })
    .toBuffer();
