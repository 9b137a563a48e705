import { open } from 'node:fs/promises';

async function flush(path: string, mode: 'r' | 'r+'): Promise<void> {
  const handle = await open(path, mode);
  await handle.sync().finally(() => handle.close());
}

export const flushFile = (file: string): Promise<void> => flush(file, 'r+');

/** Windows cannot open a folder to flush it, and journals a rename itself. */
export async function flushFolder(folder: string): Promise<void> {
  if (process.platform !== 'win32') await flush(folder, 'r');
}
