import { createBlobShelf } from './blobShelf';
import { downloadBytes } from './download';
import type { Download, RemoteImage } from './types';

/** The browser reads a download's address some time after the click. */
const DOWNLOAD_GRACE_MS = 60_000;

const shelf = createBlobShelf('patrol-downloads');
/** Counts sign-outs, so that a download in flight cannot leave a file for the next user. */
let generation = 0;

export async function shareDownload({ url, token, fileName, mimeType }: Download): Promise<void> {
  const bytes = await downloadBytes(url, token, mimeType);
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_GRACE_MS);
}

export async function remoteImageUri({ id, url, token }: RemoteImage): Promise<string> {
  const startedIn = generation;
  const cached = await shelf.uri(id);
  if (cached) return cached;
  const bytes = await downloadBytes(url, token, 'image/');
  if (startedIn === generation) await shelf.put(id, new Blob([bytes], { type: 'image/jpeg' }));
  const uri = await shelf.uri(id);
  if (!uri) throw new Error('Signed out before the download finished.');
  return uri;
}

export async function forgetRemoteImages(): Promise<void> {
  generation += 1;
  await shelf.clear();
}

export function discardCapture(uri: string): void {
  URL.revokeObjectURL(uri);
}
