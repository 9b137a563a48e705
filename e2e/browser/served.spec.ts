import { expect, tab, test } from '../../testkit/browser/fixtures';

test('the served web app signs an officer in within its security policy, and survives a reload', async ({
  api,
  phoneOf,
}) => {
  const page = await phoneOf(await api.addUser());
  await page.reload();
  for (const name of ['Home', 'Alarms', 'Reports', 'Map', 'Profile'] as const) {
    await expect(tab(page, name)).toBeVisible();
  }
});
