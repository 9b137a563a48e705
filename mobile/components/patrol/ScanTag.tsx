import type { Assignment } from '@patrol/core';
import { useEffect, useState, type ReactElement } from 'react';
import { TagScanner } from '@/components/camera/TagScanner';
import { Button, Notice } from '@/components/ui';
import { useSession } from '@/lib/hooks/account/useSession';
import { useCameraAccess } from '@/lib/hooks/device/useDeviceAccess';
import { useGuidance } from '@/lib/hooks/patrol/useGuidance';
import { useMayStart } from '@/lib/hooks/patrol/usePatrolActions';
import { prepareScanner } from '@/lib/services/device/scanner';
import { canOpenSettings, openAppSettings } from '@/lib/services/device/settings';
import { signal } from '@/lib/services/device/signals';
import { scanTag } from '@/lib/services/work/commands/tagScans';
import { stopName, type Stop } from '@/lib/utils/patrolStops';

interface ScanTagProps {
  patrol: Assignment;
  stops: Stop[];
  onScanned: (stop: Stop) => void;
}

/** Offered when the next checkpoint has a tag. It takes the tag of any checkpoint of the route. */
export function ScanTag({ patrol, stops, onScanned }: ScanTagProps): ReactElement {
  const session = useSession();
  const { target, fix } = useGuidance();
  const camera = useCameraAccess();
  const mayStart = useMayStart();
  /** The checkpoint for which the scanner is open, which a drifting position must not change. */
  const [wanted, setWanted] = useState<Stop | null>(null);
  // While there is still a signal. A failure shows when the button tries again.
  useEffect(() => void prepareScanner().catch(() => undefined), []);

  async function open(): Promise<void> {
    await prepareScanner().catch((cause: unknown) => {
      throw new Error('This browser needs a connection to load its scanner.', { cause });
    });
    if ((await mayStart(patrol)) && (await camera.request())) setWanted(target);
  }

  async function checkIn(code: string): Promise<void> {
    const { checkpointId } = await scanTag(session, patrol.id, code, fix);
    signal('success');
    const stop = stops.find(({ id }) => id === checkpointId);
    if (stop) onScanned(stop);
  }

  return (
    <>
      {target?.tag && camera.denied && (
        <Notice
          tone="warning"
          icon="no-photography"
          message="The camera is not allowed. Allow it in settings to scan tags."
          action={
            canOpenSettings ? { label: 'Open settings', onPress: openAppSettings } : undefined
          }
        />
      )}
      {target?.tag && <Button large icon="qr-code-scanner" label="Scan tag" onPress={open} />}
      {wanted && (
        <TagScanner
          hint={`Point the camera at the tag of ${stopName(wanted)}.`}
          onCode={checkIn}
          onClose={() => setWanted(null)}
        />
      )}
    </>
  );
}
