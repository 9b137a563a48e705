import { spawn } from 'node:child_process';
import { Api, SUPERVISOR } from '../api/api';
import { projectRoot, untilListening, type Listening } from './child';
import type { TestServerOptions } from './testServer';

export interface ServerProcess extends Listening {
  /** Signed in as the first supervisor. */
  api: Api;
}

/** The real server in a process of its own, which ends with this one at the latest. */
export async function startServerProcess(options: TestServerOptions = {}): Promise<ServerProcess> {
  const args = ['--import', 'tsx', 'testkit/server/serverMain.ts', JSON.stringify(options)];
  const server = await untilListening(spawn(process.execPath, args, { cwd: projectRoot() }));
  return { ...server, api: await Api.signIn(server.url, SUPERVISOR) };
}
