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
  type Kind,
  type RefusalCode,
  type User,
} from '@patrol/core';
import type { Deps } from '../deps';
import { takeBack } from '../records/returns';
import type { KindRules, Rules } from '../records/rule';
import { openSeal } from '../records/seal';
import { bytesOf, refuseOvergrown, refuseOversized } from '../records/size';
import { transact } from '../records/transact';
import type { Writer } from '../records/writer';
import { makeWay } from '../turns';
import { Receipts } from './receipts';
import { Shown, verdictOn, type Outcome } from './results';
import { textField } from './unparsed';

/** A transaction ends after this many changes, or once their records weigh this much. */
const SLICE_CHANGES = 125;
const SLICE_BYTES = 512 * 1024;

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
    await writer.preloadSmall(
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
  const { kind, id, record, seal } = change;
  if (seal) {
    const version = openSeal(writer.counters.seal_key, kind, id, record, seal);
    const rules = kinds[kind] as KindRules<Kind>;
    await writer.attempt(() => takeBack(writer, rules, user, change, version));
    return toInstant(version.issuedAt);
  }
  const earlier = receipts.find(change);
  if (earlier) return earlier;
  refuseOversized(record);
  await writer.attempt(async () => {
    const { length } = writer.writes;
    await kinds[kind].change(writer, user, change);
    refuseOvergrown(user, writer.writes.slice(length));
  });
  const entry = await writer.entry(kind, id);
  const updatedAt = entry?.record?.updatedAt ?? toInstant(entry?.stamp ?? writer.counters.stamp);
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
function* inTurn(changes: Change[], outcomes: Map<Change, Outcome>): Generator<Change, undefined> {
  for (let turn = changes; turn.length;) {
    let early: Change[] = [];
    for (const change of turn) {
      yield change;
      const outcome = outcomes.get(change);
      // An overtaken change is not tried again, or it would undo the later one to its record.
      if (!(outcome instanceof Refusal)) early = early.filter(({ id }) => id !== change.id);
      else if (TOO_EARLY.includes(outcome.code)) early.push(change);
    }
    const advanced = turn.some((change) => !(outcomes.get(change) instanceof Refusal));
    turn = advanced ? early : [];
  }
}

/**
 * Each change stands or falls alone, and gets its result in the order sent. A long batch takes several
 * transactions, so that an alarm can pass between them. `lastly` runs in the last.
 */
export async function applyBatch(
  deps: Deps,
  user: User,
  unparsed: unknown[],
  lastly?: (writer: Writer) => Promise<void>,
): Promise<ChangeResult[]> {
  const parsed = unparsed.map(parseChange);
  const changes = parsed.filter((item): item is Change => !(item instanceof Refusal));
  const changeIds = changes.map(({ changeId }) => changeId);
  const outcomes = new Map<Change, Outcome>();
  const shown = new Shown(user);
  const line = inTurn(changes, outcomes);
  let next = line.next().value;

  // A sender cannot know the version that an earlier change in the same batch makes.
  const successors = new Map<string, Instant>();
  async function apply(writer: Writer, change: Change, receipts: Receipts): Promise<Instant> {
    const version = `${change.kind} ${change.id} ${change.baseUpdatedAt}`;
    const baseUpdatedAt = successors.get(version) ?? change.baseUpdatedAt;
    const rebased = { ...change, baseUpdatedAt };
    const updatedAt = await applyChange(deps.rules, writer, user, rebased, receipts);
    if (change.record && baseUpdatedAt !== undefined) successors.set(version, updatedAt);
    else successors.delete(version);
    return updatedAt;
  }

  async function applySlice(writer: Writer): Promise<void> {
    const receipts = await Receipts.load(writer.db, user, changeIds);
    await preload(writer, changes.slice(outcomes.size, outcomes.size + SLICE_CHANGES));
    const taken: Change[] = [];
    for (let bytes = 0; next && taken.length < SLICE_CHANGES && bytes < SLICE_BYTES;) {
      const { length } = writer.writes;
      outcomes.set(next, await apply(writer, next, receipts).catch(asRefusal));
      const written = writer.writes.slice(length).map(({ after }) => after.record);
      const handled = new Set([await writer.get(next.kind, next.id), ...written]);
      for (const record of handled) bytes += bytesOf(record);
      taken.push(next);
      next = line.next().value;
    }
    await receipts.save();
    await shown.take(writer, taken);
    if (!next) await lastly?.(writer);
  }

  await transact(deps, applySlice);
  while (next) await makeWay().then(() => transact(deps, applySlice));

  const records = shown.inResults(changes);
  return parsed.map((item, index) => {
    const changeId = textField(unparsed[index], 'changeId');
    return item instanceof Refusal
      ? { changeId, ...verdictOn(item), record: null }
      : { changeId, ...verdictOn(outcomes.get(item)), ...records.get(item) };
  });
}
