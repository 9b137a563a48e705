import type { ReactElement } from 'react';
import { Notice } from '@/components/ui';
import { useSession } from '@/lib/hooks/account/useSession';
import { useRecord } from '@/lib/hooks/data/useRecords';
import { useAppNavigation } from '@/lib/hooks/ui/useAppNavigation';

export function PasswordReminder(): ReactElement | null {
  const navigation = useAppNavigation();
  const { data: user } = useRecord('user', useSession().user.id);
  if (!user?.passwordWasPrinted) return null;
  return (
    <Notice
      tone="warning"
      icon="password"
      title="Choose a new password"
      message="The server printed yours, so others may have seen it."
      action={{ label: 'Choose password', onPress: () => navigation.navigate('ChangePassword') }}
    />
  );
}
