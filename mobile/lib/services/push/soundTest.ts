import { confirm } from '../../stores/dialog';
import { cancelNotice, showNotice } from '../device/notifications';

const ID = 'alarm-test';

/** Rings exactly as an alarm would. Only an ear can check the volume, so the user is asked to. */
export async function testAlarmSound(): Promise<void> {
  await showNotice({
    id: ID,
    title: 'Test alarm',
    body: 'This is how an alarm sounds.',
    urgent: true,
    target: { kind: 'home', id: ID },
  });
  await confirm({
    title: 'Test alarm',
    message:
      'If you heard nothing, or too little, turn up the alarm and media volumes and test again.',
    confirmLabel: 'Done',
    cancelLabel: null,
  });
  await cancelNotice(ID);
}
