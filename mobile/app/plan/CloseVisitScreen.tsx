import { canBeClosed, closeInput } from '@patrol/core';
import type { ReactElement } from 'react';
import { RecordGate } from '@/components/admin/RecordGate';
import { SaveBar } from '@/components/admin/SaveBar';
import { Bound, BoundText, PickerField } from '@/components/forms';
import { idOrNull, NOBODY } from '@/components/plan/RotaField';
import { EmptyState, Notice, Screen } from '@/components/ui';
import { useUserOptions } from '@/lib/hooks/admin/useSetupLists';
import { useDirectory } from '@/lib/hooks/data/useRecords';
import { useAction } from '@/lib/hooks/ui/useAction';
import { useEditorForm } from '@/lib/hooks/ui/useEditorForm';
import type { Local } from '@/lib/services/store/records';
import { closeStartedVisit } from '@/lib/services/work/commands/cover';
import type { ScreenProps } from '../navigation/routes';

const TITLE = 'Hand over or close';

function Closing({ visit }: { visit: Local<'assignment'> }): ReactElement {
  const { form, leave } = useEditorForm(closeInput, { officerId: null, reason: '' });
  const handing = !!form.watch('officerId');
  const close = useAction(closeStartedVisit, handing ? 'Visit handed over' : 'Visit closed');
  const others = (useUserOptions([]) ?? []).filter(({ value }) => value !== visit.officerId);
  const officer = useDirectory('user')[visit.officerId]?.displayName ?? 'Its officer';
  const heading = { title: TITLE, subtitle: useDirectory('property')[visit.propertyId]?.name };

  const save = form.handleSubmit(async (values) => {
    await close(visit.id, values);
    leave();
  });

  if (!canBeClosed(visit)) {
    return (
      <Screen {...heading}>
        <EmptyState icon="lock-outline" title="This visit is not under way." />
      </Screen>
    );
  }
  return (
    <Screen
      {...heading}
      footer={
        <SaveBar
          label={handing ? 'Hand over' : 'Close visit'}
          errors={form.formState.errors}
          onPress={save}
        />
      }
    >
      <Notice
        message={`What ${officer} has done is kept, and they get its draft report. This cannot be undone.`}
      />
      {!visit.tally.allScannedAt && (
        <Bound control={form.control} name="officerId">
          {({ value, onChange }) => (
            <PickerField
              label="Who does the rest"
              hint="They get a visit in the same window, with what remains."
              options={[NOBODY, ...others]}
              value={value || NOBODY.value}
              onChange={(id: string) => onChange(idOrNull(id))}
            />
          )}
        </Bound>
      )}
      <BoundText control={form.control} name="reason" label="Reason" optional multiline lines={2} />
    </Screen>
  );
}

export function CloseVisitScreen({ route }: ScreenProps<'CloseVisit'>): ReactElement {
  return (
    <RecordGate kind="assignment" id={route.params.id} title={TITLE}>
      {(visit) => <Closing visit={visit} />}
    </RecordGate>
  );
}
