import { expect, tab, test } from '../../testkit/browser/fixtures';
import { button } from '../../testkit/browser/locators';

test("a phone's faults show to its officer, on the supervisor's Map and in the dispatch list", async ({
  api,
  phoneOf,
}) => {
  await api.addSite({ checkpoints: 0 });
  const page = await phoneOf(await api.addUser('Muted Officer'), { permissions: ['geolocation'] });
  await button(page, 'Start shift').click();
  await expect(button(page, 'End shift')).toBeVisible();
  await button(page, /^Notifications are off/).click();
  await expect(page.getByRole('dialog')).toContainText('open the site settings');
  await button(page, 'OK').click();

  const desk = await phoneOf(api.user);
  const told = /Muted Officer.*App \d+\.\d+\.\d+.*Notifications are off/;
  await tab(desk, 'Map').click();
  await expect(button(desk, told)).toBeVisible();
  await tab(desk, 'Alarms').click();
  await button(desk, 'Dispatch alarm').click();
  await desk.getByRole('radio', { name: told }).click();
  await expect(desk.getByText(/Muted Officer's phone is not ready.*Call them too/)).toBeVisible();

  await tab(page, 'Profile').click();
  await button(page, 'Test the alarm sound').click();
  await expect(page.getByRole('dialog')).toContainText('If you heard nothing');
});
