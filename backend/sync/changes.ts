import {
  changeInput,
  idField,
  parseOrRefuse,
  Refusal,
  toInstant,
  type Change,
  type ChangeResult,
  type Instant,
  type Kind,
  type User,
} from '@patrol/core';
import { showRecord } from '../access/views';
import { changeUser } from '../accounts/users';
import { changeAlarm } from '../alarms/rules';
import { changeAssignment } from '../patrols/rules';
import { changeScan } from '../patrols/scans';
import type { Ledger } from '../records/ledger';
import type { ChangeRule } from '../records/rule';
import { changeReport } from '../reports/rules';
import { changeShift } from '../shifts/rules';
import { changeCheckpoint, changeClient, changeProperty } from '../sites/rules';
import { Receipts } from './receipts';
import { textField } from './unparsed';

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

const REFERENCES: [field: string, kind: Kind][] = [
  ['propertyId', 'property'],
  ['checkpointId', 'checkpoint'],
  ['assignmentId', 'assignment'],
];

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

/** Reads in a few queries what the rules would otherwise ask for one by one. */
async function preload(ledger: Ledger, changes: Change[]): Promise<void> {
  const wanted = new Map<Kind, string[]>();
  const want = (kind: Kind, id: string): unknown =>
    wanted.get(kind)?.push(id) ?? wanted.set(kind, [id]);
  for (const { kind, id, record } of changes) {
    want(kind, id);
    for (const [field, parentKind] of REFERENCES) {
      const parentId = record?.[field] ? idField.safeParse(record[field]).data : undefined;
      if (parentId) want(parentKind, parentId);
    }
  }
  for (const [kind, ids] of wanted) await ledger.preload(kind, ids);
}

function asRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  throw error;
}

function parseChange(item: unknown): Change | Refusal {
  try {
    return parseOrRefuse(changeInput, item);
  } catch (error) {
    return asRefusal(error);
  }
}

const refused = ({ code, message }: Refusal): Omit<ChangeResult, 'changeId'> => ({
  status: code === 'conflict' ? 'conflict' : 'rejected',
  error: code,
  message,
});

/** Applies a batch in order. Each change stands or falls alone. */
export async function applyChanges(
  ledger: Ledger,
  user: User,
  unparsed: unknown[],
): Promise<ChangeResult[]> {
  const parsed = unparsed.map(parseChange);
  const changes = parsed.filter((item): item is Change => !(item instanceof Refusal));
  const receipts = await Receipts.load(
    ledger.db,
    user,
    changes.map(({ changeId }) => changeId),
  );
  await preload(ledger, changes);

  // A sender cannot know the version that an earlier change in the same batch makes.
  const successors = new Map<string, Instant>();
  async function resultOf(change: Change): Promise<Omit<ChangeResult, 'changeId'>> {
    const version = `${change.kind} ${change.id} ${change.baseUpdatedAt}`;
    const baseUpdatedAt = successors.get(version) ?? change.baseUpdatedAt;
    try {
      const updatedAt = await applyChange(ledger, user, { ...change, baseUpdatedAt }, receipts);
      if (change.record && baseUpdatedAt !== undefined) successors.set(version, updatedAt);
      else successors.delete(version);
      return { status: 'applied', updatedAt };
    } catch (error) {
      return refused(asRefusal(error));
    }
  }

  const outcomes: { change: Change | null; result: ChangeResult }[] = [];
  for (const [index, item] of parsed.entries()) {
    const changeId = textField(unparsed[index], 'changeId');
    if (item instanceof Refusal)
      outcomes.push({ change: null, result: { changeId, ...refused(item) } });
    else outcomes.push({ change: item, result: { changeId, ...(await resultOf(item)) } });
  }
  await receipts.save();

  for (const { change, result } of outcomes) {
    const record = change && (await ledger.get(change.kind, change.id));
    result.record = change && (await showRecord(ledger.db, user, change.kind, record));
  }
  return outcomes.map(({ result }) => result);
}
