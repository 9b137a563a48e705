import { randomUUID } from 'node:crypto';
import {
  derivedId,
  inviteInput,
  newPasswordField,
  parseEdit,
  parseOrRefuse,
  Refusal,
  userInput,
  type InviteInput,
  type User,
} from '@patrol/core';
import type { Db, Tables } from '../../db/tables';
import type { Deps } from '../../deps';
import type { Writer } from '../../records/writer';
import type { Reader } from '../../records/reader';
import { changedMeanwhile, type ChangeRule } from '../../records/rule';
import { transact } from '../../records/transact';
import { goOffDuty } from '../shifts/duty';
import { generatePassword } from '../../auth/passwords';
import { revokeTokens } from '../../auth/tokens';

export interface Credentials {
  user: User;
  password: string;
}

export const accountFields = userInput.omit({ pushToken: true });

/** For someone who is about to be given work. */
export async function requireActiveUser(reader: Reader, id: string): Promise<void> {
  const { active, displayName } = await reader.parent('user', id);
  if (!active) {
    throw new Refusal('invalid', `The account of ${displayName} is disabled. Choose someone else.`);
  }
}

export const findAccount = (db: Db, email: string): Promise<Tables['accounts'] | undefined> =>
  db.selectFrom('accounts').selectAll().where('email', '=', email).executeTakeFirst();

async function requireFreeEmail({ db }: Writer, email: string): Promise<void> {
  if (await findAccount(db, email)) {
    throw new Refusal('email_taken', 'An account with this e-mail address already exists.');
  }
}

export const hasAccounts = async ({ db }: Pick<Deps, 'db'>): Promise<boolean> =>
  (await db.selectFrom('accounts').select('user_id').limit(1).execute()).length > 0;

export async function addAccount(writer: Writer, invite: InviteInput, hash: string): Promise<User> {
  const input = parseOrRefuse(inviteInput, invite);
  await requireFreeEmail(writer, input.email);
  // Invited again after a restore has lost them, someone is the same user, with the same work.
  const derived = derivedId(`user/${input.email}`);
  const id = (await writer.entry('user', derived)) ? randomUUID() : derived;
  await writer.db
    .insertInto('accounts')
    .values({ user_id: id, email: input.email, password_hash: hash })
    .execute();
  const createdAt = writer.instant;
  return writer.put(
    'user',
    {
      id,
      ...input,
      active: true,
      pushToken: null,
      createdAt,
      updatedAt: '',
    },
    { secret: hash },
  );
}

/** Creates an account, with a generated password unless one is given. */
export async function createUser(
  deps: Deps,
  invite: InviteInput,
  password: string = generatePassword(),
): Promise<Credentials> {
  const hash = await deps.passwords.hash(parseOrRefuse(newPasswordField, password));
  return { user: await transact(deps, (writer) => addAccount(writer, invite, hash)), password };
}

/** Null if the database has an account already. Of processes that start at once, one creates it. */
export async function createFirstSupervisor(
  deps: Deps,
  person: Omit<InviteInput, 'role'>,
): Promise<Credentials | null> {
  if (await hasAccounts(deps)) return null;
  const password = generatePassword();
  const hash = await deps.passwords.hash(password);
  return transact(deps, async (writer) => {
    if (await hasAccounts(writer)) return null;
    const user = await addAccount(writer, { ...person, role: 'supervisor' }, hash);
    return { user: writer.put('user', { ...user, passwordWasPrinted: true }), password };
  });
}

export async function setPasswordHash(writer: Writer, userId: string, hash: string): Promise<void> {
  const { passwordWasPrinted: _, ...user } = await writer.found('user', userId);
  writer.put('user', user, { secret: hash });
  await writer.db
    .updateTable('accounts')
    .set({ password_hash: hash })
    .where('user_id', '=', userId)
    .execute();
}

export async function resetPassword(deps: Deps, id: string): Promise<Credentials> {
  const password = generatePassword();
  const hash = await deps.passwords.hash(password);
  return transact(deps, async (writer) => {
    await setPasswordHash(writer, id, hash);
    const user = await writer.found('user', id);
    await revokeTokens(writer, id);
    return { user: writer.put('user', { ...user, pushToken: null }), password };
  });
}

const supervises = ({ active, role }: User): boolean => active && role === 'supervisor';

async function requireAnotherSupervisor(writer: Writer, id: string): Promise<void> {
  if (!(await writer.all('user')).some((other) => other.id !== id && supervises(other))) {
    throw new Refusal('last_supervisor', 'This is the last active supervisor. Add another first.');
  }
}

export async function editAccount(
  writer: Writer,
  supervisor: User,
  id: string,
  fields: { baseUpdatedAt?: string | null },
): Promise<User> {
  const current = await writer.found('user', id);
  const next = { ...current, ...parseEdit(accountFields, current, fields) };
  if (!writer.alters('user', next)) return current;
  if ((fields.baseUpdatedAt ?? current.updatedAt) !== current.updatedAt) {
    throw changedMeanwhile('user');
  }
  if (supervises(current) && !supervises(next)) await requireAnotherSupervisor(writer, id);

  if (next.email !== current.email) {
    parseOrRefuse(inviteInput, next);
    await requireFreeEmail(writer, next.email);
    await writer.db
      .updateTable('accounts')
      .set({ email: next.email })
      .where('user_id', '=', id)
      .execute();
  }
  const disabled = current.active && !next.active;
  if (disabled) await goOffDuty(writer, current, 'supervisor');
  // A phone holds what its user's role may see, so a new role starts with a new sign-in.
  if (disabled || next.role !== current.role) {
    await revokeTokens(writer, id);
    next.pushToken = null;
  }
  writer.archive('user', { ...current, pushToken: null }, supervisor.displayName);
  return writer.put('user', next, { edited: true });
}

/** Through sync a user sets their own push token and nothing else. */
export const changeUser: ChangeRule = async (writer, user, { id, record }) => {
  if (id !== user.id || !record) {
    throw new Refusal('forbidden', 'Accounts are changed by a supervisor, through /users.');
  }
  const current = await writer.found('user', id);
  const { pushToken = current.pushToken } = record;
  writer.put('user', {
    ...current,
    pushToken: parseOrRefuse(userInput.shape.pushToken, pushToken),
  });
};
