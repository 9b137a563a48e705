import sharp from 'sharp';

/** About 280 dpi at the size printed, and small enough to send by e-mail. */
const LONG_EDGE_PX = 960;
/** sharp shares Node's four worker threads with file and password work. */
const AT_ONCE = 3;

/** JPEG data URLs by photo id. */
export type PrintedPhotos = Map<string, string>;

export interface PhotoSource {
  read(id: string): Promise<Buffer>;
  /** The rest of the proof is still worth having: the page says that this photo is missing. */
  onUnreadable(id: string, error: unknown): void;
}

async function forPrint(file: Buffer): Promise<string> {
  const jpeg = await sharp(file)
    .autoOrient()
    .resize(LONG_EDGE_PX, LONG_EDGE_PX, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 78 })
    .toBuffer();
  return `data:image/jpeg;base64,${jpeg.toString('base64')}`;
}

/** Upright, scaled and without metadata, whatever format they were stored in. */
export async function printPhotos(ids: string[], source: PhotoSource): Promise<PrintedPhotos> {
  const printed: PrintedPhotos = new Map();
  const waiting = ids.values();
  const work = async (): Promise<void> => {
    for (const id of waiting) {
      try {
        printed.set(id, await forPrint(await source.read(id)));
      } catch (error) {
        source.onUnreadable(id, error);
      }
    }
  };
  await Promise.all(Array.from({ length: AT_ONCE }, work));
  return printed;
}
