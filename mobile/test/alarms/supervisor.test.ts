import { MINUTE, SECOND } from '@patrol/core';
import { eventually } from '../support/app';
import { phone } from '../support/phone';
import { after, alarmWork, expectSilence, rings, openCompany } from './support';

const company = openCompany();
const CANCELLED = { outcome: 'other', reason: 'Sent by mistake' } as const;

async function desk() {
  for (const { id, status } of await company.api.all('alarm')) {
    if (status !== 'cleared') await company.api.post(`/alarms/${id}/stand-down`, CANCELLED);
  }
  const officer = await company.api.addUser();
  const signedIn = await company.start(await company.api.addUser('Night Desk', 'supervisor'));
  const dispatch = async () => ({
    id: await alarmWork().dispatchAlarm(signedIn, {
      propertyId: company.property.id,
      assignedTo: officer.id,
      type: 'fire',
    }),
  });
  return { officer, signedIn, dispatch };
}

test('an alarm rings the supervisor at 2 minutes unacknowledged and at 20 not on scene, until answered', async () => {
  const { signedIn, dispatch } = await desk();
  const alarm = await dispatch();
  await signedIn.sync.syncNow();
  // Contact with the server would set the clock back to the server's.
  phone.setNetwork('none');
  await after(MINUTE);
  expect(rings(alarm)).toEqual([]);
  await after(MINUTE);
  await after(25 * SECOND);
  expect(rings(alarm)).toEqual(Array(2).fill('Not acknowledged: Test Warehouse'));

  await alarmWork().actOnAlarm(signedIn, alarm.id, 'respond', { concern: 'unacknowledged' });
  await expectSilence();
  await after(18 * MINUTE);
  expect(rings(alarm).slice(2)).toEqual(['Not on scene yet: Test Warehouse']);
});

test("a decline rings at once with its reason, and another supervisor's response silences it", async () => {
  const { officer } = await desk();
  const alarm = await company.dispatchTo(officer);
  await (
    await company.api.as(officer)
  ).post(`/alarms/${alarm.id}/decline`, { reason: 'Flat tyre' });
  await eventually(() => expect(rings(alarm)).toEqual(["Officer can't attend: Test Warehouse"]));
  expect(phone.state.rung.at(-1)?.content.body).toContain('Flat tyre');

  await company.api.post(`/alarms/${alarm.id}/respond`, { concern: 'declined' });
  await expectSilence();
});

test('an alarm left behind rings at once, and a reassignment silences it', async () => {
  const { officer, signedIn } = await desk();
  const theirs = await company.api.as(officer);
  await theirs.startShift();
  const alarm = await company.dispatchTo(officer);
  await theirs.post('/auth/sign-out');
  await eventually(() => expect(rings(alarm)).toEqual(['Officer went off duty: Test Warehouse']));

  const details = { assignedTo: company.api.user.id, reason: 'Off duty' };
  await alarmWork().actOnAlarm(signedIn, alarm.id, 'reassign', details);
  await eventually(async () => expect(await company.events(alarm.id)).toContain('reassigned'));
  await expectSilence();
});

test('a dispatch that is not sent rings, and after 5 minutes leaves only when confirmed', async () => {
  const { signedIn, dispatch } = await desk();
  phone.setNetwork('none');
  const alarm = await dispatch();
  await after(15 * SECOND);
  expect(rings(alarm)).toEqual(['Dispatch not sent: Test Warehouse']);
  await after(5 * MINUTE);
  expect(phone.state.rung.at(-1)?.content.body).toMatch(/Send it now, or withdraw it/);

  const call = jest.spyOn(signedIn.api, 'call');
  await signedIn.sync.syncNow();
  expect(call.mock.calls.filter(([{ body }]) => String(body).includes(alarm.id))).toEqual([]);

  await alarmWork().confirmDispatch(signedIn, alarm.id);
  phone.setNetwork('wifi');
  await eventually(async () => expect(await company.onServer(alarm.id)).toBeDefined());
  await expectSilence();
});

test('a stand-down that is not sent rings too, since the officer is still on the way', async () => {
  const { signedIn, dispatch } = await desk();
  const alarm = await dispatch();
  await signedIn.sync.syncNow();
  phone.setNetwork('none');
  await alarmWork().actOnAlarm(signedIn, alarm.id, 'stand-down', CANCELLED);
  await after(15 * SECOND);
  expect(rings(alarm)).toEqual(['Stand-down not sent: Test Warehouse']);
  phone.setNetwork('wifi');
  await expectSilence();
});
