export interface BlobShelf {
  put(id: string, blob: Blob): Promise<void>;
  get(id: string): Promise<Blob | null>;
  /** An object URL, the same one each time. */
  uri(id: string): Promise<string | null>;
  remove(id: string): Promise<void>;
  clear(): Promise<void>;
}

/** Files in the browser's Cache storage, which outlives a reload. */
export function createBlobShelf(name: string): BlobShelf {
  const objectUrls = new Map<string, string>();
  const keyOf = (id: string): string => `/${name}/${encodeURIComponent(id)}`;

  function revoke(id: string): void {
    const url = objectUrls.get(id);
    if (url) URL.revokeObjectURL(url);
    objectUrls.delete(id);
  }

  async function get(id: string): Promise<Blob | null> {
    const stored = await (await caches.open(name)).match(keyOf(id));
    return stored ? stored.blob() : null;
  }

  return {
    get,
    async put(id: string, blob: Blob): Promise<void> {
      await (await caches.open(name)).put(keyOf(id), new Response(blob));
    },
    async uri(id: string): Promise<string | null> {
      const blob = objectUrls.has(id) ? null : await get(id);
      if (blob && !objectUrls.has(id)) objectUrls.set(id, URL.createObjectURL(blob));
      return objectUrls.get(id) ?? null;
    },
    async remove(id: string): Promise<void> {
      revoke(id);
      await (await caches.open(name)).delete(keyOf(id));
    },
    async clear(): Promise<void> {
      for (const id of [...objectUrls.keys()]) revoke(id);
      await caches.delete(name);
    },
  };
}
