import { ALARM_ACTION_INPUTS, ALARM_CONCERN_LABELS, alarmConcerns } from '@patrol/core';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { ResponderList, responderWarning } from '@/components/alarms/ResponderList';
import { Warnings } from '@/components/alarms/Warnings';
import { WithAlarm } from '@/components/alarms/WithAlarm';
import { Bound, ReasonField } from '@/components/forms';
import { Button, Screen, Text } from '@/components/ui';
import { useAction } from '@/lib/hooks/ui/useAction';
import { useEditorForm } from '@/lib/hooks/ui/useEditorForm';
import { useResponders } from '@/lib/hooks/alarms/useResponders';
import { useSession } from '@/lib/hooks/account/useSession';
import { actOnAlarm } from '@/lib/services/work/commands/alarms';
import { officerOf, placeOf, type AlarmView } from '@/lib/services/work/queries/alarms';
import type { ScreenProps } from '../navigation/routes';

const SCHEMA = ALARM_ACTION_INPUTS.reassign.pick({ assignedTo: true, reason: true });
const REASONS = [
  ALARM_CONCERN_LABELS.unacknowledged,
  ALARM_CONCERN_LABELS.declined,
  'Another officer is closer',
];

function ReassignForm({ view }: { view: AlarmView }): ReactElement {
  const { alarm, property } = view;
  const { clock } = useSession();
  const act = useAction(actOnAlarm<'reassign'>);
  const responders = useResponders(property);
  const others = responders.ranked?.filter(({ user }) => user.id !== alarm.assignedTo);
  const [concern] = alarmConcerns(alarm, clock.now());
  const { form, leave } = useEditorForm(SCHEMA, {
    reason: concern ? ALARM_CONCERN_LABELS[concern.kind] : '',
  });
  const { control, handleSubmit, formState } = form;
  const assignedTo = useWatch({ control, name: 'assignedTo' });
  const send = handleSubmit(async (input) => {
    await act(alarm.id, 'reassign', input);
    leave();
  });
  return (
    <Screen
      title="Reassign"
      subtitle={placeOf(view)}
      footer={
        <>
          <Warnings
            texts={[
              formState.errors.assignedTo?.message ?? responderWarning(responders, assignedTo),
            ]}
          />
          <Button large icon="swap-horiz" label="Reassign the alarm" onPress={send} />
        </>
      }
    >
      <Text tone="muted">
        {officerOf(view)} will be stood down. The response clock keeps running.
      </Text>
      <Bound control={control} name="assignedTo">
        {(field) => <ResponderList {...field} {...responders} ranked={others} />}
      </Bound>
      <Bound control={control} name="reason">
        {(field) => <ReasonField {...field} label="Reason" common={REASONS} />}
      </Bound>
    </Screen>
  );
}

export const ReassignScreen = ({ route }: ScreenProps<'ReassignAlarm'>): ReactElement => (
  <WithAlarm id={route.params.id}>{(view) => <ReassignForm view={view} />}</WithAlarm>
);
