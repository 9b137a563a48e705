import { dropOut, LIMITS, officerProgress, owesReport, type Alarm } from '@patrol/core';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui';
import { useClearingDraft } from '@/lib/hooks/alarms/useAlarms';
import { useActiveShift } from '@/lib/hooks/shift/useShifts';
import { useStartShift } from '@/lib/hooks/shift/useStartShift';
import { useAction } from '@/lib/hooks/ui/useAction';
import { useAppNavigation } from '@/lib/hooks/ui/useAppNavigation';
import { signal } from '@/lib/services/device/signals';
import { positionNow } from '@/lib/services/positionNow';
import { actOnAlarm, openAlarmReport } from '@/lib/services/work/commands/alarms';
import { askText } from '@/lib/stores/dialog';
import { STAGES } from './stages';
import { SteadyButton } from './SteadyButton';

const NEXT = {
  dispatched: 'acknowledged',
  acknowledged: 'en_route',
  en_route: 'on_scene',
} as const;
const DECLINE_REASONS = ['On another job', 'Too far away', 'Vehicle trouble', 'Off duty'];

function Steps({ alarm, from }: { alarm: Alarm; from: keyof typeof NEXT }): ReactElement {
  const offShift = useActiveShift().data === null;
  const startShift = useStartShift();
  const step = useAction(actOnAlarm<'status'>);
  const decline = useAction(actOnAlarm<'decline'>);
  const status = NEXT[from];
  const first = status === 'acknowledged';

  async function takeStep(): Promise<void> {
    if (offShift && !((await startShift()) && first)) return;
    const fix = status === 'on_scene' ? await positionNow() : null;
    await step(alarm.id, 'status', { status, ...fix });
    signal('success');
  }

  async function askToDecline(): Promise<void> {
    const reason = await askText({
      title: "Can't attend",
      message: 'This silences the alarm and tells your supervisor why.',
      label: 'Reason',
      choices: DECLINE_REASONS,
      maxLength: LIMITS.noteCharacters,
      requiredMessage: 'Choose or type a reason.',
      confirmLabel: 'Tell supervisor',
    });
    if (reason) await decline(alarm.id, 'decline', { reason });
  }

  const [label, offShiftLabel] = first
    ? ['Acknowledge', 'Start shift and acknowledge']
    : [STAGES[status].label, 'Start shift to go on'];
  return (
    <>
      {!dropOut(alarm, 'declined') && (
        <Button variant="outlined" label="Can't attend" onPress={askToDecline} />
      )}
      <SteadyButton
        icon={offShift ? 'play-arrow' : STAGES[status].icon}
        label={offShift ? offShiftLabel : label}
        onPress={takeStep}
      />
    </>
  );
}

/** The assignee's next action: for an open alarm, or one that they owe a report. */
export function OfficerActions({ alarm }: { alarm: Alarm }): ReactElement {
  const navigation = useAppNavigation();
  const openReport = useAction(openAlarmReport);
  const typed = useClearingDraft(alarm.id);
  const { id } = alarm;
  const progress = officerProgress(alarm);
  if (progress !== 'on_scene' && progress !== 'cleared')
    return <Steps alarm={alarm} from={progress} />;

  // Words typed before a stand-down came still belong in the timeline and the report.
  if (owesReport(alarm) && !(progress === 'on_scene' && typed?.narrative)) {
    const open = async (): Promise<void> =>
      navigation.navigate('Report', { id: await openReport(id) });
    return <SteadyButton icon="description" label="Open report" onPress={open} />;
  }
  const clear = (): void => navigation.navigate('ClearAlarm', { id });
  return <SteadyButton icon={STAGES.cleared.icon} label="Cleared" onPress={clear} />;
}
