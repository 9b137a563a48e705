import { once } from 'node:events';
import {
  closeSync,
  existsSync,
  openSync,
  readdirSync,
  readFileSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { join } from 'node:path';
import { distanceM, inRouteOrder, type ConfigReply } from '@patrol/core';
import Database from 'better-sqlite3';
import { expect, onTestFinished, test } from 'vitest';
import { version } from '../../package.json';
import { Api } from '../../testkit/api/api';
import { send } from '../../testkit/api/http';
import { scratchFolder } from '../../testkit/scratch';
import { patrolCommand, printedSignIns } from './patrol';
import { Uploads } from './uploads';

const patrol = patrolCommand();

/** A port of the test's own, where whoever connects is hung up on. */
async function occupiedPort(): Promise<number> {
  const listener = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  onTestFinished(() => void listener.close());
  await once(listener, 'listening');
  return (listener.address() as AddressInfo).port;
}

async function expectFailure(args: string[], reason: string, env?: Record<string, string>) {
  const { code, stderr } = await patrol.run(args, { env });
  expect(stderr).toContain(reason);
  expect(stderr).not.toMatch(/^\s+at /m);
  expect(code).toBe(1);
  return stderr;
}

test('--version gives the version, and --help every command', async () => {
  expect((await patrol.run(['--version'])).stdout).toBe(`${version}\n`);
  expect((await patrol.run(['--help'])).stdout).toMatch(
    /serve.*add-supervisor.*backup.*restore.*new-epoch/s,
  );
});

test('the first password is printed once, and stays good after a restart', async () => {
  const { server, api, data } = await patrol.serveNew();
  expect(server.url).toMatch(/^http:\/\/127\.0\.0\.1:/);
  expect(api.user).toMatchObject({ role: 'supervisor', passwordWasPrinted: true });
  expect(await server.stop()).toBe(0);

  const again = await patrol.serve([], { env: { PATROL_DATA: data } });
  expect(printedSignIns(again.output())).toEqual([]);
  expect((await Api.signIn(again.url, api.user)).user.id).toBe(api.user.id);
});

test('data is private to its owner, and the log holds no token, password or position', async () => {
  const { server, api, data } = await patrol.serveNew({ env: { PATROL_LOG_LEVEL: 'debug' } });
  await (await Uploads.begin(api)).oneOfEach(api);
  const names = ['.', ...readdirSync(data, { recursive: true, encoding: 'utf8' })];
  expect(names.filter((name) => statSync(join(data, name)).mode & 0o077)).toEqual([]);

  await server.stop();
  const log = server.output().split('Serving at')[1];
  for (const secret of [api.token, api.user.password, '51.5']) expect(log).not.toContain(secret);
});

test('a start that fails says why, and uses up no first password', async () => {
  const data = scratchFolder();
  const port = String(await occupiedPort());
  await expectFailure(['serve', '--data', data, '--port', port], `Port ${port} is in use`);

  expect(printedSignIns((await patrol.serve(['--data', data])).output())).toHaveLength(1);
  await expectFailure(['serve', '--data', data, '--port', '0'], 'A server is using');
});

test('a data folder or database that cannot be used is named, but not its password', async () => {
  const folder = scratchFolder();
  const serveIn = (data: string) => ['serve', '--port', '0', '--data', data];
  writeFileSync(join(folder, 'patrol.db'), 'This is not a database. '.repeat(100));
  await expectFailure(serveIn(folder), 'damaged');
  await expectFailure(serveIn(join(folder, 'patrol.db')), 'must be a folder');

  const DATABASE_URL = `postgres://patrol:secret@127.0.0.1:${await occupiedPort()}/patrol`;
  const message = await expectFailure(serveIn(folder), 'DATABASE_URL', { DATABASE_URL });
  expect(message).not.toContain('secret');
  await expectFailure(['backup', scratchFolder()], 'pg_dump', { DATABASE_URL });
});

test('a database that a newer version has migrated is refused', async () => {
  const { server, data } = await patrol.serveNew();
  await server.stop();
  new Database(join(data, 'patrol.db'))
    .exec("insert into kysely_migration values ('999-later', '2199-01-01T00:00:00Z')")
    .close();
  await expectFailure(['serve', '--port', '0', '--data', data], 'A newer version');
});

test.each([
  ['--port', '80a', 'from 1 to 65535'],
  ['--time-zone', 'Mars/Olympus', 'Europe/London'],
  ['--tiles', 'tiles.example.com', '{z}/{x}/{y}'],
  ['--trust-proxy', 'true', 'loopback'],
])('%s %s is refused with an example', async (flag, value, example) => {
  await expectFailure(['serve', '--port', '0', flag, value], example);
});

test('add-supervisor works beside a running server, and refuses bad input', async () => {
  const { server, data } = await patrol.serveNew();
  const add = (email: string, stdin?: string) => {
    const args = ['add-supervisor', '--data', data, '--name', 'Zoë Test', '--email', email];
    return patrol.run(stdin === undefined ? args : [...args, '--password-stdin'], { stdin });
  };

  const [generated] = printedSignIns((await add(' Second@Example.com ')).stdout);
  expect((await Api.signIn(server.url, generated!)).user).toMatchObject({
    email: 'second@example.com',
    displayName: 'Zoë Test',
    role: 'supervisor',
  });

  const chosen = { email: 'third@example.com', password: 'a long pass phrase' };
  expect((await add(chosen.email, `${chosen.password}\r\n\r\n`)).stdout).not.toContain(
    chosen.password,
  );
  const third = await Api.signIn(server.url, chosen);

  expect(third.user.passwordWasPrinted).toBeUndefined();
  expect((await add('dave@gmail,com')).stderr).toContain('such as name@example.com');
  expect((await add('fourth@example.com', 'short')).stderr).toContain('at least 10');
  expect((await add('fourth@example.com', 'two lines\nof text')).stderr).toContain('one line');
  expect(await third.all('user')).toHaveLength(3);
});

test('add-supervisor is the way back into an account that exists, even a disabled one', async () => {
  const { server, api, data } = await patrol.serveNew();
  const { id, email } = await api.addUser();
  await api.patch(`/users/${id}`, { active: false });
  const { stdout } = await patrol.run([
    'add-supervisor',
    '--data',
    data,
    '--name',
    'Any',
    '--email',
    email,
  ]);
  const { user } = await Api.signIn(server.url, printedSignIns(stdout)[0]!);
  expect(user).toMatchObject({ id, role: 'supervisor', active: true, passwordWasPrinted: true });
});

test('a first start under systemd prints no password to the journal', async () => {
  const [data, journal] = [scratchFolder(), join(scratchFolder(), 'journal')];
  const stdout = openSync(journal, 'w');
  onTestFinished(() => closeSync(stdout));
  const { dev, ino } = statSync(journal, { bigint: true });
  patrol.launch(['serve', '--port', '0', '--data', data], {
    stdout,
    env: { JOURNAL_STREAM: `${dev}:${ino}` },
  });
  await expect.poll(() => readFileSync(journal, 'utf8')).toContain('Serving at');
  expect(readFileSync(journal, 'utf8')).toContain('patrol add-supervisor');
  expect(readFileSync(journal, 'utf8')).not.toContain('Password:');
});

test.each([
  ['by default', undefined, 200],
  ['unless told to trust none', 'none', 429],
])('a proxy on this machine tells a stranger from the owner %s', async (_, trusted, status) => {
  const { server, api } = await patrol.serveNew({ env: { PATROL_TRUST_PROXY: trusted } });
  const attempt = (password: string, from: string) =>
    send(`${server.url}/auth/sign-in`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', 'x-forwarded-for': from },
      body: JSON.stringify({ email: api.user.email, password }),
    });
  await Promise.all(Array.from({ length: 10 }, () => attempt('wrong', '192.0.2.1')));
  expect((await attempt(api.user.password, '192.0.2.2')).status).toBe(status);
});

test('the demo offers sign-ins and a patrol due now, and touches no real data', async () => {
  const [data, temporary] = [join(scratchFolder(), 'data'), scratchFolder()];
  const tiles = { url: 'https://tiles.example.com/{z}/{x}/{y}.png', attribution: 'Example' };
  const server = await patrol.serve(
    ['--demo', '--data', data, '--tiles', tiles.url, '--tiles-credit', tiles.attribution],
    { env: { TMPDIR: temporary, DATABASE_URL: 'never read' } },
  );
  const { bytes } = await send(`${server.url}/config`, { method: 'GET' });
  const config: ConfigReply = JSON.parse(bytes.toString());
  expect(config).toMatchObject({ demo: true, tiles });

  const officer = await Api.signIn(server.url, config.demoAccounts[0]!);
  expect((await officer.as(config.demoAccounts[1]!)).user.role).toBe('supervisor');
  const due = (await officer.all('assignment')).find((p) => Date.parse(p.dueFrom) <= Date.now());
  expect(due).toMatchObject({ status: 'assigned', officerId: officer.user.id });
  const route = (await officer.all('checkpoint'))
    .filter(({ propertyId }) => propertyId === due!.propertyId)
    .sort(inRouteOrder);
  const legs = route.slice(1).map((stop, index) => distanceM(route[index]!, stop));
  expect(legs.map((metres) => metres >= 60 && metres <= 100)).toEqual([true, true, true]);

  expect(await server.stop('SIGINT')).toBe(0);
  expect([existsSync(data), readdirSync(temporary)]).toEqual([false, []]);
});
