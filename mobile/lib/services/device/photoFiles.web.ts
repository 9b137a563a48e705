import type { PhotoFiles, PhotoUpload } from '../ports';
import { createBlobShelf } from './blobShelf';
import { once } from '../../utils/once';

const shelf = createBlobShelf('patrol-photos');
const askToPersist = once(() => navigator.storage.persist());

async function storedPhoto(id: string): Promise<Blob> {
  const blob = await shelf.get(id);
  if (!blob) throw new Error('This photo is not stored in this browser.');
  return blob;
}

export const photoFiles: PhotoFiles = {
  async keep(id: string, sourceUri: string): Promise<void> {
    await shelf.put(id, await (await fetch(sourceUri)).blob());
    // Not awaited: Firefox asks the user, and the photo is stored whatever the answer.
    askToPersist().catch((error: unknown) => console.warn('Asking for lasting storage', error));
  },

  async copy(fromId: string, toId: string): Promise<void> {
    await shelf.put(toId, await storedPhoto(fromId));
  },

  remove: shelf.remove,
  uri: shelf.uri,

  async upload(request: PhotoUpload): Promise<{ status: number; body: string }> {
    const form = new FormData();
    for (const [name, value] of Object.entries(request.fields)) form.append(name, value);
    form.append('file', await storedPhoto(request.id), `${request.id}.jpg`);
    const reply = await fetch(request.url, {
      method: 'POST',
      headers: { Authorization: `Bearer ${request.token}` },
      body: form,
      signal: request.signal,
    });
    return { status: reply.status, body: await reply.text() };
  },
};
