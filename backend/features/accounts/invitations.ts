import type { InviteInput, User } from '@patrol/core';
import { derivePassword } from '../../auth/passwords';
import type { Deps } from '../../deps';
import { transact } from '../../records/transact';
import { createUser, editAccount, findAccount, type Credentials } from './users';

/**
 * The password follows from the caller's token and `changeId`. So a repeat after a lost reply is
 * known by its password and gets it again, though the server stores neither.
 */
export async function invite(
  deps: Deps,
  caller: { user: User; token: string },
  { changeId, ...person }: InviteInput & { changeId?: string },
): Promise<Credentials> {
  if (!changeId) return createUser(deps, person);
  const password = derivePassword(caller.token, `${changeId}\n${person.email}`);
  const account = await findAccount(deps.db, person.email);
  if (!account || !(await deps.passwords.matches(account.password_hash, password))) {
    return createUser(deps, person, password);
  }
  const user = await transact(deps, (writer) =>
    editAccount(writer, caller.user, account.user_id, { ...person, baseUpdatedAt: null }),
  );
  return { user, password };
}
