import sharp from 'sharp';
import { LIMITS } from '@patrol/core';
import { decode, DECODED_AT_ONCE } from '../photos/decoding';

/** About 280 dpi at the size printed, and small enough to send by e-mail. */
const LONG_EDGE_PX = 960;

/** JPEG data URLs by photo id. Null for one that the document has no room for. */
export type PrintedPhotos = Map<string, string | null>;

export interface PhotoSource {
  read(id: string): Promise<Buffer>;
  /** The rest of the proof is still worth having: the page says that this photo is missing. */
  onUnreadable(id: string, error: unknown): void;
}

async function forPrint(file: Buffer): Promise<string> {
  const scaled = sharp(file)
    .autoOrient()
    .resize(LONG_EDGE_PX, LONG_EDGE_PX, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 78 });
  const jpeg = await decode(scaled);
  return `data:image/jpeg;base64,${jpeg.toString('base64')}`;
}

/** Upright, scaled and without metadata, whatever format they were stored in. */
export async function printPhotos(ids: string[], source: PhotoSource): Promise<PrintedPhotos> {
  const printed: PrintedPhotos = new Map(ids.slice(LIMITS.photosPerPdf).map((id) => [id, null]));
  const waiting = ids.slice(0, LIMITS.photosPerPdf).values();
  const work = async (): Promise<void> => {
    for (const id of waiting) {
      try {
        printed.set(id, await forPrint(await source.read(id)));
      } catch (error) {
        source.onUnreadable(id, error);
      }
    }
  };
  await Promise.all(Array.from({ length: DECODED_AT_ONCE }, work));
  return printed;
}
