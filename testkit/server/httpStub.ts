import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

export interface HttpStub {
  url: string;
  requests: { headers: IncomingHttpHeaders; body: Buffer }[];
  /** Null leaves requests unanswered. */
  reply: { status: number; type: string; body: string } | null;
  nextRequest(): Promise<unknown>;
  close(): void;
}

/** A loopback server with one settable answer, for tests of the adapters' own HTTP. */
export async function startHttpStub(): Promise<HttpStub> {
  const server = createServer((request, response) => {
    buffer(request).then(
      (body) => {
        stub.requests.push({ headers: request.headers, body });
        if (!stub.reply) return;
        response
          .writeHead(stub.reply.status, { 'Content-Type': stub.reply.type })
          .end(stub.reply.body);
      },
      () => response.destroy(),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const stub: HttpStub = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests: [],
    reply: null,
    nextRequest: () => once(server, 'request'),
    close: () => server.close().closeAllConnections(),
  };
  return stub;
}
