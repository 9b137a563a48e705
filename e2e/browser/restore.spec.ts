import { field, row, text } from '../../testkit/browser/admin';
import { expect, signIn, tab, test } from '../../testkit/browser/fixtures';
import { answerDialog, button } from '../../testkit/browser/locators';
import { restoreSnapshot, takeSnapshot } from '../../testkit/server/snapshot';

test('after a restore a supervisor gives the code, checks the accounts and lets the others in', async ({
  api,
  server,
  phoneOf,
}) => {
  const backup = await takeSnapshot(server.deps.db);
  const newcomer = await api.addUser('Newcomer');
  const [desk, phone] = [await phoneOf(api.user), await phoneOf(newcomer)];
  await expect(text(desk, 'Add your first client.')).toBeVisible();
  await button(phone, 'Start shift').click();
  await expect.poll(() => api.all('shift')).toHaveLength(1);

  const code = await restoreSnapshot(server.deps, backup);
  server.deps.wakeups.wake('everyone');
  for (const [page, user] of [
    [phone, newcomer],
    [desk, api.user],
  ] as const) {
    await signIn(page, user);
    await expect(page.getByText('The server was restored from a backup.')).toBeVisible();
  }
  await field(desk, 'Restore code').fill(code);
  await button(desk, 'Sign in').click();
  await expect(button(desk, 'Check accounts')).toBeVisible();
  await button(desk, 'Check accounts').click();
  await expect(row(desk, 'Newcomer')).toBeVisible();
  await button(desk, 'Accounts are checked').click();
  await answerDialog(desk, 'Finish restore');
  await expect(text(desk, 'Everyone can sign in again')).toBeVisible();

  await signIn(phone, newcomer);
  await expect(tab(phone, 'Home')).toBeVisible();
  const restored = await api.as(api.user);
  await expect.poll(() => restored.all('shift')).toMatchObject([{ userId: newcomer.id }]);
});
