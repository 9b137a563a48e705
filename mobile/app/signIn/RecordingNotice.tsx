import type { ReactElement } from 'react';
import { Notice } from '@/components/ui';
import { useRecordingUnseen } from '@/lib/hooks/account/useRecordingUnseen';
import { confirm } from '@/lib/stores/dialog';

export function RecordingNotice(): ReactElement | null {
  const recording = useRecordingUnseen();
  if (!recording) return null;
  const { name, stop } = recording;

  async function askToStop(): Promise<void> {
    const message = `The server learns of it, and gets the unsent work, when ${name} next signs in here.`;
    if (await confirm({ title: 'Stop recording?', message, confirmLabel: 'Stop' })) await stop();
  }
  return (
    <Notice
      tone="warning"
      icon="my-location"
      title="Still recording your position"
      message={`The shift of ${name} is running on this device.`}
      action={{ label: 'Stop recording', onPress: askToStop }}
    />
  );
}
