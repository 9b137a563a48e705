import type { Account } from '../account';
import type { Tx } from '../store/database';
import { saved } from '../store/saved';
import { getRecord } from '../store/records';
import { enqueue } from '../sync/enqueue';

const savedSentToken = saved<string>('pushToken');

/**
 * Puts the token in `User.pushToken`. Once this phone has, it leaves another phone's token alone and
 * writes again only when the server has cleared the field, as a sign-out does.
 */
export async function keepPushToken(account: Account, pushToken: string): Promise<void> {
  const { id } = account.user;
  const due = async (tx: Tx): Promise<boolean> => {
    const user = await getRecord(tx, 'user', id);
    if (user?.syncState !== 'synced' || user.pushToken === pushToken) return false;
    return user.pushToken === null || (await savedSentToken.read(tx)) !== pushToken;
  };
  if (!(await account.store.read(due))) return;
  await account.store.write(async (tx) => {
    await savedSentToken.write(tx, pushToken);
    const op = { type: 'fact', fields: { pushToken } } as const;
    await enqueue(tx, account, 'user', account.user, { op });
  });
}
