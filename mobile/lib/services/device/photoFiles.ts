import { Directory, File, Paths, UploadType } from 'expo-file-system';
import type { PhotoFiles, PhotoUpload } from '../ports';
import { deleteIfPresent, fileIn } from './folders';
import { cuttable } from './requests';

// Derived from the id on each use: iOS moves the app's folder when the app is updated.
function photoFile(id: string): File {
  return fileIn(new Directory(Paths.document, 'photos'), `${id}.jpg`);
}

export const photoFiles: PhotoFiles = {
  async keep(id: string, sourceUri: string): Promise<void> {
    await new File(sourceUri).copy(photoFile(id), { overwrite: true });
  },

  async copy(fromId: string, toId: string): Promise<void> {
    await photoFile(fromId).copy(photoFile(toId), { overwrite: true });
  },

  async remove(id: string): Promise<void> {
    deleteIfPresent(photoFile(id));
  },

  async uri(id: string): Promise<string | null> {
    const file = photoFile(id);
    return file.exists ? file.uri : null;
  },

  async upload(request: PhotoUpload): Promise<{ status: number; body: string }> {
    const { status, body } = await cuttable(request.signal, (signal) =>
      photoFile(request.id).upload(request.url, {
        uploadType: UploadType.MULTIPART,
        fieldName: 'file',
        mimeType: 'image/jpeg',
        parameters: request.fields,
        headers: { Authorization: `Bearer ${request.token}` },
        // iOS's default background session waits for a connection instead of failing.
        sessionType: 'foreground',
        signal,
      }),
    );
    return { status, body };
  },
};
