import { dateIn, PATROL, scheduleInput, zoneOf } from '@patrol/core';
import { useEffect, type ReactElement } from 'react';
import { RecordGate } from '@/components/admin/RecordGate';
import { RecordNotices } from '@/components/admin/RecordMarks';
import { SaveBar } from '@/components/admin/SaveBar';
import { Bound, BoundChips, BoundNumber, BoundPicker, BoundTime } from '@/components/forms';
import { PlanGate } from '@/components/plan/PlanGate';
import { ScheduleSummary } from '@/components/plan/ScheduleSummary';
import { SkipDatesField } from '@/components/plan/SkipDatesField';
import { WeekdaysField } from '@/components/plan/WeekdaysField';
import { Button, Grid, ListRow, Notice, Screen } from '@/components/ui';
import { useSession } from '@/lib/hooks/account/useSession';
import { useCheckpointList } from '@/lib/hooks/admin/useSetupLists';
import { useWorkOptions } from '@/lib/hooks/plan/usePlan';
import { useAction } from '@/lib/hooks/ui/useAction';
import { useAppNavigation } from '@/lib/hooks/ui/useAppNavigation';
import { useEditorForm } from '@/lib/hooks/ui/useEditorForm';
import type { Local } from '@/lib/services/store/records';
import { appendSchedule, editSetup } from '@/lib/services/work/commands/setup';
import type { Plan } from '@/lib/services/work/queries/plan';
import { confirm } from '@/lib/stores/dialog';
import type { ScreenProps } from '../navigation/routes';

const NIGHTLY = {
  work: PATROL,
  weekdays: [1, 2, 3, 4, 5, 6, 7],
  from: '22:00',
  to: '06:00',
  visits: 1,
};
const MOST_CHIPS = 8;

const END = {
  title: 'End this schedule?',
  message:
    'Its visits that have not started are taken back. Past work is kept, and you can resume it.',
  confirmLabel: 'End',
};

interface ScheduleFormProps {
  plan: Plan;
  property: Local<'property'>;
  schedule?: Local<'schedule'>;
  beatId?: string;
}

function ScheduleForm({ plan, property, schedule, beatId = '' }: ScheduleFormProps): ReactElement {
  const { navigate } = useAppNavigation();
  const zone = zoneOf(property, plan.company);
  const today = dateIn(zone, useSession().clock.now());
  const create = useAction(appendSchedule, 'Schedule added');
  const edit = useAction(editSetup<'schedule'>, 'Schedule saved');
  const { form, saveChanges, leave } = useEditorForm(
    scheduleInput,
    schedule ?? { ...NIGHTLY, propertyId: property.id, beatId, firstDate: today },
  );
  const { control, setValue } = form;
  const typed = form.watch();
  // It can be said back before it has a beat, so any id stands in for one.
  const draft = scheduleInput.safeParse({ ...typed, beatId: property.id, active: true }).data;
  const beats = plan.beats
    .filter(({ id, active }) => active || id === schedule?.beatId)
    .map(({ id, name }) => ({ value: id, label: name }));
  const onlyBeat = beats.length === 1 ? beats[0]?.value : undefined;
  useEffect(() => {
    if (onlyBeat) setValue('beatId', onlyBeat, { shouldValidate: true });
  }, [onlyBeat, setValue]);
  const route = useCheckpointList(property.id).data?.route;
  const lacksRoute = typed.work === PATROL && route?.length === 0;
  const BeatChoice = beats.length > MOST_CHIPS ? BoundPicker : BoundChips;

  const save = form.handleSubmit(async (values) => {
    if (schedule) return saveChanges(values, (changes) => edit('schedule', schedule.id, changes));
    await create(values);
    leave();
  });

  async function toggle({ id, active }: Local<'schedule'>): Promise<void> {
    if (active && !(await confirm(END))) return;
    await edit('schedule', id, { active: !active });
    leave();
  }

  return (
    <Screen
      title={schedule ? 'Edit schedule' : 'New schedule'}
      subtitle={property.name}
      footer={
        <SaveBar
          label="Save schedule"
          errors={form.formState.errors}
          disabled={!beats.length || (lacksRoute && schedule?.work !== PATROL)}
          onPress={save}
        />
      }
    >
      {schedule && <RecordNotices record={{ syncState: schedule.syncState }} />}
      {schedule?.active === false && (
        <Notice message="This schedule has ended, and makes no visits." />
      )}
      <ScheduleSummary
        schedule={draft && { ...draft, id: schedule?.id }}
        property={property}
        plan={plan}
        today={today}
      />
      {beats.length ? (
        <BeatChoice control={control} name="beatId" label="Beat" options={beats} />
      ) : (
        <Notice
          message="A schedule belongs to a beat, which names its officers."
          action={{ label: 'Add beat', onPress: () => navigate('BeatEditor') }}
        />
      )}
      <BoundPicker
        control={control}
        name="work"
        label="Work"
        options={useWorkOptions(schedule?.work)}
      />
      {lacksRoute && (
        <Notice
          tone="warning"
          message="A patrol needs a checkpoint, and this property has none."
          action={{
            label: 'Add checkpoints',
            onPress: () => navigate('Checkpoints', { id: property.id }),
          }}
        />
      )}
      <Bound control={control} name="weekdays">
        {(field) => <WeekdaysField {...field} />}
      </Bound>
      <Grid>
        <BoundTime control={control} name="from" part="time" label="From" hint={`In ${zone}`} />
        <BoundTime control={control} name="to" part="time" label="Until" />
      </Grid>
      <BoundNumber
        control={control}
        name="visits"
        label="Visits"
        hint="Several divide the window into equal parts."
      />
      <BoundTime control={control} name="firstDate" part="date" label="First date" />
      <BoundTime
        control={control}
        name="lastDate"
        part="date"
        label="Last date"
        hint="Give one for a few nights of extra visits."
        optional
      />
      <Bound control={control} name="skipDates">
        {(field) => <SkipDatesField schedule={draft} today={today} {...field} />}
      </Bound>
      <Bound control={control} name="skipsHolidays">
        {({ value = true, onChange }) => (
          <ListRow
            title="Also on holidays"
            detail="A suspension stops it all the same."
            choice={{ role: 'checkbox', checked: !value }}
            onPress={() => onChange(!value)}
          />
        )}
      </Bound>
      {schedule && (
        <Button
          variant="outlined"
          icon={schedule.active ? 'event-busy' : 'event-repeat'}
          label={schedule.active ? 'End schedule' : 'Resume schedule'}
          onPress={() => toggle(schedule)}
        />
      )}
    </Screen>
  );
}

export function ScheduleEditorScreen({ route }: ScreenProps<'ScheduleEditor'>): ReactElement {
  const { propertyId, id, beatId } = route.params;
  const title = id ? 'Edit schedule' : 'New schedule';
  return (
    <RecordGate kind="property" id={propertyId} title={title}>
      {(property) => (
        <PlanGate title={title}>
          {(plan) =>
            id ? (
              <RecordGate kind="schedule" id={id} title={title}>
                {(schedule) => <ScheduleForm plan={plan} property={property} schedule={schedule} />}
              </RecordGate>
            ) : (
              <ScheduleForm plan={plan} property={property} beatId={beatId} />
            )
          }
        </PlanGate>
      )}
    </RecordGate>
  );
}
