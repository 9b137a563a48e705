import { readFile } from 'node:fs/promises';
import { describe, expect, it } from 'vitest';
import { change, creation, signIn } from '../../testkit/api/caller';
import { pdfText } from '../../testkit/pdfText';
import { answers, expectKept, fixturePath, idsOf, recordsSeenBy, upgradeServer } from './fixture';

describe('a server upgraded from 0.1.0', () => {
  it('gives every record with every field', async () => {
    const server = await upgradeServer();
    await server.sweep();
    const records = await recordsSeenBy(server.as('supervisor'));
    expect(Object.keys(records).sort()).toEqual(Object.keys(answers.records).sort());
    expectKept(records, answers.records);
    expectKept(await recordsSeenBy(server.as('officer')), answers.officerViews);
  });

  it('gives the same dossiers, histories, tracks and positions', async () => {
    const supervisor = (await upgradeServer()).as('supervisor');
    for (const [path, reply] of Object.entries(answers.replies)) {
      expectKept(await supervisor.ok('GET', path), reply, path);
    }
  });

  it('prints approved reports as before', async () => {
    const supervisor = (await upgradeServer()).as('supervisor');
    for (const [id, text] of Object.entries(answers.pdfs)) {
      expect(await pdfText(await supervisor.ok('GET', `/reports/${id}/pdf`))).toBe(text);
    }
  });

  it('gives every photo byte for byte', async () => {
    const supervisor = (await upgradeServer()).as('supervisor');
    const ids = idsOf('photo', answers.records);
    expect(ids).toHaveLength(4);
    for (const id of ids) {
      const stored = await readFile(fixturePath('server', 'photos', id));
      expect(await supervisor.ok('GET', `/photos/${id}`)).toEqual(stored);
    }
  });

  it('takes the same passwords and tokens, and keeps a disabled user out', async () => {
    const server = await upgradeServer();
    for (const who of ['supervisor', 'officer', 'colleague'] as const) {
      const { id, email, password } = answers.people[who];
      expect((await signIn(server.url, email, password)).id).toBe(id);
      const page = await server.as(who).ok('GET', `/sync?since=${answers.server.cursor}`);
      expect(page.epoch).toBe(answers.server.epoch);
    }
    const { email, password } = answers.people.disabled;
    const refusals = [
      await server.as('disabled').call('GET', '/sync'),
      await server.stranger.call('POST', '/auth/sign-in', { email, password }),
    ];
    expect(refusals.map(({ body }) => body.error)).toEqual(Array(2).fill('account_disabled'));
  });

  it('goes on from the last report number and cursor, and keeps approved reports locked', async () => {
    const server = await upgradeServer();
    const officer = server.as('officer');
    const reports = await officer.all('report');
    const approved = reports.find(({ status }) => status === 'approved');
    const edit = change('report', approved.id, { narrative: 'Rewritten.' }, approved.updatedAt);
    expect(await officer.outcome(edit)).toBe('conflict');

    const incident = { type: 'incident', narrative: 'Gate open.', status: 'submitted' };
    const place = { propertyId: approved.propertyId, occurredAt: answers.server.now };
    const made = await officer.apply(creation('report', { ...incident, ...place }));
    expect(made.number).toBe(Math.max(...reports.map(({ number }) => number ?? 0)) + 1);
    const news = await server.as('supervisor').ok('GET', `/sync?since=${answers.server.cursor}`);
    expect(news.changes).toContainEqual(expect.objectContaining({ id: made.id }));
  });
});
