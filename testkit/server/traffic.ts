import type { Server } from 'node:http';
import type { Socket } from 'node:net';

export interface Traffic {
  requests: number;
  bytesUp: number;
  bytesDown: number;
}

/** Counts a server's requests and TCP payload, headers included. Each call gives what is new. */
export function countTraffic(server: Server): () => Traffic {
  const sockets: Socket[] = [];
  const before = { bytesRead: 0, bytesWritten: 0 };
  let requests = 0;
  server.on('connection', (socket) => sockets.push(socket)).on('request', () => requests++);
  const growth = (field: keyof typeof before) => {
    const grown = sockets.reduce((sum, socket) => sum + socket[field], 0) - before[field];
    before[field] += grown;
    return grown;
  };
  return () => {
    const traffic = { requests, bytesUp: growth('bytesRead'), bytesDown: growth('bytesWritten') };
    requests = 0;
    return traffic;
  };
}
