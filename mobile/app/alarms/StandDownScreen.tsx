import { ALARM_OUTCOME_LABELS, ALARM_ACTION_INPUTS, Refusal } from '@patrol/core';
import type { ReactElement } from 'react';
import { WithAlarm } from '@/components/alarms/WithAlarm';
import { Bound, BoundChips, ReasonField } from '@/components/forms';
import { Button, Screen, Text, optionsOf } from '@/components/ui';
import { useAction } from '@/lib/hooks/ui/useAction';
import { useEditorForm } from '@/lib/hooks/ui/useEditorForm';
import { actOnAlarm } from '@/lib/services/work/commands/alarms';
import { officerOf, placeOf } from '@/lib/services/work/queries/alarms';
import type { ScreenProps } from '../navigation/routes';

const SCHEMA = ALARM_ACTION_INPUTS['stand-down'].pick({ outcome: true, reason: true });
const REASONS = [
  'Cancelled by the keyholder',
  'Cancelled by the monitoring centre',
  'Sent by mistake',
];

export function StandDownScreen({ route }: ScreenProps<'StandDown'>): ReactElement {
  const { id } = route.params;
  const act = useAction(actOnAlarm<'stand-down'>);
  const { form, leave } = useEditorForm(SCHEMA, { reason: '' });
  const { control, handleSubmit } = form;
  return (
    <WithAlarm id={id}>
      {(view) => (
        <Screen
          title="Stand down"
          subtitle={placeOf(view)}
          footer={
            <Button
              large
              icon="block"
              label="Stand the officer down"
              onPress={handleSubmit(async (input) => {
                if (view.alarm.status === 'cleared') {
                  throw new Refusal('invalid_transition', 'This alarm has already been cleared.');
                }
                await act(id, 'stand-down', input);
                leave();
              })}
            />
          }
        >
          <Text tone="muted">
            {officerOf(view)} will be told not to attend, and the alarm is closed.
          </Text>
          <BoundChips
            control={control}
            name="outcome"
            label="Outcome"
            options={optionsOf(ALARM_OUTCOME_LABELS)}
          />
          <Bound control={control} name="reason">
            {(field) => <ReasonField {...field} label="Reason" common={REASONS} />}
          </Bound>
        </Screen>
      )}
    </WithAlarm>
  );
}
