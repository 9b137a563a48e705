import { inviteInput, type User } from '@patrol/core';
import type { ReactElement } from 'react';
import { RecordGate } from '@/components/admin/RecordGate';
import { SaveBar } from '@/components/admin/SaveBar';
import { UserFields } from '@/components/admin/UserFields';
import { Meta, Notice, Screen } from '@/components/ui';
import { useAccountAttempts } from '@/lib/hooks/admin/useAccountAttempts';
import { useAction } from '@/lib/hooks/ui/useAction';
import { useEditorForm } from '@/lib/hooks/ui/useEditorForm';
import { editUser } from '@/lib/services/work/commands/users';
import { confirm } from '@/lib/stores/dialog';
import type { ScreenProps } from '../navigation/routes';

function UserForm({ user }: { user: User }): ReactElement {
  const { id, displayName, email, role } = user;
  const edit = useAction(editUser, 'User saved');
  const { form, saveChanges } = useEditorForm(inviteInput, { displayName, email, role });
  const { failure, attempt } = useAccountAttempts({
    email_taken: (message) => form.setError('email', { message }, { shouldFocus: true }),
  });

  const save = form.handleSubmit(async (values) => {
    const question = {
      title: `Change the role of ${displayName}?`,
      message: 'They are signed out, and get no alarms until they sign in again.',
      confirmLabel: 'Change role',
    };
    if (values.role !== role && !(await confirm(question))) return;
    await attempt(() => saveChanges(values, (changes) => edit(id, changes)));
  });

  return (
    <Screen
      title="Edit user"
      footer={<SaveBar label="Save user" errors={form.formState.errors} onPress={save} />}
    >
      {failure ? <Notice tone="danger" message={failure} /> : null}
      <UserFields control={form.control} />
      <Meta>
        This needs a connection. They sign in with this address and their present password.
      </Meta>
    </Screen>
  );
}

export function UserEditorScreen({ route }: ScreenProps<'UserEditor'>): ReactElement {
  return (
    <RecordGate kind="user" id={route.params.id} title="Edit user">
      {(user) => <UserForm user={user} />}
    </RecordGate>
  );
}
