import { recordReply, type InviteInput, type PasswordChangeInput, type User } from '@patrol/core';
import { z } from 'zod';
import type { Api, ApiRequest } from './client';
import { LinkFailure } from './errors';

const userReply = recordReply.transform((record) => record as User);
const credentialsReply = z.object({ user: userReply, password: z.string() });
export type Credentials = z.output<typeof credentialsReply>;

export type UserChanges = Partial<InviteInput & Pick<User, 'active'>>;

const pathOf = (id: string): string => `/users/${encodeURIComponent(id)}`;

/** For a request whose repeat gets the first one's answer, which may be all that was lost. */
const callTwice = <Reply>(api: Api, request: ApiRequest<Reply>): Promise<Reply> =>
  api.call(request).catch((error: unknown) => {
    if (error instanceof LinkFailure) return api.call(request);
    throw error;
  });

export const postUser = (
  api: Api,
  body: InviteInput & { changeId: string },
): Promise<Credentials> =>
  callTwice(api, { method: 'POST', path: '/users', body, reply: credentialsReply });

export const patchUser = (api: Api, id: string, body: UserChanges): Promise<User> =>
  api.call({ method: 'PATCH', path: pathOf(id), body, reply: userReply });

export const postPasswordReset = (api: Api, id: string): Promise<Credentials> =>
  api.call({ method: 'POST', path: `${pathOf(id)}/password`, body: {}, reply: credentialsReply });

export const changePassword = (api: Api, body: PasswordChangeInput): Promise<object> =>
  callTwice(api, { method: 'POST', path: '/auth/password', body, reply: z.strictObject({}) });
