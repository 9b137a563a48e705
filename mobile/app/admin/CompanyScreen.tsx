import { COMPANY_ID, companyInput, plural } from '@patrol/core';
import type { ReactElement } from 'react';
import { RecordGate } from '@/components/admin/RecordGate';
import { RecordNotices } from '@/components/admin/RecordMarks';
import { SaveBar } from '@/components/admin/SaveBar';
import { BoundNumber, BoundText } from '@/components/forms';
import { Notice, Screen } from '@/components/ui';
import { useAction } from '@/lib/hooks/ui/useAction';
import { useEditorForm } from '@/lib/hooks/ui/useEditorForm';
import type { Local } from '@/lib/services/store/records';
import { editSetup } from '@/lib/services/work/commands/setup';
import { confirm } from '@/lib/stores/dialog';

const companyForm = companyInput.pick({
  name: true,
  timeZone: true,
  phone: true,
  dayEndsAt: true,
  trackRetentionDays: true,
});

const mayDeleteAfter = (days: number): Promise<boolean> =>
  confirm({
    title: `Delete tracks after ${plural(days, 'day')}?`,
    message:
      'Older positions are deleted for good, starting now. The walk of a patrol that has a report is kept.',
    confirmLabel: 'Delete older tracks',
    danger: true,
  });

function CompanyForm({ company }: { company: Local<'company'> }): ReactElement {
  const edit = useAction(editSetup<'company'>, 'Company saved');
  const { form, saveChanges } = useEditorForm(companyForm, company);
  const { control } = form;
  const { trackRetentionDays: period, trackRetentionConfirmed: confirmed } = company;

  const save = form.handleSubmit(async (values) => {
    const days = values.trackRetentionDays;
    // The server takes any new period as confirmed.
    const deletesMore =
      form.getFieldState('trackRetentionDays').isDirty && (!confirmed || days < period);
    if (deletesMore && !(await mayDeleteAfter(days))) return;
    await saveChanges(values, (changes) => edit('company', COMPANY_ID, changes));
  });

  async function confirmPeriod(): Promise<void> {
    if (await mayDeleteAfter(period))
      await edit('company', COMPANY_ID, { trackRetentionConfirmed: true });
  }

  return (
    <Screen
      title="Company"
      footer={<SaveBar label="Save company" errors={form.formState.errors} onPress={save} />}
    >
      <RecordNotices record={company} />
      {!confirmed && (
        <Notice
          tone="warning"
          title="Tracks are kept for ever"
          message="None is deleted for its age until you confirm the period, or save another."
          action={{ label: `Confirm ${plural(period, 'day')}`, onPress: confirmPeriod }}
        />
      )}
      <BoundText control={control} name="name" label="Name" keypad="name" optional />
      <BoundText control={control} name="phone" label="Telephone" keypad="phone" optional />
      <BoundText
        control={control}
        name="timeZone"
        label="Time zone"
        keypad="code"
        hint="Such as Europe/London or America/Chicago."
      />
      <BoundText
        control={control}
        name="dayEndsAt"
        label="The night ends at"
        keypad="code"
        hint="On the 24-hour clock, such as 12:00. Reports count nights up to this hour."
      />
      <BoundNumber
        control={control}
        name="trackRetentionDays"
        label="Keep tracks for"
        keypad="integer"
        unit="days"
        hint="The walk of a patrol that has a report is kept longer."
      />
    </Screen>
  );
}

export function CompanyScreen(): ReactElement {
  return (
    <RecordGate kind="company" id={COMPANY_ID} title="Company">
      {(company) => <CompanyForm company={company} />}
    </RecordGate>
  );
}
