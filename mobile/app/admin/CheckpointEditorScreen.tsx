import { LIMITS, radiusField, type CheckpointInput } from '@patrol/core';
import type { ReactElement } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { CheckpointTag } from '@/components/admin/CheckpointTag';
import { PinField } from '@/components/admin/PinField';
import { RecordGate } from '@/components/admin/RecordGate';
import { RecordNotices } from '@/components/admin/RecordMarks';
import { RetireButton } from '@/components/admin/RetireButton';
import { SaveBar } from '@/components/admin/SaveBar';
import { sitePins } from '@/components/admin/sitePins';
import { BoundNumber, BoundText } from '@/components/forms';
import { Screen } from '@/components/ui';
import { useAction } from '@/lib/hooks/ui/useAction';
import { useEditorForm } from '@/lib/hooks/ui/useEditorForm';
import { useCheckpointList } from '@/lib/hooks/admin/useSetupLists';
import { checkpointForm } from '@/lib/schemas/setupForms';
import type { Local } from '@/lib/services/store/records';
import { appendCheckpoint, editSetup } from '@/lib/services/work/commands/setup';
import type { ScreenProps } from '../navigation/routes';

const USUAL_RADIUS_M = 30;

interface CheckpointFormProps {
  property: Local<'property'>;
  checkpoint?: Local<'checkpoint'>;
  initial: Partial<CheckpointInput>;
}

function CheckpointForm({ property, checkpoint, initial }: CheckpointFormProps): ReactElement {
  const append = useAction(appendCheckpoint);
  const edit = useAction(editSetup<'checkpoint'>);
  const route = useCheckpointList(property.id).data?.route ?? [];
  const { form, saveChanges, leave } = useEditorForm(checkpointForm, initial);
  const radiusM = radiusField.safeParse(useWatch({ control: form.control, name: 'radiusM' })).data;
  const place = route.findIndex(({ id }) => id === checkpoint?.id) + 1 || route.length + 1;

  // No toast: it would cover the map on which the next checkpoint is placed.
  const save = form.handleSubmit(async (values) => {
    if (checkpoint)
      return saveChanges(values, (changes) => edit('checkpoint', checkpoint.id, changes));
    await append(values);
    leave();
  });

  return (
    <Screen
      title={checkpoint ? 'Edit checkpoint' : 'New checkpoint'}
      subtitle={property.name}
      footer={<SaveBar label="Save checkpoint" errors={form.formState.errors} onPress={save} />}
    >
      {checkpoint && <RecordNotices record={checkpoint} />}
      <BoundText
        control={form.control}
        name="label"
        label="Label"
        placeholder="Main gate"
        autoFocus={!checkpoint}
      />
      <BoundNumber
        control={form.control}
        name="radiusM"
        label="Radius"
        hint={`How close an officer must be: ${LIMITS.minRadiusM} to ${LIMITS.maxRadiusM} m.`}
        keypad="integer"
        unit="m"
      />
      <FormProvider {...form}>
        <PinField
          pin={{
            radiusM,
            label: `${place}`,
            title: 'This checkpoint',
            shape: 'checkpoint',
            tone: 'next',
          }}
          around={sitePins(property, route).filter(({ id }) => id !== checkpoint?.id)}
        />
      </FormProvider>
      <BoundText
        control={form.control}
        name="instruction"
        label="Instruction"
        hint="What the officer should check here."
        optional
        multiline
        lines={2}
      />
      {checkpoint?.active && <CheckpointTag checkpoint={checkpoint} />}
      {checkpoint && <RetireButton kind="checkpoint" record={checkpoint} />}
    </Screen>
  );
}

export function CheckpointEditorScreen({ route }: ScreenProps<'CheckpointEditor'>): ReactElement {
  const { id, propertyId, lat, lng, radiusM } = route.params;
  const blank = {
    propertyId,
    label: '',
    instruction: '',
    lat: lat ? Number(lat) : undefined,
    lng: lng ? Number(lng) : undefined,
    radiusM: Number(radiusM ?? USUAL_RADIUS_M),
  };
  return (
    <RecordGate kind="property" id={propertyId} title="Checkpoint">
      {(property) =>
        id ? (
          <RecordGate kind="checkpoint" id={id} title="Checkpoint">
            {(stored) => (
              <CheckpointForm property={property} checkpoint={stored} initial={stored} />
            )}
          </RecordGate>
        ) : (
          <CheckpointForm property={property} initial={blank} />
        )
      }
    </RecordGate>
  );
}
