import type { PasswordChangeInput } from '@patrol/core';
import { z } from 'zod';
import type { Api } from './client';

export const changePassword = (api: Api, body: PasswordChangeInput): Promise<object> =>
  api.call({ method: 'POST', path: '/auth/password', body, reply: z.strictObject({}) });
