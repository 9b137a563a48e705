/** Every reason for which a request or a change is refused, with its HTTP status. */
export const REFUSAL_STATUS = {
  invalid: 400,
  reason_required: 400,
  outcome_required: 400,
  narrative_required: 400,
  comment_required: 400,
  not_an_image: 400,
  too_many_photos: 400,
  too_many_checkpoints: 400,
  no_checkpoints: 400,
  wrong_credentials: 401,
  unauthorized: 401,
  forbidden: 403,
  account_disabled: 403,
  restore_pending: 403,
  not_found: 404,
  /** What the record belongs to has not arrived yet: try again later. */
  unknown_parent: 404,
  conflict: 409,
  no_active_shift: 409,
  invalid_transition: 409,
  report_locked: 409,
  already_started: 409,
  window_closed: 409,
  email_taken: 409,
  last_supervisor: 409,
  too_large: 413,
  too_many_attempts: 429,
  /** A fault of the server's that this change drew, while others can be stored. */
  not_stored: 500,
} as const;
export type RefusalCode = keyof typeof REFUSAL_STATUS;

/** A rule said no. The message is a sentence that the user can act on. */
export class Refusal extends Error {
  constructor(
    readonly code: RefusalCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'Refusal';
  }
}

/** What is wrong with one field, named by its dotted path. */
export interface FieldIssue {
  path: string;
  message: string;
}
