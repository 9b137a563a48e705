import { request } from 'node:http';
import { buffer } from 'node:stream/consumers';

export interface Reply {
  status: number;
  bytes: Buffer;
}

export interface Call {
  method: string;
  headers?: Record<string, string>;
  body?: Buffer | string;
}

/** Node's own client, since the phone presets of Jest replace `fetch`. */
export function send(url: string, { method, headers, body }: Call): Promise<Reply> {
  return new Promise((resolve, reject) => {
    request(url, { method, headers, agent: false }, (reply) => {
      buffer(reply).then((bytes) => resolve({ status: reply.statusCode!, bytes }), reject);
    })
      .on('error', reject)
      .end(body);
  });
}

const BOUNDARY = 'patrol-test-boundary';

export function multipart(fields: Record<string, string>, jpeg: Buffer): Call {
  const head = (name: string) => `--${BOUNDARY}\r\nContent-Disposition: form-data; name="${name}"`;
  const text = Object.entries(fields).map(([name, value]) => `${head(name)}\r\n\r\n${value}\r\n`);
  const file = `${head('file')}; filename="photo.jpg"\r\nContent-Type: image/jpeg\r\n\r\n`;
  return {
    method: 'POST',
    headers: { 'content-type': `multipart/form-data; boundary=${BOUNDARY}` },
    body: Buffer.concat([
      Buffer.from(text.join('') + file),
      jpeg,
      Buffer.from(`\r\n--${BOUNDARY}--\r\n`),
    ]),
  };
}
