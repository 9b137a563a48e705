import { kindOf, shownQuestions, type ServiceQuestion } from '@patrol/core';
import type { ReactElement } from 'react';
import { useHasIssue } from '@/components/reports/FieldAt';
import { Notice, Section, Stack } from '@/components/ui';
import { ChecklistItem } from './ChecklistItem';
import { QuestionField } from './QuestionField';
import type { ServiceFormProps } from './serviceForm';
import { ServiceResultField } from './ServiceOutcome';
import { ServiceRounds } from './ServiceRounds';
import { ServiceTimer } from './ServiceTimer';

/** A service's form, drawn from its row in the table of kinds. */
export function ServiceFields(form: ServiceFormProps): ReactElement {
  const { report, service } = form;
  const hasIssue = useHasIssue();
  const kind = kindOf(service);
  if (!kind) {
    return <Notice tone="warning" message="Update the app to fill in this kind of service." />;
  }
  // What names the service and what paces it are needed from the start.
  const isEarly = ({ key }: ServiceQuestion): boolean =>
    key === kind.titleKey || key === kind.roundIntervalKey;
  const fields = (questions: ServiceQuestion[]): ReactElement[] =>
    questions.map((question) => <QuestionField key={question.key} {...form} question={question} />);
  const shown = shownQuestions(service);
  const questions = kind.questions.filter(
    (question) => shown.includes(question) || hasIssue(`service.answers.${question.key}`),
  );
  const later = questions.filter((question) => !isEarly(question));
  const marked = kind.checklist.filter(({ key }) => service.checklist[key]).length;

  return (
    <>
      <ServiceTimer report={report} />
      {fields(questions.filter(isEarly))}
      {kind.roundIntervalKey ? <ServiceRounds {...form} /> : null}
      {kind.checklist.length > 0 && (
        <Section title="Checklist" meta={`${marked} of ${kind.checklist.length}`}>
          <Stack gap="lg">
            {kind.checklist.map((item) => (
              <ChecklistItem key={item.key} {...form} item={item} />
            ))}
          </Stack>
        </Section>
      )}
      {later.length > 0 && (
        <Section title="Details">
          <Stack gap="lg">{fields(later)}</Stack>
        </Section>
      )}
      <Section title="Outcome">
        <Stack gap="lg">
          <ServiceResultField {...form} />
        </Stack>
      </Section>
    </>
  );
}
