import { closeSync, openSync, writeSync } from 'node:fs';
import { join } from 'node:path';
import type { LocationPoint } from '@patrol/core';
import type { Api } from '../../../testkit/api/api';
import { startServerProcess, type ServerProcess } from '../../../testkit/server/serverProcess';
import { world } from '../fakes/state';
import { killApp, session } from '../support/app';
import { load, phone } from '../support/phone';

/** A real server for the file, whose clock moves with the phone's as real time would move both. */
export function serverInStep(): ServerProcess {
  const server = {} as ServerProcess;
  const clockFile = join(world.root, 'clock');
  const file = openSync(clockFile, 'w');
  let offsetMs = 0;
  const publish = (ms: number) => void writeSync(file, String((offsetMs = ms)).padEnd(16), 0);
  publish(0);
  Object.defineProperty(world, 'clockOffsetMs', { get: () => offsetMs, set: publish });

  beforeAll(async () => void Object.assign(server, await startServerProcess({ clockFile })));
  // Compiling the app on a cold cache must not use up the first test's time.
  beforeAll(() => void load('@/index'));
  afterAll(async () => {
    killApp();
    await server.stop();
    closeSync(file);
  });
  return server;
}

export const shifts = () =>
  load<typeof import('@/lib/services/work/commands/shifts')>('@/lib/services/work/commands/shifts');

export const isTracking = () => phone.state.registeredTasks.size > 0;

export const rungTitles = () => phone.state.rung.map(({ content }) => content.title);

export const pointsOf = (api: Api, { id }: { id: string }) =>
  api.get<LocationPoint[]>(`/shifts/${id}/points`);

export async function unsentPoints() {
  const { readPending } = load<typeof import('@/lib/services/work/queries/pending')>(
    '@/lib/services/work/queries/pending',
  );
  return (await (await session()).store.read(readPending)).points;
}
