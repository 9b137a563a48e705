import { mkdirSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { DAY, HOUR, type BackupStatus } from '@patrol/core';
import { expect, test } from 'vitest';
import { backupName, listBackups, surplusBackups, timeOfBackup } from '../../backend/backup/shelf';
import { Api } from '../../testkit/api/api';
import { scratchFolder } from '../../testkit/scratch';
import { patrolCommand, restoreCodeIn } from './patrol';
import { Uploads } from './uploads';

const patrol = patrolCommand();

const BY_DEFAULT = { PATROL_BACKUP_DAYS: undefined };
const statusOf = (api: Api) => api.get<BackupStatus>('/backups');
const eventually = <T>(read: () => Promise<T>) => expect.poll(read, { timeout: 40_000 });

test('a start is followed by a backup that restores, shares photos and pushes out old ones', async () => {
  const { data, api, server } = await patrol.serveNew();
  expect(await statusOf(api)).toEqual({ automatic: false, lastAt: null, failure: null });
  const uploads = await Uploads.begin(api);
  await uploads.oneOfEach(api);
  await server.stop();
  const folder = join(data, 'backups');
  const old = Array.from({ length: 9 }, (_, index) => backupName(Date.now() - (10 - index) * DAY));
  for (const name of [...old, `${old[0]}.unfinished`, 'mine']) {
    mkdirSync(join(folder, name), { recursive: true });
  }

  const again = await patrol.serve(['--data', data], { env: BY_DEFAULT });
  await eventually(async () => readdirSync(folder).length).toBe(8);
  const made = (await listBackups(folder)).at(-1)!;
  expect(readdirSync(folder).sort()).toEqual([...old.slice(-6), made, 'mine']);
  const lastAt = timeOfBackup(made);
  expect(await statusOf(api.at(again.url))).toEqual({ automatic: true, lastAt, failure: null });
  const [photoId] = uploads.photos.keys();
  expect(statSync(join(folder, made, 'photos', photoId!)).nlink).toBe(2);
  expect(await again.stop()).toBe(0);

  const restored = await patrol.run(['restore', join(folder, made), '--data', data, '--replace']);
  expect(restored.code).toBe(0);
  const restoreCode = restoreCodeIn(restored.stdout);
  const { url } = await patrol.serve(['--data', data]);
  await uploads.promised()(await Api.signIn(url, { ...api.user, restoreCode }));
});

test('a backup that fails says why, and the server goes on', async () => {
  const file = join(scratchFolder(), 'file');
  writeFileSync(file, '');
  const { api } = await patrol.serveNew({ env: { ...BY_DEFAULT, PATROL_BACKUPS: file } });
  await eventually(() => statusOf(api)).toEqual({
    automatic: true,
    lastAt: null,
    failure: `${file} must be a folder, but a file is in the way.`,
  });
});

test('a day of restarts pushes out no earlier day', () => {
  const start = Date.parse('2027-01-01T00:00:00Z');
  const days = [0, 1, 2].map((day) => backupName(start + day * DAY));
  const restarts = [1, 2, 3, 4, 5].map((hour) => backupName(start + 2 * DAY + hour * HOUR));
  expect(surplusBackups([...days, ...restarts], 3)).toEqual(restarts.slice(0, 3));
});
