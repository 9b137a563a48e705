import { HOUR, SECOND } from '@patrol/core';
import { expect, onTestFinished, test } from 'vitest';
import type { Session } from '@/lib/services/phone';
import { systemClock } from '@/lib/services/systemClock';
import { endOwnShift, startShift } from '@/lib/services/work/commands/shifts';
import { recordFixes } from '@/lib/services/work/commands/track';
import { Api, ORIGIN } from '../../testkit/api/api';
import { memoryVault, openNodePhone } from '../../testkit/phone/nodePhone';
import { scratchFolder } from '../../testkit/scratch';
import { restoreAndCheck, takeSnapshot } from '../../testkit/server/snapshot';
import { fixAt, heldOn, pendingOn, startCompany } from './rig';

/** An officer who has started a shift on one device. */
async function onShift() {
  const company = await startCompany();
  const { server, officer } = company;
  const clock = { ...systemClock, now: () => server.deps.now() };
  async function device() {
    const vault = memoryVault();
    let opened = await openNodePhone(scratchFolder(), { clock, vault });
    onTestFinished(() => opened.close());
    const session = await opened.signIn(server.url, officer);
    await session.sync.pull();
    const headers = { authorization: `Bearer ${await vault.read()}` };
    return {
      session,
      phone: () => opened.phone,
      restart: async () => void (opened = await opened.restart()),
      tokenStatus: async () => (await fetch(`${server.url}/sync`, { headers })).status,
    };
  }
  const first = await device();
  const shift = await startShift(first.session);
  await first.session.sync.syncNow();
  const onServer = async () => (await company.api.all('shift')).find(({ id }) => id === shift.id);
  return { ...company, first, device, shift, onServer };
}

test('signing out at a desk leaves the shift to a phone that has no signal', async () => {
  const { api, first, device, shift, onServer, pass } = await onShift();
  const desk = await device();
  await desk.phone().signOut();
  expect(await desk.tokenStatus()).toBe(401);
  for (let count = 0; count < 60; count++) {
    await pass(15 * SECOND);
    await recordFixes(first.session, [
      fixAt(first.session, { ...ORIGIN, lat: ORIGIN.lat + count / 2500 }),
    ]);
  }
  await first.session.sync.syncNow();
  expect(await api.get(`/shifts/${shift.id}/points`)).toHaveLength(60);
  expect(await onServer()).toMatchObject({ status: 'active' });

  await first.phone().signOut();
  expect(await onServer()).toMatchObject({ status: 'ended', endCause: 'officer' });
});

test('a shift that was started at the desk goes on while a phone records it', async () => {
  const { first: desk, device, onServer } = await onShift();
  const { session } = await device();
  await recordFixes(session, [fixAt(session, ORIGIN)]);
  await session.sync.syncNow();
  await desk.phone().signOut();
  expect(await onServer()).toMatchObject({ status: 'active' });
});

test('a sign-out with no signal ends token and shift, as of then, once there is one', async () => {
  const { server, first, onServer, pass } = await onShift();
  server.trouble = () => ({ cut: 'request' });
  await first.phone().signOut();
  const [local] = await heldOn(first.session, 'shift');
  server.trouble = () => null;
  await pass(HOUR);
  expect(await first.tokenStatus()).toBe(200);

  await first.restart();
  await first.phone().signOuts.deliver();
  expect(await first.tokenStatus()).toBe(401);
  expect(await onServer()).toMatchObject({ status: 'ended', endedAt: local!.endedAt });
});

test('a sign-out that arrives late leaves a later shift running', async () => {
  const { server, api, first, device, pass } = await onShift();
  server.trouble = () => ({ cut: 'request' });
  await first.phone().signOut();
  server.trouble = () => null;
  await pass(HOUR);
  const { session } = await device();
  await endOwnShift(session);
  const later = await startShift(session);
  await session.sync.syncNow();
  await first.phone().signOuts.deliver();
  expect(await api.all('shift')).toContainEqual(
    expect.objectContaining({ id: later.id, status: 'active' }),
  );
});

test('Cancel, while the sign-out waits for the upload, leaves all as it was', async () => {
  const { server, first, onServer } = await onShift();
  const cancel = new AbortController();
  server.trouble = ({ url }) => void (url.startsWith('/sync') && cancel.abort());
  await first.phone().signOut({ signal: cancel.signal });
  expect(first.phone().session).toBe(first.session);
  await first.session.sync.syncNow();
  expect([await first.tokenStatus(), (await onServer())?.status]).toEqual([200, 'active']);
});

test.each(['signed in', 'expired'])(
  "a disabled user's %s phone forgets the access notes, and keeps unsent work",
  async (state) => {
    const { server, api, officer, property, first } = await onShift();
    const { session } = first;
    const notes = { accessNotes: 'Code 9999', regularOfficerIds: [officer.id] };
    await api.patch(`/properties/${property.id}`, notes);
    await session.sync.pull();
    const stored = () =>
      session.store.read((tx) => tx.all('SELECT * FROM records')).then(JSON.stringify);
    expect(await stored()).toContain(notes.accessNotes);

    let { password } = officer;
    const signIn = () => first.phone().signIn(server.url, { email: officer.email, password });
    if (state === 'expired') {
      ({ password } = await api.post<{ password: string }>(`/users/${officer.id}/password`));
      await session.sync.pull();
    }
    await recordFixes(session, [fixAt(session, ORIGIN)]);
    await api.patch(`/users/${officer.id}`, { active: false });
    await (state === 'expired'
      ? expect(signIn()).rejects.toThrow('disabled')
      : session.sync.pull());
    expect(first.phone().session?.signInState).toBe('disabled');
    expect(await stored()).not.toContain(notes.accessNotes);
    expect(await pendingOn(session)).toMatchObject({ points: 1 });

    await api.patch(`/users/${officer.id}`, { active: true });
    await (await signIn()).sync.pull();
    expect(await stored()).toContain(notes.accessNotes);
  },
);

const allOn = ({ store }: Session) =>
  store
    .read(async (tx) => [
      await tx.all('SELECT * FROM records'),
      await tx.all('SELECT * FROM outbox'),
    ])
    .then(JSON.stringify);

test.for(['signs out', 'is followed by another user'])(
  'an officer who %s leaves no access notes behind, and has them again on their return',
  async (way) => {
    const { server, api, officer, property, first } = await onShift();
    const { session } = first;
    const notes = { accessNotes: 'Gate code', regularOfficerIds: [officer.id] };
    await api.patch(`/properties/${property.id}`, notes);
    await session.sync.pull();
    expect(await allOn(session)).toContain(notes.accessNotes);

    if (way === 'signs out') await first.phone().signOut();
    else await first.phone().signIn(server.url, await api.addUser('Next'));
    expect(await allOn(session)).not.toContain(notes.accessNotes);
    expect(await heldOn(session, 'property')).toMatchObject([{ name: property.name }]);

    await (await first.phone().signIn(server.url, officer)).sync.pull();
    expect(await allOn(session)).toContain(notes.accessNotes);
  },
);

test('a supervisor who signed out and was disabled loses the notes on trying again', async () => {
  const { server, api, property, first } = await onShift();
  const deputy = await api.addUser('Deputy', 'supervisor');
  await api.patch(`/properties/${property.id}`, { accessNotes: 'Gate code' });
  const session = await first.phone().signIn(server.url, deputy);
  await session.sync.pull();
  await first.phone().signOut();
  expect(await allOn(session)).toContain('Gate code');

  await api.patch(`/users/${deputy.id}`, { active: false });
  await expect(first.phone().signIn(server.url, deputy)).rejects.toThrow('disabled');
  expect(await allOn(session)).not.toContain('Gate code');
});

test('a disabled supervisor keeps no notes in what was to go back to a restored server', async () => {
  const { server, api, property, phone } = await startCompany();
  const deputy = await api.addUser('Deputy', 'supervisor');
  const desk = await phone(deputy);
  const backup = await takeSnapshot(server.deps.db);
  await api.patch(`/properties/${property.id}`, { accessNotes: 'Gate code' });
  await desk.session.sync.pull();
  await restoreAndCheck(server.deps, backup);
  const session = await desk.signIn();

  await (await Api.signIn(api.url, api.user)).patch(`/users/${deputy.id}`, { active: false });
  await session.sync.pull();
  expect(await allOn(session)).not.toContain('Gate code');
});
