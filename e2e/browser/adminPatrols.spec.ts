import { field, openAdmin, pick, row, tapMap, text } from '../../testkit/browser/admin';
import { expect, test } from '../../testkit/browser/fixtures';
import { answerDialog, button } from '../../testkit/browser/locators';

test('a patrol needs a checkpoint, and a window that ends after it starts', async ({
  api,
  phoneOf,
}) => {
  await api.addSite({ checkpoints: 0 });
  const page = await phoneOf(api.user);
  await openAdmin(page, 'Assign patrol');
  await pick(page, 'Property', 'Test Warehouse');
  await pick(page, 'Officer', 'Test Supervisor');
  await expect(page.getByText('This property has no checkpoints')).toBeVisible();
  await expect(button(page, 'Assign patrol')).toBeDisabled();
  await button(page, 'Add checkpoints').click();
  await tapMap(page, 60, 60);
  await field(page, 'Label').fill('Gate');
  await button(page, 'Save checkpoint').click();
  await button(page, 'Assign patrol').click();

  await field(page, 'Due from').fill('2037-01-06T22:00');
  await expect(field(page, 'Due by')).toHaveValue('2037-01-07T00:00');
  await field(page, 'Due by').fill('2037-01-06T06:00');
  await button(page, 'Assign patrol').click();
  await expect(text(page, 'The window must end after it starts.')).toBeVisible();
  await expect(field(page, 'Due from')).toHaveValue('2037-01-06T22:00');
  await field(page, 'Due by').fill('2037-01-07T06:00');
  await button(page, 'Assign patrol').click();
  await expect
    .poll(() => api.all('assignment'))
    .toMatchObject([{ dueFrom: '2037-01-06T22:00:00.000Z', dueTo: '2037-01-07T06:00:00.000Z' }]);
});

test('an unstarted patrol is moved to another officer, then withdrawn', async ({
  api,
  phoneOf,
}) => {
  const [first, second] = [await api.addUser('First Officer'), await api.addUser('Second Officer')];
  const { property } = await api.addSite();
  await api.assignPatrol(property, first);
  const phone = await phoneOf(second);
  const page = await phoneOf(api.user);
  await openAdmin(page, 'Patrols', 'Test Warehouse');
  await button(page, 'Edit patrol').click();
  await pick(page, 'Officer', 'Second Officer');
  await field(page, 'Due by').fill('2037-01-07T06:00');
  await button(page, 'Save patrol').click();
  await expect(row(phone, 'Test Warehouse')).toBeVisible();
  expect(await api.all('assignment')).toMatchObject([
    { officerId: second.id, dueTo: '2037-01-07T06:00:00.000Z' },
  ]);

  await button(page, 'Edit patrol').click();
  await button(page, 'Withdraw patrol').click();
  await answerDialog(page, 'Withdraw');
  await expect(text(phone, 'No patrols assigned today.')).toBeVisible();
  expect(await api.all('assignment')).toMatchObject([{ withdrawn: true }]);
});

test('a patrol that starts while it is being edited can no longer be changed', async ({
  api,
  phoneOf,
}) => {
  const officer = await api.addUser();
  const { id } = await api.assignPatrol((await api.addSite()).property, officer);
  const page = await phoneOf(api.user);
  await openAdmin(page, 'Patrols', 'Test Warehouse');
  await button(page, 'Edit patrol').click();
  await expect(button(page, 'Withdraw patrol')).toBeVisible();

  const theirs = await api.as(officer);
  await theirs.startShift();
  await theirs.save('assignment', { id, startedAt: new Date().toISOString() });
  await expect(text(page, 'This patrol has started.')).toBeVisible();
  await expect(button(page, 'Withdraw patrol')).toBeHidden();
});

test('a missed patrol is excused and not edited, and its officer reads why', async ({
  api,
  phoneOf,
}) => {
  const officer = await api.addUser();
  const { property } = await api.addSite();
  const [dueFrom, dueTo] = [60_000, 1].map((ago) => new Date(Date.now() - ago).toISOString());
  const { id } = await api.assignPatrol(property, officer, { dueFrom, dueTo });
  const desk = await phoneOf(api.user);
  await desk.goto('/PatrolBoard');
  await desk.getByRole('button', { name: /Test Warehouse/ }).click();
  await expect(button(desk, 'Assign a new patrol')).toBeVisible();
  await expect(button(desk, 'Edit patrol')).toBeHidden();
  await button(desk, 'Excuse').click();
  await field(desk, 'Reason').fill('The road was flooded.');
  await answerDialog(desk, 'Excuse');
  await expect(text(desk, 'Missed, excused')).toBeVisible();
  await expect(button(desk, 'Excuse')).toBeHidden();

  const page = await phoneOf(officer);
  await page.goto(`/PatrolDetail?id=${id}`);
  await expect(text(page, 'The road was flooded.')).toBeVisible();
});
