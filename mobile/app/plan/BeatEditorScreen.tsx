import { beatInput, plural } from '@patrol/core';
import type { ReactElement } from 'react';
import { RecordGate } from '@/components/admin/RecordGate';
import { RecordNotices } from '@/components/admin/RecordMarks';
import { SaveBar } from '@/components/admin/SaveBar';
import { Bound, BoundText, BoundTime } from '@/components/forms';
import { BeatStops } from '@/components/plan/BeatStops';
import { PlanGate } from '@/components/plan/PlanGate';
import { RotaField } from '@/components/plan/RotaField';
import { Button, Screen } from '@/components/ui';
import { useAction } from '@/lib/hooks/ui/useAction';
import { useEditorForm } from '@/lib/hooks/ui/useEditorForm';
import type { Local } from '@/lib/services/store/records';
import { createSetup, editSetup } from '@/lib/services/work/commands/setup';
import type { Plan } from '@/lib/services/work/queries/plan';
import { confirm } from '@/lib/stores/dialog';
import type { ScreenProps } from '../navigation/routes';

const NEW_BEAT = { name: '', startsAt: '18:00', officerIds: Array<null>(7).fill(null) };

function RetireBeat({
  plan,
  beat: { id, active },
}: {
  plan: Plan;
  beat: Local<'beat'>;
}): ReactElement {
  const edit = useAction(editSetup<'beat'>, active ? 'Retired' : 'Restored');
  const left = plan.schedules.filter((one) => one.beatId === id && one.active).length;
  const question = {
    title: 'Retire this beat?',
    message: left
      ? `It still has ${plural(left, 'schedule')}. Their visits will be Uncovered until you move them to another beat or end them.`
      : 'Past work is kept, and you can restore it.',
    confirmLabel: 'Retire',
  };
  async function toggle(): Promise<void> {
    if (!active || (await confirm(question))) await edit('beat', id, { active: !active });
  }
  return (
    <Button
      variant="outlined"
      icon={active ? 'archive' : 'unarchive'}
      label={active ? 'Retire beat' : 'Restore beat'}
      onPress={toggle}
    />
  );
}

function BeatForm({ plan, beat }: { plan: Plan; beat?: Local<'beat'> }): ReactElement {
  const create = useAction(createSetup<'beat'>, 'Beat added');
  const edit = useAction(editSetup<'beat'>, 'Beat saved');
  const { form, saveChanges, leave } = useEditorForm(beatInput, beat ?? NEW_BEAT);
  const { control } = form;

  const save = form.handleSubmit(async (values) => {
    if (beat) return saveChanges(values, (changes) => edit('beat', beat.id, changes));
    await create('beat', values);
    leave();
  });

  return (
    <Screen
      title={beat ? 'Edit beat' : 'New beat'}
      footer={<SaveBar label="Save beat" errors={form.formState.errors} onPress={save} />}
    >
      {beat && <RecordNotices record={beat} />}
      <BoundText control={control} name="name" label="Name" keypad="name" autoFocus={!beat} />
      <BoundTime
        control={control}
        name="startsAt"
        part="time"
        label="Starts at"
        hint={`In ${plan.company.timeZone}. That day's officer has the visits due in the 24 hours from then.`}
      />
      <Bound control={control} name="officerIds">
        {(field) => <RotaField plan={plan} beatId={beat?.id} {...field} />}
      </Bound>
      {beat && <BeatStops plan={plan} beatId={beat.id} />}
      {beat && <RetireBeat plan={plan} beat={beat} />}
    </Screen>
  );
}

export function BeatEditorScreen({ route }: ScreenProps<'BeatEditor'>): ReactElement {
  const id = route.params?.id;
  return (
    <PlanGate title={id ? 'Edit beat' : 'New beat'}>
      {(plan) =>
        id ? (
          <RecordGate kind="beat" id={id} title="Edit beat">
            {(beat) => <BeatForm plan={plan} beat={beat} />}
          </RecordGate>
        ) : (
          <BeatForm plan={plan} />
        )
      }
    </PlanGate>
  );
}
