import { existsSync, readdirSync, readFileSync, rmSync, truncateSync } from 'node:fs';
import { join } from 'node:path';
import type { PullReply } from '@patrol/core';
import { expect, test } from 'vitest';
import { Api } from '../../testkit/api/api';
import { scratchFolder } from '../../testkit/scratch';
import { patrolCommand, restoreCodeIn } from './patrol';
import { Uploads } from './uploads';

const patrol = patrolCommand();

const epochOf = async (api: Api) => (await api.get<PullReply>('/sync')).epoch;
const refusal = (reason: string) => ({ code: 1, stderr: expect.stringContaining(reason) });

async function backedUpCompany() {
  const company = await patrol.serveNew();
  const uploads = await Uploads.begin(company.api);
  await uploads.oneOfEach(company.api);
  const backup = join(scratchFolder(), 'backup');
  expect(await patrol.run(['backup', backup, '--data', company.data])).toMatchObject({ code: 0 });
  return { ...company, uploads, backup };
}

test('a backup taken during uploads restores all earlier work, with a new epoch and no tokens', async () => {
  const { api, data } = await patrol.serveNew();
  const uploads = await Uploads.begin(api);
  await uploads.oneOfEach(api);
  const expectEarlierWork = uploads.promised();

  const [backup, restored] = [scratchFolder(), scratchFolder()];
  let done = false;
  const backingUp = patrol.run(['backup', backup, '--data', data]).finally(() => (done = true));
  while (!done) await uploads.oneOfEach(api);
  expect(await backingUp).toMatchObject({ code: 0, stderr: '' });
  await uploads.promised()(api);

  const outcome = await patrol.run(['restore', backup, '--data', restored]);
  expect(outcome).toMatchObject({ code: 0 });
  const restoreCode = restoreCodeIn(outcome.stdout);
  const { url, output } = await patrol.serve(['--data', restored]);
  expect(restoreCodeIn(output())).toBe(restoreCode);
  await expect(api.at(url).get('/sync')).rejects.toMatchObject({ status: 401 });
  const again = await Api.signIn(url, { ...api.user, restoreCode });
  expect(await epochOf(again)).not.toBe(await epochOf(api));
  await expectEarlierWork(again);
});

test('a restore leaves a running server alone, and sets data aside only when asked', async () => {
  const { api, data, server, uploads, backup } = await backedUpCompany();
  await uploads.oneOfEach(api);
  const restore = (...flags: string[]) => patrol.run(['restore', backup, '--data', data, ...flags]);

  expect(await restore('--replace')).toMatchObject(refusal('A server is using'));
  // The later work is now in the write-ahead log alone, which must move with its database.
  await server.stop('SIGKILL');
  expect(await restore()).toMatchObject(refusal('Add --replace'));

  const { stdout } = await restore('--replace');
  const restored = await Api.signIn((await patrol.serve(['--data', data])).url, {
    ...api.user,
    restoreCode: restoreCodeIn(stdout),
  });
  expect(await restored.all('report')).toHaveLength(1);
  const setAside = /before is in (.+)\.\n/.exec(stdout)![1]!;
  await uploads.promised()(api.at((await patrol.serve(['--data', setAside])).url));
});

test('a damaged or partial backup is refused before any data is touched', async () => {
  const { data, server, backup } = await backedUpCompany();
  await server.stop();
  const contents = () => [readdirSync(data), readFileSync(join(data, 'patrol.db'), 'base64')];
  const before = contents();
  const restore = () => patrol.run(['restore', backup, '--data', data, '--replace']);

  truncateSync(join(backup, 'patrol.db'), 20_000);
  expect(await restore()).toMatchObject(refusal('cannot be used'));
  rmSync(join(backup, 'patrol.db'));
  expect(await restore()).toMatchObject(refusal('is not a backup'));
  expect(contents()).toEqual(before);
});

test('a backup overwrites nothing, invents no database, and names a photo that it could not find', async () => {
  const { data, uploads, backup } = await backedUpCompany();
  const [target, mistyped] = [scratchFolder(), join(scratchFolder(), 'dtaa')];
  expect(await patrol.run(['backup', backup, '--data', data])).toMatchObject(refusal('not empty'));
  expect(await patrol.run(['backup', target, '--data', mistyped])).toMatchObject(
    refusal('holds no database'),
  );
  expect(existsSync(mistyped)).toBe(false);

  const [photoId] = uploads.photos.keys();
  rmSync(join(data, 'photos', photoId!));
  expect(await patrol.run(['backup', target, '--data', data])).toMatchObject({
    code: 2,
    stderr: expect.stringContaining(photoId!),
  });
  expect(existsSync(join(target, 'patrol.db'))).toBe(true);
});
