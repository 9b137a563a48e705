import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { request } from 'node:http';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import type { UploadOptions } from 'expo-file-system';
import { overNetwork } from './network';
import { app, native, world } from './state';

export const UploadType = { BINARY_CONTENT: 0, MULTIPART: 1 };

export function pathOf(uri: string): string {
  if (!uri.startsWith('file:///')) throw new Error(`URI is not absolute: ${uri}`);
  return decodeURIComponent(uri.slice('file://'.length));
}

class Entry {
  path: string;

  constructor(first: string | Entry, ...rest: string[]) {
    this.path = path.join(typeof first === 'string' ? pathOf(first) : first.path, ...rest);
  }

  get uri(): string {
    return `file://${encodeURI(this.path)}`;
  }

  get exists(): boolean {
    return fs.existsSync(this.path);
  }

  /** Throws if there is nothing to delete, as the library does. */
  delete(): void {
    if (app.alive) fs.rmSync(this.path, { recursive: true });
  }
}

export class Directory extends Entry {
  create(options: { intermediates?: boolean; idempotent?: boolean } = {}): void {
    if (!this.exists) fs.mkdirSync(this.path, { recursive: options.intermediates });
    else if (!options.idempotent) throw new Error('The directory already exists');
  }
}

function requireFree(target: Entry, options?: { overwrite?: boolean }): void {
  if (target.exists && !options?.overwrite) throw new Error('The destination already exists');
}

function multipart(file: File, boundary: string, options: UploadOptions): Buffer {
  const part = (name: string): string =>
    `--${boundary}\r\nContent-Disposition: form-data; name="${name}"`;
  const fields = Object.entries(options.parameters ?? {});
  return Buffer.concat([
    ...fields.map(([name, value]) => Buffer.from(`${part(name)}\r\n\r\n${value}\r\n`)),
    Buffer.from(`${part(options.fieldName ?? 'file')}; filename="${path.basename(file.path)}"\r\n`),
    Buffer.from(`Content-Type: ${options.mimeType ?? 'application/octet-stream'}\r\n\r\n`),
    fs.readFileSync(file.path),
    Buffer.from(`\r\n--${boundary}--\r\n`),
  ]);
}

export class File extends Entry {
  write(content: string | Uint8Array): void {
    if (app.alive) fs.writeFileSync(this.path, content);
  }

  moveSync(target: File, options?: { overwrite?: boolean }): void {
    requireFree(target, options);
    fs.renameSync(this.path, target.path);
    this.path = target.path;
  }

  move(target: File, options?: { overwrite?: boolean }): Promise<void> {
    return native(() => this.moveSync(target, options));
  }

  copy(target: File, options?: { overwrite?: boolean }): Promise<void> {
    return native(() => {
      requireFree(target, options);
      fs.copyFileSync(this.path, target.path);
    });
  }

  /** Resolves on any status. Unless told otherwise it sends the bare file, as the library does. */
  upload(url: string, options: UploadOptions = {}): Promise<{ status: number; body: string }> {
    const send = (signal: AbortSignal): Promise<{ status: number; body: string }> => {
      const boundary = randomUUID();
      const isForm = options.uploadType === UploadType.MULTIPART;
      const body = isForm ? multipart(this, boundary, options) : fs.readFileSync(this.path);
      const type = isForm ? { 'Content-Type': `multipart/form-data; boundary=${boundary}` } : {};
      const headers = { ...type, ...options.headers };
      return new Promise((resolve, reject) => {
        request(url, { method: options.httpMethod ?? 'POST', headers, signal }, (reply) => {
          text(reply).then(
            (answer) => resolve({ status: reply.statusCode ?? 0, body: answer }),
            reject,
          );
        })
          .on('error', (cause) => reject(new Error(cause.message, { cause })))
          .end(body);
      });
    };
    return overNetwork(send, { signal: options.signal });
  }
}

function systemFolder(name: string): Directory {
  const folder = new Directory(`file://${encodeURI(world.device.folder)}`, name);
  folder.create({ idempotent: true });
  return folder;
}

export const Paths = {
  get document(): Directory {
    return systemFolder('documents');
  },
  get cache(): Directory {
    return systemFolder('cache');
  },
};
