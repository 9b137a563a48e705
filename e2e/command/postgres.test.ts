import type { PullReply } from '@patrol/core';
import { expect, onTestFinished, test } from 'vitest';
import { freshDatabase, TEST_DATABASE_URL } from '../../testkit/server/database';
import { Api } from '../../testkit/api/api';
import { scratchFolder } from '../../testkit/scratch';
import { patrolCommand, printedSignIns, restoreCodeIn } from './patrol';
import { Uploads } from './uploads';

const patrol = patrolCommand();

test.skipIf(!TEST_DATABASE_URL)(
  'two processes share a database, photos and one first supervisor, and obey a new epoch',
  async () => {
    const database = await freshDatabase(TEST_DATABASE_URL!);
    onTestFinished(async () => void (await database.drop()));
    const env = { DATABASE_URL: database.url, PATROL_DATA: scratchFolder() };
    const [one, other] = await Promise.all([patrol.serve([], { env }), patrol.serve([], { env })]);
    const signIns = printedSignIns(one.output() + other.output());
    expect(signIns).toHaveLength(1);

    const api = await Api.signIn(one.url, signIns[0]!);
    const uploads = await Uploads.begin(api);
    await uploads.oneOfEach(api);
    await uploads.promised()(api.at(other.url));

    const before = await api.get<PullReply>('/sync');
    const restoreCode = restoreCodeIn((await patrol.run(['new-epoch'], { env })).stdout);
    await expect(api.at(other.url).get('/sync')).rejects.toMatchObject({ status: 401 });
    const after = await (await api.as({ ...api.user, restoreCode })).get<PullReply>('/sync');
    expect(after.epoch).not.toBe(before.epoch);
  },
);
