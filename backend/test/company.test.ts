import { expect, test } from 'vitest';
import { COMPANY_ID } from '@patrol/core';
import { change, Caller, creation } from '../../testkit/api/caller';
import { Company, startCompany } from '../../testkit/api/company';
import { scratchFolder } from '../../testkit/scratch';
import { openStillServer, startServer } from '../../testkit/server/stillServer';

test('the settings give the first values, and a later start keeps what is stored', async () => {
  const store = { dataDir: scratchFolder(), databaseUrl: undefined };
  const first = await openStillServer({ ...store, companyName: 'Owl', timeZone: 'Europe/Paris' });
  const { supervisor, officer } = await Company.on(first);
  expect(await officer.sees('company', COMPANY_ID)).toMatchObject({
    name: 'Owl',
    timeZone: 'Europe/Paris',
    dayEndsAt: '12:00',
    phone: null,
    checkCallMinutes: 60,
    trackRetentionDays: 400,
    trackRetentionConfirmed: true,
  });
  const edited = await supervisor.ok('PATCH', '/company', { phone: '555', checkCallMinutes: 0 });
  await first.close();

  const second = await startServer({ ...store, companyName: 'Lark', timeZone: 'UTC' });
  expect(await new Caller(second.url, supervisor.token).ok('GET', '/company')).toEqual(edited);
  expect(edited).toMatchObject({ name: 'Owl', phone: '555', checkCallMinutes: 0 });
});

test('only setting the period of tracks confirms it', async () => {
  const { supervisor } = await startCompany();
  const confirmedAfter = async (fields: object) =>
    (await supervisor.ok('PATCH', '/company', fields)).trackRetentionConfirmed;
  expect(await confirmedAfter({ trackRetentionConfirmed: false })).toBe(false);
  expect(await confirmedAfter({ name: 'Owl' })).toBe(false);
  expect(await confirmedAfter({ trackRetentionDays: 400 })).toBe(true);
});

test('an unknown zone, a second company and a stale edit are refused', async () => {
  const { supervisor, property } = await startCompany();
  for (const path of ['/company', `/properties/${property.id}`]) {
    expect((await supervisor.call('PATCH', path, { timeZone: 'Mars/Base' })).status).toBe(400);
    const { timeZone } = await supervisor.ok('PATCH', path, { timeZone: 'asia/tokyo' });
    expect(timeZone).toBe('Asia/Tokyo');
  }
  expect(await supervisor.outcome(creation('company', { timeZone: 'UTC' }))).toBe('forbidden');
  const stale = change('company', COMPANY_ID, { name: 'Old' }, '2020-01-01T00:00:00.000Z');
  expect(await supervisor.outcome(stale)).toBe('conflict');
});
