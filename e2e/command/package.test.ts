import { brotliDecompressSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { patrolCommand } from './patrol';
import { Uploads } from './uploads';

// The command of a package that was installed outside the checkout.
const installed = process.env.PATROL_COMMAND;
const patrol = patrolCommand(installed);

test.skipIf(!installed)('the installed package serves the web app, photos and PDFs', async () => {
  const { api } = await patrol.serveNew();
  const page = (await api.send('/')).bytes.toString();
  const headers = { 'accept-encoding': 'br' };
  const script = await api.send(/<script src="([^"]+)"/.exec(page)![1]!, {
    method: 'GET',
    headers,
  });
  const code = brotliDecompressSync(script.bytes).toString();
  const assets = [...code.matchAll(/"(\/assets\/[^"]+\.(?:ttf|wav))"/g)].map(([, path]) => path!);
  expect(assets).not.toEqual([]);
  for (const path of assets) expect((await api.send(path)).status, path).toBe(200);

  const uploads = await Uploads.begin(api);
  const id = await uploads.report(api);
  await uploads.photo(api, id);
  await api.save('report', { id, status: 'submitted' });
  expect((await api.send(`/reports/${id}/pdf`)).bytes.toString('latin1')).toMatch(/^%PDF-/);
});
