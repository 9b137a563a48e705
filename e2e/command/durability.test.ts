import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { MINUTE } from '@patrol/core';
import { expect, test } from 'vitest';
import { findOnPath } from '../../scripts/lib/path';
import { patrolCommand } from './patrol';
import { Uploads } from './uploads';

const patrol = patrolCommand();

const CUT_OFF = /^(ECONNRESET|ECONNREFUSED|EPIPE)$/;

test(
  'every acknowledged record, point and photo survives 50 kills during uploads',
  { timeout: 6 * MINUTE },
  async () => {
    const first = await patrol.serveNew();
    const uploads = await Uploads.begin(first.api);
    let { server } = first;

    for (let round = 0; round < 50; round++) {
      const api = first.api.at(server.url);
      // The kill follows an acknowledgement at once, while the other phones are in mid-request.
      // Its place moves from round to round, so it follows reports, photos and points in turn.
      let untilKill = 5 + (round % 13);
      let killed: Promise<unknown> | undefined;
      const acknowledged = () => {
        if (--untilKill === 0) killed = server.stop('SIGKILL');
      };
      const phone = async () => {
        while (!killed) {
          const reportId = await uploads.report(api);
          acknowledged();
          await uploads.photo(api, reportId).then(acknowledged);
          await uploads.point(api).then(acknowledged);
        }
      };
      const expectCutOff = (error: NodeJS.ErrnoException) => {
        if (!killed || !CUT_OFF.test(error.code ?? '')) throw error;
      };
      await Promise.all(Array.from({ length: 4 }, () => phone().catch(expectCutOff)));
      expect(await killed).toBeNull();
      server = await patrol.serve(['--data', first.data]);
    }

    for (const count of [uploads.reports.size, uploads.photos.size, uploads.points.length]) {
      expect(count).toBeGreaterThan(25);
    }
    await uploads.promised()(first.api.at(server.url));
  },
);

/** Writes past this offset in any file then fail, as they do on a full disk. */
const limitFileSize = (pid: number, bytes: number | 'unlimited') =>
  execFileSync('prlimit', ['--pid', String(pid), `--fsize=${bytes}:`]);

test.skipIf(!findOnPath('prlimit'))(
  'a full disk gives an error and no acknowledgement, and the server goes on once there is room',
  async () => {
    const { server, api, data } = await patrol.serveNew();
    const uploads = await Uploads.begin(api);
    await uploads.oneOfEach(api);
    const reportId = await uploads.report(api);
    const [large, small] = [
      { id: randomUUID(), side: 512 },
      { id: randomUUID(), side: 16 },
    ];

    // The large photo's file is cut short. The small one's fits, but its record does not.
    limitFileSize(server.pid, 16 * 1024);
    for (const upload of [
      () => uploads.report(api),
      () => uploads.point(api),
      () => uploads.photo(api, reportId, large),
      () => uploads.photo(api, reportId, small),
    ]) {
      await expect(upload()).rejects.toMatchObject({
        status: expect.toSatisfy((status) => status >= 500),
      });
    }
    expect(await api.all('report')).toHaveLength(2);
    expect(await api.all('photo')).toHaveLength(1);

    limitFileSize(server.pid, 'unlimited');
    await uploads.photo(api, reportId, large);
    await uploads.photo(api, reportId, small);
    await uploads.oneOfEach(api);

    await server.stop('SIGKILL');
    const restarted = api.at((await patrol.serve(['--data', data])).url);
    await uploads.promised()(restarted);
    expect(await restarted.all('report')).toHaveLength(3);
  },
);
