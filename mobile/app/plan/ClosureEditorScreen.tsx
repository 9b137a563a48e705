import { closureInput } from '@patrol/core';
import type { ReactElement } from 'react';
import { RecordGate } from '@/components/admin/RecordGate';
import { RecordNotices } from '@/components/admin/RecordMarks';
import { SaveBar } from '@/components/admin/SaveBar';
import { BoundChips, BoundText, BoundTime, PickerField } from '@/components/forms';
import { CLOSURE_TYPES } from '@/components/plan/words';
import { Button, optionsOf, Screen } from '@/components/ui';
import { useClientList } from '@/lib/hooks/admin/useSetupLists';
import { usePropertyOptions } from '@/lib/hooks/data/usePropertyOptions';
import { useAction } from '@/lib/hooks/ui/useAction';
import { useEditorForm } from '@/lib/hooks/ui/useEditorForm';
import type { Local } from '@/lib/services/store/records';
import { createSetup, editSetup } from '@/lib/services/work/commands/setup';
import { confirm } from '@/lib/stores/dialog';
import type { ScreenProps } from '../navigation/routes';

const EVERYWHERE = {
  value: 'everywhere',
  label: 'Everywhere',
  detail: "Every client's properties",
};

const WORDS = {
  holiday: {
    effect: 'No visits, but for schedules marked "Also on holidays". Single assignments stay.',
    noEnd: 'Without one, it is a single day.',
  },
  suspension: {
    effect: 'Every schedule stops. Single assignments stay.',
    noEnd: 'Without one, it lasts until you lift it.',
  },
};

const LIFT = {
  title: 'Lift these dates?',
  message: 'The coming visits are made again.',
  confirmLabel: 'Lift',
};

interface ClosureFormProps {
  closure?: Local<'closure'>;
  propertyId?: string;
}

function ClosureForm({ closure, propertyId }: ClosureFormProps): ReactElement {
  const create = useAction(createSetup<'closure'>, 'Dates saved');
  const edit = useAction(editSetup<'closure'>, 'Dates saved');
  const { form, saveChanges, leave } = useEditorForm(
    closureInput,
    closure ?? { type: propertyId ? 'suspension' : 'holiday', name: '', propertyId },
  );
  const { control, setValue } = form;
  const draft = form.watch();
  const properties = usePropertyOptions() ?? [];
  const clients = (useClientList().data ?? [])
    .filter(({ id, active }) => active || id === draft.clientId)
    .map(({ id, name }) => ({ value: id, label: name, detail: 'All properties of this client' }));

  function setPlace(id: string): void {
    const among = (options: { value: string }[]): string | null =>
      options.some(({ value }) => value === id) ? id : null;
    setValue('clientId', among(clients), { shouldDirty: true });
    setValue('propertyId', among(properties), { shouldDirty: true });
  }

  const save = form.handleSubmit(async (values) => {
    if (closure) return saveChanges(values, (changes) => edit('closure', closure.id, changes));
    await create('closure', values);
    leave();
  });

  async function lift(id: string): Promise<void> {
    if (!(await confirm(LIFT))) return;
    await edit('closure', id, { active: false });
    leave();
  }

  const { effect, noEnd } = WORDS[draft.type];
  return (
    <Screen
      title={CLOSURE_TYPES[draft.type]}
      footer={<SaveBar label="Save dates" errors={form.formState.errors} onPress={save} />}
    >
      {closure && <RecordNotices record={closure} />}
      <BoundChips
        control={control}
        name="type"
        label="Kind"
        hint={effect}
        options={optionsOf(CLOSURE_TYPES)}
      />
      <PickerField
        label="Where"
        options={[EVERYWHERE, ...clients, ...properties]}
        value={draft.propertyId || draft.clientId || EVERYWHERE.value}
        onChange={setPlace}
      />
      <BoundTime control={control} name="firstDate" part="date" label="First date" />
      <BoundTime
        control={control}
        name="lastDate"
        part="date"
        label="Last date"
        hint={noEnd}
        optional
      />
      <BoundText control={control} name="name" label="Name" keypad="name" optional />
      {closure?.active && (
        <Button
          variant="outlined"
          icon="event-available"
          label={`Lift ${closure.type}`}
          onPress={() => lift(closure.id)}
        />
      )}
    </Screen>
  );
}

export function ClosureEditorScreen({ route }: ScreenProps<'ClosureEditor'>): ReactElement {
  const { id, propertyId } = route.params ?? {};
  if (!id) return <ClosureForm propertyId={propertyId} />;
  return (
    <RecordGate kind="closure" id={id} title="Holiday or suspension">
      {(closure) => <ClosureForm closure={closure} />}
    </RecordGate>
  );
}
