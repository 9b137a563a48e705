import {
  presentReport,
  reportTitle,
  serviceOf,
  submissionIssues,
  type ServiceDetails,
} from '@patrol/core';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { NextServiceStep } from '@/components/services/NextServiceStep';
import { ServiceFields } from '@/components/services/ServiceFields';
import { ServiceContacts } from '@/components/services/ServiceOutcome';
import { ServiceTimes } from '@/components/services/ServiceTimes';
import { SiteAccess } from '@/components/site/SiteAccess';
import { Button, Card, IconButton, Notice, Screen } from '@/components/ui';
import { space } from '@/constants/theme';
import { useAction } from '@/lib/hooks/ui/useAction';
import { useAppNavigation } from '@/lib/hooks/ui/useAppNavigation';
import { useReportForm } from '@/lib/hooks/reports/useReportForm';
import { useSession } from '@/lib/hooks/account/useSession';
import { reportForm } from '@/lib/schemas/reportForm';
import { signal } from '@/lib/services/device/signals';
import type { LocalDossier } from '@/lib/services/work/queries/dossier';
import { deleteReport, submitReport } from '@/lib/services/work/commands/reports';
import { confirm } from '@/lib/stores/dialog';
import { fullDateTime } from '@/lib/utils/dates';
import { NarrativeField, PhotosField, PropertyField, TimeField } from './EditorFields';
import { FactRows } from './FactRows';
import { FormPlacesContext } from './FieldAt';
import { ReportHistory } from './ReportHistory';
import { ReportNotices } from './ReportNotices';
import { ReportPills } from './ReportPills';
import { ReportSections } from './ReportSections';
import { useFirstIssue } from './useFirstIssue';

const SUBMIT_QUESTION = {
  title: 'Submit this report?',
  message: 'Submitting locks it, with its photos.',
  confirmLabel: 'Submit',
};
const DELETE_QUESTION = {
  title: 'Delete this draft?',
  message: 'Its text and photos will be lost.',
  confirmLabel: 'Delete',
  danger: true,
};

/** The author's Draft or Returned report. */
export function ReportEditor({ dossier }: { dossier: LocalDossier }): ReactElement {
  const { clock } = useSession();
  const navigation = useAppNavigation();
  const { form, save, saving, saveError, checkForSubmission } = useReportForm(dossier.report);
  const { errors } = form.formState;
  const { scrollRef, contentRef, views, reveal } = useFirstIssue(errors);
  const submit = useAction(submitReport, 'Report submitted');
  const remove = useAction(deleteReport, 'Draft deleted');

  const [details, timeTyped] = useWatch({ control: form.control, name: ['service', 'timeTyped'] });
  const report = { ...dossier.report, service: details, timeTyped };
  const service = serviceOf(report);
  const change = (edit: (service: ServiceDetails) => Partial<ServiceDetails>): void => {
    const current = form.getValues('service');
    if (current) form.setValue('service', { ...current, ...edit(current) });
  };
  const serviceForm = service && { report, service, property: dossier.property, change, save };

  const generated = Boolean(report.assignmentId ?? report.alarmId);
  const tiedToProperty = generated || Boolean(report.checkpointId ?? report.sourceReportId);
  const { summary, sections } = presentReport(dossier, fullDateTime, clock.now());
  const recorded = (...headings: string[]): ReactElement => (
    <ReportSections
      dossier={dossier}
      sections={sections.filter(({ heading }) => headings.includes(heading))}
      onEditScan={(id) => navigation.navigate('PatrolScan', { id })}
    />
  );

  function showWhatIsLeft(): void {
    reveal(submissionIssues({ ...report, ...form.getValues() }).map(({ path }) => path));
  }

  async function trySubmit(): Promise<void> {
    Keyboard.dismiss();
    if (!(await checkForSubmission())) {
      signal('failure');
      reveal();
      // With no field to point at, the button must still say why.
      const [issue] =
        reportForm(report, clock.now(), true).safeParse(form.getValues()).error?.issues ?? [];
      if (issue && !views.has(issue.path.join('.'))) throw new Error(issue.message);
      return;
    }
    // A service has had its deliberate last steps already: the finish and the result.
    if (!service && !(await confirm(SUBMIT_QUESTION))) return;
    await submit(report.id);
    navigation.goBack();
  }

  async function askToDelete(): Promise<void> {
    if (!(await confirm(DELETE_QUESTION))) return;
    await remove(report.id);
    navigation.goBack();
  }

  const submitLabel = report.status === 'returned' ? 'Resubmit' : 'Submit';
  const submission = { label: submitLabel, icon: 'send', onPress: trySubmit } as const;
  return (
    <Screen
      title={reportTitle(report)}
      subtitle={saveError ? 'Not saved' : saving ? 'Saving…' : 'Saved on this phone'}
      scrollRef={scrollRef}
      action={
        report.status === 'draft' && (
          <IconButton icon="delete-outline" label="Delete draft" onPress={askToDelete} />
        )
      }
      footer={
        <>
          {saveError ? (
            <Notice
              tone="danger"
              title="Your last change is not saved"
              message={saveError}
              action={{ label: 'Try again', onPress: save }}
            />
          ) : null}
          {serviceForm ? (
            <NextServiceStep {...serviceForm} submission={submission} onFinish={showWhatIsLeft} />
          ) : (
            <Button large {...submission} />
          )}
        </>
      }
    >
      <FormPlacesContext value={{ errors, views }}>
        <View ref={contentRef} collapsable={false} style={styles.content}>
          <ReportPills report={dossier.report} />
          <ReportNotices dossier={dossier} />
          {tiedToProperty ? (
            <Card filled>
              <FactRows
                facts={summary.filter(
                  ({ label }) => label === 'Property' || label === 'Checkpoint',
                )}
              />
            </Card>
          ) : (
            <PropertyField form={form} current={dossier.property} />
          )}
          {service && generated && <SiteAccess propertyId={report.propertyId} />}
          {serviceForm && <ServiceFields {...serviceForm} />}
          <NarrativeField form={form} report={report} />
          <PhotosField report={report} />
          {!service && !generated && <TimeField form={form} report={report} />}
          {serviceForm && <ServiceContacts {...serviceForm} />}
          {serviceForm && <ServiceTimes {...serviceForm} />}
          {generated && recorded('Visit', 'Patrol', 'Checkpoints', 'Alarm', 'Timeline')}
          {recorded('Interruptions')}
          <ReportHistory dossier={dossier} />
        </View>
      </FormPlacesContext>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: space.lg } });
