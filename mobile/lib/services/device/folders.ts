import { type Directory, File } from 'expo-file-system';

/** Names come from records, so anything that could read as a path or an address is replaced. */
export function fileIn(folder: Directory, name: string): File {
  folder.create({ intermediates: true, idempotent: true });
  return new File(folder, name.replace(/[^\p{L}\p{N}._-]+|^\.+/gu, '-'));
}

export function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}
