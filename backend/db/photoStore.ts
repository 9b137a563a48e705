import { randomUUID } from 'node:crypto';
import { mkdir, readdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY } from '@patrol/core';
import { flushFolder } from './flush';

/** Photo files, each named by its id. Several processes may share the folder. */
export class PhotoStore {
  private readonly incoming: string;

  private constructor(readonly dir: string) {
    this.incoming = join(dir, '.incoming');
  }

  static async open(dir: string): Promise<PhotoStore> {
    const store = new PhotoStore(dir);
    await mkdir(store.incoming, { recursive: true, mode: 0o700 });
    await store.clearAbandonedUploads();
    return store;
  }

  pathOf(id: string): string {
    return join(this.dir, id);
  }

  read(id: string): Promise<Buffer> {
    return readFile(this.pathOf(id));
  }

  remove(id: string): Promise<void> {
    return rm(this.pathOf(id), { force: true });
  }

  /**
   * Puts the bytes on disk, then lets `decide` give them a photo's name. The slow part is thus done
   * before the write lock is taken, and a refused upload never replaces a stored file.
   */
  async receive<Result>(
    bytes: Buffer,
    decide: (keepAs: (id: string) => Promise<void>) => Promise<Result>,
  ): Promise<Result> {
    const staged = join(this.incoming, randomUUID());
    try {
      await writeFile(staged, bytes, { mode: 0o600, flush: true });
      return await decide(async (id) => {
        await rename(staged, this.pathOf(id));
        await flushFolder(this.dir);
      });
    } finally {
      await rm(staged, { force: true });
    }
  }

  private async clearAbandonedUploads(): Promise<void> {
    for (const name of await readdir(this.incoming)) {
      const path = join(this.incoming, name);
      // Another process may be done with its upload by now.
      const file = await stat(path).catch(() => null);
      if (file && file.mtimeMs < Date.now() - DAY) await rm(path, { force: true });
    }
  }
}
