import { PHONE_FAULTS, type PhoneFault } from '@patrol/core';
import type { ReactElement } from 'react';
import { Card, Icon, ListRow, Text, type IconName } from '@/components/ui';
import { useAccessRequests } from '@/lib/hooks/device/useDeviceAccess';
import { allowsLocation } from '@/lib/services/device/allowsLocation';
import { canOpenSettings, openSettings } from '@/lib/services/device/settings';
import type { SettingsPage } from '@/lib/services/device/types';
import { promptForSettings } from '@/lib/services/settingsPrompt';

const REMEDIES: Record<PhoneFault, [icon: IconName, page: SettingsPage, advice: string]> = {
  location_off: ['location-off', 'location', 'Switch location on.'],
  location_denied: ['location-off', 'app', 'Allow it, or no shift can start.'],
  location_while_using: ['location-on', 'app', 'Choose “Always” (“Allow all the time”).'],
  location_approximate: ['location-searching', 'app', 'Switch on precise location.'],
  notifications_off: [
    'notifications-off',
    'notifications',
    'Allow them, or you can miss an alarm.',
  ],
  alarms_muted: ['volume-off', 'alarmChannel', 'Let alarm notifications make a sound.'],
  do_not_disturb: ['do-not-disturb-on', 'alarmChannel', 'Let Alarms override it.'],
  inexact_alarms: ['alarm-off', 'exactAlarms', 'Allow Patrol under “Alarms & reminders”.'],
  battery_restricted: ['battery-alert', 'batteryUse', 'Set Patrol to unrestricted.'],
  battery_saver: ['battery-saver', 'batterySaver', 'Switch it off, or tracking can pause.'],
  battery_low: ['battery-1-bar', 'battery', 'Charge the phone.'],
};

/** Each fault is a button that leads to its setting. */
export function PhoneFaults({ faults }: { faults: PhoneFault[] }): ReactElement | null {
  const { askForLocation, askForNotifications } = useAccessRequests();
  if (!faults.length) return null;

  async function putRight(fault: PhoneFault): Promise<void> {
    // Until the system has asked, its settings have no switch for the permission.
    if (fault === 'notifications_off' && (await askForNotifications()) === 'granted') return;
    if (fault === 'location_denied') {
      const access = await askForLocation();
      if (allowsLocation(access) || access.permission === 'undetermined') return;
    }
    const [, page, advice] = REMEDIES[fault];
    await (canOpenSettings
      ? openSettings(page)
      : promptForSettings(PHONE_FAULTS[fault].label, advice));
  }
  return (
    <Card>
      <Text role="heading" variant="heading">
        {canOpenSettings ? 'This phone is not ready' : 'This browser is not ready'}
      </Text>
      {faults.map((fault) => {
        const [icon, , advice] = REMEDIES[fault];
        const { label, grave } = PHONE_FAULTS[fault];
        return (
          <ListRow
            key={fault}
            leading={<Icon name={icon} tone={grave ? 'danger' : 'text'} />}
            title={label}
            detail={advice}
            onPress={() => putRight(fault)}
          />
        );
      })}
    </Card>
  );
}
