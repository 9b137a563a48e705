import { gunzipSync, gzipSync } from 'node:zlib';
import { expect, signIn, tab, test } from '../../testkit/browser/fixtures';
import { button } from '../../testkit/browser/locators';

const isSync = (url: URL) => url.pathname === '/sync';

test('sign-in tells a wrong password from a disabled account', async ({ api, newPhone }) => {
  const officer = await api.addUser();
  await api.patch(`/users/${officer.id}`, { active: false });
  const page = await newPhone();
  await signIn(page, { ...officer, password: 'not the password' });
  await expect(page.getByText('Wrong e-mail or password', { exact: true })).toBeVisible();
  await signIn(page, { ...officer, email: ` ${officer.email.toUpperCase()} ` });
  await expect(
    page.getByText('Account disabled, contact your supervisor', { exact: true }),
  ).toBeVisible();
});

test('a first sync that has not arrived is not shown as an empty day or company', async ({
  api,
  newPhone,
}) => {
  const page = await newPhone();
  await page.route(isSync, (route) => route.abort());
  await signIn(page, api.user);
  await expect(page.getByText('Your work has not arrived yet')).toBeVisible();
  await expect(page.getByText(/No patrols assigned today|Add your first client/)).toHaveCount(0);

  await page.unroute(isSync);
  await expect(page.getByText('No patrols assigned today.')).toBeVisible();
  await expect(page.getByText('Add your first client.')).toBeVisible();
  await button(page, 'Open Admin').click();
  await expect(page.getByRole('heading', { name: 'Admin' })).toBeVisible();
});

test('a shared phone keeps unsent work for its owner and shows the next user nothing', async ({
  api,
  phoneOf,
}) => {
  const [first, second] = [await api.addUser('First Officer'), await api.addUser('Second Officer')];
  await api.assignPatrol((await api.addSite({ name: 'North Depot' })).property, first);
  const page = await phoneOf(first);
  await expect(page.getByText('North Depot')).toBeVisible();
  await page.context().setOffline(true);
  await button(page, 'Start shift').click();
  await expect(page.getByText(/^Position \d+ s ago/)).toBeVisible();
  await tab(page, 'Profile').click();
  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText(/Not uploaded: 1 record, \d+ position/);
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await page.context().setOffline(false);

  await signIn(page, second);
  await expect(page.getByText('No patrols assigned today.')).toBeVisible();
  await expect(page.getByText('Everything is uploaded.')).toBeVisible();
  await expect(page.getByText(/First Officer|North Depot|On shift/)).toHaveCount(0);
  expect(await api.all('shift')).toEqual([]);
  await tab(page, 'Profile').click();
  await button(page, 'Sign out').click();

  await signIn(page, first);
  await expect.poll(() => api.all('shift')).toMatchObject([{ userId: first.id, status: 'ended' }]);
  const [shift] = await api.all('shift');
  await expect.poll(() => api.get(`/shifts/${shift!.id}/points`)).not.toEqual([]);
});

test('a 401 leads to sign-in, and unsent work uploads afterwards', async ({ api, phoneOf }) => {
  const officer = await api.addUser();
  const page = await phoneOf(officer);
  await expect(page.getByText('Everything is uploaded.')).toBeVisible();
  await page.context().setOffline(true);
  await button(page, 'Start shift').click();
  await expect(page.getByText(/^1 other record/)).toBeVisible();
  const { password } = await api.post<{ password: string }>(`/users/${officer.id}/password`);
  await page.context().setOffline(false);

  await expect(page.getByText(/^Sign in to receive alarms/)).toBeVisible();
  expect(await api.all('shift')).toEqual([]);
  await signIn(page, { ...officer, password });
  await expect(button(page, 'End shift')).toBeVisible();
  await expect.poll(() => api.all('shift')).toHaveLength(1);
});

test('a refused record shows with its reason, cannot be discarded, and goes on a retry', async ({
  api,
  phoneOf,
}) => {
  const page = await phoneOf(await api.addUser());
  // The real server gives the verdict, on a shift that is made to end before it starts.
  await page.route(isSync, (route) => {
    if (route.request().method() !== 'POST') return route.continue();
    const sent = route.request().postDataBuffer()!;
    const gzipped = route.request().headers()['content-encoding'] === 'gzip';
    const body = JSON.parse(String(gzipped ? gunzipSync(sent) : sent));
    for (const { kind, record } of body.changes ?? []) {
      if (kind === 'shift') record.endedAt = '2000-01-01T00:00:00Z';
    }
    const json = JSON.stringify(body);
    return route.continue({ postData: gzipped ? gzipSync(json) : json });
  });
  await button(page, 'Start shift').click();
  await page.getByText('1 record refused').click();
  await expect(page.getByText('Start of shift')).toBeVisible();
  await expect(page.getByText('A shift cannot end before it starts.')).toBeVisible();
  await expect(button(page, 'Discard')).toHaveCount(0);

  await page.unroute(isSync);
  await button(page, 'Retry').click();
  await expect(page.getByText('Start of shift')).toHaveCount(0);
  await expect.poll(() => api.all('shift')).toHaveLength(1);
});

test('a password is changed only with the current one', async ({ api, phoneOf }) => {
  const officer = await api.addUser();
  const page = await phoneOf(officer);
  await tab(page, 'Profile').click();
  await button(page, 'Change password').click();
  const save = async (current: string, next: string) => {
    await page.getByLabel('Current password', { exact: true }).fill(current);
    await page.getByLabel('New password', { exact: true }).fill(next);
    await button(page, 'Save password').click();
  };
  await save(officer.password, 'short');
  await expect(page.getByText('Use at least 10 characters.')).toBeVisible();
  await save('not the password', 'ночная смена 22');
  await expect(page.getByText('The current password is wrong.')).toBeVisible();
  await save(officer.password, 'ночная смена 22');
  await expect(page.getByText('Password changed')).toBeVisible();

  await expect(api.as(officer)).rejects.toMatchObject({ status: 401 });
  await api.as({ ...officer, password: 'ночная смена 22' });
});

test('a second tab says that the app is open in another, and starts once that is closed', async ({
  api,
  phoneOf,
}) => {
  const first = await phoneOf(await api.addUser());
  const second = await first.context().newPage();
  await second.goto('/');
  await expect(second.getByText(/open in another tab/)).toBeVisible();
  await first.close();
  await button(second, 'Try again').click();
  await expect(tab(second, 'Home')).toBeVisible();
});
