import { HOUR } from '@patrol/core';
import { inChunks } from '../db/chunks';
import type { Db } from '../db/tables';
import { fromNewRow, inserter } from '../db/prepared';

/** A token expires after weeks, so its last use need not be exact. */
const TOKEN_PRECISION_MS = HOUR;

const saveContacts = inserter('contacts', (taken) =>
  taken.column('user_id').doUpdateSet(fromNewRow('at')).whereRef('excluded.at', '>', 'contacts.at'),
);

function forgetSaved(unsaved: Map<string, number>, saved: [string, number][]): void {
  for (const [key, at] of saved) if (unsaved.get(key) === at) unsaved.delete(key);
}

/** Who called and when. Gathered in memory and saved now and then, so that a poll writes nothing. */
export class Presence {
  private readonly contacts = new Map<string, number>();
  private readonly tokenUses = new Map<string, number>();

  noteCall(userId: string, token: { hash: string; usedAt: number }, now: number): void {
    this.contacts.set(userId, now);
    if (now - token.usedAt > TOKEN_PRECISION_MS) this.tokenUses.set(token.hash, now);
  }

  /** Zero if there is none since the last save. */
  lastContact(userId: string): number {
    return this.contacts.get(userId) ?? 0;
  }

  lastUse(tokenHash: string): number {
    return this.tokenUses.get(tokenHash) ?? 0;
  }

  async save(db: Db): Promise<void> {
    // Sorted, so that two processes lock rows in the same order.
    const contacts = [...this.contacts].sort(([a], [b]) => (a < b ? -1 : 1));
    const uses = [...this.tokenUses];
    const rows = contacts.map(([user_id, at]) => ({ user_id, at }));
    if (rows.length) await db.transaction().execute((trx) => saveContacts(trx, rows));
    forgetSaved(this.contacts, contacts);
    await inChunks(uses, (chunk) =>
      db
        .updateTable('tokens')
        .set({ used_at: Math.max(...chunk.map(([, at]) => at)) })
        .where(
          'hash',
          'in',
          chunk.map(([hash]) => hash),
        ),
    );
    forgetSaved(this.tokenUses, uses);
  }
}
