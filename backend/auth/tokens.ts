import { createHash, randomBytes } from 'node:crypto';
import { sql } from 'kysely';
import { ACCOUNT_DISABLED, DAY, Refusal, type User } from '@patrol/core';
import { prepared } from '../db/prepared';
import type { Deps } from '../deps';
import type { Writer } from '../records/writer';
import { parseBody } from '../records/rows';

const TOKEN_IDLE_MS = 30 * DAY;

/** Not revoked by anyone: the account may have been changed since the backup. */
export const ENDED_BY_RESTORE = 2;

export interface Session {
  user: User;
  token: { hash: string; usedAt: number };
}

const hashOf = (token: string): string => createHash('sha256').update(token).digest('base64url');

export const accountDisabled = (): Refusal => new Refusal('account_disabled', ACCOUNT_DISABLED);

export async function issueToken({ db, now }: Writer, userId: string): Promise<string> {
  const token = randomBytes(24).toString('base64url');
  await db
    .deleteFrom('tokens')
    .where('user_id', '=', userId)
    .where('used_at', '<', now - 2 * TOKEN_IDLE_MS)
    .execute();
  await db
    .insertInto('tokens')
    .values({ hash: hashOf(token), user_id: userId, used_at: now, revoked: 0 })
    .execute();
  return token;
}

const findToken = prepared((db, hash: string) =>
  db
    .selectFrom('tokens')
    .innerJoin('records', 'records.id', 'tokens.user_id')
    .select(['used_at', 'revoked', 'body'])
    .where('kind', '=', sql.lit('user'))
    .where('hash', '=', hash),
);

/** Asks the database each time, so that what any process revokes holds from the next call. */
export async function authenticate(
  { db, now, presence }: Deps,
  authorization: string | undefined,
): Promise<Session> {
  const hash = hashOf(/^Bearer +(\S+)$/i.exec(authorization ?? '')?.[1] ?? '');
  const [row] = await findToken(db, hash);
  const user = row?.body ? parseBody<'user'>(row.body) : null;
  if (user && !user.active && row?.revoked !== ENDED_BY_RESTORE) throw accountDisabled();
  const usedAt = Math.max(row?.used_at ?? 0, presence.lastUse(hash));
  if (!user || row?.revoked || now() - usedAt > TOKEN_IDLE_MS) {
    throw new Refusal('unauthorized', 'Sign in again.');
  }
  return { user, token: { hash, usedAt } };
}

/** The rows stay, so that a disabled user's next call can be told why it is refused. */
export async function revokeTokens(
  writer: Writer,
  userId: string,
  which: { only?: string; except?: string } = {},
): Promise<void> {
  let query = writer.db.updateTable('tokens').set({ revoked: 1 }).where('user_id', '=', userId);
  if (which.only) query = query.where('hash', '=', which.only);
  if (which.except) query = query.where('hash', '<>', which.except);
  await query.execute();
  writer.alsoWake.add(userId);
}
