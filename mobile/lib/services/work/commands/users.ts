import type { InviteInput, User } from '@patrol/core';
import {
  patchUser,
  postPasswordReset,
  postUser,
  type Credentials,
  type UserChanges,
} from '@/lib/api/users';
import type { Account } from '../../account';
import { refresh } from '../../store/copies';

/** Shows the server's answer without waiting for the next pull. */
const keep = (account: Account, user: User): Promise<void> =>
  account.store.write((tx) =>
    refresh(tx, account.user, [{ kind: 'user', id: user.id, arrived: user }]),
  );

export async function inviteUser(
  account: Account,
  invite: InviteInput,
  changeId: string,
): Promise<Credentials> {
  const credentials = await postUser(account.api, { ...invite, changeId });
  await keep(account, credentials.user);
  return credentials;
}

export const editUser = async (account: Account, id: string, changes: UserChanges): Promise<void> =>
  keep(account, await patchUser(account.api, id, changes));

export const resetPassword = (account: Account, id: string): Promise<Credentials> =>
  postPasswordReset(account.api, id);
