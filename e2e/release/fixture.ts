import { readFileSync } from 'node:fs';
import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import Database from 'better-sqlite3';
import { expect, onTestFinished } from 'vitest';
import type { Kind } from '@patrol/core';
import type { Entry } from '@/lib/services/store/outbox';
import { systemClock } from '@/lib/services/systemClock';
import type { SkipPlace } from '@/lib/services/work/commands/skipDrafts';
import { Caller } from '../../testkit/api/caller';
import { memoryVault, openNodePhone } from '../../testkit/phone/nodePhone';
import { freshDatabase, runSql, TEST_DATABASE_URL } from '../../testkit/server/database';
import { startServer } from '../../testkit/server/stillServer';
import { scratchFolder } from '../../testkit/scratch';

export const fixturePath = (...parts: string[]) =>
  join(fileURLToPath(new URL('.', import.meta.url)), '0.1.0', ...parts);

export const PHONES = ['officer', 'supervisor'] as const;
export type PhoneName = (typeof PHONES)[number];

type Queue = Pick<Entry, 'changeId' | 'kind' | 'id' | 'state' | 'error' | 'message'>[];
/** Keyed by kind and id, with a space between. */
type Records = Record<string, object>;

interface Answers {
  people: Record<
    PhoneName | 'colleague' | 'disabled',
    { id: string; email: string; password: string; token: string }
  >;
  server: { now: string; epoch: string; cursor: string };
  /** As a supervisor sees them. */
  records: Records;
  /** Those of which the officer sees other fields. */
  officerViews: Records;
  /** The text of each approved report, by id. */
  pdfs: Record<string, string>;
  /** By path. */
  replies: Record<string, object>;
  phones: Record<PhoneName, { token: string; pending: object; unsent: Queue; setAside: Queue }>;
  typing: { skipPlace: SkipPlace; clearingAlarmId: string; overlongReportId: string };
  /** What the phones' queues changed. Null is a deletion. */
  uploaded: Record<string, object | null>;
  uploadedTracks: Record<string, object>;
}

export const answers: Answers = JSON.parse(readFileSync(fixturePath('answers.json'), 'utf8'));

const now = () => Date.parse(answers.server.now);

async function copyOf(folder: string) {
  const dir = scratchFolder();
  await cp(fixturePath(folder), dir, { recursive: true });
  return dir;
}

async function loadPostgres(host: string) {
  const { url, drop } = await freshDatabase(host);
  onTestFinished(async () => void (await drop()));
  await runSql(url, readFileSync(fixturePath('postgres.sql'), 'utf8'));
  return url;
}

/** Today's server on a copy of the release's data, at the moment when that was frozen. */
export async function upgradeServer() {
  // What the first start stores must not take a stamp that the release gave to an upload.
  let earlyMs = 1;
  const server = await startServer({
    dataDir: await copyOf('server'),
    databaseUrl: TEST_DATABASE_URL && (await loadPostgres(TEST_DATABASE_URL)),
    now: () => now() - earlyMs,
    timeZone: 'UTC',
    companyName: 'Example Security',
  });
  earlyMs = 0;
  const as = (who: keyof Answers['people']) => new Caller(server.url, answers.people[who].token);
  return { ...server, as };
}

/** Today's app on a copy of the release's phone. Only the server's address in it is changed. */
export async function upgradePhone(who: PhoneName, url: string) {
  const dir = await copyOf(who);
  const db = new Database(join(dir, 'patrol.db'));
  const former = db.prepare('SELECT server FROM accounts').pluck().get();
  db.prepare('UPDATE accounts SET server = ?').run(url);
  db.prepare('UPDATE notes SET value = replace(value, ?, ?)').run(former, url);
  db.close();

  const vault = memoryVault();
  await vault.write(answers.phones[who].token);
  const device = await openNodePhone(dir, { vault, clock: { ...systemClock, now } });
  onTestFinished(() => device.close());
  return { ...device, session: device.phone.session! };
}

/** Rows as the release left them. They are read from a copy, since SQLite writes beside the file. */
export async function storedRows<Row>(who: PhoneName, query: string) {
  const db = new Database(join(await copyOf(who), 'patrol.db'));
  onTestFinished(() => void db.close());
  return db.prepare<[], Row>(query).all();
}

const KINDS_OF_RELEASE = new Set(Object.keys(answers.records).map((key) => key.split(' ')[0]));

/** All that a pull from the start gives, without the kinds that later releases add. */
export async function recordsSeenBy({ url, token }: Caller): Promise<Records> {
  const changes: { kind: Kind; id: string; record: object | null }[] = await new Caller(
    url,
    token,
  ).pull();
  const latest = new Map(
    changes
      .filter(({ kind }) => KINDS_OF_RELEASE.has(kind))
      .map(({ kind, id, record }) => [`${kind} ${id}`, record]),
  );
  return Object.fromEntries(
    [...latest].flatMap(([key, record]) => (record ? [[key, record]] : [])),
  );
}

export const idsOf = (kind: Kind, records: object) =>
  Object.keys(records).flatMap((key) =>
    key.startsWith(`${kind} `) ? key.split(' ').slice(1) : [],
  );

/** Every value and the length of every list must be as before. Objects may have gained fields. */
export const expectKept = (actual: unknown, before: unknown, label?: string) =>
  expect({ value: actual }, label).toMatchObject({ value: before });
