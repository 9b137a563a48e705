import { postTag } from '@/lib/api/tags';
import type { Account } from '../../account';
import { refresh } from '../../store/copies';

/** Needs a connection, since only the server makes and keeps codes. */
export async function setTag(account: Account, id: string, wanted: boolean): Promise<void> {
  const arrived = await postTag(account.api, id, { changeId: account.newId(), remove: !wanted });
  await account.store.write((tx) =>
    refresh(tx, account.user, [{ kind: 'checkpoint', id, arrived }]),
  );
}
