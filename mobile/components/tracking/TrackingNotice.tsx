import type { ReactElement } from 'react';
import { Notice, type Action } from '@/components/ui';
import { useAccessRequests } from '@/lib/hooks/device/useDeviceAccess';
import { useRuntime } from '@/lib/hooks/data/useRuntime';
import { allowsLocation } from '@/lib/services/device/allowsLocation';
import { canOpenSettings, openAppSettings, openSettings } from '@/lib/services/device/settings';
import { promptForSettings } from '@/lib/services/settingsPrompt';
import {
  trackingProblem,
  type TrackingFacts,
  type TrackingProblem,
} from '@/lib/services/trackingHealth';

export function TrackingNotice({ facts }: { facts: TrackingFacts }): ReactElement | null {
  const runtime = useRuntime();
  const { askForLocation } = useAccessRequests();
  const problem = trackingProblem(facts);
  if (!problem) return null;

  async function allowLocation(): Promise<void> {
    if (allowsLocation(await askForLocation())) return;
    await promptForSettings('Location is needed for a shift', 'Allow location in settings.');
  }
  const remedies: Record<NonNullable<TrackingProblem['remedy']>, Action | undefined> = {
    permission: { label: 'Allow location', onPress: allowLocation },
    settings: canOpenSettings ? { label: 'Open settings', onPress: openAppSettings } : undefined,
    battery: { label: 'Battery settings', onPress: () => openSettings('batteryUse') },
    restart: { label: 'Try again', onPress: () => runtime.restartTracking() },
  };
  return (
    <Notice
      tone={problem.grave ? 'danger' : 'warning'}
      icon={problem.grave ? 'location-disabled' : 'location-searching'}
      title={problem.title}
      message={problem.advice}
      action={problem.remedy ? remedies[problem.remedy] : undefined}
    />
  );
}
