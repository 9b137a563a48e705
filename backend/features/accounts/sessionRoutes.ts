import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import {
  passwordChangeInput,
  Refusal,
  signInInput,
  signInReply,
  signOutInput,
  WRONG_CREDENTIALS,
  type SignInReply,
} from '@patrol/core';
import type { Tables } from '../../db/tables';
import type { Deps } from '../../deps';
import type { Api } from '../../http/api';
import type { Writer } from '../../records/writer';
import { transact } from '../../records/transact';
import { lastRestore, requireRestoreCode, restorePending } from '../../auth/restoreGate';
import { passwordThrottle } from '../../auth/throttle';
import { accountDisabled, issueToken, revokeTokens } from '../../auth/tokens';
import { leaveDuty } from './signOut';
import { findAccount, setPasswordHash } from './users';

type Account = Tables['accounts'];

/** Anyone can call sign-in, so it reads very little. */
const SIGN_IN_BYTES = 16 * 1024;

const wrongCredentials = (): Refusal => new Refusal('wrong_credentials', WRONG_CREDENTIALS);

/** False if the password was reset while it was being checked. */
const confirm = async ({ db }: Writer, { email, password_hash }: Account): Promise<boolean> =>
  (await findAccount(db, email))?.password_hash === password_hash;

export function registerSessionRoutes(api: Api, deps: Deps): void {
  const throttle = passwordThrottle(api);

  async function accountWith(
    request: FastifyRequest,
    email: string,
    ...candidates: string[]
  ): Promise<Account | undefined> {
    const account = await findAccount(deps.db, email);
    const stored = account?.password_hash;
    // Guesses count against one password, so a reset lets its user in at once.
    const right = await throttle(request, `${email} ${stored}`, async () => {
      for (const typed of candidates) if (await deps.passwords.matches(stored, typed)) return true;
      return false;
    });
    return right ? account : undefined;
  }

  api.post(
    '/auth/sign-in',
    {
      config: { access: 'public', reply: signInReply },
      bodyLimit: SIGN_IN_BYTES,
      schema: { summary: 'Sign in', body: signInInput },
    },
    async (request): Promise<SignInReply> => {
      await requireRestoreCode(deps.db, request.body.restoreCode);
      const account = await accountWith(request, request.body.email, request.body.password);
      if (!account) throw wrongCredentials();
      return transact(deps, async (writer) => {
        if (!(await confirm(writer, account))) throw wrongCredentials();
        const user = await writer.found('user', account.user_id);
        const restore = await lastRestore(writer.db);
        if (!user.active) throw accountDisabled();
        if (restore?.pending && user.role !== 'supervisor') throw restorePending();
        const token = await issueToken(writer, user.id);
        return { token, user, restore, epoch: writer.counters.epoch, now: writer.instant };
      });
    },
  );

  api.post(
    '/auth/sign-out',
    {
      config: { reply: z.object({}) },
      schema: { summary: 'Sign out. With no body it ends the shift', body: signOutInput },
    },
    (request) =>
      transact(deps, async (writer) => {
        const user = await writer.found('user', request.user.id);
        await revokeTokens(writer, user.id, { only: request.tokenHash });
        await leaveDuty(writer, user, request.body);
        writer.put('user', { ...user, pushToken: null });
        return {};
      }),
  );

  api.post(
    '/auth/password',
    {
      config: { reply: z.object({}) },
      schema: {
        summary: "Change one's password, which signs out other devices",
        body: passwordChangeInput,
      },
    },
    async (request) => {
      const { user, body } = request;
      // Not a 401, which would send the user back to sign-in over a typing mistake.
      const wrong = new Refusal('invalid', 'The current password is wrong.');
      // After a lost reply the new password is the current one. A printed one was not chosen so.
      const repeated = user.passwordWasPrinted ? [] : [body.newPassword];
      const account = await accountWith(request, user.email, body.currentPassword, ...repeated);
      if (!account) throw wrong;
      const hash = await deps.passwords.hash(body.newPassword);
      return transact(deps, async (writer) => {
        if (!(await confirm(writer, account))) throw wrong;
        await setPasswordHash(writer, user.id, hash);
        await revokeTokens(writer, user.id, { except: request.tokenHash });
        return {};
      });
    },
  );
}
