import {
  assignmentInput,
  beatInput,
  checklistInput,
  checkpointInput,
  clientInput,
  closureInput,
  companyInput,
  excuseInput,
  excusePatrol,
  inRouteOrder,
  isPatrol,
  keysOf,
  LIMITS,
  newAssignment,
  parseOrRefuse,
  propertyInput,
  Refusal,
  requireStillAhead,
  scheduleInput,
  uncoveredInput,
  type AnyRecord,
  type Assignment,
  type AssignmentInput,
} from '@patrol/core';
import type { z } from 'zod';
import { sameData } from '@/lib/utils/sameData';
import type { Account } from '../../account';
import { refresh } from '../../store/copies';
import type { Tx } from '../../store/database';
import { unsentEntries, updateEntries } from '../../store/outbox';
import { findRecords, requireRecord } from '../../store/records';
import { enqueueAction, enqueue, parentsOf } from '../../sync/enqueue';
import { inBeatOrder } from '../queries/plan';

const INPUTS = {
  company: companyInput,
  client: clientInput,
  property: propertyInput,
  checkpoint: checkpointInput,
  checklist: checklistInput,
  assignment: assignmentInput,
  beat: beatInput,
  schedule: scheduleInput,
  closure: closureInput,
  uncovered: uncoveredInput,
};

/** What supervisors set up. Like all else it is written on the phone first. */
export type SetupKind = keyof typeof INPUTS;
export type SetupInput<K extends SetupKind> = z.input<(typeof INPUTS)[K]>;

/** Refuses what the property's route does not allow, and gives the checkpoints that must go first. */
async function checkRoute(tx: Tx, kind: SetupKind, record: AnyRecord): Promise<string[]> {
  const { propertyId } = keysOf(kind, record as never);
  if (!['checkpoint', 'assignment', 'schedule'].includes(kind) || !propertyId) return [];

  const checkpoints = await findRecords(tx, 'checkpoint', { propertyId });
  const route = checkpoints.filter(({ active, id }) => active && id !== record.id);
  if (kind === 'checkpoint') {
    if (route.length < LIMITS.checkpointsPerProperty) return [];
    const message = `A property has at most ${LIMITS.checkpointsPerProperty} checkpoints.`;
    throw new Refusal('too_many_checkpoints', message);
  }
  const visit = record as Assignment;
  if (kind === 'assignment' && !route.length && !visit.withdrawn && isPatrol(visit)) {
    throw new Refusal('no_checkpoints', 'Add a checkpoint to this property first.');
  }
  return route.filter(({ syncState }) => syncState === 'local').map(({ id }) => id);
}

export async function addSetup<K extends SetupKind>(
  tx: Tx,
  account: Account,
  kind: K,
  input: SetupInput<K>,
): Promise<string> {
  const id = account.newId();
  const fields = parseOrRefuse(INPUTS[kind as SetupKind], input);
  const { at } = account.clock.stamp();
  const record =
    kind === 'assignment'
      ? newAssignment(id, fields as AssignmentInput, at)
      : ({
          id,
          ...fields,
          ...(kind === 'beat' && { covers: [] }),
          createdAt: at,
          updatedAt: '',
        } as AnyRecord);
  await enqueue(tx, account, kind, record, { after: await checkRoute(tx, kind, record) });
  return id;
}

/** Only fields that differ are sent, so an edit never writes back stale values of the others. */
export async function changeSetup<K extends SetupKind>(
  tx: Tx,
  account: Account,
  kind: K,
  id: string,
  changes: Partial<SetupInput<K>>,
): Promise<void> {
  const current = await requireRecord(tx, kind, id);
  const wanted = parseOrRefuse(INPUTS[kind as SetupKind], { ...current, ...changes });
  const differences = Object.entries(wanted).filter(
    ([key, value]) => !sameData(value, current[key as keyof typeof current]),
  );
  if (!differences.length) return;
  if (kind === 'assignment') {
    requireStillAhead(current as Assignment, wanted as AssignmentInput, account.clock.now());
  }
  const fields = Object.fromEntries(differences);
  const edited = { ...current, ...fields };
  const after = await checkRoute(tx, kind, edited);

  const last = (await unsentEntries(tx, [id])).filter(({ state }) => state !== 'conflict').at(-1);
  const { op } = last ?? {};
  if (last && last.state !== 'sent' && (op?.type === 'put' || op?.type === 'patch')) {
    // The server has not taken the earlier edit, so this one corrects it.
    await updateEntries(tx, [last], {
      op:
        op.type === 'put'
          ? { type: 'put', record: { ...op.record, ...fields } }
          : { type: 'patch', fields: { ...(last.state === 'waiting' && op.fields), ...fields } },
      parents: parentsOf(kind, edited, after),
      ...{ changeId: account.newId(), state: 'waiting', error: null, message: null },
    });
    tx.touch('queued');
    return refresh(tx, account.user, [{ kind, id }]);
  }
  const base = last ? last.base : current.updatedAt;
  await enqueue(tx, account, kind, edited, { op: { type: 'patch', fields }, after, base });
}

export const createSetup = <K extends SetupKind>(
  account: Account,
  kind: K,
  input: SetupInput<K>,
): Promise<string> => account.store.write((tx) => addSetup(tx, account, kind, input));

export const editSetup = <K extends SetupKind>(
  account: Account,
  kind: K,
  id: string,
  changes: Partial<SetupInput<K>>,
): Promise<void> => account.store.write((tx) => changeSetup(tx, account, kind, id, changes));

export const excuseMiss = (account: Account, id: string, why: string): Promise<void> =>
  account.store.write(async (tx) => {
    const patrol = await requireRecord(tx, 'assignment', id);
    const { reason } = parseOrRefuse(excuseInput, { reason: why });
    const { at } = account.clock.stamp();
    excusePatrol(patrol, { reason, byName: account.user.displayName, at });
    const input = { reason, at, changeId: account.newId() };
    await enqueueAction(tx, account, 'patrol.excuse', patrol, input);
  });

export const appendCheckpoint = (
  account: Account,
  input: Omit<SetupInput<'checkpoint'>, 'order'>,
): Promise<string> =>
  account.store.write(async (tx) => {
    const others = await findRecords(tx, 'checkpoint', { propertyId: input.propertyId });
    const order = Math.max(0, ...others.map((other) => other.order)) + 1;
    return addSetup(tx, account, 'checkpoint', { ...input, order });
  });

/** The places keep their numbers, so only two records change, unless numbers were shared. */
async function swapPlaces(
  tx: Tx,
  account: Account,
  kind: 'checkpoint' | 'schedule',
  places: { id: string; order: number | null }[],
  ids: (string | undefined)[],
): Promise<void> {
  const [moved, neighbour] = ids.map((id) => places.find((place) => place.id === id));
  if (!moved || !neighbour) return;
  let order = -Infinity;
  for (const place of places) {
    order = Math.max(order + 1, place.order ?? 1);
    const taker = place === moved ? neighbour : place === neighbour ? moved : place;
    if (taker.order !== order) await changeSetup(tx, account, kind, taker.id, { order });
  }
}

/** Swaps a checkpoint with the one before (-1) or after (1) it in the route. */
export const moveCheckpoint = (account: Account, id: string, step: -1 | 1): Promise<void> =>
  account.store.write(async (tx) => {
    const { propertyId } = await requireRecord(tx, 'checkpoint', id);
    const checkpoints = await findRecords(tx, 'checkpoint', { propertyId });
    const route = checkpoints.filter(({ active }) => active).sort(inRouteOrder);
    const from = route.findIndex((checkpoint) => checkpoint.id === id);
    await swapPlaces(tx, account, 'checkpoint', route, [id, route[from + step]?.id]);
  });

/** It takes the last place at once, so that the order is the same before and after a sync. */
export const appendSchedule = (account: Account, input: SetupInput<'schedule'>): Promise<string> =>
  account.store.write(async (tx) => {
    const others = await findRecords(tx, 'schedule', { parentId: input.beatId });
    const order = Math.max(0, ...others.map((other) => other.order ?? 0)) + 1;
    return addSetup(tx, account, 'schedule', { ...input, order });
  });

/** Two schedules of a beat change places in its driving order. */
export const swapSchedules = (account: Account, id: string, otherId: string): Promise<void> =>
  account.store.write(async (tx) => {
    const { beatId } = await requireRecord(tx, 'schedule', id);
    const stops = (await findRecords(tx, 'schedule', { parentId: beatId })).sort(inBeatOrder);
    await swapPlaces(tx, account, 'schedule', stops, [id, otherId]);
  });
