import { expect, test } from 'vitest';
import { MINUTE } from '@patrol/core';
import { startCompany } from '../../testkit/api/company';

test('after a restore a save goes on top of what it descends from, and never of later text', async () => {
  const company = await startCompany();
  const { officer } = company;
  const { id } = await officer.apply(company.report({ narrative: 'In the backup' }));
  const lostVersion = company.at(MINUTE);
  await company.pass(5 * MINUTE);
  const replayed = (narrative: string) => ({
    ...company.report({ narrative }, id),
    baseUpdatedAt: lostVersion,
    replay: true,
  });

  expect(await officer.push(replayed('First phone'))).toMatchObject([{ status: 'applied' }]);
  expect(await officer.push(replayed('Second phone'))).toMatchObject([
    { status: 'conflict', record: { narrative: 'First phone' } },
  ]);
});
