import type { ReactElement } from 'react';
import { PhoneFaults } from '@/components/readiness/PhoneFaults';
import { Button, Card, Meta, Section, StatusRow } from '@/components/ui';
import { useDeviceAccess } from '@/lib/hooks/device/useDeviceAccess';
import { tracksWhileLocked } from '@/lib/services/device/location';
import { canOpenSettings, openAppSettings } from '@/lib/services/device/settings';
import type { LocationAccess } from '@/lib/services/device/types';
import { appVersion } from '@/lib/services/device/version';
import { testAlarmSound } from '@/lib/services/push/soundTest';
import { BROWSER_SETTINGS_HINT } from '@/lib/services/settingsPrompt';
import { allowsLocation } from '@/lib/services/device/allowsLocation';

const WORDS = {
  undetermined: 'Not allowed yet',
  denied: 'Denied',
  granted: 'Allowed',
  whileUsing: 'While using',
  always: tracksWhileLocked ? 'Always' : 'While this page is open',
};

function describeLocation(access: LocationAccess): string {
  if (!access.servicesOn) return 'Switched off';
  const approximate = allowsLocation(access) && !access.precise;
  return WORDS[access.permission] + (approximate ? ', approximate' : '');
}

export function Permissions(): ReactElement {
  const access = useDeviceAccess();
  return (
    <Section title="Permissions">
      {access && <PhoneFaults faults={access.check.faults} />}
      {access && (
        <Card>
          <StatusRow
            icon="location-on"
            label="Location"
            value={describeLocation(access.location)}
            tone={
              access.location.permission === 'denied' || !access.location.servicesOn
                ? 'danger'
                : 'text'
            }
          />
          <StatusRow
            icon="notifications"
            label="Notifications"
            value={WORDS[access.notifications]}
            tone={access.notifications === 'denied' ? 'danger' : 'text'}
          />
          <StatusRow
            icon="photo-camera"
            label="Camera"
            value={WORDS[access.camera]}
            tone={access.camera === 'denied' ? 'danger' : 'text'}
          />
          <StatusRow icon="info-outline" label="App version" value={appVersion} />
        </Card>
      )}
      {canOpenSettings ? (
        <Button variant="outlined" label="Open settings" onPress={openAppSettings} />
      ) : (
        <Meta>{BROWSER_SETTINGS_HINT}</Meta>
      )}
      <Button
        variant="outlined"
        icon="volume-up"
        label="Test the alarm sound"
        onPress={testAlarmSound}
      />
    </Section>
  );
}
