import { DAY, dialString, HOUR, readersOf, toInstant } from '@patrol/core';
import { expect, test } from 'vitest';
import { confirmNotice } from '@/lib/services/work/commands/notices';
import { SUPERVISOR } from '../../testkit/api/api';
import { heldOn, startCompany } from './rig';

async function briefed() {
  const company = await startCompany();
  const now = company.server.deps.now();
  const briefing = {
    contacts: [
      { name: 'Zoe Keyholder', phone: '+44 (0)20 7946 0001' },
      { name: 'Abe Caretaker', phone: '020 7946 0002' },
    ],
    keyNumber: 'Ring K-17',
    hazards: 'Open pit by the loading bay',
    notice: { text: 'Roofers on site', from: toInstant(now), until: toInstant(now + DAY) },
  };
  const edit = (fields: object) => company.api.patch(`/properties/${company.property.id}`, fields);
  await edit(briefing);
  return { ...company, briefing, edit };
}

test('the details reach a phone with the access notes, and leave it with them', async () => {
  const { api, officer, phone, briefing, edit } = await briefed();
  const { session } = await phone();
  const stored = async () => {
    await session.sync.pull();
    return JSON.stringify(await session.store.read((tx) => tx.all('SELECT * FROM records')));
  };
  const anyDetail = /Keyholder|7946 000|Ring K-17|Open pit|Roofers|noticePostedAt/;
  expect(await stored()).not.toMatch(anyDetail);

  for (const revoke of [
    () => edit({ regularOfficerIds: [] }),
    () => api.patch(`/users/${officer.id}`, { active: false }),
  ]) {
    await edit({ regularOfficerIds: [officer.id] });
    await session.sync.pull();
    expect(await heldOn(session, 'property')).toMatchObject([briefing]);
    await revoke();
    expect(await stored()).not.toMatch(anyDetail);
  }
});

test('a notice confirmed offline is dated when it was read, and new words are unread', async () => {
  const { officer, property, phone, pass, briefing, edit } = await briefed();
  await edit({ regularOfficerIds: [officer.id] });
  const [{ session }, { session: desk }] = [await phone(), await phone(SUPERVISOR)];
  const readers = async () => {
    await desk.sync.pull();
    const [site] = await heldOn(desk, 'property');
    return readersOf(await heldOn(desk, 'confirmation'), site?.noticePostedAt);
  };
  const postedAt = (await heldOn(session, 'property'))[0]!.noticePostedAt!;
  await confirmNotice(session, property.id, postedAt);
  await confirmNotice(session, property.id, postedAt);
  const held = await heldOn(session, 'confirmation');
  expect(held).toHaveLength(1);

  await pass(HOUR);
  await session.sync.upload();
  const read = [{ userId: officer.id, readAt: held[0]!.readAt, flags: [] }];
  expect(await readers()).toMatchObject(read);
  await edit({ notice: { ...briefing.notice, until: '2190-01-01T00:00:00Z' } });
  expect(await readers()).toMatchObject(read);
  await edit({ notice: { ...briefing.notice, text: 'Roofers have left' } });
  expect(await readers()).toEqual([]);
});

test('a contact needs a number that can be dialled', async () => {
  const { edit, briefing } = await briefed();
  await expect(edit({ contacts: [{ name: 'Zoe', phone: 'ask' }] })).rejects.toThrow('telephone');
  expect(briefing.contacts.map(({ phone }) => dialString(phone))).toEqual([
    '+442079460001',
    '02079460002',
  ]);
});
