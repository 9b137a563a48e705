import { z } from 'zod';
import { changeIdField, inviteInput, recordReply } from '@patrol/core';
import { showRecord } from '../../access/views';
import type { Deps } from '../../deps';
import type { Feature } from '../../feature';
import { idParams, type Api } from '../../http/api';
import { editBody, editEnvelope } from '../../records/routes';
import { transact } from '../../records/transact';
import { invite } from './invitations';
import { returnedUser } from './returned';
import { registerSessionRoutes } from './sessionRoutes';
import { accountFields, changeUser, editAccount, resetPassword } from './users';

const credentialsReply = z.object({ user: recordReply, password: z.string() });

function routes(api: Api, deps: Deps): void {
  registerSessionRoutes(api, deps);

  api.post(
    '/restore/finish',
    {
      config: { access: 'supervisor', reply: z.object({}) },
      schema: { summary: 'After a restore: the accounts are checked, so everyone may sign in' },
    },
    async () => {
      await deps.db.updateTable('meta').set({ restore_code: null }).execute();
      return {};
    },
  );

  api.post(
    '/users',
    {
      config: { access: 'supervisor', reply: credentialsReply },
      schema: {
        summary: 'Invite a user. The password is shown once',
        body: inviteInput.extend({ changeId: changeIdField.optional() }),
      },
    },
    ({ user, headers, body }) => invite(deps, { user, token: headers.authorization ?? '' }, body),
  );

  api.patch(
    '/users/:id',
    {
      config: { access: 'supervisor', body: editBody(accountFields.shape), reply: recordReply },
      schema: { summary: 'Change, disable or enable a user', params: idParams, body: editEnvelope },
    },
    ({ user, params, body }) =>
      transact(deps, async (writer) =>
        showRecord(writer.db, user, 'user', await editAccount(writer, user, params.id, body)),
      ),
  );

  api.post(
    '/users/:id/password',
    {
      config: { access: 'supervisor', reply: credentialsReply },
      schema: { summary: 'Reset a password. The new one is shown once', params: idParams },
    },
    ({ params }) => resetPassword(deps, params.id),
  );
}

export const accounts = {
  kinds: { user: { change: changeUser, returned: returnedUser } },
  routes,
} satisfies Feature;
