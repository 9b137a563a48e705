import { randomUUID } from 'node:crypto';
import type sharpModule from 'sharp';
import { File, Paths } from './fileSystem';
import { requireOutsideJest } from './state';

export function loadSharp(): typeof sharpModule {
  return requireOutsideJest('sharp');
}

export function saveToCache(bytes: Uint8Array): string {
  const file = new File(Paths.cache, `${randomUUID()}.jpg`);
  file.write(bytes);
  return file.uri;
}

/** A real JPEG in the cache, as the camera leaves one. */
export async function makePicture(width: number, height: number): Promise<string> {
  const canvas = loadSharp()({ create: { width, height, channels: 3, background: '#456' } });
  return saveToCache(await canvas.jpeg({ optimiseCoding: false }).toBuffer());
}
