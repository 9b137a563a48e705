import { Refusal, type Change, type Instant, type User } from '@patrol/core';
import { inChunks } from '../db/chunks';
import { inserter } from '../db/prepared';
import type { ChangeRow, Db } from '../db/tables';

type ChangeName = Pick<Change, 'changeId' | 'kind' | 'id'>;

const saveReceipts = inserter('changes');

/** A user's applied changes, so that repeating one does nothing and gets the same answer. */
export class Receipts {
  private readonly unsaved: ChangeRow[] = [];

  private constructor(
    private readonly db: Db,
    private readonly userId: string,
    private readonly rows: Map<string, ChangeRow>,
  ) {}

  static async load(db: Db, user: User, changeIds: string[]): Promise<Receipts> {
    const rows = await inChunks(changeIds, (chunk) =>
      db
        .selectFrom('changes')
        .selectAll()
        .where('user_id', '=', user.id)
        .where('change_id', 'in', chunk),
    );
    return new Receipts(db, user.id, new Map(rows.map((row) => [row.change_id, row])));
  }

  /** The version that the change made, if it has been applied. */
  find({ changeId, kind, id }: ChangeName): Instant | undefined {
    const row = this.rows.get(changeId);
    // Answering "applied" would acknowledge a record that was never stored.
    if (row && (row.kind !== kind || row.id !== id)) {
      throw new Refusal('invalid', 'This changeId was already used for another record.');
    }
    return row?.updated_at;
  }

  recordIdOf(changeId: string): string | undefined {
    return this.rows.get(changeId)?.id;
  }

  add({ changeId, kind, id }: ChangeName, updatedAt: Instant): void {
    const row = { user_id: this.userId, change_id: changeId, kind, id, updated_at: updatedAt };
    this.rows.set(changeId, row);
    this.unsaved.push(row);
  }

  async save(): Promise<void> {
    await saveReceipts(this.db, this.unsaved.splice(0));
  }
}
