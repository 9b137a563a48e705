import type { PasswordChangeInput } from '@patrol/core';
import { ServerRefusal } from '@/lib/api/errors';
import { changePassword } from '@/lib/api/users';
import type { Session } from '@/lib/services/phone';
import { useAction } from '../ui/useAction';

/** Gives the server's objection to the current password, or null once it is changed. */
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
        throw error;
      },
    );
}
