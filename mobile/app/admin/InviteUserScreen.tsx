import { inviteInput } from '@patrol/core';
import { useState, type ReactElement } from 'react';
import { PasswordDialog } from '@/components/admin/PasswordDialog';
import { SaveBar } from '@/components/admin/SaveBar';
import { UserFields } from '@/components/admin/UserFields';
import { Meta, Notice, Screen } from '@/components/ui';
import type { Credentials } from '@/lib/api/users';
import { useSession } from '@/lib/hooks/account/useSession';
import { useAccountAttempts } from '@/lib/hooks/admin/useAccountAttempts';
import { useAction } from '@/lib/hooks/ui/useAction';
import { useEditorForm } from '@/lib/hooks/ui/useEditorForm';
import { inviteUser } from '@/lib/services/work/commands/users';

export function InviteUserScreen(): ReactElement {
  const invite = useAction(inviteUser);
  // One for every try, so that the server knows a repeat.
  const [changeId] = useState(useSession().newId);
  const [credentials, setCredentials] = useState<Credentials | null>(null);
  const { form, leave } = useEditorForm(inviteInput, {
    displayName: '',
    email: '',
    role: 'officer',
  });
  const { failure, attempt } = useAccountAttempts({
    email_taken: (message) => form.setError('email', { message }, { shouldFocus: true }),
  });
  const send = form.handleSubmit((values) =>
    attempt(() => invite(values, changeId).then(setCredentials)),
  );

  return (
    <Screen
      title="Invite user"
      footer={
        <SaveBar label="Invite" icon="person-add" errors={form.formState.errors} onPress={send} />
      }
    >
      {failure ? <Notice tone="danger" message={failure} /> : null}
      <UserFields control={form.control} autoFocus />
      <Meta>Inviting needs a connection. No e-mail is sent: you get a password to pass on.</Meta>
      <PasswordDialog
        credentials={credentials}
        onDone={() => {
          setCredentials(null);
          leave();
        }}
      />
    </Screen>
  );
}
