import { Refusal, toInstant, type Change, type Instant, type Kind, type User } from '@patrol/core';
import { changeUser } from '../accounts/users';
import { changeAlarm } from '../alarms/rules';
import { changeAssignment } from '../patrols/rules';
import { changeScan } from '../patrols/scans';
import type { Ledger } from '../records/ledger';
import type { ChangeRule } from '../records/rule';
import { changeReport } from '../reports/rules';
import { changeShift } from '../shifts/rules';
import { changeCheckpoint, changeClient, changeProperty } from '../sites/rules';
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
  ledger: Ledger,
  user: User,
  change: Change,
  receipts: Receipts,
): Promise<Instant> {
  const earlier = receipts.find(change);
  if (earlier) return earlier;
  await ledger.attempt(() => RULES[change.kind](ledger, user, change));
  const entry = await ledger.entry(change.kind, change.id);
  const updatedAt = toInstant(entry?.stamp ?? ledger.counters.stamp);
  receipts.add(change, updatedAt);
  return updatedAt;
}
