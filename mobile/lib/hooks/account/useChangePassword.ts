import type { PasswordChangeInput } from '@patrol/core';
import { LinkFailure, ServerRefusal } from '@/lib/api/errors';
import { changePassword } from '@/lib/api/users';
import type { Session } from '@/lib/services/phone';
import { useAction } from '../ui/useAction';

const UNKNOWN_OUTCOME = 'The password may have changed. Save again, as it is, to be sure.';

/** Gives why the password is not known to have changed, or null once it has. */
export function useChangePassword(): (typed: PasswordChangeInput) => Promise<string | null> {
  const change = useAction(
    ({ api }: Session, typed: PasswordChangeInput) => changePassword(api, typed),
    'Password changed',
  );
  return (typed) =>
    change(typed).then(
      () => null,
      (error: unknown) => {
        if (error instanceof ServerRefusal && !error.revokesSignIn) return error.message;
        if (error instanceof LinkFailure) return `${error.message} ${UNKNOWN_OUTCOME}`;
        throw error;
      },
    );
}
