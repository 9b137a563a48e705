import { plural, propertyInput } from '@patrol/core';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { BriefingFields, NO_BRIEFING } from '@/components/admin/BriefingFields';
import { PinField } from '@/components/admin/PinField';
import { RecordGate } from '@/components/admin/RecordGate';
import { RecordNotices } from '@/components/admin/RecordMarks';
import { RetireButton } from '@/components/admin/RetireButton';
import { SaveBar } from '@/components/admin/SaveBar';
import { ChecklistsLink } from '@/components/checklists/ChecklistsLink';
import { Bound, BoundPicker, BoundText, PickerField, TextField } from '@/components/forms';
import { SchedulesLink } from '@/components/plan/SchedulesLink';
import { Card, ListRow, Screen } from '@/components/ui';
import { useCheckpointList, useClientList, useUserOptions } from '@/lib/hooks/admin/useSetupLists';
import { useOnceKnown } from '@/lib/hooks/sync/useArrived';
import { useAction } from '@/lib/hooks/ui/useAction';
import { useAppNavigation } from '@/lib/hooks/ui/useAppNavigation';
import { useEditorForm } from '@/lib/hooks/ui/useEditorForm';
import type { Local } from '@/lib/services/store/records';
import { createSetup, editSetup } from '@/lib/services/work/commands/setup';
import type { ScreenProps } from '../navigation/routes';

function PropertyLinks({ id }: { id: string }): ReactElement {
  const navigation = useAppNavigation();
  const route = useCheckpointList(id).data?.route;
  return (
    <Card>
      <ListRow
        icon="route"
        title="Checkpoints"
        detail={route && (route.length ? plural(route.length, 'checkpoint') : 'None yet')}
        onPress={() => navigation.navigate('Checkpoints', { id })}
      />
      <SchedulesLink propertyId={id} />
    </Card>
  );
}

interface PropertyFormProps {
  property?: Local<'property'>;
  clientId?: string;
}

function PropertyForm({
  property,
  clientId = property?.clientId,
}: PropertyFormProps): ReactElement {
  const navigation = useAppNavigation();
  const create = useAction(createSetup<'property'>);
  const edit = useAction(editSetup<'property'>, 'Property saved');
  const officers = useUserOptions(property?.regularOfficerIds ?? []);
  const clients = useOnceKnown(useClientList().data)
    ?.filter(({ id, active }) => active || id === clientId)
    .map(({ id, name }) => ({ value: id, label: name }));
  const { form, saveChanges, leave } = useEditorForm(propertyInput, {
    ...{ clientId, name: '', address: '', accessNotes: '', regularOfficerIds: [] },
    ...{ lat: undefined, lng: undefined, ...NO_BRIEFING },
    ...property,
  });

  const save = form.handleSubmit(async (values) => {
    if (property) return saveChanges(values, (changes) => edit('property', property.id, changes));
    const id = await create('property', values);
    leave(() => navigation.replace('Checkpoints', { id }));
  });

  return (
    <Screen
      title={property ? 'Edit property' : 'New property'}
      footer={<SaveBar label="Save property" errors={form.formState.errors} onPress={save} />}
    >
      {property && <RecordNotices record={property} />}
      {property && <PropertyLinks id={property.id} />}
      <BoundPicker
        control={form.control}
        name="clientId"
        label="Client"
        options={clients}
        emptyText="Add a client first, under Admin."
      />
      <BoundText control={form.control} name="name" label="Name" keypad="name" />
      <BoundText control={form.control} name="address" label="Address" keypad="name" />
      <FormProvider {...form}>
        <PinField pin={{ title: 'Property pin', shape: 'property', tone: 'next' }} />
      </FormProvider>
      <BoundText
        control={form.control}
        name="accessNotes"
        label="Access notes"
        hint="Gates and codes. Officers see this, and the details below, while they have work here."
        optional
        multiline
        lines={3}
      />
      <FormProvider {...form}>
        <BriefingFields property={property} />
      </FormProvider>
      <Bound control={form.control} name="regularOfficerIds">
        {(field) => (
          <PickerField
            label="Regular officers"
            hint="They always see the access notes."
            optional
            multiple
            options={officers}
            {...field}
            value={field.value ?? []}
          />
        )}
      </Bound>
      <Bound control={form.control} name="timeZone">
        {(field) => (
          <TextField
            label="Time zone"
            hint="Only if it differs from the company's, such as America/Chicago."
            keypad="code"
            optional
            {...field}
            value={field.value ?? ''}
            onChange={(zone) => field.onChange(zone || null)}
          />
        )}
      </Bound>
      {property && <ChecklistsLink propertyId={property.id} />}
      {property && <RetireButton kind="property" record={property} />}
    </Screen>
  );
}

export function PropertyEditorScreen({ route }: ScreenProps<'PropertyEditor'>): ReactElement {
  const { id, clientId } = route.params ?? {};
  if (!id) return <PropertyForm clientId={clientId} />;
  return (
    <RecordGate kind="property" id={id} title="Edit property">
      {(property) => <PropertyForm property={property} />}
    </RecordGate>
  );
}
