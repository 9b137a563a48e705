import { randomUUID } from 'node:crypto';
import { MINUTE, offsetM, tagHash, tagName, tagProof, type Checkpoint } from '@patrol/core';
import { expect, test } from 'vitest';
import type { Session } from '@/lib/services/phone';
import { checkIn, finishPatrol } from '@/lib/services/work/commands/patrols';
import { editSetup } from '@/lib/services/work/commands/setup';
import { startShift } from '@/lib/services/work/commands/shifts';
import { setTag } from '@/lib/services/work/commands/tags';
import { scanTag } from '@/lib/services/work/commands/tagScans';
import { pdfText } from '../../testkit/pdfText';
import { restoreAndCheck, takeSnapshot } from '../../testkit/server/snapshot';
import { codesOnSheet, download } from '../../testkit/tags';
import { fixAt, heldOn, startCompany } from './rig';

async function tagged() {
  const company = await startCompany();
  const { api, property, officer, checkpoints, phone } = company;
  const desk = await phone(api.user);
  const print = ({ id, propertyId }: Checkpoint) =>
    download(desk.session, `/properties/${propertyId}/tags?checkpointId=${id}`);
  async function giveTag(checkpoint: Checkpoint) {
    await setTag(desk.session, checkpoint.id, true);
    return (await codesOnSheet(await print(checkpoint)))[0]!;
  }
  const door = checkpoints[0]!;
  const code = await giveTag(door);
  const patrol = await api.assignPatrol(property, officer);
  const { session } = await phone();
  await startShift(session);
  async function uploaded() {
    await session.sync.syncNow();
    return api.all('scan');
  }
  return { ...company, desk, session, patrol, door, code, print, giveTag, uploaded };
}

const allOn = (session: Session) =>
  session.store.read(async (tx) =>
    JSON.stringify([await tx.all('SELECT * FROM records'), await tx.all('SELECT * FROM outbox')]),
  );

test('a printed tag counts offline with no fix, and its code is stored nowhere in the clear', async () => {
  const { server, desk, session, patrol, door, code, checkpoints, print, uploaded } =
    await tagged();
  expect(code).toMatch(/^PATROL:[\dA-F]{32}$/);
  const label = await pdfText(await print(door));
  expect(label).toContain(`${door.label} Test Warehouse`);
  expect(label).toContain(`Tag ${tagName(tagHash(code))}`);

  await scanTag(session, patrol.id, code, null);
  const offline = await allOn(session);
  expect(await uploaded()).toMatchObject([
    { counted: true, proof: 'tag', lat: null, distanceM: null, flags: [] },
  ]);
  await desk.session.sync.pull();
  const { db } = server.deps;
  const rows = [
    await db.selectFrom('records').selectAll().execute(),
    await db.selectFrom('history').selectAll().execute(),
  ];
  const stored = [offline, await allOn(session), await allOn(desk.session), JSON.stringify(rows)];
  for (const text of stored) expect(text).not.toContain(code.slice(-32));
  expect((await heldOn(session, 'checkpoint', { id: door.id }))[0]).not.toHaveProperty('seal');

  await checkIn(session, patrol.id, checkpoints[1]!.id, fixAt(session, checkpoints[1]!));
  await finishPatrol(session, patrol.id, 'Called away');
  await session.sync.syncNow();
  const [report] = await heldOn(session, 'report');
  const proof = await pdfText(await download(session, `/reports/${report!.id}/pdf`));
  expect(proof).toMatch(/By tag, no position.*By position, 0 m/);
});

test('a position in range still counts at a checkpoint with a tag', async () => {
  const { session, patrol, door, uploaded } = await tagged();
  await checkIn(session, patrol.id, door.id, fixAt(session, door));
  expect(await uploaded()).toMatchObject([{ counted: true, proof: 'position', flags: [] }]);
});

test('a wrong tag says whose it is only if the officer may know, and starts nothing', async () => {
  const { api, officer, session, patrol, door, code, giveTag } = await tagged();
  const other = await api.addSite({ name: 'Mill', checkpoints: 1 });
  const foreign = await giveTag(other.checkpoints[0]!);
  await giveTag(door);
  const refusal = async (text: string) => {
    await session.sync.pull();
    return scanTag(session, patrol.id, text, null).catch((error: Error) => error.message);
  };
  expect(await refusal('https://example.com')).toBe('This is not a patrol tag.');
  expect(await refusal(foreign)).toMatch(/^This tag is not one of this patrol/);
  await api.assignPatrol(other.property, officer);
  expect(await refusal(foreign)).toBe('This tag belongs to Checkpoint 1 at Mill.');
  expect(await refusal(code)).toBe('This is an old tag of Checkpoint 1, and no longer counts.');
  expect(await heldOn(session, 'assignment', { id: patrol.id })).toMatchObject([
    { startedAt: null },
  ]);
});

test('the phone refuses a tag against a good fix far away, but not against a poor one', async () => {
  const { session, patrol, door, code, uploaded } = await tagged();
  const far = fixAt(session, offsetM(door, door.radiusM + 310, 0));
  await expect(scanTag(session, patrol.id, code, far)).rejects.toThrow('but your position is');
  await scanTag(session, patrol.id, code, { ...far, accuracyM: 200 });
  await expect(scanTag(session, patrol.id, code, null)).rejects.toThrow('already checked in');
  expect(await uploaded()).toMatchObject([{ counted: true, proof: 'tag' }]);
});

test('the server judges a tag again', async () => {
  const { api, officer, session, patrol, door, code } = await tagged();
  await session.sync.syncNow();
  const caller = await api.as(officer);
  async function judged(fields: object, proofFor = (id: string) => tagProof(code, id)) {
    const id = randomUUID();
    const scan = { assignmentId: patrol.id, checkpointId: door.id, tagProof: proofFor(id) };
    const record = { ...scan, scannedAt: session.clock.stamp().at, ...fields };
    await caller.post('/sync', { changes: [{ changeId: id, kind: 'scan', id, record }] });
    return (await api.all('scan')).find((stored) => stored.id === id);
  }
  const outside = (metres: number, accuracyM = 5) => ({
    ...offsetM(door, door.radiusM + metres, 0),
    accuracyM,
  });
  const fault = (flag: string) => ({ counted: false, flags: expect.arrayContaining([flag]) });

  expect(await judged(outside(299))).toMatchObject({ counted: true, proof: 'tag' });
  expect(await judged(outside(301))).toMatchObject(fault('far_from_tag'));
  expect(await judged(outside(301, 51))).toMatchObject({ counted: true, proof: 'tag' });
  // Neither the hash that phones hold nor another scan's proof stands in for the code.
  expect(await judged({}, (id) => tagProof(tagHash(code), id))).toMatchObject(fault('wrong_tag'));
  const copied = () => tagProof(code, randomUUID());
  expect(await judged({}, copied)).toMatchObject(fault('wrong_tag'));
  expect(await judged(outside(0), copied)).toMatchObject({ counted: true, proof: 'position' });
  expect(await judged({ tagProof: undefined })).toBeUndefined();
});

test.for([
  ['before', { counted: true, flags: ['tag_since_replaced'] }],
  ['after', { counted: false, flags: ['tag_replaced', 'no_position'] }],
] as const)('an old tag is scanned offline %s its replacement', async ([when, verdict]) => {
  const { session, patrol, door, code, giveTag, pass, uploaded } = await tagged();
  const steps = [() => scanTag(session, patrol.id, code, null), () => giveTag(door)];
  for (const step of when === 'before' ? steps : steps.reverse()) {
    await pass(MINUTE);
    await step();
  }
  expect(await uploaded()).toMatchObject([verdict]);
});

test('a tag outlives an edit and a restore from before it, and can be removed', async () => {
  const { server, desk, checkpoints, print, giveTag } = await tagged();
  const yard = checkpoints[1]!;
  const backup = await takeSnapshot(server.deps.db);
  const code = await giveTag(yard);
  await editSetup(desk.session, 'checkpoint', yard.id, { label: 'Yard' });
  await desk.session.sync.syncNow();
  await restoreAndCheck(server.deps, backup);
  await (await desk.signIn()).sync.syncNow();
  expect(await codesOnSheet(await print(yard))).toEqual([code]);

  await setTag(desk.session, yard.id, false);
  await expect(print(yard)).rejects.toThrow('Give a checkpoint a tag first.');
});
