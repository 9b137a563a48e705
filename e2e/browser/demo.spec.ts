import { spawn } from 'node:child_process';
import { resolve } from 'node:path';
import type { ConfigReply } from '@patrol/core';
import { Api } from '../../testkit/api/api';
import { projectRoot, untilListening } from '../../testkit/server/child';
import { expect, test as base } from '../../testkit/browser/fixtures';
import { send } from '../../testkit/api/http';

const test = base.extend<{ demoUrl: string }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from the pattern
  demoUrl: async ({}, use) => {
    const args = ['--import', 'tsx', 'backend/cli/main.ts', 'serve', '--demo', '--port', '0'];
    const env = { PATROL_WEB_DIR: resolve(process.env.PATROL_WEB_DIR ?? 'dist/web') };
    const demo = await untilListening(spawn(process.execPath, args, { cwd: projectRoot(), env }));
    await use(demo.url);
    await demo.stop();
  },
});

test('a newcomer walks the demo patrol with no permission, and each fix is marked simulated', async ({
  demoUrl,
  newPhone,
}) => {
  const page = await newPhone({ baseURL: demoUrl, permissions: [] });
  const press = (name: string | RegExp) => page.getByRole('button', { name, exact: true }).click();
  await press('Try as Demo Officer');
  await press(/^Example Warehouse/);
  await page.getByRole('dialog').getByRole('button', { name: 'Start shift' }).click();
  for (let stop = 1; stop <= 4; stop += 1) {
    await press('Demo: simulate the walk there');
    await press('Check in');
    await expect(page.getByText(`${stop} of 4 checked in`)).toBeVisible();
    if (stop === 2) await page.reload();
  }
  await press('Finish patrol');

  const reply = await send(`${demoUrl}/config`, { method: 'GET' });
  const { demoAccounts }: ConfigReply = JSON.parse(reply.bytes.toString());
  const officer = await Api.signIn(demoUrl, demoAccounts[0]!);
  await expect.poll(() => officer.all('report')).toMatchObject([{ type: 'patrol' }]);
  const flags = (await officer.all('scan')).map((scan) => scan.flags);
  expect(flags).toEqual(Array(4).fill(['mock_location']));
});
