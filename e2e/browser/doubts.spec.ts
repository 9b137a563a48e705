import { randomUUID } from 'node:crypto';
import { offsetM, SECOND, toInstant } from '@patrol/core';
import { ORIGIN } from '../../testkit/api/api';
import { expect, tab, test } from '../../testkit/browser/fixtures';

test('fixes that cannot be true are named on the Map and the trail, and move no pin', async ({
  api,
  phoneOf,
}) => {
  await api.addSite({ name: 'North Depot' });
  const officer = await api.as(await api.addUser('Walking Officer'));
  const now = Date.now();
  const shift = await officer.startShift({ startedAt: toInstant(now - 600 * SECOND) });
  const odd: Record<number, object> = {
    1: { accuracyM: 3000 },
    3: offsetM(ORIGIN, 23_000, 0),
    7: { lat: 0, lng: 0 },
  };
  const points = Array.from({ length: 8 }, (_, n) => ({
    ...{ id: randomUUID(), shiftId: shift.id, accuracyM: 6, ...offsetM(ORIGIN, n * 20, 0) },
    recordedAt: toInstant(now - (8 - n) * 30 * SECOND),
    ...odd[n],
  }));
  await officer.post('/sync', { points });

  const page = await phoneOf(api.user);
  await tab(page, 'Map').click();
  const row = page.getByRole('button', { name: /Walking Officer.*Last fix/ });
  await expect(row).toContainText(/120 m from North Depot.*Newest fix: Not a real position/);
  await row.click();
  await expect(page.getByText('3 that cannot be true')).toBeVisible();
  await expect(page.getByText('Impossible jump', { exact: true })).toBeVisible();
});
