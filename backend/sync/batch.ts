import {
  changeInput,
  idField,
  KINDS,
  parseOrRefuse,
  Refusal,
  toInstant,
  type Change,
  type ChangeResult,
  type Instant,
  type RefusalCode,
  type User,
} from '@patrol/core';
import { showRecord } from '../access/views';
import type { Rules } from '../records/rule';
import type { Writer } from '../records/writer';
import { Receipts } from './receipts';
import { textField } from './unparsed';

/** The version that a change made, or why it made none. */
type Outcome = Instant | Refusal;

/** Refusals that a later change of the same batch may lift. */
const TOO_EARLY: RefusalCode[] = [
  'unknown_parent',
  'no_active_shift',
  'no_checkpoints',
  'reason_required',
];

/** Reads in a few queries the records that changes name, by `id` or by a field such as `propertyId`. */
async function preload(writer: Writer, changes: Change[]): Promise<void> {
  for (const kind of KINDS) {
    const ids = changes.flatMap((it) =>
      it.kind === kind ? it.id : (it.record?.[`${kind}Id`] ?? []),
    );
    await writer.preload(
      kind,
      [...new Set(ids)].flatMap((id) => idField.safeParse(id).data ?? []),
    );
  }
}

/** Applies a change unless it was applied before, and gives the version that it made. */
export async function applyChange(
  { kinds }: Rules,
  writer: Writer,
  user: User,
  change: Change,
  receipts: Receipts,
): Promise<Instant> {
  const earlier = receipts.find(change);
  if (earlier) return earlier;
  await writer.attempt(() => kinds[change.kind].change(writer, user, change));
  const entry = await writer.entry(change.kind, change.id);
  const updatedAt = toInstant(entry?.stamp ?? writer.counters.stamp);
  receipts.add(change, updatedAt);
  return updatedAt;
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

/** In order, except that a change which came ahead of what it needs is tried again after it. */
async function applyInTurn(
  rules: Rules,
  writer: Writer,
  user: User,
  changes: Change[],
  receipts: Receipts,
): Promise<Map<Change, Outcome>> {
  // A sender cannot know the version that an earlier change in the same batch makes.
  const successors = new Map<string, Instant>();
  async function apply(change: Change): Promise<Instant> {
    const version = `${change.kind} ${change.id} ${change.baseUpdatedAt}`;
    const baseUpdatedAt = successors.get(version) ?? change.baseUpdatedAt;
    const updatedAt = await applyChange(
      rules,
      writer,
      user,
      { ...change, baseUpdatedAt },
      receipts,
    );
    if (change.record && baseUpdatedAt !== undefined) successors.set(version, updatedAt);
    else successors.delete(version);
    return updatedAt;
  }

  const outcomes = new Map<Change, Outcome>();
  for (let turn = changes; turn.length;) {
    let early: Change[] = [];
    for (const change of turn) {
      const outcome = await apply(change).catch(asRefusal);
      outcomes.set(change, outcome);
      // An overtaken change is not tried again, or it would undo the later one to its record.
      if (!(outcome instanceof Refusal)) early = early.filter(({ id }) => id !== change.id);
      else if (TOO_EARLY.includes(outcome.code)) early.push(change);
    }
    const advanced = turn.some((change) => !(outcomes.get(change) instanceof Refusal));
    turn = advanced ? early : [];
  }
  return outcomes;
}

function verdictOn(outcome: Outcome | undefined): Omit<ChangeResult, 'changeId'> {
  if (!(outcome instanceof Refusal)) return { status: 'applied', updatedAt: outcome };
  const { code, message } = outcome;
  return { status: code === 'conflict' ? 'conflict' : 'rejected', error: code, message };
}

/** Each change stands or falls alone, and gets its result in the order sent. */
export async function applyBatch(
  rules: Rules,
  writer: Writer,
  user: User,
  unparsed: unknown[],
): Promise<ChangeResult[]> {
  const parsed = unparsed.map(parseChange);
  const changes = parsed.filter((item): item is Change => !(item instanceof Refusal));
  const receipts = await Receipts.load(
    writer.db,
    user,
    changes.map(({ changeId }) => changeId),
  );
  await preload(writer, changes);
  const outcomes = await applyInTurn(rules, writer, user, changes, receipts);
  await receipts.save();

  const results: ChangeResult[] = [];
  for (const [index, item] of parsed.entries()) {
    const changeId = textField(unparsed[index], 'changeId');
    if (item instanceof Refusal) {
      results.push({ changeId, ...verdictOn(item), record: null });
    } else {
      const stored = await writer.get(item.kind, item.id);
      const record = await showRecord(writer.db, user, item.kind, stored);
      results.push({ changeId, ...verdictOn(outcomes.get(item)), record });
    }
  }
  return results;
}
