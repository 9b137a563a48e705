import { describeDistance, knownAccuracy, plural } from '@patrol/core';
import type { ReactElement } from 'react';
import { describeRefused } from '@/components/sync/pendingWords';
import { StatusRow } from '@/components/ui';
import { useGuidance } from '@/lib/hooks/patrol/useGuidance';
import { usePending } from '@/lib/hooks/sync/usePending';
import { useSyncStatus } from '@/lib/hooks/sync/useSyncStatus';
import { canOpenSettings, openAppSettings } from '@/lib/services/device/settings';

export function GpsRow(): ReactElement {
  const { fix, latest, unavailable } = useGuidance();
  if (unavailable) {
    const action = canOpenSettings
      ? { label: 'Open settings', onPress: openAppSettings }
      : undefined;
    return (
      <StatusRow icon="gps-off" label="GPS" value="Unavailable" tone="danger" action={action} />
    );
  }
  const accuracy = knownAccuracy((fix ?? latest)?.accuracyM);
  const state = fix ? (fix.mocked ? 'Simulated' : 'Good') : latest ? 'Not usable' : 'Searching';
  return (
    <StatusRow
      icon={fix ? 'gps-fixed' : 'gps-not-fixed'}
      label="GPS"
      value={accuracy ? `${state}, ±${describeDistance(accuracy)}` : state}
    />
  );
}

export function UploadRow(): ReactElement {
  // Track points come and go all the time, and would only make the row restless.
  const waiting = usePending(({ total, points }) => total - points) ?? 0;
  const refused = usePending(describeRefused);
  const offline = useSyncStatus(({ error }) => error !== null);
  if (refused) {
    const value = `${refused}, see Profile`;
    return <StatusRow icon="sync-problem" label="Uploads" value={value} tone="danger" />;
  }
  const online = waiting ? `${plural(waiting, 'record')} waiting` : 'All uploaded';
  const cutOff = waiting ? `Offline, ${waiting} saved on the phone` : 'Offline, work is saved here';
  return (
    <StatusRow
      icon={offline ? 'cloud-off' : waiting ? 'cloud-upload' : 'cloud-done'}
      label="Uploads"
      value={offline ? cutOff : online}
    />
  );
}
