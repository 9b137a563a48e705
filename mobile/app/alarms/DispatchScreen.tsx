import { ALARM_TYPE_LABELS, ALARM_TYPES, dispatchInput } from '@patrol/core';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { ResponderList, responderWarning } from '@/components/alarms/ResponderList';
import { TYPE_ICONS } from '@/components/alarms/stages';
import { Warnings } from '@/components/alarms/Warnings';
import { Bound, ChipsField, PickerField, TextField } from '@/components/forms';
import { Button, Screen } from '@/components/ui';
import { useAction } from '@/lib/hooks/ui/useAction';
import { useAlarmNews } from '@/lib/hooks/alarms/useAlarms';
import { useEditorForm } from '@/lib/hooks/ui/useEditorForm';
import { usePropertyOptions } from '@/lib/hooks/data/usePropertyOptions';
import { useDirectory } from '@/lib/hooks/data/useRecords';
import { useResponders } from '@/lib/hooks/alarms/useResponders';
import { dispatchAlarm } from '@/lib/services/work/commands/alarms';
import { officerOf } from '@/lib/services/work/queries/alarms';
import type { ScreenProps } from '../navigation/routes';

const TYPES = ALARM_TYPES.map((value) => ({
  value,
  label: ALARM_TYPE_LABELS[value],
  icon: TYPE_ICONS[value],
}));

export function DispatchScreen({ route, navigation }: ScreenProps<'Dispatch'>): ReactElement {
  const dispatch = useAction(dispatchAlarm);
  const options = usePropertyOptions();
  const { form, leave } = useEditorForm(dispatchInput, {
    propertyId: route.params?.propertyId,
    note: '',
  });
  const { control, handleSubmit, formState } = form;
  const [propertyId, assignedTo] = useWatch({ control, name: ['propertyId', 'assignedTo'] });
  const responders = useResponders(useDirectory('property')[propertyId] ?? null);
  const existing = useAlarmNews().data?.live.find(({ alarm }) => alarm.propertyId === propertyId);
  const warnings = [
    // The field that is missing may have scrolled out of sight.
    Object.values(formState.errors)[0]?.message ?? null,
    existing ? `This property already has an open alarm, with ${officerOf(existing)}.` : null,
    responderWarning(responders, assignedTo),
  ];
  const send = handleSubmit(async (input) => {
    const id = await dispatch(input);
    leave(() => navigation.replace('Alarm', { id }));
  });
  return (
    <Screen
      title="Dispatch alarm"
      footer={
        <>
          {/* The new alarm would otherwise warn of itself for a moment. */}
          {!formState.isSubmitting && <Warnings texts={warnings} />}
          <Button large variant="danger" icon="campaign" label="Dispatch" onPress={send} />
        </>
      }
    >
      <Bound control={control} name="propertyId">
        {(field) => (
          <PickerField
            {...field}
            searchFirst
            label="Property"
            placeholder="Search properties"
            emptyText="No properties yet. Add one in Admin."
            options={options}
          />
        )}
      </Bound>
      <Bound control={control} name="type">
        {(field) => <ChipsField {...field} label="Type" options={TYPES} />}
      </Bound>
      <Bound control={control} name="note">
        {(field) => (
          <TextField
            {...field}
            label="Note"
            optional
            placeholder="Zone, monitoring centre's reference"
          />
        )}
      </Bound>
      <Bound control={control} name="assignedTo">
        {(field) => <ResponderList {...field} {...responders} />}
      </Bound>
    </Screen>
  );
}
