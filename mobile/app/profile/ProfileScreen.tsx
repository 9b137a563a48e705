import type { ReactElement } from 'react';
import { LeaveDutyButton } from '@/components/shift/LeaveDutyButton';
import { SyncSummary } from '@/components/sync/SyncSummary';
import { Button, ListRow, Meta, Pill, Screen, Section, Stack, Text } from '@/components/ui';
import { useIsSupervisor, useSession } from '@/lib/hooks/account/useSession';
import { useRecord } from '@/lib/hooks/data/useRecords';
import { useSyncNow } from '@/lib/hooks/sync/useUnsentWork';
import { useAppNavigation } from '@/lib/hooks/ui/useAppNavigation';
import { Permissions } from './Permissions';

export function ProfileScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { user } = useSession();
  const { displayName, email } = useRecord('user', user.id).data ?? user;
  const supervises = useIsSupervisor();
  const syncNow = useSyncNow();
  return (
    <Screen
      title="Profile"
      footer={<Button large icon="sync" label="Sync now" onPress={syncNow} />}
    >
      <Stack gap="xs">
        <Text variant="title">{displayName}</Text>
        <Meta>{email}</Meta>
        <Pill icon="badge" label={supervises ? 'Supervisor' : 'Officer'} />
      </Stack>
      {supervises && (
        <ListRow
          icon="tune"
          title="Admin"
          accessibilityLabel="Admin"
          detail="Clients, patrols, alarms, review, users"
          onPress={() => navigation.navigate('Admin')}
        />
      )}
      <Section
        title="Sync"
        action={{ label: 'Sync details', onPress: () => navigation.navigate('SyncDetails') }}
      >
        <SyncSummary />
      </Section>
      <Permissions />
      <Section title="Account">
        <ListRow
          icon="password"
          title="Change password"
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <LeaveDutyButton way="signOut" />
      </Section>
    </Screen>
  );
}
