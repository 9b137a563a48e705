import type { ReactElement } from 'react';
import { Notice } from '@/components/ui';
import { useAccessRequests, useDeviceAccess } from '@/lib/hooks/device/useDeviceAccess';
import { useIsSupervisor } from '@/lib/hooks/account/useSession';
import { promptForSettings } from '@/lib/services/settingsPrompt';

export function NotificationWarning({ onShift }: { onShift: boolean }): ReactElement | null {
  const access = useDeviceAccess()?.notifications;
  const { askForNotifications } = useAccessRequests();
  // An officer is asked when the first shift starts; a supervisor may never start one.
  const due = useIsSupervisor() || onShift;
  if (access !== 'denied' && !(access === 'undetermined' && due)) return null;

  async function allow(): Promise<void> {
    if ((await askForNotifications()) === 'granted') return;
    await promptForSettings('Notifications are needed for alarms', 'Allow them in settings.');
  }
  return (
    <Notice
      tone="warning"
      icon="notifications-off"
      title="Notifications are off"
      message="You can miss an alarm while Patrol is not on screen."
      action={{ label: 'Allow notifications', onPress: allow }}
    />
  );
}
