import type { FastifyRequest } from 'fastify';
import { startTestServer, type TestServer, type TestServerOptions } from './testServer';
import { countTraffic, type Traffic } from './traffic';

export type Trouble =
  /** The request waits until the promise settles. */
  | { delayUntil: Promise<unknown> }
  /** Answered with this status and never handled. */
  | { status: number }
  /** The connection is cut before the request is handled, or after it and before the reply. */
  | { cut: 'request' | 'reply' };

export interface StandIn extends TestServer {
  /** Asked about each request. */
  trouble: (request: FastifyRequest) => Trouble | null | undefined | false;
  /** "POST /sync" and so on, in order of arrival. */
  readonly calls: string[];
  traffic(): Traffic;
}

/** The real server in memory, which a test can tell to delay, fail or answer 409. */
export async function startStandIn(options: TestServerOptions = {}): Promise<StandIn> {
  const control = { trouble: () => null, calls: [] } as unknown as StandIn;
  const doomed = new WeakSet<FastifyRequest>();
  const server = await startTestServer({
    ...options,
    prepare(app) {
      control.traffic = countTraffic(app.server);
      app.addHook('onRequest', async (request, reply) => {
        control.calls.push(`${request.method} ${request.routeOptions.url}`);
        const trouble = control.trouble(request);
        if (!trouble) return;
        if ('delayUntil' in trouble) await trouble.delayUntil;
        else if ('status' in trouble) {
          const error = trouble.status === 409 ? 'conflict' : 'failed';
          return reply.code(trouble.status).send({ error, message: 'Told to by the test.' });
        } else if (trouble.cut === 'reply') doomed.add(request);
        else reply.hijack().raw.destroy();
      });
      app.addHook('onSend', async (request) => {
        if (doomed.has(request)) request.raw.socket.destroy();
      });
    },
  });
  return Object.assign(control, server);
}
