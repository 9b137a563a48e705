import { isPast, plural } from '@patrol/core';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { PlanFields, usualWindow } from '@/components/admin/PlanFields';
import { RecordGate } from '@/components/admin/RecordGate';
import { RecordNotices } from '@/components/admin/RecordMarks';
import { RepeatFields } from '@/components/admin/RepeatFields';
import { SaveBar } from '@/components/admin/SaveBar';
import { Bound, PickerField } from '@/components/forms';
import { Button, EmptyState, Screen } from '@/components/ui';
import { useOnceKnown } from '@/lib/hooks/sync/useArrived';
import { useAction } from '@/lib/hooks/ui/useAction';
import { useAppNavigation } from '@/lib/hooks/ui/useAppNavigation';
import { useEditorForm } from '@/lib/hooks/ui/useEditorForm';
import { usePropertyOptions } from '@/lib/hooks/data/usePropertyOptions';
import { useRecord } from '@/lib/hooks/data/useRecords';
import { useSession } from '@/lib/hooks/account/useSession';
import { useCheckpointList } from '@/lib/hooks/admin/useSetupLists';
import { assignmentForm, NO_REPEAT, windowsOf } from '@/lib/schemas/setupForms';
import type { Local } from '@/lib/services/store/records';
import { assignPatrols, editSetup } from '@/lib/services/work/commands/setup';
import { confirm } from '@/lib/stores/dialog';
import type { ScreenProps } from '../navigation/routes';

const NO_ROUTE = 'This property has no checkpoints, so it cannot be assigned yet.';

function NewPatrols({ propertyId = '' }: { propertyId?: string }): ReactElement {
  const navigation = useAppNavigation();
  const { clock } = useSession();
  const properties = usePropertyOptions();
  const initial = { propertyId, officerId: '', ...usualWindow(clock.now()), ...NO_REPEAT };
  const { form, leave } = useEditorForm(assignmentForm, initial);
  const draft = form.watch();
  const windows = windowsOf(draft);
  const route = useOnceKnown(useCheckpointList(draft.propertyId).data?.route);
  const lacksRoute = draft.propertyId !== '' && route?.length === 0;
  const patrols = windows.length > 1 ? plural(windows.length, 'patrol') : null;
  const assign = useAction(assignPatrols, `${patrols ?? 'Patrol'} assigned`);

  const save = form.handleSubmit(async (values) => {
    await assign(windowsOf(values).map((window) => ({ ...values, ...window })));
    leave();
  });

  return (
    <Screen
      title="Assign patrol"
      footer={
        <SaveBar
          label={`Assign ${patrols ?? 'patrol'}`}
          errors={form.formState.errors}
          disabled={lacksRoute}
          onPress={save}
        />
      }
    >
      <Bound control={form.control} name="propertyId">
        {(field) => (
          <PickerField
            label="Property"
            options={properties}
            emptyText="Add a property first, under Admin."
            hint={route?.length ? plural(route.length, 'checkpoint') : undefined}
            {...field}
            error={lacksRoute ? NO_ROUTE : field.error}
          />
        )}
      </Bound>
      {lacksRoute && (
        <Button
          variant="outlined"
          icon="add-location-alt"
          label="Add checkpoints"
          onPress={() => navigation.navigate('Checkpoints', { id: draft.propertyId })}
        />
      )}
      <FormProvider {...form}>
        <PlanFields first={windows[0]} endFollows />
        <RepeatFields windows={windows} />
      </FormProvider>
    </Screen>
  );
}

function PatrolChange({ patrol }: { patrol: Local<'assignment'> }): ReactElement {
  const { id, propertyId, officerId, dueFrom, dueTo, withdrawn, startedAt } = patrol;
  const { clock } = useSession();
  const edit = useAction(editSetup<'assignment'>, 'Patrol changed');
  const editToWithdraw = useAction(editSetup<'assignment'>, 'Patrol withdrawn');
  const heading = {
    title: 'Edit patrol',
    subtitle: useRecord('property', propertyId).data?.name,
  };
  const initial = { propertyId, officerId, dueFrom, dueTo, withdrawn, ...NO_REPEAT };
  const { form, saveChanges, leave } = useEditorForm(assignmentForm, initial);
  const [window] = windowsOf(form.watch());

  const save = form.handleSubmit((values) =>
    saveChanges(values, (changes) => edit('assignment', id, changes)),
  );

  async function withdraw(): Promise<void> {
    const sure = await confirm({
      title: 'Withdraw this patrol?',
      message: "It leaves the officer's list and does not count as missed. Any repeats stay.",
      confirmLabel: 'Withdraw',
    });
    if (!sure) return;
    await editToWithdraw('assignment', id, { withdrawn: true });
    leave();
  }

  if (isPast(patrol, clock.now()) || withdrawn) {
    const ended = withdrawn ? 'This patrol was withdrawn.' : 'This patrol was missed.';
    return (
      <Screen {...heading}>
        <RecordNotices record={patrol} />
        <EmptyState
          icon="lock-outline"
          title={startedAt ? 'This patrol has started.' : ended}
          message="It can no longer be changed."
        />
      </Screen>
    );
  }
  return (
    <Screen
      {...heading}
      footer={<SaveBar label="Save patrol" errors={form.formState.errors} onPress={save} />}
    >
      <RecordNotices record={patrol} />
      <FormProvider {...form}>
        <PlanFields first={window} />
      </FormProvider>
      <Button variant="outlined" icon="event-busy" label="Withdraw patrol" onPress={withdraw} />
    </Screen>
  );
}

export function AssignmentEditorScreen({ route }: ScreenProps<'AssignmentEditor'>): ReactElement {
  const { id, propertyId } = route.params ?? {};
  if (!id) return <NewPatrols propertyId={propertyId} />;
  return (
    <RecordGate kind="assignment" id={id} title="Edit patrol">
      {(patrol) => <PatrolChange patrol={patrol} />}
    </RecordGate>
  );
}
