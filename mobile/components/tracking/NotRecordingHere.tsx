import type { ReactElement } from 'react';
import { Notice } from '@/components/ui';
import { useAction } from '@/lib/hooks/ui/useAction';
import { useAccessRequests } from '@/lib/hooks/shift/useDeviceAccess';
import { allowsLocation } from '@/lib/services/device/allowsLocation';
import { promptForSettings } from '@/lib/services/settingsPrompt';
import { carryShift } from '@/lib/services/work/commands/shifts';

export function NotRecordingHere({ shiftId }: { shiftId: string }): ReactElement {
  const { askForLocation } = useAccessRequests();
  const carry = useAction(carryShift);
  const recordHere = async (): Promise<void> =>
    allowsLocation(await askForLocation())
      ? carry(shiftId)
      : promptForSettings('Location is needed to record', 'Allow location in settings.');
  return (
    <Notice
      icon="devices"
      message="The shift was started on another device, so this browser does not record your position."
      action={{ label: 'Record here too', onPress: recordHere }}
    />
  );
}
