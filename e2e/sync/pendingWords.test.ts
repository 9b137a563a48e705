import { expect, test } from 'vitest';
import { describeRefused } from '@/components/sync/pendingWords';
import { editSetup } from '@/lib/services/work/commands/setup';
import { pendingOn, startCompany } from './rig';

test('a conflict is not called refused', async () => {
  const { api, property, phone } = await startCompany();
  const { session } = await phone(api.user);
  await editSetup(session, 'property', property.id, { name: 'Mine' });
  await api.patch(`/properties/${property.id}`, { name: 'Theirs' });
  await session.sync.syncNow();
  expect(describeRefused(await pendingOn(session))).toBe('1 record in conflict');
});
