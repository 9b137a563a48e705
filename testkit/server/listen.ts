import { openServer, type PatrolServer, type ServerOptions } from '../../backend/server';

export interface ListenOptions extends Partial<ServerOptions> {
  /** Runs before the server listens, to add hooks. */
  prepare?(app: PatrolServer['app']): void;
}

export type ListeningServer = PatrolServer & { url: string };

/** The real server in this process, on a free loopback port. It keeps nothing unless told where. */
export async function listen({ prepare, ...options }: ListenOptions): Promise<ListeningServer> {
  const server = await openServer({ dataDir: null, cheapHashes: true, ...options });
  prepare?.(server.app);
  return { ...server, url: await server.app.listen({ host: '127.0.0.1', port: 0 }) };
}
