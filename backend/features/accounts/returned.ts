import { Refusal } from '@patrol/core';
import { revokeTokens } from '../../auth/tokens';
import type { Returned } from '../../records/rule';

/** An account comes back from a supervisor's device, its password's hash inside the seal. */
export const returnedUser: Returned<'user'> = {
  // An officer's own copy could give them a role that nobody has checked.
  accepts: ({ role }) => role === 'supervisor',
  async afterwards(writer, { id, before, after }) {
    if (!after || after === before) return;
    const { db } = writer;
    const { email } = after;
    const holder = await db
      .selectFrom('accounts')
      .select('user_id')
      .where('email', '=', email)
      .executeTakeFirst();
    if (holder && holder.user_id !== id) {
      throw new Refusal(
        'unknown_parent',
        `Another account has the address ${email}. Change that one.`,
      );
    }
    const password_hash = writer.versionOf('user', id)?.secret?.value;
    if (before) {
      await db
        .updateTable('accounts')
        .set({ email, password_hash })
        .where('user_id', '=', id)
        .execute();
      if (!after.active || after.role !== before.role) await revokeTokens(writer, id);
    } else if (password_hash) {
      await db.insertInto('accounts').values({ user_id: id, email, password_hash }).execute();
    }
  },
};
