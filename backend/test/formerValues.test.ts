import { expect, test } from 'vitest';
import { MINUTE, toInstant } from '@patrol/core';
import { startCompany } from '../../testkit/api/company';
import { fillFormerValues } from '../db/formerValues';

test('an edit keeps what it replaced of the fields that past work shows, and no other', async () => {
  const company = await startCompany();
  const path = `/properties/${company.property.id}`;
  const edit = (fields: object) => company.supervisor.ok('PATCH', path, fields);
  expect(await edit({ accessNotes: 'Gate code 1234' })).not.toHaveProperty('formerly');
  const renamed = await edit({ name: 'South depot', accessNotes: 'Gate code 5678' });
  expect(renamed.formerly).toMatchObject([{ until: company.at() }]);
  expect(renamed.formerly[0].was).toEqual({ name: 'North depot' });
  expect(await edit({ formerly: [] })).toEqual(renamed);
});

test('the upgrade finds the edits made under 0.1.0, and sends them to phones', async () => {
  const company = await startCompany();
  const { supervisor, property, server } = company;
  const { db } = server.deps;
  for (const fields of [{ name: 'Second' }, { accessNotes: 'None' }, { name: 'Third', lat: 51 }]) {
    await company.pass(MINUTE);
    await supervisor.ok('PATCH', `/properties/${property.id}`, fields);
  }
  const { formerly, ...released } = await supervisor.sees('property', property.id);
  const body = JSON.stringify(released);
  await db.updateTable('records').set({ body }).where('id', '=', property.id).execute();
  const { stamp } = await db.selectFrom('meta').select('stamp').executeTakeFirstOrThrow();

  await fillFormerValues(db);

  expect(formerly).toHaveLength(2);
  for (const edit of formerly) delete edit.version;
  expect((await supervisor.ok('GET', `/sync?since=${toInstant(stamp)}`)).changes).toEqual([
    { kind: 'property', id: property.id, record: { ...released, formerly } },
  ]);
});
