import { recordReply, type InviteInput, type PasswordChangeInput, type User } from '@patrol/core';
import { z } from 'zod';
import type { Api } from './client';

const userReply = recordReply.transform((record) => record as User);
const credentialsReply = z.object({ user: userReply, password: z.string() });
export type Credentials = z.output<typeof credentialsReply>;

const pathOf = (id: string): string => `/users/${encodeURIComponent(id)}`;

export const postUser = (api: Api, body: InviteInput): Promise<Credentials> =>
  api.call({ method: 'POST', path: '/users', body, reply: credentialsReply });

export const patchUser = (api: Api, id: string, body: Pick<User, 'active'>): Promise<User> =>
  api.call({ method: 'PATCH', path: pathOf(id), body, reply: userReply });

export const postPasswordReset = (api: Api, id: string): Promise<Credentials> =>
  api.call({ method: 'POST', path: `${pathOf(id)}/password`, body: {}, reply: credentialsReply });

export const changePassword = (api: Api, body: PasswordChangeInput): Promise<object> =>
  api.call({ method: 'POST', path: '/auth/password', body, reply: z.strictObject({}) });
