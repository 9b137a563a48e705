import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { HOUR, KINDS, type Kind } from '@patrol/core';
import { change, creation, type Caller } from '../../testkit/api/caller';
import { startCompany } from '../../testkit/api/company';
import { aim, documentedRoutes, oneOfEach } from '../../testkit/api/everything';
import { jpeg } from '../../testkit/jpeg';

type Who = 'owner' | 'other officer' | 'supervisor' | 'no token' | 'disabled';
const SUPERVISOR: Who[] = ['supervisor'];
const OWNER: Who[] = ['owner'];
const OWNER_AND_SUPERVISOR: Who[] = ['owner', 'supervisor'];
const STAFF: Who[] = ['owner', 'other officer', 'supervisor'];
const ANYONE: Who[] = [...STAFF, 'no token', 'disabled'];

/** Who gets past each route's guard. Signing out comes last. */
const ROUTES: Record<string, Who[]> = {
  'GET /health': ANYONE,
  'GET /config': ANYONE,
  'GET /openapi.json': ANYONE,
  'POST /auth/sign-in': ANYONE,
  'POST /auth/password': STAFF,
  'GET /sync': STAFF,
  'POST /sync': STAFF,
  'GET /backups': SUPERVISOR,
  'POST /users': SUPERVISOR,
  'POST /restore/finish': SUPERVISOR,
  'PATCH /users/{id}': SUPERVISOR,
  'GET /company': STAFF,
  'PATCH /company': SUPERVISOR,
  'POST /clients': SUPERVISOR,
  'PATCH /clients/{id}': SUPERVISOR,
  'POST /properties': SUPERVISOR,
  'PATCH /properties/{id}': SUPERVISOR,
  'POST /checkpoints': SUPERVISOR,
  'PATCH /checkpoints/{id}': SUPERVISOR,
  'POST /checkpoints/{id}/tag': SUPERVISOR,
  'GET /properties/{id}/tags': SUPERVISOR,
  'POST /beats': SUPERVISOR,
  'PATCH /beats/{id}': SUPERVISOR,
  'POST /beats/{id}/cover': SUPERVISOR,
  'POST /schedules': SUPERVISOR,
  'PATCH /schedules/{id}': SUPERVISOR,
  'POST /checklists': SUPERVISOR,
  'PATCH /checklists/{id}': SUPERVISOR,
  'POST /closures': SUPERVISOR,
  'PATCH /closures/{id}': SUPERVISOR,
  'GET /concerns': SUPERVISOR,
  'POST /concerns/{id}/answer': SUPERVISOR,
  'GET /uncovered': SUPERVISOR,
  'PATCH /uncovered/{id}': SUPERVISOR,
  'GET /assignments': STAFF,
  'POST /assignments': SUPERVISOR,
  'POST /assignments/{id}/close': SUPERVISOR,
  'PATCH /assignments/{id}': SUPERVISOR,
  'POST /assignments/{id}/excuse': SUPERVISOR,
  'PATCH /shifts/{id}': SUPERVISOR,
  'GET /shifts/{id}/points': OWNER_AND_SUPERVISOR,
  'GET /positions': SUPERVISOR,
  'POST /alarms': SUPERVISOR,
  'PATCH /alarms/{id}': SUPERVISOR,
  'POST /alarms/{id}/status': OWNER,
  'POST /alarms/{id}/received': OWNER,
  'POST /alarms/{id}/decline': OWNER,
  'POST /alarms/{id}/respond': SUPERVISOR,
  'POST /alarms/{id}/stand-down': SUPERVISOR,
  'POST /alarms/{id}/reassign': SUPERVISOR,
  'GET /reports': STAFF,
  'GET /reports/{id}/dossier': OWNER_AND_SUPERVISOR,
  'GET /reports/{id}/history': OWNER_AND_SUPERVISOR,
  'GET /reports/{id}/pdf': OWNER_AND_SUPERVISOR,
  'POST /reports/{id}/review': SUPERVISOR,
  'POST /photos': OWNER,
  'GET /photos/{id}': OWNER_AND_SUPERVISOR,
  'POST /auth/sign-out': STAFF,
};

async function withEveryone() {
  const company = await startCompany();
  const disabled = await company.server.join('supervisor');
  await company.supervisor.ok('PATCH', `/users/${disabled.id}`, { active: false });
  const callers: Record<Who, Caller> = {
    owner: company.officer,
    'other officer': company.colleague,
    supervisor: company.supervisor,
    'no token': company.server.stranger,
    disabled,
  };
  return { company, callers, records: await oneOfEach(company) };
}

const refusalFor = (who: Who): string =>
  ({ 'no token': 'unauthorized', disabled: 'account_disabled' })[who] ?? 'forbidden';

test('every route lets in just those whom the table names', async () => {
  const { company, callers, records } = await withEveryone();
  // A reset signs its user out, so it is tried on someone who is not among the callers.
  const table = { 'POST /users/{id}/password': SUPERVISOR, ...ROUTES };
  const targets = { ...records, user: await company.server.join('officer') };
  expect((await documentedRoutes(callers['no token'])).sort()).toEqual(Object.keys(table).sort());

  const body = { status: 'acknowledged', reason: 'Test' };
  const photo = { id: randomUUID(), reportId: records.report.id, takenAt: company.at() };
  for (const [route, allowed] of Object.entries(table)) {
    for (const who of ANYONE) {
      const [method, path] = aim(route, targets);
      const reply = await (route === 'POST /photos'
        ? callers[who].upload(photo, await jpeg())
        : callers[who].call(method, path, method === 'GET' ? undefined : body));
      const verdict = [401, 403, 404, 500].includes(reply.status) ? reply.body.error : 'in';
      expect(verdict, `${route} by ${who}`).toBe(allowed.includes(who) ? 'in' : refusalFor(who));
    }
  }
});

const RECORDS: Record<Kind, { read: Who[]; write: Who[]; edit: object }> = {
  user: { read: OWNER_AND_SUPERVISOR, write: OWNER, edit: { pushToken: 'device-1' } },
  company: { read: STAFF, write: SUPERVISOR, edit: { name: 'Edited' } },
  client: { read: STAFF, write: SUPERVISOR, edit: { name: 'Edited' } },
  property: { read: STAFF, write: SUPERVISOR, edit: { name: 'Edited' } },
  confirmation: { read: OWNER_AND_SUPERVISOR, write: OWNER, edit: { flags: [] } },
  checkpoint: { read: OWNER_AND_SUPERVISOR, write: SUPERVISOR, edit: { label: 'Edited' } },
  checklist: { read: STAFF, write: SUPERVISOR, edit: { active: false } },
  beat: { read: SUPERVISOR, write: SUPERVISOR, edit: { name: 'Edited' } },
  schedule: { read: SUPERVISOR, write: SUPERVISOR, edit: { to: '05:00' } },
  closure: { read: SUPERVISOR, write: SUPERVISOR, edit: { name: 'Edited' } },
  concern: { read: SUPERVISOR, write: [], edit: { endedAt: null } },
  uncovered: { read: SUPERVISOR, write: SUPERVISOR, edit: { withdrawn: true } },
  shift: { read: OWNER_AND_SUPERVISOR, write: OWNER_AND_SUPERVISOR, edit: { endedAt: null } },
  readiness: { read: OWNER_AND_SUPERVISOR, write: OWNER, edit: { batteryPercent: 50 } },
  assignment: { read: OWNER_AND_SUPERVISOR, write: OWNER_AND_SUPERVISOR, edit: { skips: [] } },
  scan: { read: OWNER_AND_SUPERVISOR, write: OWNER, edit: { note: 'Edited' } },
  alarm: { read: OWNER_AND_SUPERVISOR, write: SUPERVISOR, edit: { note: 'Edited' } },
  report: { read: OWNER_AND_SUPERVISOR, write: OWNER, edit: { narrative: 'Edited' } },
  photo: { read: OWNER_AND_SUPERVISOR, write: [], edit: { lat: 1 } },
};

test('every kind is read and written by just those whom the table names', async () => {
  const { callers, records } = await withEveryone();
  for (const kind of KINDS) {
    const { read, write, edit } = RECORDS[kind];
    const { id } = records[kind];
    for (const who of ANYONE) {
      const label = `${kind} by ${who}`;
      const changes = [
        change(kind, id, edit),
        ...(write.includes(who) ? [] : [change(kind, id, null)]),
      ];
      const { body } = await callers[who].call('POST', '/sync', { changes });
      for (const result of body.results ?? [body]) {
        expect(result.error, label).toBe(write.includes(who) ? undefined : refusalFor(who));
        expect(Boolean(result.record), label).toBe(read.includes(who));
      }
      if (!STAFF.includes(who)) continue;
      expect(Boolean(await callers[who].sees(kind, id)), label).toBe(read.includes(who));
    }
  }
});

test("an officer cannot create the office's records, or work in another's name", async () => {
  const { company, records } = await withEveryone();
  const { colleague, officer } = company;
  const own = await company.assign(colleague);
  await company.startShift(colleague);
  for (const attempt of [
    ...(['user', 'client', 'property', 'checkpoint', 'alarm'] as const).map((kind) =>
      creation(kind, records[kind]),
    ),
    creation('assignment', own),
    creation('shift', { userId: officer.id, startedAt: company.at() }),
    company.report({ authorId: officer.id }),
    company.report({ type: 'alarm', alarmId: records.alarm.id }),
    company.scan(records.assignment, 1),
    company.scan(own, 1, { shiftId: records.shift.id }),
  ]) {
    expect(await colleague.outcome(attempt), JSON.stringify(attempt)).toBe('forbidden');
  }
  for (const parent of [{ scanId: records.scan.id }, { assignmentId: records.assignment.id }]) {
    const fields = { id: randomUUID(), takenAt: company.at(), ...parent };
    expect((await colleague.upload(fields, await jpeg())).status).toBe(403);
  }
});

test("fields that are not the officer's are ignored or refused on their own records", async () => {
  const { company, records } = await withEveryone();
  const { officer, colleague } = company;
  const forgeries: [Kind, object][] = [
    ['user', { role: 'supervisor', email: 'boss@example.com', active: false }],
    ['shift', { status: 'ended', userId: colleague.id, startedAt: company.at(-HOUR) }],
    ['assignment', { status: 'completed', dueTo: company.at(9 * HOUR), officerId: colleague.id }],
    ['scan', { userId: colleague.id, counted: false, scannedAt: company.at(-HOUR) }],
    ['report', { number: 7, reviewComment: 'Fine', flags: ['typed_time'], id: randomUUID() }],
  ];
  for (const [kind, fields] of forgeries) {
    const before = await officer.sees(kind, records[kind].id);
    expect(await officer.apply(change(kind, before.id, fields))).toEqual(before);
  }
  for (const fields of [
    { status: 'approved' },
    { status: 'returned' },
    { authorId: colleague.id },
  ]) {
    expect(await officer.outcome(change('report', records.report.id, fields))).toBe('forbidden');
  }
});
