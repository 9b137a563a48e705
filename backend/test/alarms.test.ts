import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { HOUR, MINUTE, offsetM } from '@patrol/core';
import { change, creation, type Member } from '../../testkit/api/caller';
import { startCompany } from '../../testkit/api/company';
import { ORIGIN } from '../../testkit/api/api';

const CLEARED = { outcome: 'secured', narrative: 'Door shut.' };
const STAND_DOWN = { outcome: 'false_alarm', reason: 'Keyholder called' };

async function onCall() {
  const company = await startCompany();
  const shift = await company.startShift();
  const alarm = await company.dispatch();
  const act = (who: Member, name: string, body: object = {}) =>
    who.call('POST', `/alarms/${alarm.id}/${name}`, body);
  const step = (status: string, body: object = {}) =>
    act(company.officer, 'status', { status, ...body });
  return { company, shift, alarm, act, step };
}
const types = (alarm) => alarm.timeline.map(({ type }) => type);

test("a skipped or backward step, a bare clearing and another officer's step are refused", async () => {
  const { company, act, step } = await onCall();
  const refusal = (status: number, error: string, words: string) => ({
    status,
    body: { error, message: expect.stringContaining(words) },
  });
  expect(await step('on_scene')).toMatchObject(refusal(409, 'invalid_transition', 'Acknowledged'));
  expect(await act(company.colleague, 'status', { status: 'acknowledged' })).toMatchObject(
    refusal(403, 'forbidden', 'assigned'),
  );
  for (const status of ['acknowledged', 'en_route', 'on_scene']) await step(status);
  expect(await step('en_route')).toMatchObject(refusal(409, 'invalid_transition', 'go back'));
  expect(await step('cleared', { narrative: 'Fine.' })).toMatchObject(
    refusal(400, 'outcome_required', 'outcome'),
  );
  expect(await step('cleared', { outcome: 'secured' })).toMatchObject(
    refusal(400, 'narrative_required', 'Describe'),
  );
});

test('a repeated step is harmless, however late it comes', async () => {
  const { step } = await onCall();
  const changeId = randomUUID();
  await step('acknowledged', { changeId });
  const { body } = await step('en_route');
  expect((await step('en_route')).body).toEqual(body);
  expect((await step('acknowledged', { changeId })).body).toEqual(body);
});

test('a step needs a shift, but confirming receipt and declining do not', async () => {
  const company = await startCompany();
  const { id } = await company.dispatch();
  const post = (name: string, body?: object) =>
    company.officer.call('POST', `/alarms/${id}/${name}`, body);
  expect((await post('status', { status: 'acknowledged' })).body.error).toBe('no_active_shift');
  await post('received');
  const { body } = await post('decline', { reason: 'Flat tyre' });
  expect(types(body)).toEqual(['dispatched', 'received', 'declined']);
});

test('arriving far from the property is flagged and not refused', async () => {
  const { step } = await onCall();
  for (const status of ['acknowledged', 'en_route']) await step(status);
  const { body } = await step('on_scene', offsetM(ORIGIN, 900, 0));
  expect(body.timeline.at(-1)).toMatchObject({ distanceM: 900, flags: ['far_from_property'] });
});

test('steps made offline during a stand-down are kept, reopen nothing and earn the report', async () => {
  const { company, act, step } = await onCall();
  const at = company.at(MINUTE);
  await company.pass(5 * MINUTE);
  await act(company.supervisor, 'stand-down', STAND_DOWN);
  expect(await company.officer.all('report')).toEqual([]);
  for (const status of ['acknowledged', 'en_route', 'on_scene']) await step(status, { at });
  const { body } = await step('cleared', { ...CLEARED, at });
  expect(body).toMatchObject({
    outcome: 'false_alarm',
    statusTimes: { on_scene: at, cleared: company.at() },
  });
  expect(body.timeline.at(-1).flags).toEqual(['after_stand_down']);
  expect(await company.officer.all('report')).toMatchObject([{ alarmId: body.id }]);
});

test('reassigning makes one linked alarm that keeps the response clock', async () => {
  const { company, alarm, act } = await onCall();
  await company.pass(3 * MINUTE);
  const body = { changeId: randomUUID(), assignedTo: company.colleague.id, reason: 'Closer' };
  await act(company.supervisor, 'reassign', body);
  expect((await act(company.supervisor, 'reassign', body)).body).toMatchObject({
    status: 'cleared',
    reassignedTo: body.changeId,
  });
  expect(await company.colleague.all('alarm')).toMatchObject([
    {
      id: body.changeId,
      reassignedFrom: alarm.id,
      firstDispatchedAt: alarm.createdAt,
      sentAt: company.at(),
    },
  ]);
});

test('a dispatch that is withdrawn before it arrives never rings', async () => {
  const { supervisor, officer, property } = await startCompany();
  const id = randomUUID();
  const dispatch = { propertyId: property.id, type: 'fire', assignedTo: officer.id };
  const standDown = (body: object) => supervisor.call('POST', `/alarms/${id}/stand-down`, body);
  expect(await standDown(STAND_DOWN)).toMatchObject({
    status: 404,
    body: { error: 'unknown_parent' },
  });
  await standDown({ ...STAND_DOWN, dispatch });
  expect((await supervisor.apply(creation('alarm', dispatch, id))).status).toBe('cleared');
});

test('a dispatch keeps an earlier time, never a later one, and only its type and note can be edited', async () => {
  const company = await startCompany();
  const late = await company.dispatch(company.officer, { createdAt: company.at(-MINUTE) });
  expect(late).toMatchObject({ createdAt: company.at(-MINUTE), sentAt: company.at() });
  const ahead = await company.dispatch(company.officer, { createdAt: company.at(HOUR) });
  expect(ahead.createdAt).toBe(company.at());
  const edit = (body: object) => company.supervisor.call('PATCH', `/alarms/${late.id}`, body);
  expect((await edit({ type: 'panic', status: 'cleared' })).body).toMatchObject({
    type: 'panic',
    status: 'dispatched',
  });
  expect((await edit({ assignedTo: company.colleague.id })).status).toBe(400);
});

test.each(['shift end', 'sign-out', 'disabling'])(
  'an open alarm is left behind by %s',
  async (how) => {
    const { company, shift, alarm } = await onCall();
    const { officer, supervisor } = company;
    if (how === 'shift end')
      await officer.apply(change('shift', shift.id, { endedAt: company.at() }));
    if (how === 'sign-out') await officer.ok('POST', '/auth/sign-out');
    if (how === 'disabling')
      await supervisor.ok('PATCH', `/users/${officer.id}`, { active: false });
    expect(types(await supervisor.sees('alarm', alarm.id))).toEqual(['dispatched', 'left_behind']);
    expect((await supervisor.sees('shift', shift.id)).status).toBe('ended');
  },
);

test('an alarm dispatched after the shift had ended was not left behind', async () => {
  const company = await startCompany();
  const { id } = await company.startShift();
  const end = change('shift', id, { endedAt: company.at() });
  await company.pass(MINUTE);
  const alarm = await company.dispatch();
  await company.officer.apply(end);
  expect(await company.officer.sees('alarm', alarm.id)).toEqual(alarm);
});
