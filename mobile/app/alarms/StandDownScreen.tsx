import { zodResolver } from '@hookform/resolvers/zod';
import { ALARM_ACTION_INPUTS, Refusal } from '@patrol/core';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { OutcomeField } from '@/components/alarms/OutcomeField';
import { ReasonField } from '@/components/alarms/ReasonField';
import { WithAlarm } from '@/components/alarms/WithAlarm';
import { Bound } from '@/components/forms';
import { Button, Screen, Text } from '@/components/ui';
import { useAction } from '@/lib/hooks/useAction';
import { actOnAlarm } from '@/lib/services/work/alarms';
import { officerOf, placeOf } from '@/lib/services/work/liveAlarms';
import type { ScreenProps } from '../navigation/routes';

const SCHEMA = ALARM_ACTION_INPUTS['stand-down'].pick({ outcome: true, reason: true });
const REASONS = [
  'Cancelled by the keyholder',
  'Cancelled by the monitoring centre',
  'Sent by mistake',
];

export function StandDownScreen({ route, navigation }: ScreenProps<'StandDown'>): ReactElement {
  const { id } = route.params;
  const act = useAction(actOnAlarm<'stand-down'>);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(SCHEMA),
    defaultValues: { reason: '' },
  });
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
                navigation.goBack();
              })}
            />
          }
        >
          <Text tone="muted">
            {officerOf(view)} will be told not to attend, and the alarm is closed.
          </Text>
          <Bound control={control} name="outcome">
            {(field) => <OutcomeField {...field} />}
          </Bound>
          <Bound control={control} name="reason">
            {(field) => <ReasonField {...field} common={REASONS} />}
          </Bound>
        </Screen>
      )}
    </WithAlarm>
  );
}
