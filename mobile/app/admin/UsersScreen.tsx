import type { ReactElement } from 'react';
import { RestoreCheck } from '@/components/admin/RestoreCheck';
import { ROLE_LABELS } from '@/components/admin/roles';
import { Button, List, ListRow, Pill, Screen } from '@/components/ui';
import { useUserList } from '@/lib/hooks/admin/useSetupLists';
import type { ScreenProps } from '../navigation/routes';

export function UsersScreen({ navigation }: ScreenProps<'Users'>): ReactElement {
  const { data: users, error, refetch } = useUserList();
  const invite = (): void => navigation.navigate('InviteUser');
  return (
    <Screen
      title="Users"
      scroll={false}
      footer={<Button large icon="person-add" label="Invite user" onPress={invite} />}
    >
      <List
        divided
        items={users}
        header={<RestoreCheck on="accounts" />}
        error={error}
        onRetry={refetch}
        keyOf={({ id }) => id}
        search={{
          label: 'Search users',
          textOf: ({ displayName, email, role }) => `${displayName} ${email} ${ROLE_LABELS[role]}`,
        }}
        renderItem={({ id, displayName, email, role, active }) => (
          <ListRow
            title={displayName}
            detail={`${ROLE_LABELS[role]} · ${email}`}
            trailing={!active && <Pill label="Disabled" icon="block" tone="muted" />}
            onPress={() => navigation.navigate('UserAccount', { id })}
          />
        )}
      />
    </Screen>
  );
}
