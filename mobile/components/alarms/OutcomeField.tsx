import { ALARM_OUTCOME_LABELS, ALARM_OUTCOMES, type AlarmOutcome } from '@patrol/core';
import type { ReactElement } from 'react';
import { ChipsField } from '@/components/forms';

const OPTIONS = ALARM_OUTCOMES.map((value) => ({ value, label: ALARM_OUTCOME_LABELS[value] }));

interface OutcomeFieldProps {
  value: AlarmOutcome | undefined;
  onChange: (outcome: AlarmOutcome) => void;
  error?: string;
}

export const OutcomeField = (field: OutcomeFieldProps): ReactElement => (
  <ChipsField label="Outcome" options={OPTIONS} {...field} />
);
