import { EventEmitter, once } from 'node:events';
import { ensureSupervisor } from '../../backend/features/accounts/operator';
import { expect, tab, test } from '../../testkit/browser/fixtures';
import { answerDialog, button } from '../../testkit/browser/locators';

test('a desk signs out of a running shift, and a phone with no signal tells the server later', async ({
  api,
  phoneOf,
}) => {
  const officer = await api.addUser();
  const phone = await phoneOf(officer);
  await button(phone, 'Start shift').click();
  const desk = await phoneOf(officer);
  await expect(button(desk, 'End shift')).toBeVisible();
  await tab(desk, 'Profile').click();
  await button(desk, 'Sign out').click();
  await expect(desk.getByRole('dialog')).toContainText('Your shift goes on');
  const told = desk.waitForResponse('**/auth/sign-out');
  await answerDialog(desk, 'Sign out');
  await told;
  expect(await api.all('shift')).toMatchObject([{ status: 'active' }]);

  await phone.context().setOffline(true);
  await tab(phone, 'Profile').click();
  await button(phone, 'Sign out').click();
  await expect(phone.getByRole('dialog')).toContainText('This ends your shift');
  await answerDialog(phone, 'Sign out');
  await expect(button(phone, 'Sign in')).toBeVisible();
  await phone.context().setOffline(false);
  await expect.poll(() => api.all('shift')).toMatchObject([{ status: 'ended' }]);
});

test('Cancel stops a sign-out that waits for a slow link', async ({ api, server, phoneOf }) => {
  const page = await phoneOf(await api.addUser());
  await button(page, 'Start shift').click();
  await tab(page, 'Profile').click();
  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  // The page's timers stand still, so the sign-out's patience cannot run out on a slow machine.
  await page.clock.install();
  await page.clock.pauseAt(server.deps.now() + 10_000);
  const link = new EventEmitter();
  const cleared = once(link, 'clear');
  await page.route('**/sync*', (route) => cleared.then(() => route.continue()));
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await answerDialog(page, 'Cancel');
  link.emit('clear');
  await page.clock.runFor(5000);
  await page.clock.resume();
  await button(page, 'Sync now').click();
  await expect(page.getByText('Everything is synced')).toBeVisible();
  expect(await api.all('shift')).toMatchObject([{ status: 'active' }]);
});

test('the sign-in screen says that it still records, and stops', async ({ api, phoneOf }) => {
  const officer = await api.addUser();
  const page = await phoneOf(officer);
  await button(page, 'Start shift').click();
  await expect(button(page, 'End shift')).toBeVisible();
  await api.post(`/users/${officer.id}/password`);
  await expect(page.getByText('Still recording your position')).toBeVisible();
  await button(page, 'Stop recording').click();
  await answerDialog(page, 'Stop');
  await expect(page.getByText('Still recording your position')).toHaveCount(0);
});

test('Home asks for a new password until the printed one is changed', async ({
  server,
  phoneOf,
}) => {
  const person = { email: 'owner@example.com', displayName: 'Owner' };
  const { password } = await ensureSupervisor(server.deps, person, undefined);
  const page = await phoneOf({ ...person, password });
  await button(page, 'Choose password').click();
  await page.getByLabel('Current password', { exact: true }).fill(password);
  await page.getByLabel('New password', { exact: true }).fill('one of my own');
  const loseReply = { times: 1 };
  await page.route(
    '**/auth/password',
    (route) => route.fetch().then(() => route.abort()),
    loseReply,
  );
  await button(page, 'Save password').click();
  await expect(page.getByText('Password changed')).toBeVisible();
  await expect(page.getByText('Choose a new password')).toHaveCount(0);
});
