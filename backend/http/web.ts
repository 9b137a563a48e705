import { resolve } from 'node:path';
import helmet from '@fastify/helmet';
import files from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { Refusal, type ConfigReply } from '@patrol/core';

/** The bundler puts a hash of the content in these names, so they never change. */
const HASHED_NAME = /[.-][\da-f]{32}(@\dx)?\.[\w.]+$/;

/** A tile address may vary its subdomain, as in `https://{s}.tiles.example.com/{z}/{x}/{y}.png`. */
function tileSources(tiles: ConfigReply['tiles']): string[] {
  const origin = tiles && /^https?:\/\/[^/?#]+/.exec(tiles.url)?.[0];
  return origin ? [origin.replace(/\/\/.*\{\w+\}[^.]*/, '//*')] : [];
}

export function noSuchRoute(): never {
  throw new Refusal('not_found', 'There is no such route.');
}

/** Serves the web app, and its page for any address that a browser opens and no file has. */
export async function serveWebApp(
  web: FastifyInstance,
  root: string,
  tiles: ConfigReply['tiles'],
): Promise<void> {
  await web.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        // SQLite runs as WebAssembly in a worker.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        workerSrc: ["'self'", 'blob:'],
        connectSrc: ["'self'", 'blob:', 'data:'],
        imgSrc: ["'self'", 'blob:', 'data:', ...tileSources(tiles)],
        mediaSrc: ["'self'", 'blob:', 'data:'],
        fontSrc: ["'self'", 'data:'],
        styleSrc: ["'self'", "'unsafe-inline'"],
        // It would break plain HTTP on loopback.
        upgradeInsecureRequests: null,
      },
    },
    // Tile servers commonly check who is asking.
    referrerPolicy: { policy: 'strict-origin' },
    strictTransportSecurity: { includeSubDomains: false },
  });

  await web.register(files, {
    root: resolve(root),
    preCompressed: true,
    cacheControl: false,
    setHeaders: (reply, path) => {
      const hashed = HASHED_NAME.test(path);
      reply.header('cache-control', hashed ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });

  web.setNotFoundHandler(({ method, headers }, reply) =>
    method === 'GET' && headers.accept?.includes('text/html')
      ? reply.sendFile('index.html')
      : noSuchRoute(),
  );
}
