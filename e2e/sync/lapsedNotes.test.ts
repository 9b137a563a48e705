import { HOUR } from '@patrol/core';
import { expect, test } from 'vitest';
import { propertyAt, readHeldProperty } from '@/lib/services/work/queries/heldProperty';
import { startCompany } from './rig';

test.for([
  ['a visit', undefined],
  ['an open alarm', 'Gate code'],
  ['being a regular officer', 'Gate code'],
])('two days on with no signal, the notes held through %s read %s', async ([reason, later]) => {
  const { api, officer, property, phone, pass } = await startCompany();
  const regularOfficerIds = reason === 'being a regular officer' ? [officer.id] : [];
  await api.patch(`/properties/${property.id}`, { accessNotes: 'Gate code', regularOfficerIds });
  if (reason === 'a visit') await api.assignPatrol(property, officer);
  if (reason === 'an open alarm') await api.dispatchAlarm(property, officer);
  const { store, user, clock } = (await phone()).session;
  const shown = async () =>
    propertyAt(await store.read((tx) => readHeldProperty(tx, user, property.id)), clock.now());

  expect((await shown())?.accessNotes).toBe('Gate code');
  await pass(48 * HOUR);
  expect((await shown())?.name).toBe(property.name);
  expect((await shown())?.accessNotes).toBe(later);
});
