import type { Page } from '@playwright/test';
import { field, openAdmin, row, text } from '../../testkit/browser/admin';
import { expect, signIn, tab, test } from '../../testkit/browser/fixtures';
import { answerDialog, button } from '../../testkit/browser/locators';

async function takePassword(page: Page) {
  const password = await page.getByTestId('generated-password').innerText();
  await answerDialog(page, 'Done');
  await expect(page.getByText(password)).toHaveCount(0);
  return password;
}

test('a user is invited, disabled without losing unsent work, enabled and reset', async ({
  api,
  phoneOf,
}) => {
  const email = 'new.officer@example.com';
  const desk = await phoneOf(api.user);
  await openAdmin(desk, 'Users');
  await button(desk, 'Invite user').click();
  await field(desk, 'Name').fill('New Officer');
  await field(desk, 'E-mail').fill(' New.Officer@Example.com ');
  await button(desk, 'Invite').click();
  const password = await takePassword(desk);
  await expect(row(desk, 'New Officer')).toContainText(email);

  const phone = await phoneOf({ email, password });
  await expect(text(phone, 'No patrols assigned today.')).toBeVisible();
  await phone.context().setOffline(true);
  await button(phone, 'Start shift').click();
  await expect(button(phone, 'End shift')).toBeVisible();

  await row(desk, 'New Officer').click();
  await button(desk, 'Disable account').click();
  await answerDialog(desk, 'Disable');
  await expect(button(desk, 'Enable account')).toBeVisible();
  await button(desk, 'Back').click();
  await expect(row(desk, 'New Officer')).toContainText('Disabled');
  await phone.context().setOffline(false);
  await expect(text(phone, 'Account disabled, contact your supervisor')).toBeVisible();
  expect(await api.all('shift')).toEqual([]);

  await row(desk, 'New Officer').click();
  await button(desk, 'Enable account').click();
  await expect(button(desk, 'Disable account')).toBeVisible();
  await signIn(phone, { email, password });
  await expect.poll(() => api.all('shift')).toHaveLength(1);

  await button(desk, 'Reset password').click();
  await answerDialog(desk, 'Reset');
  const renewed = await takePassword(desk);
  await signIn(phone, { email, password });
  await expect(text(phone, 'Wrong e-mail or password')).toBeVisible();
  await signIn(phone, { email, password: renewed });
  await expect(tab(phone, 'Home')).toBeVisible();
});

test("the server's refusals and a missing connection are shown, with the form kept", async ({
  api,
  phoneOf,
}) => {
  const page = await phoneOf(api.user);
  await openAdmin(page, 'Users', 'Test Supervisor');
  await expect(button(page, 'Reset password')).toBeHidden();
  await button(page, 'Disable account').click();
  await answerDialog(page, 'Disable');
  await expect(text(page, 'This is the last active supervisor. Add another first.')).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Invite user').click();
  await field(page, 'Name').fill('Namesake');
  await field(page, 'E-mail').fill(api.user.email);
  await button(page, 'Invite').click();
  await expect(text(page, 'An account with this e-mail address already exists.')).toBeVisible();

  await page.context().setOffline(true);
  await field(page, 'E-mail').fill('namesake@example.com');
  await button(page, 'Invite').click();
  await expect(
    text(
      page,
      'No connection to the server. This may have gone through. Try again: it is safe to repeat.',
    ),
  ).toBeVisible();
  await expect(field(page, 'Name')).toHaveValue('Namesake');
});

test('an invitation survives a lost reply, its password is copied, and the user is corrected', async ({
  api,
  phoneOf,
}) => {
  const page = await phoneOf(api.user, { permissions: ['clipboard-read', 'clipboard-write'] });
  await openAdmin(page);
  await expect(page.getByText('This server makes no backups of its own.')).toBeVisible();
  await row(page, 'Users').click();
  await button(page, 'Invite user').click();
  await field(page, 'Name').fill('Dvae');
  await field(page, 'E-mail').fill('dave@gmail,com');
  await button(page, 'Invite').click();
  await expect(text(page, 'Enter an e-mail address, such as name@example.com.')).toBeVisible();
  await field(page, 'E-mail').fill('dvae@example.com');
  await page.route('**/users', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Invite').click();
  await button(page, 'Copy').click();
  await expect(button(page, 'Copied')).toBeVisible();
  const password = await takePassword(page);
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(password);

  await row(page, 'Dvae').click();
  await button(page, 'Edit user').click();
  await field(page, 'Name').fill('Dave');
  await field(page, 'E-mail').fill('dave@example.com');
  await page.getByRole('radio', { name: 'Supervisor' }).click();
  await button(page, 'Save user').click();
  await answerDialog(page, 'Change role');
  await expect(page.getByRole('heading', { name: 'Dave', exact: true })).toBeVisible();
  const { user } = await api.as({ email: 'dave@example.com', password });
  expect(user).toMatchObject({ displayName: 'Dave', role: 'supervisor' });
});
