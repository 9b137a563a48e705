import { assignmentInput, isPast, isPatrol, PATROL, plural } from '@patrol/core';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { PlanFields, usualWindow } from '@/components/admin/PlanFields';
import { RecordGate } from '@/components/admin/RecordGate';
import { RecordNotices } from '@/components/admin/RecordMarks';
import { SaveBar } from '@/components/admin/SaveBar';
import { Bound, BoundPicker, PickerField } from '@/components/forms';
import { Button, EmptyState, Notice, Screen } from '@/components/ui';
import { useOnceKnown } from '@/lib/hooks/sync/useArrived';
import { useAction } from '@/lib/hooks/ui/useAction';
import { useAppNavigation } from '@/lib/hooks/ui/useAppNavigation';
import { useEditorForm } from '@/lib/hooks/ui/useEditorForm';
import { usePropertyOptions } from '@/lib/hooks/data/usePropertyOptions';
import { useRecord } from '@/lib/hooks/data/useRecords';
import { useSession } from '@/lib/hooks/account/useSession';
import { useCheckpointList } from '@/lib/hooks/admin/useSetupLists';
import { useWorkOptions } from '@/lib/hooks/plan/usePlan';
import type { Local } from '@/lib/services/store/records';
import { createSetup, editSetup } from '@/lib/services/work/commands/setup';
import { confirm } from '@/lib/stores/dialog';
import type { ScreenProps } from '../navigation/routes';

const NO_ROUTE = 'This property has no checkpoints, so it cannot be assigned yet.';

function NewVisit({ propertyId = '' }: { propertyId?: string }): ReactElement {
  const navigation = useAppNavigation();
  const { clock } = useSession();
  const properties = usePropertyOptions();
  const initial = { propertyId, officerId: '', work: PATROL, ...usualWindow(clock.now()) };
  const { form, leave } = useEditorForm(assignmentInput, initial);
  const draft = form.watch();
  const route = useOnceKnown(useCheckpointList(draft.propertyId).data?.route);
  const lacksRoute = draft.propertyId !== '' && isPatrol(draft) && route?.length === 0;
  const assign = useAction(
    createSetup<'assignment'>,
    isPatrol(draft) ? 'Patrol assigned' : 'Service assigned',
  );

  const save = form.handleSubmit(async (values) => {
    await assign('assignment', values);
    leave();
  });

  return (
    <Screen
      title="Assign patrol"
      footer={
        <SaveBar
          label={isPatrol(draft) ? 'Assign patrol' : 'Assign service'}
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
      <BoundPicker control={form.control} name="work" label="Work" options={useWorkOptions()} />
      <FormProvider {...form}>
        <PlanFields endFollows />
      </FormProvider>
      {draft.propertyId !== '' && (
        <Button
          variant="plain"
          icon="event-repeat"
          label="To repeat it, add a schedule"
          onPress={() =>
            leave(() => navigation.replace('ScheduleEditor', { propertyId: draft.propertyId }))
          }
        />
      )}
    </Screen>
  );
}

function PatrolChange({ patrol }: { patrol: Local<'assignment'> }): ReactElement {
  const { id, propertyId, officerId, dueFrom, dueTo, withdrawn, startedAt, work } = patrol;
  const noun = isPatrol(patrol) ? 'patrol' : 'visit';
  const { clock } = useSession();
  const edit = useAction(
    editSetup<'assignment'>,
    noun === 'patrol' ? 'Patrol changed' : 'Visit changed',
  );
  const editToWithdraw = useAction(editSetup<'assignment'>, 'Withdrawn');
  const heading = {
    title: `Edit ${noun}`,
    subtitle: useRecord('property', propertyId).data?.name,
  };
  const initial = { propertyId, officerId, dueFrom, dueTo, withdrawn, work };
  const { form, saveChanges, leave } = useEditorForm(assignmentInput, initial);

  const save = form.handleSubmit((values) =>
    saveChanges(values, (changes) => edit('assignment', id, changes)),
  );

  async function withdraw(): Promise<void> {
    const sure = await confirm({
      title: `Withdraw this ${noun}?`,
      message:
        "It leaves the officer's list and does not count as missed. You can put it back until its window closes.",
      confirmLabel: 'Withdraw',
    });
    if (!sure) return;
    await editToWithdraw('assignment', id, { withdrawn: true });
    leave();
  }

  if (isPast(patrol, clock.now()) || withdrawn) {
    const ended = withdrawn ? `This ${noun} was withdrawn.` : `This ${noun} was missed.`;
    return (
      <Screen {...heading}>
        <RecordNotices record={patrol} />
        <EmptyState
          icon="lock-outline"
          title={startedAt ? `This ${noun} has started.` : ended}
          message="It can no longer be changed."
        />
      </Screen>
    );
  }
  return (
    <Screen
      {...heading}
      footer={<SaveBar label={`Save ${noun}`} errors={form.formState.errors} onPress={save} />}
    >
      <RecordNotices record={patrol} />
      {patrol.scheduleId ? (
        <Notice message="This changes one visit, and leaves its schedule as it is." />
      ) : null}
      <FormProvider {...form}>
        <PlanFields id={id} />
      </FormProvider>
      <Button variant="outlined" icon="event-busy" label={`Withdraw ${noun}`} onPress={withdraw} />
    </Screen>
  );
}

export function AssignmentEditorScreen({ route }: ScreenProps<'AssignmentEditor'>): ReactElement {
  const { id, propertyId } = route.params ?? {};
  if (!id) return <NewVisit propertyId={propertyId} />;
  return (
    <RecordGate kind="assignment" id={id} title="Edit patrol">
      {(patrol) => <PatrolChange patrol={patrol} />}
    </RecordGate>
  );
}
