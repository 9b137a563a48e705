import { inRouteOrder } from '@patrol/core';
import { SUPERVISOR } from '../../../testkit/api/api';
import { startServerProcess, type ServerProcess } from '../../../testkit/server/serverProcess';
import { eventually, killApp, startApp } from '../support/app';
import { load } from '../support/phone';

let server: ServerProcess;
beforeAll(async () => void (server = await startServerProcess()));
afterAll(async () => {
  killApp();
  await server.stop();
});

const setup = () =>
  load<typeof import('@/lib/services/work/commands/setup')>('@/lib/services/work/commands/setup');

test('checkpoints that share a place number can still be reordered', async () => {
  const checkpoints = ['A', 'B', 'C'].map((label) => ({ label, order: 1 }));
  await server.api.addSite({ checkpoints });
  const route = async () =>
    (await server.api.all('checkpoint')).sort(inRouteOrder).map(({ id }) => id);
  const [first, second, third] = await route();

  await setup().moveCheckpoint(await startApp(server.url, SUPERVISOR), third!, -1);
  await eventually(async () => expect(await route()).toEqual([first, third, second]));
});

test('a patrol that is refused on the phone is never sent', async () => {
  const { property } = await server.api.addSite();
  const session = await startApp(server.url, SUPERVISOR);
  const [dueFrom, dueTo] = ['2037-01-06T22:00:00.000Z', '2037-01-07T06:00:00.000Z'];
  const plan = { propertyId: property.id, officerId: session.user.id, dueFrom, dueTo };

  const empty = setup().createSetup(session, 'assignment', { ...plan, dueTo: dueFrom });
  await expect(empty).rejects.toThrow('The window must end after it starts.');
  await setup().createSetup(session, 'assignment', plan);
  await session.sync.syncNow();
  expect(await server.api.all('assignment')).toHaveLength(1);
});
