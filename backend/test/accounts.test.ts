import { expect, test } from 'vitest';
import { ACCOUNT_DISABLED, DAY, WRONG_CREDENTIALS } from '@patrol/core';
import { createFirstSupervisor } from '../features/accounts/users';
import { transact } from '../records/transact';
import { change, signIn, type Caller, type Member } from '../../testkit/api/caller';
import { startServer } from '../../testkit/server/stillServer';
import type { ListenOptions } from '../../testkit/server/listen';

async function withStaff(options?: ListenOptions) {
  const server = await startServer(options);
  const [supervisor, officer] = [await server.join('supervisor'), await server.join('officer')];
  const attempt = (
    password: string,
    email: string = officer.user.email,
    from: string = '192.0.2.1',
  ) =>
    server.stranger.send('POST', '/auth/sign-in', {
      headers: { 'content-type': 'application/json', 'x-forwarded-for': from },
      body: JSON.stringify({ email, password }),
    });
  const secondPhone = () => signIn(server.url, officer.user.email, officer.password);
  const edit = (who: Member, body: object) => supervisor.call('PATCH', `/users/${who.id}`, body);
  return { server, supervisor, officer, attempt, secondPhone, edit };
}
const statusOf = async (caller: Caller) => (await caller.call('GET', '/sync')).status;

test('an unknown e-mail looks like a wrong password', async () => {
  const { attempt } = await withStaff();
  const refusal = { status: 401, body: { error: 'wrong_credentials', message: WRONG_CREDENTIALS } };
  expect(await attempt('wrong')).toMatchObject(refusal);
  expect(await attempt('wrong', 'nobody@example.com')).toMatchObject(refusal);
});

test('passwords are stored as argon2id and tokens as hashes', async () => {
  const { server, officer } = await withStaff({ cheapHashes: false });
  const { db } = server.deps;
  const accounts = await db.selectFrom('accounts').selectAll().execute();
  expect(accounts[0]?.password_hash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2/);
  const tokens = await db.selectFrom('tokens').selectAll().execute();
  expect(JSON.stringify(tokens)).not.toContain(officer.token);
});

test('guessing is throttled, and the officer can still sign in from elsewhere', async () => {
  const { officer, attempt } = await withStaff({ trustProxy: true });
  const guesses = await Promise.all(Array.from({ length: 12 }, () => attempt('wrong')));
  expect(guesses.filter(({ status }) => status === 401)).toHaveLength(10);
  expect((await attempt(officer.password)).body.error).toBe('too_many_attempts');
  for (let count = 0; count < 12; count++) {
    expect((await attempt(officer.password, officer.user.email, '192.0.2.2')).status).toBe(200);
  }
});

test('one address cannot try a password on account after account', async () => {
  const { attempt } = await withStaff();
  await Promise.all(
    Array.from({ length: 100 }, (_, index) => attempt('guess', `${index}@example.com`)),
  );
  expect((await attempt('guess', 'next@example.com')).status).toBe(429);
});

test('disabling holds from the next call, and after enabling the user signs in again', async () => {
  const { officer, attempt, secondPhone, edit } = await withStaff();
  await edit(officer, { active: false });
  const disabled = { status: 403, body: { error: 'account_disabled', message: ACCOUNT_DISABLED } };
  expect(await officer.call('GET', '/sync')).toMatchObject(disabled);
  expect(await attempt(officer.password)).toMatchObject(disabled);
  expect((await attempt('wrong')).status).toBe(401);
  await edit(officer, { active: true });
  expect([await statusOf(officer), await statusOf(await secondPhone())]).toEqual([401, 200]);
});

test('signing out revokes that token alone and clears the push token', async () => {
  const { officer, secondPhone } = await withStaff();
  const other = await secondPhone();
  await officer.apply(change('user', officer.id, { pushToken: 'device-1' }));
  await officer.send('POST', '/auth/sign-out', { headers: { 'content-type': 'application/json' } });
  expect(await statusOf(officer)).toBe(401);
  expect(await other.all('user')).toMatchObject([{ pushToken: null }]);
});

test('changing a password needs the old one and signs out other devices', async () => {
  const { officer, attempt, secondPhone } = await withStaff();
  const other = await secondPhone();
  const changeTo = async (currentPassword: string, newPassword: string) =>
    (await officer.call('POST', '/auth/password', { currentPassword, newPassword })).status;
  expect(await changeTo('wrong', 'long enough, surely')).toBe(400);
  expect(await changeTo(officer.password, 'short')).toBe(400);
  expect(await changeTo(officer.password, 'caf\u00e9 at midnight')).toBe(200);
  expect([await statusOf(officer), await statusOf(other)]).toEqual([200, 401]);
  expect((await attempt('cafe\u0301 at midnight')).status).toBe(200);
});

test('a reset and a new role each revoke every token', async () => {
  const { server, supervisor, officer, attempt, edit } = await withStaff();
  const { password } = await supervisor.ok('POST', `/users/${officer.id}/password`);
  expect([await statusOf(officer), (await attempt(officer.password)).status]).toEqual([401, 401]);
  const again = await signIn(server.url, officer.user.email, password);
  await edit(officer, { role: 'supervisor' });
  expect(await statusOf(again)).toBe(401);
});

test('a token expires after 30 idle days, not after 30 days of use', async () => {
  const { server, supervisor, officer } = await withStaff();
  for (const days of [20, 20]) {
    server.clock.ms += days * DAY;
    expect(await statusOf(officer)).toBe(200);
    await server.sweep();
  }
  expect(await statusOf(supervisor)).toBe(401);
});

test('the last active supervisor can be neither disabled nor demoted', async () => {
  const { supervisor, officer, edit } = await withStaff();
  for (const body of [{ active: false }, { role: 'officer' }]) {
    expect((await edit(supervisor, body)).body.error).toBe('last_supervisor');
  }
  await edit(officer, { role: 'supervisor' });
  expect((await edit(supervisor, { active: false })).status).toBe(200);
});

test('an e-mail address belongs to one account, whatever its case', async () => {
  const { supervisor, officer, attempt, edit } = await withStaff();
  const email = supervisor.user.email.toUpperCase();
  const invite = await supervisor.call('POST', '/users', {
    email,
    displayName: 'Twin',
    role: 'officer',
  });
  expect(invite.body.error).toBe('email_taken');
  expect((await edit(officer, { email })).body.error).toBe('email_taken');
  await edit(officer, { email: 'New@example.com' });
  expect((await attempt(officer.password, 'new@example.com')).status).toBe(200);
});

test('only an empty database gets a first supervisor, and only one', async () => {
  const { deps } = await startServer();
  const made = await Promise.all(
    ['a@example.com', 'b@example.com'].map((email) =>
      createFirstSupervisor(deps, { email, displayName: 'First' }),
    ),
  );
  expect(made.filter(Boolean)).toMatchObject([{ user: { role: 'supervisor' } }]);
});

test('a reset ends the throttling, and a pasted space does no harm', async () => {
  const { supervisor, officer, attempt } = await withStaff();
  await Promise.all(Array.from({ length: 10 }, () => attempt('wrong')));
  expect((await attempt(officer.password)).status).toBe(429);
  const { password } = await supervisor.ok('POST', `/users/${officer.id}/password`);
  expect((await attempt(`${password} `)).status).toBe(200);
});

test('an account with a mistyped address or a spaced password from before still works', async () => {
  const { server, officer, attempt, edit } = await withStaff();
  const [email, password] = ['dave@gmail,com', 'ends with a space '];
  const hash = await server.deps.passwords.hash(password);
  await transact(server.deps, async (writer) => {
    writer.put('user', { ...(await writer.found('user', officer.id)), email });
    const own = writer.db.updateTable('accounts').where('user_id', '=', officer.id);
    await own.set({ email, password_hash: hash }).execute();
  });
  expect((await attempt(password, email)).status).toBe(200);
  expect((await edit(officer, { active: false })).status).toBe(200);
});

test('a new address must look like one, in any script', async () => {
  const { supervisor, officer, edit } = await withStaff();
  for (const email of [
    'dave@gmail,com',
    'dave@gmail',
    'dave@gmail..com',
    'dave@gmail.com.',
    'a,b@x.org',
  ]) {
    const invite = await supervisor.call('POST', '/users', {
      email,
      displayName: 'Dave',
      role: 'officer',
    });
    expect([email, invite.status, (await edit(officer, { email })).status]).toEqual([
      email,
      400,
      400,
    ]);
  }
  for (const email of ["o'neill+night@mail.example.co.uk", 'иван@пример.рф']) {
    expect((await edit(officer, { email })).body.email).toBe(email);
  }
});

test('a repeated invitation gets the same answer, and only for its sender', async () => {
  const { server, supervisor, attempt } = await withStaff();
  const invite = { email: 'dave@example.com', displayName: 'Dave', role: 'officer', changeId: '1' };
  const first = await supervisor.ok('POST', '/users', invite);
  expect(await supervisor.ok('POST', '/users', invite)).toEqual(first);
  expect((await attempt(first.password, invite.email)).status).toBe(200);
  const other = await server.join('supervisor');
  for (const [caller, changeId] of [
    [other, '1'],
    [supervisor, '2'],
  ] as const) {
    expect((await caller.call('POST', '/users', { ...invite, changeId })).body.error).toBe(
      'email_taken',
    );
  }
});

test('a repeated password change succeeds, and the same password is no new one', async () => {
  const { officer } = await withStaff();
  const changeTo = (newPassword: string) =>
    officer.call('POST', '/auth/password', { currentPassword: officer.password, newPassword });
  expect((await changeTo(`${officer.password} `)).body.message).toContain('other than the current');
  const replies = [await changeTo('long enough, surely'), await changeTo('long enough, surely')];
  expect(replies).toMatchObject([{ status: 200 }, { status: 200 }]);
  expect((await changeTo('another long one')).status).toBe(400);
});
