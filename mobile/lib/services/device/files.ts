import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { downloadBytes } from './download';
import { deleteIfPresent, fileIn } from './folders';
import type { Download, RemoteImage } from './types';

/** Counts sign-outs, so that a download in flight cannot leave a file for the next user. */
let generation = 0;

function downloads(): Directory {
  return new Directory(Paths.cache, 'downloads');
}

async function fetchToCache({ url, token, fileName, mimeType }: Download): Promise<File> {
  const startedIn = generation;
  const bytes = await downloadBytes(url, token, mimeType);
  if (startedIn !== generation) throw new Error('Signed out before the download finished.');
  // Renamed once whole, so a kill cannot leave half a file that later passes for cached.
  const partial = fileIn(downloads(), `${fileName}.part`);
  const file = fileIn(downloads(), fileName);
  partial.write(bytes);
  partial.moveSync(file, { overwrite: true });
  return file;
}

export async function shareDownload(download: Download): Promise<void> {
  const file = await fetchToCache(download);
  await shareAsync(file.uri, { mimeType: download.mimeType, dialogTitle: download.fileName });
}

export async function remoteImageUri({ id, url, token }: RemoteImage): Promise<string> {
  const fileName = `${id}.jpg`;
  const cached = fileIn(downloads(), fileName);
  if (cached.exists) return cached.uri;
  return (await fetchToCache({ url, token, fileName, mimeType: 'image/' })).uri;
}

/** Removes all that was downloaded, shared PDFs included. */
export async function forgetRemoteImages(): Promise<void> {
  generation += 1;
  deleteIfPresent(downloads());
}

/** Frees a picture that the camera or the resize left behind, if it is still there. */
export function discardCapture(uri: string): void {
  deleteIfPresent(new File(uri));
}
