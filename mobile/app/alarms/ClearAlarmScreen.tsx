import { zodResolver } from '@hookform/resolvers/zod';
import {
  ALARM_OUTCOME_LABELS,
  callOff,
  clearingInput,
  LIMITS,
  officerProgress,
  type ClearingDraft,
  type ClearingInput,
} from '@patrol/core';
import { CommonActions } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { DOUBLE_TAP_MS, SteadyButton } from '@/components/alarms/SteadyButton';
import { WithAlarm } from '@/components/alarms/WithAlarm';
import { Bound, BoundChips, TextField } from '@/components/forms';
import { EmptyState, Loading, Notice, Screen, optionsOf } from '@/components/ui';
import { useSession } from '@/lib/hooks/account/useSession';
import { useClearingDraft } from '@/lib/hooks/alarms/useAlarms';
import { useActiveShift } from '@/lib/hooks/shift/useShifts';
import { useStartShift } from '@/lib/hooks/shift/useStartShift';
import { useAction } from '@/lib/hooks/ui/useAction';
import { useAppNavigation } from '@/lib/hooks/ui/useAppNavigation';
import {
  actOnAlarm,
  keepClearingDraft,
  openAlarmReport,
} from '@/lib/services/work/commands/alarms';
import { placeOf, type AlarmView } from '@/lib/services/work/queries/alarms';
import { errorMessage } from '@/lib/utils/errorMessage';
import type { ScreenProps } from '../navigation/routes';

const TITLE = 'Clear alarm';

function ClearingForm({
  view,
  draft,
}: {
  view: AlarmView;
  draft: ClearingDraft | null;
}): ReactElement {
  const { alarm } = view;
  const { id } = alarm;
  const session = useSession();
  const navigation = useAppNavigation();
  const offShift = useActiveShift().data === null;
  const startShift = useStartShift();
  const step = useAction(actOnAlarm<'status'>, 'Alarm cleared');
  const openReport = useAction(openAlarmReport);
  const [saveError, setSaveError] = useState<string>();
  const { control, handleSubmit, subscribe, formState } = useForm({
    resolver: zodResolver(clearingInput),
    defaultValues: { narrative: '', policeReference: '', ...draft },
  });
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ values, type }) {
          if (type !== 'change') return;
          keepClearingDraft(session, id, { ...values }).then(
            () => setSaveError(undefined),
            (error: unknown) => setSaveError(errorMessage(error)),
          );
        },
      }),
    [subscribe, session, id],
  );

  async function clear(input: ClearingInput): Promise<void> {
    if (offShift && !(await startShift())) return;
    // The report's Submit button appears where this one was.
    const tapOver = new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_MS));
    await step(id, 'status', { status: 'cleared', ...input });
    const report = { name: 'Report', params: { id: await openReport(id) } };
    await tapOver;
    navigation.dispatch((state) => {
      const rest = state.routes.filter(
        ({ params }) => !(params && 'id' in params && params.id === id),
      );
      return CommonActions.reset({ ...state, routes: [...rest, report], index: rest.length });
    });
  }

  const clearable = alarm.assignedTo === session.user.id && officerProgress(alarm) === 'on_scene';
  // Read on every render: the form keeps up to date only the parts of its state that were read.
  const { isSubmitting, isSubmitted } = formState;
  if (!clearable && !isSubmitting && !isSubmitted) {
    return (
      <Screen title={TITLE}>
        <EmptyState
          icon="notifications-none"
          title="This alarm is not waiting for you to clear it"
        />
      </Screen>
    );
  }
  const ending = callOff(alarm);
  return (
    <Screen
      title={TITLE}
      subtitle={placeOf(view)}
      footer={
        <SteadyButton
          icon="check-circle"
          label={offShift ? 'Start shift and clear' : 'Clear and open report'}
          onPress={handleSubmit(clear)}
        />
      }
    >
      {ending && (
        <Notice
          tone="danger"
          title={`${ending.byName} stood this alarm down`}
          message={`${ending.note}\nWhat you write here still goes in the timeline and your report.`}
        />
      )}
      {saveError ? (
        <Notice tone="danger" title="Your text is not saved" message={saveError} />
      ) : null}
      <BoundChips
        control={control}
        name="outcome"
        label="Outcome"
        options={optionsOf(ALARM_OUTCOME_LABELS)}
      />
      <Bound control={control} name="narrative">
        {(field) => (
          <TextField
            {...field}
            label="Narrative"
            placeholder="What you found and what you did"
            multiline
            counter={LIMITS.narrativeCharacters}
          />
        )}
      </Bound>
      <Bound control={control} name="policeReference">
        {(field) => <TextField {...field} label="Police reference" optional keypad="name" />}
      </Bound>
    </Screen>
  );
}

export function ClearAlarmScreen({ route }: ScreenProps<'ClearAlarm'>): ReactElement {
  const { id } = route.params;
  const draft = useClearingDraft(id);
  if (draft === undefined) {
    return (
      <Screen title={TITLE}>
        <Loading />
      </Screen>
    );
  }
  return <WithAlarm id={id}>{(view) => <ClearingForm view={view} draft={draft} />}</WithAlarm>;
}
