// Runs the demo's server and Metro, each reloading on change. A proxy puts them behind one address,
// since the web app talks to the server that serves it.
import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer, type IncomingMessage, type Server } from 'node:http';
import type { AddressInfo, Socket } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { createProxyServer } from 'httpxy';
import { toolPath } from '../lib/run';
import { EXPO_WEB } from '../lib/webApp';

const METRO_PATH = /^\/(assets|_expo|symbolicate|open-stack-frame|favicon)|\.(bundle|map)$/;

/** Metro has the page, at any screen's address, with its bundles and assets. The API has the rest. */
function isForMetro({ url = '/', headers }: IncomingMessage): boolean {
  const [path = ''] = url.split('?');
  const isPage = !!headers.accept?.includes('text/html') && !path.endsWith('.json');
  return isPage || METRO_PATH.test(path);
}

const addressAt = (port: number): string => `http://127.0.0.1:${port}`;

async function listen(server: Server, port: number): Promise<number> {
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return (server.address() as AddressInfo).port;
}

async function freePort(): Promise<number> {
  const server = createServer();
  return listen(server, 0).finally(() => server.close());
}

async function untilUp(url: string): Promise<void> {
  while (!(await fetch(url).catch(() => null))) await sleep(250);
}

const [apiPort, metroPort] = await Promise.all([freePort(), freePort()]);
const [api, metro] = [addressAt(apiPort), addressAt(metroPort)];

const proxy = createProxyServer();
const front = createServer((request, response) => {
  const target = isForMetro(request) ? metro : api;
  // To the app a restart is a moment without signal.
  proxy.web(request, response, { target }).catch(() => response.destroy());
}).on('upgrade', (request, socket: Socket, head) => {
  proxy.ws(request, socket, { target: metro }, head).catch(() => socket.destroy());
});

const wanted = process.env.PATROL_PORT || '8080';
const port = await listen(front, Number(wanted)).catch((error: Error) => {
  console.error(`Cannot use port ${wanted}; name another in PATROL_PORT. ${error.message}`);
  process.exit(1);
});

const folder = mkdtempSync(join(tmpdir(), 'patrol-dev-'));
const start = (tool: string, args: string[], options?: SpawnOptions): ReturnType<typeof spawn> =>
  spawn(process.execPath, [toolPath(tool), ...args], {
    stdio: ['ignore', 'inherit', 'inherit'],
    ...options,
  });
const children = [
  start('tsx/cli', [
    'watch',
    '--clear-screen=false',
    'scripts/dev/server.ts',
    folder,
    `${apiPort}`,
  ]),
  start('expo/bin/cli', ['start', '--localhost', '--port', `${metroPort}`], {
    ...EXPO_WEB,
    // Or Expo downloads its desktop debugger, for which a browser has no use.
    env: { ...EXPO_WEB.env, EXPO_UNSTABLE_HEADLESS: '1' },
  }),
];
const exits = children.map((child) => once(child, 'exit'));

void Promise.all([untilUp(`${api}/health`), untilUp(`${metro}/status`)]).then(() =>
  console.log(`\nOpen ${addressAt(port)}. Ctrl-C stops it and discards the data.\n`),
);

const signalled = new Promise<0>((resolve) => {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => resolve(0));
});
const exitCode = await Promise.race([signalled, Promise.race(exits).then(() => 1)]);
// Ctrl-C reaches the children too, and they take a second signal as an order to abort.
await Promise.race([Promise.all(exits), sleep(1000)]);
for (const child of children) child.kill();
await Promise.all(exits);
rmSync(folder, { recursive: true, force: true });
process.exit(exitCode);
