import { gunzipSync } from 'node:zlib';
import { z } from 'zod';
import { Api } from '@/lib/api/client';
import { transport } from '@/lib/services/device/http';
import { startHttpStub, type HttpStub } from '../../../testkit/server/httpStub';

let stub: HttpStub;
beforeEach(async () => void (stub = await startHttpStub()));
afterEach(() => stub.close());

const request = { method: 'POST', path: '/sync', reply: z.unknown() } as const;

test('a large body arrives gzipped once, and marked so', async () => {
  const body = { narrative: 'Tür offen 🚪 '.repeat(100) };
  stub.reply = { status: 200, type: 'application/json', body: '{}' };
  await new Api(transport, stub.url).call({ ...request, body });

  const [arrived] = stub.requests;
  expect(arrived?.headers['content-encoding']).toBe('gzip');
  expect(JSON.parse(gunzipSync(arrived!.body).toString())).toEqual(body);
});

test('a call that runs out of time is known as a timeout, which is what shrinks a batch', async () => {
  const leaving100Ms = -14_900;
  const call = new Api(transport, stub.url).call({ ...request, body: {}, holdMs: leaving100Ms });
  await expect(call).rejects.toMatchObject({ reason: 'timeout' });
});
