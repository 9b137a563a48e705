import type { User } from '@patrol/core';
import { useState, type ReactElement } from 'react';
import { PasswordDialog } from '@/components/admin/PasswordDialog';
import { RecordGate } from '@/components/admin/RecordGate';
import { ROLE_LABELS } from '@/components/admin/roles';
import { LeftBeats } from '@/components/plan/LeftBeats';
import { Button, Card, Detail, Meta, Notice, Screen } from '@/components/ui';
import type { Credentials } from '@/lib/api/users';
import { useAccountAttempts } from '@/lib/hooks/admin/useAccountAttempts';
import { useConfirmRetirement } from '@/lib/hooks/plan/useConfirmRetirement';
import { useAction } from '@/lib/hooks/ui/useAction';
import { useAppNavigation } from '@/lib/hooks/ui/useAppNavigation';
import { useSession } from '@/lib/hooks/account/useSession';
import { editUser, resetPassword } from '@/lib/services/work/commands/users';
import { confirm } from '@/lib/stores/dialog';
import type { ScreenProps } from '../navigation/routes';

function Account({ user }: { user: User }): ReactElement {
  const { id, displayName, email, role, active } = user;
  const navigation = useAppNavigation();
  const isOwn = useSession().user.id === id;
  const edit = useAction(editUser, active ? 'Account disabled' : 'Account enabled');
  const confirmRetirement = useConfirmRetirement();
  const newPassword = useAction(resetPassword);
  const { failure, attempt } = useAccountAttempts();
  const [credentials, setCredentials] = useState<Credentials | null>(null);

  async function toggle(): Promise<void> {
    const question = {
      title: isOwn ? 'Disable your own account?' : `Disable ${displayName}?`,
      message: isOwn
        ? 'You are signed out, and only another supervisor can enable you again.'
        : 'They are signed out and their shift ends. Unsent work stays on their phone, and uploads if you enable them again.',
      confirmLabel: 'Disable',
    };
    if (active && !(await confirmRetirement({ kind: 'user', id }, question))) return;
    await attempt(() => edit(id, { active: !active }));
  }

  async function reset(): Promise<void> {
    const sure = await confirm({
      title: `Reset the password of ${displayName}?`,
      message: 'They are signed out, and get no alarms until they sign in with the new one.',
      confirmLabel: 'Reset',
    });
    if (sure) await attempt(() => newPassword(id).then(setCredentials));
  }

  return (
    <Screen title={displayName}>
      {failure ? <Notice tone="danger" message={failure} /> : null}
      {!active && <LeftBeats officerId={id} />}
      <Card gap="md">
        <Detail label="E-mail" value={email} />
        <Detail label="Role" value={ROLE_LABELS[role]} />
        <Detail label="Account" value={active ? 'Active' : 'Disabled'} />
      </Card>
      <Button
        variant="outlined"
        icon="edit"
        label="Edit user"
        onPress={() => navigation.navigate('UserEditor', { id })}
      />
      {/* A reset of one's own would sign out before the new password could be read. */}
      {!isOwn && (
        <Button variant="outlined" icon="lock-reset" label="Reset password" onPress={reset} />
      )}
      <Button
        variant={active ? 'outlined' : 'solid'}
        icon={active ? 'block' : 'check'}
        label={active ? 'Disable account' : 'Enable account'}
        onPress={toggle}
      />
      <Meta>
        Changing an account needs a connection.{isOwn && ' Change your own password in Profile.'}
      </Meta>
      <PasswordDialog credentials={credentials} onDone={() => setCredentials(null)} />
    </Screen>
  );
}

export function UserAccountScreen({ route }: ScreenProps<'UserAccount'>): ReactElement {
  return (
    <RecordGate kind="user" id={route.params.id} title="User">
      {(user) => <Account user={user} />}
    </RecordGate>
  );
}
