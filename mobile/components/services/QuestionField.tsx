import { findServiceKind, type ServiceAnswer, type ServiceQuestion } from '@patrol/core';
import type { ReactElement } from 'react';
import { ChipsField, TextField } from '@/components/forms';
import { FieldAt } from '@/components/reports/FieldAt';
import type { ServiceFormProps } from './serviceForm';

const YES_NO = [
  { value: 'true', label: 'Yes' },
  { value: 'false', label: 'No' },
];

export function QuestionField({
  service,
  change,
  question,
}: ServiceFormProps & { question: ServiceQuestion }): ReactElement {
  const { key, label, required } = question;
  // The start asks for a missing interval. That takes this line's place, and so moves nothing.
  const paces = key === findServiceKind(service.kind)?.roundIntervalKey;
  const hint = paces ? 'It times the reminders.' : undefined;
  const answer = (value: ServiceAnswer): void =>
    change(({ answers }) => ({ answers: { ...answers, [key]: value } }));

  function field(error: string | undefined): ReactElement {
    const value = String(service.answers[key] ?? '');
    const common = { label, value, error, hint, optional: required === 'no' };
    switch (question.type) {
      case 'text':
        return <TextField {...common} placeholder={question.placeholder} onChange={answer} />;
      case 'choice':
        return <ChipsField {...common} options={question.options} onChange={answer} />;
      case 'yes_no':
        return (
          <ChipsField {...common} fill options={YES_NO} onChange={(v) => answer(v === 'true')} />
        );
    }
  }
  return <FieldAt path={`service.answers.${key}`}>{field}</FieldAt>;
}
