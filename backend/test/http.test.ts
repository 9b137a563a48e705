import { randomUUID } from 'node:crypto';
import { readdirSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { configReply, LIMITS } from '@patrol/core';
import { Caller } from '../../testkit/api/caller';
import { startCompany } from '../../testkit/api/company';
import { startServer } from '../../testkit/server/stillServer';
import { scratchFolder } from '../../testkit/scratch';
import { jpeg } from '../../testkit/jpeg';
import { ORIGIN } from '../../testkit/api/api';

const GZIP = { 'content-type': 'application/json', 'content-encoding': 'gzip' };

describe('the API', () => {
  test('takes and gives gzip', async () => {
    const company = await startCompany();
    const body = gzipSync(
      JSON.stringify({ changes: [company.report({ narrative: 'x'.repeat(2000) })] }),
    );
    const reply = await company.officer.send('POST', '/sync', { body, headers: GZIP });
    expect(reply.body.results).toMatchObject([{ status: 'applied' }]);
    expect(reply.headers.get('content-encoding')).toBe('gzip');
    const broken = await company.officer.send('POST', '/sync', {
      body: body.subarray(0, 50),
      headers: GZIP,
    });
    expect(broken.status).toBe(400);
  });

  test('takes a request that is at every limit', async () => {
    const company = await startCompany();
    const { id: shiftId, userId } = await company.startShift();
    const fix = { shiftId, userId, recordedAt: company.at(), ...ORIGIN };
    const json = JSON.stringify({
      changes: Array.from({ length: 500 }, () => company.report()),
      points: Array.from({ length: 5000 }, () => ({ id: randomUUID(), ...fix })),
    });
    const body = gzipSync(json.padEnd(LIMITS.jsonBytes));
    const reply = await company.officer.send('POST', '/sync', { body, headers: GZIP });
    expect(reply.body.points).toEqual({ received: 5000, rejected: [] });
    expect(await company.officer.all('report')).toHaveLength(500);
  });

  test('names the limit that a request is past, and stores none of it', async () => {
    const company = await startCompany();
    const { officer } = company;
    const changes = Array.from({ length: 501 }, () => company.report());
    const huge = Buffer.alloc(LIMITS.jsonBytes + 1, ' ');
    const bomb = Buffer.concat(Array(20).fill(gzipSync(huge)));
    const json = { 'content-type': 'application/json' };
    for (const [reply, status, words] of [
      [await officer.call('POST', '/sync', { changes }), 400, '500 changes'],
      [await officer.call('POST', '/sync', { points: Array(5001).fill({}) }), 400, '5000 points'],
      [await officer.send('POST', '/sync', { body: bomb, headers: GZIP }), 413, '16 MB'],
      [await officer.send('POST', '/sync', { body: huge, headers: json }), 413, '16 MB'],
    ] as const) {
      expect(reply).toMatchObject({ status, body: { message: expect.stringContaining(words) } });
    }
    expect(await officer.all('report')).toEqual([]);
  });

  test('answers an unknown or broken path with a JSON error', async () => {
    const { stranger } = await startServer();
    expect(await stranger.call('POST', '/nothing', {})).toMatchObject({
      status: 404,
      body: { error: 'not_found' },
    });
    expect(await stranger.call('GET', '/photos/%zz')).toMatchObject({
      status: 400,
      body: { error: 'invalid' },
    });
  });

  test('describes itself', async () => {
    const { stranger } = await startServer();
    expect(configReply.parse(await stranger.ok('GET', '/config')).demo).toBe(false);
    const { paths } = await stranger.ok('GET', '/openapi.json');
    const { schema } = paths['/checkpoints'].post.requestBody.content['application/json'];
    expect(schema.properties.radiusM).toMatchObject({ minimum: 10, maximum: 200 });
  });
});

describe('storage on SQLite', () => {
  test('is durable, private to its owner, and there after a restart', async () => {
    const options = { dataDir: join(scratchFolder(), 'data'), databaseUrl: undefined };
    const company = await startCompany(options);
    const report = await company.officer.apply(company.report());
    await company.officer.upload(
      { id: randomUUID(), reportId: report.id, takenAt: company.at() },
      await jpeg(),
    );
    const { rows } = await sql`select * from pragma_journal_mode, pragma_synchronous`.execute(
      company.server.deps.db,
    );
    expect(rows).toEqual([{ journal_mode: 'wal', synchronous: 2 }]);
    for (const name of [
      '.',
      ...readdirSync(options.dataDir, { recursive: true, encoding: 'utf8' }),
    ]) {
      expect(statSync(join(options.dataDir, name)).mode & 0o077, name).toBe(0);
    }
    await company.server.close();
    const { url } = await startServer(options);
    expect(await new Caller(url, company.officer.token).all('report')).toEqual([report]);
  });

  test('acknowledges nothing when it is full, logs no secret, and recovers with nothing stale', async () => {
    const lines: string[] = [];
    const logger = { level: 'trace', stream: { write: (line: string) => lines.push(line) } };
    const company = await startCompany({ databaseUrl: undefined, logger });
    const { officer, server } = company;
    const shift = await company.startShift();
    const fix = {
      shiftId: shift.id,
      userId: officer.id,
      ...ORIGIN,
      lat: 51.987654,
      recordedAt: company.at(),
    };
    const points = Array.from({ length: 500 }, () => ({ id: randomUUID(), ...fix }));
    const changes = Array.from({ length: 50 }, () => company.report({ status: 'submitted' }));

    await sql`pragma max_page_count = 1`.execute(server.deps.db);
    for (const body of [{ changes }, { points }]) {
      expect(await officer.call('POST', '/sync', body)).toMatchObject({
        status: 507,
        body: { error: 'storage_full' },
      });
    }
    expect(await officer.all('report')).toEqual([]);
    expect((await officer.call('GET', '/health')).status).toBe(507);
    expect(lines.join()).toContain('SQLITE_FULL');
    for (const secret of [officer.token, officer.password, '51.98'])
      expect(lines.join()).not.toContain(secret);

    await sql`pragma max_page_count = 100000`.execute(server.deps.db);
    expect((await officer.ok('POST', '/sync', { changes, points })).points.received).toBe(500);
    expect((await officer.all('report')).at(-1).number).toBe(50);
    expect((await officer.call('GET', '/health')).status).toBe(200);
  });
});

test('the web app is served with its policy, its caching and a page for any address', async () => {
  const webRoot = scratchFolder();
  const bundle = `index-${'0a'.repeat(16)}.js`;
  writeFileSync(join(webRoot, 'index.html'), '<title>App</title>');
  writeFileSync(join(webRoot, bundle), 'plain');
  writeFileSync(join(webRoot, `${bundle}.gz`), gzipSync('packed'));
  const tiles = { url: 'https://{s}.tiles.example.com/{z}/{x}/{y}.png', attribution: '' };
  const { stranger } = await startServer({ webRoot, tiles });

  for (const path of ['/', '/patrol/42']) {
    const page = await stranger.send('GET', path, { headers: { accept: 'text/html' } });
    expect([page.status, `${page.body}`]).toEqual([200, '<title>App</title>']);
    expect(page.headers.get('cache-control')).toBe('no-cache');
    const policy = page.headers.get('content-security-policy');
    expect(policy).toContain("img-src 'self' blob: data: https://*.tiles.example.com");
    expect(policy).toContain("'wasm-unsafe-eval'");
    expect(policy).not.toContain('upgrade-insecure-requests');
  }
  const script = await stranger.call('GET', `/${bundle}`);
  expect(`${script.body}`).toBe('packed');
  expect(script.headers.get('cache-control')).toContain('immutable');
  expect((await stranger.call('GET', '/missing.js')).body.error).toBe('not_found');
  expect((await stranger.call('GET', '/health')).headers.has('content-security-policy')).toBe(
    false,
  );
});
