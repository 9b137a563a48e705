import {
  Refusal,
  toInstant,
  type Change,
  type ChangeResult,
  type Instant,
  type User,
} from '@patrol/core';
import { showRecord } from '../access/views';
import { bytesOf } from '../records/size';
import type { Writer } from '../records/writer';

/** The version that a change made, or why it made none. */
export type Outcome = Instant | Refusal;

/** What does not fit in a reply comes with the next pull. */
const RECORDS_BYTES = 4 * 1024 * 1024;
/** For records that a later result gives too. */
const REPEATS_BYTES = 1024 * 1024;

type Named = Pick<Change, 'kind' | 'id'>;

const keyOf = ({ kind, id }: Named): string => `${kind} ${id}`;

export function verdictOn(outcome: Outcome | undefined): Omit<ChangeResult, 'changeId'> {
  if (!(outcome instanceof Refusal)) return { status: 'applied', updatedAt: outcome };
  const { code, message } = outcome;
  return { status: code === 'conflict' ? 'conflict' : 'rejected', error: code, message };
}

type View = Pick<ChangeResult, 'record' | 'seal' | 'cursor'>;

async function viewFor(writer: Writer, user: User, { kind, id }: Named): Promise<View> {
  const entry = await writer.entry(kind, id);
  const record = await showRecord(writer.db, user, kind, entry?.record ?? null);
  const moved = entry && record && Date.parse(record.updatedAt) !== entry.stamp;
  const cursor = moved ? toInstant(entry.stamp) : undefined;
  return { record, cursor, seal: entry?.ownerId === user.id ? entry.seal : undefined };
}

/** The records that a batch's results show, as far as a reply has room for them. */
export class Shown {
  private readonly views = new Map<string, View>();
  private bytes = 0;

  constructor(private readonly user: User) {}

  /** Takes the records that these changes name, and what the transaction made of those taken before. */
  async take(writer: Writer, changes: Change[]): Promise<void> {
    const rewritten = writer.writes.filter((write) => this.views.has(keyOf(write)));
    const named = new Map<string, Named>([...changes, ...rewritten].map((it) => [keyOf(it), it]));
    for (const [key, name] of named) {
      this.bytes -= bytesOf(this.views.get(key)?.record);
      this.views.delete(key);
      const view = await viewFor(writer, this.user, name);
      if (this.bytes + bytesOf(view.record) > RECORDS_BYTES) continue;
      this.bytes += bytesOf(view.record);
      this.views.set(key, view);
    }
  }

  /** Where several changes name one record, the last of them is sure to show it. */
  inResults(changes: Change[]): Map<Change, View | undefined> {
    const results = new Map<Change, View | undefined>();
    const given = new Set<string>();
    let repeated = 0;
    for (const change of changes.toReversed()) {
      const view = this.views.get(keyOf(change));
      const repeat = given.has(keyOf(change)) ? bytesOf(view?.record) : 0;
      if (repeated + repeat > REPEATS_BYTES) continue;
      repeated += repeat;
      given.add(keyOf(change));
      results.set(change, view);
    }
    return results;
  }
}
