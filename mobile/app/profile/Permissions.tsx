import type { ReactElement } from 'react';
import { Button, Card, Meta, Row, Section, StatusRow } from '@/components/ui';
import { useDeviceAccess } from '@/lib/hooks/device/useDeviceAccess';
import { tracksWhileLocked } from '@/lib/services/device/location';
import {
  canOpenBatterySettings,
  canOpenSettings,
  openAppSettings,
  openBatterySettings,
} from '@/lib/services/device/settings';
import type { LocationAccess } from '@/lib/services/device/types';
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
        </Card>
      )}
      {canOpenSettings ? (
        <Row>
          <Button grow variant="outlined" label="Open settings" onPress={openAppSettings} />
          {canOpenBatterySettings && (
            <Button
              grow
              variant="outlined"
              label="Battery settings"
              onPress={openBatterySettings}
            />
          )}
        </Row>
      ) : (
        <Meta>{BROWSER_SETTINGS_HINT}</Meta>
      )}
    </Section>
  );
}
