import { randomUUID } from 'node:crypto';
import { describe, expect, test, vi } from 'vitest';
import { DAY, HOUR, MINUTE, pullReply, pushReply } from '@patrol/core';
import { Caller, change, creation } from '../../testkit/api/caller';
import { startCompany } from '../../testkit/api/company';
import { holdPull } from '../../testkit/server/heldPull';

describe('sending changes', () => {
  test('one refused change among 20 lets the other 19 through and leaves no trace', async () => {
    const company = await startCompany();
    const changes = Array.from({ length: 20 }, (_, index) =>
      company.report({ status: 'submitted', narrative: index === 7 ? '' : 'All quiet.' }),
    );
    const reply = pushReply.parse(await company.officer.ok('POST', '/sync', { changes }));
    expect(reply.results.map(({ changeId }) => changeId)).toEqual(changes.map((c) => c.changeId));
    expect(reply.results[7]).toMatchObject({ status: 'rejected', error: 'invalid', record: null });
    const numbers = (await company.supervisor.all('report')).map(({ number }) => number);
    expect(numbers).toEqual(Array.from({ length: 19 }, (_, index) => index + 1));
  });

  test('a malformed change gets its own result', async () => {
    const company = await startCompany();
    const unknownKind = { ...company.report(), kind: 'invoice' };
    expect(await company.officer.push(null, unknownKind, company.report())).toMatchObject([
      { changeId: null, error: 'invalid' },
      { changeId: unknownKind.changeId, error: 'invalid' },
      { status: 'applied' },
    ]);
  });

  test('a repeated change gets its first answer and undoes no later one', async () => {
    const company = await startCompany();
    const first = company.report();
    const { updatedAt } = await company.officer.apply(first);
    await company.officer.apply(change('report', first.id, { narrative: 'Later.' }, updatedAt));
    expect(await company.officer.push(first)).toMatchObject([
      { status: 'applied', updatedAt, record: { narrative: 'Later.' } },
    ]);
  });

  test('a changeId belongs to one user and one record', async () => {
    const company = await startCompany();
    const first = company.report();
    await company.officer.apply(first);
    const reuse = { ...company.report(), changeId: first.changeId };
    expect(await company.officer.outcome(reuse)).toBe('invalid');
    expect(await company.colleague.outcome(reuse)).toBe('applied');
  });

  test('a change whose parent is missing can be sent again once it is there', async () => {
    const { supervisor, property } = await startCompany();
    const clientId = randomUUID();
    const site = creation('property', { ...property, clientId });
    expect(await supervisor.outcome(site)).toBe('unknown_parent');
    await supervisor.apply(creation('client', { name: 'Late' }, clientId));
    expect(await supervisor.outcome(site)).toBe('applied');
    const edit = change('client', randomUUID(), { name: 'Lost' }, property.updatedAt);
    expect(await supervisor.outcome(edit)).toBe('unknown_parent');
  });

  test('a stale edit gives 409 with the same body, unless it alters nothing', async () => {
    const { supervisor, client } = await startCompany();
    const rename = (name: string) => change('client', client.id, { name }, client.updatedAt);
    const current = await supervisor.apply(rename('First'));
    const changes = [rename('Second'), rename('First')];
    expect(await supervisor.call('POST', '/sync', { changes })).toMatchObject({
      status: 409,
      body: {
        results: [
          { status: 'conflict', error: 'conflict', record: current },
          { status: 'applied', updatedAt: current.updatedAt },
        ],
      },
    });
  });

  test('changes to one record in one batch do not conflict with each other', async () => {
    const company = await startCompany();
    const draft = company.report();
    const edit = change('report', draft.id, { narrative: 'Fuller.' }, null);
    const submit = change('report', draft.id, { status: 'submitted' }, null);
    const results = await company.officer.push(draft, edit, submit);
    expect(results.map(({ status }) => status)).toEqual(['applied', 'applied', 'applied']);
    expect(results[0]?.record).toMatchObject({ narrative: 'Fuller.', status: 'submitted' });
  });

  test('a change without a base creates or edits, and still obeys the rules', async () => {
    const company = await startCompany();
    const { id, record } = company.report();
    await company.officer.apply(change('report', id, record));
    await company.officer.apply(change('report', id, { status: 'submitted' }));
    expect(await company.officer.outcome(change('report', id, { narrative: 'X' }))).toBe(
      'conflict',
    );
  });

  test('with `since` the reply carries the pull too', async () => {
    const company = await startCompany();
    const { cursor } = await company.officer.ok('GET', '/sync');
    const draft = company.report();
    const reply = await company.officer.ok('POST', '/sync', { changes: [draft], since: cursor });
    expect(pullReply.parse(reply)).toMatchObject({ changes: [{ id: draft.id }], more: false });
  });
});

describe('pulling', () => {
  test('no record is skipped when the clock steps back', async () => {
    const company = await startCompany();
    await company.officer.pull();
    company.server.clock.ms -= 2 * HOUR;
    const alarm = await company.dispatch();
    expect(alarm.updatedAt > company.property.updatedAt).toBe(true);
    expect(await company.officer.sees('alarm', alarm.id)).toEqual(alarm);
  });

  test('a first sync brings open work first, then the last 35 days, each record once a page', async () => {
    const company = await startCompany();
    const { officer, supervisor } = company;
    const oldDraft = await officer.apply(company.report());
    const unreviewed = await officer.apply(company.report({ status: 'submitted' }));
    const done = await officer.apply(company.report({ status: 'submitted' }));
    await supervisor.ok('POST', `/reports/${done.id}/review`, { status: 'approved' });
    for (const days of [20, 20]) {
      await company.pass(days * DAY);
      await Promise.all([officer.ok('GET', '/reports'), supervisor.ok('GET', '/reports')]);
    }
    const submitted = () => company.report({ status: 'submitted' });
    await officer.push(...Array.from({ length: 300 }, submitted));
    await officer.push(...Array.from({ length: 300 }, submitted));
    const [patrol, alarm] = [await company.assign(), await company.dispatch()];
    const shift = await company.startShift();
    const scan = await officer.apply(company.scan(patrol, 0));

    const first = await officer.ok('GET', '/sync');
    const ids = first.changes.map(({ id }) => id);
    const { client, property, checkpoints } = company;
    const needed = [officer, shift, patrol, scan, alarm, oldDraft, unreviewed, client, property];
    expect(ids).toEqual(expect.arrayContaining([...needed, ...checkpoints].map(({ id }) => id)));
    expect(new Set(ids).size).toBe(ids.length);
    expect(first.more).toBe(true);
    expect(await officer.all('report')).toHaveLength(602);
    expect(await supervisor.all('report')).toHaveLength(602);
    const everything = await officer.ok('GET', '/sync?since=2000-01-01T00:00:00Z');
    expect(everything.changes.map(({ id }) => id)).toContain(done.id);
  });

  test('an alarm does not wait behind history, and reaches nobody else early', async () => {
    const company = await startCompany();
    const { supervisor, officer, colleague } = company;
    const { cursor } = await supervisor.ok('GET', '/sync');
    const client = () => creation('client', { name: 'Example' });
    for (let batch = 0; batch < 7; batch++)
      await supervisor.push(...Array.from({ length: 500 }, client));
    const alarm = await company.dispatch();

    const pageFor = (caller: Caller) => caller.ok('GET', `/sync?since=${cursor}`);
    for (const caller of [supervisor, officer]) {
      const { changes, more } = await pageFor(caller);
      expect(more).toBe(true);
      expect(changes.slice(0, 2)).toMatchObject([
        { record: { accessNotes: company.property.accessNotes } },
        { record: alarm },
      ]);
      expect(await caller.all('client')).toHaveLength(3501);
    }
    expect((await pageFor(colleague)).changes.filter(({ kind }) => kind !== 'client')).toEqual([]);
  });

  test('a page ends at about 4 MB and the next goes on from there', async () => {
    const company = await startCompany();
    const { cursor } = await company.officer.ok('GET', '/sync');
    const long = () => company.report({ narrative: 'x'.repeat(5000) });
    for (const count of [450, 450])
      await company.officer.push(...Array.from({ length: count }, long));
    const first = await company.officer.ok('GET', `/sync?since=${cursor}`);
    const second = await company.officer.ok('GET', `/sync?since=${first.cursor}`);
    expect([first.more, second.more]).toEqual([true, false]);
    expect(first.changes.length + second.changes.length).toBe(900);
  });
});

describe('a held pull', () => {
  test('is answered by an alarm for its user, and not woken by one for another', async () => {
    const company = await startCompany();
    const { reply } = await holdPull(company.server, company.officer);
    const wake = vi.spyOn(company.server.deps.wakeups, 'wake');
    await company.dispatch(company.colleague);
    expect(wake.mock.calls).toEqual([[[company.colleague.id]]]);
    const alarm = await company.dispatch();
    expect((await reply).body.changes).toContainEqual({
      kind: 'alarm',
      id: alarm.id,
      record: alarm,
    });
  });

  test('is answered by a change to the directory, a route, or a patrol being missed', async () => {
    const company = await startCompany();
    await company.assign();
    for (const [kind, act] of [
      ['client', () => company.supervisor.ok('POST', '/clients', { name: 'New' })],
      ['checkpoint', () => company.addCheckpoint(3)],
      ['assignment', () => company.pass(61 * MINUTE)],
    ] as const) {
      const { reply } = await holdPull(company.server, company.officer);
      await act();
      expect((await reply).body.changes).toContainEqual(expect.objectContaining({ kind }));
    }
  });

  test('ends empty when its time is up or the server stops', async () => {
    const { server, officer } = await startCompany();
    const { cursor } = await officer.ok('GET', '/sync');
    const empty = { changes: [], cursor, more: false };
    expect(await officer.ok('GET', `/sync?since=${cursor}&wait=0.01`)).toMatchObject(empty);
    const { reply } = await holdPull(server, officer);
    await server.app.close();
    expect((await reply).body).toMatchObject(empty);
  });

  test('is refused once its user is disabled or signs out', async () => {
    const { server, supervisor, officer, colleague } = await startCompany();
    const [first, second] = [await holdPull(server, officer), await holdPull(server, colleague)];
    await supervisor.ok('PATCH', `/users/${officer.id}`, { active: false });
    await colleague.ok('POST', '/auth/sign-out');
    expect([(await first.reply).status, (await second.reply).status]).toEqual([403, 401]);
  });

  test('is let go when its caller hangs up', async () => {
    const { server, officer } = await startCompany();
    const hangUp = new AbortController();
    const caller = new Caller(server.url, officer.token);
    const { reply, released } = await holdPull(server, caller, hangUp.signal);
    hangUp.abort();
    await expect(reply).rejects.toThrow();
    await expect(released).resolves.toMatchObject({ entries: [] });
  });
});
