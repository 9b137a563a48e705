import { toInstant, type Beat } from '@patrol/core';
import { expect, test } from '../../testkit/browser/fixtures';
import { button } from '../../testkit/browser/locators';

test("a concern is on every supervisor's Home, and one's answer holds for all", async ({
  api,
  phoneOf,
}) => {
  const { property } = await api.addSite({ checkpoints: 1 });
  const beat = await api.post<Beat>('/beats', { name: 'Harbour', startsAt: '20:00' });
  const today = toInstant(Date.now()).slice(0, 10);
  await api.post('/schedules', {
    ...{ propertyId: property.id, beatId: beat.id, weekdays: [1, 2, 3, 4, 5, 6, 7] },
    ...{ from: '23:00', to: '22:00', firstDate: today, lastDate: today },
  });
  const desk = await phoneOf(api.user);
  const other = await phoneOf(await api.addUser('Second Desk', 'supervisor'));
  await expect(button(desk, /^Find cover: 1 visit uncovered, Harbour/)).toBeVisible();

  const answer = button(other, /^I'm on it: 1 visit uncovered, Harbour/);
  await expect(answer).toBeVisible();
  await other.context().setOffline(true);
  await answer.click();
  await expect(other.getByText(/^Answered by Second Desk/)).toBeVisible();
  await other.context().setOffline(false);
  await expect(desk.getByText(/^Answered by Second Desk/)).toBeVisible();
  await expect(button(desk, /^Find cover/)).toBeHidden();
});
