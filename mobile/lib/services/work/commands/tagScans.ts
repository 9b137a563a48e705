import {
  countedScans,
  describeDistance,
  fixFault,
  isTagCode,
  judgeScan,
  parseOrRefuse,
  Refusal,
  tagHash,
  tagProof,
  tagScanInput,
  type Assignment,
  type Checkpoint,
  type Scan,
} from '@patrol/core';
import type { Account } from '../../account';
import type { DeviceFix } from '../../ports';
import type { Tx } from '../../store/database';
import { findRecords, getRecord } from '../../store/records';
import { enqueue } from '../../sync/enqueue';
import { runningPatrol } from './patrols';
import { momentOnShift } from './shifts';
import { whereabouts } from './track';

const wrongTag = (why: string): Refusal => new Refusal('invalid', why);

/** The phone holds only the checkpoints that its officer may know, so it names no others. */
async function checkpointOf(tx: Tx, patrol: Assignment, code: string): Promise<Checkpoint> {
  if (!isTagCode(code)) throw wrongTag('This is not a patrol tag.');
  const hash = tagHash(code);
  const isIts = ({ tag, formerTags = [] }: Checkpoint): boolean =>
    [tag, ...formerTags].some((it) => it?.hash === hash);
  const owner =
    (await findRecords(tx, 'checkpoint', { propertyId: patrol.propertyId })).find(isIts) ??
    (await findRecords(tx, 'checkpoint')).find(isIts);
  if (!owner) {
    throw wrongTag('This tag is not one of this patrol. If it is new, sync and scan it again.');
  }
  if (owner.propertyId !== patrol.propertyId) {
    const site = await getRecord(tx, 'property', owner.propertyId);
    throw wrongTag(`This tag belongs to ${owner.label} at ${site?.name ?? 'another property'}.`);
  }
  if (owner.tag?.hash !== hash) {
    throw wrongTag(`This is an old tag of ${owner.label}, and no longer counts.`);
  }
  if (!patrol.checkpointIds?.includes(owner.id)) {
    throw wrongTag(`This tag belongs to ${owner.label}, which is not part of this patrol.`);
  }
  return owner;
}

/** Checks in at whichever checkpoint of the route has this tag. A refused tag starts no patrol. */
export const scanTag = (
  account: Account,
  assignmentId: string,
  code: string,
  fix: DeviceFix | null,
): Promise<Scan> =>
  account.store.write(async (tx) => {
    const { shiftId, at, ...clockFacts } = await momentOnShift(tx, account);
    const patrol = await runningPatrol(tx, account, assignmentId);
    const { id: checkpointId, label, lat, lng, radiusM } = await checkpointOf(tx, patrol, code);
    const scans = await findRecords(tx, 'scan', { parentId: assignmentId });
    if (countedScans(account.user.id, scans).has(checkpointId)) {
      throw wrongTag(`This tag belongs to ${label}, where you have already checked in.`);
    }

    const id = account.newId();
    const dated = fix && account.clock.dateFix(fix);
    const usable = fix && !fixFault(dated, account.clock.device.now());
    const checkedAgainst = { lat, lng, radiusM };
    const input = parseOrRefuse(tagScanInput, {
      ...{ assignmentId, checkpointId, shiftId, ...clockFacts, checkedAgainst, scannedAt: at },
      ...(usable && whereabouts(fix)),
      ...(usable && dated?.redatedMs && { redatedMs: dated.redatedMs }),
      tagProof: tagProof(code, id),
    });
    const verdict = judgeScan(input, checkedAgainst, 'current');
    if (!verdict.counted) {
      const away = describeDistance(verdict.distanceM ?? 0);
      throw wrongTag(`This tag belongs to ${label}, but your position is ${away} from there.`);
    }

    const record: Scan = { id, ...input, ...verdict, userId: account.user.id, updatedAt: '' };
    await enqueue(tx, account, 'scan', record, {
      after: [shiftId, checkpointId, patrol.propertyId],
    });
    return record;
  });
