import { KINDS } from '@patrol/core';
import { expect, test } from 'vitest';
import { savedFeedPosition } from '@/lib/services/sync/feed';
import { createReport } from '@/lib/services/work/commands/reports';
import { heldOn, pendingOn, startCompany } from './rig';

test('an upgraded app gets the kinds that it dropped before, and keeps its unsent work', async () => {
  const { phone, property } = await startCompany();
  const device = await phone();
  const id = await createReport(device.session, { type: 'incident', propertyId: property.id });
  // As an app that knew no clients would have left its database.
  await device.session.store.write(async (tx) => {
    await tx.run(`DELETE FROM records WHERE kind = 'client'`);
    const position = (await savedFeedPosition.read(tx))!;
    await savedFeedPosition.write(tx, { ...position, kinds: KINDS.filter((k) => k !== 'client') });
  });
  await device.restart();
  await device.session.sync.pull();
  expect(await heldOn(device.session, 'client')).toMatchObject([{ id: property.clientId }]);
  expect(await pendingOn(device.session)).toMatchObject({ reportIds: [id] });
});
