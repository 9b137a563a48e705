import type { Company } from '@patrol/core';
import { openAdmin } from '../../testkit/browser/admin';
import { expect, test } from '../../testkit/browser/fixtures';
import { button } from '../../testkit/browser/locators';

test('a supervisor confirms the period for tracks, and edits the company', async ({
  api,
  phoneOf,
}) => {
  await api.patch('/company', { trackRetentionConfirmed: false });
  const company = () => api.get<Company>('/company');
  const page = await phoneOf(api.user);
  await openAdmin(page);
  await button(page, 'Company').click();
  await button(page, 'Confirm 400 days').click();
  await button(page, 'Delete older tracks').click();
  await expect.poll(company).toMatchObject({ trackRetentionConfirmed: true });

  await page.getByLabel('Time zone').fill('America/Chicago');
  await page.getByLabel('The night ends at').fill('09:00');
  await page.getByLabel('Keep tracks for').fill('90');
  await button(page, 'Save company').click();
  await expect(page.getByRole('dialog')).toContainText('Delete tracks after 90 days?');
  await button(page, 'Delete older tracks').click();
  await expect
    .poll(company)
    .toMatchObject({ timeZone: 'America/Chicago', dayEndsAt: '09:00', trackRetentionDays: 90 });
});
