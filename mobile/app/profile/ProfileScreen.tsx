import type { ReactElement } from 'react';
import { Button, ListRow, Screen } from '@/components/ui';
import { useAppNavigation } from '@/lib/hooks/useAppNavigation';
import { useRuntime } from '@/lib/hooks/useRuntime';
import { useIsSupervisor } from '@/lib/hooks/useSession';

export function ProfileScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { phone } = useRuntime();
  return (
    <Screen title="Profile">
      {useIsSupervisor() && (
        <ListRow icon="tune" title="Admin" onPress={() => navigation.navigate('Admin')} />
      )}
      <Button variant="outlined" icon="logout" label="Sign out" onPress={() => phone.signOut()} />
    </Screen>
  );
}
