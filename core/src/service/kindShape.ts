import type { ChecklistItem } from '../records/checklist';

export type ServiceAnswer = string | boolean;

export interface ServiceOption {
  value: string;
  label: string;
}

export type ServiceQuestion = {
  key: string;
  label: string;
  /** `if_carried_out` is waived for a service that was not done. */
  required: 'always' | 'if_carried_out' | 'no';
  /** The answers that mean trouble, in the words that a card shows. */
  problems?: { answer: ServiceAnswer; label: string }[];
  shownWhen?: { key: string; is: ServiceAnswer };
} & (
  | { type: 'text'; placeholder?: string }
  | { type: 'yes_no' }
  | { type: 'choice'; options: ServiceOption[] }
);

export interface ServiceKind {
  key: string;
  label: string;
  /** A MaterialIcons name. */
  icon: string;
  checklist: ChecklistItem[];
  questions: ServiceQuestion[];
  /** For a kind with timed rounds: the choice that gives the minutes between them. */
  roundIntervalKey?: string;
  /** The answer that names the service in lists. */
  titleKey?: string;
  /** True where the checklist and answers cannot tell what was done. */
  needsNarrative?: boolean;
}
