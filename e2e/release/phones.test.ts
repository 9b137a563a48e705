import { readFile } from 'node:fs/promises';
import { describe, expect, it } from 'vitest';
import type { Kind, LocationPoint } from '@patrol/core';
import type { Session } from '@/lib/services/phone';
import { unsentEntries } from '@/lib/services/store/outbox';
import { shiftPoints } from '@/lib/services/store/points';
import { getRecord } from '@/lib/services/store/records';
import { savedClearing } from '@/lib/services/work/commands/alarms';
import { readSkipDraft } from '@/lib/services/work/commands/skipDrafts';
import { readPending } from '@/lib/services/work/queries/pending';
import { typedContent } from '@/lib/services/work/queries/reports';
import { signIn, type Caller } from '../../testkit/api/caller';
import { restoreAndCheck, takeSnapshot } from '../../testkit/server/snapshot';
import {
  answers,
  expectKept,
  fixturePath,
  idsOf,
  PHONES,
  recordsSeenBy,
  storedRows,
  upgradePhone,
  upgradeServer,
} from './fixture';

const queueOn = ({ store }: Session) => store.read((tx) => unsentEntries(tx));

async function upgradeAll() {
  const server = await upgradeServer();
  const phones = {
    officer: await upgradePhone('officer', server.url),
    supervisor: await upgradePhone('supervisor', server.url),
  };
  return { server, phones };
}

/** Twice, since each phone's work changes what the other one holds. */
async function syncAll(sessions: Session[]) {
  for (const { sync } of [...sessions, ...sessions]) await sync.syncNow();
}

/** Versions follow the order of the uploads, and the server draws the ids of its own events. */
const asUploaded = (record: object, afresh: string[]): object =>
  JSON.parse(JSON.stringify(record), (key, value) => {
    if (key === 'updatedAt') return expect.any(String);
    if (value && afresh.includes(key)) return expect.anything();
    return value?.type === 'left_behind' ? { ...value, id: expect.any(String) } : value;
  });

async function expectUploaded(supervisor: Caller, afresh: string[] = []) {
  const expected = Object.entries({ ...answers.records, ...answers.uploaded }).flatMap(
    ([key, record]) =>
      record ? [[key, asUploaded(record, key in answers.uploaded ? afresh : [])] as const] : [],
  );
  const records = await recordsSeenBy(supervisor);
  expect(Object.keys(records).sort()).toEqual(expected.map(([key]) => key).sort());
  expectKept(records, Object.fromEntries(expected));
  for (const [path, track] of Object.entries(answers.uploadedTracks)) {
    expectKept(await supervisor.ok('GET', path), track, path);
  }
  for (const id of idsOf('photo', records)) {
    const taken = await readFile(fixturePath('officer', `${id}.jpg`));
    expect(await supervisor.ok('GET', `/photos/${id}`)).toEqual(taken);
  }
}

describe('a phone upgraded from 0.1.0', () => {
  it.each(PHONES)('keeps the %s signed in, with every record and unsent change', async (who) => {
    const { session } = await upgradePhone(who, (await upgradeServer()).url);
    expect(session).toMatchObject({
      signInState: 'signedIn',
      user: { id: answers.people[who].id },
    });
    expectKept(await queueOn(session), answers.phones[who].unsent);
    expectKept(await session.store.read(readPending), answers.phones[who].pending);

    type Row = { kind: Kind; id: string; body: string | null; sync_state: string };
    const rows = await storedRows<Row>(who, 'SELECT * FROM records');
    expect(rows.length).toBeGreaterThan(50);
    for (const { kind, id, body, sync_state: syncState } of rows) {
      const shown = await session.store.read((tx) => getRecord(tx, kind, id));
      expectKept(shown, body && { ...JSON.parse(body), syncState }, `${kind} ${id}`);
    }
  });

  it('keeps the track and what was being typed', async () => {
    const { store, photos } = (await upgradePhone('officer', (await upgradeServer()).url)).session;
    const rows = await storedRows<{ body: string }>(
      'officer',
      'SELECT body FROM points ORDER BY recorded_at',
    );
    const points = rows.map(({ body }): LocationPoint => JSON.parse(body));
    const kept = [];
    for (const shiftId of new Set(points.map((point) => point.shiftId))) {
      kept.push(...(await store.read((tx) => shiftPoints(tx, shiftId))));
    }
    expect(kept).toHaveLength(15);
    expectKept(kept, points);

    const { skipPlace, clearingAlarmId, overlongReportId } = answers.typing;
    const skip = await store.read((tx) => readSkipDraft(tx, skipPlace));
    expect(skip).toMatchObject({ reason: 'The dog is lo', photos: [{ lat: 51.5, lng: -0.12 }] });
    expect(await photos.uri(skip.photos[0]!.id)).not.toBeNull();
    expect(await store.read(savedClearing(clearingAlarmId).read)).toMatchObject({
      outcome: 'secured',
      narrative: 'Found the window op',
    });
    expect(await store.read(typedContent(overlongReportId).read)).toMatchObject({
      narrative: 'Too long. '.repeat(501),
    });
  });

  it('uploads its queue once, and keeps what was set aside', async () => {
    const { server, phones } = await upgradeAll();
    await syncAll(PHONES.map((who) => phones[who].session));
    await expectUploaded(server.as('supervisor'));
    for (const who of PHONES) {
      expectKept(await queueOn(phones[who].session), answers.phones[who].setAside);
    }

    // Fresh copies hold the whole queue again, as if every reply had been lost.
    const before = await recordsSeenBy(server.as('supervisor'));
    for (const who of PHONES) await syncAll([(await upgradePhone(who, server.url)).session]);
    expect(await recordsSeenBy(server.as('supervisor'))).toEqual(before);
  });

  it('brings back after a restore what it sent since the upgrade', async () => {
    const { server, phones } = await upgradeAll();
    const backup = await takeSnapshot(server.deps.db);
    await syncAll(PHONES.map((who) => phones[who].session));
    await restoreAndCheck(server.deps, backup);
    const sessions = [];
    for (const who of PHONES)
      sessions.push(await phones[who].signIn(server.url, answers.people[who]));
    await syncAll(sessions);
    const { email, password } = answers.people.supervisor;
    await expectUploaded(await signIn(server.url, email, password));
  });

  it('sends its changes again to a restored backup that 0.1.0 made', async () => {
    const { server, phones } = await upgradeAll();
    await syncAll(PHONES.map((who) => phones[who].session));
    // Upgraded on its own, the same backup has another key, and can check none of the seals.
    await restoreAndCheck(server.deps, await takeSnapshot((await upgradeServer()).deps.db));

    const sessions = [];
    for (const who of PHONES) {
      const session = await phones[who].signIn(server.url, answers.people[who]);
      const sent = await storedRows<{ change_id: string }>(
        who,
        `SELECT change_id FROM outbox WHERE state = 'done' AND op ->> 'type' IN ('alarm', 'review')`,
      );
      expect(sent).not.toEqual([]);
      expect((await queueOn(session)).map(({ changeId }) => changeId)).toEqual(
        expect.arrayContaining(sent.map((row) => row.change_id)),
      );
      sessions.push(session);
    }
    await syncAll(sessions);
    for (const [index, who] of PHONES.entries()) {
      expectKept(await queueOn(sessions[index]!), answers.phones[who].setAside);
    }
    const { email, password } = answers.people.supervisor;
    // With no seal to vouch for them, the server's own numbers and times are given afresh.
    await expectUploaded(await signIn(server.url, email, password), ['number', 'createdAt']);
  });
});
