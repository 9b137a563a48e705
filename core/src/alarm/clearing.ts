import { z } from 'zod';
import { LIMITS } from '../limits';
import { ALARM_ACTION_INPUTS, outcomeField } from '../records/alarm';
import { requiredText } from '../records/fields';

/** What the officer gives to clear an alarm. */
export const clearingInput = z.object({
  outcome: outcomeField,
  narrative: requiredText('what you found and did', LIMITS.narrativeCharacters),
  policeReference: ALARM_ACTION_INPUTS.status.shape.policeReference,
});
export type ClearingInput = z.output<typeof clearingInput>;
export type ClearingDraft = Partial<z.input<typeof clearingInput>>;
