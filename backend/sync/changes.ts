import { Refusal, toInstant, type Change, type Instant, type Kind, type User } from '@patrol/core';
import { changeUser } from '../features/accounts/users';
import { changeAlarm } from '../features/alarms/rules';
import { changeAssignment } from '../features/patrols/rules';
import { changeScan } from '../features/patrols/scans';
import type { Writer } from '../records/writer';
import type { ChangeRule } from '../records/rule';
import { changeReport } from '../features/reports/rules';
import { changeShift } from '../features/shifts/rules';
import { changeCheckpoint, changeClient, changeProperty } from '../features/sites/rules';
import type { Receipts } from './receipts';

const RULES: Record<Kind, ChangeRule> = {
  user: changeUser,
  client: changeClient,
  property: changeProperty,
  checkpoint: changeCheckpoint,
  shift: changeShift,
  assignment: changeAssignment,
  scan: changeScan,
  alarm: changeAlarm,
  report: changeReport,
  photo: () => Promise.reject(new Refusal('forbidden', 'Upload photos through POST /photos.')),
};

/** Applies a change unless it was applied before, and gives the version that it made. */
export async function applyChange(
  writer: Writer,
  user: User,
  change: Change,
  receipts: Receipts,
): Promise<Instant> {
  const earlier = receipts.find(change);
  if (earlier) return earlier;
  await writer.attempt(() => RULES[change.kind](writer, user, change));
  const entry = await writer.entry(change.kind, change.id);
  const updatedAt = toInstant(entry?.stamp ?? writer.counters.stamp);
  receipts.add(change, updatedAt);
  return updatedAt;
}
