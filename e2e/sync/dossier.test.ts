import { MINUTE, presentReport, toInstant, type ReportDossier } from '@patrol/core';
import { expect, test } from 'vitest';
import type { Session } from '@/lib/services/phone';
import { checkIn, finishPatrol } from '@/lib/services/work/commands/patrols';
import { submitReport } from '@/lib/services/work/commands/reports';
import { editSetup, excuseMiss } from '@/lib/services/work/commands/setup';
import { startShift } from '@/lib/services/work/commands/shifts';
import { readDossier } from '@/lib/services/work/queries/dossier';
import { fixAt, heldOn, startCompany } from './rig';

const said = (dossier: ReportDossier) => presentReport(dossier, String, 0);

async function onScreen(session: Session, id: string) {
  const dossier = await session.store.read((tx) => readDossier(tx, id, session.clock.now()));
  expect(dossier?.partial).toBe(false);
  return said(dossier!);
}

test("an approved report reads on every phone as on paper, whatever the office's edits", async () => {
  const { api, officer, client, property, checkpoints, phone, pass } = await startCompany();
  const patrol = await api.assignPatrol(property, officer);
  const [{ session }, { session: desk }] = [await phone(), await phone(api.user)];
  await startShift(session);
  for (const stop of checkpoints) await checkIn(session, patrol.id, stop.id, fixAt(session, stop));
  const id = await finishPatrol(session, patrol.id);
  await submitReport(session, id);
  await session.sync.syncNow();
  await api.post(`/reports/${id}/review`, { status: 'approved' });
  const onPaper = async () => said(await api.get(`/reports/${id}/dossier`));
  const approved = await onPaper();

  await pass(MINUTE);
  await api.patch(`/clients/${client.id}`, { name: 'Renamed' });
  await api.patch(`/properties/${property.id}`, { name: 'Sold', address: '2 Other Road' });
  await api.patch(`/properties/${property.id}`, { clientId: (await api.addClient()).id });
  await api.patch(`/checkpoints/${checkpoints[0]!.id}`, { label: 'Vault' });
  await api.patch(`/users/${officer.id}`, { displayName: 'Someone else' });

  expect(await onPaper()).toEqual(approved);
  for (const reader of [session, desk]) {
    await reader.sync.syncNow();
    expect(await onScreen(reader, id)).toEqual(approved);
  }
  await editSetup(desk, 'checkpoint', checkpoints[1]!.id, { label: 'Renamed offline' });
  expect(await onScreen(desk, id)).toEqual(approved);
});

test('a miss is excused offline, and cannot be moved or withdrawn instead', async () => {
  const { api, officer, property, phone, pass } = await startCompany();
  const dueTo = toInstant(Date.now() + 5 * MINUTE);
  const { id } = await api.assignPatrol(property, officer, { dueTo });
  const [{ session }, { session: desk }] = [await phone(), await phone(api.user)];
  await expect(excuseMiss(desk, id, 'Flood')).rejects.toThrow('Only a missed patrol');
  await pass(10 * MINUTE);

  await expect(editSetup(desk, 'assignment', id, { withdrawn: true })).rejects.toThrow('Excuse it');
  await excuseMiss(desk, id, 'Flood');
  const excused = [{ excuse: { reason: 'Flood', byName: api.user.displayName } }];
  expect(await heldOn(desk, 'assignment')).toMatchObject(excused);
  for (const device of [desk, session]) await device.sync.syncNow();
  expect(await heldOn(session, 'assignment')).toMatchObject(excused);
});
