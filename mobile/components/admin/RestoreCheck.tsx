import { plural } from '@patrol/core';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui';
import { useRestoreCheck } from '@/lib/hooks/admin/useRestoreCheck';
import { useAction } from '@/lib/hooks/ui/useAction';
import { useAppNavigation } from '@/lib/hooks/ui/useAppNavigation';
import { finishRestore } from '@/lib/services/work/commands/restore';
import { confirm } from '@/lib/stores/dialog';

/** After a restore nobody else can sign in until a supervisor has checked the list of accounts. */
export function RestoreCheck({ on }: { on: 'home' | 'accounts' }): ReactElement | null {
  const navigation = useAppNavigation();
  const finish = useAction(finishRestore, 'Everyone can sign in again');
  const check = useRestoreCheck();
  if (!check) return null;

  const letIn = async (): Promise<void> => {
    const sure = await confirm({
      title: 'Let everyone sign in?',
      message: 'Every account that is not disabled can then sign in.',
      confirmLabel: 'Finish restore',
    });
    if (sure) await finish();
  };
  const step =
    on === 'home'
      ? {
          message: 'Nobody else can sign in or receive alarms until you have checked the accounts.',
          action: { label: 'Check accounts', onPress: () => navigation.navigate('Users') },
        }
      : check.accountsToReturn
        ? { message: `This device is bringing back ${plural(check.accountsToReturn, 'account')}.` }
        : {
            message: 'Disable anyone who must not sign in, and invite again anyone who is missing.',
            action: { label: 'Accounts are checked', onPress: letIn },
          };
  return <Notice tone="danger" icon="restore" title="The server was restored" {...step} />;
}
