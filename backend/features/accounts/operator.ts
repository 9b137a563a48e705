import { signInInput, parseOrRefuse, type InviteInput } from '@patrol/core';
import { generatePassword } from '../../auth/passwords';
import { revokeTokens } from '../../auth/tokens';
import type { Deps } from '../../deps';
import { transact } from '../../records/transact';
import { addAccount, findAccount, setPasswordHash, type Credentials } from './users';

/** The way back in: whatever account has this address, it is now an active supervisor's. */
export async function ensureSupervisor(
  deps: Deps,
  person: Omit<InviteInput, 'role'>,
  chosen: string | undefined,
): Promise<Credentials & { existed: boolean }> {
  const email = parseOrRefuse(signInInput.shape.email, person.email);
  const password = chosen ?? generatePassword();
  const hash = await deps.passwords.hash(password);
  return transact(deps, async (writer) => {
    const account = await findAccount(writer.db, email);
    if (account) {
      await setPasswordHash(writer, account.user_id, hash);
      await revokeTokens(writer, account.user_id);
    }
    const current = account
      ? await writer.found('user', account.user_id)
      : await addAccount(writer, { ...person, role: 'supervisor' }, hash);
    const fields = { role: 'supervisor', active: true, pushToken: null } as const;
    const user = { ...current, ...fields, ...(!chosen && { passwordWasPrinted: true }) };
    return { user: writer.put('user', user, { edited: true }), password, existed: !!account };
  });
}
