import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { DAY, DEVICE_HISTORY_MS, kindRow, type Kind } from '@patrol/core';
import { change, creation } from '../../testkit/api/caller';
import { startCompany } from '../../testkit/api/company';

// What a new kind would get from its row, shown by changing the row of one that exists.

function withRow(kind: Kind, columns: Partial<ReturnType<typeof kindRow>>): void {
  const row = kindRow(kind);
  const before = { ...row };
  Object.assign(row, columns);
  onTestFinished(() => void Object.assign(row, before));
}

const ALL = { records: 'all', fields: 'all' } as const;

test('a kind with no owner reaches no officer unless its row says so', async () => {
  withRow('client', { seenBy: { supervisor: ALL } });
  const company = await startCompany();
  const { officer, supervisor, client } = company;
  await company.assign();
  expect(JSON.stringify(await officer.pull())).not.toContain('"kind":"client"');

  await supervisor.ok('PATCH', `/clients/${client.id}`, { name: 'Renamed' });
  expect(await officer.pull()).toEqual([]);
  const [refused] = await officer.push(creation('client', { name: 'Mine' }, client.id));
  expect(refused).toMatchObject({ error: 'forbidden', record: null });
  expect(await supervisor.sees('client', client.id)).toMatchObject({ name: 'Renamed' });
});

test('a record is hidden from its owner too if the row leaves their role out', async () => {
  withRow('alarm', { seenBy: { supervisor: ALL } });
  const company = await startCompany();
  await company.officer.pull();
  const { id } = await company.dispatch();
  expect(JSON.stringify(await company.officer.pull())).not.toContain(id);
});

test('a kind that all officers see reaches them though it has an owner', async () => {
  withRow('shift', { seenBy: { supervisor: ALL, officer: ALL } });
  const company = await startCompany();
  await company.colleague.pull();
  const { id } = await company.startShift();
  expect(await company.colleague.sees('shift', id)).toBeDefined();
});

test.each([
  ['always', 1],
  ['recent', 0],
] as const)(
  'of old records kept "%s", and of their children, a new device gets %i',
  async (keep, count) => {
    withRow('assignment', { keep });
    const company = await startCompany();
    const patrol = await company.assign();
    await company.startShift();
    await company.officer.apply(company.scan(patrol, 0));
    // The abandoned walk leaves a draft, which would keep its patrol.
    await company.pass(DAY);
    const [draft] = await company.supervisor.all('report');
    await company.officer.apply(change('report', draft.id, null, draft.updatedAt));
    // Calls on the way keep the token alive.
    for (const ms of [DEVICE_HISTORY_MS / 2, DEVICE_HISTORY_MS / 2, DAY]) {
      await company.pass(ms);
      await company.officer.call('GET', `/photos/${randomUUID()}`);
    }
    expect(await company.officer.all('assignment')).toHaveLength(count);
    expect(await company.officer.all('scan')).toHaveLength(count);
  },
);
