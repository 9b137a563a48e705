import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { Api, SUPERVISOR } from '../../testkit/api/api';
import { Caller, creation } from '../../testkit/api/caller';
import { scratchFolder } from '../../testkit/scratch';
import { projectRoot, untilListening } from '../../testkit/server/child';
import { TEST_DATABASE_URL } from '../../testkit/server/database';

// A limit on file size fails a commit as a full disk does, and SQLite then rolls back by itself.
test.skipIf(process.platform === 'win32' || TEST_DATABASE_URL)(
  'a commit that finds no room answers 507, and so does /health',
  async () => {
    const options = JSON.stringify({ dataDir: scratchFolder() });
    const node = [process.execPath, '--import', 'tsx', 'testkit/server/serverMain.ts', options];
    const limited = ['-c', 'ulimit -f 2048 && exec "$@"', 'bash', ...node];
    const server = await untilListening(spawn('bash', limited, { cwd: projectRoot() }));
    onTestFinished(async () => void (await server.stop('SIGKILL')));
    const caller = new Caller(server.url, (await Api.signIn(server.url, SUPERVISOR)).token);
    expect((await caller.call('GET', '/health')).status).toBe(200);

    const client = () => creation('client', { name: randomUUID(), contactNote: 'x'.repeat(2000) });
    const fill = () =>
      caller.call('POST', '/sync', { changes: Array.from({ length: 100 }, client) });
    let reply = await fill();
    for (let count = 0; count < 40 && reply.status === 200; count++) reply = await fill();
    const full = { status: 507, body: { error: 'storage_full' } };
    expect(reply).toMatchObject(full);
    expect(await caller.call('GET', '/health')).toMatchObject(full);
  },
);
